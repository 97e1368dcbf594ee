import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import type {Period} from '../../domain/dateRanges';
import type {PeriodFlow} from '../../domain/reports';
import {useColors} from '../../theme/theme';
import {radius, spacing} from '../../theme/tokens';
import {BarChart} from './BarChart';
import {formatPeriod} from './periodLabels';

export const PERIODS_PER_PAGE = 12;

interface Props {
  /** Consecutive periods, oldest first. */
  flows: readonly PeriodFlow[];
  onSelect(period: Period): void;
  /** A control under the title. */
  children: ReactNode;
}

function LegendItem({label, color}: {label: string; color: string}) {
  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, {backgroundColor: color}]} />
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
    </View>
  );
}

/** Shows the newest page of periods first. */
export function PeriodChartCard({flows, onSelect, children}: Props) {
  const {t} = useTranslation();
  const colors = useColors();
  const [chosenPageIndex, setPageIndex] = useState(0);
  const lastPageIndex = Math.ceil(flows.length / PERIODS_PER_PAGE) - 1;
  const pageIndex = Math.min(chosenPageIndex, lastPageIndex);
  const startIndex = Math.max(
    flows.length - (pageIndex + 1) * PERIODS_PER_PAGE,
    0,
  );
  const page = flows.slice(startIndex, startIndex + PERIODS_PER_PAGE);
  const [first = '', ...laterLabels] = page.map(flow =>
    formatPeriod(flow.period),
  );
  const last = laterLabels.pop();
  return (
    <Card title={t('reports.overTime')}>
      {children}
      <View style={styles.pager}>
        {lastPageIndex > 0 && (
          <IconButton
            icon="chevron-left"
            label={t('reports.earlier')}
            disabled={pageIndex === lastPageIndex}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        )}
        <AppText
          variant="label"
          color="secondaryText"
          align={lastPageIndex > 0 ? 'center' : 'left'}
          style={styles.span}>
          {last === undefined ? first : t('reports.span', {first, last})}
        </AppText>
        {lastPageIndex > 0 && (
          <IconButton
            icon="chevron-right"
            label={t('reports.later')}
            disabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
        )}
      </View>
      <BarChart flows={page} onSelect={onSelect} />
      <View aria-hidden style={styles.legend}>
        <LegendItem label={t('reports.income')} color={colors.chartIn} />
        <LegendItem label={t('reports.expense')} color={colors.chartOut} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  pager: {flexDirection: 'row', alignItems: 'center'},
  span: {flex: 1},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  swatch: {width: spacing.md, height: spacing.md, borderRadius: radius.pill},
});
