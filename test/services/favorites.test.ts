import {deleteAccount, saveAccount} from '../../src/services/accounts';
import {
  deleteFavorite,
  getFavorite,
  listFavorites,
  saveFavorite,
} from '../../src/services/favorites';
import {
  buildAccount,
  buildCheck,
  createTestLedger,
  getDefaultCategoryId,
} from '../support/ledger';

const listPayees = async (context, accountId) =>
  (await listFavorites(context, accountId)).map(favorite => favorite.payee);

test('keeps the splits and address of a check, but not its date or number', async () => {
  const {context, accountId} = await createTestLedger();
  const splits = [
    {categoryId: getDefaultCategoryId('Housing'), amount: 2_000},
    {categoryId: getDefaultCategoryId('Utilities'), amount: 500},
  ];

  const {id} = await saveFavorite(
    context,
    buildCheck({accountId, checkNo: 7, payeeAddress: ['1 Main St'], splits}),
  );

  expect(await getFavorite(context, id)).toEqual({
    id,
    updatedAt: expect.any(String),
    deleted: false,
    accountId,
    kind: 'check',
    payee: 'City Water',
    payeeAddress: ['1 Main St'],
    amount: 2_500,
    memo: '',
    splits,
  });
});

test('lists the favorites of one account in payee order', async () => {
  const {context, accountId} = await createTestLedger();
  const other = await saveAccount(context, buildAccount({name: 'Savings'}));
  await saveFavorite(context, buildCheck({accountId, payee: 'Zoo'}));
  await saveFavorite(context, buildCheck({accountId, payee: 'allergist'}));
  await saveFavorite(context, buildCheck({accountId: other.id}));

  expect(await listPayees(context, accountId)).toEqual(['allergist', 'Zoo']);
});

test('replaces a favorite that is saved with its id', async () => {
  const {context, accountId} = await createTestLedger();
  const favorite = await saveFavorite(context, buildCheck({accountId}));

  await saveFavorite(context, {...favorite, payee: 'County Water'});

  expect(await listPayees(context, accountId)).toEqual(['County Water']);
});

test('omits a deleted favorite', async () => {
  const {context, accountId} = await createTestLedger();
  const favorite = await saveFavorite(context, buildCheck({accountId}));

  await deleteFavorite(context, favorite.id);

  expect(await listFavorites(context, accountId)).toEqual([]);
});

test('rejects splits that do not sum to the amount', async () => {
  const {context, accountId} = await createTestLedger();
  const splits = [{categoryId: getDefaultCategoryId('Housing'), amount: 1}];

  await expect(
    saveFavorite(context, buildCheck({accountId, splits})),
  ).rejects.toMatchObject({issues: [{code: 'validation.splitSum'}]});
});

test('rejects a favorite of a deleted account', async () => {
  const {context, accountId} = await createTestLedger();
  await deleteAccount(context, accountId);

  await expect(
    saveFavorite(context, buildCheck({accountId})),
  ).rejects.toMatchObject({code: 'common.errors.recordNotFound'});
});
