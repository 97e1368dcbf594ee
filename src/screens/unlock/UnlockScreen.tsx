import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useAppNavigation} from '../../navigation/routes';
import {useIsUnlockedQuery} from '../../store/purchaseApi';
import {PurchaseActions} from './PurchaseActions';
import {UnlockSummary} from './UnlockSummary';

export function UnlockScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useIsUnlockedQuery();
  const footer = query.data ? (
    <AppButton title={t('common.done')} onPress={() => navigation.goBack()} />
  ) : (
    <PurchaseActions />
  );
  return (
    <Screen isWide footer={query.data !== undefined && footer}>
      <QueryView query={query}>
        {isUnlocked => <UnlockSummary isUnlocked={isUnlocked} />}
      </QueryView>
    </Screen>
  );
}
