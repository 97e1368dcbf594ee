import {Divider} from '@rneui/themed';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountText} from '../../components/AmountText';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {formatDate} from '../../domain/dates';
import type {Cents} from '../../domain/records';
import type {Reconciliation} from '../../services/reconcile';
import {spacing} from '../../theme/tokens';

function AmountLine({
  label,
  amount,
  isTotal = false,
}: {
  label: string;
  amount: Cents;
  isTotal?: boolean;
}) {
  const textProps = {
    variant: 'label',
    weight: isTotal ? 'bold' : 'regular',
  } as const;
  return (
    <View accessible style={styles.line}>
      <AppText {...textProps} color={isTotal ? 'text' : 'secondaryText'}>
        {label}
      </AppText>
      <AmountText {...textProps} amount={amount} />
    </View>
  );
}

export function StatementSummary({
  reconciliation: {statement, startingBalance, clearedFlow, clearedBalance},
  onEdit,
}: {
  reconciliation: Reconciliation;
  onEdit(): void;
}) {
  const {t} = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="heading" role="heading" style={styles.title}>
          {t('reconcile.statementTitle', {date: formatDate(statement.date)})}
        </AppText>
        <IconButton
          icon="edit"
          label={t('reconcile.editStatement')}
          onPress={onEdit}
        />
      </View>
      <AmountLine
        label={t('reconcile.startingBalance')}
        amount={startingBalance}
      />
      <AmountLine label={t('reconcile.deposits')} amount={clearedFlow.income} />
      <AmountLine
        label={t('reconcile.payments')}
        amount={-clearedFlow.expense}
      />
      <Divider />
      <AmountLine
        label={t('reconcile.clearedBalance')}
        amount={clearedBalance}
        isTotal
      />
      <AmountLine
        label={t('reconcile.statementBalance')}
        amount={statement.endingBalance}
        isTotal
      />
      <AppText variant="caption" color="secondaryText">
        {t('reconcile.listHint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingTop: spacing.xs},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
  },
  title: {flex: 1},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
