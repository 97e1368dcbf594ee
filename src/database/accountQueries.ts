import type {Cents} from '../domain/records';
import type {SqlDriver} from '../platform/adapters';

export interface AccountBalances {
  balance: Cents;
  /** The opening balance plus the cleared transactions. */
  clearedBalance: Cents;
}

export async function selectAccountBalances(
  sql: SqlDriver,
  accountId: string,
): Promise<AccountBalances> {
  const [balances] = await sql.execute<AccountBalances>(
    `SELECT openingBalance + coalesce(sum(net), 0) AS balance,
            openingBalance + coalesce(sum(clearedNet), 0) AS clearedBalance
     FROM accounts LEFT JOIN monthlyTotals ON accountId = id WHERE id = ? GROUP BY id`,
    [accountId],
  );
  if (!balances) {
    throw new Error(`No account row has id ${accountId}`);
  }
  return balances;
}
