import type {ServiceContext} from '../context';
import {
  readCheckSelection,
  type CheckSelection,
  type NumberedCheck,
} from './checkSelection';
import {filterIssuedChecks} from './trialPrints';

export interface CheckPrintStatus extends CheckSelection {
  /** Printed before, with or without VOID. */
  printedChecks: NumberedCheck[];
  /** Printed before without VOID, so printing again makes a second copy. */
  issuedChecks: NumberedCheck[];
}

export async function getCheckPrintStatus(
  context: ServiceContext,
  transactionIds: readonly string[],
): Promise<CheckPrintStatus> {
  const selection = await context.database.read(sql =>
    readCheckSelection(sql, transactionIds),
  );
  return {
    ...selection,
    printedChecks: selection.checks.filter(check => check.printedAt !== null),
    issuedChecks: await filterIssuedChecks(context, selection.checks),
  };
}
