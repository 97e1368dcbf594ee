import {
  selectLastTransactionWith,
  selectPayees,
} from '../database/payeeQueries';
import {findRecords} from '../database/recordQueries';
import {UNCATEGORIZED_ID} from '../domain/categories';
import {normalizeSearchText} from '../domain/text';
import type {ServiceContext} from './context';

const SUGGESTION_COUNT = 4;

export interface PayeeDefaults {
  payeeAddress: string[];
  /** The category of the largest split. */
  categoryId: string;
}

export async function suggestPayees(
  context: ServiceContext,
  typedText: string,
): Promise<string[]> {
  const prefixKey = normalizeSearchText(typedText);
  return prefixKey === ''
    ? []
    : context.database.read(sql =>
        selectPayees(sql, prefixKey, SUGGESTION_COUNT),
      );
}

/** Returns the address and the category that were last entered for `payee`. */
export function getPayeeDefaults(
  context: ServiceContext,
  payee: string,
): Promise<PayeeDefaults> {
  const payeeKey = normalizeSearchText(payee);
  return context.database.read(async sql => {
    const addressed = await selectLastTransactionWith(
      sql,
      payeeKey,
      'payeeAddress',
    );
    const categorized = await selectLastTransactionWith(
      sql,
      payeeKey,
      'splits',
    );
    const [largestSplit] =
      categorized?.splits.sort((left, right) => right.amount - left.amount) ??
      [];
    const [category] = await findRecords(
      sql,
      'category',
      largestSplit ? [largestSplit.categoryId] : [],
    );
    return {
      payeeAddress: addressed?.payeeAddress ?? [],
      categoryId:
        category && !category.deleted ? category.id : UNCATEGORIZED_ID,
    };
  });
}
