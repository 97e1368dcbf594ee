import {useTranslation} from 'react-i18next';
import {Columns} from '../../components/Columns';
import {QueryView} from '../../components/QueryView';
import {
  getPeriodRange,
  intersectRanges,
  type Period,
} from '../../domain/dateRanges';
import type {CategoryKind} from '../../domain/records';
import type {Report} from '../../domain/reports';
import {useAppNavigation} from '../../navigation/routes';
import type {LedgerScope} from '../../services/ledgerScope';
import {useCategoriesQuery} from '../../store/ledgerApi';
import {CategoryCard} from './CategoryCard';
import {PeriodCards} from './PeriodCards';
import {formatPeriod} from './periodLabels';
import {SummaryTiles} from './SummaryTiles';

export function ReportContent({
  report,
  scope,
}: {
  report: Report;
  scope: LedgerScope;
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const categoriesQuery = useCategoriesQuery();

  function openCategory(categoryId: string, direction: CategoryKind) {
    const category = categoriesQuery.data?.find(({id}) => id === categoryId);
    navigation.navigate('ReportTransactions', {
      title: category?.name ?? t('common.uncategorized'),
      filter: {...scope, categoryId, direction},
    });
  }

  function openPeriod(period: Period) {
    navigation.navigate('ReportTransactions', {
      title: formatPeriod(period, 'MMMM YYYY'),
      filter: {...scope, ...intersectRanges(scope, getPeriodRange(period))},
    });
  }

  return (
    <>
      <SummaryTiles total={report.total} />
      <Columns
        left={
          <QueryView query={categoriesQuery}>
            {categories => (
              <CategoryCard
                report={report}
                categories={categories}
                onSelect={openCategory}
              />
            )}
          </QueryView>
        }
        right={
          <PeriodCards report={report} range={scope} onSelect={openPeriod} />
        }
      />
    </>
  );
}
