import {DEFAULT_CATEGORIES} from '../categories';
import {indexById} from '../collections';
import {mapInSlices} from '../mapInSlices';
import type {Account, RecordCollections, Transaction} from '../records';
import {reviseAutomatically} from '../sync/concurrentVersions';
import type {BackupFile} from './backupFile';
import {hasSameFields} from './recordChanges';

/** What a restore does to the register, in counts of transactions. */
export interface RestoreImpact {
  removedCount: number;
  revertedCount: number;
  keptPrintedCount: number;
}

export function raiseCheckNos(
  restored: Account[],
  current: Account[],
): Account[] {
  const currentById = indexById(current);
  return restored.map(account => ({
    ...account,
    nextCheckNo: Math.max(
      account.nextCheckNo,
      currentById.get(account.id)?.nextCheckNo ?? 0,
    ),
  }));
}

/** Returns the checks whose printing the backup does not record, and whose account it restores. They exist on paper. */
function findChecksPrintedSince(
  {records}: BackupFile,
  current: Transaction[],
): Transaction[] {
  const restoredById = indexById(records.transaction);
  const accountIds = new Set(
    records.account.filter(({deleted}) => !deleted).map(({id}) => id),
  );
  return current.flatMap(check => {
    const restored = restoredById.get(check.id);
    if (
      check.printedAt === null ||
      check.printedAt <= (restored?.printedAt ?? '')
    ) {
      return [];
    }
    const accountId = accountIds.has(check.accountId)
      ? check.accountId
      : (restored?.accountId ?? check.accountId);
    const deleted = !accountIds.has(accountId);
    if (deleted && !restored) {
      return [];
    }
    return accountId === check.accountId && deleted === check.deleted
      ? check
      : reviseAutomatically(check, {accountId, deleted});
  });
}

/** Keeps a printed check void if one of `printedChecks` may have replaced it, so that the payment is debited once. */
function keepRewrittenChecksVoid(
  restored: Transaction[],
  current: Transaction[],
  printedChecks: Transaction[],
): Transaction[] {
  const accountIds = new Set(printedChecks.map(check => check.accountId));
  const voidChecks = indexById(
    current.filter(
      check =>
        check.state === 'void' &&
        check.printedAt !== null &&
        accountIds.has(check.accountId),
    ),
  );
  return restored.map(check =>
    voidChecks.has(check.id) && check.state !== 'void'
      ? reviseAutomatically(check, {state: 'void', reconciledAt: null})
      : check,
  );
}

/** Returns the file's records, except that no check number falls and no printed check becomes unprinted. */
export function buildRestoredRecords(
  file: BackupFile,
  current: RecordCollections,
): RecordCollections {
  const {account, transaction, category} = file.records;
  const printedChecks = findChecksPrintedSince(file, current.transaction);
  return {
    ...file.records,
    account: raiseCheckNos(account, current.account),
    transaction: [
      ...indexById([
        ...keepRewrittenChecksVoid(
          transaction,
          current.transaction,
          printedChecks,
        ),
        ...printedChecks,
      ]).values(),
    ],
    // A lighter edition has no categories.
    category: category.length > 0 ? category : [...DEFAULT_CATEGORIES],
  };
}

export async function calculateRestoreImpact(
  file: BackupFile,
  current: RecordCollections,
): Promise<RestoreImpact> {
  const restoredById = indexById(
    buildRestoredRecords(file, current).transaction,
  );
  const outcomes = await mapInSlices(
    current.transaction.filter(({deleted}) => !deleted),
    record => {
      const restored = restoredById.get(record.id);
      if (!restored || restored.deleted) {
        return 'removed';
      }
      return hasSameFields(record, restored) ? 'unchanged' : 'reverted';
    },
  );
  return {
    removedCount: outcomes.filter(outcome => outcome === 'removed').length,
    revertedCount: outcomes.filter(outcome => outcome === 'reverted').length,
    keptPrintedCount: findChecksPrintedSince(file, current.transaction).filter(
      ({deleted}) => !deleted,
    ).length,
  };
}
