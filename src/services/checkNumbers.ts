import {
  selectUnusedCheckNo,
  selectUsedCheckNos,
  updateNextCheckNo,
  type CheckNoRange,
} from '../database/checkNumberQueries';
import {saveRecords} from '../database/recordQueries';
import type {Account} from '../domain/records';
import {reviseRecord} from '../domain/revisions';
import type {SqlDriver} from '../platform/adapters';
import type {ServiceContext} from './context';

export type {CheckNoRange};

/** Returns the number that the account's next check takes. */
export function getNextCheckNo(
  sql: SqlDriver,
  account: Account,
): Promise<number> {
  return selectUnusedCheckNo(sql, account.id, account.nextCheckNo);
}

/** Moves `nextCheckNo` past the numbers in use. Other devices do the same, so this is not an account edit. */
export async function skipUsedCheckNos(
  sql: SqlDriver,
  account: Account,
): Promise<void> {
  await updateNextCheckNo(sql, account.id, await getNextCheckNo(sql, account));
}

/** Moves `nextCheckNo` past `lastCheckNo` as an account edit, which syncs. It never lowers the number. */
export async function reserveCheckNosThrough(
  sql: SqlDriver,
  account: Account,
  lastCheckNo: number,
  now: Date,
): Promise<void> {
  if (lastCheckNo >= account.nextCheckNo) {
    const nextCheckNo = await selectUnusedCheckNo(
      sql,
      account.id,
      lastCheckNo + 1,
    );
    await saveRecords(sql, 'account', [
      reviseRecord(account, {nextCheckNo}, now),
    ]);
  }
}

export function listUsedCheckNos(
  context: ServiceContext,
  range: CheckNoRange,
): Promise<number[]> {
  return context.database.read(sql => selectUsedCheckNos(sql, range));
}
