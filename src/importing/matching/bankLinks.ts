import type {Cents, IsoDate} from '../../domain/records';

/**
 * What a file said about a transaction when it was imported or matched. A transaction's
 * `bankTransactionId` holds its links, so a row is recognized again however the user edits the entry.
 */
export interface BankLink {
  /** A hash of the file's layout key. */
  source: string;
  date: IsoDate;
  /** Signed. */
  amount: Cents;
  checkNo: number | null;
  payeeHash: string;
  /** Empty where the bank's id is absent or unreliable. */
  idHash: string;
}

// Five links of at most 57 characters fit the 300 that `transactionSchema` allows.
const MAX_LINK_COUNT = 5;
const LINK_PATTERN =
  /^(\w{1,7}):(\d{4}-\d\d-\d\d):(-?\d{1,11}):(\d{0,9}):(\w{1,7}):(\w{0,7})$/;

// The product of the two stays below 2^53, so the arithmetic is exact.
const HASH_MODULUS = 68_719_476_731;
const HASH_MULTIPLIER = 65_599;

/** Returns at most 7 base-36 digits. The algorithm is part of the stored format. */
export function hashText(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * HASH_MULTIPLIER + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash.toString(36);
}

export function formatLink(link: BankLink): string {
  return `${link.source}:${link.date}:${link.amount}:${link.checkNo ?? ''}:${link.payeeHash}:${link.idHash}`;
}

/** Returns the links in `bankTransactionId`, the latest first. */
export function parseLinks(bankTransactionId: string | null): BankLink[] {
  return (bankTransactionId?.split(' ') ?? []).flatMap(text => {
    const match = LINK_PATTERN.exec(text);
    if (!match) {
      return [];
    }
    const [
      ,
      source = '',
      date = '',
      amount,
      checkNo,
      payeeHash = '',
      idHash = '',
    ] = match;
    return {
      source,
      date,
      amount: Number(amount),
      checkNo: checkNo ? Number(checkNo) : null,
      payeeHash,
      idHash,
    };
  });
}

/** Returns `bankTransactionId` with `link` in place of any earlier link from the same source. */
export function addLink(
  bankTransactionId: string | null,
  link: BankLink,
): string {
  const otherLinks = parseLinks(bankTransactionId).filter(
    ({source}) => source !== link.source,
  );
  return [link, ...otherLinks]
    .slice(0, MAX_LINK_COUNT)
    .map(formatLink)
    .join(' ');
}
