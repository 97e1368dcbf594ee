import {buildCollections} from '../domain/backup/recordCollections';
import {
  RECORD_TYPES,
  type RecordByType,
  type RecordCollections,
  type RecordType,
} from '../domain/records';
import type {SqlDriver} from '../platform/adapters';
import {selectRecords} from './recordQueries';
import {TABLE_NAMES} from './recordRows';

// Decoding one page is short enough not to block the screen.
const PAGE_SIZE = 1000;

/** Returns every record of `type` in id order, deleted ones included. */
export async function selectAllRecords<Type extends RecordType>(
  sql: SqlDriver,
  type: Type,
): Promise<RecordByType[Type][]> {
  const records: RecordByType[Type][] = [];
  let page: RecordByType[Type][];
  do {
    page = await selectRecords(sql, type, 'WHERE id > ? ORDER BY id LIMIT ?', [
      records[records.length - 1]?.id ?? '',
      PAGE_SIZE,
    ]);
    records.push(...page);
  } while (page.length === PAGE_SIZE);
  return records;
}

export function selectSnapshot(sql: SqlDriver): Promise<RecordCollections> {
  return buildCollections(type => selectAllRecords(sql, type));
}

/** Returns a checksum of every row's `updatedAt`, which changes with any edit. */
export async function selectSnapshotChecksum(sql: SqlDriver): Promise<string> {
  const sums = RECORD_TYPES.map(
    type => `(SELECT count(*) || ':' || total(CAST(round(unixepoch(updatedAt, 'subsec') * 1000) AS INTEGER) % 999983)
              FROM ${TABLE_NAMES[type]})`,
  );
  const [row] = await sql.execute<{checksum: string}>(
    `SELECT ${sums.join(" || ' ' || ")} AS checksum`,
  );
  return row?.checksum ?? '';
}

/** Removes rows without leaving a deleted record, so other devices never learn of it. */
export async function purgeRecords(
  sql: SqlDriver,
  type: RecordType,
  ids: readonly string[],
): Promise<void> {
  await sql.execute(
    `DELETE FROM ${TABLE_NAMES[type]} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
}
