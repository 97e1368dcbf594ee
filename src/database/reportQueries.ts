import {
  getPeriod,
  getPeriodRange,
  getRangeBounds,
  type DateRange,
} from '../domain/dateRanges';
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
  const lastMonth = getPeriod(endDate, 'month');
  // The index bounds the months. Comparing each row's date is needed only when the range cuts through a month.
  const isWholeMonths =
    startDate.endsWith('-01') && endDate === getPeriodRange(lastMonth).endDate;
  const dateBounds = isWholeMonths ? [] : [startDate, endDate];
  return sql.execute<CategoryMonthFlow>(
    `SELECT month, categoryId,
       coalesce(sum(amount) FILTER (WHERE isIncome), 0) AS income,
       coalesce(sum(amount) FILTER (WHERE NOT isIncome), 0) AS expense
     FROM postings
     WHERE accountId = ? AND month BETWEEN ? AND ? ${isWholeMonths ? '' : 'AND date BETWEEN ? AND ?'}
     GROUP BY month, categoryId`,
    [accountId, getPeriod(startDate, 'month'), lastMonth, ...dateBounds],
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
