import RNPrint from 'react-native-print';
import {createTaskQueue} from '../../domain/taskQueue';
import type {Printer, PrintResult} from '../adapters';
import {discardPath, writeTemporaryFile} from './fileSystem';
import {getErrorCode} from './getErrorCode';

/** Added by patches/react-native-print: Android did not report the job's state before the timeout. */
const UNKNOWN_STATE_ERROR_CODE = 'E_PRINT_STATE_UNKNOWN';

// The library keeps the state of one job.
const enqueueJob = createTaskQueue();

async function openPrintDialog(
  jobName: string,
  filePath: string,
): Promise<PrintResult> {
  try {
    // The result is the job's name, or no value after a cancel.
    const result: unknown = await RNPrint.print({
      filePath,
      jobName,
      isLandscape: false,
    });
    return typeof result === 'string' ? 'submitted' : 'cancelled';
  } catch (error) {
    return getErrorCode(error) === UNKNOWN_STATE_ERROR_CODE
      ? 'unknown'
      : 'failed';
  }
}

export const printer: Printer = {
  printPdf: ({name, pdfBytes}) =>
    enqueueJob(async () => {
      const {path} = await writeTemporaryFile('print-job.pdf', pdfBytes);
      const result = await openPrintDialog(name, path);
      await discardPath(path);
      return result;
    }),
};
