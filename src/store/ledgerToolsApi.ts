import type {Period} from '../domain/dateRanges';
import type {Favorite} from '../domain/records';
import type {Report} from '../domain/reports';
import {countExportRows} from '../services/csvExport';
import {listFavorites} from '../services/favorites';
import type {LedgerScope} from '../services/ledgerScope';
import {getReconciliation, type Reconciliation} from '../services/reconcile';
import {getReport, listDailyFlows, type DailyFlow} from '../services/reports';
import {createQueryFn, localApi} from './api';

const ledgerToolsApi = localApi.injectEndpoints({
  endpoints: build => ({
    report: build.query<Report, LedgerScope>({
      queryFn: createQueryFn(getReport),
      providesTags: ['ledger'],
    }),
    dailyFlows: build.query<DailyFlow[], {accountId: string; month: Period}>({
      queryFn: createQueryFn((context, {accountId, month}) =>
        listDailyFlows(context, accountId, month),
      ),
      providesTags: ['ledger'],
    }),
    favorites: build.query<Favorite[], string>({
      queryFn: createQueryFn(listFavorites),
      providesTags: ['ledger'],
    }),
    reconciliation: build.query<Reconciliation | null, string>({
      queryFn: createQueryFn(getReconciliation),
      providesTags: ['ledger', 'device'],
    }),
    exportRowCount: build.query<number, LedgerScope>({
      queryFn: createQueryFn(countExportRows),
      providesTags: ['ledger'],
    }),
  }),
});

export const {
  useDailyFlowsQuery,
  useExportRowCountQuery,
  useFavoritesQuery,
  useReconciliationQuery,
  useReportQuery,
} = ledgerToolsApi;
