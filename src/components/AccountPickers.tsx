import {useTranslation} from 'react-i18next';
import {getAccountNoSuffix} from '../domain/accountRules';
import type {Account} from '../domain/records';
import {i18n} from '../locales/i18n';
import {useAccountSummariesQuery} from '../store/ledgerApi';
import {Chip} from './Chip';
import {useDialogs} from './dialogs/useDialogs';
import {SelectField} from './form/SelectField';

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

/** An account id of `null` stands for all accounts. */
function useAccountPicker(allowsAll: boolean) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {data: summaries = []} = useAccountSummariesQuery();
  const accountChoices = summaries.map(({account}) => ({
    value: account.id,
    title: account.name,
    subtitle: describeAccount(account),
    icon: ACCOUNT_ICONS[account.kind],
  }));
  const allChoice = {
    value: null,
    title: t('common.allAccounts'),
    icon: 'account-balance' as const,
  };
  const choices = allowsAll ? [allChoice, ...accountChoices] : accountChoices;
  return {
    formatAccount: (accountId: string | null) =>
      choices.find(choice => choice.value === accountId)?.title ?? '',
    pickAccount: (accountId: string | null) =>
      dialogs.chooseValue<string | null>(
        t('common.account'),
        choices,
        accountId,
      ),
  };
}

export function AccountSelectField({
  name,
  allowsAll = false,
}: {
  name: string;
  allowsAll?: boolean;
}) {
  const {t} = useTranslation();
  const {formatAccount, pickAccount} = useAccountPicker(allowsAll);
  return (
    <SelectField
      name={name}
      label={t('common.account')}
      icon="account-balance"
      formatValue={formatAccount}
      pickValue={pickAccount}
    />
  );
}

interface AccountChipProps {
  accountId: string | null;
  onChange(accountId: string | null): void;
  allowsAll?: boolean;
}

export function AccountChip({
  accountId,
  onChange,
  allowsAll = false,
}: AccountChipProps) {
  const {formatAccount, pickAccount} = useAccountPicker(allowsAll);

  async function changeAccount() {
    const pickedId = await pickAccount(accountId);
    if (pickedId !== undefined) {
      onChange(pickedId);
    }
  }

  return (
    <Chip
      label={formatAccount(accountId)}
      icon="account-balance"
      hasMenu
      onPress={changeAccount}
    />
  );
}
