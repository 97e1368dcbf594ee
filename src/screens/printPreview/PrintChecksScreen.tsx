import {MicrOrderQuestion} from '../../components/printing/MicrOrderQuestion';
import {LoadingState} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {isPersonalStandard} from '../../domain/accountRules';
import {useRouteParams} from '../../navigation/routes';
import {useCheckPrintStatusQuery} from '../../store/printingApi';
import {ChecksPreview} from './ChecksPreview';
import {PrintRefusal} from './PrintRefusal';

export function PrintChecksScreen() {
  const {transactionIds} = useRouteParams<'PrintChecks'>();
  const {
    currentData: status,
    error,
    refetch,
  } = useCheckPrintStatusQuery(transactionIds);
  if (error) {
    return <PrintRefusal error={error} onRetry={refetch} />;
  }
  if (!status) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  if (isPersonalStandard(status.account) && status.account.micrOrder === null) {
    return (
      <MicrOrderQuestion
        account={status.account}
        checkNo={status.checks[0].checkNo}
      />
    );
  }
  return <ChecksPreview status={status} />;
}
