import {
  countCategoryRecords,
  selectCategoryRecords,
} from '../database/categoryQueries';
import {
  getLiveRecord,
  listLiveRecords,
  saveRecords,
} from '../database/recordQueries';
import {AppError} from '../domain/AppError';
import {getCategoryNameKey} from '../domain/categories';
import type {
  Category,
  Favorite,
  RecordFields,
  Transaction,
} from '../domain/records';
import {reviseRecord} from '../domain/revisions';
import {categoryFieldsSchema} from '../domain/schemas/categorySchema';
import {parseWithSchema} from '../domain/validation';
import {createBaseRecord, getNow, type ServiceContext} from './context';

export interface CategoryInput extends RecordFields<Category> {
  /** Absent for a new category. */
  id?: string;
}

export interface CategoryUsage {
  transactionCount: number;
  favoriteCount: number;
}

/** Returns the categories in name order. */
export async function listCategories(
  context: ServiceContext,
): Promise<Category[]> {
  const categories = await context.database.read(sql =>
    listLiveRecords(sql, 'category'),
  );
  return categories.sort((left, right) => left.name.localeCompare(right.name));
}

export function getCategoryUsage(
  context: ServiceContext,
  categoryId: string,
): Promise<CategoryUsage> {
  return context.database.read(async sql => ({
    transactionCount: await countCategoryRecords(
      sql,
      'transaction',
      categoryId,
    ),
    favoriteCount: await countCategoryRecords(sql, 'favorite', categoryId),
  }));
}

/** Returns the category, other than `input` itself, that already has the name of `input`. */
export function findDuplicateCategory(
  categories: readonly Category[],
  input: Pick<CategoryInput, 'id' | 'name'>,
): Category | undefined {
  const nameKey = getCategoryNameKey(input.name);
  return categories.find(
    ({id, name}) => id !== input.id && getCategoryNameKey(name) === nameKey,
  );
}

export async function saveCategory(
  context: ServiceContext,
  input: CategoryInput,
): Promise<Category> {
  const fields = parseWithSchema(categoryFieldsSchema, input);
  return context.database.write(async sql => {
    const now = getNow(context);
    const duplicate = findDuplicateCategory(
      await listLiveRecords(sql, 'category'),
      {id: input.id, name: fields.name},
    );
    if (duplicate) {
      throw new AppError(
        'categories.errors.duplicateName',
        `Category ${duplicate.id} has the same name`,
        {name: duplicate.name},
      );
    }
    const category =
      input.id === undefined
        ? {...createBaseRecord(now), ...fields}
        : reviseRecord(
            await getLiveRecord(sql, 'category', input.id),
            fields,
            now,
          );
    await saveRecords(sql, 'category', [category]);
    return category;
  });
}

function replaceCategory<Stored extends Transaction | Favorite>(
  record: Stored,
  categoryId: string,
  replacementId: string,
): Stored {
  return {
    ...record,
    splits: record.splits.map(split =>
      split.categoryId === categoryId
        ? {...split, categoryId: replacementId}
        : split,
    ),
  };
}

/** Moves the category's splits to `replacementId`, which may be `null` only if it has none. */
export function deleteCategory(
  context: ServiceContext,
  categoryId: string,
  replacementId: string | null,
): Promise<void> {
  return context.database.write(async sql => {
    const now = getNow(context);
    const category = await getLiveRecord(sql, 'category', categoryId);
    for (const type of ['transaction', 'favorite'] as const) {
      const records = await selectCategoryRecords(sql, type, categoryId);
      if (records.length === 0) {
        continue;
      }
      if (replacementId === null || replacementId === categoryId) {
        throw new AppError(
          'categories.errors.inUse',
          `Category ${categoryId} is in use, and replacementId is ${replacementId}`,
        );
      }
      await getLiveRecord(sql, 'category', replacementId);
      await saveRecords(
        sql,
        type,
        records.map(record =>
          reviseRecord(
            replaceCategory(record, categoryId, replacementId),
            {},
            now,
          ),
        ),
      );
    }
    await saveRecords(sql, 'category', [
      reviseRecord(category, {deleted: true}, now),
    ]);
  });
}
