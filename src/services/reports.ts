import {listLiveRecords} from '../database/recordQueries';
import {
  selectCategoryMonthFlows,
  selectDailyFlows,
  type DailyFlow,
} from '../database/reportQueries';
import {getPeriodRange, type Period} from '../domain/dateRanges';
import {buildReport, type Report} from '../domain/reports';
import type {ServiceContext} from './context';
import {listScopeAccounts, type LedgerScope} from './ledgerScope';

export type {DailyFlow};

export function getReport(
  context: ServiceContext,
  scope: LedgerScope,
): Promise<Report> {
  return context.database.read(async sql => {
    const accounts = await listScopeAccounts(sql, scope);
    const categories = await listLiveRecords(sql, 'category');
    const flowsByAccount = await Promise.all(
      accounts.map(account => selectCategoryMonthFlows(sql, account.id, scope)),
    );
    return buildReport(
      flowsByAccount.flat(),
      new Set(categories.map(category => category.id)),
    );
  });
}

/** Returns the money in and out of each day of `month` that has a transaction. */
export function listDailyFlows(
  context: ServiceContext,
  accountId: string,
  month: Period,
): Promise<DailyFlow[]> {
  return context.database.read(sql =>
    selectDailyFlows(sql, accountId, getPeriodRange(month)),
  );
}
