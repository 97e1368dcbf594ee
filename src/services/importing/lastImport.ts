import {
  deleteMetadata,
  saveMetadata,
  selectMetadata,
} from '../../database/metadataQueries';
import type {Cents, Timestamp, Transaction} from '../../domain/records';
import type {CheckAlert} from '../../importing/planImport';
import type {SqlDriver} from '../../platform/adapters';
import type {ServiceContext} from '../context';

export interface ImportSummary {
  fileName: string;
  importedAt: Timestamp;
  addedCount: number;
  matchedCount: number;
  netAmount: Cents;
  alerts: CheckAlert[];
}

/** The fields that a match changes, as they were before it. */
export type StateBeforeMatch = Pick<
  Transaction,
  'id' | 'state' | 'printQueued' | 'bankTransactionId'
>;

export interface UndoLog {
  importedAt: Timestamp;
  addedIds: string[];
  categoryIds: string[];
  matches: StateBeforeMatch[];
}

// The undo log can take megabytes, so the summary that the screen reads is stored apart from it.
const getSummaryKey = (accountId: string) => `importSummary:${accountId}`;
const getUndoLogKey = (accountId: string) => `importUndoLog:${accountId}`;

export async function saveLastImport(
  sql: SqlDriver,
  accountId: string,
  summary: ImportSummary,
  undoLog: UndoLog,
): Promise<void> {
  await saveMetadata(sql, getSummaryKey(accountId), summary);
  await saveMetadata(sql, getUndoLogKey(accountId), undoLog);
}

export async function deleteLastImport(
  sql: SqlDriver,
  accountId: string,
): Promise<void> {
  await deleteMetadata(sql, getSummaryKey(accountId));
  await deleteMetadata(sql, getUndoLogKey(accountId));
}

export function selectUndoLog(
  sql: SqlDriver,
  accountId: string,
): Promise<UndoLog | null> {
  return selectMetadata(sql, getUndoLogKey(accountId));
}

/** Returns the account's latest import on this device, or `null` if there is none or it was undone. */
export function getLastImport(
  context: ServiceContext,
  accountId: string,
): Promise<ImportSummary | null> {
  return context.database.read(sql =>
    selectMetadata<ImportSummary>(sql, getSummaryKey(accountId)),
  );
}
