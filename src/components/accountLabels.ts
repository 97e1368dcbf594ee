import {getAccountNoSuffix} from '../domain/accountRules';
import type {Account} from '../domain/records';
import {i18n} from '../locales/i18n';

export const ACCOUNT_ICONS = {
  personal: 'account-balance-wallet',
  business: 'business-center',
} as const;

/** Returns, for example, "Personal ···· 4821". */
export function describeAccount(account: Account): string {
  return i18n.t('accounts.kindAndSuffix', {
    kind: i18n.t(`accounts.kinds.${account.kind}`),
    suffix: getAccountNoSuffix(account),
  });
}
