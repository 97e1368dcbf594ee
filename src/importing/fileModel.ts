import type {Cents, IsoDate, TransactionKind} from '../domain/records';

export type FileFormat = 'ofx' | 'qif' | 'csv';
export type DateOrder = 'monthFirst' | 'dayFirst';

export type RowStatus =
  'uncleared' | 'cleared' | 'reconciled' | 'pending' | 'void';

/** How a row had to differ from the file in order to fit the register. */
export type RowWarning = 'splitSum' | 'splitsUnsupported' | 'textShortened';

export type UnreadReason =
  | 'noDate'
  | 'invalidDate'
  | 'noAmount'
  | 'invalidAmount'
  | 'ambiguousAmount'
  | 'amountTooLarge'
  | 'debitAndCredit'
  | 'unknownDirection'
  | 'extraCells'
  | 'outsideTable'
  | 'balanceRow'
  | 'mergedRecords'
  | 'incomplete'
  | 'investment';

export interface FileSplit {
  /** Empty for a split with no category. */
  categoryName: string;
  amount: Cents;
}

/** A transaction of the file. Its text is sanitized and within the register's limits. */
export interface FileRow {
  /** From 1: the row of a CSV file, the line of a QIF file, or the transaction of an OFX file. */
  position: number;
  date: IsoDate;
  /** Positive for money in, negative for money out. */
  amount: Cents;
  payee: string;
  payeeAddress: string[];
  memo: string;
  checkNo: number | null;
  /** Only our own export states the kind. */
  kind: TransactionKind | null;
  /** Empty when the file gives none. */
  bankId: string;
  status: RowStatus;
  /** Empty, or positive amounts that sum to the magnitude of `amount`. */
  splits: FileSplit[];
  warning: RowWarning | null;
}

export interface UnreadRow {
  position: number;
  accountName: string;
  reason: UnreadReason;
  dateText: string;
  amountText: string;
  payee: string;
}

/** The rows of one account in one currency. */
export interface FileAccount {
  /** Empty when the file names no account. */
  name: string;
  /** An ISO code or a symbol; empty for US dollars. */
  currency: string;
  rows: FileRow[];
}

export interface DateReading {
  order: DateOrder;
  /** True when the dates are equally valid in the other order. */
  isAmbiguous: boolean;
  /** A date as the file spells it, and how it was read. `date` is `null` if it is invalid in this order. */
  example: {text: string; date: IsoDate | null};
}

export const COLUMN_ROLES = [
  'date',
  'payee',
  'amount',
  'debit',
  'credit',
  'direction',
  'checkNo',
  'memo',
  'category',
  'account',
  'status',
  'currency',
  'bankId',
] as const;

export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** The column index of each role that the file has. */
export type CsvColumns = Partial<Record<ColumnRole, number>>;

export interface CsvMapping {
  columns: CsvColumns;
  /** True when the amount column shows money out as positive, as card statements do. */
  isSignInverted: boolean;
}

export interface CsvLayout {
  /** One for each column. `name` is empty in a file with no header. */
  columns: {name: string; example: string}[];
  mapping: CsvMapping;
  /** True when the date or amount column was chosen by its contents rather than by its name. */
  isGuessed: boolean;
}

export interface ImportFile {
  format: FileFormat;
  /** Equal for the files that one bank or program exports in one format. */
  layoutKey: string;
  accounts: FileAccount[];
  unreadRows: UnreadRow[];
  /** `null` when no date depends on the order of month and day. */
  dateReading: DateReading | null;
  /** `null` for OFX, QIF and our own export. */
  csvLayout: CsvLayout | null;
}

/** The user's corrections to how files of one layout are read. */
export interface LayoutSettings {
  mapping?: CsvMapping;
  /** Applies only to a file whose dates are valid in both orders. */
  dateOrder?: DateOrder;
}

export interface ReadOptions {
  settingsByLayout?: Record<string, LayoutSettings>;
  /** Overrides what the file's dates show. */
  dateOrder?: DateOrder;
  onProgress?: (fraction: number) => void;
}
