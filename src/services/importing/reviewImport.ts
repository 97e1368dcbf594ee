import {selectMatchCandidates} from '../../database/importQueries';
import {getLiveRecord} from '../../database/recordQueries';
import {AppError} from '../../domain/AppError';
import type {FileRow} from '../../importing/fileModel';
import {
  planImport,
  type ImportPlan,
  type RegisterEntry,
} from '../../importing/planImport';
import type {SqlDriver} from '../../platform/adapters';
import type {ServiceContext} from '../context';

/** The rows of one account of a file, and the account that is to receive them. */
export interface ImportRequest {
  accountId: string;
  fileName: string;
  layoutKey: string;
  rows: readonly FileRow[];
}

export interface ImportReview {
  request: ImportRequest;
  /** The register as it was when `plan` was made. */
  entries: RegisterEntry[];
  plan: ImportPlan;
}

async function selectEntries(
  sql: SqlDriver,
  accountId: string,
): Promise<RegisterEntry[]> {
  await getLiveRecord(sql, 'account', accountId);
  return selectMatchCandidates(sql, accountId);
}

/** Matches the rows against the register, and writes nothing. */
export async function reviewImport(
  context: ServiceContext,
  request: ImportRequest,
): Promise<ImportReview> {
  const entries = await context.database.read(sql =>
    selectEntries(sql, request.accountId),
  );
  const plan = await planImport(request.rows, request.layoutKey, entries);
  return {request, entries, plan};
}

/** Returns the plan for the register as it is now. Throws if sync or an edit has changed any outcome. */
export async function confirmPlan(
  sql: SqlDriver,
  {request, entries, plan}: ImportReview,
): Promise<ImportPlan> {
  const currentEntries = await selectEntries(sql, request.accountId);
  if (JSON.stringify(currentEntries) === JSON.stringify(entries)) {
    return plan;
  }
  const currentPlan = await planImport(
    request.rows,
    request.layoutKey,
    currentEntries,
  );
  const changedRow = currentPlan.rows.find((planned, index) => {
    const reviewed = plan.rows[index];
    return (
      planned.outcome !== reviewed?.outcome ||
      planned.entry?.id !== reviewed.entry?.id ||
      planned.alert?.type !== reviewed.alert?.type
    );
  });
  if (changedRow) {
    throw new AppError(
      'importing.errors.reviewOutdated',
      `The match of the row at position ${changedRow.row.position} changed after the review`,
    );
  }
  return currentPlan;
}
