import {parseAmountCents, sumAmounts} from '../../src/domain/money';
import {IDENTITY_CALIBRATION} from '../../src/printing/calibration';
import {getCheckPaper} from '../../src/printing/paper';
import {saveCalibration} from '../../src/services/printing/paperSettings';
import {previewChecks} from '../../src/services/printing/printChecks';
import {voidAndRewriteChecks} from '../../src/services/printing/rewriteChecks';
import {getTransaction, saveTransaction} from '../../src/services/transactions';
import {buildCheck, getDefaultCategoryId} from '../support/builders';
import {getBalance} from '../support/ledger';
import {
  createLedgerWithChecks,
  listPrintedTexts,
  previewAndPrint,
  readLastJob,
} from '../support/printing';
import {listMicrLines, measureTransitPosition} from '../support/readPdf';

// Faults that other check-printing software has had. The layout and browser tests hold the remaining numbers.

async function previewTexts(check) {
  const {context, transactionIds} = await createLedgerWithChecks({
    checks: [check],
  });
  return listPrintedTexts(
    (await previewChecks(context, {transactionIds})).pages[0].elements,
  );
}

test.each([
  ['business', '⑈01043⑈ ⑆123456780⑆ 9876543210⑈'],
  ['personal', '⑆123456780⑆ 9876543210⑈ 01043'],
])(
  'print case 1: the %s MICR line has its routing number at the standard position',
  async (size, expected) => {
    const {adapters, context, transactionIds} = await createLedgerWithChecks({
      account: {size, micrOrder: 'serialLast'},
    });

    await previewAndPrint(context, {transactionIds});

    const [line] = listMicrLines(readLastJob(adapters)[0]);
    expect(line.text).toBe(expected);
    expect(measureTransitPosition(line)).toBeCloseTo(5.5625, 4);
  },
);

test.each([
  [4, '100.04', 10_004, 'One hundred and 04/100'],
  [5, '5.01', 501, 'Five and 01/100'],
  [5, '0.01', 1, 'Zero and 01/100'],
  [6, '584.93', 58_493, 'Five hundred eighty-four and 93/100'],
  [6, '19.99', 1_999, 'Nineteen and 99/100'],
])(
  'print case %i: typed %s is %i cents and prints as "%s"',
  async (_, typedText, cents, words) => {
    const amount = parseAmountCents(typedText);

    expect(amount).toBe(cents);
    expect(await previewTexts({amount})).toContain(words);
  },
);

test('print case 7: splits of 10.10, 9.20 and 0.70 make twenty dollars', async () => {
  const splits = ['10.10', '9.20', '0.70'].map(text => ({
    categoryId: getDefaultCategoryId('Supplies'),
    amount: parseAmountCents(text),
  }));

  expect(sumAmounts(splits)).toBe(2_000);
  expect(await previewTexts({amount: 2_000, splits})).toContain(
    'Twenty and 00/100',
  );
});

test('print case 8: four checks from the middle slot get the offset once', async () => {
  const {adapters, context, account, transactionIds} =
    await createLedgerWithChecks({checks: [{}, {}, {}, {}]});
  await saveCalibration(context, getCheckPaper(account).id, {
    ...IDENTITY_CALIBRATION,
    offsetY: 3.6,
  });

  await previewAndPrint(context, {
    transactionIds,
    feed: {startSlotIndex: 1, isTorn: false},
  });

  expect(
    readLastJob(adapters).map(page =>
      listMicrLines(page).map(line => (line.y / 72).toFixed(3)),
    ),
  ).toEqual([
    ['6.800', '10.300'],
    ['3.300', '6.800'],
  ]);
});

test('print case 12: a withdrawal between two checks leaves the numbering alone', async () => {
  const {context, transactionIds} = await createLedgerWithChecks({
    checks: [{}, {kind: 'withdrawal'}, {}],
  });

  expect((await getTransaction(context, transactionIds[2])).checkNo).toBe(1044);
});

test('print case 13: a deposit takes no number, so the next check is no duplicate', async () => {
  const {context, transactionIds} = await createLedgerWithChecks({
    account: {nextCheckNo: 1001},
    checks: [{kind: 'deposit'}, {}],
  });
  const [depositId, checkId] = transactionIds;

  expect((await getTransaction(context, depositId)).checkNo).toBeNull();
  expect(
    await previewChecks(context, {transactionIds: [checkId]}),
  ).toMatchObject({checks: [{checkNo: 1001}], warnings: []});
});

test('print case 14: check number 2147483648 is refused as a field error', async () => {
  const {context, accountId} = await createLedgerWithChecks({checks: []});

  await expect(
    saveTransaction(context, buildCheck({accountId, checkNo: 2_147_483_648})),
  ).rejects.toMatchObject({issues: [{path: 'checkNo'}]});
});

test('print case 14: with 13 account digits, personal check 9999 prints and 10000 is refused', async () => {
  const {context, transactionIds} = await createLedgerWithChecks({
    account: {
      size: 'personal',
      micrOrder: 'serialLast',
      accountNo: '1234567890123',
      nextCheckNo: 9999,
    },
    checks: [{}, {}],
  });

  expect(
    await previewAndPrint(context, {transactionIds: [transactionIds[0]]}),
  ).toBe('submitted');
  await expect(
    previewChecks(context, {transactionIds: [transactionIds[1]]}),
  ).rejects.toMatchObject({code: 'printing.errors.micrTooLongForSize'});
});

test('print case 15: a cancelled dialog leaves the check recorded', async () => {
  const {adapters, context, transactionIds} = await createLedgerWithChecks();
  adapters.printer.result = 'cancelled';

  await previewAndPrint(context, {transactionIds});

  expect(await getTransaction(context, transactionIds[0])).toMatchObject({
    state: 'recorded',
    printedAt: null,
  });
});

test('print case 16: a jammed check reprints under its number and is debited once', async () => {
  const {adapters, context, accountId, transactionIds} =
    await createLedgerWithChecks();
  await previewAndPrint(context, {transactionIds});

  await previewAndPrint(context, {transactionIds});

  expect(adapters.printer.jobs.map(job => job.name)).toEqual([
    'Check 1043',
    'Check 1043',
  ]);
  expect(await getBalance(context, accountId)).toBe(97_500);
});

test('print case 16: a jammed check is voided, rewritten under the next number and debited once', async () => {
  const {context, accountId, transactionIds} = await createLedgerWithChecks();
  await previewAndPrint(context, {transactionIds});

  const replacements = await voidAndRewriteChecks(context, transactionIds);

  expect(await getTransaction(context, transactionIds[0])).toMatchObject({
    checkNo: 1043,
    state: 'void',
  });
  expect(replacements).toMatchObject([
    {
      checkNo: 1044,
      payee: 'City Water',
      amount: 2_500,
      state: 'recorded',
      printedAt: null,
    },
  ]);
  expect(await getBalance(context, accountId)).toBe(97_500);
});
