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

const POSTING_EXISTS =
  'EXISTS (SELECT 1 FROM postings WHERE transactionId = transactions.id AND';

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
    conditions.push([
      `${POSTING_EXISTS} categoryId NOT IN (SELECT id FROM categories WHERE deleted = 0))`,
    ]);
  } else if (filter.categoryId !== undefined) {
    conditions.push([`${POSTING_EXISTS} categoryId = ?)`, filter.categoryId]);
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

// The opening balance, plus the earlier months, plus this month up to and including the row.
const RUNNING_BALANCE = `
  (SELECT openingBalance FROM accounts WHERE accounts.id = transactions.accountId)
  + (SELECT coalesce(sum(net), 0) FROM monthlyTotals
     WHERE monthlyTotals.accountId = transactions.accountId AND month < substr(transactions.date, 1, 7))
  + (SELECT sum(earlier.signedAmount) FROM transactions AS earlier
     WHERE earlier.accountId = transactions.accountId AND earlier.deleted = 0
       AND earlier.date BETWEEN substr(transactions.date, 1, 7) AND transactions.date
       AND (earlier.date, earlier.createdAt, earlier.id) <= (transactions.date, transactions.createdAt, transactions.id))`;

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
  // The inner query selects the page first, so that running balances are computed for its rows only.
  const rows = await sql.execute<
    SqlRow & {runningBalance: Cents; hasDuplicateCheckNo: number}
  >(
    `SELECT ${listRecordColumns('transaction')},
       ${RUNNING_BALANCE} AS runningBalance, ${HAS_DUPLICATE_CHECK_NO} AS hasDuplicateCheckNo
     FROM transactions WHERE rowid IN (
       SELECT rowid FROM transactions WHERE ${conditions.map(([text]) => text).join(' AND ')} ${NEWEST_FIRST} LIMIT ?
     ) ${NEWEST_FIRST}`,
    [...conditions.flatMap(([, ...parameters]) => parameters), limit],
  );
  return rows.map(row => ({
    transaction: decodeRecord('transaction', row),
    runningBalance: row.runningBalance,
    hasDuplicateCheckNo: row.hasDuplicateCheckNo === 1,
  }));
}
