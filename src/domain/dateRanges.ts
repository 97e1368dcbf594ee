import type {Dayjs} from 'dayjs';
import {ISO_DATE_FORMAT, parseIsoDate} from './dates';
import type {IsoDate} from './records';

/** Both ends are inclusive; an absent end is unbounded. */
export interface DateRange {
  startDate?: IsoDate;
  endDate?: IsoDate;
}

/** A calendar month as `YYYY-MM`, or a calendar year as `YYYY`. */
export type Period = string;
export type PeriodUnit = 'month' | 'year';

const PERIOD_FORMATS: Record<PeriodUnit, string> = {
  month: 'YYYY-MM',
  year: 'YYYY',
};

export const DATE_RANGE_PRESETS = [
  'thisMonth',
  'lastMonth',
  'last12Months',
  'thisYear',
  'lastYear',
  'allTime',
] as const;

export type DateRangePreset = (typeof DATE_RANGE_PRESETS)[number];

/** Replaces an absent end with a date beyond every `IsoDate`. */
export function getRangeBounds({
  startDate = '0000-01-01',
  endDate = '9999-12-31',
}: DateRange): Required<DateRange> {
  return {startDate, endDate};
}

function createRange(
  unit: PeriodUnit,
  first: Dayjs,
  last = first,
): Required<DateRange> {
  return {
    startDate: first.startOf(unit).format(ISO_DATE_FORMAT),
    endDate: last.endOf(unit).format(ISO_DATE_FORMAT),
  };
}

export function getPresetRange(
  preset: DateRangePreset,
  today: IsoDate,
): DateRange {
  const day = parseIsoDate(today);
  switch (preset) {
    case 'thisMonth':
      return createRange('month', day);
    case 'lastMonth':
      return createRange('month', day.subtract(1, 'month'));
    case 'last12Months':
      return createRange('month', day.subtract(11, 'month'), day);
    case 'thisYear':
      return createRange('year', day);
    case 'lastYear':
      return createRange('year', day.subtract(1, 'year'));
    case 'allTime':
      return {};
  }
}

/** Returns the period that contains `date`, which may also be a month. */
export function getPeriod(date: IsoDate | Period, unit: PeriodUnit): Period {
  return date.slice(0, PERIOD_FORMATS[unit].length);
}

export function getPeriodUnit(period: Period): PeriodUnit {
  return period.length === PERIOD_FORMATS.year.length ? 'year' : 'month';
}

export function getPeriodRange(period: Period): Required<DateRange> {
  return createRange(getPeriodUnit(period), parseIsoDate(period));
}

/** Returns every period from `first` through `last`, which have the same unit. */
export function listPeriods(first: Period, last: Period): Period[] {
  const unit = getPeriodUnit(first);
  const start = parseIsoDate(first);
  return Array.from(
    {length: parseIsoDate(last).diff(start, unit) + 1},
    (_, index) => start.add(index, unit).format(PERIOD_FORMATS[unit]),
  );
}

export function intersectRanges(
  left: DateRange,
  right: DateRange,
): Required<DateRange> {
  const first = getRangeBounds(left);
  const second = getRangeBounds(right);
  return {
    startDate:
      first.startDate > second.startDate ? first.startDate : second.startDate,
    endDate: first.endDate < second.endDate ? first.endDate : second.endDate,
  };
}
