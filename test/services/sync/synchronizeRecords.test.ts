import {saveRecords} from '../../../src/database/recordQueries';
import {
  saveSyncState,
  selectSyncState,
} from '../../../src/database/syncStateQueries';
import {getAccountSummary} from '../../../src/services/accounts';
import {getSyncReview} from '../../../src/services/sync/syncReview';
import {getSyncStatus} from '../../../src/services/sync/syncStatus';
import {
  getTransaction,
  saveTransaction,
} from '../../../src/services/transactions';
import {buildCheck, buildDeposit, getBalance} from '../../support/ledger';
import {
  createPairedDevices,
  dropConnection,
  runOnce,
  syncInTurn,
} from '../../support/syncDevices';
import {setUpTestServer} from '../../support/testServer';

const server = setUpTestServer();

test('brings an entry to the other device', async () => {
  const {phone, tablet, accountId} = await createPairedDevices(server.url);
  await saveTransaction(phone.context, buildDeposit({accountId, amount: 700}));

  await syncInTurn(phone, tablet);

  expect(await getBalance(tablet.context, accountId)).toBe(700);
});

test('makes one request and no write when idle', async () => {
  const {phone} = await createPairedDevices(server.url);
  const topics = [];
  phone.context.changeEvents.subscribe(topic => topics.push(topic));
  phone.traffic.routes = [];

  await syncInTurn(phone);

  expect(phone.traffic.routes).toEqual(['POST /sync/pull']);
  expect(topics).not.toContain('ledger');
});

test('continues the check numbers of the other device', async () => {
  const {phone, tablet, accountId} = await createPairedDevices(server.url);
  await saveTransaction(phone.context, buildCheck({accountId}));

  await syncInTurn(phone, tablet);

  const {account} = await getAccountSummary(tablet.context, accountId);
  expect(account.nextCheckNo).toBe(1002);
});

test('keeps an edit that is made while its record is being pushed', async () => {
  const {phone, tablet, accountId} = await createPairedDevices(server.url);
  const check = await saveTransaction(phone.context, buildCheck({accountId}));
  phone.traffic.afterResponse = runOnce('POST /sync/push', () =>
    saveTransaction(phone.context, {...check, amount: 9_900}),
  );

  await syncInTurn(phone, phone, tablet);

  expect(await getBalance(tablet.context, accountId)).toBe(-9_900);
});

test('reports no conflict with its own push whose response was lost', async () => {
  const {phone, accountId} = await createPairedDevices(server.url);
  const check = await saveTransaction(phone.context, buildCheck({accountId}));
  phone.traffic.afterResponse = runOnce('POST /sync/push', dropConnection);
  await expect(syncInTurn(phone)).rejects.toThrow('connection was reset');
  await saveTransaction(phone.context, {...check, amount: 9_900});

  await syncInTurn(phone);

  expect((await getSyncReview(phone.context)).itemCount).toBe(0);
});

test('pulls an entry that another device pushed between its pull and its push', async () => {
  const {phone, tablet, accountId} = await createPairedDevices(server.url);
  await saveTransaction(phone.context, buildDeposit({accountId, amount: 1}));
  await saveTransaction(tablet.context, buildDeposit({accountId, amount: 20}));
  phone.traffic.beforeRequest = runOnce('POST /sync/push', () =>
    syncInTurn(tablet),
  );

  await syncInTurn(phone, phone);

  expect(await getBalance(phone.context, accountId)).toBe(21);
});

test('pulls again when its push is superseded', async () => {
  const {phone, tablet, accountId} = await createPairedDevices(server.url);
  const check = await saveTransaction(phone.context, buildCheck({accountId}));
  await syncInTurn(phone, tablet);
  await saveTransaction(phone.context, {...check, memo: 'phone'});
  await saveTransaction(tablet.context, {...check, memo: 'tablet'});
  phone.traffic.beforeRequest = runOnce('POST /sync/push', () =>
    syncInTurn(tablet),
  );

  await syncInTurn(phone);

  expect((await getTransaction(phone.context, check.id)).memo).toBe('tablet');
});

test('starts over when the server does not know its cursor', async () => {
  const {phone} = await createPairedDevices(server.url);
  await phone.context.database.write(async sql =>
    saveSyncState(sql, {
      ...(await selectSyncState(sql)),
      cursor: Number.MAX_SAFE_INTEGER,
    }),
  );
  phone.traffic.routes = [];

  await syncInTurn(phone);

  const state = await phone.context.database.read(selectSyncState);
  expect(phone.traffic.routes.slice(0, 2)).toEqual([
    'POST /sync/pull',
    'POST /sync/pull',
  ]);
  expect(state.cursor).toBeLessThan(Number.MAX_SAFE_INTEGER);
  expect((await getSyncStatus(phone.context)).unsentRecordCount).toBe(0);
});

describe('a record that the server rejects', () => {
  async function createRejectedCheck() {
    const devices = await createPairedDevices(server.url);
    const {phone, tablet, accountId} = devices;
    const check = await saveTransaction(phone.context, buildCheck({accountId}));
    await phone.context.database.write(sql =>
      saveRecords(sql, 'transaction', [{...check, date: '2027-02-30'}]),
    );
    await saveTransaction(phone.context, buildDeposit({accountId, amount: 70}));
    await syncInTurn(phone, tablet);
    return {...devices, check};
  }

  test('is listed with the reason', async () => {
    const {phone, check} = await createRejectedCheck();

    expect((await getSyncReview(phone.context)).rejectedRecords).toMatchObject([
      {record: {id: check.id}, reason: expect.stringContaining('date')},
    ]);
  });

  test('does not block the others', async () => {
    const {tablet, accountId} = await createRejectedCheck();

    expect(await getBalance(tablet.context, accountId)).toBe(70);
  });

  test('is not sent again unchanged', async () => {
    const {phone} = await createRejectedCheck();
    phone.traffic.routes = [];

    await syncInTurn(phone);

    expect(phone.traffic.routes).toEqual(['POST /sync/pull']);
  });

  test('syncs once it is corrected', async () => {
    const {phone, tablet, accountId, check} = await createRejectedCheck();
    await saveTransaction(phone.context, check);

    await syncInTurn(phone, tablet);

    expect(await getBalance(tablet.context, accountId)).toBe(-2_430);
    expect((await getSyncReview(phone.context)).itemCount).toBe(0);
  });
});
