import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/Toast';
import type {Payment} from '../../components/transactionForm/paymentValues';
import {useAction} from '../../components/useAction';
import {AppError} from '../../domain/AppError';
import {saveFavorite} from '../../services/favorites';

/** Returns the action that saves a payment as a new favorite of the account. */
export function useSaveFavorite(accountId: string) {
  const {t} = useTranslation();
  const [saveAsFavorite] = useAction(
    async (
      context,
      {kind, amount, payee, payeeAddress, memo, splits}: Payment,
    ) => {
      if (payee.trim() === '') {
        throw new AppError(
          'transactions.errors.favoriteNeedsPayee',
          'A favorite requires a non-empty payee',
        );
      }
      await saveFavorite(context, {
        accountId,
        kind,
        amount,
        payee,
        payeeAddress,
        memo,
        splits,
      });
      showToast(t('transactions.favoriteSaved'));
    },
  );
  return saveAsFavorite;
}
