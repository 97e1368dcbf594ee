import {formatCompactAmount} from '../../src/domain/compactAmounts';

test.each([
  [0, '0'],
  [5, '0.05'],
  [4_862, '49'],
  [99_949, '999'],
  [99_950, '1K'],
  [120_540, '1.2K'],
  [1_250_000, '13K'],
  [99_999_999, '1M'],
  [99_999_999_999, '1B'],
])('formats %d cents as %s', (amount, expectedText) => {
  expect(formatCompactAmount(amount)).toBe(expectedText);
});
