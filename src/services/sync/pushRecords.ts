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
import type {PushResponse, PushResult} from '../../domain/sync/protocol';
import {
  MAX_PUSH_BODY_BYTES,
  MAX_PUSH_RECORD_COUNT,
} from '../../domain/sync/protocolLimits';
import type {SqlDriver} from '../../platform/adapters';
import type {ServiceContext} from '../context';
import {TRANSFER_TIMEOUT_MS} from '../server/serverClient';
import {sendPairedRequest} from './pairedRequests';
import {setSyncProgress} from './syncProgress';

// One UTF-16 code unit takes at most three bytes in UTF-8.
const MAX_BODY_LENGTH = MAX_PUSH_BODY_BYTES / 3;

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

/** Sends `records` in one request, or in halves while their body is too large. */
async function pushBatch(
  context: ServiceContext,
  type: RecordType,
  records: BaseRecord[],
): Promise<PushResult[]> {
  const body = JSON.stringify({
    records: records.map(record => ({type, ...record})),
  });
  if (body.length > MAX_BODY_LENGTH && records.length > 1) {
    const middleIndex = Math.ceil(records.length / 2);
    return [
      ...(await pushBatch(context, type, records.slice(0, middleIndex))),
      ...(await pushBatch(context, type, records.slice(middleIndex))),
    ];
  }

  await context.database.write(sql => insertSentVersions(sql, type, records));
  const response = await sendPairedRequest(context, {
    method: 'POST',
    path: '/sync/push',
    body,
    responseSchema: createResponseSchema(records.length),
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  await context.database.write(sql =>
    saveResults(sql, type, records, response),
  );
  return response.results;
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
    const batchSize = type === 'imageAsset' ? 1 : MAX_PUSH_RECORD_COUNT;
    for (const batchIds of splitIntoChunks(ids, batchSize)) {
      setSyncProgress(context, {phase: 'push', recordCount, totalCount});
      const records = await context.database.read(sql =>
        findRecords(sql, type, batchIds),
      );
      const results = await pushBatch(context, type, records);
      recordCount += batchIds.length;
      hasSupersededRecords ||= results.some(
        result => result.status === 'superseded',
      );
    }
  }
  return {hasSupersededRecords};
}
