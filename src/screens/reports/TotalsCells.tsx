import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountText} from '../../components/AmountText';
import {AppText} from '../../components/AppText';
import {getNetAmount, type CashFlow} from '../../domain/reports';
import {spacing} from '../../theme/tokens';

const AMOUNT_COLUMNS = [
  {name: 'income', getAmount: (flow: CashFlow) => flow.income},
  {name: 'expense', getAmount: (flow: CashFlow) => flow.expense},
  {name: 'net', getAmount: getNetAmount},
] as const;

/** The minimum width of each column. */
export type ColumnWidths = Record<
  'period' | (typeof AMOUNT_COLUMNS)[number]['name'],
  number
>;

function getCellStyle(width: number) {
  return {flexGrow: 1, flexBasis: width};
}

export function TotalsHeading({
  label,
  widths,
}: {
  label: string;
  widths: ColumnWidths;
}) {
  const {t} = useTranslation();
  const textProps = {
    variant: 'caption',
    weight: 'medium',
    color: 'secondaryText',
  } as const;
  return (
    <View style={[styles.line, styles.heading]}>
      <AppText {...textProps} style={getCellStyle(widths.period)}>
        {label}
      </AppText>
      {AMOUNT_COLUMNS.map(({name}) => (
        <AppText
          key={name}
          {...textProps}
          align="right"
          style={getCellStyle(widths[name])}>
          {t(`reports.${name}`)}
        </AppText>
      ))}
    </View>
  );
}

interface Props {
  label: string;
  flow: CashFlow;
  /** `null` stacks the amounts, each on a labeled line. */
  widths: ColumnWidths | null;
  isTotal?: boolean;
}

export function TotalsCells({label, flow, widths, isTotal = false}: Props) {
  const {t} = useTranslation();
  const weight = isTotal ? 'bold' : 'regular';
  if (widths) {
    return (
      <View style={styles.line}>
        <AppText
          variant="caption"
          weight={weight}
          style={getCellStyle(widths.period)}>
          {label}
        </AppText>
        {AMOUNT_COLUMNS.map(({name, getAmount}) => (
          <AmountText
            key={name}
            variant="caption"
            weight={weight}
            align="right"
            amount={getAmount(flow)}
            isSigned={name === 'net'}
            style={getCellStyle(widths[name])}
          />
        ))}
      </View>
    );
  }
  return (
    <>
      <AppText variant="label" weight="bold">
        {label}
      </AppText>
      {AMOUNT_COLUMNS.map(({name, getAmount}) => (
        <View key={name} style={[styles.line, styles.stackedLine]}>
          <AppText variant="label" color="secondaryText">
            {t(`reports.${name}`)}
          </AppText>
          <AmountText
            variant="label"
            weight={weight}
            amount={getAmount(flow)}
            isSigned={name === 'net'}
          />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row'},
  heading: {paddingBottom: spacing.sm},
  stackedLine: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
