import type {Cursor} from '../domain/sync/protocol';
import type {SqlDriver} from '../platform/adapters';

/** How far the records have caught up with the paired data set. It exists only while sync is on. */
export interface SyncState {
  cursor: Cursor | null;
  /** False until a pull has reached the last page of this data set. */
  hasPulled: boolean;
  /** True when the last stored page was not the last of its pull. */
  hasMorePages: boolean;
}

const SYNC_STATE_KEY = 'syncState';

/** Returns `null` when sync is off. */
export async function selectSyncState(
  sql: SqlDriver,
): Promise<SyncState | null> {
  const [row] = await sql.execute<{value: string}>(
    'SELECT value FROM metadata WHERE key = ?',
    [SYNC_STATE_KEY],
  );
  return row ? JSON.parse(row.value) : null;
}

export async function saveSyncState(
  sql: SqlDriver,
  state: SyncState,
): Promise<void> {
  await sql.execute('INSERT OR REPLACE INTO metadata VALUES (?, ?)', [
    SYNC_STATE_KEY,
    JSON.stringify(state),
  ]);
}

export async function deleteSyncState(sql: SqlDriver): Promise<void> {
  await sql.execute('DELETE FROM metadata WHERE key = ?', [SYNC_STATE_KEY]);
}
