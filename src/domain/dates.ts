import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type {IsoDate} from './records';

dayjs.extend(utc);

export const ISO_DATE_FORMAT = 'YYYY-MM-DD';
const ISO_DATE_PATTERN = /^(19|2\d)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

/** True for an existing calendar date from 1900 to 2999. */
export function isIsoDate(text: string): boolean {
  return (
    ISO_DATE_PATTERN.test(text) &&
    new Date(text).getUTCDate() === Number(text.slice(8))
  );
}

/** Returns the calendar date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date): IsoDate {
  return dayjs(instant).format(ISO_DATE_FORMAT);
}

/** Returns `date` for calendar arithmetic. UTC has no offset changes, so the date cannot shift. */
export function parseIsoDate(date: IsoDate): dayjs.Dayjs {
  return dayjs.utc(date);
}

/** `format` is a dayjs format string; the default gives "Jan 10, 2027". */
export function formatDate(date: IsoDate, format = 'MMM D, YYYY'): string {
  return parseIsoDate(date).format(format);
}
