import type {Transaction} from '../domain/records';
import type {SqlDriver} from '../platform/adapters';
import {selectRecords} from './recordQueries';

const IN_LIVE_ACCOUNT =
  'deleted = 0 AND accountId IN (SELECT id FROM accounts WHERE deleted = 0)';

/** Returns the checks for which `isWaitingToPrint` holds, in number order. */
export function selectWaitingChecks(sql: SqlDriver): Promise<Transaction[]> {
  return selectRecords(
    sql,
    'transaction',
    `INDEXED BY transactionsWaitingToPrint
     WHERE ${IN_LIVE_ACCOUNT} AND printQueued = 1 AND state = 'recorded' AND printedAt IS NULL AND kind = 'check'
     ORDER BY checkNo, createdAt`,
  );
}

/** Returns the uncleared checks of the latest `jobCount` print jobs: the newest job first, each in number order. */
export function selectRecentlyPrintedChecks(
  sql: SqlDriver,
  jobCount: number,
): Promise<Transaction[]> {
  const printedChecks = `INDEXED BY transactionsByPrintedAt
    WHERE printedAt IS NOT NULL AND ${IN_LIVE_ACCOUNT} AND kind = 'check' AND state != 'void'`;
  return selectRecords(
    sql,
    'transaction',
    `${printedChecks} AND state = 'printed' AND printedAt IN (
       SELECT DISTINCT printedAt FROM transactions ${printedChecks} ORDER BY printedAt DESC LIMIT ?
     ) ORDER BY printedAt DESC, checkNo`,
    [jobCount],
  );
}
