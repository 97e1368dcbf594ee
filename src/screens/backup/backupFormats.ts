import dayjs from 'dayjs';
import type {Timestamp} from '../../domain/records';
import {i18n} from '../../locales/i18n';

/** Formats an instant in the device's time zone, as "Jan 10, 2027, 3:05 PM". */
export function formatTimestamp(timestamp: Timestamp): string {
  return dayjs(timestamp).format('MMM D, YYYY, h:mm A');
}

export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < 1_000_000
    ? i18n.t('backup.kilobytes', {size: Math.ceil(sizeBytes / 1000)})
    : i18n.t('backup.megabytes', {size: (sizeBytes / 1_000_000).toFixed(1)});
}
