import Joi from 'joi';
import {deleteSentVersions} from '../../database/dirtyRowQueries';
import {saveSyncState, type SyncState} from '../../database/syncStateQueries';
import {AppError} from '../../domain/AppError';
import {groupItems} from '../../domain/collections';
import {RECORD_TYPES} from '../../domain/records';
import type {PullResponse} from '../../domain/sync/protocol';
import type {SqlDriver} from '../../platform/adapters';
import type {ServiceContext} from '../context';
import {TRANSFER_TIMEOUT_MS} from '../server/serverClient';
import {applyPulledRecords} from './applyPulledRecords';
import {mergeCategories, skipAllUsedCheckNos} from './normalizeRecords';
import {sendPairedRequest} from './pairedRequests';
import {setSyncProgress} from './syncProgress';

// The server has validated each record with the app's own schemas.
const pullResponseSchema = Joi.object<PullResponse>({
  records: Joi.array().required(),
  cursor: Joi.number().required(),
  hasMore: Joi.boolean().required(),
});

async function applyPage(
  sql: SqlDriver,
  state: SyncState,
  {records, cursor, hasMore}: PullResponse,
): Promise<SyncState> {
  for (const [type, group] of groupItems(records, record => record.type)) {
    if (!RECORD_TYPES.includes(type)) {
      throw new AppError(
        'sync.errors.appTooOld',
        `The pull returned the unknown record type ${type}`,
      );
    }
    await applyPulledRecords(sql, type, group, {isFirstPull: !state.hasPulled});
  }
  if (!hasMore) {
    await mergeCategories(sql);
    await skipAllUsedCheckNos(sql);
    await deleteSentVersions(sql);
  }
  const nextState = {
    cursor,
    hasPulled: state.hasPulled || !hasMore,
    hasMorePages: hasMore,
  };
  await saveSyncState(sql, nextState);
  return nextState;
}

/** Pulls every page after `initialState.cursor`. Each page commits together with its cursor. */
export async function pullRecords(
  context: ServiceContext,
  initialState: SyncState,
): Promise<void> {
  let state = initialState;
  let recordCount = 0;
  do {
    const page = await sendPairedRequest(context, {
      method: 'POST',
      path: '/sync/pull',
      body: {since: state.cursor},
      responseSchema: pullResponseSchema,
      timeoutMs: TRANSFER_TIMEOUT_MS,
    });
    const isIdle = page.cursor === state.cursor && !state.hasMorePages;
    if (!isIdle) {
      const previousState = state;
      state = await context.database.write(sql =>
        applyPage(sql, previousState, page),
      );
      recordCount += page.records.length;
      setSyncProgress(context, {phase: 'pull', recordCount});
    }
  } while (state.hasMorePages);
}
