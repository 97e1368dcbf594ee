import {MAX_CHECK_NO} from '../domain/limits';
import type {SqlDriver} from '../platform/adapters';

/** Returns the lowest number from `firstCheckNo` upward that no check of the account has. Void checks keep their number. */
export async function selectUnusedCheckNo(
  sql: SqlDriver,
  accountId: string,
  firstCheckNo: number,
): Promise<number> {
  const [row] = await sql.execute<{checkNo: number}>(
    `WITH RECURSIVE candidates (candidate) AS (
       SELECT CAST(? AS INTEGER)
       UNION ALL
       SELECT candidate + 1 FROM candidates
       WHERE EXISTS (SELECT 1 FROM transactions WHERE accountId = ? AND checkNo = candidate AND deleted = 0)
     )
     SELECT max(candidate) AS checkNo FROM candidates`,
    [firstCheckNo, accountId],
  );
  return Math.min(row?.checkNo ?? firstCheckNo, MAX_CHECK_NO);
}

export interface CheckNoRange {
  accountId: string;
  firstCheckNo: number;
  lastCheckNo: number;
  /** Transactions whose numbers do not count as used, such as the one being edited. */
  excludedIds: readonly string[];
}

/** Returns the numbers within the range that checks already have, in ascending order. */
export async function selectUsedCheckNos(
  sql: SqlDriver,
  {accountId, firstCheckNo, lastCheckNo, excludedIds}: CheckNoRange,
): Promise<number[]> {
  const rows = await sql.execute<{checkNo: number}>(
    `SELECT DISTINCT checkNo FROM transactions
     WHERE accountId = ? AND checkNo BETWEEN ? AND ? AND deleted = 0 AND id NOT IN (SELECT value FROM json_each(?))
     ORDER BY checkNo`,
    [accountId, firstCheckNo, lastCheckNo, JSON.stringify(excludedIds)],
  );
  return rows.map(row => row.checkNo);
}

/** Leaves `updatedAt` and `dirty` alone, so that writing a check cannot undo another device's account edit. */
export async function updateNextCheckNo(
  sql: SqlDriver,
  accountId: string,
  nextCheckNo: number,
): Promise<void> {
  await sql.execute('UPDATE accounts SET nextCheckNo = ? WHERE id = ?', [
    nextCheckNo,
    accountId,
  ]);
}
