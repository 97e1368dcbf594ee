import {getAccountSummary} from '../../src/services/accounts';
import {
  saveTransaction,
  voidTransaction,
} from '../../src/services/transactions';
import {buildCheck, createTestLedger} from '../support/ledger';

const getAccount = async (context, accountId) =>
  (await getAccountSummary(context, accountId)).account;

test('concurrent checks take consecutive numbers', async () => {
  const {context, accountId} = await createTestLedger({nextCheckNo: 1043});

  const checks = await Promise.all(
    [1, 2, 3].map(() => saveTransaction(context, buildCheck({accountId}))),
  );

  expect(checks.map(check => check.checkNo)).toEqual([1043, 1044, 1045]);
});

test('taking the next number is not an account edit', async () => {
  const {context, account, accountId} = await createTestLedger({
    nextCheckNo: 1043,
  });

  await saveTransaction(context, buildCheck({accountId}));

  expect(await getAccount(context, accountId)).toMatchObject({
    nextCheckNo: 1044,
    updatedAt: account.updatedAt,
  });
});

test('numbering continues after a higher override', async () => {
  const {context, accountId} = await createTestLedger({nextCheckNo: 1043});

  await saveTransaction(context, buildCheck({accountId, checkNo: 2000}));

  expect((await getAccount(context, accountId)).nextCheckNo).toBe(2001);
});

test('a lower override leaves the next number alone', async () => {
  const {context, accountId} = await createTestLedger({nextCheckNo: 1043});

  await saveTransaction(context, buildCheck({accountId, checkNo: 950}));

  expect((await getAccount(context, accountId)).nextCheckNo).toBe(1043);
});

test('the number of a void check is not used again', async () => {
  const {adapters, context, accountId} = await createTestLedger({
    nextCheckNo: 1043,
  });
  await voidTransaction(
    context,
    (await saveTransaction(context, buildCheck({accountId}))).id,
  );
  adapters.sqlite.run('UPDATE accounts SET nextCheckNo = 1043');

  expect(
    (await saveTransaction(context, buildCheck({accountId}))).checkNo,
  ).toBe(1044);
});
