import type {Cents} from './records';

// Commas must separate groups of three digits: "12,50" could be 12.50 or 1,250, so it is refused.
const AMOUNT_PATTERN =
  /^([-−+]?)\s*\$?\s*([-−]?)([1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.(\d{0,2}))?$/;

/** Parses typed or pasted dollars, such as "1,205.4", "$12", ".5" or "-3". Returns `null` for other text. */
export function parseAmountCents(text: string): Cents | null {
  const match = AMOUNT_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, leadingSign = '', innerSign = '', dollars = '', cents = ''] = match;
  if (dollars + cents === '' || (leadingSign && innerSign)) {
    return null;
  }
  const magnitude = Number(dollars.replace(/,/g, '') + cents.padEnd(2, '0'));
  if (!Number.isSafeInteger(magnitude)) {
    return null;
  }
  const isNegative = magnitude > 0 && /[-−]/.test(leadingSign + innerSign);
  return isNegative ? -magnitude : magnitude;
}

/** Formats -120540 as "-1205.40". */
export function formatDecimal(amount: Cents): string {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  return `${amount < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Formats -120540 as "-1,205.40". */
export function formatAmount(amount: Cents): string {
  return formatDecimal(amount).replace(/\B(?=(\d{3})+\.)/g, ',');
}

/** Formats -120540 as "−$1,205.40". */
export function formatCurrency(amount: Cents): string {
  return `${amount < 0 ? '−' : ''}$${formatAmount(Math.abs(amount))}`;
}

/** Formats 120540 as "+$1,205.40". */
export function formatSignedCurrency(amount: Cents): string {
  return `${amount > 0 ? '+' : ''}${formatCurrency(amount)}`;
}

export function sumAmounts(items: readonly {amount: Cents}[]): Cents {
  return items.reduce((total, item) => total + item.amount, 0);
}
