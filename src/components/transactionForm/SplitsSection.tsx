import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_SPLIT_COUNT} from '../../domain/limits';
import {
  formatAmount,
  formatCurrency,
  parseAmountCents,
  sumAmounts,
} from '../../domain/money';
import {spacing} from '../../theme/tokens';
import {AppText} from '../AppText';
import {AmountField} from '../form/AmountField';
import {FieldError} from '../form/FieldError';
import {useFormField} from '../form/useFormField';
import {IconButton} from '../IconButton';
import {ListRow} from '../ListRow';
import {Section} from '../Section';
import {useLargeTextStyle} from '../useLargeTextStyle';
import {CategoryField} from './CategoryField';
import {
  EMPTY_SPLIT,
  type PaymentValues,
  type SplitValues,
} from './paymentValues';

const MIN_CELL_WIDTH = 116;

function calculateRemainder({amount, splits}: PaymentValues): number {
  return (
    (parseAmountCents(amount) ?? 0) -
    sumAmounts(
      splits.map(split => ({amount: parseAmountCents(split.amount) ?? 0})),
    )
  );
}

function SplitLine({index, onRemove}: {index: number; onRemove(): void}) {
  const {t} = useTranslation();
  const largeTextStyle = useLargeTextStyle();
  const position = index + 1;
  return (
    <View style={styles.line}>
      <View style={styles.cells}>
        <View style={[styles.categoryCell, largeTextStyle]}>
          <CategoryField
            name={`splits.${index}.categoryId`}
            label={t('transactions.splits.category', {position})}
            isSplitLine
          />
        </View>
        <View style={styles.amountCell}>
          <AmountField
            name={`splits.${index}.amount`}
            label={t('transactions.splits.amount', {position})}
          />
        </View>
      </View>
      <IconButton
        icon="remove-circle-outline"
        color="secondaryText"
        label={t('transactions.splits.remove', {position})}
        onPress={onRemove}
      />
    </View>
  );
}

function Remainder({remainder}: {remainder: number}) {
  const {t} = useTranslation();
  const {viewRef, error} = useFormField('splits');
  const text = t(
    remainder > 0
      ? 'transactions.splits.remaining'
      : 'transactions.splits.excess',
    {amount: formatCurrency(Math.abs(remainder))},
  );
  return (
    <View ref={viewRef} collapsable={false} style={styles.remainder}>
      <AppText
        variant="label"
        weight="medium"
        color={remainder === 0 ? 'moneyIn' : 'warning'}>
        {remainder === 0 ? t('transactions.splits.complete') : text}
      </AppText>
      <FieldError error={error} />
    </View>
  );
}

/** The field `splits`: one category for the whole amount, or several lines with what is left to assign. */
export function SplitsSection() {
  const {t} = useTranslation();
  const {values, setFieldValue} = useFormikContext<PaymentValues>();
  const {splits} = values;
  const setSplits = (nextSplits: SplitValues[]) =>
    setFieldValue('splits', nextSplits);

  if (splits.length === 1) {
    return (
      <Section>
        <CategoryField
          name="splits.0.categoryId"
          label={t('transactions.category')}
        />
        <ListRow
          icon="call-split"
          color="accent"
          title={t('transactions.splits.add')}
          trailing={null}
          onPress={() =>
            setSplits([{...EMPTY_SPLIT, ...splits[0], amount: ''}, EMPTY_SPLIT])
          }
        />
      </Section>
    );
  }
  const remainder = calculateRemainder(values);
  const addLine = () =>
    setSplits([
      ...splits,
      {...EMPTY_SPLIT, amount: remainder > 0 ? formatAmount(remainder) : ''},
    ]);
  return (
    <Section>
      {splits.map((_, index) => (
        <SplitLine
          key={index}
          index={index}
          onRemove={() =>
            setSplits(splits.filter((__, otherIndex) => otherIndex !== index))
          }
        />
      ))}
      <Remainder remainder={remainder} />
      {splits.length < MAX_SPLIT_COUNT && (
        <ListRow
          icon="add"
          color="accent"
          title={t('transactions.splits.addLine')}
          trailing={null}
          onPress={addLine}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs},
  cells: {flex: 1, flexDirection: 'row', flexWrap: 'wrap'},
  categoryCell: {flexGrow: 3, flexBasis: 1.5 * MIN_CELL_WIDTH},
  amountCell: {flexGrow: 2, flexBasis: MIN_CELL_WIDTH},
  remainder: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
});
