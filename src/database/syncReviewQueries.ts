import {
  ACCOUNT_CHILD_TYPES,
  type AccountChildType,
} from '../domain/backup/backupFile';
import {
  RECORD_TYPES,
  type RecordByType,
  type RecordType,
} from '../domain/records';
import type {SyncRecord} from '../domain/sync/protocol';
import type {SqlDriver} from '../platform/adapters';
import {selectRecords} from './recordQueries';
import {TABLE_NAMES} from './recordRows';

/** The device on which the losing version was written. */
export type ConflictOrigin = 'thisDevice' | 'otherDevice';

export interface StoredConflict {
  id: number;
  origin: ConflictOrigin;
  losingRecord: SyncRecord;
}

export interface Rejection {
  type: RecordType;
  id: string;
  reason: string;
}

const IS_ORPHAN =
  'deleted = 0 AND accountId IN (SELECT id FROM accounts WHERE deleted = 1)';

// A rejection applies only while the row still holds the rejected version.
const CURRENT_REJECTIONS = RECORD_TYPES.map(
  type => `SELECT type, id, reason FROM rejectedVersions CROSS JOIN ${TABLE_NAMES[type]} USING (id, updatedAt)
           WHERE type = '${type}' AND dirty = 1`,
).join(' UNION ALL ');

export async function insertConflict<Type extends RecordType>(
  sql: SqlDriver,
  type: Type,
  origin: ConflictOrigin,
  losingRecord: RecordByType[Type],
): Promise<void> {
  await sql.execute(
    'INSERT INTO syncConflicts (type, origin, record) VALUES (?, ?, ?)',
    [type, origin, JSON.stringify(losingRecord)],
  );
}

/** Returns the newest conflicts first. */
export async function selectConflicts(
  sql: SqlDriver,
  limit: number,
): Promise<StoredConflict[]> {
  const rows = await sql.execute<{
    id: number;
    type: RecordType;
    origin: ConflictOrigin;
    record: string;
  }>('SELECT * FROM syncConflicts ORDER BY id DESC LIMIT ?', [limit]);
  return rows.map(({id, type, origin, record}) => ({
    id,
    origin,
    losingRecord: {...JSON.parse(record), type},
  }));
}

export async function deleteConflicts(
  sql: SqlDriver,
  conflictIds: readonly number[],
): Promise<void> {
  await sql.execute(
    'DELETE FROM syncConflicts WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(conflictIds)],
  );
}

export function selectRejections(
  sql: SqlDriver,
  limit: number,
): Promise<Rejection[]> {
  return sql.execute<Rejection>(`${CURRENT_REJECTIONS} LIMIT ?`, [limit]);
}

/** Returns records that are not deleted although their account is. */
export function selectOrphans<Type extends AccountChildType>(
  sql: SqlDriver,
  type: Type,
  limit: number,
): Promise<RecordByType[Type][]> {
  return selectRecords(sql, type, `WHERE ${IS_ORPHAN} LIMIT ?`, [limit]);
}

/** Counts the conflicts, rejections and orphans. */
export async function countReviewItems(sql: SqlDriver): Promise<number> {
  const counts = [
    'syncConflicts',
    `(${CURRENT_REJECTIONS})`,
    ...ACCOUNT_CHILD_TYPES.map(
      type => `${TABLE_NAMES[type]} WHERE ${IS_ORPHAN}`,
    ),
  ].map(source => `(SELECT count(*) FROM ${source})`);
  const [row] = await sql.execute<{itemCount: number}>(
    `SELECT ${counts.join(' + ')} AS itemCount`,
  );
  return row?.itemCount ?? 0;
}
