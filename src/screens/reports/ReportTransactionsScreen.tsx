import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountText} from '../../components/AmountText';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {ScreenFrame} from '../../components/ScreenFrame';
import {TransactionList} from '../../components/transactionList/TransactionList';
import {useScreenHeader} from '../../components/useScreenHeader';
import type {DateRange} from '../../domain/dateRanges';
import {formatDate} from '../../domain/dates';
import type {Report} from '../../domain/reports';
import {useRouteParams} from '../../navigation/routes';
import type {RegisterFilter} from '../../services/register';
import {useReportQuery} from '../../store/ledgerToolsApi';
import {spacing} from '../../theme/tokens';
import {SummaryTiles} from './SummaryTiles';

function RangeCaption({startDate, endDate}: DateRange) {
  const {t} = useTranslation();
  return (
    <AppText variant="label" color="secondaryText" align="center">
      {startDate && endDate
        ? t('reports.span', {
            first: formatDate(startDate),
            last: formatDate(endDate),
          })
        : t('reports.scope.ranges.allTime')}
    </AppText>
  );
}

function FilterTotals({
  report,
  filter,
}: {
  report: Report;
  filter: RegisterFilter;
}) {
  const {t} = useTranslation();
  const {categoryId, direction} = filter;
  if (direction === undefined) {
    return (
      <View style={styles.totals}>
        <RangeCaption {...filter} />
        <SummaryTiles total={report.total} />
      </View>
    );
  }
  const amount =
    report.shares[direction].find(share => share.categoryId === categoryId)
      ?.amount ?? 0;
  return (
    <Card style={styles.totals}>
      <RangeCaption {...filter} />
      <AmountText
        amount={direction === 'income' ? amount : -amount}
        isSigned
        variant="title"
        align="center"
      />
      <AppText variant="caption" color="secondaryText" align="center">
        {t('reports.splitNote')}
      </AppText>
    </Card>
  );
}

/** The transactions behind one category or one period of a report. */
export function ReportTransactionsScreen() {
  const {t} = useTranslation();
  const {title, filter} = useRouteParams<'ReportTransactions'>();
  const {accountId, startDate, endDate} = filter;
  const query = useReportQuery({accountId, startDate, endDate});
  useScreenHeader({title});
  return (
    <ScreenFrame>
      <TransactionList
        filter={filter}
        header={
          <QueryView query={query}>
            {report => <FilterTotals report={report} filter={filter} />}
          </QueryView>
        }
        emptyState={
          <EmptyState
            icon="search-off"
            title={t('reports.noTransactions.title')}
            message={t('reports.noTransactions.message')}
          />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({totals: {gap: spacing.sm}});
