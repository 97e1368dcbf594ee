import {readFileSync} from 'node:fs';
import path from 'node:path';
import {listAccountRecords} from '../../src/database/recordQueries';
import type {ReadOptions} from '../../src/importing/fileModel';
import {readImportFile} from '../../src/importing/readImportFile';
import type {ServiceContext} from '../../src/services/context';
import {applyImport} from '../../src/services/importing/applyImport';
import {readImportSource} from '../../src/services/importing/importFiles';
import {reviewImport} from '../../src/services/importing/reviewImport';

export const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/importing');

interface Ledger {
  context: ServiceContext;
  accountId: string;
}

export function readFixture(fileName: string): string {
  return readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');
}

/** Reads `text` as a file, and adds the rows of all its accounts as `rows`. */
export async function readText(text: string, options?: ReadOptions) {
  const file = await readImportFile(Buffer.from(text), options);
  return {...file, rows: file.accounts.flatMap(account => account.rows)};
}

export async function readAmounts(text: string): Promise<number[]> {
  return (await readText(text)).rows.map(row => row.amount);
}

export async function readUnreadReasons(text: string): Promise<string[]> {
  return (await readText(text)).unreadRows.map(row => row.reason);
}

/** Each line is "date,description,amount" with an optional ",check number". */
export function buildCsv(...lines: string[]): string {
  return ['Date,Description,Amount,Check Number', ...lines, ''].join('\n');
}

/** Each of `transactions` is the content of one STMTTRN element. */
export function buildOfx(...transactions: string[]): string {
  const list = transactions
    .map(text => `<STMTTRN>${text}</STMTTRN>`)
    .join('\n');
  return `OFXHEADER:100\n<OFX><STMTRS><CURDEF>USD<BANKTRANLIST>${list}</BANKTRANLIST></STMTRS></OFX>`;
}

/** Each of `records` is the lines of one record, separated by "|". */
export function buildQif(...records: string[]): string {
  const body = records.map(text => `${text.replace(/\|/g, '\n')}\n^\n`);
  return `!Type:Bank\n${body.join('')}`;
}

export async function reviewText({context, accountId}: Ledger, text: string) {
  const source = {fileName: 'statement', bytes: Buffer.from(text)};
  const file = await readImportSource(context, accountId, source);
  return reviewImport(context, {
    accountId,
    fileName: source.fileName,
    layoutKey: file.layoutKey,
    rows: file.accounts[0]?.rows ?? [],
  });
}

export async function reviewOutcomes(ledger: Ledger, text: string) {
  return (await reviewText(ledger, text)).plan.rows.map(row => row.outcome);
}

export async function importText(ledger: Ledger, text: string) {
  return applyImport(ledger.context, await reviewText(ledger, text));
}

/** Returns the account's transactions, oldest first. */
export async function listEntries({context, accountId}: Ledger) {
  const entries = await context.database.read(sql =>
    listAccountRecords(sql, 'transaction', accountId),
  );
  return entries.sort((left, right) =>
    (left.date + left.createdAt).localeCompare(right.date + right.createdAt),
  );
}
