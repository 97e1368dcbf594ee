import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Category} from '../../domain/records';
import {getSignedAmount, isWaitingToPrint} from '../../domain/transactionRules';
import type {RegisterRow} from '../../services/register';
import {spacing} from '../../theme/tokens';
import {AmountText} from '../AmountText';
import {AppText} from '../AppText';
import {Badge} from '../Badge';
import {CategoryIcon} from '../CategoryIcon';
import {IconBadge} from '../Icon';
import {useLargeTextStyle} from '../useLargeTextStyle';

const MIN_PAYEE_WIDTH = 88;

interface Props {
  row: RegisterRow;
  /** The category of the first split. */
  category: Category | undefined;
  hasRunningBalance: boolean;
}

/** The icon, payee, details, amount and running balance of a register row. */
export function TransactionSummary({
  row: {transaction, runningBalance, hasDuplicateCheckNo},
  category,
  hasRunningBalance,
}: Props) {
  const {t} = useTranslation();
  const {kind, payee, checkNo, splits, state, amount} = transaction;
  const largeTextStyle = useLargeTextStyle();
  const isVoid = state === 'void';
  const isSplit = splits.length > 1;
  const categoryText = isSplit
    ? t('register.row.splitCount', {count: splits.length})
    : (category?.name ?? t('common.uncategorized'));
  return (
    <>
      {isSplit ? (
        <IconBadge name="call-split" />
      ) : (
        <CategoryIcon category={category} />
      )}
      <View style={styles.columns}>
        <View style={[styles.description, largeTextStyle]}>
          <AppText
            weight="medium"
            color={isVoid ? 'secondaryText' : 'text'}
            numberOfLines={2}>
            {payee || t(`transactions.kinds.${kind}`)}
          </AppText>
          <View style={styles.details}>
            <AppText
              variant="label"
              color="secondaryText"
              numberOfLines={1}
              style={styles.detailText}>
              {checkNo === null
                ? categoryText
                : `#${checkNo} · ${categoryText}`}
            </AppText>
            {isVoid && (
              <Badge label={t('register.badges.void')} tone="danger" />
            )}
            {state === 'printed' && (
              <Badge label={t('register.badges.printed')} />
            )}
            {isWaitingToPrint(transaction) && (
              <Badge label={t('register.badges.waiting')} tone="info" />
            )}
            {hasDuplicateCheckNo && (
              <Badge label={t('register.badges.duplicate')} tone="warning" />
            )}
          </View>
        </View>
        <View style={styles.amounts}>
          {isVoid ? (
            <AmountText
              amount={amount}
              color="secondaryText"
              style={styles.struck}
            />
          ) : (
            <AmountText
              amount={getSignedAmount(transaction)}
              isSigned
              weight="medium"
            />
          )}
          {hasRunningBalance && (
            <AmountText
              amount={runningBalance}
              variant="label"
              color={runningBalance < 0 ? 'moneyOut' : 'secondaryText'}
            />
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  description: {flexGrow: 1, flexShrink: 1, flexBasis: MIN_PAYEE_WIDTH},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  detailText: {flexShrink: 1},
  amounts: {alignItems: 'flex-end', maxWidth: '100%'},
  struck: {textDecorationLine: 'line-through'},
});
