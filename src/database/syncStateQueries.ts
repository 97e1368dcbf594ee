import type {Cursor} from '../domain/sync/protocol';
import type {SqlDriver} from '../platform/adapters';
import {deleteMetadata, saveMetadata, selectMetadata} from './metadataQueries';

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
export function selectSyncState(sql: SqlDriver): Promise<SyncState | null> {
  return selectMetadata(sql, SYNC_STATE_KEY);
}

export function saveSyncState(sql: SqlDriver, state: SyncState): Promise<void> {
  return saveMetadata(sql, SYNC_STATE_KEY, state);
}

export function deleteSyncState(sql: SqlDriver): Promise<void> {
  return deleteMetadata(sql, SYNC_STATE_KEY);
}
