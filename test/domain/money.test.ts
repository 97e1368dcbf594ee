import fc from 'fast-check';
import {MAX_AMOUNT} from '../../src/domain/limits';
import {
  formatAmount,
  formatCurrency,
  formatDecimal,
  formatSignedCurrency,
  parseAmountCents,
} from '../../src/domain/money';

test.each([
  ['1,205.4', 120_540],
  ['$12', 1_200],
  ['.5', 50],
  ['12.', 1_200],
  [' $ 1,000,000.00 ', 100_000_000],
  ['584.93', 58_493],
  ['19.99', 1_999],
  ['-3', -300],
  ['-$3.25', -325],
  ['$-3.25', -325],
  ['-0', 0],
  ['007', 700],
])('parses %j as %d cents', (text, expectedCents) => {
  expect(parseAmountCents(text)).toBe(expectedCents);
});

test.each([
  '',
  '.',
  '$',
  'twelve',
  '12,50',
  '1,20.00',
  '0,125',
  '1.234',
  '1.2.3',
  '1e3',
  '12 34',
  '--3',
  '€5',
  '9'.repeat(20),
])('refuses %j', text => {
  expect(parseAmountCents(text)).toBeNull();
});

test.each([
  [5, '$0.05'],
  [120_540, '$1,205.40'],
  [-99_999, '−$999.99'],
  [MAX_AMOUNT, '$999,999,999.99'],
])('formats %d cents as %s', (cents, expectedText) => {
  expect(formatCurrency(cents)).toBe(expectedText);
});

test('every format parses back to the same cents', () => {
  const formats = fc.constantFrom(
    formatDecimal,
    formatAmount,
    formatCurrency,
    formatSignedCurrency,
  );
  fc.assert(
    fc.property(
      fc.integer({min: -MAX_AMOUNT, max: MAX_AMOUNT}),
      formats,
      (cents, format) => {
        expect(parseAmountCents(format(cents))).toBe(cents);
      },
    ),
    {numRuns: 2000},
  );
});
