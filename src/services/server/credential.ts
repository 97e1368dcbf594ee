import {selectSyncState} from '../../database/syncStateQueries';
import type {ServiceContext} from '../context';

/** The code is stored together with the server that issued or accepted it, so it is never sent to another. */
export interface PairingCredential {
  serverUrl: string;
  /** In the form that `normalizePairingCode` returns. */
  code: string;
  /** Present while a request to replace the code has had no response. */
  retryToken?: string;
}

/** Returns the credential that this device holds, whether or not sync is on. */
export async function readCredential({
  adapters,
}: ServiceContext): Promise<PairingCredential | null> {
  const json = await adapters.secureStorage.getSecret('pairingCode');
  return json === null ? null : JSON.parse(json);
}

export async function writeCredential(
  {adapters, changeEvents}: ServiceContext,
  credential: PairingCredential | null,
): Promise<void> {
  await (credential
    ? adapters.secureStorage.setSecret(
        'pairingCode',
        JSON.stringify(credential),
      )
    : adapters.secureStorage.removeSecret('pairingCode'));
  changeEvents.emit('device');
}

/**
 * Returns the credential when sync is on, and `null` when the device is unpaired.
 * A system restore to a new phone brings the database without the keychain; that device is unpaired.
 */
export async function readSyncCredential(
  context: ServiceContext,
): Promise<PairingCredential | null> {
  const state = await context.database.read(selectSyncState);
  return state && readCredential(context);
}
