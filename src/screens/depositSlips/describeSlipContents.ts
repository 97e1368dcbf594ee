import type {DepositSlip} from '../../domain/records';
import {i18n} from '../../locales/i18n';

/** Returns, for example, "Cash and 3 checks". */
export function describeSlipContents({
  cash,
  items,
}: Pick<DepositSlip, 'cash' | 'items'>): string {
  if (items.length === 0) {
    return i18n.t('depositSlips.cash');
  }
  return i18n.t(
    cash > 0 ? 'depositSlips.cashAndChecks' : 'depositSlips.checkCount',
    {count: items.length},
  );
}
