import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {AmountField} from '../../components/form/AmountField';
import {TextField} from '../../components/form/TextField';
import {IconButton} from '../../components/IconButton';
import {Section} from '../../components/Section';
import {SegmentedControl} from '../../components/SegmentedControl';
import {ACCOUNT_KINDS, type AccountKind} from '../../domain/records';
import type {AccountValues} from './accountValues';

export function AccountSection() {
  const {t} = useTranslation();
  const {values, setValues, setFieldValue, initialValues} =
    useFormikContext<AccountValues>();
  const isNew = initialValues.name === '';

  // A new account's paper follows its type; an existing account keeps the paper that its owner has bought.
  const changeKind = (kind: AccountKind) =>
    setValues({...values, kind, size: isNew ? kind : values.size});
  // The iOS decimal keypad has no minus key.
  const toggleSign = () =>
    setFieldValue(
      'openingBalance',
      `-${values.openingBalance.trim()}`.replace(/^-[-−]/, ''),
    );

  return (
    <>
      <SegmentedControl
        label={t('accounts.edit.kind')}
        options={ACCOUNT_KINDS.map(value => ({
          value,
          label: t(`accounts.kinds.${value}`),
        }))}
        value={values.kind}
        onChange={changeKind}
      />
      <Section title={t('accounts.edit.groups.account')}>
        <TextField
          name="name"
          label={t('accounts.edit.name')}
          placeholder={t('accounts.edit.namePlaceholder')}
          icon="account-balance-wallet"
          autoCapitalize="words"
        />
        <AmountField
          name="openingBalance"
          label={t('accounts.edit.openingBalance')}
          hint={t('accounts.edit.openingBalanceHint')}
          icon="attach-money"
          trailing={
            <IconButton
              icon="exposure"
              label={t('accounts.edit.changeSign')}
              onPress={toggleSign}
            />
          }
        />
      </Section>
    </>
  );
}
