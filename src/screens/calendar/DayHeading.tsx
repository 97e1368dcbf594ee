import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountText} from '../../components/AmountText';
import {Chip} from '../../components/Chip';
import {useDialogs} from '../../components/dialogs/useDialogs';
import {formatDate} from '../../domain/dates';
import type {IsoDate} from '../../domain/records';
import type {CashFlow} from '../../domain/reports';
import {spacing} from '../../theme/tokens';

interface Props {
  date: IsoDate;
  flow: CashFlow | undefined;
  onChangeDate(date: IsoDate): void;
}

/** The selected day with its exact money in and out. The date opens a picker that can jump by years. */
export function DayHeading({date, flow, onChangeDate}: Props) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const pickDate = async () =>
    onChangeDate(
      (await dialogs.pickDate(t('calendar.goToDate'), date)) ?? date,
    );
  const amounts = flow
    ? [flow.income, -flow.expense].filter(amount => amount !== 0)
    : [];
  return (
    <View style={styles.heading}>
      <Chip
        label={formatDate(date, 'ddd, MMM D')}
        icon="event"
        hasMenu
        onPress={pickDate}
      />
      <View style={styles.amounts}>
        {amounts.map(amount => (
          <AmountText
            key={amount}
            amount={amount}
            isSigned
            variant="label"
            weight="medium"
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.sm,
  },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
