import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AccountsRequired} from '../../components/AccountsRequired';
import {EmptyState} from '../../components/EmptyState';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
} from '../../components/FloatingButton';
import {QueryView} from '../../components/QueryView';
import {ScreenFrame} from '../../components/ScreenFrame';
import {useIsTablet} from '../../components/useIsTablet';
import {indexById} from '../../domain/collections';
import type {Account} from '../../domain/records';
import {useAppNavigation} from '../../navigation/routes';
import type {DepositSlipSummary} from '../../services/depositSlips';
import {useDepositSlipsQuery} from '../../store/printToolsApi';
import {spacing} from '../../theme/tokens';
import {DepositSlipCard} from './DepositSlipCard';

function DepositSlipList({
  summaries,
  accounts,
}: {
  summaries: DepositSlipSummary[];
  accounts: Account[];
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const accountsById = indexById(accounts);
  const addAction = {
    label: t('depositSlips.list.add'),
    onPress: () => navigation.navigate('DepositSlipEdit'),
  };
  if (summaries.length === 0) {
    return (
      <EmptyState
        icon="receipt-long"
        title={t('depositSlips.list.emptyTitle')}
        message={t('depositSlips.list.emptyMessage')}
        action={addAction}
      />
    );
  }
  return (
    <>
      <FlashList
        data={summaries}
        numColumns={isTablet ? 2 : 1}
        keyExtractor={({slip}) => slip.id}
        // A new slip is added at the top, and must come into view.
        maintainVisibleContentPosition={{disabled: true}}
        renderItem={({item}) => (
          <DepositSlipCard
            {...item}
            accountName={accountsById.get(item.slip.accountId)?.name ?? ''}
          />
        )}
        contentContainerStyle={styles.list}
      />
      <FloatingButton {...addAction} />
    </>
  );
}

export function DepositSlipsScreen() {
  const slipsQuery = useDepositSlipsQuery();
  return (
    <ScreenFrame isWide>
      <AccountsRequired>
        {accounts => (
          <QueryView query={slipsQuery}>
            {summaries => (
              <DepositSlipList summaries={summaries} accounts={accounts} />
            )}
          </QueryView>
        )}
      </AccountsRequired>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: {padding: spacing.md, paddingBottom: FLOATING_BUTTON_CLEARANCE},
});
