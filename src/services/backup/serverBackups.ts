import Joi from 'joi';
import {AppError} from '../../domain/AppError';
import type {Backup} from '../../domain/sync/protocol';
import {MAX_BACKUP_UPLOAD_BYTES} from '../../domain/sync/protocolLimits';
import type {ServiceContext} from '../context';
import type {ServerRequest} from '../server/serverClient';
import {sendPairedRequest} from '../sync/pairedRequests';

const FILE_TRANSFER_TIMEOUT_MS = 600_000;

const backupSchema = Joi.object<Backup>({
  id: Joi.string().required(),
  createdAt: Joi.string().required(),
  fileName: Joi.string().required(),
  sizeBytes: Joi.number().required(),
});

export const LIST_BACKUPS_REQUEST: ServerRequest<Backup[]> = {
  method: 'GET',
  path: '/backups',
  responseSchema: Joi.array().items(backupSchema),
};

/** Returns the backups of all paired devices, newest first. */
export function listServerBackups(context: ServiceContext): Promise<Backup[]> {
  return sendPairedRequest(context, LIST_BACKUPS_REQUEST);
}

/** Does nothing when the local file has been deleted since the upload was queued. */
export async function uploadBackup(
  context: ServiceContext,
  fileName: string,
): Promise<void> {
  const {files} = context.adapters;
  const file = (await files.listBackupFiles()).find(
    candidate => candidate.fileName === fileName,
  );
  if (!file) {
    return;
  }
  if (file.sizeBytes > MAX_BACKUP_UPLOAD_BYTES) {
    throw new AppError(
      'server.errors.bodyTooLarge',
      `sizeBytes ${file.sizeBytes} exceeds ${MAX_BACKUP_UPLOAD_BYTES}`,
    );
  }
  await sendPairedRequest(context, {
    method: 'PUT',
    path: `/backups/${encodeURIComponent(fileName)}`,
    body: await files.readBackupFile(fileName),
    responseSchema: backupSchema,
    timeoutMs: FILE_TRANSFER_TIMEOUT_MS,
  });
  context.changeEvents.emit('backups');
}

export function downloadBackup(
  context: ServiceContext,
  backupId: string,
): Promise<string> {
  return sendPairedRequest(context, {
    method: 'GET',
    path: `/backups/${encodeURIComponent(backupId)}`,
    timeoutMs: FILE_TRANSFER_TIMEOUT_MS,
  });
}

export async function deleteServerBackup(
  context: ServiceContext,
  backupId: string,
): Promise<void> {
  await sendPairedRequest(context, {
    method: 'DELETE',
    path: `/backups/${encodeURIComponent(backupId)}`,
  });
  context.changeEvents.emit('backups');
}
