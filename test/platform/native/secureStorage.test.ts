import {createSecureStorage} from '../../../src/platform/native/secureStorage';
import {createFakeKeyValueStorage} from '../../fakes/fakeStorage';
import {fakeKeychain, keychainEntries} from './fakeKeychain';
import {createNativeError} from './nativeError';

jest.mock('react-native', () => require('./fakeKeychain').fakeKeychainHost);

async function installWithPairingCode() {
  const keyValueStorage = createFakeKeyValueStorage();
  const storage = createSecureStorage(keyValueStorage);
  await storage.setSecret('pairingCode', 'ABCD-1234');
  return {keyValueStorage, storage};
}

test('keeps a secret across launches', async () => {
  const {keyValueStorage} = await installWithPairingCode();

  const relaunched = createSecureStorage(keyValueStorage);

  expect(await relaunched.getSecret('pairingCode')).toBe('ABCD-1234');
});

test('returns null for a secret that was never stored', async () => {
  const {storage} = await installWithPairingCode();

  expect(await storage.getSecret('purchaseToken')).toBeNull();
});

test('removes a secret', async () => {
  const {storage} = await installWithPairingCode();

  await storage.removeSecret('pairingCode');

  expect(await storage.getSecret('pairingCode')).toBeNull();
});

test('clears the secrets of an earlier install at the first launch', async () => {
  await installWithPairingCode();

  createSecureStorage(createFakeKeyValueStorage());
  await new Promise(resolve => setImmediate(resolve));

  expect(keychainEntries.size).toBe(0);
});

test('keeps the secrets when the install marker cannot be read', async () => {
  const {keyValueStorage, storage} = await installWithPairingCode();
  jest
    .spyOn(keyValueStorage, 'getItem')
    .mockRejectedValueOnce(new Error('database is locked'));

  await expect(storage.getSecret('pairingCode')).rejects.toThrow('locked');

  expect(await storage.getSecret('pairingCode')).toBe('ABCD-1234');
});

test('rejects on a keychain error instead of reporting no secret', async () => {
  const {storage} = await installWithPairingCode();
  jest
    .spyOn(fakeKeychain, 'getGenericPasswordForOptions')
    .mockRejectedValue(createNativeError('E_STORAGE_ACCESS_ERROR'));

  await expect(storage.getSecret('pairingCode')).rejects.toThrow('E_STORAGE');
});

test('rejects when the keychain declines a write', async () => {
  const {storage} = await installWithPairingCode();
  jest
    .spyOn(fakeKeychain, 'setGenericPasswordForOptions')
    .mockResolvedValue(false);

  await expect(storage.setSecret('purchaseToken', 'token')).rejects.toThrow(
    'did not store the secret purchaseToken',
  );
});
