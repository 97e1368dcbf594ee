import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {useDialogs} from '../../components/dialogs/useDialogs';
import {useAction} from '../../components/useAction';
import type {Account} from '../../domain/records';
import {deleteAccount} from '../../services/accounts';

export function DeleteAccountButton({
  account,
  onDeleted,
}: {
  account: Account;
  onDeleted(): void;
}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const [deleteWithConfirmation, isDeleting] = useAction(async context => {
    const isConfirmed = await dialogs.confirmAction({
      title: t('accounts.edit.deleteTitle', {name: account.name}),
      message: t('accounts.edit.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAccount(context, account.id);
      onDeleted();
    }
  });
  return (
    <AppButton
      variant="danger"
      icon="delete-outline"
      title={t('accounts.edit.delete')}
      isLoading={isDeleting}
      onPress={deleteWithConfirmation}
    />
  );
}
