import {describeError} from '../../../src/locales/describeError';
import {LIST_BACKUPS_REQUEST} from '../../../src/services/backup/serverBackups';
import {
  readCredential,
  readSyncCredential,
  writeCredential,
} from '../../../src/services/server/credential';
import {
  ensurePairingCode,
  sendWithPairingCode,
} from '../../../src/services/server/pairingCode';
import {
  getServerUrl,
  setServerUrl,
} from '../../../src/services/server/serverAddress';
import {createDevice, createPairedDevices} from '../../support/syncDevices';
import {setUpTestServer} from '../../support/testServer';

const server = setUpTestServer();

test('creates one code for concurrent callers', async () => {
  const {context, traffic} = await createDevice(server.url);

  await Promise.all([ensurePairingCode(context), ensurePairingCode(context)]);

  expect(traffic.routes).toEqual(['POST /pairings']);
});

test('leaves sync off when it creates a code', async () => {
  const {context} = await createDevice(server.url);

  await ensurePairingCode(context);

  expect(await readSyncCredential(context)).toBeNull();
});

test('does not resume a sync whose code was lost with the keychain', async () => {
  const {phone} = await createPairedDevices(server.url);
  await phone.adapters.secureStorage.removeSecret('pairingCode');

  await ensurePairingCode(phone.context);

  expect(await readSyncCredential(phone.context)).toBeNull();
});

test('replaces a refused code while sync is off', async () => {
  const {context} = await createDevice(server.url);
  await writeCredential(context, {serverUrl: server.url, code: 'A'.repeat(20)});

  expect(await sendWithPairingCode(context, LIST_BACKUPS_REQUEST)).toEqual([]);
});

test('discards the code when the server address changes', async () => {
  const {context} = await createDevice(server.url);
  await ensurePairingCode(context);

  await setServerUrl(context, 'sync.example.com');

  expect(await readCredential(context)).toBeNull();
  expect(await getServerUrl(context)).toBe('https://sync.example.com');
});

test('stays with the code’s server when an update changes the default address', async () => {
  const {phone} = await createPairedDevices(server.url);

  phone.adapters.buildConfiguration.serverUrl = 'https://sync.example.com';

  expect(await getServerUrl(phone.context)).toBe(server.url);
});

test('refuses another server address while sync is on', async () => {
  const {phone} = await createPairedDevices(server.url);

  await expect(
    setServerUrl(phone.context, 'sync.example.com'),
  ).rejects.toMatchObject({code: 'server.errors.addressLocked'});
});

test.each([
  [200, 'The answer didn’t come from a Checkwright server.'],
  [401, 'The answer didn’t come from a Checkwright server.'],
  [502, 'The server had a problem.'],
])('explains an HTML page with status %i', async (status, expectedMessage) => {
  const {context, adapters} = await createDevice(server.url);
  adapters.http.defaults.adapter = async config => ({
    status,
    config,
    data: '<html>Sign in</html>',
  });

  expect(await ensurePairingCode(context).catch(describeError)).toContain(
    expectedMessage,
  );
});
