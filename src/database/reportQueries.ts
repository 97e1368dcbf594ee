import {getPeriod, getRangeBounds, type DateRange} from '../domain/dateRanges';
import type {IsoDate} from '../domain/records';
import type {CashFlow, CategoryMonthFlow} from '../domain/reports';
import type {SqlDriver} from '../platform/adapters';

/** Reads `postingsInReportOrder` only, and groups in its order, so SQLite does not sort. */
export function selectCategoryMonthFlows(
  sql: SqlDriver,
  accountId: string,
  range: DateRange,
): Promise<CategoryMonthFlow[]> {
  const {startDate, endDate} = getRangeBounds(range);
  return sql.execute<CategoryMonthFlow>(
    `SELECT month, categoryId, sum(amount * isIncome) AS income, sum(amount * (1 - isIncome)) AS expense
     FROM postings WHERE accountId = ? AND month BETWEEN ? AND ? AND date BETWEEN ? AND ?
     GROUP BY month, categoryId`,
    [
      accountId,
      getPeriod(startDate, 'month'),
      getPeriod(endDate, 'month'),
      startDate,
      endDate,
    ],
  );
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
