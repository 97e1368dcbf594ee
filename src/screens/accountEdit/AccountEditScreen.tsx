import {skipToken} from '@reduxjs/toolkit/query';
import {QueryView} from '../../components/QueryView';
import {useRouteParams} from '../../navigation/routes';
import {useAccountFormDataQuery} from '../../store/formApi';
import {AccountForm} from './AccountForm';

const NO_IMAGES = {logo: null, bankLogo: null, signature: null};

export function AccountEditScreen() {
  const accountId = useRouteParams<'AccountEdit'>()?.accountId;
  const query = useAccountFormDataQuery(accountId ?? skipToken);
  if (accountId === undefined) {
    return <AccountForm account={null} images={NO_IMAGES} />;
  }
  return (
    <QueryView query={query} keepsData>
      {({account, images}) => <AccountForm account={account} images={images} />}
    </QueryView>
  );
}
