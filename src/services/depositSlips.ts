import {selectDepositSlips} from '../database/depositSlipQueries';
import {getLiveRecord, saveRecords} from '../database/recordQueries';
import type {DepositSlip, Transaction} from '../domain/records';
import {reviseRecord} from '../domain/revisions';
import {
  calculateDepositTotal,
  depositSlipFieldsSchema,
  type DepositSlipFields,
} from '../domain/schemas/depositSlipSchema';
import {parseWithSchema} from '../domain/validation';
import type {SqlDriver} from '../platform/adapters';
import {createBaseRecord, getNow, type ServiceContext} from './context';
import {
  findSlipDeposits,
  updateSlipDeposit,
  writeSlipDeposit,
} from './slipDeposits';

export interface DepositSlipInput extends Omit<DepositSlipFields, 'total'> {
  /** Absent for a new slip. */
  id?: string;
  /** Also adds the deposit to the register, unless it is there already. */
  shouldRecord?: boolean;
}

export interface DepositSlipSummary {
  slip: DepositSlip;
  /** `null` while the register has no deposit for the slip, or it is deleted or void. */
  deposit: Transaction | null;
}

async function summarizeSlips(
  sql: SqlDriver,
  slips: DepositSlip[],
): Promise<DepositSlipSummary[]> {
  const deposits = await findSlipDeposits(sql, slips);
  return slips.map((slip, index) => ({slip, deposit: deposits[index] ?? null}));
}

/** Returns the slips newest first. */
export function listDepositSlips(
  context: ServiceContext,
): Promise<DepositSlipSummary[]> {
  return context.database.read(async sql =>
    summarizeSlips(sql, await selectDepositSlips(sql)),
  );
}

export function getDepositSlip(
  context: ServiceContext,
  slipId: string,
): Promise<DepositSlipSummary> {
  return context.database.read(async sql => {
    const slip = await getLiveRecord(sql, 'depositSlip', slipId);
    const [deposit = null] = await findSlipDeposits(sql, [slip]);
    return {slip, deposit};
  });
}

/** Saving a slip that is in the register updates its deposit in the same SQL transaction. */
export async function saveDepositSlip(
  context: ServiceContext,
  input: DepositSlipInput,
): Promise<DepositSlip> {
  const fields = parseWithSchema(depositSlipFieldsSchema, {
    ...input,
    total: calculateDepositTotal(input),
  });
  return context.database.write(async sql => {
    const now = getNow(context);
    await getLiveRecord(sql, 'account', fields.accountId);
    const previous =
      input.id === undefined
        ? null
        : await getLiveRecord(sql, 'depositSlip', input.id);
    const revised = previous
      ? reviseRecord(previous, fields, now)
      : {...createBaseRecord(now), ...fields, transactionId: null};
    if (previous) {
      await updateSlipDeposit(sql, previous, revised, now);
    }
    const slip = input.shouldRecord
      ? {...revised, transactionId: await writeSlipDeposit(sql, revised, now)}
      : revised;
    await saveRecords(sql, 'depositSlip', [slip]);
    return slip;
  });
}

/** Adds the slip's deposit to the register. A second call changes no balance. */
export function recordDepositSlip(
  context: ServiceContext,
  slipId: string,
): Promise<void> {
  return context.database.write(async sql => {
    const now = getNow(context);
    const slip = await getLiveRecord(sql, 'depositSlip', slipId);
    const transactionId = await writeSlipDeposit(sql, slip, now);
    await saveRecords(sql, 'depositSlip', [
      reviseRecord(slip, {transactionId}, now),
    ]);
  });
}

/** The slip's deposit stays in the register. */
export function deleteDepositSlip(
  context: ServiceContext,
  slipId: string,
): Promise<void> {
  return context.database.write(async sql => {
    const slip = await getLiveRecord(sql, 'depositSlip', slipId);
    await saveRecords(sql, 'depositSlip', [
      reviseRecord(slip, {deleted: true}, getNow(context)),
    ]);
  });
}
