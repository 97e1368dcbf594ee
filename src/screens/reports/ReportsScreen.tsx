import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/TabHeader';
import {
  useLedgerScope,
  type LedgerScopeState,
} from '../../components/useLedgerScope';
import {useAppNavigation} from '../../navigation/routes';
import {useReportQuery} from '../../store/ledgerToolsApi';
import {ReportContent} from './ReportContent';
import {ScopeChips} from './ScopeChips';

function EmptyReport({state}: {state: LedgerScopeState}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const nextStep =
    state.hasAccounts && state.scope.startDate !== undefined
      ? {
          message: t('reports.empty.rangeMessage'),
          action: {
            label: t('reports.empty.showAllTime'),
            onPress: state.selectAllTime,
          },
        }
      : {
          message: t('reports.empty.message'),
          action: {
            label: t('reports.empty.openAccounts'),
            onPress: () => navigation.navigate('Tabs', {screen: 'Accounts'}),
          },
        };
  return (
    <EmptyState
      icon="donut-large"
      title={t('reports.empty.title')}
      {...nextStep}
    />
  );
}

export function ReportsScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const scopeState = useLedgerScope('last12Months');
  const {scope} = scopeState;
  // The tab stays mounted, and every write would otherwise recompute the report.
  const query = useReportQuery(scope, {skip: !useIsFocused()});
  return (
    <Screen isWide>
      <TabHeader title={t('common.tabs.reports')}>
        <IconButton
          icon="ios-share"
          label={t('csvExport.title')}
          onPress={() =>
            navigation.navigate('CsvExport', {accountId: scope.accountId})
          }
        />
      </TabHeader>
      <ScopeChips state={scopeState} />
      <QueryView query={query}>
        {report =>
          report.periods.month.length > 0 ? (
            <ReportContent report={report} scope={scope} />
          ) : (
            <EmptyReport state={scopeState} />
          )
        }
      </QueryView>
    </Screen>
  );
}
