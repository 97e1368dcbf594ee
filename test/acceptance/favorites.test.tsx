import {fireEvent, screen} from '@testing-library/react-native';
import {listFavorites, saveFavorite} from '../../src/services/favorites';
import {getRegisterPage} from '../../src/services/register';
import {saveTransaction} from '../../src/services/transactions';
import {buildCheck, getDefaultCategoryId} from '../support/builders';
import {createTestLedger} from '../support/ledger';
import {
  fillFields,
  pressControl,
  pressInDialog,
  renderApp,
} from '../support/renderApp';

const splits = [
  {categoryId: getDefaultCategoryId('Housing'), amount: 2_000},
  {categoryId: getDefaultCategoryId('Utilities'), amount: 500},
];

async function createLedgerWithFavorite() {
  const ledger = await createTestLedger();
  const {context, accountId} = ledger;
  await saveFavorite(
    context,
    buildCheck({accountId, splits, payeeAddress: ['1 Main St']}),
  );
  return ledger;
}

async function openFavorites(adapters) {
  await renderApp(adapters);
  await pressControl(/^Checking/);
  await pressControl('Favorites');
}

test('acceptance 9: recalls a saved favorite with today’s date', async () => {
  const {adapters, context, accountId} = await createTestLedger();
  await saveTransaction(
    context,
    buildCheck({accountId, date: '2026-12-01', memo: 'Account 77'}),
  );
  adapters.clock.setNow(new Date(2027, 0, 10, 12).toISOString());
  await renderApp(adapters);
  await pressControl(/^Checking/);
  await pressControl(/^City Water/);
  await pressControl(/Save as favorite/);
  await screen.findByText('Saved to favorites');
  await pressControl('Save');

  await pressControl('Favorites');
  await screen.findByLabelText('Edit City Water');
  await pressControl(/^City Water/);

  expect(
    await screen.findByLabelText('Date, Sun, Jan 10, 2027'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Pay to')).toHaveDisplayValue('City Water');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('25.00');
  expect(screen.getByLabelText('Memo')).toHaveDisplayValue('Account 77');
  expect(screen.getByLabelText('Check number')).toHaveDisplayValue('1002');
});

test('saves a recalled favorite with its splits and address, and returns to the register', async () => {
  const {adapters, context, accountId} = await createLedgerWithFavorite();
  await openFavorites(adapters);

  await pressControl(/^City Water/);
  await pressControl('Save');

  expect(
    await screen.findByRole('checkbox', {name: 'Cleared: City Water'}),
  ).toBeOnTheScreen();
  expect((await getRegisterPage(context, {accountId})).rows).toMatchObject([
    {transaction: {splits, payeeAddress: ['1 Main St']}},
  ]);
});

test('adds a favorite with no amount', async () => {
  const {adapters, context, accountId} = await createTestLedger();
  await openFavorites(adapters);

  await screen.findByText('No favorites yet');
  fireEvent.press(screen.getByText('Add favorite'));
  await fillFields({'Pay to': 'Sitter'});
  await pressControl('Save');

  expect(await screen.findByText('Varies')).toBeOnTheScreen();
  expect(await listFavorites(context, accountId)).toMatchObject([
    {payee: 'Sitter', amount: null},
  ]);
});

test('edits a favorite', async () => {
  const {adapters, context, accountId} = await createLedgerWithFavorite();
  await openFavorites(adapters);

  await pressControl('Edit City Water');
  await fillFields({'Pay to': 'County Water'});
  await pressControl('Save');

  expect(await screen.findByLabelText('Edit County Water')).toBeOnTheScreen();
  expect(await listFavorites(context, accountId)).toMatchObject([
    {payee: 'County Water', splits},
  ]);
});

test('deletes a favorite after confirmation', async () => {
  const {adapters} = await createLedgerWithFavorite();
  await openFavorites(adapters);

  await pressControl('Edit City Water');
  await pressControl('Delete favorite');
  await pressInDialog('Delete');

  expect(await screen.findByText('No favorites yet')).toBeOnTheScreen();
});
