import {AppError} from '../../domain/AppError';
import type {ServiceContext} from '../context';
import {
  readSyncCredential,
  writeCredential,
  type PairingCredential,
} from '../server/credential';
import {pairingResponseSchema} from '../server/pairingCode';
import {
  isServerError,
  sendServerRequest,
  type ServerRequest,
} from '../server/serverClient';

export async function getSyncCredential(
  context: ServiceContext,
): Promise<PairingCredential> {
  const credential = await readSyncCredential(context);
  if (!credential) {
    throw new AppError('sync.errors.notPaired', 'Sync is off');
  }
  return credential;
}

/** Requests and stores the code that replaces `credential.code`. Repeating it with one `retryToken` returns one code. */
export async function rotateCredential(
  context: ServiceContext,
  credential: PairingCredential,
): Promise<PairingCredential> {
  const {serverUrl, retryToken} = credential;
  const {code} = await sendServerRequest(context, credential, {
    method: 'POST',
    path: '/pairings/rotate',
    body: {retryToken},
    responseSchema: pairingResponseSchema,
  });
  await writeCredential(context, {serverUrl, code});
  return {serverUrl, code};
}

/** Sends `request` to the paired data set. If the response to a code replacement was lost, it recovers the new code. */
export async function sendPairedRequest<Result = string>(
  context: ServiceContext,
  request: ServerRequest<Result>,
): Promise<Result> {
  const credential = await getSyncCredential(context);
  try {
    return await sendServerRequest(context, credential, request);
  } catch (error) {
    if (!isServerError(error, 'codeNotAccepted') || !credential.retryToken) {
      throw error;
    }
    const newCredential = await rotateCredential(context, credential);
    return sendServerRequest(context, newCredential, request);
  }
}
