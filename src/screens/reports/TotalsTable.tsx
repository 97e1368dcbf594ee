import {makeStyles} from '@rneui/themed';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Card} from '../../components/Card';
import {Touchable} from '../../components/Touchable';
import type {Period, PeriodUnit} from '../../domain/dateRanges';
import {formatSignedCurrency} from '../../domain/money';
import type {Cents} from '../../domain/records';
import {getNetAmount, type CashFlow, type Report} from '../../domain/reports';
import {fontSize, sizes, spacing} from '../../theme/tokens';
import {formatPeriod} from './periodLabels';
import {TotalsCells, TotalsHeading, type ColumnWidths} from './TotalsCells';

/** The width of a bold digit. Separators are narrower, which leaves the gap between columns. */
const CHARACTER_WIDTH = fontSize.caption * 0.58;
/** Holds a month and year, or a heading. */
const MIN_CELL_LENGTH = 8;

function estimateColumnWidths(
  flows: readonly CashFlow[],
  fontScale: number,
): ColumnWidths {
  const estimateWidth = (amounts: Cents[]) =>
    Math.max(
      MIN_CELL_LENGTH,
      ...amounts.map(amount => formatSignedCurrency(amount).length),
    ) *
    CHARACTER_WIDTH *
    fontScale;
  return {
    period: estimateWidth([]),
    income: estimateWidth(flows.map(flow => flow.income)),
    expense: estimateWidth(flows.map(flow => flow.expense)),
    net: estimateWidth(flows.map(getNetAmount)),
  };
}

interface Props {
  report: Report;
  unit: PeriodUnit;
  onSelect(period: Period): void;
}

/** Newest first. When the columns do not fit, each row stacks its amounts, so that no digit is cut off. */
export function TotalsTable({report: {total, periods}, unit, onSelect}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const flows = [...periods[unit]].reverse();
  const columnWidths = estimateColumnWidths([total, ...flows], fontScale);
  const requiredWidth = Object.values(columnWidths).reduce(
    (sum, width) => sum + width,
  );
  const widths = requiredWidth <= availableWidth ? columnWidths : null;
  return (
    <Card title={t('reports.totals')}>
      <View
        onLayout={event => setAvailableWidth(event.nativeEvent.layout.width)}>
        {widths && (
          <TotalsHeading label={t(`reports.units.${unit}`)} widths={widths} />
        )}
        {flows.map(flow => (
          <Touchable
            key={flow.period}
            feedback="highlight"
            onPress={() => onSelect(flow.period)}
            style={styles.row}>
            <TotalsCells
              label={formatPeriod(flow.period)}
              flow={flow}
              widths={widths}
            />
          </Touchable>
        ))}
        <View accessible style={styles.row}>
          <TotalsCells
            label={t('reports.total')}
            flow={total}
            widths={widths}
            isTotal
          />
        </View>
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({colors}) => ({
  row: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
