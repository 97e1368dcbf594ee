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
  'printQueued',
  'updatedAt',
  'bankTransactionId',
] as const;

type MatchCandidate = Pick<Transaction, (typeof MATCH_COLUMNS)[number]>;

export type MatchUpdate = Pick<
  Transaction,
  'id' | 'updatedAt' | 'state' | 'printQueued' | 'bankTransactionId'
>;

/** Returns the fields that matching needs of every transaction of the account, in register order. */
export async function selectMatchCandidates(
  sql: SqlDriver,
  accountId: string,
): Promise<MatchCandidate[]> {
  const rows = await sql.execute<
    Omit<MatchCandidate, 'printQueued'> & {printQueued: number}
  >(
    `SELECT ${MATCH_COLUMNS.join(', ')} FROM transactions
     WHERE accountId = ? AND deleted = 0 ORDER BY date, createdAt, id`,
    [accountId],
  );
  return rows.map(row => ({...row, printQueued: row.printQueued === 1}));
}

/** Unlike `saveRecords`, this needs no complete records. `updates` has from 1 to 6,000 items, as SQLite limits the parameters. */
export async function saveMatchUpdates(
  sql: SqlDriver,
  updates: readonly MatchUpdate[],
): Promise<void> {
  await sql.execute(
    `WITH updates (id, updatedAt, state, printQueued, bankTransactionId)
       AS (VALUES ${updates.map(() => '(?, ?, ?, ?, ?)').join(', ')})
     UPDATE transactions SET dirty = 1, updatedAt = updates.updatedAt, state = updates.state,
       printQueued = updates.printQueued, bankTransactionId = updates.bankTransactionId
     FROM updates WHERE transactions.id = updates.id`,
    updates.flatMap(
      ({id, updatedAt, state, printQueued, bankTransactionId}) => [
        id,
        updatedAt,
        state,
        Number(printQueued),
        bankTransactionId,
      ],
    ),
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

/** Includes deleted transactions. `prefix` has no GLOB metacharacter. */
export async function selectStoredTransactionIds(
  sql: SqlDriver,
  prefix: string,
): Promise<Set<string>> {
  const rows = await sql.execute<{id: string}>(
    'SELECT id FROM transactions WHERE id GLOB ?',
    [`${prefix}*`],
  );
  return new Set(rows.map(row => row.id));
}
