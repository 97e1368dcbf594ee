import {MAX_MEMO_LENGTH} from '../../domain/limits';
import type {
  Timestamp,
  Transaction,
  TransactionKind,
} from '../../domain/records';
import {reviseRecord} from '../../domain/revisions';
import {fitText} from '../../importing/fileRows';
import {addLink, formatLink} from '../../importing/matching/bankLinks';
import {hasCleared, type PlannedRow} from '../../importing/planImport';
import {createId} from '../context';
import type {CategoryResolver} from './importedCategories';

function getKind({row, link}: PlannedRow): TransactionKind {
  if (row.amount > 0) {
    return 'deposit';
  }
  return link.checkNo !== null || row.kind === 'check' ? 'check' : 'withdrawal';
}

/** Only a check has a number, so that of a deposit slip or a returned check goes in the memo. */
function getMemo({row, link}: PlannedRow): string {
  return row.checkNo === null || link.checkNo !== null
    ? row.memo
    : fitText(`${row.memo} #${row.checkNo}`, MAX_MEMO_LENGTH);
}

/** The result satisfies `transactionSchema` because the readers have already fitted the row to it. */
export function buildImportedTransaction(
  planned: PlannedRow,
  base: {accountId: string; updatedAt: Timestamp; createdAt: Timestamp},
  categories: CategoryResolver,
): Transaction {
  const {row, link} = planned;
  const categoryKind = row.amount > 0 ? 'income' : 'expense';
  return {
    id: createId(),
    updatedAt: base.updatedAt,
    deleted: false,
    accountId: base.accountId,
    kind: getKind(planned),
    date: row.date,
    payee: row.payee,
    payeeAddress: row.payeeAddress,
    amount: Math.abs(row.amount),
    memo: getMemo(planned),
    checkNo: link.checkNo,
    state: hasCleared(row) ? 'cleared' : 'recorded',
    splits: row.splits.map(({categoryName, amount}) => ({
      id: createId(),
      categoryId: categories.resolveCategoryId(categoryName, categoryKind),
      amount,
    })),
    printQueued: false,
    printedAt: null,
    createdAt: base.createdAt,
    reconciledAt: row.status === 'reconciled' ? base.updatedAt : null,
    bankTransactionId: formatLink(link),
  };
}

/** The entry keeps what the user wrote, its amount included. */
export function buildMatchedTransaction(
  transaction: Transaction,
  {row, link}: PlannedRow,
  now: Date,
): Transaction {
  const bankTransactionId = addLink(transaction.bankTransactionId, link);
  return reviseRecord(
    transaction,
    hasCleared(row)
      ? {bankTransactionId, state: 'cleared', printQueued: false}
      : {bankTransactionId},
    now,
  );
}
