import {saveRecords} from '../../src/database/recordQueries';
import {deleteAccount, saveAccount} from '../../src/services/accounts';
import {countExportRows, exportCsv} from '../../src/services/csvExport';
import {
  deleteTransaction,
  saveTransaction,
  voidTransaction,
} from '../../src/services/transactions';
import {exportCsvFile} from '../support/csvExport';
import {
  buildAccount,
  buildCheck,
  buildDeposit,
  createTestLedger,
  getDefaultCategoryId,
} from '../support/ledger';

async function createLedgerWithThreeMonths() {
  const ledger = await createTestLedger({openingBalance: 10_000});
  const {context, accountId} = ledger;
  for (const date of ['2026-12-31', '2026-11-30', '2027-01-01', '2026-12-01']) {
    await saveTransaction(context, buildCheck({accountId, date, amount: 100}));
  }
  return ledger;
}

test('writes a byte order mark, a header and one line for a split check', async () => {
  const ledger = await createTestLedger({openingBalance: 500_000});
  await saveTransaction(
    ledger.context,
    buildCheck({
      accountId: ledger.accountId,
      payee: 'Café "Rémy", Inc.',
      memo: 'Lunch',
      amount: 120_540,
      splits: [
        {categoryId: getDefaultCategoryId('Dining'), amount: 120_000},
        {categoryId: getDefaultCategoryId('Supplies'), amount: 540},
      ],
    }),
  );

  expect((await exportCsvFile(ledger)).text).toBe(
    '\ufeffDate,Account,Kind,Number,Payee,Memo,Categories,Amount,State,Balance,Voided Amount\r\n' +
      '2027-01-10,Checking,check,1001,"Café ""Rémy"", Inc.",Lunch,Dining: 1200.00; Supplies: 5.40,-1205.40,recorded,3794.60,\r\n',
  );
});

test('exports a void check with a zero amount and its written amount', async () => {
  const ledger = await createTestLedger({openingBalance: 10_000});
  const {context, accountId} = ledger;
  const check = await saveTransaction(context, buildCheck({accountId}));
  await voidTransaction(context, check.id);

  expect((await exportCsvFile(ledger)).rows).toMatchObject([
    {
      Amount: '0.00',
      State: 'void',
      Balance: '100.00',
      'Voided Amount': '-25.00',
    },
  ]);
});

test('omits a deleted transaction', async () => {
  const ledger = await createTestLedger();
  const {context, accountId} = ledger;
  const check = await saveTransaction(context, buildCheck({accountId}));
  await deleteTransaction(context, check.id);

  expect((await exportCsvFile(ledger)).rows).toEqual([]);
});

test('keeps formula-like text as text and negative amounts as numbers', async () => {
  const ledger = await createTestLedger({name: '@home'});
  await saveTransaction(
    ledger.context,
    buildCheck({accountId: ledger.accountId, payee: '=1+1', memo: '-5 off'}),
  );

  expect((await exportCsvFile(ledger)).rows).toMatchObject([
    {
      Account: "'@home",
      Payee: "'=1+1",
      Memo: "'-5 off",
      Amount: '-25.00',
      Balance: '-25.00',
    },
  ]);
});

test('carries earlier transactions into the balances of a date range', async () => {
  const ledger = await createLedgerWithThreeMonths();

  const {rows} = await exportCsvFile(ledger, {
    startDate: '2026-12-01',
    endDate: '2026-12-31',
  });

  expect(rows).toMatchObject([
    {Date: '2026-12-01', Balance: '98.00'},
    {Date: '2026-12-31', Balance: '97.00'},
  ]);
});

test('counts the rows of a date range', async () => {
  const {context} = await createLedgerWithThreeMonths();

  expect(
    await countExportRows(context, {
      startDate: '2026-12-01',
      endDate: '2026-12-31',
    }),
  ).toBe(2);
});

test('keeps a separate running balance for each account', async () => {
  const ledger = await createTestLedger({openingBalance: 10_000});
  const {context, accountId} = ledger;
  const other = await saveAccount(context, buildAccount({name: 'Business'}));
  await saveTransaction(context, buildCheck({accountId}));
  await saveTransaction(context, buildDeposit({accountId: other.id}));

  expect((await exportCsvFile(ledger)).rows).toMatchObject([
    {Account: 'Business', Balance: '25.00'},
    {Account: 'Checking', Balance: '75.00'},
  ]);
});

test('exports every row once when several pages share a date and creation time', async () => {
  const ledger = await createTestLedger();
  const {context, accountId} = ledger;
  const deposit = await saveTransaction(
    context,
    buildDeposit({accountId, amount: 1}),
  );
  const copies = Array.from({length: 2_499}, (_, index) => ({
    ...deposit,
    id: `copy-${index}`,
  }));
  await context.database.write(sql => saveRecords(sql, 'transaction', copies));

  const {rows} = await exportCsvFile(ledger);

  expect([rows.length, rows.at(-1).Balance]).toEqual([2_500, '25.00']);
});

test.each([
  ['Checking', 'checkwright-checking'],
  ['../../Café: "A/B"?', 'checkwright-cafe-a-b'],
  ['家計簿', 'checkwright'],
  ['x'.repeat(200), `checkwright-${'x'.repeat(60)}`],
])('gives the account %s a safe file name', async (name, expectedPrefix) => {
  const ledger = await createTestLedger({name});

  const {fileName} = await exportCsvFile(ledger, {
    accountId: ledger.accountId,
    startDate: '2026-01-01',
    endDate: '2026-12-31',
  });

  expect(fileName).toBe(`${expectedPrefix}-2026-01-01-to-2026-12-31.csv`);
});

test('rejects a deleted account', async () => {
  const {context, accountId} = await createTestLedger();
  await deleteAccount(context, accountId);

  await expect(exportCsv(context, {accountId})).rejects.toMatchObject({
    code: 'common.errors.recordNotFound',
  });
});
