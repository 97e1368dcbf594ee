import type {Transaction} from '../../domain/records';
import {i18n} from '../../locales/i18n';

export function getTransactionTitle({kind, checkNo}: Transaction): string {
  return checkNo === null
    ? i18n.t(`transactions.kinds.${kind}`)
    : i18n.t('transactions.checkTitle', {checkNo});
}
