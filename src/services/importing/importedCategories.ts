import {
  DEFAULT_CATEGORIES,
  FALLBACK_CATEGORY_COLOR,
  FALLBACK_CATEGORY_ICON,
  getCategoryNameKey,
} from '../../domain/categories';
import type {Category, CategoryKind} from '../../domain/records';
import {i18n} from '../../locales/i18n';
import {createBaseRecord} from '../context';

export interface CategoryResolver {
  /** Returns the id of the category named `name`, which is created with `kind` if there is none. */
  resolveCategoryId(name: string, kind: CategoryKind): string;
  /** The categories created so far, which the caller must save. */
  newCategories: Category[];
}

export function createCategoryResolver(
  categories: readonly Category[],
  now: Date,
): CategoryResolver {
  const idsByKey = new Map(
    categories.map(({id, name}) => [getCategoryNameKey(name), id]),
  );
  const newCategories: Category[] = [];

  function createCategory(name: string, kind: CategoryKind): string {
    // Reusing the default colors keeps the slices of a chart distinct.
    const colorIndex = newCategories.length % DEFAULT_CATEGORIES.length;
    const category = {
      ...createBaseRecord(now),
      name,
      kind,
      icon: FALLBACK_CATEGORY_ICON,
      color: DEFAULT_CATEGORIES[colorIndex]?.color ?? FALLBACK_CATEGORY_COLOR,
    };
    newCategories.push(category);
    idsByKey.set(getCategoryNameKey(name), category.id);
    return category.id;
  }

  return {
    newCategories,
    resolveCategoryId(nameInFile, kind) {
      // Every split needs a category, even where the file gives one of them none.
      const name = nameInFile || i18n.t('importing.unassignedCategory');
      return (
        idsByKey.get(getCategoryNameKey(name)) ?? createCategory(name, kind)
      );
    },
  };
}
