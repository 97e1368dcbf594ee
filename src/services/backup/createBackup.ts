import {listLiveRecords} from '../../database/recordQueries';
import {
  selectSnapshot,
  selectSnapshotChecksum,
} from '../../database/snapshotQueries';
import {getLocalDate} from '../../domain/dates';
import type {IsoDate} from '../../domain/records';
import {createTaskQueue} from '../../domain/taskQueue';
import {describeError} from '../../locales/describeError';
import {defineContextState, getNow, type ServiceContext} from '../context';
import {defineDeviceSetting} from '../deviceSettings';
import {reportUnexpectedError} from '../errorReports';
import {readSyncCredential} from '../server/credential';
import {enqueueJob} from '../sync/jobQueue';
import {writeLocalBackup} from './localBackups';

const lastAutomaticBackupSetting = defineDeviceSetting<{
  date: IsoDate;
  checksum: string;
} | null>('lastAutomaticBackup', null, 'backups');

const getAutomaticBackupLock = defineContextState(createTaskQueue);

/** Writes a backup on the device and, when paired, queues its upload. Returns the file's name. */
export async function createBackup(
  context: ServiceContext,
  kind: 'manual' | 'automatic' = 'manual',
): Promise<string> {
  const records = await context.database.read(selectSnapshot);
  const fileName = await writeLocalBackup(context, kind, records);
  if (await readSyncCredential(context)) {
    await enqueueJob(context, {kind: 'uploadBackup', fileName});
  }
  return fileName;
}

const getDailyBackupState = defineContextState(() => ({
  failureMessage: null as string | null,
}));

/** Returns the user's message if the latest attempt at a daily backup failed, and otherwise `null`. */
export async function getDailyBackupFailure(
  context: ServiceContext,
): Promise<string | null> {
  return getDailyBackupState(context).failureMessage;
}

/** Runs `createDailyBackup` with no user waiting, so it keeps a failure for the screens to show. */
export async function attemptDailyBackup(
  context: ServiceContext,
): Promise<void> {
  const state = getDailyBackupState(context);
  const previousMessage = state.failureMessage;
  try {
    await createDailyBackup(context);
    state.failureMessage = null;
  } catch (error) {
    reportUnexpectedError(context, error);
    state.failureMessage = describeError(error);
  }
  if (state.failureMessage !== previousMessage) {
    context.changeEvents.emit('backups');
  }
}

/** Takes the day's automatic backup if there is an account and the records have changed since the last one. */
export function createDailyBackup(context: ServiceContext): Promise<void> {
  return getAutomaticBackupLock(context)(async () => {
    const date = getLocalDate(getNow(context));
    const lastBackup = await lastAutomaticBackupSetting.read(context);
    if (lastBackup?.date === date) {
      return;
    }
    const {accounts, checksum} = await context.database.read(async sql => ({
      accounts: await listLiveRecords(sql, 'account'),
      checksum: await selectSnapshotChecksum(sql),
    }));
    if (accounts.length > 0 && checksum !== lastBackup?.checksum) {
      await createBackup(context, 'automatic');
      await lastAutomaticBackupSetting.write(context, {date, checksum});
    }
  });
}
