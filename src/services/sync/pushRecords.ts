import Joi from 'joi';
import {
  countUnsentRecords,
  deleteSentVersions,
  insertSentVersions,
  markVersionsClean,
  saveRejectedVersion,
  selectUnsentIds,
} from '../../database/dirtyRowQueries';
import {findRecords} from '../../database/recordQueries';
import {saveSyncState, selectSyncState} from '../../database/syncStateQueries';
import {splitIntoChunks} from '../../domain/collections';
import {
  RECORD_TYPES,
  type BaseRecord,
  type RecordType,
} from '../../domain/records';
import type {PushResponse} from '../../domain/sync/protocol';
import type {SqlDriver} from '../../platform/adapters';
import type {ServiceContext} from '../context';
import {TRANSFER_TIMEOUT_MS} from '../server/serverClient';
import {sendPairedRequest} from './pairedRequests';
import {setSyncProgress} from './syncProgress';

// A batch of the largest valid records of the type stays within MAX_PUSH_BODY_BYTES.
export const PUSH_BATCH_SIZES: Record<RecordType, number> = {
  imageAsset: 1,
  category: 500,
  account: 500,
  transaction: 500,
  favorite: 500,
  depositSlip: 40,
};

function createResponseSchema(recordCount: number) {
  return Joi.object<PushResponse>({
    results: Joi.array().length(recordCount).required(),
    previousCursor: Joi.number().required(),
    cursor: Joi.number().required(),
  });
}

async function saveResults(
  sql: SqlDriver,
  type: RecordType,
  records: BaseRecord[],
  {results, previousCursor, cursor}: PushResponse,
): Promise<void> {
  const acceptedRecords: BaseRecord[] = [];
  for (const [index, record] of records.entries()) {
    const result = results[index];
    if (result?.status === 'accepted') {
      acceptedRecords.push(record);
    } else if (result?.status === 'rejected') {
      await saveRejectedVersion(sql, type, record, result.reason ?? '');
    }
  }
  await markVersionsClean(sql, type, acceptedRecords);

  const state = await selectSyncState(sql);
  if (state?.cursor === previousCursor) {
    // No other device wrote in between, so no pull needs to return these records.
    await saveSyncState(sql, {...state, cursor});
    await deleteSentVersions(sql);
  }
}

async function pushBatch(
  context: ServiceContext,
  type: RecordType,
  ids: string[],
): Promise<PushResponse> {
  const records = await context.database.write(async sql => {
    const batch = await findRecords(sql, type, ids);
    await insertSentVersions(sql, type, batch);
    return batch;
  });
  const response = await sendPairedRequest(context, {
    method: 'POST',
    path: '/sync/push',
    body: {records: records.map(record => ({type, ...record}))},
    responseSchema: createResponseSchema(records.length),
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  await context.database.write(sql =>
    saveResults(sql, type, records, response),
  );
  return response;
}

/** Sends the unsent records. A superseded one stays dirty, so that the next pull treats it as a conflict. */
export async function pushRecords(
  context: ServiceContext,
): Promise<{hasSupersededRecords: boolean}> {
  const totalCount = await context.database.read(countUnsentRecords);
  let recordCount = 0;
  let hasSupersededRecords = false;
  for (const type of RECORD_TYPES) {
    const ids = await context.database.read(sql => selectUnsentIds(sql, type));
    for (const batchIds of splitIntoChunks(ids, PUSH_BATCH_SIZES[type])) {
      setSyncProgress(context, {phase: 'push', recordCount, totalCount});
      const {results} = await pushBatch(context, type, batchIds);
      recordCount += batchIds.length;
      hasSupersededRecords ||= results.some(
        result => result.status === 'superseded',
      );
    }
  }
  return {hasSupersededRecords};
}
