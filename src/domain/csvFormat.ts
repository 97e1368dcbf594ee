import Papa from 'papaparse';
import {formatDecimal, parseAmountCents} from './money';
import type {Cents} from './records';

/**
 * The header of an exported register, in column order. It is part of the file format, so it is never translated.
 *
 * - Date is an `IsoDate`, Kind a `TransactionKind` and State a `TransactionState`.
 * - Account, Payee, Memo and Categories are text cells.
 * - Amount is signed, and 0.00 when void. Voided Amount then has the signed amount as written, and is otherwise empty.
 * - Balance is the account's balance after the row.
 */
export const CSV_COLUMNS = [
  'Date',
  'Account',
  'Kind',
  'Number',
  'Payee',
  'Memo',
  'Categories',
  'Amount',
  'State',
  'Balance',
  'Voided Amount',
] as const;

export type CsvColumn = (typeof CSV_COLUMNS)[number];
export type CsvRow = Record<CsvColumn, string>;

const NEWLINE = '\r\n';

/** The first line of the file. Excel reads a CSV file as UTF-8 only if it starts with a byte order mark. */
export const CSV_HEADER = `\ufeff${CSV_COLUMNS.join(',')}${NEWLINE}`;

/** Returns one terminated line for each of `rows`, which must not be empty. */
export function formatCsvRows(rows: CsvRow[]): string {
  return (
    Papa.unparse(rows, {
      columns: [...CSV_COLUMNS],
      header: false,
      newline: NEWLINE,
    }) + NEWLINE
  );
}

// Leading apostrophes belong to the pattern, so that decoding removes only the one that encoding added.
const FORMULA_PATTERN = /^'*[=+\-@\t\r\n＝＋－＠]/;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate as a formula. */
export function encodeTextCell(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function decodeTextCell(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell)
    ? cell.slice(1)
    : cell;
}

export interface CsvSplit {
  /** `null` for an uncategorized split. */
  categoryName: string | null;
  /** Always positive. */
  amount: Cents;
}

const UNCATEGORIZED_LABEL = 'Uncategorized';
const ESCAPED_SPLIT_PATTERN = /(?:\\.|[^\\;])+/g;

function encodeCategoryName(name: string | null): string {
  if (name === null) {
    return UNCATEGORIZED_LABEL;
  }
  return name === UNCATEGORIZED_LABEL
    ? `\\${name}`
    : name.replace(/[\\;]/g, '\\$&');
}

/**
 * Returns a cell such as "Groceries: 60.00; Dining: 40.00". A backslash escapes a semicolon or
 * backslash in a name, and the first letter of a category that is named "Uncategorized".
 */
export function encodeCategoriesCell(splits: readonly CsvSplit[]): string {
  return encodeTextCell(
    splits
      .map(
        ({categoryName, amount}) =>
          `${encodeCategoryName(categoryName)}: ${formatDecimal(amount)}`,
      )
      .join('; '),
  );
}

function decodeSplit(text: string): CsvSplit | null {
  const separatorIndex = text.lastIndexOf(':');
  const name = text.slice(0, Math.max(separatorIndex, 0)).trim();
  const amount = parseAmountCents(text.slice(separatorIndex + 1));
  if (name === '' || amount === null || amount <= 0) {
    return null;
  }
  return {
    categoryName:
      name === UNCATEGORIZED_LABEL ? null : name.replace(/\\(.)/g, '$1'),
    amount,
  };
}

/** Returns `[]` for an empty cell, and `null` for text that is not a list of splits. */
export function decodeCategoriesCell(cell: string): CsvSplit[] | null {
  const splitTexts = decodeTextCell(cell.trim()).match(ESCAPED_SPLIT_PATTERN);
  const splits = (splitTexts ?? []).map(decodeSplit);
  return splits.every(split => split !== null) ? splits : null;
}
