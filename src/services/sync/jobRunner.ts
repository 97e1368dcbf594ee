import {
  countUnsentRecords,
  deleteRejectedVersions,
} from '../../database/dirtyRowQueries';
import {AppError} from '../../domain/AppError';
import {createTaskQueue} from '../../domain/taskQueue';
import {describeError} from '../../locales/describeError';
import {uploadBackup} from '../backup/serverBackups';
import {defineContextState, type ServiceContext} from '../context';
import {reportUnexpectedError} from '../errorReports';
import {readSyncCredential} from '../server/credential';
import {
  clearJobFailures,
  enqueueJob,
  getRetryDelayMs,
  isCodeRefused,
  isRetryable,
  isSameJob,
  jobQueueSetting,
  removeJob,
  type QueuedJob,
} from './jobQueue';
import {synchronizeRecords} from './synchronizeRecords';

const getRunnerLock = defineContextState(createTaskQueue);

/** True when the device is paired and online, and the server has not refused its code. */
export async function canRunJobs(context: ServiceContext): Promise<boolean> {
  return (
    (await readSyncCredential(context)) !== null &&
    (await context.adapters.network.isOnline()) &&
    !isCodeRefused(await jobQueueSetting.read(context))
  );
}

async function runJob(context: ServiceContext, job: QueuedJob): Promise<void> {
  try {
    await (job.kind === 'sync'
      ? synchronizeRecords(context)
      : uploadBackup(context, job.fileName));
  } catch (error) {
    reportUnexpectedError(context, error);
    const failure = {
      code: error instanceof AppError ? error.code : null,
      message: describeError(error),
      attemptCount: (job.failure?.attemptCount ?? 0) + 1,
    };
    return jobQueueSetting.update(context, jobs =>
      jobs.map(other => (isSameJob(other, job) ? {...job, failure} : other)),
    );
  }
  return removeJob(context, job);
}

/** Queues a sync on a paired device and runs the queue once. A job that fails stays queued, with its failure. */
export function runSyncJobs(context: ServiceContext): Promise<void> {
  return getRunnerLock(context)(async () => {
    if (!(await readSyncCredential(context))) {
      return;
    }
    await enqueueJob(context, {kind: 'sync'});
    for (const job of await jobQueueSetting.read(context)) {
      if (isRetryable(job) && (await canRunJobs(context))) {
        await runJob(context, job);
      }
    }
  });
}

/** Runs the queue at the user's request, which also retries a refused code, refused uploads and rejected records. */
export async function retrySyncJobs(context: ServiceContext): Promise<void> {
  await clearJobFailures(context);
  await context.database.write(deleteRejectedVersions);
  await runSyncJobs(context);
}

/** Returns the delay after which `runSyncJobs` is due, or `null` when there is nothing that it could do. */
export async function getNextRunDelayMs(
  context: ServiceContext,
): Promise<number | null> {
  if (!(await canRunJobs(context))) {
    return null;
  }
  const jobs = (await jobQueueSetting.read(context)).filter(isRetryable);
  // A queued sync sets the delay even after an edit, because a failing sync writes to the database too.
  const syncJob = jobs.find(job => job.kind === 'sync');
  if (syncJob) {
    return getRetryDelayMs(syncJob);
  }
  if ((await context.database.read(countUnsentRecords)) > 0) {
    return 0;
  }
  return jobs.length > 0 ? Math.min(...jobs.map(getRetryDelayMs)) : null;
}
