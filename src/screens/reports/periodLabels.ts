import {getPeriodUnit, type Period} from '../../domain/dateRanges';
import {formatDate} from '../../domain/dates';
import {formatCurrency} from '../../domain/money';
import type {PeriodFlow} from '../../domain/reports';
import {i18n} from '../../locales/i18n';

/** A year is its own label. `monthFormat` is a dayjs format string. */
export function formatPeriod(period: Period, monthFormat = 'MMM YYYY'): string {
  return getPeriodUnit(period) === 'year'
    ? period
    : formatDate(period, monthFormat);
}

/** Returns the text equivalent of a pair of bars. */
export function describePeriodFlow({
  period,
  income,
  expense,
}: PeriodFlow): string {
  return i18n.t('reports.flowSummary', {
    period: formatPeriod(period, 'MMMM YYYY'),
    income: formatCurrency(income),
    expense: formatCurrency(expense),
  });
}
