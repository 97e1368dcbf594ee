import {formatDate} from '../../domain/dates';
import {formatAmount} from '../../domain/money';
import type {
  Account,
  Cents,
  ImageRole,
  IsoDate,
  RecordFields,
} from '../../domain/records';
import type {PrintFonts} from '../fonts';
import type {PngImage} from '../page';

/** What all checks of one account share. */
export interface CheckTemplate {
  fonts: PrintFonts;
  account: RecordFields<Account>;
  images: Partial<Record<ImageRole, PngImage | null>>;
}

export interface StubSplit {
  /** `null` if the category was deleted. */
  categoryName: string | null;
  amount: Cents;
}

/** What is filled in on one check. `null` and empty values leave their fields blank. */
export interface CheckValues {
  date: IsoDate | null;
  payee: string;
  payeeAddress: readonly string[];
  amount: Cents | null;
  memo: string;
  splits: readonly StubSplit[];
}

export function formatCheckDate(date: IsoDate | null): string {
  return date === null ? '' : formatDate(date, 'MM/DD/YYYY');
}

export function formatStubAmount(amount: Cents | null): string {
  return amount === null ? '' : `$${formatAmount(amount)}`;
}
