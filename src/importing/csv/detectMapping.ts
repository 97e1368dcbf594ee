import {isDateText} from '../fileDates';
import type {ColumnRole, CsvColumns, CsvLayout} from '../fileModel';
import {parseCheckNo} from '../fileRows';
import {isKnownColumnName, listNamedColumns} from './columnNames';
import {hasAmountColumn} from './csvAmounts';
import {isAmountText} from './csvCells';
import {listSampleValues, type CsvTable} from './csvTable';
import {readDirections} from './directionWords';
import {guessAmountColumns} from './guessAmountColumns';

type ValuesTest = (values: string[]) => boolean;

const isMostly = (values: string[], isValid: (value: string) => boolean) =>
  values.filter(isValid).length * 2 > values.length;
const isInteger = (value: string) =>
  /^(?:\d+(?:\.0)?|\d{1,3}(?:[,.\s]\d{3})+)$/.test(value);
// An amount that a spreadsheet wrote as 1.2E+03 is refused later, with its reason, rather than passed over.
const isNumber = (value: string) =>
  isAmountText(value.replace(/E[+-]\d+$/, ''));

const canHoldAmounts: ValuesTest = values =>
  values.length === 0 || values.some(value => /[\d-]/.test(value));
const hasDirections: ValuesTest = values =>
  !values.every(isInteger) && readDirections(values).some(Boolean);

// In the order in which roles claim columns. A column's values must not contradict its name.
const ROLE_TESTS: [ColumnRole, ValuesTest?][] = [
  ['date', values => values.some(isDateText)],
  ['direction', hasDirections],
  ['amount', canHoldAmounts],
  ['debit', canHoldAmounts],
  ['credit', canHoldAmounts],
  ['payee', values => values.length > 0],
  ['checkNo'],
  ['memo'],
  ['category'],
  ['account'],
  ['status'],
  ['currency'],
  ['bankId'],
];

function mapNamedColumns(table: CsvTable): CsvColumns {
  const columns: CsvColumns = {};
  for (const [role, isSuitable = () => true] of ROLE_TESTS) {
    const usedIndexes = Object.values(columns);
    const indexes = listNamedColumns(table.normalizedNames, role).filter(
      index => !usedIndexes.includes(index),
    );
    columns[role] =
      indexes.find(index => isSuitable(listSampleValues(table, index))) ??
      (role === 'date' ? indexes[0] : undefined);
  }
  const {amount, debit, credit, ...otherColumns} = columns;
  const isPairFilled =
    debit !== undefined &&
    credit !== undefined &&
    [debit, credit].some(index =>
      listSampleValues(table, index).some(isAmountText),
    );
  return isPairFilled || amount === undefined
    ? {...otherColumns, debit, credit}
    : {...otherColumns, amount};
}

/** Fills the roles that have no named column from the contents of the columns with no known name. */
function guessOtherColumns(table: CsvTable, named: CsvColumns): CsvColumns {
  const unnamed = table.normalizedNames
    .map((name, index) => ({
      name,
      index,
      values: listSampleValues(table, index),
    }))
    .filter(({name, values}) => !isKnownColumnName(name) && values.length > 0);
  const dates = unnamed.filter(({values}) => isMostly(values, isDateText));
  const others = unnamed.filter(column => !dates.includes(column));
  const numbers = others.filter(({values}) => isMostly(values, isNumber));
  const texts = others.filter(column => !numbers.includes(column));
  const integers = numbers.filter(({values}) => values.every(isInteger));
  const direction =
    named.direction ??
    texts.find(({values}) =>
      values.every(value =>
        /^(?:debit|credit|check|deposit|withdrawal|[dc]r?|w)$/i.test(value),
      ),
    )?.index;
  const countLetters = ({values}: {values: string[]}) =>
    [...new Set(values)].join('').replace(/[\d\s]/g, '').length;
  const [payee] = texts
    .filter(({index}) => index !== direction)
    .sort((left, right) => countLetters(right) - countLetters(left));

  const columns: CsvColumns = {
    ...named,
    date: named.date ?? dates[0]?.index,
    payee: named.payee ?? payee?.index ?? direction,
    direction,
  };
  if (hasAmountColumn(named)) {
    return columns;
  }
  const decimalsFirst = [
    ...numbers.filter(column => !integers.includes(column)),
    ...integers,
  ];
  const {amountColumns, balanceIndex} = guessAmountColumns(
    table,
    decimalsFirst.map(({index}) => index),
    direction,
  );
  const moneyIndexes = [...Object.values(amountColumns), balanceIndex];
  // Unlike an account or reference number, a check number is missing or 0 in some rows.
  const checkNo = integers.find(
    ({index, values}) =>
      !moneyIndexes.includes(index) &&
      values.filter(parseCheckNo).length < table.sampleRows.length,
  );
  return {
    ...columns,
    checkNo: named.checkNo ?? checkNo?.index,
    ...amountColumns,
  };
}

export function detectMapping(
  table: CsvTable,
): Pick<CsvLayout, 'mapping' | 'isGuessed'> {
  const named = mapNamedColumns(table);
  return {
    mapping: {columns: guessOtherColumns(table, named), isSignInverted: false},
    isGuessed: named.date === undefined || !hasAmountColumn(named),
  };
}
