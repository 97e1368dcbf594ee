import {DEFAULT_CATEGORIES} from '../../src/domain/categories';
import type {AccountInput} from '../../src/services/accounts';
import type {TransactionInput} from '../../src/services/transactions';

export function buildAccount(
  overrides: Partial<AccountInput> = {},
): AccountInput {
  return {
    name: 'Checking',
    kind: 'business',
    ownerLine1: 'Example Studio LLC',
    ownerLine2: '',
    address: ['100 Example Street', 'Springfield, IL 62701'],
    bankName: 'Example Bank',
    bankAddress: [],
    routing: '123456780',
    fractionalRouting: '',
    depositRouting: '',
    accountNo: '9876543210',
    nextCheckNo: 1001,
    size: 'business',
    format: 'standard',
    perPage: 3,
    micrOrder: null,
    logoId: null,
    bankLogoId: null,
    signatureId: null,
    printCopy: false,
    openingBalance: 0,
    ...overrides,
  };
}

type TransactionOverrides = Partial<TransactionInput> & {accountId: string};

export function buildCheck(overrides: TransactionOverrides): TransactionInput {
  return {
    kind: 'check',
    date: '2027-01-10',
    payee: 'City Water',
    payeeAddress: [],
    amount: 2_500,
    memo: '',
    checkNo: null,
    printQueued: true,
    splits: [],
    ...overrides,
  };
}

export function buildWithdrawal(
  overrides: TransactionOverrides,
): TransactionInput {
  return buildCheck({kind: 'withdrawal', payee: 'Corner Market', ...overrides});
}

export function buildDeposit(
  overrides: TransactionOverrides,
): TransactionInput {
  return buildCheck({kind: 'deposit', payee: 'Payroll', ...overrides});
}

export function getDefaultCategoryId(name: string): string {
  const category = DEFAULT_CATEGORIES.find(
    candidate => candidate.name === name,
  );
  if (!category) {
    throw new Error(`No default category is named ${name}`);
  }
  return category.id;
}
