import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Columns} from '../../components/Columns';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {TabHeader} from '../../components/TabHeader';
import {useAppNavigation} from '../../navigation/routes';
import {useIsUnlockedQuery} from '../../store/purchaseApi';
import {useServiceContext} from '../../store/ServiceProvider';
import {BackupSyncSettingRow} from '../backup/BackupSyncSettingRow';
import {LockSettingRow} from '../lock/LockSettingRow';
import {ThemeSettingRow} from './ThemeSettingRow';

export function SettingsScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {adapters} = useServiceContext();
  const {data: isUnlocked} = useIsUnlockedQuery();
  return (
    <Screen isWide>
      <TabHeader title={t('common.tabs.settings')} />
      <Columns
        left={
          <>
            <Section title={t('settings.checkbook')}>
              <BackupSyncSettingRow />
              <ListRow
                icon="category"
                title={t('settings.categories')}
                onPress={() => navigation.navigate('Categories')}
              />
              <ListRow
                icon="table-view"
                title={t('settings.exportCsv')}
                onPress={() => navigation.navigate('CsvExport')}
              />
            </Section>
            <Section title={t('settings.printing')}>
              <ListRow
                icon="verified"
                title={t('settings.unlock')}
                value={
                  isUnlocked === undefined
                    ? undefined
                    : t(isUnlocked ? 'settings.unlocked' : 'settings.locked')
                }
                onPress={() => navigation.navigate('Unlock')}
              />
              <ListRow
                icon="straighten"
                title={t('settings.alignment')}
                onPress={() => navigation.navigate('PrinterAlignment')}
              />
              <ListRow
                icon="storefront"
                title={t('settings.store')}
                onPress={() => navigation.navigate('Store')}
              />
            </Section>
          </>
        }
        right={
          <Section title={t('settings.device')}>
            <LockSettingRow />
            <ThemeSettingRow />
          </Section>
        }
      />
      <AppText variant="caption" color="secondaryText" align="center">
        {adapters.deviceInfo.getEdition()}
      </AppText>
    </Screen>
  );
}
