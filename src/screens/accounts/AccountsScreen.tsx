import {makeStyles} from '@rneui/themed';
import {useState} from 'react';
import {View} from 'react-native';
import {QueryView} from '../../components/QueryView';
import {ScreenFrame} from '../../components/ScreenFrame';
import {useIsTablet} from '../../components/useIsTablet';
import {useAppNavigation} from '../../navigation/routes';
import type {AccountSummary} from '../../services/accounts';
import {useAccountSummariesQuery} from '../../store/ledgerApi';
import {sizes} from '../../theme/tokens';
import {RegisterPane} from '../register/RegisterPane';
import {AccountList} from './AccountList';
import {NoAccounts} from './NoAccounts';

function AccountsContent({summaries}: {summaries: AccountSummary[]}) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const [selectedId, setSelectedId] = useState<string>();
  const selected =
    summaries.find(({account}) => account.id === selectedId) ?? summaries[0];

  if (!selected) {
    return <NoAccounts />;
  }
  if (!isTablet) {
    return (
      <ScreenFrame>
        <AccountList
          summaries={summaries}
          onSelect={accountId => navigation.navigate('Register', {accountId})}
        />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame isWide>
      <View style={styles.panes}>
        <View style={styles.sidePane}>
          <AccountList
            summaries={summaries}
            selectedId={selected.account.id}
            onSelect={setSelectedId}
          />
        </View>
        <RegisterPane key={selected.account.id} summary={selected} />
      </View>
    </ScreenFrame>
  );
}

export function AccountsScreen() {
  const query = useAccountSummariesQuery();
  return (
    <QueryView query={query}>
      {summaries => <AccountsContent summaries={summaries} />}
    </QueryView>
  );
}

const useStyles = makeStyles(({colors}) => ({
  panes: {flex: 1, flexDirection: 'row'},
  sidePane: {
    width: sizes.sidePane,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
  },
}));
