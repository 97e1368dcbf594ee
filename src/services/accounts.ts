import {
  selectAccountBalances,
  type AccountBalances,
} from '../database/accountQueries';
import {
  getLiveRecord,
  listAccountRecords,
  listLiveRecords,
  saveRecords,
} from '../database/recordQueries';
import type {Account, RecordFields} from '../domain/records';
import {reviseRecord} from '../domain/revisions';
import {accountFieldsSchema} from '../domain/schemas/accountSchema';
import {parseWithSchema} from '../domain/validation';
import type {SqlDriver} from '../platform/adapters';
import {
  deleteUnusedImages,
  saveAccountImages,
  type AccountImageChanges,
} from './accountImages';
import {getNextCheckNo} from './checkNumbers';
import {createBaseRecord, getNow, type ServiceContext} from './context';

export interface AccountSummary extends AccountBalances {
  /** Its `nextCheckNo` has skipped the numbers in use. */
  account: Account;
}

export interface AccountInput extends RecordFields<Account> {
  /** Absent for a new account. */
  id?: string;
  images?: AccountImageChanges;
}

async function summarizeAccount(
  sql: SqlDriver,
  account: Account,
): Promise<AccountSummary> {
  return {
    account: {...account, nextCheckNo: await getNextCheckNo(sql, account)},
    ...(await selectAccountBalances(sql, account.id)),
  };
}

/** Returns the accounts in name order. */
export function listAccountSummaries(
  context: ServiceContext,
): Promise<AccountSummary[]> {
  return context.database.read(async sql => {
    const accounts = await listLiveRecords(sql, 'account');
    accounts.sort((left, right) => left.name.localeCompare(right.name));
    return Promise.all(accounts.map(account => summarizeAccount(sql, account)));
  });
}

export function getAccountSummary(
  context: ServiceContext,
  accountId: string,
): Promise<AccountSummary> {
  return context.database.read(async sql =>
    summarizeAccount(sql, await getLiveRecord(sql, 'account', accountId)),
  );
}

export async function saveAccount(
  context: ServiceContext,
  input: AccountInput,
): Promise<Account> {
  const fields = parseWithSchema(accountFieldsSchema, input);
  return context.database.write(async sql => {
    const now = getNow(context);
    const previous =
      input.id === undefined
        ? null
        : await getLiveRecord(sql, 'account', input.id);
    const changes = {
      ...fields,
      ...(await saveAccountImages(sql, input.images ?? {}, now)),
    };
    const account = previous
      ? reviseRecord(previous, changes, now)
      : {...createBaseRecord(now), ...changes};
    await saveRecords(sql, 'account', [account]);
    if (previous) {
      await deleteUnusedImages(sql, previous, now);
    }
    return account;
  });
}

/** Deletes the account with its transactions, favorites, deposit slips and images. */
export function deleteAccount(
  context: ServiceContext,
  accountId: string,
): Promise<void> {
  return context.database.write(async sql => {
    const now = getNow(context);
    const account = await getLiveRecord(sql, 'account', accountId);
    for (const type of ['transaction', 'favorite', 'depositSlip'] as const) {
      const records = await listAccountRecords(sql, type, accountId);
      await saveRecords(
        sql,
        type,
        records.map(record => reviseRecord(record, {deleted: true}, now)),
      );
    }
    await saveRecords(sql, 'account', [
      reviseRecord(account, {deleted: true}, now),
    ]);
    await deleteUnusedImages(sql, account, now);
  });
}
