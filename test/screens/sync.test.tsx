import {screen} from '@testing-library/react-native';
import {formatPairingCode} from '../../src/domain/sync/pairingCode';
import {createBackup} from '../../src/services/backup/createBackup';
import {readCredential} from '../../src/services/server/credential';
import {runSyncJobs} from '../../src/services/sync/jobRunner';
import {replacePairingCode} from '../../src/services/sync/pairing';
import {saveTransaction} from '../../src/services/transactions';
import {openBackupScreen} from '../support/backupScreens';
import {buildCheck, getBalance} from '../support/ledger';
import {
  fillFields,
  openTab,
  pressControl,
  pressInDialog,
  renderApp,
} from '../support/renderApp';
import {
  createDevice,
  createPairedDevices,
  syncInTurn,
} from '../support/syncDevices';
import {setUpTestServer} from '../support/testServer';

const server = setUpTestServer();

async function enterCodeOnNewDevice(code) {
  const device = await createDevice(server.url);
  await renderApp(device.adapters);
  await pressControl('Enter a pairing code');
  await fillFields({'Pairing code': code});
  await pressControl('Pair this device');
}

test('offers to save the new code when sync is turned on', async () => {
  const {adapters, context} = await createDevice(server.url);
  await openBackupScreen(adapters);

  await pressControl('Turn on sync');
  await pressControl('Save');
  await screen.findByText('Code saved');

  const {code} = await readCredential(context);
  expect(adapters.files.savedFiles[0].text).toContain(formatPairingCode(code));
});

test('shows a refused code on the form', async () => {
  await enterCodeOnNewDevice('AAAA AAAA AAAA AAAA AAAA');

  expect(
    await screen.findByText('Pairing code not accepted'),
  ).toBeOnTheScreen();
});

test('lists the other device’s backups after a code is entered', async () => {
  const {phone} = await createPairedDevices(server.url);
  await createBackup(phone.context);
  await runSyncJobs(phone.context);

  await enterCodeOnNewDevice((await readCredential(phone.context)).code);

  expect(await screen.findByText(/^Manual · Server/)).toBeOnTheScreen();
});

test('flags a replaced code in Settings', async () => {
  const {phone, tablet} = await createPairedDevices(server.url);
  await replacePairingCode(phone.context);

  await renderApp(tablet.adapters);
  await openTab('Settings');

  expect(
    await screen.findByText('Pairing code not accepted'),
  ).toBeOnTheScreen();
});

test('shows what is waiting while offline', async () => {
  const {phone, accountId} = await createPairedDevices(server.url);
  phone.adapters.network.setOnline(false);
  await saveTransaction(phone.context, buildCheck({accountId}));

  await openBackupScreen(phone.adapters);

  expect(await screen.findByText('1 change')).toBeOnTheScreen();
});

test('refuses a plain HTTP server address', async () => {
  const {adapters} = await createDevice(server.url);
  await openBackupScreen(adapters);
  await pressControl(/^Server address/);

  await fillFields({'Server address': 'http://sync.example.com'});
  await pressControl('Save');

  expect(await screen.findByText(/must start with https/)).toBeOnTheScreen();
});

test('turns sync off on disconnect', async () => {
  const {phone} = await createPairedDevices(server.url);
  await openBackupScreen(phone.adapters);
  await pressControl(/^Pairing code/);

  await pressControl(/^Disconnect this device/);
  await pressInDialog('Disconnect');

  expect(
    await screen.findByRole('button', {name: 'Turn on sync'}),
  ).toBeOnTheScreen();
});

test('compares the two versions of a conflict, and reinstates the losing one', async () => {
  const {phone, tablet, accountId} = await createPairedDevices(server.url);
  const check = await saveTransaction(phone.context, buildCheck({accountId}));
  await syncInTurn(phone, tablet);
  await saveTransaction(phone.context, {...check, amount: 100});
  await saveTransaction(tablet.context, {...check, amount: 200});
  await syncInTurn(tablet, phone);
  await openBackupScreen(phone.adapters);
  await pressControl('Review');
  await screen.findByLabelText('Amount. Current: $2.00. This device: $1.00.');

  await pressControl('Use this device’s');
  await screen.findByText('Nothing to review');

  expect(await getBalance(phone.context, accountId)).toBe(-100);
});
