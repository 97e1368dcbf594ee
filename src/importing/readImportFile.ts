import {AppError} from '../domain/AppError';
import {decodeText} from '../domain/decodeText';
import {mapInSlices} from '../domain/mapInSlices';
import {hasAmountColumn} from './csv/csvAmounts';
import {readCsv} from './csv/readCsv';
import {
  chooseDateReading,
  parseDateCandidates,
  type DateCandidates,
} from './fileDates';
import type {
  FileAccount,
  ImportFile,
  ReadOptions,
  UnreadRow,
} from './fileModel';
import {buildFileRow, buildUnreadRow} from './fileRows';
import {createFileTooLargeError, MAX_IMPORT_BYTES} from './importLimits';
import {readOfx} from './ofx/readOfx';
import {reportStage} from './progress';
import {readQif} from './qif/readQif';
import type {RawFile} from './rawRow';

const SIGNATURE_LENGTH = 4096;
const OFX_SIGNATURE = /^\s*(?:OFXHEADER\s*:|(?:<[^<>]*>\s*)*<\??OFX[\s>])/im;
const QIF_SIGNATURE = /^\s*(?:!(?:type:|account|option:)|\^\s*$)/im;

// Files that people pick by mistake, each with its own advice.
const UNSUPPORTED_SIGNATURES = [
  ['importing.errors.spreadsheet', /^(?:PK[^ -~]{2}|ÐÏ)/],
  ['importing.errors.pdf', /^%PDF/],
  ['importing.errors.backupFile', /^\s*\{\s*"/],
  ['importing.errors.webPage', /^\s*<(?:!doctype html|html|table)/i],
] as const;

/** The contents decide the format, because banks and phones often misname downloads. */
function readRawFile(text: string, options: ReadOptions): Promise<RawFile> {
  const start = text.slice(0, SIGNATURE_LENGTH);
  for (const [code, signature] of UNSUPPORTED_SIGNATURES) {
    if (signature.test(start)) {
      throw new AppError(code, `The file matches ${signature}`);
    }
  }
  if (!/\S/.test(text)) {
    throw new AppError('importing.errors.emptyFile', 'The file has no text');
  }
  if (OFX_SIGNATURE.test(start)) {
    return readOfx(text, options);
  }
  const normalizedText = text.replace(/\r\n?/g, '\n');
  return QIF_SIGNATURE.test(start)
    ? readQif(normalizedText, options)
    : readCsv(normalizedText, options);
}

/** Reads an OFX, QFX, QIF or CSV file. Throws `AppError` when the file as a whole is refused. */
export async function readImportFile(
  bytes: Uint8Array,
  options: ReadOptions = {},
): Promise<ImportFile> {
  if (bytes.length > MAX_IMPORT_BYTES) {
    throw createFileTooLargeError();
  }
  const {rows, ...layout} = await readRawFile(decodeText(bytes), {
    ...options,
    onProgress: reportStage(options.onProgress, 0, 0.6),
  });

  const candidatesByText = new Map<string, DateCandidates>();
  await mapInSlices(
    [...new Set(rows.map(row => row.dateText))],
    text => candidatesByText.set(text, parseDateCandidates(text)),
    reportStage(options.onProgress, 0.6, 0.7),
  );
  const dateReading = chooseDateReading(
    candidatesByText,
    options.dateOrder,
    options.settingsByLayout?.[layout.layoutKey]?.dateOrder,
  );
  const dateOrder = dateReading?.order ?? 'monthFirst';

  const accounts = new Map<string, FileAccount>();
  const unreadRows: UnreadRow[] = [];
  await mapInSlices(
    rows,
    raw => {
      const date = candidatesByText.get(raw.dateText)?.[dateOrder];
      if (!date || typeof raw.amount === 'string') {
        unreadRows.push(buildUnreadRow(raw));
        return;
      }
      const {accountName: name, currency} = raw;
      const key = `${name.toLowerCase()}\n${currency}`;
      const account = accounts.get(key) ?? {name, currency, rows: []};
      accounts.set(key, account);
      account.rows.push(buildFileRow(raw, date, raw.amount));
    },
    reportStage(options.onProgress, 0.7, 1),
  );
  return {...layout, accounts: [...accounts.values()], unreadRows, dateReading};
}

/** Returns why `file` has nothing to import, unless it has rows or is a valid statement with none. */
export function findReadFailure(file: ImportFile): AppError | null {
  if (file.accounts.length > 0) {
    return null;
  }
  const columns = file.csvLayout?.mapping.columns;
  if (columns && columns.date === undefined) {
    return new AppError('importing.errors.noDateColumn', 'No date column');
  }
  if (columns && !hasAmountColumn(columns)) {
    return new AppError('importing.errors.noAmountColumn', 'No amount column');
  }
  return file.unreadRows.length === 0
    ? null
    : new AppError(
        'importing.errors.noReadableRows',
        `All ${file.unreadRows.length} rows are unreadable`,
      );
}
