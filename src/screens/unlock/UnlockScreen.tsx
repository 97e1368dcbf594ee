import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useIsTablet} from '../../components/useIsTablet';
import {useAppNavigation} from '../../navigation/routes';
import {useIsUnlockedQuery} from '../../store/purchaseApi';
import {PurchaseActions} from './PurchaseActions';
import {UnlockSummary} from './UnlockSummary';

/** With larger text, a notice and two buttons would not fit in a footer, which does not scroll. */
const MAX_FOOTER_FONT_SCALE = 1.3;

export function UnlockScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useIsUnlockedQuery();
  const {fontScale} = useWindowDimensions();
  const hasFooter = !useIsTablet() && fontScale <= MAX_FOOTER_FONT_SCALE;

  const actions = query.data ? (
    <AppButton title={t('common.done')} onPress={() => navigation.goBack()} />
  ) : (
    <PurchaseActions />
  );
  return (
    <Screen isWide footer={hasFooter && query.data !== undefined && actions}>
      <QueryView query={query}>
        {isUnlocked => (
          <UnlockSummary isUnlocked={isUnlocked}>
            {!hasFooter && actions}
          </UnlockSummary>
        )}
      </QueryView>
    </Screen>
  );
}
