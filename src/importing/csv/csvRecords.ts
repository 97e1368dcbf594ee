import {isDateText} from '../fileDates';
import type {CsvColumns, UnreadReason} from '../fileModel';
import {normalizeColumnName} from './columnNames';
import {isDataRow} from './csvCells';
import {getCell, isHeaderRow, type CsvTable} from './csvTable';

/** A row that is meant as a transaction. */
export interface CsvRecord {
  position: number;
  cells: string[];
  /** The descriptions of the following rows that only continue this one. */
  continuations: string[];
  defect: UnreadReason | null;
}

export const TOTAL_LABEL =
  /^(?:(?:grand|sub|net)[ -]?)?totals?(?: (?:debits|credits|deposits|withdrawals|inflows|outflows))?:?$/i;

export function getAmountText(cells: string[], columns: CsvColumns): string {
  return columns.amount === undefined
    ? `${getCell(cells, columns.debit)} ${getCell(cells, columns.credit)}`.trim()
    : getCell(cells, columns.amount);
}

/** An unquoted delimiter in a payee, or in 1,205.40, shifts the cells after it into the wrong columns. */
function hasShiftedCells(
  cells: string[],
  table: CsvTable,
  {amount, debit, credit}: CsvColumns,
): boolean {
  if (cells.length <= table.names.length) {
    return false;
  }
  return (
    cells.length > table.usualWidth ||
    [amount, debit, credit].some(
      index =>
        index !== undefined &&
        /^[^\d.]*\d[\d.]*,\d{2,3}(?:\.\d+)?\)?$/.test(
          `${getCell(cells, index)},${getCell(cells, index + 1)}`,
        ) &&
        !/\.\d\d?$/.test(getCell(cells, index)),
    )
  );
}

/** Drops title rows, blank rows, repeated headers and totals. Any other row with a figure is a record. */
export function listCsvRecords(
  table: CsvTable,
  columns: CsvColumns,
): CsvRecord[] {
  const records: CsvRecord[] = [];
  const getHeaderKey = (cells: string[]) =>
    cells.map(normalizeColumnName).join().replace(/,+$/, '');
  let isInsideTable = table.headerIndex < 0;
  let lastIndex = NaN;

  table.rows.forEach((cells, index) => {
    const dateText = getCell(cells, columns.date);
    const amountText = getAmountText(cells, columns);
    const addRecord = (defect: UnreadReason | null) => {
      records.push({position: index + 1, cells, continuations: [], defect});
      lastIndex = index;
    };

    if (!cells.some(Boolean)) {
      return;
    }
    if (index <= table.headerIndex) {
      isInsideTable = index === table.headerIndex;
      if (isDateText(dateText) && /\d/.test(amountText)) {
        addRecord('outsideTable');
      }
    } else if (/\d/.test(dateText) && isInsideTable) {
      addRecord(hasShiftedCells(cells, table, columns) ? 'extraCells' : null);
    } else if (isHeaderRow(cells) && !/\d/.test(cells.join())) {
      // The rows under a different header have different columns.
      isInsideTable = getHeaderKey(cells) === getHeaderKey(table.names);
    } else if (!isInsideTable) {
      if (isDataRow(cells)) {
        addRecord('outsideTable');
      }
    } else if (cells.some(cell => TOTAL_LABEL.test(cell))) {
      return;
    } else if (
      lastIndex === index - 1 &&
      cells.every((cell, column) => !cell || column === columns.payee)
    ) {
      records[records.length - 1]?.continuations.push(cells.join(''));
      lastIndex = index;
    } else if (/\d/.test(cells.join())) {
      addRecord(null);
    }
  });
  return records;
}
