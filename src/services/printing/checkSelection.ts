import {findRecords, getLiveRecord} from '../../database/recordQueries';
import {AppError} from '../../domain/AppError';
import {MAX_CHECK_NO} from '../../domain/limits';
import type {Account, Transaction} from '../../domain/records';
import type {SqlDriver} from '../../platform/adapters';

export const MAX_JOB_CHECK_COUNT = 1000;

export type NumberedCheck = Transaction & {checkNo: number};

export interface CheckSelection {
  account: Account;
  /** In number order. */
  checks: [NumberedCheck, ...NumberedCheck[]];
}

function validateCheck(transaction: Transaction): NumberedCheck {
  const {id, kind, checkNo, payee, state} = transaction;
  if (kind !== 'check') {
    throw new AppError(
      'printing.errors.notACheck',
      `Transaction ${id} has kind ${kind}`,
    );
  }
  if (checkNo === null) {
    throw new AppError(
      'printing.errors.numberMissing',
      `Transaction ${id} has no checkNo`,
      {payee},
    );
  }
  if (payee === '') {
    throw new AppError(
      'printing.errors.payeeMissing',
      `Transaction ${id} has no payee`,
      {checkNo},
    );
  }
  if (state === 'void' || state === 'cleared') {
    throw new AppError(
      state === 'void'
        ? 'printing.errors.checkVoid'
        : 'printing.errors.checkCleared',
      `Transaction ${id} has state ${state}`,
      {checkNo},
    );
  }
  return {...transaction, checkNo};
}

/** Throws unless `transactionIds` are printable checks of one account. */
export async function readCheckSelection(
  sql: SqlDriver,
  transactionIds: readonly string[],
): Promise<CheckSelection> {
  const ids = [...new Set(transactionIds)];
  if (ids.length > MAX_JOB_CHECK_COUNT) {
    throw new AppError(
      'printing.errors.tooManyChecks',
      `transactionIds has ${ids.length} ids`,
      {limit: MAX_JOB_CHECK_COUNT},
    );
  }
  const transactions = (await findRecords(sql, 'transaction', ids)).filter(
    transaction => !transaction.deleted,
  );
  if (transactions.length < ids.length) {
    throw new AppError(
      'common.errors.recordNotFound',
      'An id in transactionIds has no live transaction',
    );
  }
  const [first, ...rest] = transactions
    .map(validateCheck)
    .sort(
      (left, right) =>
        left.checkNo - right.checkNo ||
        Date.parse(left.createdAt) - Date.parse(right.createdAt),
    );
  if (!first) {
    throw new AppError('printing.errors.noChecks', 'transactionIds is empty');
  }
  if (rest.some(check => check.accountId !== first.accountId)) {
    throw new AppError(
      'printing.errors.severalAccounts',
      'transactionIds span several accounts',
    );
  }
  return {
    account: await getLiveRecord(sql, 'account', first.accountId),
    checks: [first, ...rest],
  };
}

/** Returns the checks under the numbers on the paper. Pre-printed stock is numbered consecutively from `startCheckNo`. */
export function applyPaperNumbers(
  {account, checks}: CheckSelection,
  startCheckNo = checks[0].checkNo,
): NumberedCheck[] {
  if (account.format === 'standard') {
    return checks;
  }
  const limit = MAX_CHECK_NO - checks.length + 1;
  if (
    !Number.isInteger(startCheckNo) ||
    startCheckNo < 1 ||
    startCheckNo > limit
  ) {
    throw new AppError(
      'printing.errors.invalidStartNumber',
      `startCheckNo must be an integer from 1 to ${limit}`,
    );
  }
  return checks.map((check, index) => {
    const checkNo = startCheckNo + index;
    if (check.printedAt !== null && checkNo !== check.checkNo) {
      throw new AppError(
        'printing.errors.printedNumberFixed',
        `Transaction ${check.id} is printed, so its checkNo cannot change`,
        {checkNo: check.checkNo},
      );
    }
    return {...check, checkNo};
  });
}
