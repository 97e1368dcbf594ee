import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../components/dialogs/useDialogs';
import {parseIntegerField} from '../../components/form/fieldValues';
import {describeCheckPaper} from '../../components/printing/describeCheckPaper';
import {JobPreviewBody} from '../../components/printing/JobPreviewBody';
import {LoadingState} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useAppNavigation} from '../../navigation/routes';
import type {SheetFeed} from '../../printing/pagination';
import type {CheckPrintStatus} from '../../services/printing/checkPrintStatus';
import {printChecks} from '../../services/printing/printChecks';
import {useCheckJobPreviewQuery} from '../../store/printingApi';
import {ChecksSummary} from './ChecksSummary';
import {CheckWarningNotice} from './CheckWarningNotice';
import {PrintRefusal} from './PrintRefusal';
import {ReprintNotice} from './ReprintNotice';
import {StartNumberRow} from './StartNumberRow';

export function ChecksPreview({status}: {status: CheckPrintStatus}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {confirmAction} = useDialogs();
  const {account, checks, printedChecks, issuedChecks} = status;
  const [feed, setFeed] = useState<SheetFeed>();
  const [startNumberText, setStartNumberText] = useState<string>();
  const {
    data: preview,
    currentData,
    error,
    refetch,
  } = useCheckJobPreviewQuery({
    transactionIds: checks.map(check => check.id),
    feed,
    // 0 stands for text that is not a number, and the service refuses it.
    startCheckNo:
      startNumberText === undefined
        ? undefined
        : parseIntegerField(startNumberText, 0) || 0,
  });
  const isStartNumberError =
    error &&
    'code' in error &&
    error.code === 'printing.errors.invalidStartNumber';

  if (error && !(preview && isStartNumberError)) {
    return <PrintRefusal error={error} onRetry={refetch} status={status} />;
  }
  if (!preview) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }

  const confirmReprint = () =>
    confirmAction({
      title: t('printing.reprint.confirmTitle'),
      message: t('printing.reprint.confirmMessage'),
      confirmLabel: t('printing.reprint.confirm'),
    });
  const canChangeNumbers =
    account.format !== 'standard' && printedChecks.length === 0;
  return (
    <JobPreviewBody
      preview={preview}
      summary={<ChecksSummary preview={preview} />}
      isStale={currentData === undefined}
      paperDescription={describeCheckPaper(account)}
      onFeedChange={setFeed}
      paperRow={
        canChangeNumbers && (
          <StartNumberRow
            text={startNumberText ?? String(checks[0].checkNo)}
            onChangeText={setStartNumberText}
            error={error?.message}
          />
        )
      }
      notices={
        <>
          <ReprintNotice status={status} />
          {preview.warnings.map(warning => (
            <CheckWarningNotice key={warning.type} warning={warning} />
          ))}
        </>
      }
      onAlign={() =>
        navigation.navigate('PrinterAlignment', {accountId: account.id})
      }
      onPrint={async (context, interaction) =>
        issuedChecks.length === 0 || (await confirmReprint())
          ? printChecks(context, preview, interaction)
          : 'cancelled'
      }
      onSubmitted={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
