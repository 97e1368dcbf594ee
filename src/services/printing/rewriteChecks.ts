import {findRecords, saveRecords} from '../../database/recordQueries';
import {AppError} from '../../domain/AppError';
import type {Transaction} from '../../domain/records';
import {reviseRecord} from '../../domain/revisions';
import {createId, deriveId, getNow, type ServiceContext} from '../context';
import {writeTransaction} from '../transactions';
import {readCheckSelection} from './checkSelection';

/**
 * Voids printed checks and writes each again under the account's next number, so the balance is debited once.
 * Returns the new checks, which wait to be printed.
 */
export function voidAndRewriteChecks(
  context: ServiceContext,
  transactionIds: readonly string[],
): Promise<Transaction[]> {
  return context.database.write(async sql => {
    const now = getNow(context);
    const {checks} = await readCheckSelection(sql, transactionIds);
    const replacements: Transaction[] = [];
    for (const check of checks) {
      if (check.printedAt === null) {
        throw new AppError(
          'printing.errors.notPrinted',
          `Transaction ${check.id} has no printedAt`,
          {checkNo: check.checkNo},
        );
      }
      await saveRecords(sql, 'transaction', [
        reviseRecord(check, {state: 'void'}, now),
      ]);
      const derivedId = deriveId(check.id);
      // The id is taken when a restore has undone an earlier rewrite.
      const [earlierReplacement] = await findRecords(sql, 'transaction', [
        derivedId,
      ]);
      replacements.push(
        await writeTransaction(
          sql,
          {...check, id: undefined, checkNo: null, printQueued: true},
          now,
          earlierReplacement ? createId() : derivedId,
        ),
      );
    }
    return replacements;
  });
}
