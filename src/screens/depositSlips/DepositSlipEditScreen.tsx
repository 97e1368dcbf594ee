import {useState} from 'react';
import {AccountsRequired} from '../../components/AccountsRequired';
import {QueryView} from '../../components/QueryView';
import {useToday} from '../../components/useToday';
import {useRouteParams} from '../../navigation/routes';
import {
  useDepositSlipQuery,
  useDepositSlipsQuery,
} from '../../store/printToolsApi';
import {DepositSlipForm} from './DepositSlipForm';
import {convertSlipToFormValues, createSlipFormValues} from './slipFormValues';

/** The values are fixed at the first render, so that a slip that syncs meanwhile cannot change the account. */
function EmptySlipForm({accountId}: {accountId: string}) {
  const today = useToday();
  const [initialValues] = useState(() =>
    createSlipFormValues(accountId, today),
  );
  return <DepositSlipForm initialValues={initialValues} />;
}

/** A new slip starts on the account of the latest one. */
function NewSlipForm() {
  const slipsQuery = useDepositSlipsQuery();
  return (
    <AccountsRequired>
      {([firstAccount]) => (
        <QueryView query={slipsQuery} keepsData>
          {([latest]) => (
            <EmptySlipForm
              accountId={latest?.slip.accountId ?? firstAccount.id}
            />
          )}
        </QueryView>
      )}
    </AccountsRequired>
  );
}

function SavedSlipForm({slipId}: {slipId: string}) {
  const slipQuery = useDepositSlipQuery(slipId);
  return (
    <QueryView query={slipQuery} keepsData>
      {summary => (
        <DepositSlipForm
          initialValues={convertSlipToFormValues(summary.slip)}
          summary={summary}
        />
      )}
    </QueryView>
  );
}

export function DepositSlipEditScreen() {
  const slipId = useRouteParams<'DepositSlipEdit'>()?.slipId;
  return slipId === undefined ? (
    <NewSlipForm />
  ) : (
    <SavedSlipForm slipId={slipId} />
  );
}
