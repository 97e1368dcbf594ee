import {selectRecordsInCategories} from '../../database/categoryMergeQueries';
import {listLiveRecords, saveRecords} from '../../database/recordQueries';
import {selectAllRecords} from '../../database/snapshotQueries';
import {
  findCategoryAliases,
  indexCategoryIdsByName,
  replaceCategoryAliases,
} from '../../domain/sync/categoryMerge';
import {reviseAutomatically} from '../../domain/sync/concurrentVersions';
import type {SqlDriver} from '../../platform/adapters';
import {skipUsedCheckNos} from '../checkNumbers';

/** Makes the categories of one name into the one with the smallest id, and moves their splits to it. */
export async function mergeCategories(sql: SqlDriver): Promise<void> {
  const categories = await selectAllRecords(sql, 'category');
  const aliases = findCategoryAliases(
    categories,
    indexCategoryIdsByName(categories),
  );
  if (aliases.size === 0) {
    return;
  }
  await saveRecords(
    sql,
    'category',
    categories
      .filter(category => aliases.has(category.id) && !category.deleted)
      .map(category => reviseAutomatically(category, {deleted: true})),
  );
  for (const type of ['transaction', 'favorite'] as const) {
    const records = await selectRecordsInCategories(sql, type, [
      ...aliases.keys(),
    ]);
    await saveRecords(
      sql,
      type,
      records.map(record =>
        reviseAutomatically(replaceCategoryAliases(record, aliases), {}),
      ),
    );
  }
}

export async function skipAllUsedCheckNos(sql: SqlDriver): Promise<void> {
  for (const account of await listLiveRecords(sql, 'account')) {
    await skipUsedCheckNos(sql, account);
  }
}
