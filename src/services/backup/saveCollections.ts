import {saveRecords} from '../../database/recordQueries';
import {splitIntoChunks} from '../../domain/collections';
import {RECORD_TYPES, type RecordCollections} from '../../domain/records';
import type {SqlDriver} from '../../platform/adapters';

const RECORDS_PER_PROGRESS_STEP = 2000;

export function countRecords(collections: RecordCollections): number {
  return RECORD_TYPES.reduce((sum, type) => sum + collections[type].length, 0);
}

/** `onProgress` receives the written fraction. */
export async function saveCollections(
  sql: SqlDriver,
  collections: RecordCollections,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const totalCount = countRecords(collections);
  let savedCount = 0;
  for (const type of RECORD_TYPES) {
    const records: RecordCollections[typeof type][number][] = collections[type];
    for (const chunk of splitIntoChunks(records, RECORDS_PER_PROGRESS_STEP)) {
      await saveRecords(sql, type, chunk);
      savedCount += chunk.length;
      onProgress?.(savedCount / totalCount);
    }
  }
}
