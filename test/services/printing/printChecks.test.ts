import {getCheckPaper} from '../../../src/printing/paper';
import {getAccountSummary} from '../../../src/services/accounts';
import {getCheckPrintStatus} from '../../../src/services/printing/checkPrintStatus';
import {getPaperSettings} from '../../../src/services/printing/paperSettings';
import {
  previewChecks,
  printChecks,
} from '../../../src/services/printing/printChecks';
import {voidAndRewriteChecks} from '../../../src/services/printing/rewriteChecks';
import {entitlementSetting} from '../../../src/services/entitlement';
import {getTransaction} from '../../../src/services/transactions';
import {dumpTables} from '../../support/faultInjection';
import {
  createLedgerWithChecks,
  DECLINING_USER,
  previewAndPrint,
  readLastJob,
  unlockPrinting,
} from '../../support/printing';
import {listTexts} from '../../support/readPdf';

function getChecks({context, transactionIds}) {
  return Promise.all(transactionIds.map(id => getTransaction(context, id)));
}

test('marks the checks of a job printed at one instant', async () => {
  const ledger = await createLedgerWithChecks({checks: [{}, {}]});

  await previewAndPrint(ledger.context, {
    transactionIds: ledger.transactionIds,
  });

  const [first, second] = await getChecks(ledger);
  expect(first).toMatchObject({
    state: 'printed',
    printedAt: expect.any(String),
  });
  expect(second).toMatchObject({state: 'printed', printedAt: first.printedAt});
});

test('starts the next job at the next free slot', async () => {
  const {context, transactionIds} = await createLedgerWithChecks({
    checks: [{}, {}],
  });
  await previewAndPrint(context, {transactionIds: [transactionIds[0]]});

  const {feed} = await previewChecks(context, {
    transactionIds: [transactionIds[1]],
  });

  expect(feed.startSlotIndex).toBe(1);
});

test.each([
  ['cancelled', 'cancelled'],
  ['failed', 'failed'],
  ['unknown', 'cancelled'],
])(
  'changes nothing when the printer reports %s and the user confirms nothing',
  async (printerResult, expected) => {
    const {adapters, context, account, transactionIds} =
      await createLedgerWithChecks();
    const tablesBefore = dumpTables(adapters);
    adapters.printer.result = printerResult;

    expect(await previewAndPrint(context, {transactionIds})).toBe(expected);
    expect(dumpTables(adapters)).toEqual(tablesBefore);
    expect(
      (await getPaperSettings(context, getCheckPaper(account))).feed
        .startSlotIndex,
    ).toBe(0);
  },
);

test('marks a check printed when the user confirms an unknown result', async () => {
  const ledger = await createLedgerWithChecks();
  ledger.adapters.printer.result = 'unknown';

  await previewAndPrint(
    ledger.context,
    {transactionIds: ledger.transactionIds},
    {...DECLINING_USER, confirmPrinted: async () => true},
  );

  expect(await getChecks(ledger)).toMatchObject([{state: 'printed'}]);
});

test('refuses a second job while one is running', async () => {
  const {adapters, context, transactionIds} = await createLedgerWithChecks();
  const preview = await previewChecks(context, {transactionIds});

  const results = await Promise.allSettled([
    printChecks(context, preview, DECLINING_USER),
    printChecks(context, preview, DECLINING_USER),
  ]);

  expect(results).toMatchObject([
    {value: 'submitted'},
    {reason: {code: 'printing.errors.busy'}},
  ]);
  expect(adapters.printer.jobs).toHaveLength(1);
});

test('decides VOID when it prints, whatever the preview says', async () => {
  const {adapters, context, transactionIds} = await createLedgerWithChecks({
    isUnlocked: false,
  });
  const preview = await previewChecks(context, {transactionIds});

  await printChecks(
    context,
    {...preview, isVoid: false, pages: []},
    DECLINING_USER,
  );

  expect(listTexts(readLastJob(adapters)[0])).toContain('VOID');
});

describe('the start number', () => {
  const preprinted = {format: 'preprinted'};

  test('renumbers checks on pre-printed stock consecutively', async () => {
    const ledger = await createLedgerWithChecks({
      account: preprinted,
      checks: [{}, {checkNo: 1050}],
    });

    await previewAndPrint(ledger.context, {
      transactionIds: ledger.transactionIds,
      startCheckNo: 2001,
    });

    expect(await getChecks(ledger)).toMatchObject([
      {checkNo: 2001},
      {checkNo: 2002},
    ]);
  });

  test.each([501, 2001])(
    '%i makes the next check follow the paper',
    async startCheckNo => {
      const {context, accountId, transactionIds} = await createLedgerWithChecks(
        {account: preprinted},
      );

      await previewAndPrint(context, {transactionIds, startCheckNo});

      expect(
        (await getAccountSummary(context, accountId)).account.nextCheckNo,
      ).toBe(startCheckNo + 1);
    },
  );

  test('is ignored on blank stock', async () => {
    const ledger = await createLedgerWithChecks();

    await previewAndPrint(ledger.context, {
      transactionIds: ledger.transactionIds,
      startCheckNo: 2001,
    });

    expect(await getChecks(ledger)).toMatchObject([{checkNo: 1043}]);
  });

  test('cannot renumber a printed check', async () => {
    const {context, transactionIds} = await createLedgerWithChecks({
      account: preprinted,
    });
    await previewAndPrint(context, {transactionIds});

    await expect(
      previewChecks(context, {transactionIds, startCheckNo: 1044}),
    ).rejects.toMatchObject({code: 'printing.errors.printedNumberFixed'});
  });
});

describe('a check counts as issued', () => {
  async function countIssuedChecks({context, transactionIds}) {
    return (await getCheckPrintStatus(context, transactionIds)).issuedChecks
      .length;
  }

  test('only once it has printed without VOID', async () => {
    const ledger = await createLedgerWithChecks({isUnlocked: false});
    const request = {transactionIds: ledger.transactionIds};
    await previewAndPrint(ledger.context, request);
    await unlockPrinting(ledger.context);
    expect(await countIssuedChecks(ledger)).toBe(0);

    await previewAndPrint(ledger.context, request);

    expect(await countIssuedChecks(ledger)).toBe(1);
  });

  test('also after a later print with VOID', async () => {
    const ledger = await createLedgerWithChecks();
    const request = {transactionIds: ledger.transactionIds};
    await previewAndPrint(ledger.context, request);
    await entitlementSetting.write(ledger.context, {
      unlocked: false,
      checkedAt: null,
    });

    await previewAndPrint(ledger.context, request);

    expect(await countIssuedChecks(ledger)).toBe(1);
  });
});

test('a check cannot be rewritten twice', async () => {
  const {context, transactionIds} = await createLedgerWithChecks();
  await previewAndPrint(context, {transactionIds});
  await voidAndRewriteChecks(context, transactionIds);

  await expect(
    voidAndRewriteChecks(context, transactionIds),
  ).rejects.toMatchObject({code: 'printing.errors.checkVoid'});
});
