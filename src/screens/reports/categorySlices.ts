import {selectUnusedColor} from '../../domain/categoryStyles';
import {indexById} from '../../domain/collections';
import type {Category} from '../../domain/records';
import type {CategoryShare} from '../../domain/reports';

export interface CategorySlice extends CategoryShare {
  /** Undefined for uncategorized money. */
  category: Category | undefined;
  color: string;
}

/** A category keeps its color unless a larger slice has it, as happens with imported categories. */
export function buildCategorySlices(
  shares: readonly CategoryShare[],
  categories: readonly Category[],
  uncategorizedColor: string,
): CategorySlice[] {
  const categoryById = indexById(categories);
  const usedColors: string[] = [];
  return shares.map(share => {
    const category = categoryById.get(share.categoryId);
    if (!category) {
      return {...share, category, color: uncategorizedColor};
    }
    const color = usedColors.includes(category.color)
      ? selectUnusedColor(usedColors)
      : category.color;
    usedColors.push(color);
    return {...share, category: {...category, color}, color};
  });
}
