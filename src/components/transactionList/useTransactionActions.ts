import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Transaction} from '../../domain/records';
import {useAppNavigation} from '../../navigation/routes';
import {
  deleteTransaction,
  setTransactionCleared,
  undeleteTransaction,
  voidTransaction,
} from '../../services/transactions';
import {useServiceContext} from '../../store/ServiceProvider';
import {useDialogs} from '../dialogs/useDialogs';
import {showToast} from '../Toast';
import {showErrorToast} from '../useAction';

/** What the user can do to one transaction, each with its question and its message. The result is stable across renders. */
export function useTransactionActions() {
  const {t} = useTranslation();
  const context = useServiceContext();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();

  return useMemo(() => {
    /** Resolves with whether the write succeeded. */
    function runWrite(write: Promise<void>): Promise<boolean> {
      return write.then(
        () => true,
        error => {
          showErrorToast(context, error);
          return false;
        },
      );
    }

    async function confirmChange({
      reconciledAt,
    }: Transaction): Promise<boolean> {
      return (
        reconciledAt === null ||
        dialogs.confirmAction({
          title: t('transactions.changeReconciled.title'),
          message: t('transactions.changeReconciled.message'),
          confirmLabel: t('transactions.changeReconciled.confirm'),
          isDestructive: true,
        })
      );
    }

    return {
      confirmChange,
      openTransaction: ({id, accountId}: Transaction) =>
        navigation.navigate('TransactionEdit', {accountId, transactionId: id}),
      toggleCleared: async (transaction: Transaction) =>
        (await confirmChange(transaction)) &&
        runWrite(
          setTransactionCleared(
            context,
            transaction.id,
            transaction.state !== 'cleared',
          ),
        ),
      voidWithConfirmation: async (transaction: Transaction) =>
        (await confirmChange(transaction)) &&
        (await dialogs.confirmAction({
          title: t('transactions.void.title'),
          message: t('transactions.void.message'),
          confirmLabel: t('transactions.void.action'),
          isDestructive: true,
        })) &&
        runWrite(voidTransaction(context, transaction.id)),
      async deleteWithUndo(transaction: Transaction) {
        const isDeleted =
          (await confirmChange(transaction)) &&
          (await runWrite(deleteTransaction(context, transaction.id)));
        if (isDeleted) {
          showToast(t('transactions.deleted'), 'success', {
            label: t('common.undo'),
            onPress: () =>
              runWrite(undeleteTransaction(context, transaction.id)),
          });
        }
        return isDeleted;
      },
    };
  }, [t, context, dialogs, navigation]);
}

export type TransactionActions = ReturnType<typeof useTransactionActions>;
