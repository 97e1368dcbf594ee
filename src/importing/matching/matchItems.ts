import type {IsoDate, Transaction} from '../../domain/records';
import {normalizeSearchText} from '../../domain/text';
import type {FileRow} from '../fileModel';
import {hashText, parseLinks, type BankLink} from './bankLinks';
import type {Dated} from './pairByDay';

/** The fields of a transaction that matching reads or changes. */
export type RegisterEntry = Pick<
  Transaction,
  | 'id'
  | 'kind'
  | 'date'
  | 'payee'
  | 'amount'
  | 'checkNo'
  | 'state'
  | 'printQueued'
  | 'updatedAt'
  | 'bankTransactionId'
>;

export interface RowItem extends Dated {
  row: FileRow;
  link: BankLink;
}

export interface EntryItem extends Dated {
  entry: RegisterEntry;
  /** Signed, also when the entry is void. */
  amount: number;
  /** The entry's link from the same source as the file. When there is one, `day` is its date. */
  link: BankLink | undefined;
  /** The entry's latest link from any source. */
  latestLink: BankLink | undefined;
}

const MILLISECONDS_PER_DAY = 86_400_000;

// Bank of America and others have no check number column, and describe a check as "Check 1042".
const CHECK_DESCRIPTION =
  /^(?:check|cheque|chk|(?:share )?draft)(?: (?:paid|no\.?|number))?[ :#]*0*([1-9]\d{0,8})(?= |$)/i;
// The fee for a returned check carries that check's number.
const CHECK_FEE_DESCRIPTION = /\b(?:returned|nsf|overdraft|stop pay).*\bfee\b/i;
// Some banks number the rows of each download from 1.
const COUNTER_ID = /^\d{0,3}$/;

export function getDay(date: IsoDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

/** Returns the number of the user's check that `row` pays, if it pays one. */
function findPaidCheckNo(row: FileRow): number | null {
  if (row.amount > 0) {
    return null;
  }
  if (row.kind) {
    return row.kind === 'check' ? row.checkNo : null;
  }
  if (row.checkNo !== null) {
    return CHECK_FEE_DESCRIPTION.test(row.payee) ? null : row.checkNo;
  }
  const match = CHECK_DESCRIPTION.exec(row.payee);
  return match ? Number(match[1]) : null;
}

/** Returns a function that links one of `rows` to `source`. An id that occurs twice in the file identifies nothing. */
export function createRowItemBuilder(
  rows: readonly FileRow[],
  source: string,
): (row: FileRow) => RowItem {
  const idCounts = new Map<string, number>();
  for (const {bankId} of rows) {
    idCounts.set(bankId, (idCounts.get(bankId) ?? 0) + 1);
  }
  return row => {
    const isIdReliable =
      idCounts.get(row.bankId) === 1 && !COUNTER_ID.test(row.bankId);
    return {
      row,
      day: getDay(row.date),
      link: {
        source,
        date: row.date,
        amount: row.amount,
        checkNo: findPaidCheckNo(row),
        payeeHash: hashText(normalizeSearchText(row.payee || row.memo)),
        idHash: isIdReliable ? hashText(row.bankId) : '',
      },
    };
  };
}

export function buildEntryItem(
  entry: RegisterEntry,
  source: string,
): EntryItem {
  const links = parseLinks(entry.bankTransactionId);
  const link = links.find(candidate => candidate.source === source);
  return {
    entry,
    amount: entry.kind === 'deposit' ? entry.amount : -entry.amount,
    day: getDay(link?.date ?? entry.date),
    link,
    latestLink: links[0],
  };
}
