import {listLiveRecords} from '../database/recordQueries';
import type {Category} from '../domain/records';
import type {ServiceContext} from './context';

/** Returns the categories in name order. */
export async function listCategories(
  context: ServiceContext,
): Promise<Category[]> {
  const categories = await context.database.read(sql =>
    listLiveRecords(sql, 'category'),
  );
  return categories.sort((left, right) => left.name.localeCompare(right.name));
}
