import {formatPairingCode} from '../../../src/domain/sync/pairingCode';
import {describeError} from '../../../src/locales/describeError';
import {
  listAccountSummaries,
  saveAccount,
} from '../../../src/services/accounts';
import {createBackup} from '../../../src/services/backup/createBackup';
import {readCredential} from '../../../src/services/server/credential';
import {runSyncJobs} from '../../../src/services/sync/jobRunner';
import {
  disconnectDevice,
  eraseServerData,
  joinDataSet,
  replacePairingCode,
} from '../../../src/services/sync/pairing';
import {getSyncReview} from '../../../src/services/sync/syncReview';
import {getSyncStatus} from '../../../src/services/sync/syncStatus';
import {buildAccount} from '../../support/ledger';
import {
  createDevice,
  createPairedDevices,
  dropConnection,
  joinDevice,
  runOnce,
  syncInTurn,
} from '../../support/syncDevices';
import {setUpTestServer} from '../../support/testServer';

const server = setUpTestServer();
const UNKNOWN_CODE = 'AAAA-AAAA-AAAA-AAAA-AAAA';

async function listAccountNames({context}) {
  return (await listAccountSummaries(context)).map(({account}) => account.name);
}

async function runJobsAndGetCondition({context}) {
  await runSyncJobs(context);
  return (await getSyncStatus(context)).condition;
}

test('sends nothing before the user pairs', async () => {
  const {context, traffic} = await createDevice(server.url);
  await saveAccount(context, buildAccount());
  await createBackup(context);

  await runSyncJobs(context);

  expect(traffic.routes).toEqual([]);
});

test('merges the accounts of a joining device', async () => {
  const {phone} = await createPairedDevices(server.url);
  const laptop = await createDevice(server.url);
  await saveAccount(laptop.context, buildAccount({name: 'Savings'}));

  await joinDevice(laptop, phone);
  await syncInTurn(laptop, phone);

  expect(await listAccountNames(phone)).toEqual(['Checking', 'Savings']);
  expect(await listAccountNames(laptop)).toEqual(['Checking', 'Savings']);
});

test('pushes records that another data set had already accepted', async () => {
  const first = await createPairedDevices(server.url);
  const second = await createPairedDevices(server.url);

  await joinDevice(first.phone, second.phone);
  await syncInTurn(first.phone, second.phone);

  expect(await listAccountNames(second.phone)).toHaveLength(2);
});

test('accepts a code in lower case with spaces', async () => {
  const {phone} = await createPairedDevices(server.url);
  const {code} = await readCredential(phone.context);
  const device = await createDevice(server.url);

  await joinDataSet(
    device.context,
    formatPairingCode(code).toLowerCase().replace(/-/g, ' '),
  );

  expect(await runJobsAndGetCondition(device)).toBe('upToDate');
});

test('keeps the current pairing when an entered code is refused', async () => {
  const {phone} = await createPairedDevices(server.url);

  const message = await joinDataSet(phone.context, UNKNOWN_CODE).catch(
    describeError,
  );

  expect(message).toBe('Pairing code not accepted');
  expect(await runJobsAndGetCondition(phone)).toBe('upToDate');
});

test('locks out the other device when the code is replaced', async () => {
  const {phone, tablet} = await createPairedDevices(server.url);

  await replacePairingCode(phone.context);

  expect(await runJobsAndGetCondition(phone)).toBe('upToDate');
  expect(await runJobsAndGetCondition(tablet)).toBe('codeRefused');
});

test('catches up with no conflict after the new code is entered', async () => {
  const {phone, tablet, account} = await createPairedDevices(server.url);
  await replacePairingCode(phone.context);
  await saveAccount(phone.context, {...account, name: 'Renamed'});

  await joinDevice(tablet, phone);
  await syncInTurn(phone, tablet);

  expect(await listAccountNames(tablet)).toEqual(['Renamed']);
  expect((await getSyncReview(tablet.context)).itemCount).toBe(0);
});

test('recovers the new code when the response to a replacement is lost', async () => {
  const {phone} = await createPairedDevices(server.url);
  phone.traffic.afterResponse = runOnce(
    'POST /pairings/rotate',
    dropConnection,
  );
  await expect(replacePairingCode(phone.context)).rejects.toMatchObject({
    code: 'sync.errors.replacementUnconfirmed',
  });

  expect(await runJobsAndGetCondition(phone)).toBe('upToDate');
});

test('forgets the code and keeps the records on disconnect', async () => {
  const {tablet} = await createPairedDevices(server.url);

  await disconnectDevice(tablet.context);

  expect(await readCredential(tablet.context)).toBeNull();
  expect(await listAccountNames(tablet)).toEqual(['Checking']);
});

test('leaves the records on every device when the server’s copy is erased', async () => {
  const {phone, tablet} = await createPairedDevices(server.url);

  await eraseServerData(phone.context);

  expect(await runJobsAndGetCondition(phone)).toBe('unpaired');
  expect(await runJobsAndGetCondition(tablet)).toBe('codeRefused');
  expect(await listAccountNames(tablet)).toEqual(['Checking']);
});

test('is unpaired when the database says sync is on but the keychain has no code', async () => {
  const {phone} = await createPairedDevices(server.url);

  await phone.adapters.secureStorage.removeSecret('pairingCode');

  expect(await runJobsAndGetCondition(phone)).toBe('unpaired');
});
