import {isIsoDate} from '../domain/dates';
import type {IsoDate} from '../domain/records';
import type {DateOrder, DateReading} from './fileModel';

/** The date that a text denotes in each order; `null` where it denotes none. */
export type DateCandidates = Record<DateOrder, IsoDate | null>;

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const FIRST_TWO_DIGIT_YEAR_OF_1900S = 70;

// The time and its zone are discarded, never applied, so that a date cannot move.
const TIME_SUFFIX =
  /(?:t|,? +(?:at +)?)\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)? *(?:[ap]m)? *[a-z]{0,4} *(?:[+-]\d\d:?(?:\d\d)?)?$/;
const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? +/;
const YEAR_FIRST = /^(\d{4})[-/. ](\d{1,2}|[a-z]{3,9})[-/. ](\d{1,2})$/;
const COMPACT_YEAR_FIRST =
  /^((?:19|20)\d\d)([01]\d)(\d\d)(?:t?\d{4,6}(?:[.:]\d+)?z?)? *(?:\[.*\])?$/;
const COMPACT_YEAR_LAST = /^(\d\d)(\d\d)((?:19|20)\d\d)$/;
// Quicken pads with spaces, and writes an apostrophe before a year from 2000 on: " 1/ 5' 4".
const YEAR_LAST =
  /^(\d{1,2})[-/.] ?(\d{1,2})(?:[-/.] ?(\d{4}|\d\d)|['’] ?(\d{4}|\d\d?))$/;
const MONTH_NAME_FIRST =
  /^([a-z]{3,9})[-/. ]+(\d{1,2})(?:st|nd|rd|th)?[-/,' ]+(\d{4}|\d\d)$/;
const MONTH_NAME_SECOND =
  /^(\d{1,2})(?:st|nd|rd|th)?[-/. ]*([a-z]{3,9})[-/.,' ]*(\d{4}|\d\d)$/;

function buildDate(year = '', month = '', day = ''): IsoDate | null {
  const century =
    Number(year) < FIRST_TWO_DIGIT_YEAR_OF_1900S ? '2000' : '1900';
  const monthNumber =
    Number(month) || MONTH_NAMES.findIndex(name => name.startsWith(month)) + 1;
  const date = [
    year.padStart(4, century),
    String(monthNumber).padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  return isIsoDate(date) ? date : null;
}

function buildFixedDate(
  ...parts: Parameters<typeof buildDate>
): DateCandidates {
  const date = buildDate(...parts);
  return {monthFirst: date, dayFirst: date};
}

function buildBothOrders(
  first?: string,
  second?: string,
  year?: string,
): DateCandidates {
  return {
    monthFirst: buildDate(year, first, second),
    dayFirst: buildDate(year, second, first),
  };
}

export function parseDateCandidates(dateText: string): DateCandidates {
  const text = dateText
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim()
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '');
  let match = YEAR_FIRST.exec(text) ?? COMPACT_YEAR_FIRST.exec(text);
  if (match) {
    return buildFixedDate(match[1], match[2], match[3]);
  }
  match = YEAR_LAST.exec(text);
  if (match) {
    const year = match[3] ?? match[4]?.padStart(4, '2000');
    return buildBothOrders(match[1], match[2], year);
  }
  match = COMPACT_YEAR_LAST.exec(text);
  if (match) {
    return buildBothOrders(match[1], match[2], match[3]);
  }
  match = MONTH_NAME_FIRST.exec(text);
  if (match) {
    return buildFixedDate(match[3], match[1], match[2]);
  }
  match = MONTH_NAME_SECOND.exec(text);
  return match
    ? buildFixedDate(match[3], match[2], match[1])
    : {monthFirst: null, dayFirst: null};
}

export function isDateText(text: string): boolean {
  const {monthFirst, dayFirst} = parseDateCandidates(text);
  return monthFirst !== null || dayFirst !== null;
}

/**
 * Chooses one order for a whole file: `forcedOrder`, else the order in which more dates exist,
 * else `preferredOrder`, else month first. Dates with points (04.01.2027) are day first by convention.
 */
export function chooseDateReading(
  candidatesByText: ReadonlyMap<string, DateCandidates>,
  forcedOrder?: DateOrder,
  preferredOrder?: DateOrder,
): DateReading | null {
  const dates = [...candidatesByText].filter(
    ([, {monthFirst, dayFirst}]) => monthFirst !== dayFirst,
  );
  const example =
    dates.find(([, {monthFirst, dayFirst}]) => monthFirst && dayFirst) ??
    dates[0];
  if (!example) {
    return null;
  }
  const [text, candidates] = example;
  const countValid = (order: DateOrder) =>
    dates.filter(([, date]) => date[order] !== null).length;
  const dayFirstLead = countValid('dayFirst') - countValid('monthFirst');
  const isAmbiguous = dayFirstLead === 0;
  const isDayFirst = isAmbiguous ? /^\d+\./.test(text) : dayFirstLead > 0;
  const order =
    forcedOrder ??
    (isAmbiguous ? preferredOrder : undefined) ??
    (isDayFirst ? 'dayFirst' : 'monthFirst');
  return {order, isAmbiguous, example: {text, date: candidates[order]}};
}
