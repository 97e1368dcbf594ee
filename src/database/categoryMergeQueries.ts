import type {RecordByType} from '../domain/records';
import type {SqlDriver} from '../platform/adapters';
import {selectRecords} from './recordQueries';

/** Returns, in one table scan, the records that are not deleted and have a split in any of `categoryIds`. */
export function selectRecordsInCategories<
  Type extends 'transaction' | 'favorite',
>(
  sql: SqlDriver,
  type: Type,
  categoryIds: readonly string[],
): Promise<RecordByType[Type][]> {
  return selectRecords(
    sql,
    type,
    `WHERE deleted = 0 AND EXISTS (
       SELECT 1 FROM json_each(splits) AS split
       WHERE split.value ->> 'categoryId' IN (SELECT value FROM json_each(?)))`,
    [JSON.stringify(categoryIds)],
  );
}
