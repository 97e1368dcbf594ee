import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useAppNavigation} from '../../navigation/routes';
import type {CheckPrintStatus} from '../../services/printing/checkPrintStatus';
import {ReprintNotice} from './ReprintNotice';

interface Props {
  /** An error with no `code` is a failure rather than a refusal. */
  error: {message?: string; code?: string | null};
  onRetry(): void;
  /** Absent when the checks themselves were refused. */
  status?: CheckPrintStatus;
}

/** Says why the checks cannot be printed, and leads to where that is fixed. */
export function PrintRefusal({
  error: {message = '', code},
  onRetry,
  status,
}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  if (!code) {
    return (
      <Screen>
        <ErrorState message={message} onRetry={onRetry} />
      </Screen>
    );
  }
  const editableCheck =
    status?.checks.length === 1 &&
    status.printedChecks.length === 0 &&
    status.checks[0];
  return (
    <Screen>
      {status && <ReprintNotice status={status} />}
      <EmptyState
        icon="print-disabled"
        tone="warning"
        title={t('printing.refusal.title')}
        message={message}>
        {editableCheck && (
          <AppButton
            variant="secondary"
            title={t('printing.refusal.editCheck')}
            onPress={() =>
              navigation.replace('TransactionEdit', {
                accountId: editableCheck.accountId,
                transactionId: editableCheck.id,
              })
            }
          />
        )}
        {status && (
          <AppButton
            variant="secondary"
            title={t('printing.refusal.editAccount')}
            onPress={() =>
              navigation.push('AccountEdit', {accountId: status.account.id})
            }
          />
        )}
        <AppButton
          variant={status ? 'text' : 'primary'}
          title={t('printing.refusal.goBack')}
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    </Screen>
  );
}
