import type {DepositSlip} from '../domain/records';
import type {SqlDriver} from '../platform/adapters';
import {selectRecords} from './recordQueries';

/** Returns the slips of the accounts that are not deleted, newest first. */
export function selectDepositSlips(sql: SqlDriver): Promise<DepositSlip[]> {
  return selectRecords(
    sql,
    'depositSlip',
    `WHERE deleted = 0 AND accountId IN (SELECT id FROM accounts WHERE deleted = 0)
     ORDER BY date DESC, rowid DESC`,
  );
}
