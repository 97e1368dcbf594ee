import {
  deleteCategory,
  getCategoryUsage,
  listCategories,
  saveCategory,
} from '../../src/services/categories';
import {getFavorite, saveFavorite} from '../../src/services/favorites';
import {
  getTransaction,
  saveTransaction,
  voidTransaction,
} from '../../src/services/transactions';
import {
  buildCheck,
  createTestContext,
  createTestLedger,
  getDefaultCategoryId,
} from '../support/ledger';

const dining = getDefaultCategoryId('Dining');
const groceries = getDefaultCategoryId('Groceries');
const supplies = getDefaultCategoryId('Supplies');

const buildCategory = overrides => ({
  name: 'Pets',
  kind: 'expense',
  icon: 'pets',
  color: '#8d6e63',
  ...overrides,
});

const listNames = async context =>
  (await listCategories(context)).map(category => category.name);

async function createLedgerUsingDining() {
  const ledger = await createTestLedger();
  const fields = buildCheck({
    accountId: ledger.accountId,
    splits: [
      {categoryId: dining, amount: 2_000},
      {categoryId: supplies, amount: 500},
    ],
  });
  return {
    ...ledger,
    check: await saveTransaction(ledger.context, fields),
    favorite: await saveFavorite(ledger.context, fields),
  };
}

const reassignedSplits = [
  {categoryId: groceries, amount: 2_000},
  {categoryId: supplies, amount: 500},
];

test('adds a category with its icon and color', async () => {
  const {context} = await createTestContext();

  await saveCategory(context, buildCategory({}));

  expect(await listCategories(context)).toContainEqual(
    expect.objectContaining(buildCategory({})),
  );
});

test.each(['other income', ' OTHER   Income ', 'OtherIncome'])(
  'rejects "%s" as a duplicate name',
  async name => {
    const {context} = await createTestContext();

    await expect(
      saveCategory(context, buildCategory({name})),
    ).rejects.toMatchObject({
      code: 'categories.errors.duplicateName',
      parameters: {name: 'Other Income'},
    });
  },
);

test('renames a category to its own name in another case', async () => {
  const {context} = await createTestContext();

  await saveCategory(context, buildCategory({id: dining, name: 'DINING'}));

  expect(await listNames(context)).toContain('DINING');
});

test('deletes an unused category without a replacement', async () => {
  const {context} = await createTestContext();

  await deleteCategory(context, dining, null);

  expect(await listNames(context)).not.toContain('Dining');
});

test('accepts the name of a deleted category', async () => {
  const {context} = await createTestContext();
  await deleteCategory(context, dining, null);

  await saveCategory(context, buildCategory({name: 'Dining'}));

  expect(await listNames(context)).toContain('Dining');
});

test('counts the transactions and favorites of a category', async () => {
  const {context} = await createLedgerUsingDining();

  expect(await getCategoryUsage(context, dining)).toEqual({
    transactionCount: 1,
    favoriteCount: 1,
  });
});

test.each([
  [null, 'categories.errors.inUse'],
  [dining, 'categories.errors.inUse'],
  ['unknown', 'common.errors.recordNotFound'],
])(
  'refuses to delete a category in use with the replacement %s',
  async (replacementId, code) => {
    const {context} = await createLedgerUsingDining();

    await expect(
      deleteCategory(context, dining, replacementId),
    ).rejects.toMatchObject({code});
  },
);

test('reassigns the splits of transactions and favorites', async () => {
  const {context, check, favorite} = await createLedgerUsingDining();

  await deleteCategory(context, dining, groceries);

  expect((await getTransaction(context, check.id)).splits).toMatchObject(
    reassignedSplits,
  );
  expect((await getFavorite(context, favorite.id)).splits).toEqual(
    reassignedSplits,
  );
});

test('reassigns the splits of a void check', async () => {
  const {context, check} = await createLedgerUsingDining();
  await voidTransaction(context, check.id);

  await deleteCategory(context, dining, groceries);

  expect((await getTransaction(context, check.id)).splits).toMatchObject(
    reassignedSplits,
  );
});
