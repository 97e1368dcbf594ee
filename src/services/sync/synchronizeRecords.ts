import {markAllRowsDirty} from '../../database/dirtyRowQueries';
import {
  saveSyncState,
  selectSyncState,
  type SyncState,
} from '../../database/syncStateQueries';
import {AppError} from '../../domain/AppError';
import type {Timestamp} from '../../domain/records';
import {createTaskQueue} from '../../domain/taskQueue';
import type {SqlDriver} from '../../platform/adapters';
import {defineContextState, getNow, type ServiceContext} from '../context';
import {defineDeviceSetting} from '../deviceSettings';
import {isServerError} from '../server/serverClient';
import {pullRecords} from './pullRecords';
import {pushRecords} from './pushRecords';
import {setSyncProgress} from './syncProgress';

const MAX_ROUND_COUNT = 3;

export const lastSyncSetting = defineDeviceSetting<Timestamp | null>(
  'lastSync',
  null,
  'sync',
);

/** Serializes syncs, changes of the pairing and restores. */
export const getSyncLock = defineContextState(createTaskQueue);

/** Turns sync on from the start of a data set: everything is pulled, and everything is pushed. */
export async function resetSyncState(sql: SqlDriver): Promise<SyncState> {
  const state = {cursor: null, hasPulled: false, hasMorePages: false};
  await markAllRowsDirty(sql);
  await saveSyncState(sql, state);
  return state;
}

async function pullFromStoredCursor(context: ServiceContext): Promise<void> {
  const state = await context.database.read(selectSyncState);
  if (!state) {
    throw new AppError('sync.errors.notPaired', 'Sync is off');
  }
  try {
    await pullRecords(context, state);
  } catch (error) {
    if (!isServerError(error, 'cursorAhead')) {
      throw error;
    }
    // The server's database was restored from an older dump.
    await pullRecords(context, await context.database.write(resetSyncState));
  }
}

async function runSyncRounds(context: ServiceContext): Promise<void> {
  for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT; roundIndex++) {
    setSyncProgress(context, {phase: 'pull', recordCount: 0});
    await pullFromStoredCursor(context);
    const {hasSupersededRecords} = await pushRecords(context);
    if (!hasSupersededRecords) {
      return lastSyncSetting.write(context, getNow(context).toISOString());
    }
  }
  throw new AppError(
    'sync.errors.superseded',
    `Records were superseded in each of ${MAX_ROUND_COUNT} rounds`,
  );
}

/** Pulls, then pushes. After a failure the committed pages and batches remain, and the next sync continues. */
export function synchronizeRecords(context: ServiceContext): Promise<void> {
  return getSyncLock(context)(() =>
    runSyncRounds(context).finally(() => setSyncProgress(context, null)),
  );
}
