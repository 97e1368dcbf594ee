import {formatDate} from '../../domain/dates';
import type {IsoDate} from '../../domain/records';
import type {FileAccount} from '../../importing/fileModel';
import {maskAccountName} from '../../importing/fileNotices';
import {i18n} from '../../locales/i18n';
import type {ImportSummary} from '../../services/importing/lastImport';

export function joinDetails(
  details: readonly (string | false | null)[],
): string {
  return details.filter(Boolean).join(' · ');
}

/** Formats `date` with no-break spaces, so that a line of details wraps between its parts. */
export function formatUnbrokenDate(date: IsoDate): string {
  return formatDate(date).replace(/ /g, '\u00a0');
}

/** The options for a plural message that shows its count with thousands separators. */
export function getCountOptions(count: number) {
  return {count, countText: count.toLocaleString('en-US')};
}

export function getFileAccountName({name, currency}: FileAccount): string {
  return joinDetails([
    maskAccountName(name) || i18n.t('importing.accounts.unnamed'),
    currency,
  ]);
}

/** For example "12 transactions · Jan 4, 2027 – Jan 21, 2027". */
export function describeFileRows({rows}: FileAccount): string {
  const dates = [...new Set(rows.map(row => row.date))].sort();
  const period = [...new Set([dates[0], dates[dates.length - 1]])];
  return joinDetails([
    i18n.t('importing.transactionCount', getCountOptions(rows.length)),
    period.flatMap(date => (date ? formatUnbrokenDate(date) : [])).join(' – '),
  ]);
}

export function describeChangeCounts({
  addedCount,
  matchedCount,
}: Pick<ImportSummary, 'addedCount' | 'matchedCount'>): string {
  return joinDetails([
    addedCount > 0 &&
      i18n.t('importing.addedCount', getCountOptions(addedCount)),
    matchedCount > 0 &&
      i18n.t('importing.matchedCount', getCountOptions(matchedCount)),
  ]);
}
