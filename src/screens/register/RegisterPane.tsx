import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {TabHeader} from '../../components/TabHeader';
import type {AccountSummary} from '../../services/accounts';
import {spacing} from '../../theme/tokens';
import {RegisterButtons, type RegisterView} from './RegisterButtons';
import {RegisterContent} from './RegisterContent';

/** The register beside the accounts on a tablet. */
export function RegisterPane({summary}: {summary: AccountSummary}) {
  const [view, setView] = useState<RegisterView>('list');
  return (
    <View style={styles.pane}>
      <View style={styles.header}>
        <TabHeader title={summary.account.name}>
          <RegisterButtons
            account={summary.account}
            view={view}
            onChangeView={setView}
            color="accent"
          />
        </TabHeader>
      </View>
      <RegisterContent summary={summary} view={view} />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {flex: 1},
  header: {paddingHorizontal: spacing.lg, paddingTop: spacing.lg, zIndex: 1},
});
