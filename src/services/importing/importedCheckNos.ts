import {getLiveRecord} from '../../database/recordQueries';
import type {SqlDriver} from '../../platform/adapters';
import {reserveCheckNosThrough} from '../checkNumbers';

/** A larger jump starts another series, such as the numbers of the bank's bill payment service. */
const MAX_CHECK_NO_GAP = 100;

/** Moves the next check number past the imported ones, since a gap among them is a void or uncashed check. */
export async function skipImportedCheckNos(
  sql: SqlDriver,
  accountId: string,
  checkNos: readonly (number | null)[],
  now: Date,
): Promise<void> {
  const account = await getLiveRecord(sql, 'account', accountId);
  let lastCheckNo = account.nextCheckNo - 1;
  for (const checkNo of checkNos
    .filter(candidate => candidate !== null)
    .sort((left, right) => left - right)) {
    if (checkNo > lastCheckNo && checkNo - lastCheckNo <= MAX_CHECK_NO_GAP) {
      lastCheckNo = checkNo;
    }
  }
  await reserveCheckNosThrough(sql, account, lastCheckNo, now);
}
