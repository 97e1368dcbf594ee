import Papa from 'papaparse';
import {AppError} from '../../domain/AppError';
import {splitAmountText} from '../fileAmounts';
import {isDateText} from '../fileDates';
import {countNamedRoles} from './columnNames';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 30_000;
const SAMPLE_ROW_COUNT = 60;

export function isAmountText(text: string): boolean {
  return typeof splitAmountText(text) !== 'string';
}

/** True for a row with a date in one cell and a number in another. */
export function isDataRow(cells: readonly string[]): boolean {
  const dateIndex = cells.findIndex(isDateText);
  return (
    dateIndex >= 0 &&
    cells.some((cell, index) => index !== dateIndex && isAmountText(cell))
  );
}

/** Trims `cell` and unwraps ="0042", which banks write so that a spreadsheet keeps the text. */
function cleanCell(cell: string): string {
  const text = cell.trim();
  return text.startsWith('="') && text.endsWith('"') ? text.slice(2, -1) : text;
}

/** Papa Parse recognizes a quoted cell only when the quote directly follows the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) {
    return text;
  }
  const quotedCell = new RegExp(
    `(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*") *(?=[${delimiter}]|$)`,
    'gm',
  );
  return text.replace(quotedCell, '$1$2');
}

function parseCells(text: string, delimiter: string, maxRowCount = 0) {
  // Without `newline`, Papa Parse's own detection takes seconds on Hermes.
  const {data, errors} = Papa.parse<string[]>(
    removeSpacesBeforeQuotes(text, delimiter),
    {delimiter, newline: '\n', preview: maxRowCount},
  );
  return {rows: data.map(cells => cells.map(cleanCell)), errors};
}

/** Papa Parse's guess counts cells, which title rows and decimal commas mislead; this counts usable rows. */
function detectDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map(
    delimiter =>
      parseCells(sample, delimiter, SAMPLE_ROW_COUNT).rows.filter(
        cells => countNamedRoles(cells) >= 2 || isDataRow(cells),
      ).length,
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** Returns every row of `text`, whose lines end in "\n", blank ones included. */
export function readCsvCells(text: string): string[][] {
  const {rows, errors} = parseCells(text, detectDelimiter(text));
  // Banks leave quotes unescaped within a cell, which is harmless unless the cell then runs into the next row.
  const error = errors.find(
    ({code, row = 0}) =>
      code === 'MissingQuotes' || rows[row]?.some(cell => cell.includes('\n')),
  );
  if (error) {
    const position = (error.row ?? 0) + 1;
    throw new AppError(
      'importing.errors.unclosedQuote',
      `CSV row ${position} has the error ${error.code}`,
      {position},
    );
  }
  return rows;
}
