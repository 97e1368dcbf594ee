import fc from 'fast-check';
import {MAX_AMOUNT} from '../../src/domain/limits';
import {buildReport, fillEmptyPeriods} from '../../src/domain/reports';

function listShares(amounts) {
  const flows = amounts.map((expense, index) => ({
    categoryId: `category-${index}`,
    month: '2027-01',
    income: 0,
    expense,
  }));
  return buildReport(flows, new Set(flows.map(flow => flow.categoryId))).shares
    .expense;
}

const amountsArbitrary = fc.array(fc.integer({min: 1, max: MAX_AMOUNT}), {
  minLength: 1,
  maxLength: 40,
});
const sumValues = values => values.reduce((total, value) => total + value, 0);

test('rounds three equal shares to a total of 100 percent', () => {
  expect(listShares([1, 1, 1]).map(share => share.permille)).toEqual([
    334, 333, 333,
  ]);
});

test('rounds any shares to a total of 100 percent', () => {
  fc.assert(
    fc.property(amountsArbitrary, amounts => {
      expect(sumValues(listShares(amounts).map(share => share.permille))).toBe(
        1000,
      );
    }),
  );
});

test('keeps each share within a tenth of a percent of its exact value', () => {
  fc.assert(
    fc.property(amountsArbitrary, amounts => {
      for (const {amount, permille} of listShares(amounts)) {
        expect(
          Math.abs(permille - (amount * 1000) / sumValues(amounts)),
        ).toBeLessThan(1);
      }
    }),
  );
});

test('fills the empty months of a bounded range', () => {
  const flows = [{period: '2027-01', income: 5, expense: 0}];

  expect(
    fillEmptyPeriods(
      flows,
      {startDate: '2026-12-31', endDate: '2027-02-01'},
      'month',
    ),
  ).toEqual([
    {period: '2026-12', income: 0, expense: 0},
    {period: '2027-01', income: 5, expense: 0},
    {period: '2027-02', income: 0, expense: 0},
  ]);
});

test('fills the empty years between the flows of an unbounded range', () => {
  const flows = ['2024', '2026'].map(period => ({
    period,
    income: 5,
    expense: 0,
  }));

  expect(fillEmptyPeriods(flows, {}, 'year').map(flow => flow.period)).toEqual([
    '2024',
    '2025',
    '2026',
  ]);
});
