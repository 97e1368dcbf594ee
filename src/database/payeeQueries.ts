import type {Transaction} from '../domain/records';
import type {SqlDriver} from '../platform/adapters';
import {selectRecords} from './recordQueries';

// The first line of searchText is the normalized payee.
const PAYEE_KEY = 'substr(searchText, 1, instr(searchText, char(10)) - 1)';
const IS_LIVE =
  'deleted = 0 AND accountId IN (SELECT id FROM accounts WHERE deleted = 0)';

/** Returns the payees with a word that starts with `prefixKey`, most recently used first. */
export async function selectPayees(
  sql: SqlDriver,
  prefixKey: string,
  limit: number,
): Promise<string[]> {
  // With max(), SQLite takes the bare column transactionRowid from the row that holds the maximum.
  const rows = await sql.execute<{payee: string}>(
    `SELECT payee FROM (
       SELECT rowid AS transactionRowid, max(date || createdAt) AS lastUse FROM transactions
       WHERE ${IS_LIVE} AND instr(searchText, ?) AND instr(' ' || ${PAYEE_KEY}, ' ' || ?)
       GROUP BY ${PAYEE_KEY} ORDER BY lastUse DESC LIMIT ?
     ) JOIN transactions ON transactions.rowid = transactionRowid ORDER BY lastUse DESC`,
    [prefixKey, prefixKey, limit],
  );
  return rows.map(row => row.payee);
}

/** Returns the payee's newest transaction in which the list `field` is not empty. */
export async function selectLastTransactionWith(
  sql: SqlDriver,
  payeeKey: string,
  field: 'payeeAddress' | 'splits',
): Promise<Transaction | undefined> {
  const clause = `WHERE ${IS_LIVE} AND ${PAYEE_KEY} = ? AND ${field} != '[]' ORDER BY date DESC, createdAt DESC LIMIT 1`;
  return (await selectRecords(sql, 'transaction', clause, [payeeKey]))[0];
}
