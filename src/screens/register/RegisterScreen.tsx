import {useState} from 'react';
import {QueryView} from '../../components/QueryView';
import {ScreenFrame} from '../../components/ScreenFrame';
import {useScreenHeader} from '../../components/useScreenHeader';
import {useRouteParams} from '../../navigation/routes';
import {useAccountSummaryQuery} from '../../store/ledgerApi';
import {RegisterButtons, type RegisterView} from './RegisterButtons';
import {RegisterContent} from './RegisterContent';

export function RegisterScreen() {
  const {accountId} = useRouteParams<'Register'>();
  const query = useAccountSummaryQuery(accountId);
  const [view, setView] = useState<RegisterView>('list');
  const account = query.data?.account;
  useScreenHeader({
    title: account?.name,
    buttons: account && (
      <RegisterButtons
        account={account}
        view={view}
        onChangeView={setView}
        color="onPrimary"
      />
    ),
  });
  return (
    <ScreenFrame>
      <QueryView query={query}>
        {summary => <RegisterContent summary={summary} view={view} />}
      </QueryView>
    </ScreenFrame>
  );
}
