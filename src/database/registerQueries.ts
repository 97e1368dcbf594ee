import {UNCATEGORIZED_ID} from '../domain/categories';
import type {Cents, IsoDate, Transaction} from '../domain/records';
import {getSearchTerms} from '../domain/search';
import type {SqlDriver, SqlValue} from '../platform/adapters';
import {decodeRecord, listRecordColumns, type SqlRow} from './recordRows';

export interface RegisterFilter {
  /** Every account when absent. */
  accountId?: string;
  searchText?: string;
  /** A category's id or `UNCATEGORIZED_ID`. Void transactions match neither. */
  categoryId?: string;
  direction?: 'income' | 'expense';
  startDate?: IsoDate;
  endDate?: IsoDate;
  /** Only transactions that are neither reconciled nor void. */
  isUnreconciled?: boolean;
}

/** The sort key of a row; a page starts with the next older row. */
export type RegisterCursor = Pick<Transaction, 'date' | 'createdAt' | 'id'>;

export interface RegisterRow {
  transaction: Transaction;
  /** The account's balance after this transaction, whatever the filter. */
  runningBalance: Cents;
  hasDuplicateCheckNo: boolean;
}

type Condition = [sql: string, ...parameters: SqlValue[]];

const HAS_UNCATEGORIZED_PART = `(splits = '[]' OR EXISTS (
  SELECT 1 FROM json_each(splits) WHERE value ->> 'categoryId' NOT IN (SELECT id FROM categories WHERE deleted = 0)))`;

function buildConditions(
  filter: RegisterFilter,
  cursor: RegisterCursor | null,
): Condition[] {
  const conditions: Condition[] = [
    ['deleted = 0'],
    filter.accountId === undefined
      ? ['accountId IN (SELECT id FROM accounts WHERE deleted = 0)']
      : ['accountId = ?', filter.accountId],
  ];
  const searchTerms = getSearchTerms(filter.searchText ?? '');
  if (searchTerms.length > 0) {
    conditions.push([
      `(${searchTerms.map(() => 'instr(searchText, ?)').join(' OR ')})`,
      ...searchTerms,
    ]);
  }
  if (filter.categoryId === UNCATEGORIZED_ID) {
    conditions.push([`signedAmount != 0 AND ${HAS_UNCATEGORIZED_PART}`]);
  } else if (filter.categoryId !== undefined) {
    // `splits` is written by JSON.stringify and holds no free text, so a substring test is exact.
    conditions.push([
      'signedAmount != 0 AND instr(splits, ?)',
      `"categoryId":${JSON.stringify(filter.categoryId)}`,
    ]);
  }
  if (filter.direction) {
    conditions.push([
      filter.direction === 'income' ? 'signedAmount > 0' : 'signedAmount < 0',
    ]);
  }
  if (filter.startDate) {
    conditions.push(['date >= ?', filter.startDate]);
  }
  if (filter.endDate) {
    conditions.push(['date <= ?', filter.endDate]);
  }
  if (filter.isUnreconciled) {
    conditions.push(["reconciledAt IS NULL AND state != 'void'"]);
  }
  if (cursor) {
    conditions.push([
      '(date, createdAt, id) < (?, ?, ?)',
      cursor.date,
      cursor.createdAt,
      cursor.id,
    ]);
  }
  return conditions;
}

/**
 * Defines `balances` for the rows of `page`. A running balance is the opening balance, plus the earlier months,
 * plus its month so far. Each row sums only the gap since the page's previous row, so a month is read once.
 */
const BALANCES = `
  bounds AS (
    SELECT *, lag(date, 1, month) OVER inMonth AS fromDate,
      lag(createdAt, 1, '') OVER inMonth AS fromCreatedAt, lag(id, 1, '') OVER inMonth AS fromId
    FROM page WINDOW inMonth AS (PARTITION BY accountId, month ORDER BY date, createdAt, id)
  ),
  gaps AS (
    SELECT *, (
      SELECT sum(signedAmount) FROM transactions
      WHERE accountId = bounds.accountId AND deleted = 0
        AND (date, createdAt, id) > (fromDate, fromCreatedAt, fromId)
        AND (date, createdAt, id) <= (bounds.date, bounds.createdAt, bounds.id)
    ) AS gapNet FROM bounds
  ),
  balances AS (
    SELECT pageRowid,
      (SELECT openingBalance FROM accounts WHERE id = gaps.accountId)
      + (SELECT coalesce(sum(net), 0) FROM monthlyTotals WHERE accountId = gaps.accountId AND month < gaps.month)
      + sum(gapNet) OVER (PARTITION BY accountId, month ORDER BY date, createdAt, id) AS runningBalance
    FROM gaps
  )`;

const HAS_DUPLICATE_CHECK_NO = `
  transactions.state != 'void' AND EXISTS (
    SELECT 1 FROM transactions AS other
    WHERE other.accountId = transactions.accountId AND other.checkNo = transactions.checkNo
      AND other.deleted = 0 AND other.state != 'void' AND other.id != transactions.id)`;

const NEWEST_FIRST = 'ORDER BY date DESC, createdAt DESC, id DESC';

/** Returns up to `limit` rows that match `filter` and are older than `cursor`, newest first. */
export async function selectRegisterRows(
  sql: SqlDriver,
  filter: RegisterFilter,
  cursor: RegisterCursor | null,
  limit: number,
): Promise<RegisterRow[]> {
  const conditions = buildConditions(filter, cursor);
  const rows = await sql.execute<
    SqlRow & {runningBalance: Cents; hasDuplicateCheckNo: number}
  >(
    `WITH page AS MATERIALIZED (
       SELECT rowid AS pageRowid, accountId, substr(date, 1, 7) AS month, date, createdAt, id FROM transactions
       WHERE ${conditions.map(([text]) => text).join(' AND ')} ${NEWEST_FIRST} LIMIT ?
     ), ${BALANCES}
     SELECT ${listRecordColumns('transaction')}, runningBalance, ${HAS_DUPLICATE_CHECK_NO} AS hasDuplicateCheckNo
     FROM balances CROSS JOIN transactions ON transactions.rowid = pageRowid ${NEWEST_FIRST}`,
    [...conditions.flatMap(([, ...parameters]) => parameters), limit],
  );
  return rows.map(row => ({
    transaction: decodeRecord('transaction', row),
    runningBalance: row.runningBalance,
    hasDuplicateCheckNo: row.hasDuplicateCheckNo === 1,
  }));
}
