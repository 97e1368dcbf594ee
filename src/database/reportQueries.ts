import {
  getPeriod,
  getRangeBounds,
  type DateRange,
  type Period,
} from '../domain/dateRanges';
import type {IsoDate} from '../domain/records';
import type {CashFlow, CategoryMonthFlow} from '../domain/reports';
import type {SqlDriver} from '../platform/adapters';

/** Sums the splits of one month's transactions that lie within `range`. */
function sumMonthFlows(
  sql: SqlDriver,
  accountId: string,
  month: Period,
  range: Required<DateRange>,
): Promise<CategoryMonthFlow[]> {
  return sql.execute<CategoryMonthFlow>(
    `SELECT ? AS month, categoryId,
       sum(iif(signedAmount > 0, splitAmount, 0)) AS income, sum(iif(signedAmount < 0, splitAmount, 0)) AS expense
     FROM (
       SELECT signedAmount, coalesce(value ->> 'categoryId', '') AS categoryId,
         coalesce(value ->> 'amount', amount) AS splitAmount
       FROM transactions LEFT JOIN json_each(splits)
       WHERE accountId = ? AND deleted = 0 AND signedAmount != 0 AND date BETWEEN max(?, ?) AND min(?, ?)
     ) GROUP BY categoryId`,
    [
      month,
      accountId,
      `${month}-01`,
      range.startDate,
      `${month}-31`,
      range.endDate,
    ],
  );
}

/** The range may cut through its first and last month, so only the months between them come from `categoryTotals`. */
export async function selectCategoryMonthFlows(
  sql: SqlDriver,
  accountId: string,
  range: DateRange,
): Promise<CategoryMonthFlow[]> {
  const bounds = getRangeBounds(range);
  const firstMonth = getPeriod(bounds.startDate, 'month');
  const lastMonth = getPeriod(bounds.endDate, 'month');
  const flows = await sql.execute<CategoryMonthFlow>(
    `SELECT month, categoryId, income, expense FROM categoryTotals
     WHERE accountId = ? AND month > ? AND month < ? AND income + expense > 0`,
    [accountId, firstMonth, lastMonth],
  );
  for (const month of new Set([firstMonth, lastMonth])) {
    flows.push(...(await sumMonthFlows(sql, accountId, month, bounds)));
  }
  return flows;
}

export interface DailyFlow extends CashFlow {
  date: IsoDate;
}

/** Returns one flow for each date that has a transaction, oldest first. */
export function selectDailyFlows(
  sql: SqlDriver,
  accountId: string,
  {startDate, endDate}: Required<DateRange>,
): Promise<DailyFlow[]> {
  return sql.execute<DailyFlow>(
    `SELECT date, sum(max(signedAmount, 0)) AS income, sum(max(-signedAmount, 0)) AS expense
     FROM transactions WHERE accountId = ? AND deleted = 0 AND date BETWEEN ? AND ?
     GROUP BY date ORDER BY date`,
    [accountId, startDate, endDate],
  );
}
