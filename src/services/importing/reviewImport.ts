import {selectMatchCandidates} from '../../database/importQueries';
import {getLiveRecord} from '../../database/recordQueries';
import type {FileRow} from '../../importing/fileModel';
import {planImport, type ImportPlan} from '../../importing/planImport';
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
  plan: ImportPlan;
}

export async function planRequest(
  sql: SqlDriver,
  {accountId, layoutKey, rows}: ImportRequest,
): Promise<ImportPlan> {
  await getLiveRecord(sql, 'account', accountId);
  const entries = await selectMatchCandidates(sql, accountId);
  return planImport(rows, layoutKey, entries);
}

/** Matches the rows against the register, and writes nothing. */
export async function reviewImport(
  context: ServiceContext,
  request: ImportRequest,
): Promise<ImportReview> {
  const plan = await context.database.read(sql => planRequest(sql, request));
  return {request, plan};
}
