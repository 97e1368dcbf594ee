import {groupItems} from '../collections';
import type {Account, Cents, RecordCollections} from '../records';
import {getSignedAmount} from '../transactionRules';

export interface BackupAccountSummary {
  account: Account;
  transactionCount: number;
  balance: Cents;
}

/** Returns the accounts that are not deleted, in name order. */
export function summarizeBackupAccounts(
  records: RecordCollections,
): BackupAccountSummary[] {
  const transactionsByAccountId = groupItems(
    records.transaction.filter(({deleted}) => !deleted),
    transaction => transaction.accountId,
  );
  return records.account
    .filter(({deleted}) => !deleted)
    .sort((left, right) => left.name.localeCompare(right.name))
    .map(account => {
      const transactions = transactionsByAccountId.get(account.id) ?? [];
      return {
        account,
        transactionCount: transactions.length,
        balance: transactions.reduce(
          (balance, transaction) => balance + getSignedAmount(transaction),
          account.openingBalance,
        ),
      };
    });
}
