import type {Transaction} from '../domain/records';
import type {SqlDriver} from '../platform/adapters';

const MATCH_COLUMNS = [
  'id',
  'kind',
  'date',
  'payee',
  'amount',
  'checkNo',
  'state',
  'bankTransactionId',
] as const;

/** Returns the fields that matching reads of every transaction of the account, in register order. */
export function selectMatchCandidates(
  sql: SqlDriver,
  accountId: string,
): Promise<Pick<Transaction, (typeof MATCH_COLUMNS)[number]>[]> {
  return sql.execute(
    `SELECT ${MATCH_COLUMNS.join(', ')} FROM transactions
     WHERE accountId = ? AND deleted = 0 ORDER BY date, createdAt, id`,
    [accountId],
  );
}

/** Returns the ids of the categories that a transaction or a favorite uses. */
export async function selectUsedCategoryIds(
  sql: SqlDriver,
): Promise<Set<string>> {
  const rows = await sql.execute<{categoryId: string}>(
    `SELECT value ->> 'categoryId' AS categoryId FROM transactions, json_each(splits) WHERE deleted = 0
     UNION SELECT value ->> 'categoryId' FROM favorites, json_each(splits) WHERE deleted = 0`,
  );
  return new Set(rows.map(row => row.categoryId));
}
