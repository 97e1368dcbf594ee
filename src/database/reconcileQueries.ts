import type {Cents, IsoDate, Transaction} from '../domain/records';
import type {SqlDriver} from '../platform/adapters';
import {selectRecords} from './recordQueries';

export interface ClearedTotals {
  /** The signed sum of the transactions that are already reconciled. */
  reconciledNet: Cents;
  /** The deposits that are cleared but not reconciled. */
  income: Cents;
  /** The payments that are cleared but not reconciled, as a positive amount. */
  expense: Cents;
}

const CLEARED_THROUGH_DATE =
  "WHERE accountId = ? AND deleted = 0 AND date <= ? AND state = 'cleared'";

export async function selectClearedTotals(
  sql: SqlDriver,
  accountId: string,
  endDate: IsoDate,
): Promise<ClearedTotals> {
  const [totals] = await sql.execute<Record<keyof ClearedTotals, Cents | null>>(
    `SELECT sum(signedAmount) FILTER (WHERE reconciledAt IS NOT NULL) AS reconciledNet,
            sum(amount) FILTER (WHERE reconciledAt IS NULL AND signedAmount > 0) AS income,
            sum(amount) FILTER (WHERE reconciledAt IS NULL AND signedAmount < 0) AS expense
     FROM transactions ${CLEARED_THROUGH_DATE}`,
    [accountId, endDate],
  );
  return {
    reconciledNet: totals?.reconciledNet ?? 0,
    income: totals?.income ?? 0,
    expense: totals?.expense ?? 0,
  };
}

/** Returns the transactions through `endDate` that are cleared but not reconciled. */
export function selectReconcilableTransactions(
  sql: SqlDriver,
  accountId: string,
  endDate: IsoDate,
): Promise<Transaction[]> {
  return selectRecords(
    sql,
    'transaction',
    `${CLEARED_THROUGH_DATE} AND reconciledAt IS NULL`,
    [accountId, endDate],
  );
}
