import {selectUnusedCheckNo} from '../../database/checkNumberQueries';
import {findRecords, saveRecords} from '../../database/recordQueries';
import {indexById} from '../../domain/collections';
import type {Account, Timestamp, Transaction} from '../../domain/records';
import {reviseRecord} from '../../domain/revisions';
import type {SqlDriver} from '../../platform/adapters';
import {getNow, type ServiceContext} from '../context';
import type {NumberedCheck} from './checkSelection';

/** The paper overrides any change that reached the row while the print dialog was open. */
function applyPrintedValues(
  stored: Transaction,
  printed: NumberedCheck,
  now: Date,
): Transaction {
  const {accountId, kind, date, payee, payeeAddress, amount, memo, checkNo} =
    printed;
  // A check voided after an earlier print may have been rewritten, and must not be debited again.
  const keepsState =
    stored.state === 'cleared' ||
    (stored.state === 'void' && stored.printedAt !== null);
  return reviseRecord(
    stored,
    {
      accountId,
      kind,
      date,
      payee,
      payeeAddress,
      amount,
      memo,
      checkNo,
      splits: stored.amount === amount ? stored.splits : printed.splits,
      state: keepsState ? stored.state : 'printed',
      printedAt: now.toISOString(),
      deleted: false,
    },
    now,
  );
}

/** Makes the account's numbering continue from the pre-printed stock. */
async function continueNumbering(
  sql: SqlDriver,
  account: Account,
  lastCheckNo: number,
  now: Date,
): Promise<void> {
  const nextCheckNo = await selectUnusedCheckNo(
    sql,
    account.id,
    lastCheckNo + 1,
  );
  await saveRecords(sql, 'account', [
    reviseRecord(account, {nextCheckNo}, now),
  ]);
}

/** Records `checks` as they are on the paper, in one SQL transaction. Returns the `printedAt` that they share. */
export function markChecksPrinted(
  context: ServiceContext,
  accountId: string,
  checks: readonly NumberedCheck[],
): Promise<Timestamp> {
  return context.database.write(async sql => {
    const now = getNow(context);
    const [account] = await findRecords(sql, 'account', [accountId]);
    // An account deleted in the meantime has no register left to update.
    if (account && !account.deleted) {
      const storedChecks = indexById(
        await findRecords(
          sql,
          'transaction',
          checks.map(check => check.id),
        ),
      );
      await saveRecords(
        sql,
        'transaction',
        checks.map(check =>
          applyPrintedValues(storedChecks.get(check.id) ?? check, check, now),
        ),
      );
      const isRenumbered = checks.some(
        check => storedChecks.get(check.id)?.checkNo !== check.checkNo,
      );
      if (isRenumbered && account.format !== 'standard') {
        await continueNumbering(
          sql,
          account,
          Math.max(...checks.map(check => check.checkNo)),
          now,
        );
      }
    }
    return now.toISOString();
  });
}
