import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../../components/Toast';
import {useAction} from '../../../components/useAction';
import type {BackupFile} from '../../../domain/backup/backupFile';
import {parseBackupFile} from '../../../domain/backup/parseBackupFile';
import {describeError} from '../../../locales/describeError';
import {
  importBackup,
  previewImport,
  type ImportSummary,
} from '../../../services/backup/importBackup';
import {
  previewRestore,
  restoreBackup,
  type RestorePreview,
} from '../../../services/backup/restoreBackup';
import type {ServiceContext} from '../../../services/context';
import {reportUnexpectedError} from '../../../services/errorReports';
import {useServiceContext} from '../../../store/ServiceProvider';

export type BackupMode = 'restore' | 'import';

export type BackupPreview = {file: BackupFile} & (
  ({mode: 'restore'} & RestorePreview) | ({mode: 'import'} & ImportSummary)
);

type FlowState =
  | {step: 'reading' | 'comparing' | 'writing'; fraction: number}
  | {step: 'confirming'; preview: BackupPreview}
  | {step: 'refused'; message: string};

export interface BackupFlowOptions {
  mode: BackupMode;
  loadText(): Promise<string>;
  onClose(): void;
}

async function previewBackup(
  context: ServiceContext,
  mode: BackupMode,
  file: BackupFile,
): Promise<BackupPreview> {
  return mode === 'restore'
    ? {mode, file, ...(await previewRestore(context, file))}
    : {mode, file, ...(await previewImport(context, file))};
}

/** Reads and previews the backup on mount. Nothing is written before `applyBackup`. */
export function useBackupFlow({mode, loadText, onClose}: BackupFlowOptions) {
  const {t} = useTranslation();
  const context = useServiceContext();
  const [state, setState] = useState<FlowState>({step: 'reading', fraction: 0});

  useEffect(() => {
    async function loadPreview() {
      const file = await parseBackupFile(await loadText(), fraction =>
        setState({step: 'reading', fraction}),
      );
      setState({step: 'comparing', fraction: 1});
      const preview = await previewBackup(context, mode, file);
      setState({step: 'confirming', preview});
    }
    loadPreview().catch((error: unknown) => {
      reportUnexpectedError(context, error);
      setState({step: 'refused', message: describeError(error)});
    });
  }, [context, mode, loadText]);

  // The outcome is a toast, because the user can close the dialog while the write goes on.
  const [applyBackup] = useAction(async (_context, preview: BackupPreview) => {
    const showProgress = (fraction: number) =>
      setState({step: 'writing', fraction});
    const writeBackup = mode === 'restore' ? restoreBackup : importBackup;
    showProgress(0);
    try {
      await writeBackup(context, preview.file, showProgress);
    } catch (error) {
      setState({step: 'confirming', preview});
      throw error;
    }
    onClose();
    showToast(t(`backup.${mode}.done`));
  });

  return {state, applyBackup};
}
