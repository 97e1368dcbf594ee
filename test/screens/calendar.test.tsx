import {screen} from '@testing-library/react-native';
import {saveTransaction} from '../../src/services/transactions';
import {buildCheck, buildDeposit} from '../support/builders';
import {createTestLedger} from '../support/ledger';
import {pressControl, renderApp} from '../support/renderApp';

async function openCalendar() {
  const {adapters, context, accountId} = await createTestLedger();
  await saveTransaction(context, buildCheck({accountId, date: '2027-01-05'}));
  await saveTransaction(
    context,
    buildDeposit({accountId, date: '2027-01-05', amount: 120_540}),
  );
  await saveTransaction(
    context,
    buildCheck({accountId, date: '2027-01-06', payee: 'Landlord'}),
  );
  await renderApp(adapters);
  await pressControl(/^Checking/);
  await pressControl('Calendar view');
}

test('lists the transactions of the selected day only', async () => {
  await openCalendar();

  await pressControl('Tuesday, January 5: $1,205.40 in, $25.00 out');

  expect(await screen.findByText('City Water')).toBeOnTheScreen();
  expect(screen.queryByText('Landlord')).toBeNull();
});

test('starts a new transaction on the selected day', async () => {
  await openCalendar();

  await pressControl('Wednesday, January 20');
  await pressControl('Add entry');

  expect(
    await screen.findByLabelText('Date, Wed, Jan 20, 2027'),
  ).toBeOnTheScreen();
});
