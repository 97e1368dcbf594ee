import type {ColumnRole} from '../fileModel';

/** `balance` is recognized only so that it is never taken for the amount. */
export type NamedRole = ColumnRole | 'balance';

// Patterns apply to normalized names. Within a role, an earlier pattern is preferred.
const NAME_PATTERNS: Record<NamedRole, RegExp[]> = {
  date: [
    /^(?:trans(?:action)?|txn)?date$/,
    /^post(?:ed|ing)?(?:on|date)$/,
    /^date|date$/,
    /^(?:posted|timestamp)$/,
  ],
  payee: [
    /^payee(?:name)?$/,
    /^(?:transaction|full)?desc(?:ription)?$/,
    /^(?:merchant|vendor|counterparty)?name$|^(?:merchant|vendor|counterparty|paidto)$/,
    /description|payee|^(?:narrative|particulars|(?:transaction)?details|memo)$/,
  ],
  amount: [
    /^(?:trans(?:action)?|txn|signed)?(?:amount|amt)$/,
    /^net(?:amount)?$/,
    /^(?!.*(?:balance|orig|foreign|instructed|fee|tax|tip|debit|credit|withdraw|deposit|amountin$|amountout$)).*amount/,
    /^(?:gross|value|total|sum|debitcredit|creditdebit)$/,
  ],
  debit: [
    /^(?:amount)?(?:debit(?:ed)?s?|withdrawals?|withdrawn|payments?|checks|charges?|expenses?|outflows?|(?:money|paid|funds|cash)?out|spent|subtractions|dr){1,3}(?:amount|amt)?$/,
  ],
  credit: [
    /^(?:amount)?(?:credit(?:ed)?s?|deposit(?:ed)?s?|income|inflows?|(?:money|paid|funds|cash)?in|received|additions|cr){1,3}(?:amount|amt)?$/,
  ],
  direction: [
    /debit(?:or)?credit|credit(?:or)?debit|^(?:drcr|crdr|dc|cd|direction|inout)$/,
    /^(?:trans(?:action)?|txn)?(?:type|kind)$/,
    /^(?:transaction|details)$|type$/,
  ],
  checkNo: [
    /^(?:check|cheque|chk|ck|draft)(?:orslip|serial|ref)?(?:no|num|number|nbr)?$/,
    /^(?:serial(?:no|num|number)?|num|number)$/,
  ],
  memo: [
    /^memo$/,
    /^(?:notes?|comments?|remarks?)$/,
    /^(?:original|extended)description$|^description$/,
  ],
  category: [/^(?:transaction)?category(?:name)?$|^categories$/],
  account: [
    /^account(?:name|nickname)?$/,
    /^(?:account|acct)(?:no|num|number|id)$/,
  ],
  status: [/^(?:(?:transaction|posting)?status|state|cleared|clr|reconciled)$/],
  currency: [/^currency(?:code)?$/],
  bankId: [
    /^(?:fitid|(?:transaction|txn|unique)?id|transaction(?:no|number))$/,
  ],
  balance: [/balance|bal$/],
};

const CURRENCY_IN_NAME =
  /[([]\s*([A-Z]{3}|[$€£¥])\s*[)\]]|\s(USD|CAD|EUR|GBP|AUD)$/i;

export function findCurrencyInName(name: string): string {
  const match = CURRENCY_IN_NAME.exec(name);
  const currency = match?.[1] ?? match?.[2] ?? '';
  return /^(?:out|net)$/i.test(currency) ? '' : currency;
}

/** Turns "Check #" into "checkno" and "Amount (USD)" into "amount". */
export function normalizeColumnName(name: string): string {
  return (findCurrencyInName(name) ? name.replace(CURRENCY_IN_NAME, '') : name)
    .toLowerCase()
    .replace(/#/g, 'no')
    .replace(/\band\b|[^a-z\u00c0-\uffff]/g, '');
}

/** Returns the indexes of the columns whose normalized name suits `role`, the most suitable first. */
export function listNamedColumns(
  normalizedNames: readonly string[],
  role: NamedRole,
): number[] {
  return NAME_PATTERNS[role].flatMap(pattern =>
    normalizedNames.flatMap((name, index) =>
      pattern.test(name) ? [index] : [],
    ),
  );
}

const ALL_NAME_PATTERNS = Object.values(NAME_PATTERNS).flat();

export function isKnownColumnName(normalizedName: string): boolean {
  return ALL_NAME_PATTERNS.some(pattern => pattern.test(normalizedName));
}

/** Returns how many of `cells` read as the name of a column. A name has no more than one digit. */
export function countNamedRoles(cells: readonly string[]): number {
  return cells.filter(
    cell =>
      !/\d.*\d/.test(cell) && isKnownColumnName(normalizeColumnName(cell)),
  ).length;
}
