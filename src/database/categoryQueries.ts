import type {RecordByType} from '../domain/records';
import type {SqlDriver} from '../platform/adapters';
import {selectRecords} from './recordQueries';
import {TABLE_NAMES} from './recordRows';

type CategorizedType = 'transaction' | 'favorite';

const USES_CATEGORY = `WHERE deleted = 0
  AND EXISTS (SELECT 1 FROM json_each(splits) WHERE value ->> 'categoryId' = ?)`;

export function selectCategoryRecords<Type extends CategorizedType>(
  sql: SqlDriver,
  type: Type,
  categoryId: string,
): Promise<RecordByType[Type][]> {
  return selectRecords(sql, type, USES_CATEGORY, [categoryId]);
}

export async function countCategoryRecords(
  sql: SqlDriver,
  type: CategorizedType,
  categoryId: string,
): Promise<number> {
  const [row] = await sql.execute<{recordCount: number}>(
    `SELECT count(*) AS recordCount FROM ${TABLE_NAMES[type]} ${USES_CATEGORY}`,
    [categoryId],
  );
  return row?.recordCount ?? 0;
}
