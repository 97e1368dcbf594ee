import {formatDecimal, parseAmountCents} from './money';
import type {Transaction} from './records';
import {normalizeSearchText} from './text';

/** Returns the text that a register search looks in. The payee is the first line. */
export function buildSearchText({
  payee,
  memo,
  checkNo,
  amount,
}: Transaction): string {
  return [
    normalizeSearchText(payee),
    normalizeSearchText(memo),
    checkNo === null ? '' : `#${checkNo}`,
    `$${formatDecimal(amount)}`,
  ].join('\n');
}

/** Returns the substrings of which a match contains at least one. "$1,205.4" also finds the amount 1205.40. */
export function getSearchTerms(query: string): string[] {
  const text = normalizeSearchText(query);
  if (text === '') {
    return [];
  }
  const amount = parseAmountCents(text);
  return amount === null
    ? [text]
    : [text, `$${formatDecimal(Math.abs(amount))}`];
}
