import type {Account, Favorite, Transaction} from '../domain/records';
import {getAccountImages, type AccountImages} from './accountImages';
import {getAccountSummary} from './accounts';
import type {ServiceContext} from './context';
import {getFavorite} from './favorites';
import {getTransaction} from './transactions';

export interface TransactionFormRequest {
  accountId: string;
  transactionId?: string;
  favoriteId?: string;
}

export interface TransactionFormData {
  account: Account;
  images: AccountImages;
  transaction: Transaction | null;
  favorite: Favorite | null;
}

export async function getTransactionFormData(
  context: ServiceContext,
  {accountId, transactionId, favoriteId}: TransactionFormRequest,
): Promise<TransactionFormData> {
  const {account} = await getAccountSummary(context, accountId);
  return {
    account,
    images: await getAccountImages(context, account),
    transaction:
      transactionId === undefined
        ? null
        : await getTransaction(context, transactionId),
    favorite:
      favoriteId === undefined ? null : await getFavorite(context, favoriteId),
  };
}
