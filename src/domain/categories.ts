import type {Category, CategoryKind} from './records';
import {collapseWhitespace} from './text';

/** Stands for "no category" in filters and reports. A split whose category is deleted counts as uncategorized too. */
export const UNCATEGORIZED_ID = '';

/** The `updatedAt` of a default category that nobody has edited, so that any edit supersedes it. */
export const DEFAULT_CATEGORY_UPDATED_AT = '1970-01-01T00:00:00.000Z';

export const FALLBACK_CATEGORY_ICON = 'label';
export const FALLBACK_CATEGORY_COLOR = '#607d8b';

// Every device derives the same id from the index, so append new entries and never reorder.
const DEFAULT_CATEGORY_FIELDS: [
  name: string,
  kind: CategoryKind,
  icon: string,
  color: string,
][] = [
  ['Groceries', 'expense', 'shopping-cart', '#43a047'],
  ['Dining', 'expense', 'restaurant', '#ef6c00'],
  ['Housing', 'expense', 'home', '#1976d2'],
  ['Utilities', 'expense', 'bolt', '#c49000'],
  ['Transportation', 'expense', 'directions-car', '#0097a7'],
  ['Health', 'expense', 'favorite', '#e53935'],
  ['Insurance', 'expense', 'shield', '#5c6bc0'],
  ['Shopping', 'expense', 'shopping-bag', '#d81b60'],
  ['Gifts & Charity', 'expense', 'redeem', '#ab47bc'],
  ['Supplies', 'expense', 'inventory-2', '#8d6e63'],
  ['Taxes & Fees', 'expense', 'account-balance', '#607d8b'],
  ['Paycheck', 'income', 'work', '#00897b'],
  ['Sales', 'income', 'storefront', '#039be5'],
  ['Interest', 'income', 'savings', '#689f38'],
  ['Other Income', 'income', 'payments', '#7e57c2'],
];

export const DEFAULT_CATEGORIES: readonly Category[] =
  DEFAULT_CATEGORY_FIELDS.map(([name, kind, icon, color], index) => ({
    id: `00000000-0000-4000-8000-${String(index + 1).padStart(12, '0')}`,
    name,
    kind,
    icon,
    color,
    updatedAt: DEFAULT_CATEGORY_UPDATED_AT,
    deleted: false,
  }));

/** Two categories have the same name when their keys are equal: letter case and spacing do not count. */
export function getCategoryNameKey(name: string): string {
  return collapseWhitespace(name)
    .replace(/ /g, '')
    .normalize('NFC')
    .toLowerCase();
}
