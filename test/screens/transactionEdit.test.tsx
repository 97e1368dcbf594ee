import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {saveTransaction} from '../../src/services/transactions';
import {
  buildCheck,
  createTestLedger,
  getBalance,
  getDefaultCategoryId,
} from '../support/ledger';
import {
  fillFields,
  pressControl,
  pressInDialog,
  renderApp,
} from '../support/renderApp';

/** Opens the register of an account that holds check 1001, for 25.00 to City Water. */
async function openRegister(prepareLedger = async _ledger => {}) {
  const ledger = await createTestLedger();
  const splits = [
    {categoryId: getDefaultCategoryId('Utilities'), amount: 2_500},
  ];
  await saveTransaction(
    ledger.context,
    buildCheck({
      accountId: ledger.accountId,
      payeeAddress: ['1 Reservoir Road'],
      splits,
    }),
  );
  await prepareLedger(ledger);
  await renderApp(ledger.adapters);
  await pressControl('Checking');
  return ledger;
}

async function markReconciled({adapters}) {
  adapters.sqlite.run(
    "UPDATE transactions SET state = 'cleared', reconciledAt = updatedAt",
  );
}

const waitForBalance = text =>
  waitFor(() =>
    expect(screen.getByTestId('register-balance')).toHaveTextContent(text),
  );

test('text that is not an amount gets a message', async () => {
  await openRegister();
  await pressControl('Add entry');

  await fillFields({Amount: '12,50', 'Pay to': 'Corner Market'});
  await pressControl('Save');

  expect(
    await screen.findByText('Enter dollars and cents, like 1,205.40'),
  ).toBeOnTheScreen();
});

test('a second tap on Save records nothing more', async () => {
  const {context, accountId} = await openRegister();
  await pressControl('Add entry');
  await fillFields({Amount: '10', 'Pay to': 'Corner Market'});
  const saveButton = await screen.findByRole('button', {name: 'Save'});

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findByRole('checkbox', {name: 'Cleared: Corner Market'});

  expect(await getBalance(context, accountId)).toBe(-3_500);
});

test('a failed save names the cause and keeps the typed text', async () => {
  const {adapters} = await openRegister();
  await pressControl('Add entry');
  await fillFields({Amount: '10', 'Pay to': 'Corner Market'});
  adapters.sqlite.run(
    "CREATE TRIGGER failInsert BEFORE INSERT ON transactions BEGIN SELECT raise(ABORT, 'database or disk is full'); END",
  );

  await pressControl('Save');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Pay to')).toHaveDisplayValue('Corner Market');
});

test('a duplicate check number gives a warning', async () => {
  await openRegister();
  await pressControl('Add entry');

  await fillFields({'Check number': '1001'});

  expect(
    await screen.findByText(
      'Another check in this account is also number 1001.',
    ),
  ).toBeOnTheScreen();
});

test('a suggested payee fills in its last address and category', async () => {
  await openRegister();
  await pressControl('Add entry');

  await fillFields({'Pay to': 'wat'});
  await pressControl('City Water');

  expect(
    await screen.findByRole('button', {name: 'Category, Utilities'}),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Payee address')).toHaveDisplayValue(
    '1 Reservoir Road',
  );
});

test('a contact fills in the payee and the address', async () => {
  const {adapters} = await openRegister();
  adapters.contacts.result = {
    status: 'selected',
    name: 'Example Plumbing',
    addressLines: ['42 Sample Road'],
  };
  await pressControl('Add entry');

  await pressControl('Choose from contacts');

  expect(await screen.findByDisplayValue('Example Plumbing')).toBeOnTheScreen();
  expect(screen.getByLabelText('Payee address')).toHaveDisplayValue(
    '42 Sample Road',
  );
});

test('a delete can be undone from its message', async () => {
  await openRegister();
  await pressControl('City Water');
  await pressControl('Delete');
  await waitForBalance('$0.00');

  await pressControl('Undo');

  await waitForBalance('−$25.00');
});

test('saving a change to a reconciled transaction asks first', async () => {
  const {context, accountId} = await openRegister(markReconciled);
  await pressControl('City Water');
  await fillFields({Amount: '30'});

  await pressControl('Save');
  await screen.findByText('Change a reconciled entry?');
  expect(await getBalance(context, accountId)).toBe(-2_500);
  await pressInDialog('Change it');

  await waitForBalance('−$30.00');
});

test('unclearing a reconciled transaction asks first', async () => {
  await openRegister(markReconciled);

  await pressControl('Reconciled: City Water', 'checkbox');

  expect(
    await screen.findByText('Change a reconciled entry?'),
  ).toBeOnTheScreen();
});

test('a printed check opens read-only', async () => {
  await openRegister(async ({adapters}) =>
    adapters.sqlite.run(
      "UPDATE transactions SET state = 'printed', printedAt = updatedAt",
    ),
  );

  await pressControl('City Water');

  expect(await screen.findByText(/so it can’t be changed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Save'})).toBeNull();
});
