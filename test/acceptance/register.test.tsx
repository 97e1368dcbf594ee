import {screen, waitFor} from '@testing-library/react-native';
import {
  createTestContext,
  createTestLedger,
  getBalance,
} from '../support/ledger';
import {
  fillFields,
  pressControl,
  pressInDialog,
  renderApp,
} from '../support/renderApp';

test('acceptance 1: a new account with one deposit of 100.00 shows a balance of 100.00', async () => {
  const {adapters} = await createTestContext();
  await renderApp(adapters);
  await screen.findByText('Add your first account');

  await pressControl('Add account');
  await fillFields({
    'Account name': 'Household',
    'Name on checks': 'Account Holder',
    'Bank name': 'Example Bank',
    'Routing number': '123456780',
    'Account number': '0012345678',
  });
  await pressControl('Check number last', 'radio');
  await pressControl('Save');
  await pressControl('Household');
  await pressControl('Add entry');
  await pressControl('Deposit', 'radio');
  await fillFields({Amount: '100.00'});
  await pressControl('Save');

  await waitFor(() =>
    expect(screen.getByTestId('register-balance')).toHaveTextContent('$100.00'),
  );
});

test('acceptance 5: a business account has no second name line', async () => {
  const {adapters} = await createTestLedger({
    kind: 'business',
    size: 'business',
  });
  await renderApp(adapters);

  await pressControl('Checking');
  await pressControl('More');
  await pressInDialog('Edit account');

  expect(await screen.findByLabelText('Name on checks')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Second name')).toBeNull();
});

test('acceptance 7: splits of 60 and 30 against 100 block Save', async () => {
  const {adapters, context, accountId} = await createTestLedger();
  await renderApp(adapters);
  await pressControl('Checking');
  await pressControl('Add entry');
  await fillFields({Amount: '100', 'Pay to': 'Corner Market'});

  await pressControl('Split across categories');
  await pressControl(/^Category 1/);
  await pressInDialog('Groceries');
  await pressControl(/^Category 2/);
  await pressInDialog('Health');
  await fillFields({'Amount 1': '60', 'Amount 2': '30'});
  await pressControl('Save');

  expect(await screen.findByText('Splits must equal amount')).toBeOnTheScreen();
  expect(await getBalance(context, accountId)).toBe(0);
});

test('acceptance 11: denied contacts show a hint, and typing the payee still works', async () => {
  const {adapters} = await createTestLedger();
  adapters.contacts.result = {status: 'denied'};
  await renderApp(adapters);
  await pressControl('Checking');
  await pressControl('Add entry');

  await pressControl('Choose from contacts');
  expect(
    await screen.findByText(/isn’t allowed to see your contacts/),
  ).toBeOnTheScreen();
  await fillFields({'Pay to': 'Corner Market', Amount: '12'});
  await pressControl('Save');

  expect(
    await screen.findByRole('checkbox', {name: 'Cleared: Corner Market'}),
  ).toBeOnTheScreen();
});
