import {
  CSV_COLUMNS,
  decodeCategoriesCell,
  decodeTextCell,
  type CsvColumn,
} from '../../domain/csvFormat';
import {formatDecimal} from '../../domain/money';
import {TRANSACTION_KINDS} from '../../domain/records';
import type {CsvMapping, RowStatus} from '../fileModel';
import type {RawRow, RawSplit} from '../rawRow';
import {normalizeColumnName} from './columnNames';
import {getCell, type CsvTable} from './csvTable';

type OwnColumns = Partial<Record<CsvColumn, number>>;

// No bank uses these names together. The other columns may have been removed in a spreadsheet.
const IDENTIFYING_COLUMNS: CsvColumn[] = [
  'Date',
  'Kind',
  'Payee',
  'Amount',
  'State',
];

/** Returns the column indexes if `table` is a register that this app exported. */
export function findOwnColumns(table: CsvTable): OwnColumns | null {
  const columns: OwnColumns = {};
  for (const name of CSV_COLUMNS) {
    const index = table.normalizedNames.indexOf(normalizeColumnName(name));
    columns[name] = index < 0 ? undefined : index;
  }
  return IDENTIFYING_COLUMNS.every(name => columns[name] !== undefined)
    ? columns
    : null;
}

export function getOwnMapping(columns: OwnColumns): CsvMapping {
  return {
    columns: {
      date: columns.Date,
      account: columns.Account,
      checkNo: columns.Number,
      payee: columns.Payee,
      memo: columns.Memo,
      amount: columns.Amount,
    },
    isSignInverted: false,
  };
}

function readSplits(cell: string, sign: number): RawSplit[] {
  return (
    decodeCategoriesCell(cell)?.map(({categoryName, amount}) => ({
      categoryName: categoryName ?? '',
      amount: amount * sign,
      amountText: formatDecimal(amount),
    })) ?? [{categoryName: cell, amount: null, amountText: ''}]
  );
}

function readStatus(state: string): RowStatus {
  return state === 'cleared' || state === 'void' ? state : 'uncleared';
}

/** Adds to `row` what only our own format states. */
export function completeOwnRow(
  row: RawRow,
  cells: string[],
  columns: OwnColumns,
): RawRow {
  const kindText = getCell(cells, columns.Kind).toLowerCase();
  return {
    ...row,
    accountName: decodeTextCell(row.accountName),
    payee: decodeTextCell(row.payee),
    memo: decodeTextCell(row.memo),
    kind: TRANSACTION_KINDS.find(kind => kind === kindText),
    status: readStatus(getCell(cells, columns.State).toLowerCase()),
    splits: readSplits(
      getCell(cells, columns.Categories),
      Math.sign(Number(row.amount)),
    ),
  };
}
