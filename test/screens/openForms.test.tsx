import {screen, waitFor} from '@testing-library/react-native';
import {getAccountSummary, saveAccount} from '../../src/services/accounts';
import {getTransaction, saveTransaction} from '../../src/services/transactions';
import {buildCheck} from '../support/ledger';
import {
  fillFields,
  pressControl,
  pressInDialog,
  renderApp,
} from '../support/renderApp';
import {createPairedDevices, syncInTurn} from '../support/syncDevices';
import {setUpTestServer} from '../support/testServer';

const server = setUpTestServer();

/** Sends the tablet's changes, and makes the running app pull them as it does on a reconnect. */
async function deliverToApp(tablet, phone) {
  await syncInTurn(tablet);
  phone.adapters.network.setOnline(true);
}

async function saveAndWait() {
  await pressControl('Save');
  await waitFor(() =>
    expect(screen.queryByRole('button', {name: 'Save'})).toBeNull(),
  );
}

test('an open entry keeps the typed memo and takes a synced amount', async () => {
  const {phone, tablet, accountId} = await createPairedDevices(server.url);
  const check = await saveTransaction(phone.context, buildCheck({accountId}));
  await syncInTurn(phone, tablet);
  await renderApp(phone.adapters);
  await pressControl('Checking');
  await pressControl('City Water');
  await fillFields({Memo: 'January'});

  await saveTransaction(tablet.context, {...check, amount: 25_000});
  await deliverToApp(tablet, phone);
  await screen.findByDisplayValue('250.00');
  await saveAndWait();

  expect(await getTransaction(phone.context, check.id)).toMatchObject({
    amount: 25_000,
    memo: 'January',
  });
});

test('an open account keeps the typed name and takes a synced opening balance', async () => {
  const {phone, tablet, account, accountId} = await createPairedDevices(
    server.url,
  );
  await renderApp(phone.adapters);
  await pressControl('Checking');
  await pressControl('More');
  await pressInDialog('Edit account');
  await fillFields({'Account name': 'Studio'});

  await saveAccount(tablet.context, {...account, openingBalance: 70_000});
  await deliverToApp(tablet, phone);
  await screen.findByDisplayValue('700.00');
  await saveAndWait();

  expect(
    (await getAccountSummary(phone.context, accountId)).account,
  ).toMatchObject({name: 'Studio', openingBalance: 70_000});
});

test('an open new check moves past a number that another device has used', async () => {
  const {phone, tablet, accountId} = await createPairedDevices(server.url);
  await renderApp(phone.adapters);
  await pressControl('Checking');
  await pressControl('Add entry');
  await screen.findByDisplayValue('1001');

  await saveTransaction(tablet.context, buildCheck({accountId}));
  await deliverToApp(tablet, phone);

  expect(await screen.findByDisplayValue('1002')).toBeOnTheScreen();
});
