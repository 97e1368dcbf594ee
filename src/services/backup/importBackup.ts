import {selectSnapshot} from '../../database/snapshotQueries';
import type {BackupFile} from '../../domain/backup/backupFile';
import {buildImportedRecords} from '../../domain/backup/importPlan';
import type {RecordCollections} from '../../domain/records';
import {getNow, type ServiceContext} from '../context';
import {mergeCategories, skipAllUsedCheckNos} from '../sync/normalizeRecords';
import {writeLocalBackup} from './localBackups';
import {countRecords, saveCollections} from './saveCollections';

/** The counts of what an import adds. */
export interface ImportSummary {
  accountCount: number;
  transactionCount: number;
  /** Records of all types. */
  recordCount: number;
}

function summarizeImport(additions: RecordCollections): ImportSummary {
  return {
    accountCount: additions.account.length,
    transactionCount: additions.transaction.length,
    recordCount: countRecords(additions),
  };
}

export async function previewImport(
  context: ServiceContext,
  file: BackupFile,
): Promise<ImportSummary> {
  const current = await context.database.read(selectSnapshot);
  return summarizeImport(
    buildImportedRecords(file.records, current, getNow(context)),
  );
}

/** Saves a safety backup, then adds the records of `file` that are not present yet, in one SQL transaction. */
export function importBackup(
  context: ServiceContext,
  file: BackupFile,
  onProgress?: (fraction: number) => void,
): Promise<ImportSummary> {
  return context.database.write(async sql => {
    const current = await selectSnapshot(sql);
    const additions = buildImportedRecords(
      file.records,
      current,
      getNow(context),
    );
    if (countRecords(additions) > 0) {
      await writeLocalBackup(context, 'safety', current);
      await saveCollections(sql, additions, onProgress);
      await mergeCategories(sql);
      await skipAllUsedCheckNos(sql);
    }
    return summarizeImport(additions);
  });
}
