import type {Cents} from '../domain/records';
import type {FileRow, ImportFile, UnreadReason} from './fileModel';

export interface RawSplit {
  categoryName: string;
  /** Signed like the transaction's amount; `null` when `amountText` is not an amount. */
  amount: Cents | null;
  amountText: string;
}

/** A transaction as a format reader found it, before the checks that all formats share. */
export interface RawRow
  extends
    Pick<FileRow, 'position' | 'payee' | 'memo' | 'status'>,
    Partial<Pick<FileRow, 'payeeAddress' | 'kind' | 'bankId'>> {
  accountName: string;
  currency: string;
  dateText: string;
  amountText: string;
  /** The signed amount, or the reason why the row has none. */
  amount: Cents | UnreadReason;
  checkNoText: string;
  /** The category of the whole amount, when there are no `splits`. */
  categoryName?: string;
  splits?: RawSplit[];
}

export interface RawFile extends Pick<
  ImportFile,
  'format' | 'layoutKey' | 'csvLayout'
> {
  rows: RawRow[];
}
