import {getLiveRecord, saveRecords} from '../../database/recordQueries';
import {
  deleteConflicts,
  type StoredConflict,
} from '../../database/syncReviewQueries';
import {AppError} from '../../domain/AppError';
import {reviseRecord} from '../../domain/revisions';
import {
  canReinstateVersion,
  keepHigherCheckNo,
} from '../../domain/sync/concurrentVersions';
import {isWaitingToPrint} from '../../domain/transactionRules';
import {getNextCheckNo} from '../checkNumbers';
import {getNow, type ServiceContext} from '../context';
import {mergeCategories} from './normalizeRecords';
import {findSyncRecord, type Orphan} from './syncReview';

/** Keeps the current versions, and discards the losing ones. */
export function dismissConflicts(
  context: ServiceContext,
  conflictIds: readonly number[],
): Promise<void> {
  return context.database.write(sql => deleteConflicts(sql, conflictIds));
}

/** Writes the losing version as a new edit, which then wins on every device. */
export function reinstateLosingVersion(
  context: ServiceContext,
  {id, losingRecord}: StoredConflict,
): Promise<void> {
  return context.database.write(async sql => {
    const current = (await findSyncRecord(sql, losingRecord)) ?? losingRecord;
    if (!canReinstateVersion(losingRecord, current)) {
      throw new AppError(
        'transactions.errors.notEditable',
        `Transaction ${current.id} is printed`,
      );
    }
    const changes = keepHigherCheckNo(losingRecord, current);
    await saveRecords(sql, current.type, [
      reviseRecord(current, changes, getNow(context)),
    ]);
    await mergeCategories(sql);
    await deleteConflicts(sql, [id]);
  });
}

/** A check that has not been printed yet takes the next number of its new account. */
export function moveOrphan(
  context: ServiceContext,
  {type, id}: Pick<Orphan, 'type' | 'id'>,
  accountId: string,
): Promise<void> {
  return context.database.write(async sql => {
    const account = await getLiveRecord(sql, 'account', accountId);
    const record = await getLiveRecord(sql, type, id);
    const changes =
      'checkNo' in record && isWaitingToPrint(record)
        ? {accountId, checkNo: await getNextCheckNo(sql, account)}
        : {accountId};
    await saveRecords(sql, type, [
      reviseRecord(record, changes, getNow(context)),
    ]);
  });
}

export function discardOrphan(
  context: ServiceContext,
  {type, id}: Pick<Orphan, 'type' | 'id'>,
): Promise<void> {
  return context.database.write(async sql => {
    const record = await getLiveRecord(sql, type, id);
    await saveRecords(sql, type, [
      reviseRecord(record, {deleted: true}, getNow(context)),
    ]);
  });
}
