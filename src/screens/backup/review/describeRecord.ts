import {formatDate} from '../../../domain/dates';
import {formatCurrency} from '../../../domain/money';
import type {SyncRecord} from '../../../domain/sync/protocol';
import {i18n} from '../../../locales/i18n';

function listDetails(record: SyncRecord): (string | false)[] {
  switch (record.type) {
    case 'transaction':
      return [
        record.checkNo === null
          ? i18n.t(`sync.values.${record.kind}`)
          : i18n.t('sync.review.checkNo', {checkNo: record.checkNo}),
        formatDate(record.date),
        formatCurrency(record.amount),
      ];
    case 'depositSlip':
      return [formatDate(record.date), formatCurrency(record.total)];
    case 'favorite':
      return [
        i18n.t('sync.recordTypes.favorite'),
        record.amount !== null && formatCurrency(record.amount),
      ];
    case 'imageAsset':
      return [i18n.t(`sync.fields.${record.role}Id`)];
    default:
      return [i18n.t(`sync.recordTypes.${record.type}`)];
  }
}

/** Returns the two lines by which the user recognizes `record`. */
export function describeRecord(record: SyncRecord) {
  const name =
    ('name' in record && record.name) || ('payee' in record && record.payee);
  return {
    title: name || i18n.t(`sync.recordTypes.${record.type}`),
    subtitle: listDetails(record).filter(Boolean).join(' · '),
  };
}
