import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {TabHeader} from '../../components/TabHeader';
import {useAppNavigation} from '../../navigation/routes';
import type {AccountSummary} from '../../services/accounts';
import {spacing} from '../../theme/tokens';
import {AccountCard} from './AccountCard';
import {TotalCard} from './TotalCard';

interface Props {
  summaries: AccountSummary[];
  selectedId?: string;
  onSelect(accountId: string): void;
}

export function AccountList({summaries, selectedId, onSelect}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const header = (
    <View style={styles.header}>
      <TabHeader title={t('common.tabs.accounts')}>
        <IconButton
          icon="add"
          label={t('accounts.add')}
          onPress={() => navigation.navigate('AccountEdit')}
        />
      </TabHeader>
      <TotalCard summaries={summaries} />
    </View>
  );
  return (
    <FlatList
      data={summaries}
      keyExtractor={({account}) => account.id}
      renderItem={({item}) => (
        <AccountCard
          summary={item}
          isSelected={item.account.id === selectedId}
          onPress={() => onSelect(item.account.id)}
        />
      )}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.lg, gap: spacing.md},
  header: {gap: spacing.lg},
});
