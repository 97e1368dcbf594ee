import {AppError} from '../domain/AppError';
import {splitIntoChunks} from '../domain/collections';
import type {RecordByType, RecordType} from '../domain/records';
import type {SqlDriver, SqlValue} from '../platform/adapters';
import {
  decodeRecord,
  encodeRecord,
  listRecordColumns,
  TABLE_NAMES,
  type SqlRow,
} from './recordRows';

// SQLite binds at most 32,766 parameters in one statement.
const UPSERT_CHUNK_SIZE = 500;

/** `clause` is the SQL that follows the table's name. Only other files of this directory pass one. */
export async function selectRecords<Type extends RecordType>(
  sql: SqlDriver,
  type: Type,
  clause = '',
  parameters: readonly SqlValue[] = [],
): Promise<RecordByType[Type][]> {
  const rows = await sql.execute<SqlRow>(
    `SELECT ${listRecordColumns(type)} FROM ${TABLE_NAMES[type]} ${clause}`,
    parameters,
  );
  return rows.map(row => decodeRecord(type, row));
}

/** Returns the stored records among `ids`, deleted ones included, in no particular order. */
export function findRecords<Type extends RecordType>(
  sql: SqlDriver,
  type: Type,
  ids: readonly string[],
): Promise<RecordByType[Type][]> {
  return selectRecords(
    sql,
    type,
    'WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
}

/** Throws if the record does not exist or is deleted. */
export async function getLiveRecord<Type extends RecordType>(
  sql: SqlDriver,
  type: Type,
  id: string,
): Promise<RecordByType[Type]> {
  const [record] = await selectRecords(
    sql,
    type,
    'WHERE id = ? AND deleted = 0',
    [id],
  );
  if (!record) {
    throw new AppError(
      'common.errors.recordNotFound',
      `No ${type} record has id ${id}`,
    );
  }
  return record;
}

/** Returns the records that are not deleted. */
export function listLiveRecords<Type extends RecordType>(
  sql: SqlDriver,
  type: Type,
): Promise<RecordByType[Type][]> {
  return selectRecords(sql, type, 'WHERE deleted = 0');
}

/** Returns the records of one account that are not deleted. */
export function listAccountRecords<
  Type extends 'transaction' | 'favorite' | 'depositSlip',
>(
  sql: SqlDriver,
  type: Type,
  accountId: string,
): Promise<RecordByType[Type][]> {
  return selectRecords(sql, type, 'WHERE accountId = ? AND deleted = 0', [
    accountId,
  ]);
}

/** Inserts or replaces `records`. Only sync passes `isDirty: false`, for versions that the server already has. */
export async function saveRecords<Type extends RecordType>(
  sql: SqlDriver,
  type: Type,
  records: readonly RecordByType[Type][],
  {isDirty = true} = {},
): Promise<void> {
  for (const chunk of splitIntoChunks(records, UPSERT_CHUNK_SIZE)) {
    const rows = chunk.map(record => encodeRecord(type, record));
    const columns = Object.keys(rows[0] ?? {});
    const placeholders = `(${columns.map(() => '?').join(', ')}, ${isDirty ? 1 : 0})`;
    const assignments = [...columns, 'dirty']
      .filter(column => column !== 'id')
      .map(column => `${column} = excluded.${column}`);
    await sql.execute(
      `INSERT INTO ${TABLE_NAMES[type]} (${columns.join(', ')}, dirty)
       VALUES ${rows.map(() => placeholders).join(', ')}
       ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
      rows.flatMap(row => Object.values(row)),
    );
  }
}
