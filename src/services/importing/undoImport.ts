import {selectUsedCategoryIds} from '../../database/importQueries';
import {findRecords, saveRecords} from '../../database/recordQueries';
import {AppError} from '../../domain/AppError';
import {indexById, splitIntoChunks} from '../../domain/collections';
import type {Transaction} from '../../domain/records';
import {reviseRecord} from '../../domain/revisions';
import {getUnclearedState, isDeletable} from '../../domain/transactionRules';
import {yieldToEventLoop} from '../../domain/yieldToEventLoop';
import type {SqlDriver} from '../../platform/adapters';
import {getNow, type ServiceContext} from '../context';
import {
  deleteLastImport,
  selectUndoLog,
  type StateBeforeMatch,
} from './lastImport';

const CHUNK_ROW_COUNT = 500;

export interface UndoResult {
  /** Added entries that stay, because they have since been printed, reconciled or moved to another account. */
  keptCount: number;
}

/** An entry that has since been voided, uncleared or reconciled keeps that later state. */
function getRestoredFields(
  transaction: Transaction,
  {state, printQueued, bankTransactionId}: StateBeforeMatch,
): Partial<Transaction> {
  const isClearedByImport =
    state !== 'cleared' &&
    transaction.state === 'cleared' &&
    transaction.reconciledAt === null;
  if (!isClearedByImport) {
    return {bankTransactionId};
  }
  return transaction.printedAt === null
    ? {bankTransactionId, state, printQueued}
    : {bankTransactionId, printQueued, state: getUnclearedState(transaction)};
}

/** Saves a new version of each live transaction among `ids` for which `getChanges` returns changes. */
async function reviseTransactions(
  sql: SqlDriver,
  ids: readonly string[],
  now: Date,
  getChanges: (transaction: Transaction) => Partial<Transaction> | undefined,
): Promise<void> {
  for (const chunk of splitIntoChunks(ids, CHUNK_ROW_COUNT)) {
    const transactions = await findRecords(sql, 'transaction', chunk);
    const revisions = transactions.flatMap(transaction => {
      const changes = !transaction.deleted && getChanges(transaction);
      return changes ? reviseRecord(transaction, changes, now) : [];
    });
    await saveRecords(sql, 'transaction', revisions);
    await yieldToEventLoop();
  }
}

async function deleteUnusedCategories(
  sql: SqlDriver,
  categoryIds: readonly string[],
  now: Date,
): Promise<void> {
  const usedIds = await selectUsedCategoryIds(sql);
  const categories = await findRecords(sql, 'category', categoryIds);
  await saveRecords(
    sql,
    'category',
    categories
      .filter(({id, deleted}) => !deleted && !usedIds.has(id))
      .map(category => reviseRecord(category, {deleted: true}, now)),
  );
}

/** Reverses the account's latest import as new edits, so that the reversal syncs. */
export function undoLastImport(
  context: ServiceContext,
  accountId: string,
): Promise<UndoResult> {
  return context.database.write(async sql => {
    const undoLog = await selectUndoLog(sql, accountId);
    if (!undoLog) {
      throw new AppError(
        'importing.errors.nothingToUndo',
        `Account ${accountId} has no import to undo`,
      );
    }
    const now = getNow(context);
    let keptCount = 0;
    await reviseTransactions(sql, undoLog.addedIds, now, transaction => {
      const isReconciledSince =
        (transaction.reconciledAt ?? '') > undoLog.importedAt;
      if (
        isDeletable(transaction) &&
        !isReconciledSince &&
        transaction.accountId === accountId
      ) {
        return {deleted: true};
      }
      keptCount += 1;
      return undefined;
    });
    const previousStates = indexById(undoLog.matches);
    await reviseTransactions(sql, [...previousStates.keys()], now, entry => {
      const previous = previousStates.get(entry.id);
      return previous && getRestoredFields(entry, previous);
    });
    await deleteUnusedCategories(sql, undoLog.categoryIds, now);
    await deleteLastImport(sql, accountId);
    return {keptCount};
  });
}
