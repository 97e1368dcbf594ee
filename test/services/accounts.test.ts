import {listLiveRecords} from '../../src/database/recordQueries';
import {
  deleteAccount,
  getAccountSummary,
  listAccountSummaries,
  saveAccount,
} from '../../src/services/accounts';
import {saveFavorite} from '../../src/services/favorites';
import {saveTransaction} from '../../src/services/transactions';
import {runWithEachFault} from '../support/faultInjection';
import {
  buildAccount,
  buildCheck,
  createTestContext,
  createTestLedger,
} from '../support/ledger';

test('keeps the leading zeros of both bank numbers', async () => {
  const {context, accountId} = await createTestLedger({
    routing: '012345672',
    accountNo: '000123',
  });

  expect((await getAccountSummary(context, accountId)).account).toMatchObject({
    routing: '012345672',
    accountNo: '000123',
  });
});

test.each([
  [{routing: '12345678'}, 'validation.routingLength'],
  [{routing: '123456789'}, 'validation.routingChecksum'],
  [{routing: '000000000'}, 'validation.routingPrefix'],
  [{accountNo: '123'}, 'validation.accountNoLength'],
  [{accountNo: '1'.repeat(18)}, 'validation.accountNoLength'],
  [{name: '   '}, 'validation.required'],
  [{nextCheckNo: 0}, 'validation.invalidCheckNo'],
])('refuses %j with %s', async (overrides, expectedCode) => {
  const {context} = await createTestContext();

  const error = await saveAccount(context, buildAccount(overrides)).catch(
    reason => reason,
  );

  expect(error.issues[0].code).toBe(expectedCode);
});

test('an edit supersedes its base version although the clock has gone back', async () => {
  const {adapters, context, account} = await createTestLedger();
  adapters.clock.setNow('2020-01-01T00:00:00.000Z');

  const edited = await saveAccount(context, {...account, name: 'Renamed'});

  expect(Date.parse(edited.updatedAt)).toBe(Date.parse(account.updatedAt) + 1);
});

test.each(['transaction', 'favorite'])(
  'deleting an account deletes each %s of that account only',
  async type => {
    const {context, accountId} = await createTestLedger();
    const otherAccount = await saveAccount(
      context,
      buildAccount({name: 'Savings'}),
    );
    for (const check of [
      buildCheck({accountId}),
      buildCheck({accountId: otherAccount.id}),
    ]) {
      await saveTransaction(context, check);
      await saveFavorite(context, check);
    }

    await deleteAccount(context, accountId);

    const records = await context.database.read(sql =>
      listLiveRecords(sql, type),
    );
    expect(records.map(record => record.accountId)).toEqual([otherAccount.id]);
  },
);

test('lists accounts in name order', async () => {
  const {context} = await createTestLedger({name: 'Savings'});
  await saveAccount(context, buildAccount({name: 'household'}));

  expect(
    (await listAccountSummaries(context)).map(({account}) => account.name),
  ).toEqual(['household', 'Savings']);
});

test('a delete that fails at any statement changes nothing', async () => {
  const runs = await runWithEachFault(
    async () => {
      const ledger = await createTestLedger();
      await saveTransaction(
        ledger.context,
        buildCheck({accountId: ledger.accountId}),
      );
      return ledger;
    },
    ({context, accountId}) => deleteAccount(context, accountId),
  );

  expect(runs.map(run => run.tablesAfter)).toEqual(
    runs.map(run => run.tablesBefore),
  );
});
