import {
  findRecords,
  listLiveRecords,
  saveRecords,
} from '../../database/recordQueries';
import {AppError} from '../../domain/AppError';
import {indexById, splitIntoChunks} from '../../domain/collections';
import {listImportChanges, type Overrides} from '../../importing/importChanges';
import type {ImportPlan, PlannedRow} from '../../importing/planImport';
import {
  yieldToEventLoop,
  type ProgressListener,
} from '../../importing/progress';
import type {SqlDriver} from '../../platform/adapters';
import {getNow, type ServiceContext} from '../context';
import {createCategoryResolver} from './importedCategories';
import {
  buildImportedTransaction,
  buildMatchedTransaction,
} from './importedTransactions';
import {
  saveLastImport,
  type ImportSummary,
  type StateBeforeMatch,
  type UndoLog,
} from './lastImport';
import {planRequest, type ImportReview} from './reviewImport';

const CHUNK_ROW_COUNT = 500;

type ChunkListener = (rowCount: number) => Promise<void>;

function assertPlanUnchanged(reviewed: ImportPlan, current: ImportPlan): void {
  const changedRow = current.rows.find((planned, index) => {
    const reviewedRow = reviewed.rows[index];
    return (
      planned.outcome !== reviewedRow?.outcome ||
      planned.entry?.id !== reviewedRow.entry?.id ||
      planned.alert?.type !== reviewedRow.alert?.type
    );
  });
  if (changedRow) {
    throw new AppError(
      'importing.errors.reviewOutdated',
      `The match of the row at position ${changedRow.row.position} changed after the review`,
    );
  }
}

async function addRows(
  sql: SqlDriver,
  accountId: string,
  rows: readonly PlannedRow[],
  now: Date,
  onChunk: ChunkListener,
): Promise<Omit<UndoLog, 'matches'>> {
  const categories = createCategoryResolver(
    await listLiveRecords(sql, 'category'),
    now,
  );
  const updatedAt = now.toISOString();
  // The creation times end at `now`, so that the user's next entry follows the imported ones.
  const firstCreationTime = now.getTime() - rows.length + 1;
  const addedIds: string[] = [];
  for (const chunk of splitIntoChunks(rows, CHUNK_ROW_COUNT)) {
    const transactions = chunk.map((planned, index) => {
      const createdAt = new Date(firstCreationTime + addedIds.length + index);
      return buildImportedTransaction(
        planned,
        {accountId, updatedAt, createdAt: createdAt.toISOString()},
        categories,
      );
    });
    await saveRecords(sql, 'transaction', transactions);
    addedIds.push(...transactions.map(({id}) => id));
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
    const entryIds = chunk.flatMap(({entry}) => entry?.id ?? []);
    const entries = indexById(await findRecords(sql, 'transaction', entryIds));
    const transactions = chunk.map(planned => {
      const entry = entries.get(planned.entry?.id ?? '');
      if (!entry) {
        throw new Error(`Matched row ${planned.row.position} has no entry`);
      }
      const {id, state, printQueued, bankTransactionId} = entry;
      previousStates.push({id, state, printQueued, bankTransactionId});
      return buildMatchedTransaction(entry, planned, now);
    });
    await saveRecords(sql, 'transaction', transactions);
    await onChunk(chunk.length);
  }
  return previousStates;
}

/**
 * Writes a reviewed import in one SQL transaction. It matches the rows again first, and throws
 * `reviewOutdated` if sync or an edit has changed any outcome, so only what the user saw is written.
 */
export function applyImport(
  context: ServiceContext,
  {request, plan}: ImportReview,
  overrides: Overrides = new Set(),
  onProgress?: ProgressListener,
): Promise<ImportSummary> {
  return context.database.write(async sql => {
    const currentPlan = await planRequest(sql, request);
    assertPlanUnchanged(plan, currentPlan);
    const {rowsToAdd, rowsToMatch, netAmount, alerts} = listImportChanges(
      currentPlan,
      overrides,
    );
    const {accountId, fileName} = request;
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
      await saveLastImport(sql, accountId, summary, {...added, matches});
    }
    return summary;
  });
}
