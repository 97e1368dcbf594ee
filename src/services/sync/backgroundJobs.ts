import {attemptDailyBackup} from '../backup/createBackup';
import type {ServiceContext} from '../context';
import {reportUnexpectedError} from '../errorReports';
import {getNextRunDelayMs, runSyncJobs} from './jobRunner';

/** Collects a run of edits into one sync. */
export const EDIT_DELAY_MS = 1_500;
/** Keeps the daily backup away from the launch and from the edit that triggers it. */
export const BACKUP_DELAY_MS = 20_000;

export interface BackgroundJobs {
  handleForeground(): void;
  stop(): void;
}

type TimerName = 'queueCheck' | 'retry' | 'backup';

/** Syncs now, after edits and on reconnect, retries with backoff, and takes the daily backup, until `stop`. */
export function startBackgroundJobs(context: ServiceContext): BackgroundJobs {
  const timers = new Map<TimerName, ReturnType<typeof setTimeout>>();
  let activeRunCount = 0;
  let isStopped = false;

  function reportError(error: unknown): void {
    reportUnexpectedError(context, error);
  }

  /** A pending timer keeps its deadline, so that a stream of events cannot postpone it forever. */
  function startTimer(
    name: TimerName,
    delayMs: number,
    task: () => Promise<void>,
  ): void {
    if (!isStopped && !timers.has(name)) {
      const timer = setTimeout(() => {
        timers.delete(name);
        task().catch(reportError);
      }, delayMs);
      timers.set(name, timer);
    }
  }

  async function runJobs(): Promise<void> {
    clearTimeout(timers.get('retry'));
    timers.delete('retry');
    activeRunCount += 1;
    try {
      await runSyncJobs(context);
    } finally {
      activeRunCount -= 1;
    }
    startTimer('queueCheck', EDIT_DELAY_MS, checkQueue);
  }

  async function checkQueue(): Promise<void> {
    const delayMs = await getNextRunDelayMs(context);
    if (delayMs === null || activeRunCount > 0 || isStopped) {
      return;
    }
    if (delayMs === 0) {
      await runJobs();
    } else {
      startTimer('retry', delayMs, runJobs);
    }
  }

  function scheduleBackup(): void {
    startTimer('backup', BACKUP_DELAY_MS, () => attemptDailyBackup(context));
  }

  function handleForeground(): void {
    runJobs().catch(reportError);
    scheduleBackup();
  }

  const unsubscribeFromChanges = context.changeEvents.subscribe(topic => {
    if (topic === 'ledger' || topic === 'sync') {
      startTimer('queueCheck', EDIT_DELAY_MS, checkQueue);
    }
    if (topic === 'ledger') {
      scheduleBackup();
    }
  });
  const unsubscribeFromNetwork = context.adapters.network.subscribe(
    isOnline => {
      // The sync status depends on the network.
      context.changeEvents.emit('sync');
      if (isOnline) {
        runJobs().catch(reportError);
      }
    },
  );
  handleForeground();

  return {
    handleForeground,
    stop() {
      isStopped = true;
      timers.forEach(timer => clearTimeout(timer));
      unsubscribeFromChanges();
      unsubscribeFromNetwork();
    },
  };
}
