import {makeStyles} from '@rneui/themed';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Category, Transaction} from '../../domain/records';
import {isDeletable} from '../../domain/transactionRules';
import type {RegisterRow} from '../../services/register';
import {radius, sizes, spacing} from '../../theme/tokens';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {SwipeAction} from './SwipeAction';
import {TransactionSummary} from './TransactionSummary';
import type {TransactionActions} from './useTransactionActions';

interface Props {
  row: RegisterRow;
  category: Category | undefined;
  hasRunningBalance: boolean;
  actions: TransactionActions;
  /** The rows of one date form one card. */
  isFirst: boolean;
  isLast: boolean;
}

function ClearedToggle({
  transaction,
  onToggle,
}: {
  transaction: Transaction;
  onToggle(): void;
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  if (transaction.state === 'void') {
    return <View style={styles.toggle} />;
  }
  const isCleared = transaction.state === 'cleared';
  const isReconciled = transaction.reconciledAt !== null;
  const payee =
    transaction.payee || t(`transactions.kinds.${transaction.kind}`);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isCleared}
      aria-label={t(
        isReconciled ? 'register.row.reconciled' : 'register.row.cleared',
        {payee},
      )}
      onPress={onToggle}
      style={styles.toggle}>
      {isCleared ? (
        <Icon
          name={isReconciled ? 'verified' : 'check-circle'}
          color={isReconciled ? 'moneyIn' : 'accent'}
        />
      ) : (
        <Icon name="radio-button-unchecked" color="outline" />
      )}
    </Touchable>
  );
}

export const TransactionRow = memo(function TransactionRowContent({
  row,
  category,
  hasRunningBalance,
  actions,
  isFirst,
  isLast,
}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {transaction} = row;
  const deleteAction = {
    icon: 'delete-outline' as const,
    label: t('common.delete'),
    onPress: () => actions.deleteWithUndo(transaction),
  };
  const voidAction = {
    icon: 'block' as const,
    label: t('transactions.void.action'),
    onPress: () => actions.voidWithConfirmation(transaction),
  };
  const printedAction = transaction.state === 'void' ? null : voidAction;
  return (
    <View style={[styles.card, isFirst && styles.first, isLast && styles.last]}>
      <SwipeAction
        itemId={transaction.id}
        action={isDeletable(transaction) ? deleteAction : printedAction}>
        <View style={styles.row}>
          <Touchable
            onPress={() => actions.openTransaction(transaction)}
            style={styles.summary}>
            <TransactionSummary
              row={row}
              category={category}
              hasRunningBalance={hasRunningBalance}
            />
          </Touchable>
          <ClearedToggle
            transaction={transaction}
            onToggle={() => actions.toggleCleared(transaction)}
          />
        </View>
      </SwipeAction>
      {!isLast && <View style={styles.divider} />}
    </View>
  );
});

const useStyles = makeStyles(({colors}) => ({
  card: {backgroundColor: colors.card, overflow: 'hidden'},
  first: {borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card},
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  row: {flexDirection: 'row', backgroundColor: colors.card},
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  toggle: {
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  divider: {
    height: 1,
    marginLeft: sizes.iconBadge + 2 * spacing.md,
    backgroundColor: colors.inset,
  },
}));
