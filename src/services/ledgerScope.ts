import {getLiveRecord, listLiveRecords} from '../database/recordQueries';
import type {DateRange} from '../domain/dateRanges';
import type {Account} from '../domain/records';
import type {SqlDriver} from '../platform/adapters';

/** Selects the transactions of a report or an export. */
export interface LedgerScope extends DateRange {
  /** Every account when absent. */
  accountId?: string;
}

/** Returns the live accounts of `scope` in name order. Throws if its one account is deleted. */
export async function listScopeAccounts(
  sql: SqlDriver,
  {accountId}: LedgerScope,
): Promise<Account[]> {
  if (accountId !== undefined) {
    return [await getLiveRecord(sql, 'account', accountId)];
  }
  const accounts = await listLiveRecords(sql, 'account');
  return accounts.sort((left, right) => left.name.localeCompare(right.name));
}
