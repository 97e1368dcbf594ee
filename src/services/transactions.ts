import {
  findRecords,
  getLiveRecord,
  saveRecords,
} from '../database/recordQueries';
import {AppError} from '../domain/AppError';
import type {Transaction} from '../domain/records';
import {reviseRecord} from '../domain/revisions';
import {
  transactionFieldsSchema,
  type TransactionFields,
} from '../domain/schemas/transactionSchema';
import {
  getUnclearedState,
  isDeletable,
  isEditable,
} from '../domain/transactionRules';
import {parseWithSchema} from '../domain/validation';
import type {SqlDriver} from '../platform/adapters';
import {
  getNextCheckNo,
  reserveCheckNosThrough,
  skipUsedCheckNos,
} from './checkNumbers';
import {
  createBaseRecord,
  createId,
  getNow,
  type ServiceContext,
} from './context';

export interface TransactionInput extends TransactionFields {
  /** Absent for a new transaction. */
  id?: string;
}

function createTransaction(
  fields: Omit<TransactionFields, 'splits'> & Pick<Transaction, 'splits'>,
  now: Date,
): Transaction {
  return {
    ...createBaseRecord(now),
    ...fields,
    state: 'recorded',
    printedAt: null,
    createdAt: now.toISOString(),
    reconciledAt: null,
    bankTransactionId: null,
  };
}

/** Does the work of `saveTransaction` inside the caller's SQL transaction. A new transaction gets `unusedId`. */
export async function writeTransaction(
  sql: SqlDriver,
  input: TransactionInput,
  now: Date,
  unusedId = createId(),
): Promise<Transaction> {
  const fields = parseWithSchema(transactionFieldsSchema, input);
  const account = await getLiveRecord(sql, 'account', fields.accountId);
  const previous =
    input.id === undefined
      ? null
      : await getLiveRecord(sql, 'transaction', input.id);
  if (previous && !isEditable(previous)) {
    throw new AppError(
      'transactions.errors.notEditable',
      `Transaction ${previous.id} is printed or void`,
    );
  }

  const isCheck = fields.kind === 'check';
  const nextCheckNo = await getNextCheckNo(sql, account);
  const checkNo = isCheck ? (fields.checkNo ?? nextCheckNo) : null;
  const changes = {
    ...fields,
    checkNo,
    printQueued: isCheck && fields.printQueued,
    splits: fields.splits.map((split, index) => ({
      id: previous?.splits[index]?.id ?? createId(),
      ...split,
    })),
  };
  const transaction = previous
    ? reviseRecord(
        previous,
        {
          ...changes,
          state: previous.state === 'draft' ? 'recorded' : previous.state,
        },
        now,
      )
    : {...createTransaction(changes, now), id: unusedId};
  await saveRecords(sql, 'transaction', [transaction]);

  if (checkNo !== null && checkNo !== previous?.checkNo) {
    await (checkNo > nextCheckNo
      ? reserveCheckNosThrough(sql, account, checkNo, now)
      : skipUsedCheckNos(sql, account));
  }
  return transaction;
}

export function saveTransaction(
  context: ServiceContext,
  input: TransactionInput,
): Promise<Transaction> {
  return context.database.write(sql =>
    writeTransaction(sql, input, getNow(context)),
  );
}

export function getTransaction(
  context: ServiceContext,
  transactionId: string,
): Promise<Transaction> {
  return context.database.read(sql =>
    getLiveRecord(sql, 'transaction', transactionId),
  );
}

function updateTransaction(
  context: ServiceContext,
  transactionId: string,
  getChanges: (transaction: Transaction) => Partial<Transaction>,
): Promise<void> {
  return context.database.write(async sql => {
    const transaction = await getLiveRecord(sql, 'transaction', transactionId);
    await saveRecords(sql, 'transaction', [
      reviseRecord(transaction, getChanges(transaction), getNow(context)),
    ]);
  });
}

/** Unclearing a reconciled transaction also makes it unreconciled. */
export function setTransactionCleared(
  context: ServiceContext,
  transactionId: string,
  isCleared: boolean,
): Promise<void> {
  return updateTransaction(context, transactionId, transaction => {
    if (transaction.state === 'void') {
      throw new AppError(
        'transactions.errors.voidNotClearable',
        `Transaction ${transactionId} is void`,
      );
    }
    return isCleared
      ? {state: 'cleared'}
      : {state: getUnclearedState(transaction), reconciledAt: null};
  });
}

export function setPrintQueued(
  context: ServiceContext,
  transactionId: string,
  printQueued: boolean,
): Promise<void> {
  return updateTransaction(context, transactionId, ({kind}) => ({
    printQueued: printQueued && kind === 'check',
  }));
}

export function voidTransaction(
  context: ServiceContext,
  transactionId: string,
): Promise<void> {
  return updateTransaction(context, transactionId, () => ({
    state: 'void',
    reconciledAt: null,
  }));
}

export function deleteTransaction(
  context: ServiceContext,
  transactionId: string,
): Promise<void> {
  return updateTransaction(context, transactionId, transaction => {
    if (!isDeletable(transaction)) {
      throw new AppError(
        'transactions.errors.notDeletable',
        `Transaction ${transactionId} is printed`,
      );
    }
    return {deleted: true};
  });
}

export function undeleteTransaction(
  context: ServiceContext,
  transactionId: string,
): Promise<void> {
  return context.database.write(async sql => {
    const [transaction] = await findRecords(sql, 'transaction', [
      transactionId,
    ]);
    if (!transaction) {
      throw new AppError(
        'common.errors.recordNotFound',
        `No transaction record has id ${transactionId}`,
      );
    }
    await getLiveRecord(sql, 'account', transaction.accountId);
    await saveRecords(sql, 'transaction', [
      reviseRecord(transaction, {deleted: false}, getNow(context)),
    ]);
  });
}
