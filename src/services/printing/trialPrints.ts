import type {Timestamp, Transaction} from '../../domain/records';
import type {ServiceContext} from '../context';
import {defineDeviceSetting} from '../deviceSettings';

/**
 * The `printedAt` of each check that has only been printed with VOID, by transaction id.
 * A later print on any device changes `printedAt`, which makes the entry stale.
 */
const trialPrintsSetting = defineDeviceSetting<Record<string, Timestamp>>(
  'trialPrints',
  {},
);

/** Returns those of `checks` that may exist on paper without VOID. */
export async function filterIssuedChecks<Check extends Transaction>(
  context: ServiceContext,
  checks: readonly Check[],
): Promise<Check[]> {
  const trialPrints = await trialPrintsSetting.read(context);
  return checks.filter(
    check =>
      check.printedAt !== null && check.printedAt !== trialPrints[check.id],
  );
}

export function saveTrialPrints(
  context: ServiceContext,
  transactionIds: readonly string[],
  printedAt: Timestamp,
): Promise<void> {
  return trialPrintsSetting.update(context, trialPrints => ({
    ...trialPrints,
    ...Object.fromEntries(transactionIds.map(id => [id, printedAt])),
  }));
}
