import {
  selectClearedTotals,
  selectReconcilableTransactions,
} from '../database/reconcileQueries';
import {getLiveRecord, saveRecords} from '../database/recordQueries';
import {AppError} from '../domain/AppError';
import {formatCurrency} from '../domain/money';
import type {Cents} from '../domain/records';
import {getNetAmount, type CashFlow} from '../domain/reports';
import {reviseRecord} from '../domain/revisions';
import {
  statementSchema,
  type Statement,
} from '../domain/schemas/statementSchema';
import {parseWithSchema} from '../domain/validation';
import type {SqlDriver} from '../platform/adapters';
import {getNow, type ServiceContext} from './context';
import {defineDeviceSetting} from './deviceSettings';

/** Transactions dated after the statement count in none of these amounts, even when they are cleared. */
export interface Reconciliation {
  statement: Statement;
  /** The opening balance plus the reconciled transactions. */
  startingBalance: Cents;
  /** The transactions that are cleared but not yet reconciled. */
  clearedFlow: CashFlow;
  clearedBalance: Cents;
  /** The statement's ending balance minus `clearedBalance`. */
  difference: Cents;
}

/** The statement that is being reconciled, by account id. */
const openStatements = defineDeviceSetting<Partial<Record<string, Statement>>>(
  'openStatements',
  {},
);

async function compareWithStatement(
  sql: SqlDriver,
  accountId: string,
  statement: Statement,
): Promise<Reconciliation> {
  const account = await getLiveRecord(sql, 'account', accountId);
  const {reconciledNet, ...clearedFlow} = await selectClearedTotals(
    sql,
    accountId,
    statement.date,
  );
  const startingBalance = account.openingBalance + reconciledNet;
  const clearedBalance = startingBalance + getNetAmount(clearedFlow);
  return {
    statement,
    startingBalance,
    clearedFlow,
    clearedBalance,
    difference: statement.endingBalance - clearedBalance,
  };
}

/** Returns `null` when the account has no open statement. */
export async function getReconciliation(
  context: ServiceContext,
  accountId: string,
): Promise<Reconciliation | null> {
  const statement = (await openStatements.read(context))[accountId];
  return statement
    ? context.database.read(sql =>
        compareWithStatement(sql, accountId, statement),
      )
    : null;
}

export async function saveStatement(
  context: ServiceContext,
  accountId: string,
  input: Statement,
): Promise<void> {
  const statement = parseWithSchema(statementSchema, input);
  await openStatements.update(context, statements => ({
    ...statements,
    [accountId]: statement,
  }));
}

/** Marks the cleared transactions through the statement's date as reconciled, and returns their count. */
export async function finishReconciliation(
  context: ServiceContext,
  accountId: string,
  statement: Statement,
): Promise<number> {
  const reconciledCount = await context.database.write(async sql => {
    const {difference} = await compareWithStatement(sql, accountId, statement);
    if (difference !== 0) {
      throw new AppError(
        'reconcile.errors.notBalanced',
        `The cleared balance of account ${accountId} differs from endingBalance`,
        {difference: formatCurrency(Math.abs(difference))},
      );
    }
    const now = getNow(context);
    const transactions = await selectReconcilableTransactions(
      sql,
      accountId,
      statement.date,
    );
    await saveRecords(
      sql,
      'transaction',
      transactions.map(transaction =>
        reviseRecord(transaction, {reconciledAt: now.toISOString()}, now),
      ),
    );
    return transactions.length;
  });
  // If this write fails the statement stays open with no difference, and finishing again closes it.
  await openStatements.update(context, statements => ({
    ...statements,
    [accountId]: undefined,
  }));
  return reconciledCount;
}
