import {useTranslation} from 'react-i18next';
import {useAccountSummariesQuery} from '../store/ledgerApi';
import {ACCOUNT_ICONS, describeAccount} from './accountLabels';
import {useDialogs} from './dialogs/useDialogs';
import {SelectField} from './form/SelectField';

export function AccountSelectField({name}: {name: string}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {data: summaries = []} = useAccountSummariesQuery();
  const choices = summaries.map(({account}) => ({
    value: account.id,
    title: account.name,
    subtitle: describeAccount(account),
    icon: ACCOUNT_ICONS[account.kind],
  }));
  return (
    <SelectField<string>
      name={name}
      label={t('common.account')}
      icon="account-balance"
      formatValue={accountId =>
        choices.find(choice => choice.value === accountId)?.title ?? ''
      }
      pickValue={accountId =>
        dialogs.chooseValue(t('common.account'), choices, accountId)
      }
    />
  );
}
