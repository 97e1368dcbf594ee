import {useTranslation} from 'react-i18next';
import {DIGITS_MASK, TextField} from '../../components/form/TextField';
import {Section} from '../../components/Section';
import {BankNumbersHint} from './BankNumbersHint';

const DIGITS_ONLY = {inputMode: 'numeric', mask: DIGITS_MASK} as const;

export function BankSection() {
  const {t} = useTranslation();
  return (
    <Section title={t('accounts.edit.groups.bank')}>
      <TextField
        name="bankName"
        label={t('accounts.edit.bankName')}
        icon="account-balance"
        autoCapitalize="words"
      />
      <TextField
        name="routing"
        label={t('accounts.edit.routing')}
        icon="alt-route"
        {...DIGITS_ONLY}
      />
      <TextField
        name="accountNo"
        label={t('accounts.edit.accountNo')}
        hint={t('accounts.edit.accountNoHint')}
        icon="pin"
        {...DIGITS_ONLY}
      />
      <BankNumbersHint />
      <TextField
        name="nextCheckNo"
        label={t('accounts.edit.nextCheckNo')}
        icon="tag"
        {...DIGITS_ONLY}
      />
    </Section>
  );
}

export function OptionalBankSection() {
  const {t} = useTranslation();
  return (
    <Section title={t('accounts.edit.groups.optional')}>
      <TextField
        name="bankAddress"
        label={t('accounts.edit.bankAddress')}
        icon="place"
        autoCapitalize="words"
        multiline
      />
      <TextField
        name="fractionalRouting"
        label={t('accounts.edit.fractionalRouting')}
        hint={t('accounts.edit.fractionalRoutingHint')}
        icon="percent"
        keyboardType="numbers-and-punctuation"
      />
      <TextField
        name="depositRouting"
        label={t('accounts.edit.depositRouting')}
        hint={t('accounts.edit.depositRoutingHint')}
        icon="receipt-long"
        {...DIGITS_ONLY}
      />
    </Section>
  );
}
