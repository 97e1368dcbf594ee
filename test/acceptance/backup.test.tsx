import {screen} from '@testing-library/react-native';
import {saveTransaction} from '../../src/services/transactions';
import {openBackupScreen} from '../support/backupScreens';
import {buildDeposit, createTestLedger, getBalance} from '../support/ledger';
import {
  openTab,
  pressControl,
  pressInDialog,
  renderApp,
} from '../support/renderApp';
import {createPairedDevices, syncInTurn} from '../support/syncDevices';
import {setUpTestServer} from '../support/testServer';

const server = setUpTestServer();

async function backUp(adapters) {
  await openBackupScreen(adapters);
  await pressControl('Back up now');
  await screen.findByText('Backup saved');
  screen.unmount();
}

async function deleteOnlyAccount(adapters) {
  await renderApp(adapters);
  await pressControl(/^Checking/);
  await pressControl('More');
  await pressInDialog('Edit account');
  await pressControl('Delete account');
  await pressInDialog('Delete');
  await screen.findByText('Add your first account');
}

async function restoreManualBackup() {
  await openTab('Settings');
  await pressControl(/^Backup & Sync/);
  await pressControl(/Manual/);
  await pressInDialog('Restore');
  await screen.findByText(/^This replaces your checkbook/);
  await pressInDialog('Restore');
  await screen.findByText('Backup restored');
}

test('acceptance 10: restoring a backup returns a deleted account', async () => {
  const {adapters, context, accountId} = await createTestLedger();
  await saveTransaction(context, buildDeposit({accountId, amount: 10_000}));
  await backUp(adapters);
  await deleteOnlyAccount(adapters);

  await restoreManualBackup();

  screen.unmount();
  await renderApp(adapters);
  expect(
    await screen.findByRole('button', {name: 'Checking'}),
  ).toHaveTextContent(/\$100\.00/);
});

test('acceptance 10: the account also returns on a paired device after the next sync', async () => {
  const {phone, tablet, accountId} = await createPairedDevices(server.url);
  await saveTransaction(
    phone.context,
    buildDeposit({accountId, amount: 10_000}),
  );
  await backUp(phone.adapters);
  await deleteOnlyAccount(phone.adapters);

  await restoreManualBackup();
  await pressControl('Sync now');
  await screen.findByRole('heading', {name: 'Up to date'});
  await syncInTurn(tablet);

  expect(await getBalance(tablet.context, accountId)).toBe(10_000);
});
