import {
  getLastImport,
  type ImportSummary,
} from '../services/importing/lastImport';
import {createQueryFn, localApi} from './api';

const importingApi = localApi.injectEndpoints({
  endpoints: build => ({
    lastImport: build.query<ImportSummary | null, string>({
      queryFn: createQueryFn(getLastImport),
      providesTags: ['ledger'],
    }),
  }),
});

export const {useLastImportQuery} = importingApi;
