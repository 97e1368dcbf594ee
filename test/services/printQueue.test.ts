import {saveRecords} from '../../src/database/recordQueries';
import {saveAccount} from '../../src/services/accounts';
import type {ServiceContext} from '../../src/services/context';
import {getPrintQueue, type AccountChecks} from '../../src/services/printQueue';
import {
  saveTransaction,
  setPrintQueued,
  voidTransaction,
} from '../../src/services/transactions';
import {
  buildAccount,
  buildCheck,
  buildDeposit,
  createTestLedger,
} from '../support/ledger';

async function savePrintedCheck(
  context: ServiceContext,
  accountId: string,
  printedAt: string,
) {
  const check = await saveTransaction(context, buildCheck({accountId}));
  await context.database.write(sql =>
    saveRecords(sql, 'transaction', [{...check, state: 'printed', printedAt}]),
  );
  return check;
}

function listCheckNos(groups: AccountChecks[]) {
  return groups.map(group => group.checks.map(check => check.checkNo));
}

test('groups waiting checks by account name, in number order', async () => {
  const {context, accountId} = await createTestLedger({name: 'Payroll'});
  const operating = await saveAccount(
    context,
    buildAccount({name: 'Operating', nextCheckNo: 70}),
  );
  await saveTransaction(context, buildCheck({accountId, checkNo: 1005}));
  await saveTransaction(context, buildCheck({accountId, checkNo: 1002}));
  await saveTransaction(context, buildCheck({accountId: operating.id}));

  expect(listCheckNos((await getPrintQueue(context)).waiting)).toEqual([
    [70],
    [1002, 1005],
  ]);
});

test('does not queue deposits or handwritten, void or printed checks', async () => {
  const {context, accountId} = await createTestLedger();
  await saveTransaction(context, buildDeposit({accountId}));
  const handwritten = await saveTransaction(context, buildCheck({accountId}));
  await setPrintQueued(context, handwritten.id, false);
  const voided = await saveTransaction(context, buildCheck({accountId}));
  await voidTransaction(context, voided.id);
  await savePrintedCheck(context, accountId, '2027-01-10T09:00:00.000Z');

  expect((await getPrintQueue(context)).waiting).toEqual([]);
});

test('omits the checks of an account that another device deleted', async () => {
  const {context, account, accountId} = await createTestLedger();
  await saveTransaction(context, buildCheck({accountId}));
  await savePrintedCheck(context, accountId, '2027-01-10T09:00:00.000Z');

  await context.database.write(sql =>
    saveRecords(sql, 'account', [{...account, deleted: true}]),
  );

  expect(await getPrintQueue(context)).toEqual({waiting: [], recentJobs: []});
});

test('groups printed checks into jobs, newest first', async () => {
  const {context, accountId} = await createTestLedger();
  for (const time of ['09:00', '09:00', '10:30']) {
    await savePrintedCheck(context, accountId, `2027-01-10T${time}:00.000Z`);
  }

  expect(listCheckNos((await getPrintQueue(context)).recentJobs)).toEqual([
    [1003],
    [1001, 1002],
  ]);
});

test('lists the five latest jobs only', async () => {
  const {context, accountId} = await createTestLedger();
  for (const day of [1, 2, 3, 4, 5, 6]) {
    await savePrintedCheck(context, accountId, `2027-01-0${day}T09:00:00.000Z`);
  }

  expect(listCheckNos((await getPrintQueue(context)).recentJobs)).toEqual([
    [1006],
    [1005],
    [1004],
    [1003],
    [1002],
  ]);
});

test('omits a void check from its job', async () => {
  const {context, accountId} = await createTestLedger();
  const spoiled = await savePrintedCheck(
    context,
    accountId,
    '2027-01-10T09:00:00.000Z',
  );
  await savePrintedCheck(context, accountId, '2027-01-10T09:00:00.000Z');

  await voidTransaction(context, spoiled.id);

  expect(listCheckNos((await getPrintQueue(context)).recentJobs)).toEqual([
    [1002],
  ]);
});
