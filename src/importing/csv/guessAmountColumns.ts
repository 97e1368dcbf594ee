import type {CsvColumns} from '../fileModel';
import {readCsvAmounts} from './csvAmounts';
import {getCell, listSampleValues, type CsvTable} from './csvTable';

function readSampleAmounts(table: CsvTable, columns: CsvColumns) {
  return readCsvAmounts(table.sampleRows, {columns, isSignInverted: false})
    .amounts;
}

/** True when no sample row has a non-zero value in both columns, and most have one in either. */
function isDebitCreditPair(table: CsvTable, left: number, right: number) {
  const valueCounts = table.sampleRows.map(
    cells =>
      [left, right].filter(index => /[1-9１-９]/.test(getCell(cells, index)))
        .length,
  );
  return (
    !valueCounts.includes(2) &&
    valueCounts.filter(Boolean).length * 2 > valueCounts.length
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
 * Otherwise a pair is debit then credit, and a single amount is the first of `moneyIndexes`.
 * `balanceIndex` is −1 when there is no running balance.
 */
export function guessAmountColumns(
  table: CsvTable,
  moneyIndexes: readonly number[],
  direction: number | undefined,
): {amountColumns: CsvColumns; balanceIndex: number} {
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
  let best = {amountColumns: candidates[0] ?? {}, balanceIndex: -1};
  let bestAgreementCount = (table.sampleRows.length - 1) / 2;
  for (const amountColumns of candidates) {
    const usedIndexes = Object.values(amountColumns);
    for (const balanceIndex of moneyIndexes.filter(
      index => !usedIndexes.includes(index),
    )) {
      const agreementCount = countBalanceAgreements(
        table,
        amountColumns,
        balanceIndex,
      );
      if (agreementCount > bestAgreementCount) {
        best = {amountColumns, balanceIndex};
        bestAgreementCount = agreementCount;
      }
    }
  }
  return best;
}
