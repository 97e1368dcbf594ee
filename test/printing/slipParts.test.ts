import fc from 'fast-check';
import {calculateDepositTotal} from '../../src/domain/schemas/depositSlipSchema';
import {splitDeposit} from '../../src/printing/depositSlip/slipParts';
import {buildDepositItems} from '../support/depositSlips';

function buildDeposit(cash: number, amounts: number[]) {
  const items = buildDepositItems(amounts);
  return {
    date: '2027-01-10',
    cash,
    items,
    total: calculateDepositTotal({cash, items}),
  };
}

test('a deposit of cash only has one slip', () => {
  expect(splitDeposit(buildDeposit(500, []), 6)).toMatchObject([
    {cash: 500, total: 500},
  ]);
});

test('a full slip has no empty continuation', () => {
  expect(splitDeposit(buildDeposit(0, [100, 200]), 2)).toHaveLength(1);
});

test('each slip totals only its own lines, with the cash on the first', () => {
  expect(splitDeposit(buildDeposit(5, [100, 200, 400]), 2)).toMatchObject([
    {cash: 5, total: 305},
    {cash: 0, total: 400},
  ]);
});

test('the slips hold every check once, and their totals add up to the deposit', () => {
  const amounts = fc.array(fc.integer({min: 1, max: 100_000_000}), {
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(
      fc.nat(),
      amounts,
      fc.integer({min: 1, max: 18}),
      (cash, itemAmounts, checksPerSlip) => {
        const deposit = buildDeposit(cash, itemAmounts);

        const parts = splitDeposit(deposit, checksPerSlip);

        expect(parts.flatMap(part => part.items)).toEqual(deposit.items);
        expect(parts.reduce((total, part) => total + part.total, 0)).toBe(
          deposit.total,
        );
      },
    ),
  );
});
