import {makeStyles} from '@rneui/themed';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {AmountText} from '../../components/AmountText';
import {AppText, type AppTextProps} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Touchable} from '../../components/Touchable';
import type {Period, PeriodUnit} from '../../domain/dateRanges';
import {formatSignedCurrency} from '../../domain/money';
import {getNetAmount, type CashFlow, type Report} from '../../domain/reports';
import {fontSize, sizes, spacing} from '../../theme/tokens';
import {formatPeriod} from './periodLabels';

const AMOUNT_COLUMNS = [
  {name: 'income', getAmount: (flow: CashFlow) => flow.income},
  {name: 'expense', getAmount: (flow: CashFlow) => flow.expense},
  {name: 'net', getAmount: getNetAmount},
] as const;
/** The mean width of a character of an amount, with room for bold digits. */
const CHARACTER_WIDTH = fontSize.caption * 0.56;
/** Holds a month and year, or a heading. */
const MIN_CELL_LENGTH = 8;

interface Props {
  report: Report;
  unit: PeriodUnit;
  onSelect(period: Period): void;
}

/** Newest first. It scrolls sideways when its amounts are too wide, so that no digit is cut off. */
export function TotalsTable({report: {total, periods}, unit, onSelect}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const rows = [...periods[unit]].reverse();
  const getCellStyle = (length: number) => [
    styles.cell,
    {minWidth: Math.max(length, MIN_CELL_LENGTH) * CHARACTER_WIDTH * fontScale},
  ];
  const periodStyle = getCellStyle(MIN_CELL_LENGTH);
  const columns = AMOUNT_COLUMNS.map(column => ({
    ...column,
    style: getCellStyle(
      Math.max(
        ...[total, ...rows].map(
          flow => formatSignedCurrency(column.getAmount(flow)).length,
        ),
      ),
    ),
  }));

  function renderCells(
    label: string,
    flow: CashFlow,
    weight?: AppTextProps['weight'],
  ) {
    const textProps = {variant: 'caption', weight} as const;
    return (
      <>
        <AppText {...textProps} style={periodStyle}>
          {label}
        </AppText>
        {columns.map(({name, getAmount, style}) => (
          <AmountText
            key={name}
            {...textProps}
            align="right"
            style={style}
            amount={getAmount(flow)}
            isSigned={name === 'net'}
          />
        ))}
      </>
    );
  }

  const headingProps = {
    variant: 'caption',
    weight: 'medium',
    color: 'secondaryText',
  } as const;
  return (
    <Card title={t('reports.totals')}>
      <ScrollView horizontal contentContainerStyle={styles.table}>
        <View style={styles.table}>
          <View style={styles.heading}>
            <AppText {...headingProps} style={periodStyle}>
              {t(`reports.units.${unit}`)}
            </AppText>
            {columns.map(({name, style}) => (
              <AppText key={name} {...headingProps} align="right" style={style}>
                {t(`reports.${name}`)}
              </AppText>
            ))}
          </View>
          {rows.map(flow => (
            <Touchable
              key={flow.period}
              feedback="highlight"
              onPress={() => onSelect(flow.period)}
              style={styles.row}>
              {renderCells(formatPeriod(flow.period), flow)}
            </Touchable>
          ))}
          <View accessible style={styles.row}>
            {renderCells(t('reports.total'), total, 'bold')}
          </View>
        </View>
      </ScrollView>
    </Card>
  );
}

const useStyles = makeStyles(({colors}) => ({
  table: {flexGrow: 1},
  heading: {flexDirection: 'row', gap: spacing.xs, paddingBottom: spacing.sm},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  cell: {flexGrow: 1},
}));
