import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../components/dialogs/useDialogs';
import {showToast} from '../../components/Toast';
import {useAction} from '../../components/useAction';
import {undoLastImport} from '../../services/importing/undoImport';
import {getCountOptions} from './importTexts';

/** Asks first, and then undoes the account's latest import. */
export function useUndoImport(accountId: string, onUndone?: () => void) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  return useAction(async context => {
    const isConfirmed = await dialogs.confirmAction({
      title: t('importing.undo.title'),
      message: t('importing.undo.message'),
      confirmLabel: t('importing.undo.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const {keptCount} = await undoLastImport(context, accountId);
    showToast(
      keptCount === 0
        ? t('importing.undo.finished')
        : t('importing.undo.finishedWithKept', getCountOptions(keptCount)),
      'success',
    );
    onUndone?.();
  });
}
