import type {Account} from '../domain/records';
import {getAccountImages, type AccountImages} from '../services/accountImages';
import {getAccountSummary} from '../services/accounts';
import {listUsedCheckNos, type CheckNoRange} from '../services/checkNumbers';
import {suggestPayees} from '../services/payees';
import {
  getTransactionFormData,
  type TransactionFormData,
  type TransactionFormRequest,
} from '../services/transactionForm';
import {createQueryFn, localApi} from './api';

const formApi = localApi.injectEndpoints({
  endpoints: build => ({
    accountFormData: build.query<
      {account: Account; images: AccountImages},
      string
    >({
      queryFn: createQueryFn(async (context, accountId) => {
        const {account} = await getAccountSummary(context, accountId);
        return {account, images: await getAccountImages(context, account)};
      }),
      providesTags: ['ledger'],
    }),
    transactionFormData: build.query<
      TransactionFormData,
      TransactionFormRequest
    >({
      queryFn: createQueryFn(getTransactionFormData),
      providesTags: ['ledger'],
    }),
    payeeSuggestions: build.query<string[], string>({
      queryFn: createQueryFn(suggestPayees),
    }),
    usedCheckNos: build.query<number[], CheckNoRange>({
      queryFn: createQueryFn(listUsedCheckNos),
    }),
  }),
});

export const {
  useAccountFormDataQuery,
  useTransactionFormDataQuery,
  usePayeeSuggestionsQuery,
  useUsedCheckNosQuery,
} = formApi;
