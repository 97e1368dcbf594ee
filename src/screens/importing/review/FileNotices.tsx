import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice';
import {getAccountNoSuffix} from '../../../domain/accountRules';
import {formatCurrency} from '../../../domain/money';
import type {Account} from '../../../domain/records';
import type {FileAccount, ImportFile} from '../../../importing/fileModel';
import {
  listAccountNotices,
  listReadingNotices,
  maskAccountName,
} from '../../../importing/fileNotices';

interface Props {
  file: ImportFile;
  fileAccount: FileAccount;
  account: Account;
}

export function FileNotices({file, fileAccount, account}: Props) {
  const {t} = useTranslation();
  const notices = useMemo(
    () => [
      ...listAccountNotices(fileAccount, account),
      ...listReadingNotices(file, fileAccount),
    ],
    [file, fileAccount, account],
  );
  const values = {
    currency: fileAccount.currency,
    fileAccount: maskAccountName(fileAccount.name),
    account: account.name,
    suffix: getAccountNoSuffix(account),
    openingBalance: formatCurrency(account.openingBalance),
  };
  return notices.map(notice => (
    <Notice
      key={notice}
      tone="warning"
      message={t(`importing.notices.${notice}`, values)}
    />
  ));
}
