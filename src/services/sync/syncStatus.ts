import {countUnsentRecords} from '../../database/dirtyRowQueries';
import {countReviewItems} from '../../database/syncReviewQueries';
import type {Timestamp} from '../../domain/records';
import type {ServiceContext} from '../context';
import {readSyncCredential} from '../server/credential';
import {getServerUrl} from '../server/serverAddress';
import {isCodeRefused, jobQueueSetting, type QueuedJob} from './jobQueue';
import {lastSyncSetting} from './synchronizeRecords';
import {getSyncProgress, type SyncProgress} from './syncProgress';

export type SyncCondition =
  | 'unpaired'
  | 'codeRefused'
  | 'syncing'
  | 'offline'
  | 'failed'
  | 'waiting'
  | 'upToDate';

export interface SyncStatus {
  condition: SyncCondition;
  serverUrl: string;
  progress: SyncProgress | null;
  lastSyncAt: Timestamp | null;
  unsentRecordCount: number;
  jobs: QueuedJob[];
  reviewItemCount: number;
}

async function getCondition(
  context: ServiceContext,
  {progress, jobs, unsentRecordCount}: Omit<SyncStatus, 'condition'>,
): Promise<SyncCondition> {
  if (!(await readSyncCredential(context))) {
    return 'unpaired';
  }
  if (isCodeRefused(jobs)) {
    return 'codeRefused';
  }
  if (progress) {
    return 'syncing';
  }
  if (!(await context.adapters.network.isOnline())) {
    return 'offline';
  }
  if (jobs.some(job => job.failure)) {
    return 'failed';
  }
  return jobs.length + unsentRecordCount > 0 ? 'waiting' : 'upToDate';
}

export async function getSyncStatus(
  context: ServiceContext,
): Promise<SyncStatus> {
  const status = {
    serverUrl: await getServerUrl(context),
    lastSyncAt: await lastSyncSetting.read(context),
    unsentRecordCount: await context.database.read(countUnsentRecords),
    reviewItemCount: await context.database.read(countReviewItems),
    jobs: await jobQueueSetting.read(context),
    progress: getSyncProgress(context),
  };
  return {...status, condition: await getCondition(context, status)};
}
