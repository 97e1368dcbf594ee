/** 1 for money in, −1 for money out, 0 when unknown. */
export type Direction = 1 | -1 | 0;

const CREDIT_WORDS =
  /credit|deposit|refund|income|inflow|received|^(?:c|cr|in|dep|directdep|dslip|int|interest|dividend|\+)$/;
const DEBIT_WORDS = /debit|withdraw|outflow|^(?:dr|db|w|out|-)$/;
// These mean money out only when no word above is present: a "check deposit" is money in.
const PAYMENT_WORDS =
  /\b(?:check|cheque|draft|payment|bill ?pay|purchase|point of sale|pos|atm|fee|charge|expense|sent)s?\b/;

function readDirection(value: string): Direction {
  const words = value
    .normalize('NFKC')
    .toLowerCase()
    .replace(/_/g, ' ')
    .replace(/(?:credit|debit) card (?=\w)/, '');
  const isCredit = CREDIT_WORDS.test(words);
  const isDebit = DEBIT_WORDS.test(words);
  if (/revers|return/.test(words) || (isCredit && isDebit)) {
    return 0;
  }
  if (isCredit) {
    return 1;
  }
  // U.S. Bank puts a check's number in place of its type.
  return isDebit || PAYMENT_WORDS.test(words) || /^\d+$/.test(words) ? -1 : 0;
}

/** True for a value such as "Debit" or "DR". A "Payment" may be one that the user received. */
export function isExplicitDebit(value: string): boolean {
  return /^(?:debit|withdrawal|dr|db)$/i.test(value);
}

/** Returns the direction that each value of a type column states. */
export function readDirections(values: readonly string[]): Direction[] {
  const directions = new Map(
    [...new Set(values)].map(value => [value, readDirection(value)]),
  );
  // "D" is a deposit beside "W", and a debit otherwise.
  const hasWithdrawalLetter = directions.has('W') || directions.has('w');
  for (const letter of ['D', 'd']) {
    directions.set(letter, hasWithdrawalLetter ? 1 : -1);
  }
  return values.map(value => directions.get(value) ?? 0);
}
