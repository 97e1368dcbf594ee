import fc from 'fast-check';
import {MAX_AMOUNT} from '../../src/domain/limits';
import {formatAmount} from '../../src/domain/money';
import {
  convertToCents,
  detectDecimalSeparator,
  splitAmountText,
} from '../../src/importing/fileAmounts';

function readColumn(...texts: string[]) {
  const amounts = texts.map(splitAmountText);
  const separator = detectDecimalSeparator(amounts);
  return amounts.map(amount => convertToCents(amount, separator));
}

test.each([
  '-1205.4',
  '-1,205.40',
  '-$1,205.40',
  '$-1,205.40',
  '- $1,205.40',
  '($1,205.40)',
  '$ (1,205.40)',
  '1205.40-',
  '1,205.40 DR',
  '−1205.40',
  '-1205.40 USD',
  '-1205.4000',
  '-1205.3999999999',
  '-1.205,40',
  '-1\u00a0205,4',
  "'-1205.40",
  '-１２０５.４０',
  '-000001205.40',
])('reads "%s" as −1,205.40', text => {
  expect(readColumn(text)).toEqual([-120_540]);
});

test.each([
  ['$.23', 23],
  ['+7', 700],
  ['--15.00', 1_500],
  ['1,234', 123_400],
  ['-0.00', 0],
  ['999,999,999.99', MAX_AMOUNT],
])('reads "%s" as %i cents', (text, expected) => {
  expect(readColumn(text)).toEqual([expected]);
});

test.each([
  ['', 'noAmount'],
  ['$ -', 'noAmount'],
  ['n/a', 'invalidAmount'],
  ['about 12.50', 'invalidAmount'],
  ['1.2054E+03', 'invalidAmount'],
  ['12.3456', 'invalidAmount'],
  ['1,23,4.00', 'invalidAmount'],
  ['12%', 'invalidAmount'],
  ['(12.50', 'invalidAmount'],
  ['1.234', 'ambiguousAmount'],
  ['1000000000.00', 'amountTooLarge'],
])('refuses "%s" as %s', (text, expected) => {
  expect(readColumn(text)).toEqual([expected]);
});

test('reads a point as a thousands separator beside decimal commas', () => {
  expect(readColumn('1.234', '12,50')).toEqual([123_400, 1_250]);
});

test('refuses a decimal comma among decimal points', () => {
  expect(readColumn('1.00', '2.00', '12,50')).toEqual([
    100,
    200,
    'ambiguousAmount',
  ]);
});

test('reads every amount back in both conventions', () => {
  const swapSeparators = text =>
    text.replace(/[.,]/g, mark => (mark === '.' ? ',' : '.'));

  fc.assert(
    fc.property(fc.integer({min: -MAX_AMOUNT, max: MAX_AMOUNT}), amount => {
      expect(readColumn(formatAmount(amount))).toEqual([amount]);
      expect(readColumn(swapSeparators(formatAmount(amount)))).toEqual([
        amount,
      ]);
    }),
  );
});
