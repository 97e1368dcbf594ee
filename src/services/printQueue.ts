import {
  selectRecentlyPrintedChecks,
  selectWaitingChecks,
} from '../database/printQueueQueries';
import {listLiveRecords} from '../database/recordQueries';
import {groupItems} from '../domain/collections';
import type {Account, Timestamp, Transaction} from '../domain/records';
import type {ServiceContext} from './context';

const RECENT_JOB_COUNT = 5;

export interface AccountChecks {
  account: Account;
  /** In number order; never empty. */
  checks: Transaction[];
}

export interface PrintedJob extends AccountChecks {
  printedAt: Timestamp;
}

export interface PrintQueue {
  /** In account name order. */
  waiting: AccountChecks[];
  /** Newest first. Void and cleared checks cannot be reprinted, so they are left out. */
  recentJobs: PrintedJob[];
}

function groupByAccount(
  checks: readonly Transaction[],
  accounts: readonly Account[],
): AccountChecks[] {
  const checksByAccountId = groupItems(checks, check => check.accountId);
  return accounts
    .map(account => ({
      account,
      checks: checksByAccountId.get(account.id) ?? [],
    }))
    .filter(group => group.checks.length > 0);
}

export function getPrintQueue(context: ServiceContext): Promise<PrintQueue> {
  return context.database.read(async sql => {
    const accounts = await listLiveRecords(sql, 'account');
    accounts.sort((left, right) => left.name.localeCompare(right.name));
    const checksByPrintedAt = groupItems(
      await selectRecentlyPrintedChecks(sql, RECENT_JOB_COUNT),
      check => String(check.printedAt),
    );
    return {
      waiting: groupByAccount(await selectWaitingChecks(sql), accounts),
      recentJobs: [...checksByPrintedAt].flatMap(([printedAt, checks]) =>
        groupByAccount(checks, accounts).map(job => ({...job, printedAt})),
      ),
    };
  });
}
