import type Joi from 'joi';
import {groupItems} from '../collections';
import {mapInSlices} from '../mapInSlices';
import {
  type BaseRecord,
  type RecordByType,
  type RecordCollections,
  type RecordType,
} from '../records';
import {RECORD_SCHEMAS} from '../schemas/recordSchemas';
import {parseWithSchema, ValidationError} from '../validation';
import {parseBackupEnvelope, type BackupEnvelope} from './backupEnvelope';
import {
  ACCOUNT_CHILD_TYPES,
  COLLECTION_NAMES,
  type BackupFile,
} from './backupFile';
import {buildCollections} from './recordCollections';
import {createRecordError, type RecordLocation} from './recordErrors';

type RawRecord = Record<string, unknown>;

function parseRecord<Value>(
  schema: Joi.Schema<Value>,
  location: RecordLocation,
): Value {
  try {
    return parseWithSchema(schema, location.record);
  } catch (error) {
    const issue = error instanceof ValidationError && error.issues[0];
    if (!issue) {
      throw error;
    }
    throw createRecordError(
      'backup.errors.invalidRecord',
      location,
      `${issue.path} fails ${issue.code}`,
      {...issue.parameters, field: issue.path, cause: issue.code},
    );
  }
}

function assertUniqueIds(type: RecordType, records: BaseRecord[]): void {
  const ids = new Set<string>();
  records.forEach((record, index) => {
    if (ids.has(record.id)) {
      throw createRecordError(
        'backup.errors.duplicateId',
        {collection: COLLECTION_NAMES[type], index, record},
        `id ${record.id} occurs twice`,
      );
    }
    ids.add(record.id);
  });
}

function assertAccountsExist(records: RecordCollections): void {
  const accountIds = new Set(records.account.map(account => account.id));
  for (const type of ACCOUNT_CHILD_TYPES) {
    records[type].forEach((record, index) => {
      if (!record.deleted && !accountIds.has(record.accountId)) {
        throw createRecordError(
          'backup.errors.missingAccount',
          {collection: COLLECTION_NAMES[type], index, record},
          `no account has id ${record.accountId}`,
        );
      }
    });
  }
}

/** Returns the file's splits by `transactionId`. The transaction's schema validates them. */
function groupSplits(envelope: BackupEnvelope): Map<unknown, RawRecord[]> {
  const transactionIds = new Set(
    envelope.transactions.map(record => (record as RawRecord | null)?.id),
  );
  const splits = envelope.splits.map((record, index) => {
    const split = {...(record as RawRecord)};
    if (!transactionIds.has(split.transactionId)) {
      throw createRecordError(
        'backup.errors.missingTransaction',
        {collection: 'splits', index, record},
        'no transaction has its transactionId',
      );
    }
    return split;
  });
  return groupItems(
    splits.filter(split => split.deleted !== true),
    split => split.transactionId,
  );
}

/**
 * Validates a whole backup file of any supported version and converts it to the current model.
 * Rejects with an `AppError` that names the first invalid record. `onProgress` receives a fraction from 0 to 1.
 */
export async function parseBackupFile(
  text: string,
  onProgress: (fraction: number) => void = () => undefined,
): Promise<BackupFile> {
  const envelope = parseBackupEnvelope(text);
  const {schemaVersion, edition, createdAt} = envelope;
  const splitsByTransactionId = groupSplits(envelope);

  async function parseCollection<Type extends RecordType>(
    type: Type,
  ): Promise<RecordByType[Type][]> {
    const collection = COLLECTION_NAMES[type];
    const isTransaction = type === 'transaction';
    const records = await mapInSlices(
      envelope[collection],
      (value, index) => {
        const record = {...(value as RawRecord)};
        // In version 1 only accounts and transactions have `updatedAt`.
        record.updatedAt ??= createdAt;
        if (isTransaction) {
          record.splits = splitsByTransactionId.get(record.id) ?? record.splits;
        }
        return parseRecord(RECORD_SCHEMAS[type], {collection, index, record});
      },
      isTransaction ? onProgress : undefined,
    );
    assertUniqueIds(type, records);
    return records;
  }

  const records = await buildCollections(parseCollection);
  assertAccountsExist(records);
  return {schemaVersion, edition, createdAt, records};
}
