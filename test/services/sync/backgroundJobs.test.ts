import {listLocalBackups} from '../../../src/services/backup/localBackups';
import {
  BACKUP_DELAY_MS,
  EDIT_DELAY_MS,
  startBackgroundJobs,
} from '../../../src/services/sync/backgroundJobs';
import {saveTransaction} from '../../../src/services/transactions';
import {buildDeposit} from '../../support/ledger';
import {createPairedDevices, dropConnection} from '../../support/syncDevices';
import {setUpTestServer} from '../../support/testServer';

const server = setUpTestServer();
const PULL = 'POST /sync/pull';
const PUSH = 'POST /sync/push';

afterEach(() => jest.useRealTimers());

/** Answers as a server with no changes from other devices. Real sockets do not run on fake timers. */
async function answerAsIdleServer(config) {
  const {since, records = []} = JSON.parse(config.data);
  const results = records.map(() => ({status: 'accepted'}));
  const body = config.url.endsWith('/pull')
    ? {records: [], cursor: since, hasMore: false}
    : {results, previousCursor: 0, cursor: 0};
  return {status: 200, config, data: JSON.stringify(body)};
}

async function launchPairedDevice() {
  const {phone, accountId} = await createPairedDevices(server.url);
  phone.adapters.http.defaults.adapter = answerAsIdleServer;
  phone.traffic.routes = [];
  jest.useFakeTimers();
  const jobs = startBackgroundJobs(phone.context);
  await jest.advanceTimersByTimeAsync(2 * EDIT_DELAY_MS);
  const launchRoutes = phone.traffic.routes.splice(0);
  const addEntry = () =>
    saveTransaction(phone.context, buildDeposit({accountId}));
  return {...phone, jobs, launchRoutes, addEntry};
}

test('syncs at launch', async () => {
  const {launchRoutes} = await launchPairedDevice();

  expect(launchRoutes).toEqual([PULL]);
});

test('syncs once after a run of edits, and not again after its own writes', async () => {
  const {traffic, addEntry} = await launchPairedDevice();

  await addEntry();
  await addEntry();
  await jest.advanceTimersByTimeAsync(8 * EDIT_DELAY_MS);

  expect(traffic.routes).toEqual([PULL, PUSH]);
});

test('syncs on return to the foreground', async () => {
  const {traffic, jobs} = await launchPairedDevice();

  jobs.handleForeground();
  await jest.advanceTimersByTimeAsync(1);

  expect(traffic.routes).toEqual([PULL]);
});

test('holds an offline edit until the device reconnects', async () => {
  const {adapters, traffic, addEntry} = await launchPairedDevice();
  adapters.network.setOnline(false);
  await addEntry();
  await jest.advanceTimersByTimeAsync(4 * EDIT_DELAY_MS);
  expect(traffic.routes).toEqual([]);

  adapters.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(1);

  expect(traffic.routes).toEqual([PULL, PUSH]);
});

test('backs off while pushes fail', async () => {
  const {traffic, addEntry} = await launchPairedDevice();
  traffic.beforeRequest = route => route === PUSH && dropConnection();

  await addEntry();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(traffic.routes.filter(route => route === PUSH)).toHaveLength(4);
});

test('takes the daily backup', async () => {
  const {context} = await launchPairedDevice();

  await jest.advanceTimersByTimeAsync(BACKUP_DELAY_MS);

  expect(await listLocalBackups(context)).toMatchObject([{kind: 'automatic'}]);
});

test('leaves no timer after stop', async () => {
  const {jobs, addEntry} = await launchPairedDevice();
  await addEntry();

  jobs.stop();
  await addEntry();

  expect(jest.getTimerCount()).toBe(0);
});
