import {screen} from '@testing-library/react-native';
import {listCategories} from '../../src/services/categories';
import {getTransaction, saveTransaction} from '../../src/services/transactions';
import {buildCheck, getDefaultCategoryId} from '../support/builders';
import {createTestLedger} from '../support/ledger';
import {
  fillFields,
  openTab,
  pressControl,
  pressInDialog,
  renderApp,
} from '../support/renderApp';

async function openCategories(adapters) {
  await renderApp(adapters);
  await openTab('Settings');
  await pressControl(/Categories/);
}

test('adds a category with the chosen kind, color and icon', async () => {
  const {adapters, context} = await createTestLedger();
  await openCategories(adapters);

  await pressControl('Add category');
  await fillFields({Name: 'Dog walking'});
  await pressControl('Income', 'radio');
  await pressControl('Teal', 'radio');
  await pressControl('pets', 'radio');
  await pressControl('Save');

  expect(await screen.findByText('Dog walking')).toBeOnTheScreen();
  expect(await listCategories(context)).toContainEqual(
    expect.objectContaining({
      name: 'Dog walking',
      kind: 'income',
      color: '#00897b',
      icon: 'pets',
    }),
  );
});

test('shows a duplicate name under the field', async () => {
  const {adapters} = await createTestLedger();
  await openCategories(adapters);

  await pressControl(/Dining/);
  await fillFields({Name: ' groceries'});
  await pressControl('Save');

  expect(
    await screen.findByText('You already have a category named “Groceries”'),
  ).toBeOnTheScreen();
});

test('asks where the entries of a deleted category go', async () => {
  const {adapters, context, accountId} = await createTestLedger();
  const check = await saveTransaction(
    context,
    buildCheck({
      accountId,
      splits: [{categoryId: getDefaultCategoryId('Dining'), amount: 2_500}],
    }),
  );
  await openCategories(adapters);

  await pressControl(/Dining/);
  await pressControl('Delete category');
  await screen.findByText('Move 1 entry to');
  await pressInDialog(/Groceries/);
  await screen.findByText('Delete “Dining”?');
  await pressInDialog('Move and delete');

  expect(await screen.findByText('“Dining” deleted')).toBeOnTheScreen();
  expect((await getTransaction(context, check.id)).splits).toMatchObject([
    {categoryId: getDefaultCategoryId('Groceries')},
  ]);
});
