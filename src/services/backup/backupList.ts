import {
  parseBackupFileName,
  type BackupFileName,
} from '../../domain/backup/backupFileName';
import type {Backup} from '../../domain/sync/protocol';
import {compareNewestFirst, type LocalBackup} from './localBackups';

/** One backup file, which is on this device, on the server, or both. */
export interface BackupListItem extends BackupFileName {
  fileName: string;
  sizeBytes: number;
  isOnDevice: boolean;
  serverId: string | null;
}

/** Returns one item for each file name, newest first. */
export function mergeBackupLists(
  localBackups: readonly LocalBackup[],
  serverBackups: readonly Backup[],
): BackupListItem[] {
  const items = new Map<string, BackupListItem>();
  for (const {id, fileName, sizeBytes, createdAt} of serverBackups) {
    items.set(fileName, {
      ...(parseBackupFileName(fileName) ?? {createdAt, kind: 'manual'}),
      fileName,
      sizeBytes,
      isOnDevice: false,
      serverId: id,
    });
  }
  for (const backup of localBackups) {
    const serverId = items.get(backup.fileName)?.serverId ?? null;
    items.set(backup.fileName, {...backup, isOnDevice: true, serverId});
  }
  return [...items.values()].sort(compareNewestFirst);
}
