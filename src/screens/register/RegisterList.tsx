import {useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {EmptyState} from '../../components/EmptyState';
import {FloatingButton} from '../../components/FloatingButton';
import {TransactionList} from '../../components/transactionList/TransactionList';
import {useAppNavigation} from '../../navigation/routes';
import type {AccountSummary} from '../../services/accounts';
import {spacing} from '../../theme/tokens';
import {BalanceHeader} from './BalanceHeader';
import {CategoryChips} from './CategoryChips';
import {SearchBox} from './SearchBox';

export function RegisterList({summary}: {summary: AccountSummary}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const accountId = summary.account.id;
  const [searchText, setSearchText] = useState('');
  const [categoryId, setCategoryId] = useState<string>();
  const filter = {
    accountId,
    categoryId,
    searchText: useDeferredValue(searchText),
  };

  function clearFilters() {
    setSearchText('');
    setCategoryId(undefined);
  }

  const header = (
    <View style={styles.header}>
      <BalanceHeader summary={summary} />
      <View style={styles.filters}>
        <SearchBox text={searchText} onChange={setSearchText} />
        <CategoryChips categoryId={categoryId} onChange={setCategoryId} />
      </View>
    </View>
  );
  const emptyState =
    filter.searchText.trim() !== '' || categoryId !== undefined ? (
      <EmptyState
        icon="search-off"
        title={t('register.noMatch.title')}
        message={t('register.noMatch.message')}>
        <AppButton
          variant="secondary"
          title={t('register.noMatch.action')}
          onPress={clearFilters}
        />
      </EmptyState>
    ) : (
      <EmptyState
        icon="receipt-long"
        title={t('register.empty.title')}
        message={t('register.empty.message')}>
        <AppButton
          variant="secondary"
          title={t('register.menu.importFile')}
          onPress={() => navigation.navigate('ImportFile', {accountId})}
        />
      </EmptyState>
    );
  return (
    <>
      <TransactionList
        filter={filter}
        header={header}
        emptyState={emptyState}
      />
      <FloatingButton
        label={t('register.add')}
        onPress={() => navigation.navigate('TransactionEdit', {accountId})}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md, marginBottom: -spacing.sm},
  filters: {gap: spacing.xs},
});
