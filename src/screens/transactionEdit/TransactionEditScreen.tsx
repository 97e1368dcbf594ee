import {useState} from 'react';
import {QueryView} from '../../components/QueryView';
import {useToday} from '../../components/useToday';
import {isEditable} from '../../domain/transactionRules';
import {useRouteParams} from '../../navigation/routes';
import type {TransactionFormData} from '../../services/transactionForm';
import {useTransactionFormDataQuery} from '../../store/formApi';
import {TransactionDetails} from './TransactionDetails';
import {TransactionForm} from './TransactionForm';

function TransactionEditor({data}: {data: TransactionFormData}) {
  const {date} = useRouteParams<'TransactionEdit'>();
  const today = useToday();
  // An open form stays open if another device prints the check; saving then explains the refusal.
  const [isReadOnly] = useState(
    data.transaction !== null && !isEditable(data.transaction),
  );
  if (isReadOnly && data.transaction) {
    return (
      <TransactionDetails
        transaction={data.transaction}
        account={data.account}
      />
    );
  }
  return <TransactionForm data={data} defaultDate={date ?? today} />;
}

export function TransactionEditScreen() {
  const {accountId, transactionId, favoriteId} =
    useRouteParams<'TransactionEdit'>();
  const query = useTransactionFormDataQuery({
    accountId,
    transactionId,
    favoriteId,
  });
  return (
    <QueryView query={query} keepsData>
      {data => <TransactionEditor data={data} />}
    </QueryView>
  );
}
