import {screen} from '@testing-library/react-native';
import {createTestContext, createTestLedger} from '../support/ledger';
import {
  fillFields,
  pressControl,
  pressInDialog,
  renderApp,
} from '../support/renderApp';

async function openNewAccount() {
  await renderApp((await createTestContext()).adapters);
  await pressControl('Add account');
}

test('a personal account on blank paper has a second name line', async () => {
  await openNewAccount();

  expect(await screen.findByLabelText('Second name')).toBeOnTheScreen();
});

test('a personal account on blank paper needs its MICR order', async () => {
  await openNewAccount();

  await pressControl('Save');

  expect(
    await screen.findByText('Choose the one that matches your checks'),
  ).toBeOnTheScreen();
});

test('a pasted routing number keeps all of its digits and nothing else', async () => {
  await openNewAccount();

  await fillFields({'Routing number': '0123 4567-21'});

  expect(await screen.findByDisplayValue('0123456721')).toBeOnTheScreen();
});

test('deleting the only account returns to the empty list', async () => {
  await renderApp((await createTestLedger()).adapters);
  await pressControl('Checking');
  await pressControl('More');
  await pressInDialog('Edit account');

  await pressControl('Delete account');
  await pressInDialog('Delete');

  expect(await screen.findByText('Add your first account')).toBeOnTheScreen();
});
