import {useTranslation} from 'react-i18next';
import {IconBadge} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {useAppNavigation} from '../../navigation/routes';

export function PrintToolSections() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <Section title={t('printTab.tools.title')}>
        <ListRow
          leading={<IconBadge name="receipt-long" />}
          title={t('depositSlips.title')}
          subtitle={t('printTab.tools.depositSlipsHint')}
          onPress={() => navigation.navigate('DepositSlips')}
        />
        <ListRow
          leading={<IconBadge name="layers" />}
          title={t('bulkPrint.title')}
          subtitle={t('printTab.tools.blanksHint')}
          onPress={() => navigation.navigate('BulkPrint')}
        />
      </Section>
      <Section title={t('printTab.tools.setup')}>
        <ListRow
          leading={<IconBadge name="straighten" />}
          title={t('alignment.title')}
          subtitle={t('printTab.tools.alignmentHint')}
          onPress={() => navigation.navigate('PrinterAlignment')}
        />
        <ListRow
          leading={<IconBadge name="shopping-bag" />}
          title={t('printTab.tools.supplies')}
          subtitle={t('printTab.tools.suppliesHint')}
          onPress={() => navigation.navigate('Store')}
        />
      </Section>
    </>
  );
}
