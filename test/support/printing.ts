import type {CheckTemplate} from '../../src/printing/check/checkContent';
import type {CheckContent} from '../../src/printing/check/layOutCheck';
import {loadPrintFonts} from '../../src/printing/fonts';
import type {PageElement} from '../../src/printing/page';
import type {AccountInput} from '../../src/services/accounts';
import type {ServiceContext} from '../../src/services/context';
import {entitlementSetting} from '../../src/services/entitlement';
import {
  previewChecks,
  printChecks,
  type CheckJobRequest,
} from '../../src/services/printing/printChecks';
import type {PrintInteraction} from '../../src/services/printing/printJob';
import {
  saveTransaction,
  type TransactionInput,
} from '../../src/services/transactions';
import {createFakeAdapters, type FakeAdapters} from '../fakes/fakeAdapters';
import {buildAccount, buildCheck} from './builders';
import {createTestLedger} from './ledger';
import {readPdf, type PdfPage} from './readPdf';

/** A user who answers no to every question. */
export const DECLINING_USER: PrintInteraction = {
  confirmPrinted: async () => false,
  confirmRetry: async () => false,
};

export function unlockPrinting(context: ServiceContext): Promise<void> {
  return entitlementSetting.write(context, {unlocked: true, checkedAt: null});
}

/** Returns an install with one funded account and its unprinted checks, numbered from 1043. */
export async function createLedgerWithChecks({
  account = {},
  checks = [{}],
  isUnlocked = true,
}: {
  account?: Partial<AccountInput>;
  checks?: Partial<TransactionInput>[];
  isUnlocked?: boolean;
} = {}) {
  const ledger = await createTestLedger({
    nextCheckNo: 1043,
    openingBalance: 100_000,
    ...account,
  });
  if (isUnlocked) {
    await unlockPrinting(ledger.context);
  }
  const transactionIds: string[] = [];
  for (const overrides of checks) {
    const check = await saveTransaction(
      ledger.context,
      buildCheck({accountId: ledger.accountId, ...overrides}),
    );
    transactionIds.push(check.id);
  }
  return {...ledger, transactionIds, isUnlocked};
}

export async function previewAndPrint(
  context: ServiceContext,
  request: CheckJobRequest,
  interaction = DECLINING_USER,
) {
  return printChecks(
    context,
    await previewChecks(context, request),
    interaction,
  );
}

export function readLastJob({printer}: FakeAdapters): PdfPage[] {
  const job = printer.jobs.at(-1);
  if (!job) {
    throw new Error('The printer has received no job');
  }
  return readPdf(job.pdfBytes);
}

export async function loadTestFonts() {
  return loadPrintFonts((await createFakeAdapters()).fonts);
}

export function buildTemplate(
  fonts: CheckTemplate['fonts'],
  account: Partial<AccountInput> = {},
  images: CheckTemplate['images'] = {},
): CheckTemplate {
  return {
    fonts,
    account: buildAccount({micrOrder: 'serialLast', ...account}),
    images,
  };
}

export function buildCheckContent(
  overrides: Partial<CheckContent> = {},
): CheckContent {
  return {
    checkNo: 1043,
    date: '2027-01-10',
    payee: 'City Water',
    payeeAddress: [],
    amount: 120_540,
    memo: '',
    splits: [],
    ...overrides,
  };
}

export function listPrintedTexts(elements: readonly PageElement[]): string[] {
  return elements.flatMap(element =>
    element.type === 'text' && !element.isPreviewOnly ? element.text : [],
  );
}
