import {createBackup} from '../../../src/services/backup/createBackup';
import {listServerBackups} from '../../../src/services/backup/serverBackups';
import {createServiceContext} from '../../../src/services/context';
import {
  getNextRunDelayMs,
  runSyncJobs,
} from '../../../src/services/sync/jobRunner';
import {replacePairingCode} from '../../../src/services/sync/pairing';
import {syncBeforePrinting} from '../../../src/services/sync/syncBeforePrinting';
import {getSyncStatus} from '../../../src/services/sync/syncStatus';
import {saveTransaction} from '../../../src/services/transactions';
import {buildDeposit, getBalance} from '../../support/ledger';
import {
  createPairedDevices,
  dropConnection,
  syncInTurn,
} from '../../support/syncDevices';
import {setUpTestServer} from '../../support/testServer';

const server = setUpTestServer();

afterEach(() => jest.useRealTimers());

test('uploads a backup that was queued offline before a restart', async () => {
  const {phone, tablet} = await createPairedDevices(server.url);
  phone.adapters.network.setOnline(false);
  const fileName = await createBackup(phone.context);
  await runSyncJobs(phone.context);
  phone.adapters.network.setOnline(true);

  await runSyncJobs(await createServiceContext(phone.adapters));

  expect(await listServerBackups(tablet.context)).toMatchObject([{fileName}]);
});

test('doubles the retry delay with each failure, up to 15 minutes', async () => {
  const {phone} = await createPairedDevices(server.url);
  phone.traffic.beforeRequest = dropConnection;
  const delays = [];

  for (let attempt = 0; attempt < 9; attempt++) {
    await runSyncJobs(phone.context);
    delays.push((await getNextRunDelayMs(phone.context)) / 1000);
  }

  expect(delays).toEqual([5, 10, 20, 40, 80, 160, 320, 640, 900]);
});

test('has no next run after a successful sync', async () => {
  const {phone, accountId} = await createPairedDevices(server.url);
  await saveTransaction(phone.context, buildDeposit({accountId}));

  await runSyncJobs(phone.context);

  expect(await getNextRunDelayMs(phone.context)).toBeNull();
});

test('stops retrying after a 401', async () => {
  const {phone, tablet} = await createPairedDevices(server.url);
  await replacePairingCode(phone.context);
  await runSyncJobs(tablet.context);
  tablet.traffic.routes = [];

  await runSyncJobs(tablet.context);

  expect(tablet.traffic.routes).toEqual([]);
  expect(await getNextRunDelayMs(tablet.context)).toBeNull();
});

test('drops the upload of a backup that has been deleted', async () => {
  const {phone} = await createPairedDevices(server.url);
  phone.adapters.files.backupFiles.delete(await createBackup(phone.context));

  await runSyncJobs(phone.context);

  expect((await getSyncStatus(phone.context)).jobs).toEqual([]);
});

describe('on a server with no room for backups', () => {
  const fullServer = setUpTestServer({quotas: {backupBytes: 1}});

  test('shows the refused upload and does not retry it', async () => {
    const {phone} = await createPairedDevices(fullServer.url);
    await createBackup(phone.context);

    await runSyncJobs(phone.context);

    expect((await getSyncStatus(phone.context)).jobs).toMatchObject([
      {failure: {message: 'Your storage on the server is full.'}},
    ]);
    expect(await getNextRunDelayMs(phone.context)).toBeNull();
  });
});

describe('syncBeforePrinting', () => {
  test('fetches the other device’s changes', async () => {
    const {phone, tablet, accountId} = await createPairedDevices(server.url);
    await saveTransaction(tablet.context, buildDeposit({accountId, amount: 7}));
    await syncInTurn(tablet);

    await syncBeforePrinting(phone.context);

    expect(await getBalance(phone.context, accountId)).toBe(7);
  });

  test('resolves when the server is unreachable', async () => {
    const {phone} = await createPairedDevices(server.url);
    phone.traffic.beforeRequest = dropConnection;

    await expect(syncBeforePrinting(phone.context)).resolves.toBeUndefined();
  });

  test('resolves after 4 seconds when the server does not answer', async () => {
    const {phone} = await createPairedDevices(server.url);
    phone.traffic.beforeRequest = () => new Promise(() => {});
    jest.useFakeTimers();

    const result = syncBeforePrinting(phone.context);
    await jest.advanceTimersByTimeAsync(4_000);

    await expect(result).resolves.toBeUndefined();
  });
});
