import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {ScreenFrame} from '../../components/ScreenFrame';
import {showToast} from '../../components/Toast';
import {TransactionList} from '../../components/transactionList/TransactionList';
import {useAction} from '../../components/useAction';
import {useIsTablet} from '../../components/useIsTablet';
import {useAppNavigation} from '../../navigation/routes';
import {
  finishReconciliation,
  type Reconciliation,
} from '../../services/reconcile';
import {sizes, spacing} from '../../theme/tokens';
import {DifferenceBar} from './DifferenceBar';
import {StatementSummary} from './StatementSummary';

interface Props {
  accountId: string;
  reconciliation: Reconciliation;
  onEditStatement(): void;
}

export function ReconcileChecklist({
  accountId,
  reconciliation,
  onEditStatement,
}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const {statement, difference} = reconciliation;
  const [finishStatement, isFinishing] = useAction(async context => {
    const count = await finishReconciliation(context, accountId, statement);
    showToast(t('reconcile.finished', {count}));
    // The user may have left during a long write, and going back then would close another screen.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
  const summary = (
    <StatementSummary
      reconciliation={reconciliation}
      onEdit={onEditStatement}
    />
  );
  return (
    <ScreenFrame
      isWide={isTablet}
      footer={
        <DifferenceBar
          difference={difference}
          isFinishing={isFinishing}
          onFinish={finishStatement}
        />
      }>
      <View style={styles.panes}>
        {isTablet && (
          <ScrollView
            style={styles.sidePane}
            contentContainerStyle={styles.sideContent}>
            {summary}
          </ScrollView>
        )}
        <View style={styles.list}>
          <TransactionList
            filter={{accountId, isUnreconciled: true, endDate: statement.date}}
            header={isTablet ? undefined : summary}
            emptyState={
              <EmptyState
                icon="fact-check"
                title={t('reconcile.empty.title')}
                message={t('reconcile.empty.message')}
              />
            }
          />
        </View>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row'},
  sidePane: {flexGrow: 0, width: sizes.sidePane},
  sideContent: {paddingLeft: spacing.lg, paddingVertical: spacing.xl},
  list: {flex: 1},
});
