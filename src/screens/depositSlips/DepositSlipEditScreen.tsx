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

/** A new slip starts on the account of the latest one. */
function NewSlipForm() {
  const today = useToday();
  const slipsQuery = useDepositSlipsQuery();
  return (
    <AccountsRequired>
      {([firstAccount]) => (
        <QueryView query={slipsQuery} keepsData>
          {([latest]) => (
            <DepositSlipForm
              initialValues={createSlipFormValues(
                latest?.slip.accountId ?? firstAccount.id,
                today,
              )}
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
