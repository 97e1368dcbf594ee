/** An integer number of US cents. */
export type Cents = number;
/** A calendar date as `YYYY-MM-DD`, with no time zone. */
export type IsoDate = string;
/** A UTC instant in the format of `Date.toISOString()`, so string order is time order. */
export type Timestamp = string;

export const ACCOUNT_KINDS = ['personal', 'business'] as const;
export const CHECK_SIZES = ['personal', 'business'] as const;
export const CHECK_FORMATS = [
  'standard',
  'preprinted',
  'preprintedLined',
] as const;
export const CHECKS_PER_PAGE = [3, 1] as const;
export const MICR_ORDERS = ['serialFirst', 'serialLast'] as const;
export const TRANSACTION_KINDS = ['check', 'withdrawal', 'deposit'] as const;
export const TRANSACTION_STATES = [
  'draft',
  'recorded',
  'printed',
  'cleared',
  'void',
] as const;
export const CATEGORY_KINDS = ['expense', 'income'] as const;
export const IMAGE_ROLES = ['logo', 'bankLogo', 'signature'] as const;

export type AccountKind = (typeof ACCOUNT_KINDS)[number];
export type CheckSize = (typeof CHECK_SIZES)[number];
export type CheckFormat = (typeof CHECK_FORMATS)[number];
export type ChecksPerPage = (typeof CHECKS_PER_PAGE)[number];
export type MicrOrder = (typeof MICR_ORDERS)[number];
export type TransactionKind = (typeof TRANSACTION_KINDS)[number];
export type TransactionState = (typeof TRANSACTION_STATES)[number];
export type CategoryKind = (typeof CATEGORY_KINDS)[number];
export type ImageRole = (typeof IMAGE_ROLES)[number];

/** In every record, absent text is `''`, an absent list is `[]`, and any other absent value is `null`. */
export interface BaseRecord {
  id: string;
  updatedAt: Timestamp;
  deleted: boolean;
}

export interface Account extends BaseRecord {
  name: string;
  kind: AccountKind;
  ownerLine1: string;
  ownerLine2: string;
  address: string[];
  bankName: string;
  bankAddress: string[];
  routing: string;
  fractionalRouting: string;
  depositRouting: string;
  accountNo: string;
  nextCheckNo: number;
  size: CheckSize;
  format: CheckFormat;
  perPage: ChecksPerPage;
  /** Applies to personal size only; `null` until the user has chosen. */
  micrOrder: MicrOrder | null;
  logoId: string | null;
  bankLogoId: string | null;
  signatureId: string | null;
  printCopy: boolean;
  openingBalance: Cents;
}

export interface Split {
  id: string;
  categoryId: string;
  amount: Cents;
}

export interface Transaction extends BaseRecord {
  accountId: string;
  kind: TransactionKind;
  date: IsoDate;
  payee: string;
  payeeAddress: string[];
  /** Always positive; `kind` gives the sign. */
  amount: Cents;
  memo: string;
  checkNo: number | null;
  state: TransactionState;
  /** Empty for an uncategorized transaction; otherwise the amounts sum to `amount`. */
  splits: Split[];
  /** False for a check that was written by hand or imported. */
  printQueued: boolean;
  /** Never reset to `null`. The checks of one print job share the value. */
  printedAt: Timestamp | null;
  /** Orders the transactions of one date. */
  createdAt: Timestamp;
  reconciledAt: Timestamp | null;
  bankTransactionId: string | null;
}

export interface Category extends BaseRecord {
  name: string;
  kind: CategoryKind;
  /** A Material icon name. */
  icon: string;
  /** `#rrggbb`. */
  color: string;
}

export interface FavoriteSplit {
  categoryId: string;
  /** `null` only when the favorite has no amount. */
  amount: Cents | null;
}

export interface Favorite extends BaseRecord {
  accountId: string;
  kind: TransactionKind;
  payee: string;
  payeeAddress: string[];
  amount: Cents | null;
  memo: string;
  splits: FavoriteSplit[];
}

export interface DepositItem {
  label: string;
  amount: Cents;
}

export interface DepositSlip extends BaseRecord {
  accountId: string;
  date: IsoDate;
  cash: Cents;
  items: DepositItem[];
  total: Cents;
  /** The register's deposit, once the slip has been recorded. */
  transactionId: string | null;
}

export interface ImageAsset extends BaseRecord {
  role: ImageRole;
  /** Empty in a deleted record, so that a removed signature is not retained. */
  pngBase64: string;
  width: number;
  height: number;
}

export interface RecordByType {
  imageAsset: ImageAsset;
  category: Category;
  account: Account;
  transaction: Transaction;
  favorite: Favorite;
  depositSlip: DepositSlip;
}

export type RecordType = keyof RecordByType;

/** In dependency order: a type refers only to types listed before it. */
export const RECORD_TYPES: readonly RecordType[] = [
  'imageAsset',
  'category',
  'account',
  'transaction',
  'favorite',
  'depositSlip',
];

export type RecordCollections = {[Type in RecordType]: RecordByType[Type][]};

/** The fields of a record that the user edits. */
export type RecordFields<Stored extends BaseRecord> = Omit<
  Stored,
  keyof BaseRecord
>;
