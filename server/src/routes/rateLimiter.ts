import type {FastifyInstance, FastifyRequest} from 'fastify';
import {RATE_LIMIT_WINDOW_MS} from '../limits';
import {RequestError} from '../RequestError';

/** Both methods reject with `rateLimited` once the client address has used its allowance. */
export interface RateLimiter {
  countRequest(request: FastifyRequest): Promise<void>;
  assertAllowed(request: FastifyRequest): Promise<void>;
}

export function createRateLimiter(
  app: FastifyInstance,
  subject: string,
  max: number,
): RateLimiter {
  const applyLimit = app.createRateLimit({
    max,
    timeWindow: RATE_LIMIT_WINDOW_MS,
  });

  async function enforceLimit(request: FastifyRequest, increment: boolean) {
    const result = await applyLimit(request, {increment});
    if (!result.isAllowed && result.isExceeded) {
      throw new RequestError(
        'rateLimited',
        `This address reached the limit of ${max} ${subject}; retry in ${result.ttlInSeconds} s`,
        result.ttlInSeconds,
      );
    }
  }

  return {
    countRequest: request => enforceLimit(request, true),
    assertAllowed: request => enforceLimit(request, false),
  };
}
