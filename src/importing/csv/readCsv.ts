import {AppError} from '../../domain/AppError';
import {mapInSlices} from '../../domain/mapInSlices';
import {normalizeCurrency} from '../fileAmounts';
import type {
  CsvColumns,
  CsvMapping,
  ReadOptions,
  RowStatus,
} from '../fileModel';
import {joinMemoParts} from '../fileRows';
import {assertRowCount} from '../importLimits';
import type {RawFile, RawRow} from '../rawRow';
import {markBalanceRows} from './balanceRows';
import {findCurrencyInName} from './columnNames';
import {readCsvAmounts} from './csvAmounts';
import {getAmountText, listCsvRecords, type CsvRecord} from './csvRecords';
import {
  getCell,
  listSampleValues,
  readCsvTable,
  type CsvTable,
} from './csvTable';
import {detectMapping} from './detectMapping';
import {completeOwnRow, findOwnColumns, getOwnMapping} from './ownExport';

const STATUS_PATTERNS: [RowStatus, RegExp][] = [
  ['pending', /^(?:pending|processing|scheduled|(?:on )?hold|authori[sz])/i],
  ['void', /^(?:void|cancel|declined|denied|failed|rejected|reverted)/i],
  ['uncleared', /^(?:uncleared|not cleared|outstanding|no?$|false$)/i],
  ['reconciled', /^(?:reconciled|r)$/i],
];

/** A blank in a "Cleared" column means not cleared; a bank's blank "Status" means posted. */
function readStatus(text: string, columnName: string): RowStatus {
  if (text === '') {
    return /^(?:cleared|clr)$/.test(columnName) ? 'uncleared' : 'cleared';
  }
  return (
    STATUS_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'cleared'
  );
}

function buildRawRow(
  {position, cells, continuations}: CsvRecord,
  table: CsvTable,
  columns: CsvColumns,
  amount: RawRow['amount'],
  currency: string,
): RawRow {
  const payee = getCell(cells, columns.payee);
  const memo = getCell(cells, columns.memo);
  return {
    position,
    accountName: getCell(cells, columns.account),
    currency: normalizeCurrency(getCell(cells, columns.currency) || currency),
    dateText: getCell(cells, columns.date),
    amountText: getAmountText(cells, columns),
    amount,
    payee,
    memo:
      continuations.length > 0 ? joinMemoParts([memo, ...continuations]) : memo,
    checkNoText: getCell(cells, columns.checkNo ?? columns.direction),
    bankId: getCell(cells, columns.bankId),
    status: readStatus(
      getCell(cells, columns.status),
      getCell(table.normalizedNames, columns.status),
    ),
    categoryName: getCell(cells, columns.category),
  };
}

function readRawRows(
  table: CsvTable,
  mapping: CsvMapping,
  completeRow: (row: RawRow, cells: string[]) => RawRow,
  {onProgress}: ReadOptions,
): Promise<RawRow[]> {
  const {columns} = mapping;
  const records = listCsvRecords(table, columns);
  const {amounts, currencies} = readCsvAmounts(
    records.map(record => (record.defect ? [] : record.cells)),
    mapping,
  );
  const columnCurrency = findCurrencyInName(
    getCell(table.names, columns.amount ?? columns.debit ?? columns.credit),
  );
  return mapInSlices(
    records,
    (record, index) => {
      const amount = record.defect ?? amounts[index] ?? 'noAmount';
      const currency = currencies[index] || columnCurrency;
      const row = buildRawRow(record, table, columns, amount, currency);
      return completeRow(row, record.cells);
    },
    onProgress,
  );
}

export async function readCsv(
  text: string,
  options: ReadOptions,
): Promise<RawFile> {
  assertRowCount(text, /\d.*/g);
  const table = readCsvTable(text);
  if (table.names.length < 2) {
    throw new AppError(
      'importing.errors.unknownFormat',
      'The file is not OFX or QIF, and has no table of two or more columns',
    );
  }
  const layoutKey = `csv:${table.normalizedNames.join()}`;

  const ownColumns = findOwnColumns(table);
  if (ownColumns) {
    const rows = await readRawRows(
      table,
      getOwnMapping(ownColumns),
      (row, cells) => completeOwnRow(row, cells, ownColumns),
      options,
    );
    return {format: 'csv', layoutKey, csvLayout: null, rows};
  }

  const savedMapping = options.settingsByLayout?.[layoutKey]?.mapping;
  const {mapping, isGuessed} = savedMapping
    ? {mapping: savedMapping, isGuessed: false}
    : detectMapping(table);
  const columns = table.names.map((name, index) => ({
    name,
    example: listSampleValues(table, index)[0] ?? '',
  }));
  return {
    format: 'csv',
    layoutKey,
    csvLayout: {columns, mapping, isGuessed},
    rows: markBalanceRows(
      await readRawRows(table, mapping, row => row, options),
    ),
  };
}
