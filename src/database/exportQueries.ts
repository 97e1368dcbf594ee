import {getRangeBounds, type DateRange} from '../domain/dateRanges';
import type {Cents, Transaction} from '../domain/records';
import type {SqlDriver} from '../platform/adapters';
import {selectRecords} from './recordQueries';

const ACCOUNT_ROWS = 'WHERE accountId = ? AND deleted = 0';

export async function countTransactionsInRange(
  sql: SqlDriver,
  accountId: string,
  range: DateRange,
): Promise<number> {
  const {startDate, endDate} = getRangeBounds(range);
  const [row] = await sql.execute<{rowCount: number}>(
    `SELECT count(*) AS rowCount FROM transactions ${ACCOUNT_ROWS} AND date BETWEEN ? AND ?`,
    [accountId, startDate, endDate],
  );
  return row?.rowCount ?? 0;
}

/** Returns the signed sum of the transactions that precede `range`. */
export async function selectNetBeforeRange(
  sql: SqlDriver,
  accountId: string,
  range: DateRange,
): Promise<Cents> {
  const [row] = await sql.execute<{net: Cents | null}>(
    `SELECT sum(signedAmount) AS net FROM transactions ${ACCOUNT_ROWS} AND date < ?`,
    [accountId, getRangeBounds(range).startDate],
  );
  return row?.net ?? 0;
}

const PAGE_SIZE = 1000;

/** Passes the transactions of `range` to `visitPage` in non-empty pages, oldest first. */
export async function visitTransactionPages(
  sql: SqlDriver,
  accountId: string,
  range: DateRange,
  visitPage: (transactions: Transaction[]) => Promise<void>,
): Promise<void> {
  const {startDate, endDate} = getRangeBounds(range);
  let cursor = {date: startDate, createdAt: '', id: ''};
  for (;;) {
    const transactions = await selectRecords(
      sql,
      'transaction',
      `${ACCOUNT_ROWS} AND (date, createdAt, id) > (?, ?, ?) AND date <= ? ORDER BY date, createdAt, id LIMIT ?`,
      [accountId, cursor.date, cursor.createdAt, cursor.id, endDate, PAGE_SIZE],
    );
    const last = transactions[transactions.length - 1];
    if (!last) {
      return;
    }
    await visitPage(transactions);
    cursor = last;
  }
}
