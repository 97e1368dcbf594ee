import {AppError} from '../../domain/AppError';
import type {ServiceContext} from '../context';
import {defineDeviceSetting} from '../deviceSettings';
import {
  readCredential,
  readSyncCredential,
  writeCredential,
} from './credential';
import {parseServerUrl} from './serverUrl';

const serverUrlSetting = defineDeviceSetting<string | null>('serverUrl', null);

/** Returns the server of the held code, else the user's choice, else the build's default. Empty when there is none. */
export async function getServerUrl(context: ServiceContext): Promise<string> {
  return (
    (await readCredential(context))?.serverUrl ??
    (await serverUrlSetting.read(context)) ??
    context.adapters.buildConfiguration.serverUrl
  );
}

/** Empty `text` returns to the build's default. A code that another server issued is discarded. */
export async function setServerUrl(
  context: ServiceContext,
  text: string,
): Promise<void> {
  const {buildConfiguration} = context.adapters;
  const customUrl =
    text.trim() === '' ? null : parseServerUrl(text, buildConfiguration);
  const serverUrl = customUrl ?? buildConfiguration.serverUrl;
  if (serverUrl !== (await getServerUrl(context))) {
    if (await readSyncCredential(context)) {
      throw new AppError(
        'server.errors.addressLocked',
        'serverUrl cannot change while sync is on',
      );
    }
    await writeCredential(context, null);
  }
  await serverUrlSetting.write(context, customUrl);
}
