import {AppError} from '../../domain/AppError';
import {
  BACKUP_MIME_TYPE,
  MAX_BACKUP_SIZE_MEGABYTES,
} from '../../domain/backup/backupFile';
import {decodeText} from '../../domain/decodeText';
import type {TextFile} from '../../platform/adapters';
import type {ServiceContext} from '../context';
import type {BackupListItem} from './backupList';
import {deleteLocalBackup} from './localBackups';
import {deleteServerBackup, downloadBackup} from './serverBackups';

export type BackupLocation = Pick<
  BackupListItem,
  'fileName' | 'isOnDevice' | 'serverId'
>;

/** Reads the device's copy if there is one, and downloads the file otherwise. */
export function readBackupText(
  context: ServiceContext,
  {fileName, isOnDevice, serverId}: BackupLocation,
): Promise<string> {
  return isOnDevice || serverId === null
    ? context.adapters.files.readBackupFile(fileName)
    : downloadBackup(context, serverId);
}

/** Opens the system's file picker. Returns the chosen file's text, or `null` on cancel. */
export async function pickBackupText(
  context: ServiceContext,
): Promise<string | null> {
  const maxSizeBytes = MAX_BACKUP_SIZE_MEGABYTES * 1_000_000;
  const file = await context.adapters.files.pickFile({maxSizeBytes});
  if (file.status === 'tooLarge') {
    throw new AppError(
      'backup.errors.tooLarge',
      `The picked file exceeds maxSizeBytes ${maxSizeBytes}`,
      {limit: MAX_BACKUP_SIZE_MEGABYTES},
    );
  }
  return file.status === 'selected' ? decodeText(file.bytes) : null;
}

async function readTextFile(
  context: ServiceContext,
  location: BackupLocation,
): Promise<TextFile> {
  return {
    fileName: location.fileName,
    mimeType: BACKUP_MIME_TYPE,
    text: await readBackupText(context, location),
  };
}

export async function shareBackup(
  context: ServiceContext,
  location: BackupLocation,
): Promise<'shared' | 'cancelled'> {
  return context.adapters.files.shareFile(
    await readTextFile(context, location),
  );
}

/** Opens the system's save dialog, which offers the user's cloud drive. */
export async function saveBackupAs(
  context: ServiceContext,
  location: BackupLocation,
): Promise<'saved' | 'cancelled'> {
  return context.adapters.files.saveFileAs(
    await readTextFile(context, location),
  );
}

/** Deletes the file from the server and from this device. */
export async function deleteBackup(
  context: ServiceContext,
  {fileName, serverId}: BackupLocation,
): Promise<void> {
  if (serverId !== null) {
    await deleteServerBackup(context, serverId);
  }
  await deleteLocalBackup(context, fileName);
}
