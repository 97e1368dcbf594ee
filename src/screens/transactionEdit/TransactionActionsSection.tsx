import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {useTransactionActions} from '../../components/transactionList/useTransactionActions';
import {useAction} from '../../components/useAction';
import type {Transaction} from '../../domain/records';
import {isDeletable} from '../../domain/transactionRules';

interface Props {
  /** `null` while the transaction is not yet saved. */
  transaction: Transaction | null;
  onSaveFavorite(): void;
  /** Called after the transaction has been voided or deleted. */
  onRemoved(): void;
}

export function TransactionActionsSection({
  transaction,
  onSaveFavorite,
  onRemoved,
}: Props) {
  const {t} = useTranslation();
  const {voidWithConfirmation, deleteWithUndo} = useTransactionActions();
  const [removeWith] = useAction(
    async (_, removeTransaction: (target: Transaction) => Promise<boolean>) => {
      if (transaction && (await removeTransaction(transaction))) {
        onRemoved();
      }
    },
  );
  return (
    <Section>
      <ListRow
        icon="star-outline"
        color="accent"
        title={t('transactions.saveAsFavorite')}
        trailing={null}
        onPress={onSaveFavorite}
      />
      {transaction && transaction.state !== 'void' && (
        <ListRow
          icon="block"
          color="moneyOut"
          title={t('transactions.void.action')}
          trailing={null}
          onPress={() => removeWith(voidWithConfirmation)}
        />
      )}
      {transaction && isDeletable(transaction) && (
        <ListRow
          icon="delete-outline"
          color="moneyOut"
          title={t('common.delete')}
          trailing={null}
          onPress={() => removeWith(deleteWithUndo)}
        />
      )}
    </Section>
  );
}
