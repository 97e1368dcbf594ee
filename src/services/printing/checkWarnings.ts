import {selectAccountBalances} from '../../database/accountQueries';
import {selectUsedCheckNos} from '../../database/checkNumberQueries';
import type {Cents} from '../../domain/records';
import type {SqlDriver} from '../../platform/adapters';
import {MAX_MICR_AMOUNT} from '../../printing/micrLine';
import type {ServiceContext} from '../context';
import type {NumberedCheck} from './checkSelection';
import {filterInterruptedChecks} from './interruptedJobs';

export type CheckWarning =
  | {type: 'overdraft'; balance: Cents}
  | {
      type: 'interruptedJob' | 'duplicateNumber' | 'amountAboveMicrField';
      checkNos: number[];
    };

async function findDuplicateCheckNos(
  sql: SqlDriver,
  accountId: string,
  checks: readonly NumberedCheck[],
): Promise<number[]> {
  const checkNos = checks.map(check => check.checkNo);
  const otherCheckNos = new Set(
    await selectUsedCheckNos(sql, {
      accountId,
      firstCheckNo: Math.min(...checkNos),
      lastCheckNo: Math.max(...checkNos),
      excludedIds: checks.map(check => check.id),
    }),
  );
  return [
    ...new Set(
      checkNos.filter(
        (checkNo, index) =>
          otherCheckNos.has(checkNo) || checkNo === checkNos[index - 1],
      ),
    ),
  ];
}

/** `checks` are in number order, with the numbers on the paper. */
export async function findCheckWarnings(
  context: ServiceContext,
  accountId: string,
  checks: readonly NumberedCheck[],
): Promise<CheckWarning[]> {
  const warnings: CheckWarning[] = [];
  const interruptedChecks = await filterInterruptedChecks(context, checks);
  if (interruptedChecks.length > 0) {
    warnings.push({
      type: 'interruptedJob',
      checkNos: interruptedChecks.map(check => check.checkNo),
    });
  }
  // A check is debited when it is saved, so the balance already includes these.
  const {balance} = await context.database.read(sql =>
    selectAccountBalances(sql, accountId),
  );
  if (balance < 0) {
    warnings.push({type: 'overdraft', balance});
  }
  const duplicateCheckNos = await context.database.read(sql =>
    findDuplicateCheckNos(sql, accountId, checks),
  );
  if (duplicateCheckNos.length > 0) {
    warnings.push({type: 'duplicateNumber', checkNos: duplicateCheckNos});
  }
  const largeChecks = checks.filter(check => check.amount > MAX_MICR_AMOUNT);
  if (largeChecks.length > 0) {
    warnings.push({
      type: 'amountAboveMicrField',
      checkNos: largeChecks.map(check => check.checkNo),
    });
  }
  return warnings;
}
