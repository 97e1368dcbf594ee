import type {Account} from '../../domain/records';
import {useAccountSummariesQuery} from '../../store/ledgerApi';

/** The accounts only mark compatible products, so the store also works when they cannot be read. */
export function useAccounts(): Account[] {
  const {data = []} = useAccountSummariesQuery();
  return data.map(({account}) => account);
}
