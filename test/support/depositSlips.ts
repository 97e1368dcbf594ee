import type {DepositItem} from '../../src/domain/records';
import type {DepositSlipInput} from '../../src/services/depositSlips';

export function buildDepositItems(amounts: number[]): DepositItem[] {
  return amounts.map(amount => ({label: 'Customer', amount}));
}

export function buildDepositSlip(
  overrides: Partial<DepositSlipInput> & {accountId: string},
): DepositSlipInput {
  return {date: '2027-01-10', cash: 0, items: [], ...overrides};
}
