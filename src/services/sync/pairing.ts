import {deleteRejectedVersions} from '../../database/dirtyRowQueries';
import {AppError} from '../../domain/AppError';
import {
  normalizePairingCode,
  PAIRING_CODE_LENGTH,
} from '../../domain/sync/pairingCode';
import {listLocalBackups} from '../backup/localBackups';
import {LIST_BACKUPS_REQUEST} from '../backup/serverBackups';
import {createId, type ServiceContext} from '../context';
import {writeCredential} from '../server/credential';
import {replaceCredential, sendWithPairingCode} from '../server/pairingCode';
import {getServerUrl} from '../server/serverAddress';
import {isServerError, sendServerRequest} from '../server/serverClient';
import {clearJobFailures, enqueueJob, jobQueueSetting} from './jobQueue';
import {
  getSyncCredential,
  rotateCredential,
  sendPairedRequest,
} from './pairedRequests';
import {
  getSyncLock,
  lastSyncSetting,
  resetSyncState,
} from './synchronizeRecords';

/** Turns sync on with the stored code. The SQL transaction comes last, so that a failure leaves sync off. */
async function enableSync(context: ServiceContext): Promise<void> {
  await clearJobFailures(context);
  await lastSyncSetting.write(context, null);
  await enqueueJob(context, {kind: 'sync'});
  const newestBackup = (await listLocalBackups(context)).find(
    backup => backup.kind !== 'safety',
  );
  if (newestBackup) {
    const {fileName} = newestBackup;
    await enqueueJob(context, {kind: 'uploadBackup', fileName});
  }
  await context.database.write(resetSyncState);
}

/** Turns sync on, with the code that a store order has created or else a new one. The first sync is queued. */
export function startSync(context: ServiceContext): Promise<void> {
  return getSyncLock(context)(async () => {
    await sendWithPairingCode(context, LIST_BACKUPS_REQUEST);
    await enableSync(context);
  });
}

/** Pairs with the data set of the code in `text`, once the server has accepted it. The first sync is queued. */
export async function joinDataSet(
  context: ServiceContext,
  text: string,
): Promise<void> {
  const code = normalizePairingCode(text);
  if (code === null) {
    throw new AppError(
      'sync.errors.malformedCode',
      `The code does not have ${PAIRING_CODE_LENGTH} valid symbols`,
    );
  }
  const credential = {serverUrl: await getServerUrl(context), code};
  await sendServerRequest(context, credential, LIST_BACKUPS_REQUEST);
  await getSyncLock(context)(async () => {
    await replaceCredential(context, credential);
    await enableSync(context);
  });
}

/** Replaces the code, which locks out every other device until it enters the new one. */
export function replacePairingCode(context: ServiceContext): Promise<void> {
  return getSyncLock(context)(async () => {
    const credential = {
      retryToken: createId(),
      ...(await getSyncCredential(context)),
    };
    await writeCredential(context, credential);
    await rotateCredential(context, credential).catch((error: unknown) => {
      throw isServerError(error, 'unreachable')
        ? new AppError('sync.errors.replacementUnconfirmed', String(error))
        : error;
    });
    await clearJobFailures(context);
  });
}

async function disableSync(context: ServiceContext): Promise<void> {
  await replaceCredential(context, null);
  await context.database.write(deleteRejectedVersions);
  await jobQueueSetting.write(context, []);
}

/** Turns sync off and forgets the code. The records stay on the device and on the server. */
export function disconnectDevice(context: ServiceContext): Promise<void> {
  return getSyncLock(context)(() => disableSync(context));
}

/** Erases the data set and its backups from the server, and disconnects. Every device keeps its own records. */
export function eraseServerData(context: ServiceContext): Promise<void> {
  return getSyncLock(context)(async () => {
    await sendPairedRequest(context, {method: 'DELETE', path: '/pairings'});
    await disableSync(context);
  });
}
