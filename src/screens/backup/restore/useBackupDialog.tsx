import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../../components/dialogs/useDialogs';
import {useAction} from '../../../components/useAction';
import {
  pickBackupText,
  readBackupText,
  type BackupLocation,
} from '../../../services/backup/backupFiles';
import {BackupDialog} from './BackupDialog';
import type {BackupMode} from './useBackupFlow';

/** Opens the dialog that checks a backup, says what it holds, and restores or imports it. */
export function useBackupDialog() {
  const {t} = useTranslation();
  const dialogs = useDialogs();

  function showDialog(mode: BackupMode, loadText: () => Promise<string>) {
    return dialogs.showDialog(t(`backup.${mode}.title`), close => (
      <BackupDialog mode={mode} loadText={loadText} onClose={() => close()} />
    ));
  }

  const [openPickedFile] = useAction(async (context, mode: BackupMode) => {
    const text = await pickBackupText(context);
    if (text !== null) {
      await showDialog(mode, async () => text);
    }
  });
  const [openStoredBackup] = useAction((context, location: BackupLocation) =>
    showDialog('restore', () => readBackupText(context, location)),
  );
  return {openPickedFile, openStoredBackup};
}
