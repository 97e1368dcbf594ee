import type {MatchUpdate} from '../../database/importQueries';
import {MAX_MEMO_LENGTH} from '../../domain/limits';
import type {Transaction, TransactionKind} from '../../domain/records';
import {getNextUpdatedAt} from '../../domain/revisions';
import {fitText} from '../../importing/fileRows';
import {addLink, formatLink} from '../../importing/matching/bankLinks';
import {
  hasCleared,
  type PlannedRow,
  type RegisterEntry,
} from '../../importing/planImport';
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
  base: Pick<Transaction, 'id' | 'accountId' | 'updatedAt' | 'createdAt'>,
  categories: CategoryResolver,
): Transaction {
  const {row, link} = planned;
  const categoryKind = row.amount > 0 ? 'income' : 'expense';
  return {
    id: base.id,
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
export function buildMatchUpdate(
  entry: RegisterEntry,
  {row, link}: PlannedRow,
  now: Date,
): MatchUpdate {
  const isCleared = hasCleared(row);
  return {
    id: entry.id,
    updatedAt: getNextUpdatedAt(entry.updatedAt, now),
    state: isCleared ? 'cleared' : entry.state,
    printQueued: entry.printQueued && !isCleared,
    bankTransactionId: addLink(entry.bankTransactionId, link),
  };
}
