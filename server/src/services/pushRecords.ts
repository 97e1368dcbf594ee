import type Joi from 'joi';
import {RECORD_TYPES} from '../../../src/domain/records';
import {RECORD_SCHEMAS} from '../../../src/domain/schemas/recordSchemas';
import type {
  Cursor,
  PushResponse,
  PushResult,
  SyncRecord,
} from '../../../src/domain/sync/protocol';
import {
  isSameVersion,
  selectWinningRecord,
} from '../../../src/domain/sync/recordVersions';
import {parseWithSchema, ValidationError} from '../../../src/domain/validation';
import {RequestError} from '../RequestError';
import {decryptRecord, encryptRecord} from '../security/recordEncryption';
import {
  formatRecordKey,
  type RecordKey,
  type StoredRecord,
  type SyncState,
} from '../storage/storage';
import type {DataSet} from './pairings';

type Candidate = {record: SyncRecord} | {rejection: PushResult};

function validateRecord(input: RecordKey): Candidate {
  const {type, id} = input;
  const createRejection = (reason: string): Candidate => ({
    rejection: {type, id, status: 'rejected', reason},
  });
  if (!RECORD_TYPES.includes(type)) {
    return createRejection(`type must be one of ${RECORD_TYPES.join(', ')}`);
  }
  try {
    const schema: Joi.Schema = RECORD_SCHEMAS[type];
    return {record: {type, ...parseWithSchema(schema, input)}};
  } catch (error) {
    if (error instanceof ValidationError) {
      return createRejection(error.message);
    }
    throw error;
  }
}

function indexByKey(records: SyncRecord[]): Map<string, SyncRecord> {
  return new Map(records.map(record => [formatRecordKey(record), record]));
}

/** Returns, by key, the pushed versions that beat the stored ones and each other. */
function selectChanges(
  pushedRecords: SyncRecord[],
  storedRecords: Map<string, SyncRecord>,
): Map<string, SyncRecord> {
  const changes = new Map<string, SyncRecord>();
  for (const record of pushedRecords) {
    const key = formatRecordKey(record);
    const current = changes.get(key) ?? storedRecords.get(key);
    if (!current || selectWinningRecord(current, record) === record) {
      changes.set(key, record);
    }
  }
  return changes;
}

function createResult(record: SyncRecord, winner?: SyncRecord): PushResult {
  const isAccepted =
    winner && (winner === record || isSameVersion(winner, record));
  return {
    type: record.type,
    id: record.id,
    status: isAccepted ? 'accepted' : 'superseded',
  };
}

/**
 * A push starts no lower than the time in microseconds, so a database that was restored from a dump
 * never reissues a sequence that a device still holds. The order does not depend on the clock.
 */
function getFirstSequence(cursor: Cursor): Cursor {
  return Math.max(cursor + 1, Date.now() * 1000);
}

function sumSizes(records: StoredRecord[]): number {
  return records.reduce((sum, {sizeBytes}) => sum + sizeBytes, 0);
}

/** A push that does not grow the data set passes even when the data set is over the quota. */
function assertWithinQuota(
  previous: SyncState,
  next: SyncState,
  quotaBytes: number,
): void {
  if (next.recordBytes > Math.max(quotaBytes, previous.recordBytes)) {
    throw new RequestError(
      'quotaExceeded',
      `The records would take ${next.recordBytes} bytes; the quota is ${quotaBytes}`,
    );
  }
}

/** Validates each of `inputs` on its own, and stores the winning versions in one transaction. */
export function pushRecords(
  dataSet: DataSet,
  inputs: RecordKey[],
  quotaBytes: number,
): Promise<PushResponse> {
  const candidates = inputs.map(validateRecord);
  const pushedRecords = candidates.flatMap(candidate =>
    'record' in candidate ? [candidate.record] : [],
  );

  return dataSet.write(async writer => {
    const previous = writer.syncState;
    const storedRows = await writer.findRecords(pushedRecords);
    const storedRecords = indexByKey(
      storedRows.map(({record}) => decryptRecord(dataSet.dataKey, record)),
    );
    const changes = selectChanges(pushedRecords, storedRecords);
    const firstSequence = getFirstSequence(previous.cursor);
    const newRows = [...changes.values()].map((record, index) => ({
      record: encryptRecord(dataSet.dataKey, record),
      sequence: firstSequence + index,
      sizeBytes: Buffer.byteLength(JSON.stringify(record)),
    }));
    const replacedRows = storedRows.filter(({record}) =>
      changes.has(formatRecordKey(record)),
    );
    const next = {
      cursor: newRows.at(-1)?.sequence ?? previous.cursor,
      recordBytes:
        previous.recordBytes + sumSizes(newRows) - sumSizes(replacedRows),
    };
    assertWithinQuota(previous, next, quotaBytes);
    if (newRows.length > 0) {
      await writer.upsertRecords(newRows, next);
    }

    const winners = new Map([...storedRecords, ...changes]);
    return {
      results: candidates.map(candidate =>
        'record' in candidate
          ? createResult(
              candidate.record,
              winners.get(formatRecordKey(candidate.record)),
            )
          : candidate.rejection,
      ),
      previousCursor: previous.cursor,
      cursor: next.cursor,
    };
  });
}
