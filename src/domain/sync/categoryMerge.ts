import {getCategoryNameKey} from '../categories';
import type {Category, Favorite, Transaction} from '../records';

/** Returns, for each name key, the smallest id among the categories of that name that are not deleted. */
export function indexCategoryIdsByName(
  categories: readonly Category[],
): Map<string, string> {
  const idByName = new Map<string, string>();
  for (const {id, name} of categories.filter(({deleted}) => !deleted)) {
    const nameKey = getCategoryNameKey(name);
    const smallestId = idByName.get(nameKey) ?? id;
    idByName.set(nameKey, id < smallestId ? id : smallestId);
  }
  return idByName;
}

/**
 * Maps the id of each of `categories` to the different id that its name has in `idByName`.
 * Deleted categories count, because an offline device goes on using one that another device has merged.
 */
export function findCategoryAliases(
  categories: readonly Category[],
  idByName: ReadonlyMap<string, string>,
): Map<string, string> {
  return new Map(
    categories.flatMap(({id, name}) => {
      const targetId = idByName.get(getCategoryNameKey(name)) ?? id;
      return targetId === id ? [] : [[id, targetId]];
    }),
  );
}

export function replaceCategoryAliases<Stored extends Transaction | Favorite>(
  record: Stored,
  aliases: ReadonlyMap<string, string>,
): Stored {
  return {
    ...record,
    splits: record.splits.map(split => ({
      ...split,
      categoryId: aliases.get(split.categoryId) ?? split.categoryId,
    })),
  };
}
