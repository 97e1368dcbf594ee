import type {ServiceContext} from '../context';
import {reportUnexpectedError} from '../errorReports';
import {canRunJobs} from './jobRunner';
import {synchronizeRecords} from './synchronizeRecords';

async function syncIfPossible(context: ServiceContext): Promise<boolean> {
  try {
    if (!(await canRunJobs(context))) {
      return false;
    }
    await synchronizeRecords(context);
    return true;
  } catch (error) {
    // The caller goes on with the local data. The queue retries, and shows the cause.
    reportUnexpectedError(context, error);
    return false;
  }
}

/** Returns whether a sync completed within `timeoutMs`; a slower one continues in the background. It never rejects. */
export function attemptSync(
  context: ServiceContext,
  timeoutMs: number,
): Promise<boolean> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve(false), timeoutMs);
    syncIfPossible(context).then(hasSynced => {
      clearTimeout(timer);
      resolve(hasSynced);
    });
  });
}
