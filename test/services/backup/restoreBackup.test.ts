import {parseBackupFile} from '../../../src/domain/backup/parseBackupFile';
import {
  deleteAccount,
  getAccountSummary,
  listAccountSummaries,
  saveAccount,
} from '../../../src/services/accounts';
import {importBackup} from '../../../src/services/backup/importBackup';
import {listLocalBackups} from '../../../src/services/backup/localBackups';
import {
  previewRestore,
  restoreBackup,
} from '../../../src/services/backup/restoreBackup';
import {listCategories} from '../../../src/services/categories';
import {voidAndRewriteChecks} from '../../../src/services/printing/rewriteChecks';
import {getSyncStatus} from '../../../src/services/sync/syncStatus';
import {
  deleteTransaction,
  getTransaction,
  saveTransaction,
} from '../../../src/services/transactions';
import {readBackupFixture} from '../../support/backupFixtures';
import {dumpTables} from '../../support/faultInjection';
import {
  buildAccount,
  buildCheck,
  buildDeposit,
  createTestContext,
  createTestLedger,
  getBalance,
} from '../../support/ledger';
import {
  createPairedDevices,
  markPrinted,
  syncInTurn,
  takeBackup,
} from '../../support/syncDevices';
import {setUpTestServer} from '../../support/testServer';

const server = setUpTestServer();

/** Returns a ledger with every record type, and a deleted entry. */
async function createFullLedger() {
  const ledger = await createTestLedger();
  const {context, accountId} = ledger;
  const file = await parseBackupFile(readBackupFixture('version1'));
  await importBackup(context, file);
  const entry = await saveTransaction(context, buildDeposit({accountId}));
  await deleteTransaction(context, entry.id);
  return ledger;
}

test('gives identical tables on a new device', async () => {
  const source = await createFullLedger();
  const target = await createTestContext();

  await restoreBackup(target.context, await takeBackup(source.context));

  expect(dumpTables(target.adapters)).toEqual(dumpTables(source.adapters));
});

test('gives identical tables after later changes', async () => {
  const {context, adapters, accountId} = await createFullLedger();
  const expectedTables = dumpTables(adapters);
  const file = await takeBackup(context);
  await saveTransaction(context, buildDeposit({accountId}));
  await deleteAccount(context, file.records.transaction[0].accountId);
  await saveAccount(context, buildAccount({name: 'Savings'}));

  await restoreBackup(context, file);

  expect(dumpTables(adapters)).toEqual(expectedTables);
});

test('is undone by restoring its safety backup', async () => {
  const {context, adapters} = await createFullLedger();
  const expectedTables = dumpTables(adapters);
  const file = await parseBackupFile(readBackupFixture('lighterEdition'));
  await restoreBackup(context, file);
  const [{fileName}] = await listLocalBackups(context);

  await restoreBackup(
    context,
    await parseBackupFile(await adapters.files.readBackupFile(fileName)),
  );

  expect(dumpTables(adapters)).toEqual(expectedTables);
});

test('keeps the default categories for a lighter edition’s file', async () => {
  const {context} = await createTestContext();
  const file = await parseBackupFile(readBackupFixture('lighterEdition'));

  await restoreBackup(context, file);

  expect(await listCategories(context)).toHaveLength(15);
});

test('never lowers the next check number', async () => {
  const {context, accountId} = await createTestLedger({nextCheckNo: 1001});
  const file = await takeBackup(context);
  await saveTransaction(context, buildCheck({accountId}));

  await restoreBackup(context, file);

  const {account} = await getAccountSummary(context, accountId);
  expect(account.nextCheckNo).toBe(1002);
});

test('keeps the printed version of a check that the backup has as unprinted', async () => {
  const {context, accountId} = await createTestLedger();
  const check = await saveTransaction(context, buildCheck({accountId}));
  const file = await takeBackup(context);
  await markPrinted(context, {...check, amount: 9_900});
  await deleteAccount(context, accountId);

  await restoreBackup(context, file);

  expect(await getTransaction(context, check.id)).toMatchObject({
    state: 'printed',
    amount: 9_900,
  });
});

test('keeps a check that was both written and printed after the backup', async () => {
  const {context, accountId} = await createTestLedger();
  const file = await takeBackup(context);
  const check = await saveTransaction(context, buildCheck({accountId}));
  await markPrinted(context, check);

  await restoreBackup(context, file);

  expect(await getBalance(context, accountId)).toBe(-2_500);
});

test('debits once for a check that was voided and rewritten after the backup', async () => {
  const {context, accountId} = await createTestLedger();
  const check = await saveTransaction(context, buildCheck({accountId}));
  await markPrinted(context, check);
  const file = await takeBackup(context);
  const [replacement] = await voidAndRewriteChecks(context, [check.id]);
  await markPrinted(context, replacement);

  await restoreBackup(context, file);

  expect(await getBalance(context, accountId)).toBe(-2_500);
});

describe('on a paired device', () => {
  test('returns a deleted account to every device', async () => {
    const {phone, tablet, accountId} = await createPairedDevices(server.url);
    await saveTransaction(phone.context, buildDeposit({accountId, amount: 70}));
    const file = await takeBackup(phone.context);
    await syncInTurn(phone, tablet);
    await deleteAccount(tablet.context, accountId);
    await syncInTurn(tablet, phone);

    await restoreBackup(phone.context, file);
    await syncInTurn(phone, tablet);

    expect(await getBalance(phone.context, accountId)).toBe(70);
    expect(await getBalance(tablet.context, accountId)).toBe(70);
  });

  test('removes a later account from every device', async () => {
    const {phone, tablet} = await createPairedDevices(server.url);
    const file = await takeBackup(phone.context);
    await saveAccount(tablet.context, buildAccount({name: 'Savings'}));
    await syncInTurn(tablet, phone);

    await restoreBackup(phone.context, file);
    await syncInTurn(phone, tablet);

    expect(await listAccountSummaries(tablet.context)).toHaveLength(1);
  });

  test('syncs first, and counts the entries that all devices will lose', async () => {
    const {phone, tablet, accountId} = await createPairedDevices(server.url);
    const check = await saveTransaction(phone.context, buildCheck({accountId}));
    const file = await takeBackup(phone.context);
    await saveTransaction(phone.context, {...check, memo: 'edited'});
    await saveTransaction(tablet.context, buildDeposit({accountId}));
    await syncInTurn(tablet);

    expect(await previewRestore(phone.context, file)).toEqual({
      isPaired: true,
      hasSynced: true,
      removedCount: 1,
      revertedCount: 1,
      keptPrintedCount: 0,
    });
  });

  test('writes only the differences', async () => {
    const {phone, accountId} = await createPairedDevices(server.url);
    await saveTransaction(phone.context, buildDeposit({accountId}));
    const file = await takeBackup(phone.context);
    await saveTransaction(phone.context, buildDeposit({accountId}));
    await syncInTurn(phone);

    await restoreBackup(phone.context, file);

    expect((await getSyncStatus(phone.context)).unsentRecordCount).toBe(1);
  });
});
