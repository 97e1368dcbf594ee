import {saveAccount} from '../../../src/services/accounts';
import {previewChecks} from '../../../src/services/printing/printChecks';
import {
  deleteTransaction,
  saveTransaction,
  setTransactionCleared,
  voidTransaction,
} from '../../../src/services/transactions';
import {buildAccount, buildCheck} from '../../support/builders';
import {createLedgerWithChecks, listPrintedTexts} from '../../support/printing';

async function previewLedger(options, request = {}) {
  const {context, transactionIds} = await createLedgerWithChecks(options);
  return previewChecks(context, {transactionIds, ...request});
}

test('puts the checks in number order', async () => {
  const {checks} = await previewLedger({checks: [{checkNo: 12}, {checkNo: 9}]});

  expect(checks.map(check => check.checkNo)).toEqual([9, 12]);
});

test('marks every check and copy VOID while locked', async () => {
  const {pages} = await previewLedger({
    account: {printCopy: true},
    checks: [{}, {}],
    isUnlocked: false,
  });

  expect(
    pages.map(
      page =>
        listPrintedTexts(page.elements).filter(text => text === 'VOID').length,
    ),
  ).toEqual([2, 2]);
});

test('starts the copies at the top of a plain sheet', async () => {
  const preview = await previewLedger(
    {account: {printCopy: true}, checks: [{}, {}]},
    {feed: {startSlotIndex: 2, isTorn: false}},
  );

  expect(preview).toMatchObject({stockSheetCount: 2, plainSheetCount: 1});
});

test('makes no copy of a personal check', async () => {
  const preview = await previewLedger({
    account: {size: 'personal', micrOrder: 'serialLast', printCopy: true},
  });

  expect(preview.plainSheetCount).toBe(0);
});

describe('warns', () => {
  test('of an overdraft', async () => {
    expect(
      (await previewLedger({checks: [{amount: 100_001}]})).warnings,
    ).toEqual([{type: 'overdraft', balance: -1}]);
  });

  test('of nothing when the check empties the account', async () => {
    expect(
      (await previewLedger({checks: [{amount: 100_000}]})).warnings,
    ).toEqual([]);
  });

  test('of a number used twice in the job', async () => {
    expect(
      (await previewLedger({checks: [{checkNo: 7}, {checkNo: 7}]})).warnings,
    ).toEqual([{type: 'duplicateNumber', checkNos: [7]}]);
  });

  test('of a start number that another check has', async () => {
    const {context, transactionIds} = await createLedgerWithChecks({
      account: {format: 'preprinted'},
      checks: [{}, {}],
    });

    const {warnings} = await previewChecks(context, {
      transactionIds: [transactionIds[0]],
      startCheckNo: 1044,
    });

    expect(warnings).toEqual([{type: 'duplicateNumber', checkNos: [1044]}]);
  });

  test('of an amount above the MICR amount field', async () => {
    const {warnings} = await previewLedger({
      account: {openingBalance: 99_999_999_999},
      checks: [{amount: 9_999_999_999}, {amount: 10_000_000_000}],
    });

    expect(warnings).toEqual([
      {type: 'amountAboveMicrField', checkNos: [1044]},
    ]);
  });
});

describe('refuses', () => {
  test.each([
    ['no checks', {checks: []}, 'noChecks'],
    ['a deposit', {checks: [{kind: 'deposit'}]}, 'notACheck'],
    [
      'a payee that the font cannot print',
      {checks: [{payee: '東京ガス'}]},
      'missingCharacter',
    ],
    [
      'a personal check with no MICR order',
      {account: {size: 'personal'}},
      'micrOrderMissing',
    ],
  ])('%s', async (_, options, name) => {
    await expect(previewLedger(options)).rejects.toMatchObject({
      code: `printing.errors.${name}`,
    });
  });

  test.each([0, 1.5, 999_999_999])(
    'start number %d for two checks',
    async startCheckNo => {
      await expect(
        previewLedger(
          {account: {format: 'preprinted'}, checks: [{}, {}]},
          {startCheckNo},
        ),
      ).rejects.toMatchObject({code: 'printing.errors.invalidStartNumber'});
    },
  );

  test.each([
    ['void', voidTransaction, 'printing.errors.checkVoid'],
    [
      'cleared',
      (context, id) => setTransactionCleared(context, id, true),
      'printing.errors.checkCleared',
    ],
    ['deleted', deleteTransaction, 'common.errors.recordNotFound'],
  ])('a %s check', async (_, changeCheck, code) => {
    const {context, transactionIds} = await createLedgerWithChecks();
    await changeCheck(context, transactionIds[0]);

    await expect(
      previewChecks(context, {transactionIds}),
    ).rejects.toMatchObject({code});
  });

  test('checks of two accounts', async () => {
    const {context, transactionIds} = await createLedgerWithChecks();
    const otherAccount = await saveAccount(context, buildAccount());
    const otherCheck = await saveTransaction(
      context,
      buildCheck({accountId: otherAccount.id}),
    );

    await expect(
      previewChecks(context, {
        transactionIds: [...transactionIds, otherCheck.id],
      }),
    ).rejects.toMatchObject({code: 'printing.errors.severalAccounts'});
  });
});
