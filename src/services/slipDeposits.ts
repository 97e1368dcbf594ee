import {findRecords, saveRecords} from '../database/recordQueries';
import {AppError} from '../domain/AppError';
import {indexById} from '../domain/collections';
import type {DepositSlip, Transaction} from '../domain/records';
import {reviseRecord} from '../domain/revisions';
import {transactionSchema} from '../domain/schemas/transactionSchema';
import {parseWithSchema} from '../domain/validation';
import {i18n} from '../locales/i18n';
import type {SqlDriver} from '../platform/adapters';
import {deriveId} from './context';
import {writeTransaction} from './transactions';

function getDepositId(slip: DepositSlip): string {
  return slip.transactionId ?? deriveId(slip.id);
}

function countsInBalance(deposit?: Transaction): deposit is Transaction {
  return deposit !== undefined && !deposit.deleted && deposit.state !== 'void';
}

/** Returns, for each of `slips`, its deposit in the register; `null` if there is none, or it is deleted or void. */
export async function findSlipDeposits(
  sql: SqlDriver,
  slips: readonly DepositSlip[],
): Promise<(Transaction | null)[]> {
  const depositIds = slips.map(getDepositId);
  const deposits = indexById(await findRecords(sql, 'transaction', depositIds));
  return depositIds
    .map(id => deposits.get(id))
    .map(deposit => (countsInBalance(deposit) ? deposit : null));
}

/** Adds the slip's deposit to the register unless it is there already, and returns the deposit's id. */
export async function writeSlipDeposit(
  sql: SqlDriver,
  slip: DepositSlip,
  now: Date,
  depositId = getDepositId(slip),
): Promise<string> {
  const [stored] = await findRecords(sql, 'transaction', [depositId]);
  if (stored?.state === 'void') {
    // A void deposit stays in the register as a record of the mistake.
    return writeSlipDeposit(sql, slip, now, deriveId(depositId));
  }
  if (stored && !stored.deleted) {
    return depositId;
  }
  // The draft gives the deposit its id. It replaces a deleted deposit, whose Undo then cannot add a second one.
  const draft = parseWithSchema(transactionSchema, {
    id: depositId,
    updatedAt: now.toISOString(),
    state: 'draft',
    kind: 'deposit',
    accountId: slip.accountId,
    date: slip.date,
    amount: slip.total,
    payee: i18n.t('depositSlips.registerPayee'),
  });
  await saveRecords(sql, 'transaction', [
    stored ? reviseRecord(stored, draft, now) : draft,
  ]);
  await writeTransaction(sql, draft, now);
  return depositId;
}

/** Copies to the slip's deposit the fields that differ between `previous` and `slip`. Other register edits stay. */
export async function updateSlipDeposit(
  sql: SqlDriver,
  previous: DepositSlip,
  slip: DepositSlip,
  now: Date,
): Promise<void> {
  const [deposit] = await findSlipDeposits(sql, [previous]);
  if (!deposit) {
    return;
  }
  const amount = slip.total === previous.total ? deposit.amount : slip.total;
  const date = slip.date === previous.date ? deposit.date : slip.date;
  const accountId =
    slip.accountId === previous.accountId ? deposit.accountId : slip.accountId;
  const hasNewAmount = amount !== deposit.amount;
  if (
    !hasNewAmount &&
    date === deposit.date &&
    accountId === deposit.accountId
  ) {
    return;
  }
  if (deposit.state === 'cleared') {
    throw new AppError(
      'depositSlips.errors.depositCleared',
      `Deposit ${deposit.id} of slip ${slip.id} is cleared`,
    );
  }
  if (hasNewAmount && deposit.splits.length > 1) {
    throw new AppError(
      'depositSlips.errors.depositSplit',
      `Deposit ${deposit.id} of slip ${slip.id} has ${deposit.splits.length} splits`,
    );
  }
  const splits = hasNewAmount
    ? deposit.splits.map(split => ({...split, amount}))
    : deposit.splits;
  await writeTransaction(
    sql,
    {...deposit, accountId, date, amount, splits},
    now,
  );
}
