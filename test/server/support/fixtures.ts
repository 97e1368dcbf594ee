import {buildAccount} from '../../support/builders';
import {DELIVERY_DETAILS} from '../../support/supplies';

export const MONDAY = '2027-01-04T09:00:00.000Z';
export const TUESDAY = '2027-01-05T09:00:00.000Z';
export const UNKNOWN_CODE = '0000-0000-0000-0000-0000';

function defineBuilder(type: string, fields: object) {
  return (overrides = {}) => ({
    type,
    id: `${type}-1`,
    updatedAt: MONDAY,
    deleted: false,
    ...fields,
    ...overrides,
  });
}

export const buildAccountRecord = defineBuilder('account', buildAccount());

export const buildTransactionRecord = defineBuilder('transaction', {
  accountId: 'account-1',
  kind: 'check',
  date: '2027-01-04',
  payee: 'City Water',
  payeeAddress: ['1 Main Street'],
  amount: 10_000,
  memo: '',
  checkNo: 1001,
  state: 'recorded',
  splits: [
    {id: 'split-2', categoryId: 'category-2', amount: 6_000},
    {id: 'split-1', categoryId: 'category-1', amount: 4_000},
  ],
  printQueued: true,
  printedAt: null,
  createdAt: MONDAY,
  reconciledAt: null,
  bankTransactionId: null,
});

export const buildCategoryRecord = defineBuilder('category', {
  name: 'Utilities',
  kind: 'expense',
  icon: 'bolt',
  color: '#1976d2',
});

export const buildFavoriteRecord = defineBuilder('favorite', {
  accountId: 'account-1',
  kind: 'check',
  payee: 'City Water',
  payeeAddress: [],
  amount: null,
  memo: 'Water',
  splits: [{categoryId: 'category-1', amount: null}],
});

export const buildDepositSlipRecord = defineBuilder('depositSlip', {
  accountId: 'account-1',
  date: '2027-01-04',
  cash: 500,
  items: [{label: 'Check 88', amount: 1_500}],
  total: 2_000,
  transactionId: null,
});

export const buildImageRecord = defineBuilder('imageAsset', {
  role: 'signature',
  pngBase64: 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAAB',
  width: 1,
  height: 1,
});

export function buildRecordOfEachType() {
  return [
    buildTransactionRecord(),
    buildImageRecord(),
    buildAccountRecord(),
    buildDepositSlipRecord(),
    buildCategoryRecord(),
    buildFavoriteRecord(),
  ];
}

export function buildCategoryRecords(count: number, idPrefix = 'category') {
  return Array.from({length: count}, (_, index) =>
    buildCategoryRecord({id: `${idPrefix}-${index}`}),
  );
}

export function buildBackupFile(overrides = {}) {
  return JSON.stringify({
    schemaVersion: 2,
    edition: 'Checkwright 1.0.0 (iOS)',
    createdAt: MONDAY,
    accounts: [buildAccountRecord()],
    ...overrides,
  });
}

export function buildOrderRequest(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    items: [
      {sku: 'paper-business-3', qty: 2},
      {sku: 'envelopes-business', qty: 1},
    ],
    ...DELIVERY_DETAILS,
    ...overrides,
  };
}
