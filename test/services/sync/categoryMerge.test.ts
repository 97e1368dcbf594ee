import {listCategories, saveCategory} from '../../../src/services/categories';
import {getSyncReview} from '../../../src/services/sync/syncReview';
import {
  getTransaction,
  saveTransaction,
} from '../../../src/services/transactions';
import {buildCheck, getDefaultCategoryId} from '../../support/ledger';
import {
  createDevice,
  createPairedDevices,
  joinDevice,
  syncInTurn,
} from '../../support/syncDevices';
import {setUpTestServer} from '../../support/testServer';

const server = setUpTestServer();

async function addCheckInCategory({context}, accountId, categoryId) {
  const splits = [{categoryId, amount: 2_500}];
  return saveTransaction(context, buildCheck({accountId, splits}));
}

async function listGardenIds({context}) {
  return (await listCategories(context))
    .filter(category => /garden/i.test(category.name))
    .map(category => category.id);
}

async function getCategoryId({context}, check) {
  return (await getTransaction(context, check.id)).splits[0].categoryId;
}

/** Each device has its own garden category. `smaller` is the device whose category has the smaller id. */
async function createGardenCategories() {
  const {phone, tablet, accountId} = await createPairedDevices(server.url);
  const owners = [
    await addCategory(phone, 'Garden'),
    await addCategory(tablet, ' garden'),
  ];
  const [smaller, larger] = owners.sort((first, second) =>
    first.categoryId < second.categoryId ? -1 : 1,
  );
  return {smaller, larger, accountId};
}

async function addCategory(device, name) {
  const {id} = await saveCategory(device.context, {name, kind: 'expense'});
  return {...device, categoryId: id};
}

test('merges categories of one name into the one with the smallest id', async () => {
  const {smaller, larger, accountId} = await createGardenCategories();
  const check = await addCheckInCategory(larger, accountId, larger.categoryId);

  await syncInTurn(larger, smaller, larger);

  expect(await listGardenIds(larger)).toEqual([smaller.categoryId]);
  expect(await getCategoryId(larger, check)).toBe(smaller.categoryId);
});

test('keeps the category of an entry that was written offline during the merge', async () => {
  const {smaller, larger, accountId} = await createGardenCategories();
  await syncInTurn(larger, smaller);
  const check = await addCheckInCategory(larger, accountId, larger.categoryId);

  await syncInTurn(larger, smaller);

  expect(await getCategoryId(smaller, check)).toBe(smaller.categoryId);
});

test('lets an offline edit win over the merge', async () => {
  const {smaller, larger, accountId} = await createGardenCategories();
  const check = await addCheckInCategory(larger, accountId, larger.categoryId);
  await syncInTurn(larger);
  await saveTransaction(larger.context, {...check, memo: 'edited'});

  await syncInTurn(smaller, larger, smaller);

  expect(await getTransaction(smaller.context, check.id)).toMatchObject({
    memo: 'edited',
    splits: [{categoryId: smaller.categoryId}],
  });
});

test('takes a renamed default category on joining, with no conflict', async () => {
  const {phone} = await createPairedDevices(server.url);
  const id = getDefaultCategoryId('Dining');
  await saveCategory(phone.context, {id, name: 'Garden', kind: 'expense'});
  const newDevice = await createDevice(server.url);
  await joinDevice(newDevice, phone);

  await syncInTurn(phone, newDevice);

  expect(await listGardenIds(newDevice)).toEqual([id]);
  expect((await getSyncReview(newDevice.context)).itemCount).toBe(0);
});
