import {
  RECORD_TYPES,
  type BaseRecord,
  type RecordType,
} from '../domain/records';
import type {SqlDriver} from '../platform/adapters';
import {TABLE_NAMES} from './recordRows';

type Version = Pick<BaseRecord, 'id' | 'updatedAt'>;

// A rejected version stays dirty, but is not sent again until it is edited.
const IS_UNSENT =
  'dirty = 1 AND (id, updatedAt) NOT IN (SELECT id, updatedAt FROM rejectedVersions WHERE type = ?)';
const VERSION_LIST = 'SELECT value ->> 0, value ->> 1 FROM json_each(?)';

function encodeVersions(versions: readonly Version[]): string {
  return JSON.stringify(versions.map(({id, updatedAt}) => [id, updatedAt]));
}

export async function selectUnsentIds(
  sql: SqlDriver,
  type: RecordType,
): Promise<string[]> {
  const rows = await sql.execute<{id: string}>(
    `SELECT id FROM ${TABLE_NAMES[type]} WHERE ${IS_UNSENT}`,
    [type],
  );
  return rows.map(row => row.id);
}

export async function countUnsentRecords(sql: SqlDriver): Promise<number> {
  const counts = RECORD_TYPES.map(
    type => `(SELECT count(*) FROM ${TABLE_NAMES[type]} WHERE ${IS_UNSENT})`,
  );
  const [row] = await sql.execute<{recordCount: number}>(
    `SELECT ${counts.join(' + ')} AS recordCount`,
    RECORD_TYPES,
  );
  return row?.recordCount ?? 0;
}

/** Returns the ids among `ids` whose rows hold an edit that no server has accepted. */
export async function selectEditedIds(
  sql: SqlDriver,
  type: RecordType,
  ids: readonly string[],
): Promise<Set<string>> {
  const rows = await sql.execute<{id: string}>(
    `SELECT id FROM ${TABLE_NAMES[type]} AS record
     WHERE id IN (SELECT value FROM json_each(?)) AND +dirty = 1 AND NOT EXISTS (
       SELECT 1 FROM sentVersions
       WHERE type = ? AND id = record.id AND updatedAt = record.updatedAt AND wasAccepted = 1)`,
    [JSON.stringify(ids), type],
  );
  return new Set(rows.map(row => row.id));
}

/** A row that has changed since `versions` was read stays dirty. */
export async function markVersionsClean(
  sql: SqlDriver,
  type: RecordType,
  versions: readonly Version[],
): Promise<void> {
  await sql.execute(
    `UPDATE ${TABLE_NAMES[type]} SET dirty = 0 WHERE (id, updatedAt) IN (${VERSION_LIST})`,
    [encodeVersions(versions)],
  );
}

/** Prepares for a data set that may lack any row. The clean rows are remembered, since losing one is no conflict. */
export async function markAllRowsDirty(sql: SqlDriver): Promise<void> {
  await deleteRejectedVersions(sql);
  for (const type of RECORD_TYPES) {
    await sql.execute(
      `INSERT OR REPLACE INTO sentVersions SELECT ?, id, updatedAt, 1 FROM ${TABLE_NAMES[type]} WHERE dirty = 0`,
      [type],
    );
    await sql.execute(
      `UPDATE ${TABLE_NAMES[type]} SET dirty = 1 WHERE dirty = 0`,
    );
  }
}

export async function insertSentVersions(
  sql: SqlDriver,
  type: RecordType,
  versions: readonly Version[],
): Promise<void> {
  await sql.execute(
    `INSERT OR IGNORE INTO sentVersions SELECT ?, *, 0 FROM (${VERSION_LIST})`,
    [type, encodeVersions(versions)],
  );
}

/** Returns the ids of the `versions` that this device sent. */
export async function selectSentIds(
  sql: SqlDriver,
  type: RecordType,
  versions: readonly Version[],
): Promise<Set<string>> {
  const rows = await sql.execute<{id: string}>(
    `SELECT id FROM sentVersions WHERE type = ? AND (id, updatedAt) IN (${VERSION_LIST})`,
    [type, encodeVersions(versions)],
  );
  return new Set(rows.map(row => row.id));
}

export async function deleteSentVersions(sql: SqlDriver): Promise<void> {
  await sql.execute('DELETE FROM sentVersions');
}

export async function saveRejectedVersion(
  sql: SqlDriver,
  type: RecordType,
  {id, updatedAt}: Version,
  reason: string,
): Promise<void> {
  await sql.execute(
    'INSERT OR REPLACE INTO rejectedVersions VALUES (?, ?, ?, ?)',
    [type, id, updatedAt, reason],
  );
}

export async function deleteRejectedVersions(sql: SqlDriver): Promise<void> {
  await sql.execute('DELETE FROM rejectedVersions');
}
