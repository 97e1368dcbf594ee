import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';

export function InvoiceNotice() {
  const {t} = useTranslation();
  return (
    <Notice
      icon="mail-outline"
      title={t('store.invoicing.title')}
      message={t('store.invoicing.message')}
    />
  );
}
