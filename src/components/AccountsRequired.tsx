import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';
import {QueryView} from './QueryView';
import type {Account} from '../domain/records';
import {useAppNavigation} from '../navigation/routes';
import {useAccountSummariesQuery} from '../store/ledgerApi';

export type AccountList = [Account, ...Account[]];

/** Renders `children` with the accounts in name order, or asks for a first account. */
export function AccountsRequired({
  children,
}: {
  children(accounts: AccountList): ReactNode;
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const summariesQuery = useAccountSummariesQuery();
  return (
    <QueryView query={summariesQuery} keepsData>
      {summaries => {
        const [first, ...rest] = summaries.map(summary => summary.account);
        return first ? (
          children([first, ...rest])
        ) : (
          <EmptyState
            icon="account-balance"
            title={t('printTab.noAccount.title')}
            message={t('printTab.noAccount.message')}
            action={{
              label: t('printTab.noAccount.action'),
              onPress: () => navigation.navigate('AccountEdit'),
            }}
          />
        );
      }}
    </QueryView>
  );
}
