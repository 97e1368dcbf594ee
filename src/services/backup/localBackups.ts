import {
  formatBackupFileName,
  parseBackupFileName,
  type BackupFileName,
  type BackupKind,
} from '../../domain/backup/backupFileName';
import {serializeBackupFile} from '../../domain/backup/serializeBackupFile';
import type {RecordCollections} from '../../domain/records';
import {createId, getNow, type ServiceContext} from '../context';

export interface LocalBackup extends BackupFileName {
  fileName: string;
  sizeBytes: number;
}

export const RETAINED_BACKUP_COUNTS: Record<BackupKind, number> = {
  manual: Infinity,
  automatic: 14,
  safety: 5,
};

export function compareNewestFirst(
  first: BackupFileName,
  second: BackupFileName,
): number {
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}

/** Returns the backups on this device, newest first. */
export async function listLocalBackups(
  context: ServiceContext,
): Promise<LocalBackup[]> {
  const files = await context.adapters.files.listBackupFiles();
  return files
    .flatMap(file => {
      const name = parseBackupFileName(file.fileName);
      return name ? {...file, ...name} : [];
    })
    .sort(compareNewestFirst);
}

export async function deleteLocalBackup(
  context: ServiceContext,
  fileName: string,
): Promise<void> {
  await context.adapters.files.deleteBackupFile(fileName);
  context.changeEvents.emit('backups');
}

/** Writes `records` to a new file, then prunes the oldest files of its kind. Returns the file's name. */
export async function writeLocalBackup(
  context: ServiceContext,
  kind: BackupKind,
  records: RecordCollections,
): Promise<string> {
  const {files, deviceInfo} = context.adapters;
  const createdAt = getNow(context).toISOString();
  const fileName = formatBackupFileName(
    {createdAt, kind},
    createId().slice(0, 8),
  );
  // Listed before the write, so that a clock that was set back cannot make the new file the oldest.
  const expiredBackups = (await listLocalBackups(context))
    .filter(backup => backup.kind === kind)
    .slice(RETAINED_BACKUP_COUNTS[kind] - 1);

  const edition = deviceInfo.getEdition();
  await files.writeBackupFile(
    fileName,
    await serializeBackupFile({edition, createdAt, records}),
  );
  context.changeEvents.emit('backups');
  for (const backup of expiredBackups) {
    await deleteLocalBackup(context, backup.fileName);
  }
  return fileName;
}
