import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';

export function MicrPaperNotice() {
  const {t} = useTranslation();
  return (
    <Notice
      tone="warning"
      title={t('bulkPrint.micrNotice.title')}
      message={t('bulkPrint.micrNotice.message')}
    />
  );
}
