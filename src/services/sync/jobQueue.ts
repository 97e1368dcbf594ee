import type {ErrorCode} from '../../domain/AppError';
import type {ServiceContext} from '../context';
import {defineDeviceSetting} from '../deviceSettings';

export type Job = {kind: 'sync'} | {kind: 'uploadBackup'; fileName: string};

export interface JobFailure {
  /** `null` for an unexpected error. */
  code: ErrorCode | null;
  /** The sentence for the user. */
  message: string;
  /** The count of consecutive failures. */
  attemptCount: number;
}

export type QueuedJob = Job & {failure: JobFailure | null};

const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

// Sending the same file again would get the same refusal.
const PERMANENT_UPLOAD_ERRORS: (ErrorCode | null)[] = [
  'server.errors.invalidRequest',
  'server.errors.conflict',
  'server.errors.bodyTooLarge',
  'server.errors.quotaExceeded',
];

/** Holds jobs only. What a sync sends is in the database's dirty rows. */
export const jobQueueSetting = defineDeviceSetting<QueuedJob[]>(
  'syncQueue',
  [],
  'sync',
);

export function isSameJob(first: Job, second: Job): boolean {
  return first.kind === 'uploadBackup' && second.kind === 'uploadBackup'
    ? first.fileName === second.fileName
    : first.kind === second.kind;
}

/** Adds `job` unless it is queued already. A sync goes before the uploads. */
export function enqueueJob(context: ServiceContext, job: Job): Promise<void> {
  return jobQueueSetting.update(context, jobs => {
    if (jobs.some(queuedJob => isSameJob(queuedJob, job))) {
      return jobs;
    }
    const newJob = {...job, failure: null};
    return job.kind === 'sync' ? [newJob, ...jobs] : [...jobs, newJob];
  });
}

export function removeJob(context: ServiceContext, job: Job): Promise<void> {
  return jobQueueSetting.update(context, jobs =>
    jobs.filter(queuedJob => !isSameJob(queuedJob, job)),
  );
}

export function clearJobFailures(context: ServiceContext): Promise<void> {
  return jobQueueSetting.update(context, jobs =>
    jobs.map(job => ({...job, failure: null})),
  );
}

export function isCodeRefused(jobs: readonly QueuedJob[]): boolean {
  return jobs.some(
    job => job.failure?.code === 'server.errors.codeNotAccepted',
  );
}

/** False for a job that runs again only when the user asks. */
export function isRetryable({kind, failure}: QueuedJob): boolean {
  return (
    kind === 'sync' ||
    !failure ||
    !PERMANENT_UPLOAD_ERRORS.includes(failure.code)
  );
}

/** Returns 0 for a job that has not failed, and a delay that doubles with each failure. */
export function getRetryDelayMs({failure}: QueuedJob): number {
  return failure
    ? Math.min(
        FIRST_RETRY_DELAY_MS * 2 ** (failure.attemptCount - 1),
        MAX_RETRY_DELAY_MS,
      )
    : 0;
}
