import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {describeError} from '../../locales/describeError';
import type {ServiceContext} from '../../services/context';
import type {
  JobResult,
  PrintInteraction,
} from '../../services/printing/printJob';
import {useDialogs} from '../dialogs/useDialogs';
import {showToast} from '../Toast';
import {useAction} from '../useAction';

export type PrintOperation = (
  context: ServiceContext,
  interaction: PrintInteraction,
) => Promise<JobResult>;

/** Runs a print job: it asks the job's questions and reports its result. `progress` is `null` unless pages are being written. */
export function usePrintAction(
  print: PrintOperation,
  onSubmitted?: () => void,
) {
  const {t} = useTranslation();
  const {confirmAction} = useDialogs();
  const [progress, setProgress] = useState<number | null>(null);

  const interaction: PrintInteraction = {
    onProgress: fraction => setProgress(fraction < 1 ? fraction : null),
    confirmPrinted: () =>
      confirmAction({
        title: t('printing.confirmPrinted.title'),
        message: t('printing.confirmPrinted.message'),
        confirmLabel: t('printing.confirmPrinted.confirm'),
        cancelLabel: t('printing.confirmPrinted.cancel'),
      }),
    confirmRetry: error =>
      confirmAction({
        title: t('printing.notRecorded.title'),
        message: t('printing.notRecorded.message', {
          reason: describeError(error),
        }),
        confirmLabel: t('printing.notRecorded.confirm'),
      }),
  };

  const [startPrinting, isPrinting] = useAction(async context => {
    const result = await print(context, interaction).finally(() =>
      setProgress(null),
    );
    if (result === 'submitted') {
      showToast(t('printing.submitted'));
      onSubmitted?.();
    } else if (result === 'failed') {
      showToast(t('printing.failed'), 'danger');
    }
  });
  return {startPrinting, isPrinting, progress};
}
