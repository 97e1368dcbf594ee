import {useMemo} from 'react';
import {indexById} from '../domain/collections';
import type {Category} from '../domain/records';
import {useCategoriesQuery} from './ledgerApi';

/** Returns the live categories by id; the map is empty until they have loaded. */
export function useCategoryLookup(): Map<string, Category> {
  const {data: categories} = useCategoriesQuery();
  return useMemo(() => indexById(categories ?? []), [categories]);
}
