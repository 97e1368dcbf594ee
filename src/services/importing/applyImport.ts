import {saveMatchUpdates} from '../../database/importQueries';
import {listLiveRecords, saveRecords} from '../../database/recordQueries';
import {splitIntoChunks} from '../../domain/collections';
import {yieldToEventLoop} from '../../domain/yieldToEventLoop';
import {listImportChanges, type Overrides} from '../../importing/importChanges';
import type {PlannedRow} from '../../importing/planImport';
import type {ProgressListener} from '../../importing/progress';
import type {SqlDriver} from '../../platform/adapters';
import {getNow, type ServiceContext} from '../context';
import {createCategoryResolver} from './importedCategories';
import {skipImportedCheckNos} from './importedCheckNos';
import {
  buildImportedTransaction,
  buildMatchUpdate,
} from './importedTransactions';
import {
  saveLastImport,
  type ImportSummary,
  type StateBeforeMatch,
  type UndoLog,
} from './lastImport';
import {confirmPlan, type ImportReview} from './reviewImport';
import {assignRowIds} from './rowIds';

const CHUNK_ROW_COUNT = 500;

type ChunkListener = (rowCount: number) => Promise<void>;

async function addRows(
  sql: SqlDriver,
  accountId: string,
  rows: readonly PlannedRow[],
  now: Date,
  onChunk: ChunkListener,
): Promise<Pick<UndoLog, 'addedIds' | 'categoryIds'>> {
  const categories = createCategoryResolver(
    await listLiveRecords(sql, 'category'),
    now,
  );
  const updatedAt = now.toISOString();
  // The creation times end at `now`, so that the user's next entry follows the imported ones.
  const firstCreationTime = now.getTime() - rows.length + 1;
  const addedIds = await assignRowIds(sql, accountId, rows);
  let rowIndex = 0;
  for (const chunk of splitIntoChunks(rows, CHUNK_ROW_COUNT)) {
    const transactions = chunk.map(planned => {
      const id = addedIds[rowIndex] as string;
      const createdAt = new Date(firstCreationTime + rowIndex).toISOString();
      rowIndex += 1;
      return buildImportedTransaction(
        planned,
        {id, accountId, updatedAt, createdAt},
        categories,
      );
    });
    await saveRecords(sql, 'transaction', transactions);
    await onChunk(chunk.length);
  }
  await saveRecords(sql, 'category', categories.newCategories);
  return {addedIds, categoryIds: categories.newCategories.map(({id}) => id)};
}

async function updateMatchedEntries(
  sql: SqlDriver,
  rows: readonly PlannedRow[],
  now: Date,
  onChunk: ChunkListener,
): Promise<StateBeforeMatch[]> {
  const previousStates: StateBeforeMatch[] = [];
  for (const chunk of splitIntoChunks(rows, CHUNK_ROW_COUNT)) {
    const updates = chunk.map(planned => {
      if (!planned.entry) {
        throw new Error(`Matched row ${planned.row.position} has no entry`);
      }
      const {id, state, printQueued, bankTransactionId} = planned.entry;
      previousStates.push({id, state, printQueued, bankTransactionId});
      return buildMatchUpdate(planned.entry, planned, now);
    });
    await saveMatchUpdates(sql, updates);
    await onChunk(chunk.length);
  }
  return previousStates;
}

/**
 * Writes a reviewed import in one SQL transaction. It throws `reviewOutdated` if the register
 * has changed in a way that alters an outcome, so only what the user saw is written.
 */
export function applyImport(
  context: ServiceContext,
  review: ImportReview,
  overrides: Overrides = new Set(),
  onProgress?: ProgressListener,
): Promise<ImportSummary> {
  return context.database.write(async sql => {
    const plan = await confirmPlan(sql, review);
    const {rowsToAdd, rowsToMatch, netAmount, alerts} = listImportChanges(
      plan,
      overrides,
    );
    const {accountId, fileName} = review.request;
    const now = getNow(context);
    const totalCount = rowsToAdd.length + rowsToMatch.length;
    let savedCount = 0;
    const reportChunk: ChunkListener = rowCount => {
      savedCount += rowCount;
      onProgress?.(savedCount / totalCount);
      return yieldToEventLoop();
    };

    const added = await addRows(sql, accountId, rowsToAdd, now, reportChunk);
    const matches = await updateMatchedEntries(
      sql,
      rowsToMatch,
      now,
      reportChunk,
    );
    await skipImportedCheckNos(
      sql,
      accountId,
      [
        ...rowsToAdd.map(({link}) => link.checkNo),
        ...plan.skippedRows.map(({row}) => row.checkNo),
      ],
      now,
    );
    const summary: ImportSummary = {
      fileName,
      importedAt: now.toISOString(),
      addedCount: rowsToAdd.length,
      matchedCount: rowsToMatch.length,
      netAmount,
      alerts,
    };
    // An import that changes nothing leaves the previous one undoable.
    if (totalCount > 0) {
      await saveLastImport(sql, accountId, summary, {
        ...added,
        matches,
        importedAt: summary.importedAt,
      });
    }
    return summary;
  });
}
