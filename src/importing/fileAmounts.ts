import {MAX_AMOUNT} from '../domain/limits';
import type {Cents} from '../domain/records';
import type {UnreadReason} from './fileModel';

export type DecimalSeparator = '.' | ',';

/** An amount's text, taken apart. Its value depends on the file's decimal separator. */
export interface AmountParts {
  /** Digits and separators. */
  digits: string;
  /** How the text states a sign, if it does. `credit` and `debit` are the marks CR and DR. */
  sign: '' | '+' | '-' | 'credit' | 'debit';
  currency: string;
}

const BLANK = /^[$\s]*[-–—]*\s*$/;
const PLAIN = /^(-?)(\d[\d,.]*)$/;
const DECORATED = /^([^\d.,]*)([.,]?\d(?:[\d.,' ]*\d)?\.?)([^\d]*)$/;
const CURRENCY =
  /(?:US|[ACRS]|CA|AU|NZ|HK|MX)?\$|[€£¥₹]|USD|CAD|MXN|EUR|GBP|CHF|AUD|NZD|SGD|HKD|JPY|CNY|INR|BRL|SEK|NOK|DKK|PLN|ZAR/g;
const SIGN_BY_MARKS = new Map<string, AmountParts['sign']>([
  ['', ''],
  ['+', '+'],
  ['-', '-'],
  ['()', '-'],
  ['(-)', '-'],
  // USAA writes a deposit as a negated withdrawal.
  ['--', '+'],
  ['CR', 'credit'],
  ['DR', 'debit'],
  ['DB', 'debit'],
]);

const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^([1-9]\d{0,2}(?:[,' ]\d{3})+|\d*)(?:\.(\d*))?$/,
  ',': /^([1-9]\d{0,2}(?:[.' ]\d{3})+|\d*)(?:,(\d*))?$/,
};
// "1,234" and "1.234" each mean a thousand in one convention and a fraction in the other.
const AMBIGUOUS_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;
// Digits past the cents are padding, or the residue of binary floating point.
const NEGLIGIBLE_FRACTION = /^(?:0*|0{6}\d+|9{6}\d+)$/;

/** Returns the empty string for US dollars, and for text that names no currency. */
export function normalizeCurrency(text: string): string {
  const currency = text.trim().toUpperCase();
  return /^(?:USD?|US ?DOLLARS?|(?:US)?\$|840)$/.test(currency) ? '' : currency;
}

export function splitAmountText(
  amountText: string,
): AmountParts | 'noAmount' | 'invalidAmount' {
  const plain = PLAIN.exec(amountText);
  if (plain) {
    return {digits: plain[2] ?? '', sign: plain[1] ? '-' : '', currency: ''};
  }
  if (BLANK.test(amountText)) {
    return 'noAmount';
  }
  const match = DECORATED.exec(
    amountText
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[−–]/g, '-')
      .replace(/^'/, ''),
  );
  const decoration = `${match?.[1]} ${match?.[3]}`;
  const sign = SIGN_BY_MARKS.get(
    decoration.replace(CURRENCY, '').replace(/\s/g, ''),
  );
  if (!match || sign === undefined) {
    return 'invalidAmount';
  }
  const currencies = (decoration.match(CURRENCY) ?? []).map(normalizeCurrency);
  return {
    digits: match[2] ?? '',
    sign,
    currency: currencies.find(Boolean) ?? '',
  };
}

export type SplitAmount = ReturnType<typeof splitAmountText>;

/** Returns the separator with which more of a file's amounts are valid, or `null` when they do not show it. */
export function detectDecimalSeparator(
  amounts: readonly SplitAmount[],
): DecimalSeparator | null {
  let pointLead = 0;
  for (const amount of amounts) {
    if (typeof amount !== 'string') {
      pointLead +=
        Number(NUMBER_PATTERNS['.'].test(amount.digits)) -
        Number(NUMBER_PATTERNS[','].test(amount.digits));
    }
  }
  if (pointLead === 0) {
    return null;
  }
  return pointLead > 0 ? '.' : ',';
}

/** Returns the signed amount. With no known `separator`, "1,234" is read the US way and "1.234" is refused. */
export function convertToCents(
  amount: SplitAmount,
  separator: DecimalSeparator | null,
): Cents | UnreadReason {
  if (typeof amount === 'string') {
    return amount;
  }
  const {digits, sign} = amount;
  if (!separator && digits.includes('.') && AMBIGUOUS_DIGITS.test(digits)) {
    return 'ambiguousAmount';
  }
  const match = NUMBER_PATTERNS[separator ?? '.'].exec(digits);
  if (!match) {
    return /^\d+[.,]\d\d?$/.test(digits) ? 'ambiguousAmount' : 'invalidAmount';
  }
  const fraction = (match[2] ?? '').padEnd(2, '0');
  const excessDigits = fraction.slice(2);
  if (excessDigits && !NEGLIGIBLE_FRACTION.test(excessDigits)) {
    return AMBIGUOUS_DIGITS.test(digits) ? 'ambiguousAmount' : 'invalidAmount';
  }
  const magnitude =
    Number((match[1] ?? '').replace(/\D/g, '') + fraction.slice(0, 2)) +
    (excessDigits.startsWith('9') ? 1 : 0);
  if (magnitude > MAX_AMOUNT) {
    return 'amountTooLarge';
  }
  return sign === '-' || sign === 'debit' ? negateAmount(magnitude) : magnitude;
}

/** Unlike the unary minus, never returns −0. */
export function negateAmount(amount: Cents): Cents {
  return 0 - amount;
}
