import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {ProgressBar} from '../../components/ProgressBar';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useAction} from '../../components/useAction';
import {RANGE_ENDS, useLedgerScope} from '../../components/useLedgerScope';
import {formatDate} from '../../domain/dates';
import {useRouteParams} from '../../navigation/routes';
import {exportCsv} from '../../services/csvExport';
import {useExportRowCountQuery} from '../../store/ledgerToolsApi';

export function CsvExportScreen() {
  const {t} = useTranslation();
  const state = useLedgerScope(
    'allTime',
    useRouteParams<'CsvExport'>()?.accountId,
  );
  const {scope, customRange} = state;
  const query = useExportRowCountQuery(scope);
  const rowCount = query.data ?? 0;
  const [writtenRowCount, setWrittenRowCount] = useState(0);
  const [shareFile, isExporting] = useAction(context => {
    setWrittenRowCount(0);
    return exportCsv(context, scope, setWrittenRowCount);
  });
  const footer = (
    <>
      {isExporting && writtenRowCount < rowCount && (
        <ProgressBar
          label={t('csvExport.progress')}
          fraction={writtenRowCount / rowCount}
        />
      )}
      <AppButton
        title={t('csvExport.export')}
        icon="ios-share"
        disabled={rowCount === 0}
        isLoading={isExporting}
        onPress={shareFile}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <Section title={t('csvExport.include')}>
        <ListRow
          icon="account-balance"
          title={t('common.account')}
          value={state.accountLabel}
          onPress={state.chooseAccount}
        />
        <ListRow
          icon="date-range"
          title={t('reports.scope.dates')}
          value={state.rangeLabel}
          onPress={state.chooseRange}
        />
        {customRange &&
          RANGE_ENDS.map(end => (
            <ListRow
              key={end}
              icon="event"
              title={t(`reports.scope.${end}`)}
              value={formatDate(customRange[end])}
              onPress={() => state.pickRangeEnd(end)}
            />
          ))}
      </Section>
      <QueryView query={query}>
        {count =>
          count === 0 ? (
            <EmptyState
              icon="search-off"
              title={t('csvExport.empty.title')}
              message={t('csvExport.empty.message')}
            />
          ) : (
            <EmptyState
              icon="table-view"
              title={t('csvExport.rowCount', {
                count,
                formattedCount: count.toLocaleString('en-US'),
              })}
              message={t('csvExport.description')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
