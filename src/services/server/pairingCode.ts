import Joi from 'joi';
import {deleteSyncState} from '../../database/syncStateQueries';
import {normalizePairingCode} from '../../domain/sync/pairingCode';
import type {PairingResponse} from '../../domain/sync/protocol';
import {createTaskQueue} from '../../domain/taskQueue';
import {defineContextState, type ServiceContext} from '../context';
import {
  readCredential,
  readSyncCredential,
  writeCredential,
  type PairingCredential,
} from './credential';
import {getServerUrl} from './serverAddress';
import {
  isServerError,
  sendServerRequest,
  type ServerRequest,
} from './serverClient';

export const pairingResponseSchema = Joi.object<PairingResponse>({
  code: Joi.string()
    .custom(
      (text: string, helpers) =>
        normalizePairingCode(text) ?? helpers.error('any.invalid'),
    )
    .required(),
});

const getCreationQueue = defineContextState(createTaskQueue);

/** Turns sync off first, so that the cursor of one data set is never used with the code of another. */
export async function replaceCredential(
  context: ServiceContext,
  credential: PairingCredential | null,
): Promise<void> {
  await context.database.write(deleteSyncState);
  await writeCredential(context, credential);
}

async function createPairingCode(
  context: ServiceContext,
): Promise<PairingCredential> {
  const serverUrl = await getServerUrl(context);
  const {code} = await sendServerRequest(
    context,
    {serverUrl},
    {method: 'POST', path: '/pairings', responseSchema: pairingResponseSchema},
  );
  await replaceCredential(context, {serverUrl, code});
  return {serverUrl, code};
}

/** Returns the credential that this device holds, after creating one if there is none. It never turns sync on. */
export function ensurePairingCode(
  context: ServiceContext,
): Promise<PairingCredential> {
  return getCreationQueue(context)(
    async () => (await readCredential(context)) ?? createPairingCode(context),
  );
}

/**
 * Sends `request` with the code of `ensurePairingCode`.
 * While sync is off the user never sees that code and cannot correct it, so a refused one is replaced.
 */
export async function sendWithPairingCode<Result = string>(
  context: ServiceContext,
  request: ServerRequest<Result>,
): Promise<Result> {
  const credential = await ensurePairingCode(context);
  try {
    return await sendServerRequest(context, credential, request);
  } catch (error) {
    if (
      !isServerError(error, 'codeNotAccepted') ||
      (await readSyncCredential(context))
    ) {
      throw error;
    }
    return sendServerRequest(
      context,
      await createPairingCode(context),
      request,
    );
  }
}
