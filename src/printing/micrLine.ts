import {AppError} from '../domain/AppError';
import type {Account, Cents, MicrOrder} from '../domain/records';
import {BLACK, convertInches, type TextElement} from './page';
import type {ItemSize} from './stockGeometry';

// Positions are numbered from the item's right edge. Banks read the routing number at 43–33 and the on-us field
// at 32–14, and add the amount at 12–1.
const TRANSIT_START_POSITION = 43;
const LAST_ON_US_POSITION = 14;
/** The leftmost position on a 6 in check. */
const PERSONAL_START_POSITION = 44;

/** The font's em is one position, so this is also its size. */
export const MICR_PITCH = convertInches(0.125);
const RIGHT_MARGIN = convertInches(0.3125);
const BASELINE_HEIGHT = convertInches(0.25);

/** The ten digits of the amount field, which the bank of first deposit encodes. */
export const MAX_MICR_AMOUNT: Cents = 9_999_999_999;

export interface MicrLine {
  text: string;
  /** The position of the first character. */
  startPosition: number;
}

export interface MicrNumbers extends Pick<Account, 'routing' | 'accountNo'> {
  checkNo: number;
}

type MicrAccount = Pick<
  Account,
  'routing' | 'accountNo' | 'size' | 'micrOrder'
>;

function selectFittingLine(
  startPosition: number,
  candidates: string[],
): MicrLine | null {
  const text = candidates.find(
    candidate => startPosition - candidate.length + 1 >= LAST_ON_US_POSITION,
  );
  return text === undefined ? null : {text, startPosition};
}

/** Returns the line of a personal-size check, omitting blanks as needed, or `null` if it is too long. */
export function findPersonalMicrLine(
  {routing, accountNo, checkNo}: MicrNumbers,
  order: MicrOrder,
): MicrLine | null {
  return order === 'serialFirst'
    ? selectFittingLine(PERSONAL_START_POSITION, [
        `⑈0${checkNo}⑈ ⑆${routing}⑆ ${accountNo}⑈`,
        `⑈0${checkNo}⑈ ⑆${routing}⑆${accountNo}⑈`,
        `⑈0${checkNo}⑈⑆${routing}⑆${accountNo}⑈`,
      ])
    : selectFittingLine(TRANSIT_START_POSITION, [
        `⑆${routing}⑆ ${accountNo}⑈ 0${checkNo}`,
        `⑆${routing}⑆ ${accountNo}⑈0${checkNo}`,
        `⑆${routing}⑆${accountNo}⑈0${checkNo}`,
      ]);
}

/** Returns `null` if a personal-size account has no `micrOrder`, or its line is too long. */
export function findCheckMicrLine(
  {routing, accountNo, size, micrOrder}: MicrAccount,
  checkNo: number,
): MicrLine | null {
  if (size === 'personal') {
    return (
      micrOrder &&
      findPersonalMicrLine({routing, accountNo, checkNo}, micrOrder)
    );
  }
  const auxiliaryField = `⑈0${checkNo}⑈ `;
  return {
    text: `${auxiliaryField}⑆${routing}⑆ ${accountNo}⑈`,
    startPosition: TRANSIT_START_POSITION + auxiliaryField.length,
  };
}

/** Throws where `findCheckMicrLine` returns `null`. The line is never truncated, scaled or condensed. */
export function getCheckMicrLine(
  account: MicrAccount,
  checkNo: number,
): MicrLine {
  const line = findCheckMicrLine(account, checkNo);
  if (line) {
    return line;
  }
  if (account.micrOrder === null) {
    throw new AppError(
      'printing.errors.micrOrderMissing',
      'micrOrder is null on a personal-size account',
    );
  }
  // `serialLast` holds more digits than `serialFirst`.
  const fitsOtherOrder =
    findPersonalMicrLine({...account, checkNo}, 'serialLast') !== null;
  throw new AppError(
    fitsOtherOrder
      ? 'printing.errors.micrTooLongForOrder'
      : 'printing.errors.micrTooLongForSize',
    `The MICR line in order ${account.micrOrder} extends past position ${LAST_ON_US_POSITION}`,
    {checkNo},
  );
}

/** It fits both sizes with any account number. */
export function getDepositMicrLine({
  routing,
  depositRouting,
  accountNo,
}: Pick<Account, 'routing' | 'depositRouting' | 'accountNo'>): MicrLine {
  return {
    text: `⑆${depositRouting || routing}⑆ ${accountNo}⑈`,
    startPosition: TRANSIT_START_POSITION,
  };
}

export function layOutMicrLine(
  {text, startPosition}: MicrLine,
  {width, height}: ItemSize,
): TextElement {
  return {
    type: 'text',
    text,
    x: width - RIGHT_MARGIN - startPosition * MICR_PITCH,
    y: height - BASELINE_HEIGHT,
    font: 'micr',
    size: MICR_PITCH,
    color: BLACK,
  };
}
