import {UNCATEGORIZED_ID} from '../../src/domain/categories';
import {getRegisterPage} from '../../src/services/register';
import {saveTransaction} from '../../src/services/transactions';
import {
  buildCheck,
  buildDeposit,
  buildWithdrawal,
  createTestLedger,
  getDefaultCategoryId,
} from '../support/ledger';

async function createSearchLedger() {
  const ledger = await createTestLedger({openingBalance: 500_000});
  const {context, accountId} = ledger;
  const splits = [{categoryId: getDefaultCategoryId('Dining'), amount: 1_250}];
  await saveTransaction(
    context,
    buildWithdrawal({
      accountId,
      date: '2026-11-30',
      payee: 'Café Rémy',
      amount: 1_250,
      splits,
    }),
  );
  await saveTransaction(
    context,
    buildCheck({
      accountId,
      date: '2026-12-01',
      payee: 'Landlord',
      memo: '100% of rent',
      amount: 120_540,
    }),
  );
  await saveTransaction(
    context,
    buildDeposit({
      accountId,
      date: '2026-12-15',
      payee: 'Payroll',
      amount: 30_000,
    }),
  );
  return ledger;
}

const listPayees = page => page.rows.map(row => row.transaction.payee);

test('lists rows newest first with running balances across months', async () => {
  const {context, accountId} = await createSearchLedger();

  const page = await getRegisterPage(context, {accountId});

  expect(page.rows.map(row => row.runningBalance)).toEqual([
    408_210, 378_210, 498_750,
  ]);
});

test.each([
  ['a payee without its accents', 'cafe remy', ['Café Rémy']],
  ['a memo', 'RENT', ['Landlord']],
  ['a check number', '#1001', ['Landlord']],
  ['an amount as people type it', '$1,205.4', ['Landlord']],
  ['a percent sign literally', '%', ['Landlord']],
  ['nothing for SQL text', "' OR 1=1 --", []],
])('search finds %s', async (_, searchText, expectedPayees) => {
  const {context, accountId} = await createSearchLedger();

  expect(
    listPayees(await getRegisterPage(context, {accountId, searchText})),
  ).toEqual(expectedPayees);
});

test('a filtered row keeps its true running balance', async () => {
  const {context, accountId} = await createSearchLedger();

  const page = await getRegisterPage(context, {
    accountId,
    searchText: 'landlord',
  });

  expect(page.rows[0].runningBalance).toBe(378_210);
});

test('filters by category', async () => {
  const {context, accountId} = await createSearchLedger();

  const page = await getRegisterPage(context, {
    accountId,
    categoryId: getDefaultCategoryId('Dining'),
  });

  expect(listPayees(page)).toEqual(['Café Rémy']);
});

test('filters to uncategorized transactions', async () => {
  const {context, accountId} = await createSearchLedger();

  const page = await getRegisterPage(context, {
    accountId,
    categoryId: UNCATEGORIZED_ID,
  });

  expect(listPayees(page)).toEqual(['Payroll', 'Landlord']);
});

test('the second page continues where the first ended', async () => {
  const {context, accountId} = await createTestLedger();
  for (let index = 0; index < 52; index++) {
    await saveTransaction(context, buildDeposit({accountId, amount: 100}));
  }

  const firstPage = await getRegisterPage(context, {accountId});
  const secondPage = await getRegisterPage(
    context,
    {accountId},
    firstPage.nextCursor,
  );

  expect(secondPage.rows.map(row => row.runningBalance)).toEqual([200, 100]);
  expect(secondPage.nextCursor).toBeNull();
});

test('flags both checks that share a number', async () => {
  const {context, accountId} = await createTestLedger();
  for (const checkNo of [7, 7, 8]) {
    await saveTransaction(context, buildCheck({accountId, checkNo}));
  }

  const page = await getRegisterPage(context, {accountId});

  expect(page.rows.map(row => row.hasDuplicateCheckNo)).toEqual([
    false,
    true,
    true,
  ]);
});
