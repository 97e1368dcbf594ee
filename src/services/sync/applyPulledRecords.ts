import {
  markVersionsClean,
  selectEditedIds,
  selectSentIds,
} from '../../database/dirtyRowQueries';
import {findRecords, saveRecords} from '../../database/recordQueries';
import {insertConflict} from '../../database/syncReviewQueries';
import {indexById} from '../../domain/collections';
import type {RecordByType, RecordType} from '../../domain/records';
import {
  isReviewableConflict,
  keepHigherCheckNo,
  reviseAutomatically,
} from '../../domain/sync/concurrentVersions';
import {
  isSameVersion,
  selectWinningRecord,
} from '../../domain/sync/recordVersions';
import type {SqlDriver} from '../../platform/adapters';

/**
 * Stores the winner of each pulled record and its local version, and lists the loser of a concurrent edit.
 * `isFirstPull` is true while the pull also returns old versions, on which the local ones may be based.
 */
export async function applyPulledRecords<Type extends RecordType>(
  sql: SqlDriver,
  type: Type,
  pulledRecords: RecordByType[Type][],
  {isFirstPull}: {isFirstPull: boolean},
): Promise<void> {
  const ids = pulledRecords.map(record => record.id);
  const localRecords = indexById(await findRecords(sql, type, ids));
  const editedIds = await selectEditedIds(sql, type, ids);
  const echoedIds = await selectSentIds(sql, type, pulledRecords);

  const unchangedRecords: RecordByType[Type][] = [];
  const serverWinners: RecordByType[Type][] = [];
  const unsentWinners: RecordByType[Type][] = [];
  for (const pulled of pulledRecords) {
    const local = localRecords.get(pulled.id);
    if (!local) {
      serverWinners.push(pulled);
      continue;
    }
    if (isSameVersion(local, pulled)) {
      unchangedRecords.push(local);
      continue;
    }

    const winner = selectWinningRecord<RecordByType[Type]>(local, pulled);
    const isLocalWinner = winner === local;
    const loser: RecordByType[Type] = isLocalWinner ? pulled : local;
    const mayBeBaseVersion =
      isLocalWinner && (isFirstPull || echoedIds.has(pulled.id));
    const isConcurrent = editedIds.has(pulled.id) && !mayBeBaseVersion;
    if (
      isConcurrent &&
      type === 'account' &&
      loser.deleted &&
      !winner.deleted
    ) {
      // The account's entries were deleted with it, so keeping it would show a wrong balance.
      unsentWinners.push(reviseAutomatically({...winner, deleted: true}, {}));
      continue;
    }
    if (isConcurrent && isReviewableConflict(winner, loser)) {
      const origin = isLocalWinner ? 'otherDevice' : 'thisDevice';
      await insertConflict(sql, type, origin, loser);
    }
    const result = isConcurrent ? keepHigherCheckNo(winner, loser) : winner;
    (result === pulled ? serverWinners : unsentWinners).push(result);
  }

  await markVersionsClean(sql, type, unchangedRecords);
  await saveRecords(sql, type, serverWinners, {isDirty: false});
  await saveRecords(sql, type, unsentWinners);
}
