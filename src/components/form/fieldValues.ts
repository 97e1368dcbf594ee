import {parseAmountCents} from '../../domain/money';
import type {Cents} from '../../domain/records';

// Text that does not parse becomes NaN, which the schemas reject with the field's own message.

/** Returns `emptyValue` for blank text. */
export function parseAmountField<Empty>(
  text: string,
  emptyValue: Empty,
): Cents | Empty {
  return text.trim() === '' ? emptyValue : (parseAmountCents(text) ?? NaN);
}

/** Returns `emptyValue` for blank text. */
export function parseIntegerField<Empty>(
  text: string,
  emptyValue: Empty,
): number | Empty {
  if (text.trim() === '') {
    return emptyValue;
  }
  return /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
}
