import {useTranslation} from 'react-i18next';
import {TextField} from '../form/TextField';

export function MemoField() {
  const {t} = useTranslation();
  return <TextField name="memo" label={t('transactions.memo')} icon="notes" />;
}

export function PayeeAddressField() {
  const {t} = useTranslation();
  return (
    <TextField
      name="payeeAddress"
      label={t('transactions.payeeAddress')}
      placeholder={t('transactions.payeeAddressPlaceholder')}
      icon="mail-outline"
      autoCapitalize="words"
      multiline
    />
  );
}
