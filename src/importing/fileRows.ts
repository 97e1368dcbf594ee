import {
  MAX_ADDRESS_LINE_COUNT,
  MAX_MEMO_LENGTH,
  MAX_NAME_LENGTH,
  MAX_SPLIT_COUNT,
} from '../domain/limits';
import {sumAmounts} from '../domain/money';
import type {Cents, IsoDate} from '../domain/records';
import {sanitizeText} from '../domain/schemas/fieldSchemas';
import type {FileRow, FileSplit, RowWarning, UnreadRow} from './fileModel';
import type {RawRow} from './rawRow';

// A spreadsheet may have turned 1042 into "1,042" or "1042.0". Banks mark a gap in the sequence with "*".
const CHECK_NO_PATTERN = /^#?\s*0*([1-9]\d{0,8})(?:\.0+)?\s*\*?$/;
const THOUSANDS_SEPARATOR = /(\d)[,.\s](?=\d{3}(?!\d))/g;
const NO_CATEGORY_PATTERN = /^(?:uncategori[sz]ed|category pending|-*)$/i;
const CLEAN_TEXT_PATTERN = /^(?:[!-~]+(?: [!-~]+)*)?$/;
const MAX_EXCERPT_LENGTH = 80;

/** Returns `text` as one storable line of at most `maxLength` characters. */
export function fitText(text: string, maxLength: number): string {
  if (text.length <= maxLength && CLEAN_TEXT_PATTERN.test(text)) {
    return text;
  }
  // The second pass removes half of a surrogate pair that the cut may leave.
  return sanitizeText(sanitizeText(text).slice(0, maxLength));
}

function isTooLong(text: string, maxLength: number): boolean {
  return text.length > maxLength && sanitizeText(text).length > maxLength;
}

export function parseCheckNo(text: string): number | null {
  const match = CHECK_NO_PATTERN.exec(text.replace(THOUSANDS_SEPARATOR, '$1'));
  return match ? Number(match[1]) : null;
}

/** Joins the distinct, non-empty parts of a memo. */
export function joinMemoParts(parts: readonly string[]): string {
  return [...new Set(parts)].filter(Boolean).join('; ');
}

/** Returns the splits as the register stores them, or the reason why it cannot. */
function buildSplits(raw: RawRow, amount: Cents): FileSplit[] | RowWarning {
  if (!raw.splits?.length) {
    const categoryName = fitText(raw.categoryName ?? '', MAX_NAME_LENGTH);
    return NO_CATEGORY_PATTERN.test(categoryName) || amount === 0
      ? []
      : [{categoryName, amount: Math.abs(amount)}];
  }
  const splits = raw.splits
    .map(split => ({
      categoryName: fitText(split.categoryName, MAX_NAME_LENGTH),
      amount: (split.amount ?? NaN) * Math.sign(amount),
    }))
    .filter(split => split.amount !== 0);
  if (sumAmounts(splits) !== Math.abs(amount)) {
    return 'splitSum';
  }
  if (splits.length > MAX_SPLIT_COUNT || splits.some(s => s.amount < 0)) {
    return 'splitsUnsupported';
  }
  return splits.some(split => split.categoryName !== '') ? splits : [];
}

/** Splits that the register cannot hold move to the memo, so that their figures are not lost. */
export function buildFileRow(
  raw: RawRow,
  date: IsoDate,
  amount: Cents,
): FileRow {
  const splits = buildSplits(raw, amount);
  const hasSplitWarning = typeof splits === 'string';
  const memo = hasSplitWarning
    ? [
        raw.memo,
        ...(raw.splits ?? []).map(
          split => `${split.categoryName} ${split.amountText}`,
        ),
      ]
        .filter(Boolean)
        .join('; ')
    : raw.memo;
  const textWarning =
    isTooLong(raw.payee, MAX_NAME_LENGTH) || isTooLong(memo, MAX_MEMO_LENGTH)
      ? 'textShortened'
      : null;
  return {
    position: raw.position,
    date,
    amount,
    payee: fitText(raw.payee, MAX_NAME_LENGTH),
    payeeAddress: (raw.payeeAddress ?? [])
      .map(line => fitText(line, MAX_NAME_LENGTH))
      .filter(Boolean)
      .slice(0, MAX_ADDRESS_LINE_COUNT),
    memo: fitText(memo, MAX_MEMO_LENGTH),
    checkNo: raw.checkNoText ? parseCheckNo(raw.checkNoText) : null,
    kind: raw.kind ?? null,
    bankId: raw.bankId ?? '',
    status: raw.status,
    splits: hasSplitWarning ? [] : splits,
    warning: hasSplitWarning ? splits : textWarning,
  };
}

/** Call only for a row that lacks a valid date or a valid amount. */
export function buildUnreadRow(raw: RawRow): UnreadRow {
  const dateReason = raw.dateText === '' ? 'noDate' : 'invalidDate';
  return {
    position: raw.position,
    accountName: raw.accountName,
    reason: typeof raw.amount === 'string' ? raw.amount : dateReason,
    dateText: fitText(raw.dateText, MAX_EXCERPT_LENGTH),
    amountText: fitText(raw.amountText, MAX_EXCERPT_LENGTH),
    payee: fitText(raw.payee, MAX_EXCERPT_LENGTH),
  };
}
