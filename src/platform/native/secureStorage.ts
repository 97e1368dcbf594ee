import * as Keychain from 'react-native-keychain';
import {createTaskQueue} from '../../domain/taskQueue';
import type {KeyValueStorage, SecretName, SecureStorage} from '../adapters';

/** The service names are part of the stored format. */
const SERVICES: Record<SecretName, string> = {
  pairingCode: 'app.checkwright.pairingCode',
  purchaseToken: 'app.checkwright.purchaseToken',
};

const INSTALL_MARKER_KEY = 'keychainInitialized';

/** The iOS keychain outlives an uninstall, and `keyValueStorage` does not. */
async function removeInheritedSecrets(
  keyValueStorage: KeyValueStorage,
): Promise<void> {
  if ((await keyValueStorage.getItem(INSTALL_MARKER_KEY)) === null) {
    for (const service of Object.values(SERVICES)) {
      await Keychain.resetGenericPassword({service});
    }
    await keyValueStorage.setItem(INSTALL_MARKER_KEY, 'true');
  }
}

export function createSecureStorage(
  keyValueStorage: KeyValueStorage,
): SecureStorage {
  const enqueueTask = createTaskQueue();

  function accessKeychain<Result>(operation: () => Promise<Result>) {
    return enqueueTask(async () => {
      await removeInheritedSecrets(keyValueStorage);
      return operation();
    });
  }

  // Runs the removal at launch. After a failure, the next access retries it and reports the error.
  accessKeychain(async () => undefined).catch(() => undefined);

  return {
    getSecret: name =>
      accessKeychain(async () => {
        const entry = await Keychain.getGenericPassword({
          service: SERVICES[name],
        });
        return entry ? entry.password : null;
      }),
    setSecret: (name, value) =>
      accessKeychain(async () => {
        const result = await Keychain.setGenericPassword(name, value, {
          service: SERVICES[name],
          accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
          storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
        });
        if (!result) {
          throw new Error(`The keychain did not store the secret ${name}`);
        }
      }),
    removeSecret: name =>
      accessKeychain(async () => {
        await Keychain.resetGenericPassword({service: SERVICES[name]});
      }),
  };
}
