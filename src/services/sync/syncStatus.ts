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

async function getPairedCondition(
  context: ServiceContext,
  {progress, jobs, unsentRecordCount}: Omit<SyncStatus, 'condition'>,
): Promise<SyncCondition> {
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
  const isPaired = (await readSyncCredential(context)) !== null;
  const status = {
    serverUrl: await getServerUrl(context),
    lastSyncAt: await lastSyncSetting.read(context),
    unsentRecordCount: isPaired
      ? await context.database.read(countUnsentRecords)
      : 0,
    reviewItemCount: await context.database.read(countReviewItems),
    jobs: isPaired ? await jobQueueSetting.read(context) : [],
    progress: getSyncProgress(context),
  };
  return {
    ...status,
    condition: isPaired
      ? await getPairedCondition(context, status)
      : 'unpaired',
  };
}
