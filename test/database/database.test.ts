import {createServiceContext} from '../../src/services/context';
import {saveTransaction} from '../../src/services/transactions';
import {createFakeAdapters} from '../fakes/fakeAdapters';
import {buildDeposit, createTestLedger, getBalance} from '../support/ledger';

test('a database file opens again with its data', async () => {
  const {adapters, context, accountId} = await createTestLedger();
  await saveTransaction(context, buildDeposit({accountId, amount: 10_000}));

  const reopenedContext = await createServiceContext(
    await createFakeAdapters(adapters.sqlite.export()),
  );

  expect(await getBalance(reopenedContext, accountId)).toBe(10_000);
});

test('refuses a database from a newer version of the app', async () => {
  const adapters = await createFakeAdapters();
  adapters.sqlite.run('PRAGMA user_version = 99');

  await expect(createServiceContext(adapters)).rejects.toMatchObject({
    code: 'common.errors.databaseTooNew',
  });
});

test('a failed write does not roll back a concurrent one', async () => {
  const {context, accountId} = await createTestLedger();

  await Promise.allSettled([
    context.database.write(async sql => {
      await sql.execute('UPDATE accounts SET openingBalance = 5');
      throw new Error('Failure after the first statement');
    }),
    saveTransaction(context, buildDeposit({accountId, amount: 10_000})),
  ]);

  expect(await getBalance(context, accountId)).toBe(10_000);
});

test('stays usable after SQLite itself runs out of space', async () => {
  const {adapters, context, accountId} = await createTestLedger();
  adapters.sqlite.run('PRAGMA max_page_count = 1');
  const deposit = buildDeposit({
    accountId,
    amount: 100,
    memo: 'x'.repeat(1000),
  });

  const results = await Promise.allSettled(
    Array.from({length: 20}, () => saveTransaction(context, deposit)),
  );

  expect(results.at(-1)).toMatchObject({
    reason: {message: 'database or disk is full'},
  });
  expect(await getBalance(context, accountId)).toBe(
    100 * results.filter(({status}) => status === 'fulfilled').length,
  );
});
