import {StyleSheet, View} from 'react-native';
import Svg, {Line, Rect} from 'react-native-svg';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {formatCompactAmount} from '../../domain/compactAmounts';
import type {Period} from '../../domain/dateRanges';
import type {Cents} from '../../domain/records';
import type {PeriodFlow} from '../../domain/reports';
import {useColors} from '../../theme/theme';
import {sizes, spacing} from '../../theme/tokens';
import {getAxisTicks} from './chartGeometry';
import {describePeriodFlow, formatPeriod} from './periodLabels';

const PLOT_HEIGHT = 176;
const LABEL_HEIGHT = 16;
const MIN_BAR_HEIGHT = 2;
const BAR_RADIUS = 2;
const MAX_PAIR_WIDTH = 64;
/** With more columns than this, every second one has a label. */
const MAX_LABEL_COUNT = 6;

const BARS = [
  {direction: 'income', x: '12%', color: 'chartIn'},
  {direction: 'expense', x: '52%', color: 'chartOut'},
] as const;

interface Props {
  flows: readonly PeriodFlow[];
  onSelect(period: Period): void;
}

/** Its labels keep their size at any text size; the totals table has the same amounts in scaled text. */
export function BarChart({flows, onSelect}: Props) {
  const colors = useColors();
  const ticks = getAxisTicks(
    Math.max(...flows.flatMap(flow => [flow.income, flow.expense])),
  );
  const scaleAmount = (amount: Cents) =>
    (amount / Math.max(...ticks)) * PLOT_HEIGHT;
  const labelStep = flows.length > MAX_LABEL_COUNT ? 2 : 1;
  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        {ticks.map(tick => (
          <AppText
            key={tick}
            variant="caption"
            color="secondaryText"
            align="right"
            allowFontScaling={false}>
            ${formatCompactAmount(tick)}
          </AppText>
        ))}
      </View>
      <View style={styles.plot}>
        <Svg width="100%" height={PLOT_HEIGHT + 1} style={styles.grid}>
          {ticks.map(tick => {
            const y = PLOT_HEIGHT - scaleAmount(tick) + 0.5;
            return (
              <Line
                key={tick}
                x1={0}
                x2="100%"
                y1={y}
                y2={y}
                stroke={colors.divider}
              />
            );
          })}
        </Svg>
        {flows.map((flow, index) => (
          <Touchable
            key={flow.period}
            feedback="highlight"
            aria-label={describePeriodFlow(flow)}
            onPress={() => onSelect(flow.period)}
            style={styles.column}>
            <View style={styles.bars}>
              <Svg width="100%" height={PLOT_HEIGHT}>
                {BARS.filter(bar => flow[bar.direction] > 0).map(
                  ({direction, x, color}) => {
                    const height = Math.max(
                      scaleAmount(flow[direction]),
                      MIN_BAR_HEIGHT,
                    );
                    return (
                      <Rect
                        key={direction}
                        x={x}
                        y={PLOT_HEIGHT - height}
                        width="36%"
                        height={height + BAR_RADIUS}
                        rx={BAR_RADIUS}
                        fill={colors[color]}
                      />
                    );
                  },
                )}
              </Svg>
            </View>
            {(flows.length - 1 - index) % labelStep === 0 && (
              <AppText
                variant="caption"
                color="secondaryText"
                align="center"
                allowFontScaling={false}
                style={styles.label}>
                {formatPeriod(flow.period, 'MMM')}
              </AppText>
            )}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', gap: spacing.sm},
  axis: {
    height: PLOT_HEIGHT + LABEL_HEIGHT,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
  },
  plot: {flex: 1, flexDirection: 'row', marginTop: LABEL_HEIGHT / 2},
  grid: {position: 'absolute'},
  column: {flex: 1, alignItems: 'center', gap: spacing.xs},
  bars: {width: '100%', maxWidth: MAX_PAIR_WIDTH},
  label: {width: sizes.touchTarget},
});
