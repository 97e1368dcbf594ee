import {encodeCategoriesCell, encodeTextCell, type CsvRow} from './csvFormat';
import {formatDecimal} from './money';
import type {Category, Cents, Transaction} from './records';
import {getSignedAmount} from './transactionRules';

interface CsvRowSource {
  transaction: Transaction;
  accountName: string;
  runningBalance: Cents;
  /** The live categories by id. */
  categories: ReadonlyMap<string, Category>;
}

export function buildCsvRow({
  transaction,
  accountName,
  runningBalance,
  categories,
}: CsvRowSource): CsvRow {
  return {
    Date: transaction.date,
    Account: encodeTextCell(accountName),
    Kind: transaction.kind,
    Number: String(transaction.checkNo ?? ''),
    Payee: encodeTextCell(transaction.payee),
    Memo: encodeTextCell(transaction.memo),
    Categories: encodeCategoriesCell(
      transaction.splits.map(({categoryId, amount}) => ({
        categoryName: categories.get(categoryId)?.name ?? null,
        amount,
      })),
    ),
    Amount: formatDecimal(getSignedAmount(transaction)),
    State: transaction.state,
    Balance: formatDecimal(runningBalance),
    'Voided Amount':
      transaction.state === 'void'
        ? formatDecimal(getSignedAmount({...transaction, state: 'recorded'}))
        : '',
  };
}
