import fc from 'fast-check';
import {saveRecords} from '../../src/database/recordQueries';
import {UNCATEGORIZED_ID} from '../../src/domain/categories';
import {saveAccount} from '../../src/services/accounts';
import {getReport, listDailyFlows} from '../../src/services/reports';
import {
  deleteTransaction,
  saveTransaction,
  voidTransaction,
} from '../../src/services/transactions';
import {
  buildAccount,
  buildCheck,
  buildDeposit,
  createTestLedger,
  getDefaultCategoryId,
} from '../support/ledger';

const dining = getDefaultCategoryId('Dining');
const groceries = getDefaultCategoryId('Groceries');

test('ranks the categories of a split check', async () => {
  const {context, accountId} = await createTestLedger();
  const splits = [
    {categoryId: dining, amount: 500},
    {categoryId: groceries, amount: 2_000},
  ];
  await saveTransaction(context, buildCheck({accountId, splits}));

  expect((await getReport(context, {})).shares.expense).toEqual([
    {categoryId: groceries, amount: 2_000, permille: 800},
    {categoryId: dining, amount: 500, permille: 200},
  ]);
});

test('reports a refund as money in, beside the money out of its category', async () => {
  const {context, accountId} = await createTestLedger();
  await saveTransaction(
    context,
    buildCheck({accountId, splits: [{categoryId: dining, amount: 2_500}]}),
  );
  await saveTransaction(
    context,
    buildDeposit({
      accountId,
      amount: 400,
      splits: [{categoryId: dining, amount: 400}],
    }),
  );

  expect((await getReport(context, {})).shares).toMatchObject({
    expense: [{categoryId: dining, amount: 2_500}],
    income: [{categoryId: dining, amount: 400}],
  });
});

test('counts an unknown category as uncategorized', async () => {
  const {context, accountId} = await createTestLedger();
  await saveTransaction(context, buildCheck({accountId}));
  await saveTransaction(
    context,
    buildCheck({accountId, splits: [{categoryId: 'unknown', amount: 2_500}]}),
  );

  expect((await getReport(context, {})).shares.expense).toEqual([
    {categoryId: UNCATEGORIZED_ID, amount: 5_000, permille: 1000},
  ]);
});

test('omits void and deleted transactions', async () => {
  const {context, accountId} = await createTestLedger();
  const check = await saveTransaction(context, buildCheck({accountId}));
  const deposit = await saveTransaction(context, buildDeposit({accountId}));
  await voidTransaction(context, check.id);
  await deleteTransaction(context, deposit.id);

  expect((await getReport(context, {})).total).toEqual({income: 0, expense: 0});
});

test('omits live transactions of an account that another device deleted', async () => {
  const {context, account, accountId} = await createTestLedger();
  await saveTransaction(context, buildCheck({accountId}));
  await context.database.write(sql =>
    saveRecords(sql, 'account', [{...account, deleted: true}]),
  );

  expect((await getReport(context, {})).total).toEqual({income: 0, expense: 0});
});

test('limits the report to one account', async () => {
  const {context, accountId} = await createTestLedger();
  const other = await saveAccount(context, buildAccount({name: 'Savings'}));
  await saveTransaction(context, buildCheck({accountId}));
  await saveTransaction(context, buildDeposit({accountId: other.id}));

  expect((await getReport(context, {accountId})).total).toEqual({
    income: 0,
    expense: 2_500,
  });
});

test('includes both ends of a range that cuts through months', async () => {
  const {context, accountId} = await createTestLedger();
  for (const date of ['2026-12-14', '2026-12-15', '2027-01-14', '2027-01-15']) {
    await saveTransaction(context, buildCheck({accountId, date}));
  }

  const report = await getReport(context, {
    startDate: '2026-12-15',
    endDate: '2027-01-14',
  });

  expect(report.periods.month).toEqual([
    {period: '2026-12', income: 0, expense: 2_500},
    {period: '2027-01', income: 0, expense: 2_500},
  ]);
});

test('sums the money in and out of each day of a month', async () => {
  const {context, accountId} = await createTestLedger();
  for (const date of [
    '2024-01-31',
    '2024-02-01',
    '2024-02-29',
    '2024-02-29',
    '2024-03-01',
  ]) {
    await saveTransaction(context, buildCheck({accountId, date}));
  }
  await saveTransaction(
    context,
    buildDeposit({accountId, date: '2024-02-01', amount: 700}),
  );

  expect(await listDailyFlows(context, accountId, '2024-02')).toEqual([
    {date: '2024-02-01', income: 700, expense: 2_500},
    {date: '2024-02-29', income: 0, expense: 5_000},
  ]);
});

test('the total of any range equals the sum of the transactions in it', async () => {
  const {context, accountId} = await createTestLedger();
  const dates = [
    '1900-01-01',
    '2026-01-31',
    '2026-02-01',
    '2026-02-28',
    '2026-03-15',
    '2026-05-01',
    '2026-05-31',
    '2999-12-31',
  ];
  for (const [index, date] of dates.entries()) {
    await saveTransaction(
      context,
      buildDeposit({accountId, date, amount: 2 ** index}),
    );
  }
  const bound = fc.constantFrom(
    undefined,
    ...dates,
    '2026-02-14',
    '2026-04-30',
  );

  await fc.assert(
    fc.asyncProperty(bound, bound, async (startDate, endDate) => {
      const isInRange = date =>
        date >= (startDate ?? date) && date <= (endDate ?? date);
      const expectedIncome = dates.reduce(
        (sum, date, index) => sum + (isInRange(date) ? 2 ** index : 0),
        0,
      );

      expect(
        (await getReport(context, {accountId, startDate, endDate})).total
          .income,
      ).toBe(expectedIncome);
    }),
  );
});
