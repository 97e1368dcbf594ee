import type {CsvColumns} from '../fileModel';
import {readCsvAmounts} from './csvAmounts';
import {getCell, listSampleValues, type CsvTable} from './csvTable';

function readSampleAmounts(table: CsvTable, columns: CsvColumns) {
  return readCsvAmounts(table.sampleRows, {columns, isSignInverted: false})
    .amounts;
}

/** True when each sample row has a non-zero value in exactly one of the two columns. */
function isDebitCreditPair(table: CsvTable, left: number, right: number) {
  const hasValue = (cells: string[], index: number) =>
    /[1-9]/.test(getCell(cells, index));
  return table.sampleRows.every(
    cells => hasValue(cells, left) !== hasValue(cells, right),
  );
}

/** Counts the rows whose amount is the change in column `balanceIndex`, in either row order. */
function countBalanceAgreements(
  table: CsvTable,
  columns: CsvColumns,
  balanceIndex: number,
): number {
  const balances = readSampleAmounts(table, {amount: balanceIndex}).map(Number);
  const amounts = readSampleAmounts(table, columns);
  const countWithOffset = (offset: number) =>
    amounts.filter(
      (amount, index) =>
        amount === (balances[index] ?? NaN) - (balances[index + offset] ?? NaN),
    ).length;
  return Math.max(countWithOffset(-1), countWithOffset(1));
}

/**
 * Chooses the amount columns among the unnamed `moneyIndexes`. A running balance decides where there is one.
 * Otherwise a pair is debit then credit, and a single amount is the leftmost column.
 */
export function guessAmountColumns(
  table: CsvTable,
  moneyIndexes: readonly number[],
  direction: number | undefined,
): CsvColumns {
  const listPairs = (left: number, right: number): CsvColumns[] =>
    isDebitCreditPair(table, left, right)
      ? [
          {debit: left, credit: right},
          {debit: right, credit: left},
        ]
      : [];
  const isUnused = (index: number) =>
    index < table.usualWidth &&
    !listSampleValues(table, index).some(value => /[^0.,]/.test(value));
  const candidates: CsvColumns[] = [
    ...moneyIndexes
      .filter(index => moneyIndexes.includes(index + 1))
      .flatMap(index => listPairs(index, index + 1)),
    ...moneyIndexes.map(amount => ({amount, direction})),
    // A statement with no deposits has nothing in its credit column.
    ...moneyIndexes
      .filter(index => isUnused(index + 1))
      .flatMap(index => listPairs(index, index + 1)),
  ];
  const scores = candidates.map(columns => {
    const usedIndexes = Object.values(columns);
    const agreementCount = Math.max(
      0,
      ...moneyIndexes
        .filter(index => !usedIndexes.includes(index))
        .map(index => countBalanceAgreements(table, columns, index)),
    );
    return agreementCount * 2 >= table.sampleRows.length ? agreementCount : 0;
  });
  return candidates[scores.indexOf(Math.max(...scores))] ?? {};
}
