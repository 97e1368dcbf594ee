import type {Backup} from '../domain/sync/protocol';
import {getDailyBackupFailure} from '../services/backup/createBackup';
import {
  listLocalBackups,
  type LocalBackup,
} from '../services/backup/localBackups';
import {listServerBackups} from '../services/backup/serverBackups';
import {
  readSyncCredential,
  type PairingCredential,
} from '../services/server/credential';
import {getSyncReview, type SyncReview} from '../services/sync/syncReview';
import {getSyncStatus, type SyncStatus} from '../services/sync/syncStatus';
import {createQueryFn, localApi, remoteApi} from './api';

export const {
  useDailyBackupFailureQuery,
  useLocalBackupsQuery,
  useSyncCredentialQuery,
  useSyncReviewQuery,
  useSyncStatusQuery,
} = localApi.injectEndpoints({
  endpoints: build => ({
    dailyBackupFailure: build.query<string | null, void>({
      queryFn: createQueryFn(getDailyBackupFailure),
      providesTags: ['backups'],
    }),
    localBackups: build.query<LocalBackup[], void>({
      queryFn: createQueryFn(listLocalBackups),
      providesTags: ['backups'],
    }),
    syncCredential: build.query<PairingCredential | null, void>({
      queryFn: createQueryFn(readSyncCredential),
      providesTags: ['ledger', 'device'],
    }),
    syncReview: build.query<SyncReview, void>({
      queryFn: createQueryFn(getSyncReview),
      providesTags: ['ledger'],
    }),
    syncStatus: build.query<SyncStatus, void>({
      queryFn: createQueryFn(getSyncStatus),
      providesTags: ['ledger', 'device', 'sync'],
    }),
  }),
});

export const {useServerBackupsQuery} = remoteApi.injectEndpoints({
  endpoints: build => ({
    serverBackups: build.query<Backup[], void>({
      queryFn: createQueryFn(listServerBackups),
      providesTags: ['backups'],
    }),
  }),
});
