import fc from 'fast-check';
import {saveRecords} from '../../../src/database/recordQueries';
import {isAutomaticBackupFileName} from '../../../src/domain/sync/protocolLimits';
import {
  createBackup,
  attemptDailyBackup,
  getDailyBackupFailure,
  createDailyBackup,
} from '../../../src/services/backup/createBackup';
import {listLocalBackups} from '../../../src/services/backup/localBackups';
import {saveTransaction} from '../../../src/services/transactions';
import {
  buildDeposit,
  createTestContext,
  createTestLedger,
  getDefaultCategoryId,
} from '../../support/ledger';
import {readRecords, takeBackup} from '../../support/syncDevices';

const DAY_MS = 86_400_000;

async function listKinds(context) {
  return (await listLocalBackups(context)).map(backup => backup.kind);
}

test('reads back every record that it wrote, whatever the text and amounts', async () => {
  const {context, accountId} = await createTestLedger();
  const categoryId = getDefaultCategoryId('Sales');
  const text = fc.string({unit: 'binary', maxLength: 40});
  const amounts = fc.array(fc.integer({min: 1, max: 9_999_999_999}), {
    minLength: 1,
    maxLength: 5,
  });

  await fc.assert(
    fc.asyncProperty(text, text, amounts, async (payee, memo, splitAmounts) => {
      const splits = splitAmounts.map(amount => ({categoryId, amount}));
      const amount = splitAmounts.reduce((sum, value) => sum + value);
      await saveTransaction(
        context,
        buildDeposit({accountId, payee, memo, amount, splits}),
      );

      const file = await takeBackup(context);

      expect(file.records).toEqual(await readRecords(context));
    }),
    {numRuns: 30},
  );
});

test('omits an entry whose account has not been pulled yet', async () => {
  const {context, accountId} = await createTestLedger();
  const entry = await saveTransaction(context, buildDeposit({accountId}));
  await context.database.write(sql =>
    saveRecords(sql, 'transaction', [{...entry, accountId: 'not-pulled'}]),
  );

  expect((await takeBackup(context)).records.transaction).toEqual([]);
});

test('names only automatic backups so that the server prunes them', async () => {
  const {context} = await createTestLedger();

  const fileNames = [
    await createBackup(context, 'manual'),
    await createBackup(context, 'automatic'),
  ];

  expect(fileNames.map(isAutomaticBackupFileName)).toEqual([false, true]);
});

describe('the daily backup', () => {
  test('is not taken before there is an account', async () => {
    const {context} = await createTestContext();

    await createDailyBackup(context);

    expect(await listKinds(context)).toEqual([]);
  });

  test('is taken once a day', async () => {
    const {context, accountId} = await createTestLedger();
    await createDailyBackup(context);
    await saveTransaction(context, buildDeposit({accountId}));

    await createDailyBackup(context);

    expect(await listKinds(context)).toEqual(['automatic']);
  });

  test('is not taken when nothing has changed', async () => {
    const {context, adapters} = await createTestLedger();
    await createDailyBackup(context);
    adapters.clock.advanceBy(DAY_MS);

    await createDailyBackup(context);

    expect(await listKinds(context)).toEqual(['automatic']);
  });

  test('keeps the newest 14, and every manual backup', async () => {
    const {context, adapters, accountId} = await createTestLedger();
    const entry = await saveTransaction(context, buildDeposit({accountId}));
    await createBackup(context);

    for (let day = 1; day <= 20; day++) {
      adapters.clock.advanceBy(DAY_MS);
      await saveTransaction(context, {...entry, amount: day});
      await createDailyBackup(context);
    }

    const backups = await listLocalBackups(context);
    expect(await listKinds(context)).toEqual([
      ...Array(14).fill('automatic'),
      'manual',
    ]);
    expect(backups[13].createdAt).toMatch(/^2027-01-17/);
  });
});

test('a daily backup that fails leaves a message for the user', async () => {
  const {adapters, context} = await createTestLedger();
  jest
    .spyOn(adapters.files, 'writeBackupFile')
    .mockRejectedValue(new Error('ENOSPC'));

  await attemptDailyBackup(context);

  expect(await getDailyBackupFailure(context)).toMatch(/out of storage/);
});
