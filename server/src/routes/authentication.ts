import type {FastifyRequest} from 'fastify';
import {normalizePairingCode} from '../../../src/domain/sync/pairingCode';
import {createCodeNotAcceptedError} from '../RequestError';
import type {DataSet} from '../services/pairings';
import type {RateLimiter} from './rateLimiter';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set before the body is read, on the routes that need a pairing code. */
    dataSet: DataSet;
  }
}

function readBearerCode(request: FastifyRequest): string | null {
  const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  return normalizePairingCode(token ?? '');
}

/**
 * Returns what `lookUpCode` finds for the request's bearer code; `null` counts as a wrong code.
 * A client past the limit gets the same response for a right code as for a wrong one.
 */
export async function authenticateRequest<Result>(
  request: FastifyRequest,
  wrongCodeLimiter: RateLimiter,
  lookUpCode: (code: string) => Promise<Result | null>,
): Promise<Result> {
  await wrongCodeLimiter.assertAllowed(request);
  const code = readBearerCode(request);
  const result = code === null ? null : await lookUpCode(code);
  if (result === null) {
    await wrongCodeLimiter.countRequest(request);
    throw createCodeNotAcceptedError();
  }
  // Concurrent guesses all pass the first check, and may have used the allowance since.
  await wrongCodeLimiter.assertAllowed(request);
  return result;
}
