import type {Category} from '../domain/records';
import {
  getAccountSummary,
  listAccountSummaries,
  type AccountSummary,
} from '../services/accounts';
import {listCategories} from '../services/categories';
import {
  getRegisterPage,
  type RegisterCursor,
  type RegisterFilter,
  type RegisterPage,
} from '../services/register';
import {createQueryFn, localApi} from './api';

const ledgerApi = localApi.injectEndpoints({
  endpoints: build => ({
    accountSummaries: build.query<AccountSummary[], void>({
      queryFn: createQueryFn(listAccountSummaries),
      providesTags: ['ledger'],
    }),
    accountSummary: build.query<AccountSummary, string>({
      queryFn: createQueryFn(getAccountSummary),
      providesTags: ['ledger'],
    }),
    categories: build.query<Category[], void>({
      queryFn: createQueryFn(listCategories),
      providesTags: ['ledger'],
    }),
    register: build.infiniteQuery<
      RegisterPage,
      RegisterFilter,
      RegisterCursor | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      queryFn: createQueryFn((context, {queryArg, pageParam}) =>
        getRegisterPage(context, queryArg, pageParam),
      ),
      providesTags: ['ledger'],
    }),
  }),
});

export const {
  useAccountSummariesQuery,
  useAccountSummaryQuery,
  useCategoriesQuery,
  useRegisterInfiniteQuery,
} = ledgerApi;
