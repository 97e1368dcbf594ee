import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '../../components/SegmentedControl';
import type {DateRange, Period, PeriodUnit} from '../../domain/dateRanges';
import {fillEmptyPeriods, type Report} from '../../domain/reports';
import {PeriodChartCard, PERIODS_PER_PAGE} from './PeriodChartCard';
import {TotalsTable} from './TotalsTable';

const PERIOD_UNITS: PeriodUnit[] = ['month', 'year'];
/** A report with more months than this starts out grouped by year. */
const MAX_DEFAULT_MONTH_COUNT = 24;

interface Props {
  report: Report;
  range: DateRange;
  onSelect(period: Period): void;
}

/** The bar chart and the totals table, which share their grouping by month or year. */
export function PeriodCards({report, range, onSelect}: Props) {
  const {t} = useTranslation();
  const [chosenUnit, setUnit] = useState<PeriodUnit>();
  const months = fillEmptyPeriods(report.periods.month, range, 'month');
  const unit =
    chosenUnit ?? (months.length > MAX_DEFAULT_MONTH_COUNT ? 'year' : 'month');
  return (
    <>
      <PeriodChartCard
        flows={
          unit === 'month'
            ? months
            : fillEmptyPeriods(report.periods.year, range, 'year')
        }
        onSelect={onSelect}>
        {(months.length > PERIODS_PER_PAGE || unit === 'year') && (
          <SegmentedControl
            label={t('reports.unit')}
            options={PERIOD_UNITS.map(value => ({
              value,
              label: t(`reports.units.${value}`),
            }))}
            value={unit}
            onChange={setUnit}
          />
        )}
      </PeriodChartCard>
      <TotalsTable report={report} unit={unit} onSelect={onSelect} />
    </>
  );
}
