import {screen} from '@testing-library/react-native';
import {listAccountSummaries} from '../../src/services/accounts';
import {createBackup} from '../../src/services/backup/createBackup';
import {saveTransaction} from '../../src/services/transactions';
import {readBackupFixture} from '../support/backupFixtures';
import {openBackupScreen, setFileToPick} from '../support/backupScreens';
import {
  buildDeposit,
  createTestContext,
  createTestLedger,
} from '../support/ledger';
import {pressControl, pressInDialog, renderApp} from '../support/renderApp';

async function openBackupMenu() {
  const {adapters, context, accountId} = await createTestLedger();
  const fileName = await createBackup(context);
  await saveTransaction(context, buildDeposit({accountId}));
  await openBackupScreen(adapters);
  await pressControl(/Manual/);
  return {files: adapters.files, fileName};
}

test('restores a file from the empty Accounts screen', async () => {
  const {adapters, context} = await createTestContext();
  setFileToPick(adapters, readBackupFixture('version1'));
  await renderApp(adapters);

  await pressControl('Restore a backup file');
  await pressInDialog('Restore');
  await screen.findByText('Backup restored');

  expect(await listAccountSummaries(context)).toMatchObject([
    {account: {name: 'Household'}, balance: 337_460},
  ]);
});

test('says what a file holds before importing it', async () => {
  const {adapters} = await createTestLedger();
  setFileToPick(adapters, readBackupFixture('lighterEdition'));
  await openBackupScreen(adapters);

  await pressControl(/^Import from another edition/);

  expect(
    await screen.findByText('Adds 1 account and 2 entries'),
  ).toBeOnTheScreen();
  expect(screen.getByText('$239.25')).toBeOnTheScreen();
});

test('names the cause when a file is refused', async () => {
  const {adapters} = await createTestLedger();
  setFileToPick(adapters, '{"schemaVersion": 3}');
  await openBackupScreen(adapters);

  await pressControl(/^Restore from a file/);

  expect(await screen.findByText(/made by a newer version/)).toBeOnTheScreen();
});

test('refuses a file past the size limit', async () => {
  const {adapters} = await createTestLedger();
  adapters.files.pickFile = async () => ({status: 'tooLarge', fileName: 'a'});
  await openBackupScreen(adapters);

  await pressControl(/^Restore from a file/);

  expect(await screen.findByText(/over 250 MB/)).toBeOnTheScreen();
});

test('says how many entries a restore loses', async () => {
  await openBackupMenu();

  await pressInDialog('Restore');

  expect(
    await screen.findByText('You will lose 1 entry that isn’t in the backup.'),
  ).toBeOnTheScreen();
});

test('saves a copy of a backup through the system dialog', async () => {
  const {files, fileName} = await openBackupMenu();

  await pressInDialog(/^Save a copy/);
  await screen.findByText('Copy saved');

  expect(files.savedFiles).toMatchObject([
    {fileName, text: files.backupFiles.get(fileName)},
  ]);
});

test('deletes a backup after a confirmation', async () => {
  await openBackupMenu();

  await pressInDialog('Delete');
  await screen.findByText('Delete this backup?');
  await pressInDialog('Delete');

  expect(await screen.findByText('No backups yet')).toBeOnTheScreen();
});
