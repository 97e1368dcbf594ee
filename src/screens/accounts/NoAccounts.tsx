import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/TabHeader';
import {useAppNavigation} from '../../navigation/routes';

export function NoAccounts() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen isWide>
      <TabHeader title={t('common.tabs.accounts')} />
      <EmptyState
        icon="account-balance"
        title={t('accounts.empty.title')}
        message={t('accounts.empty.message')}
        action={{
          label: t('accounts.add'),
          onPress: () => navigation.navigate('AccountEdit'),
        }}>
        <AppButton
          variant="text"
          title={t('accounts.empty.enterCode')}
          onPress={() =>
            navigation.navigate('BackupSync', {action: 'enterCode'})
          }
        />
        <AppButton
          variant="text"
          title={t('accounts.empty.restoreFile')}
          onPress={() =>
            navigation.navigate('BackupSync', {action: 'restoreFile'})
          }
        />
      </EmptyState>
    </Screen>
  );
}
