import type {RecordByType, RecordType} from './records';

/** How a database stores a field. Text and integers are scalars; a list is JSON. */
export type FieldType = 'text' | 'integer' | 'boolean' | 'list';

const BASE_FIELDS = {
  id: 'text',
  updatedAt: 'text',
  deleted: 'boolean',
} as const;

/** Every field of every record type, in a fixed order. */
export const RECORD_FIELDS: {
  [Type in RecordType]: Record<keyof RecordByType[Type], FieldType>;
} = {
  imageAsset: {
    ...BASE_FIELDS,
    role: 'text',
    width: 'integer',
    height: 'integer',
    pngBase64: 'text',
  },
  category: {
    ...BASE_FIELDS,
    name: 'text',
    kind: 'text',
    icon: 'text',
    color: 'text',
  },
  account: {
    ...BASE_FIELDS,
    name: 'text',
    kind: 'text',
    ownerLine1: 'text',
    ownerLine2: 'text',
    address: 'list',
    bankName: 'text',
    bankAddress: 'list',
    routing: 'text',
    fractionalRouting: 'text',
    depositRouting: 'text',
    accountNo: 'text',
    nextCheckNo: 'integer',
    size: 'text',
    format: 'text',
    perPage: 'integer',
    micrOrder: 'text',
    logoId: 'text',
    bankLogoId: 'text',
    signatureId: 'text',
    printCopy: 'boolean',
    openingBalance: 'integer',
  },
  transaction: {
    ...BASE_FIELDS,
    accountId: 'text',
    kind: 'text',
    date: 'text',
    payee: 'text',
    payeeAddress: 'list',
    amount: 'integer',
    memo: 'text',
    checkNo: 'integer',
    state: 'text',
    splits: 'list',
    printQueued: 'boolean',
    printedAt: 'text',
    createdAt: 'text',
    reconciledAt: 'text',
    bankTransactionId: 'text',
  },
  favorite: {
    ...BASE_FIELDS,
    accountId: 'text',
    kind: 'text',
    payee: 'text',
    payeeAddress: 'list',
    amount: 'integer',
    memo: 'text',
    splits: 'list',
  },
  depositSlip: {
    ...BASE_FIELDS,
    accountId: 'text',
    date: 'text',
    cash: 'integer',
    items: 'list',
    total: 'integer',
    transactionId: 'text',
  },
};
