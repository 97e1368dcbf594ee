import {groupItems} from '../../domain/collections';
import {countNamedRoles, normalizeColumnName} from './columnNames';
import {isDataRow, readCsvCells} from './csvCells';

export interface CsvTable {
  rows: string[][];
  /** −1 in a file with no header. */
  headerIndex: number;
  /** One for each column; empty in a file with no header. */
  names: string[];
  normalizedNames: string[];
  /** The most common cell count of a data row. */
  usualWidth: number;
  /** Data rows from which the contents of the columns are judged. */
  sampleRows: string[][];
}

const HEADER_SEARCH_ROW_COUNT = 60;
const SAMPLE_ROW_COUNT = 200;

export function isHeaderRow(cells: readonly string[]): boolean {
  return countNamedRoles(cells) >= 2 && !isDataRow(cells);
}

/** The header is the row with the most known names, or else the full row of text just above the data. */
function findHeaderIndex(rows: readonly string[][]): number {
  const scores = rows.map(cells =>
    isHeaderRow(cells) ? countNamedRoles(cells) : 0,
  );
  const bestScore = Math.max(0, ...scores);
  if (bestScore > 0) {
    return scores.indexOf(bestScore);
  }
  const dataIndex = rows.findIndex(isDataRow);
  const cells = rows[dataIndex - 1] ?? [];
  const isHeader =
    cells.filter(Boolean).length >= 2 && !cells.some(cell => /\d/.test(cell));
  return isHeader ? dataIndex - 1 : -1;
}

function findUsualWidth(rows: readonly string[][]): number {
  const [mostCommon] = [...groupItems(rows, cells => cells.length)].sort(
    ([leftWidth, left], [rightWidth, right]) =>
      right.length - left.length || leftWidth - rightWidth,
  );
  return mostCommon?.[0] ?? 0;
}

export function readCsvTable(text: string): CsvTable {
  const rows = readCsvCells(text);
  const headerIndex = findHeaderIndex(rows.slice(0, HEADER_SEARCH_ROW_COUNT));
  const firstRows = rows
    .slice(headerIndex + 1, headerIndex + 1 + SAMPLE_ROW_COUNT)
    .filter(cells => cells.some(Boolean));
  const dataRows = firstRows.filter(isDataRow);
  const sampleRows = dataRows.length > 0 ? dataRows : firstRows;
  const usualWidth = findUsualWidth(sampleRows);
  const names = rows[headerIndex] ?? new Array<string>(usualWidth).fill('');
  return {
    rows,
    headerIndex,
    names,
    normalizedNames: names.map(normalizeColumnName),
    usualWidth,
    sampleRows,
  };
}

export function getCell(cells: readonly string[], index?: number): string {
  return index === undefined ? '' : (cells[index] ?? '');
}

/** Returns the non-empty sample values of a column. */
export function listSampleValues(table: CsvTable, index: number): string[] {
  return table.sampleRows.map(cells => getCell(cells, index)).filter(Boolean);
}
