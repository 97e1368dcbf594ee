import {parseBackupFile} from '../../../src/domain/backup/parseBackupFile';
import {getAccountImages} from '../../../src/services/accountImages';
import {
  deleteAccount,
  listAccountSummaries,
} from '../../../src/services/accounts';
import {importBackup} from '../../../src/services/backup/importBackup';
import {listLocalBackups} from '../../../src/services/backup/localBackups';
import {
  deleteTransaction,
  getTransaction,
} from '../../../src/services/transactions';
import {readBackupFixture} from '../../support/backupFixtures';
import {dumpTables} from '../../support/faultInjection';
import {createTestLedger, getDefaultCategoryId} from '../../support/ledger';

async function importFixture(name) {
  const ledger = await createTestLedger();
  const file = await parseBackupFile(readBackupFixture(name));
  await importBackup(ledger.context, file);
  return {...ledger, file, importedAccount: file.records.account[0]};
}

async function getBalancesByName(context) {
  const summaries = await listAccountSummaries(context);
  return Object.fromEntries(
    summaries.map(({account, balance}) => [account.name, balance]),
  );
}

test('adds a version 1 account with its balance', async () => {
  const {context} = await importFixture('version1');

  expect(await getBalancesByName(context)).toEqual({
    Checking: 0,
    Household: 337_460,
  });
});

test('adds a lighter edition’s account with its balance', async () => {
  const {context} = await importFixture('lighterEdition');

  expect(await getBalancesByName(context)).toEqual({
    Checking: 0,
    'Club dues': 23_925,
  });
});

test('uses an existing category of the same name', async () => {
  const {context} = await importFixture('version1');

  expect((await getTransaction(context, 'entry-2')).splits).toMatchObject([
    {categoryId: getDefaultCategoryId('Groceries')},
    {categoryId: 'category-2'},
  ]);
});

test('saves a safety backup', async () => {
  const {context} = await importFixture('version1');

  expect(await listLocalBackups(context)).toMatchObject([{kind: 'safety'}]);
});

test('changes nothing the second time', async () => {
  const {context, adapters, file} = await importFixture('version1');
  const expectedTables = dumpTables(adapters);

  const summary = await importBackup(context, file);

  expect(summary.recordCount).toBe(0);
  expect(dumpTables(adapters)).toEqual(expectedTables);
});

test('does not bring back an entry that the user deleted', async () => {
  const {context, file} = await importFixture('version1');
  await deleteTransaction(context, 'entry-1');

  expect((await importBackup(context, file)).transactionCount).toBe(0);
});

test('brings back a deleted account with its entries and images', async () => {
  const {context, file, importedAccount} = await importFixture('version1');
  await deleteAccount(context, importedAccount.id);

  await importBackup(context, file);

  expect(await getBalancesByName(context)).toMatchObject({Household: 337_460});
  expect(await getAccountImages(context, importedAccount)).toMatchObject({
    signature: {pngBase64: file.records.imageAsset[0].pngBase64},
  });
});

test('refuses another checkbook whose entry ids are already in use', async () => {
  const {context} = await importFixture('version1');
  const otherFile = await parseBackupFile(
    readBackupFixture('lighterEdition').replace('lite-1', 'entry-1'),
  );

  await expect(importBackup(context, otherFile)).rejects.toMatchObject({
    code: 'backup.errors.idCollision',
  });
});
