import {getAccountNoSuffix} from '../domain/accountRules';
import type {Account} from '../domain/records';
import type {FileAccount, ImportFile} from './fileModel';

type ReadingNotice = 'currency' | 'guessedColumns' | 'allDeposits';
type AccountNotice = 'otherAccount' | 'openingBalance';

const ACCOUNT_NO_PATTERN = /^[\dxX*• .-]*\d{4}$/;

/** Returns the doubts about how a file was read. */
export function listReadingNotices(
  {csvLayout}: ImportFile,
  {currency, rows}: FileAccount,
): ReadingNotice[] {
  const notices: (ReadingNotice | false)[] = [
    currency !== '' && 'currency',
    csvLayout?.isGuessed === true && 'guessedColumns',
    csvLayout?.mapping.columns.amount !== undefined &&
      rows.every(row => row.amount >= 0) &&
      'allDeposits',
  ];
  return notices.filter(notice => notice !== false);
}

/** Returns the signs that a file's rows may not belong in `account` as they are. */
export function listAccountNotices(
  {name, rows}: FileAccount,
  account: Account,
): AccountNotice[] {
  const notices: (AccountNotice | false)[] = [
    ACCOUNT_NO_PATTERN.test(name) &&
      !name.includes(getAccountNoSuffix(account)) &&
      'otherAccount',
    account.openingBalance !== 0 &&
      rows.some(
        ({amount, payee}) =>
          amount !== 0 && /^(?:opening|starting) balance$/i.test(payee),
      ) &&
      'openingBalance',
  ];
  return notices.filter(notice => notice !== false);
}

/** Returns the name with all but the end of an account number hidden. */
export function maskAccountName(name: string): string {
  return name.replace(/\d{2,}(\d{4})/g, '••$1');
}
