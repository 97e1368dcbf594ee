import type {Cents} from '../../domain/records';
import {
  convertToCents,
  detectDecimalSeparator,
  negateAmount,
  splitAmountText,
  type SplitAmount,
} from '../fileAmounts';
import type {CsvColumns, CsvMapping, UnreadReason} from '../fileModel';
import {getCell} from './csvTable';
import {isExplicitDebit, readDirections} from './directionWords';

type RowAmount = Cents | UnreadReason;

export interface CsvAmounts {
  /** One for each row, signed. */
  amounts: RowAmount[];
  /** One for each row: the currency that its amount's text names. */
  currencies: string[];
}

export function hasAmountColumn(columns: CsvColumns): boolean {
  return (columns.amount ?? columns.debit ?? columns.credit) !== undefined;
}

function negateRowAmount(amount: RowAmount): RowAmount {
  return typeof amount === 'number' ? negateAmount(amount) : amount;
}

/** Returns the count of positive amounts minus the count of negative ones. */
function getPositiveLead(amounts: readonly RowAmount[]): number {
  return amounts.reduce<number>(
    (lead, amount) =>
      lead + (typeof amount === 'number' ? Math.sign(amount) : 0),
    0,
  );
}

/** Banks write a debit column with or without minus signs. A value with the rarer sign is a reversal. */
function makeMostlyPositive(amounts: RowAmount[]): RowAmount[] {
  return getPositiveLead(amounts) < 0 ? amounts.map(negateRowAmount) : amounts;
}

function combineDebitAndCredit(debit: RowAmount, credit: RowAmount): RowAmount {
  if (debit === 'noAmount') {
    return credit;
  }
  if (credit === 'noAmount' || typeof debit === 'string') {
    return negateRowAmount(debit);
  }
  if (typeof credit === 'string') {
    return credit;
  }
  return debit !== 0 && credit !== 0 ? 'debitAndCredit' : credit - debit;
}

/** A column with negative amounts is signed, unless most rows that are explicitly debits are positive. */
function applyDirections(
  amounts: RowAmount[],
  directionValues: string[],
): RowAmount[] {
  const debits = amounts.filter((_, index) =>
    isExplicitDebit(directionValues[index] ?? ''),
  );
  const hasNegative = amounts.some(
    amount => typeof amount === 'number' && amount < 0,
  );
  if (hasNegative && getPositiveLead(debits) <= 0) {
    return amounts;
  }
  const directions = readDirections(directionValues);
  return amounts.map((amount, index) => {
    if (typeof amount === 'string' || amount === 0) {
      return amount;
    }
    if (!directions[index]) {
      return 'unknownDirection';
    }
    return directions[index] === 1 ? Math.abs(amount) : negateAmount(amount);
  });
}

function getSign(amount: SplitAmount | undefined) {
  return typeof amount === 'object' ? amount.sign : '';
}

function signAmounts(
  amounts: RowAmount[],
  parts: SplitAmount[],
  directionValues: string[] | null,
): RowAmount[] {
  const signs = new Set(parts.map(getSign));
  if (signs.has('credit') && !signs.has('debit') && !signs.has('-')) {
    // Where only the credits are marked, the unmarked amounts are debits.
    return amounts.map((amount, index) =>
      getSign(parts[index]) === '' ? negateRowAmount(amount) : amount,
    );
  }
  return directionValues && !signs.has('+') && !signs.has('debit')
    ? applyDirections(amounts, directionValues)
    : amounts;
}

/** Reads the amounts of all `rows` together, because the sign and decimal conventions show only across rows. */
export function readCsvAmounts(
  rows: readonly string[][],
  {columns, isSignInverted}: CsvMapping,
): CsvAmounts {
  const splitColumn = (index?: number) =>
    rows.map(cells => splitAmountText(getCell(cells, index)));
  const hasOneColumn = columns.amount !== undefined;
  const firstParts = splitColumn(columns.amount ?? columns.debit);
  const secondParts = hasOneColumn ? [] : splitColumn(columns.credit);
  const separator = detectDecimalSeparator(firstParts.concat(secondParts));
  const convertColumn = (parts: SplitAmount[]) =>
    parts.map(amount => convertToCents(amount, separator));
  const getCurrency = (amount?: SplitAmount) =>
    typeof amount === 'object' ? amount.currency : '';
  const currencies = firstParts.map(
    (amount, index) => getCurrency(amount) || getCurrency(secondParts[index]),
  );

  if (!hasOneColumn) {
    const credits = makeMostlyPositive(convertColumn(secondParts));
    const amounts = makeMostlyPositive(convertColumn(firstParts)).map(
      (debit, index) =>
        combineDebitAndCredit(debit, credits[index] ?? 'noAmount'),
    );
    return {amounts, currencies};
  }
  const amounts = signAmounts(
    convertColumn(firstParts),
    firstParts,
    columns.direction === undefined
      ? null
      : rows.map(cells => getCell(cells, columns.direction)),
  );
  return {
    amounts: isSignInverted ? amounts.map(negateRowAmount) : amounts,
    currencies,
  };
}
