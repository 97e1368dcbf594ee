import {purgeRecords, selectSnapshot} from '../../database/snapshotQueries';
import type {BackupFile} from '../../domain/backup/backupFile';
import {
  buildEdits,
  findAbsentRecords,
  findDifferingRecords,
} from '../../domain/backup/recordChanges';
import {buildCollections} from '../../domain/backup/recordCollections';
import {
  buildRestoredRecords,
  calculateRestoreImpact,
  type RestoreImpact,
} from '../../domain/backup/restorePlan';
import type {RecordByType, RecordType} from '../../domain/records';
import {getNow, type ServiceContext} from '../context';
import {deleteLastImport} from '../importing/lastImport';
import {readSyncCredential} from '../server/credential';
import {attemptSync} from '../sync/attemptSync';
import {mergeCategories, skipAllUsedCheckNos} from '../sync/normalizeRecords';
import {getSyncLock} from '../sync/synchronizeRecords';
import {writeLocalBackup} from './localBackups';
import {saveCollections} from './saveCollections';

const SYNC_TIMEOUT_MS = 30_000;

export interface RestorePreview extends RestoreImpact {
  isPaired: boolean;
  /** When false on a paired device, the counts omit what other devices have changed since the last sync. */
  hasSynced: boolean;
}

/** Syncs when it can, then counts what restoring `file` would change. */
export async function previewRestore(
  context: ServiceContext,
  file: BackupFile,
): Promise<RestorePreview> {
  const hasSynced = await attemptSync(context, SYNC_TIMEOUT_MS);
  const current = await context.database.read(selectSnapshot);
  return {
    ...(await calculateRestoreImpact(file, current)),
    isPaired: (await readSyncCredential(context)) !== null,
    hasSynced,
  };
}

/**
 * Saves a safety backup, then replaces the records with those of `file` in one SQL transaction.
 * On a paired device the differences are new edits, so that the next sync spreads them instead of undoing them.
 */
export function restoreBackup(
  context: ServiceContext,
  file: BackupFile,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  return getSyncLock(context)(async () => {
    const isPaired = (await readSyncCredential(context)) !== null;
    await context.database.write(async sql => {
      await skipAllUsedCheckNos(sql);
      const current = await selectSnapshot(sql);
      await writeLocalBackup(context, 'safety', current);
      const restored = buildRestoredRecords(file, current);

      async function prepareWrites<Type extends RecordType>(
        type: Type,
      ): Promise<RecordByType[Type][]> {
        if (isPaired) {
          return buildEdits(current[type], restored[type], getNow(context));
        }
        const absentRecords = findAbsentRecords(current[type], restored[type]);
        await purgeRecords(
          sql,
          type,
          absentRecords.map(({id}) => id),
        );
        return findDifferingRecords(current[type], restored[type]);
      }

      await saveCollections(
        sql,
        await buildCollections(prepareWrites),
        onProgress,
      );
      await mergeCategories(sql);
      // An import's undo log describes records that the restore has replaced.
      for (const {id} of current.account) {
        await deleteLastImport(sql, id);
      }
    });
  });
}
