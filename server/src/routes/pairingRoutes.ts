import type {FastifyInstance} from 'fastify';
import Joi from 'joi';
import {randomUUID} from 'node:crypto';
import {idSchema} from '../../../src/domain/schemas/fieldSchemas';
import {formatPairingCode} from '../../../src/domain/sync/pairingCode';
import type {
  PairingResponse,
  RotateRequest,
} from '../../../src/domain/sync/protocol';
import {parseWithSchema} from '../../../src/domain/validation';
import {createPairing, openDataSet, rotateCode} from '../services/pairings';
import type {Storage} from '../storage/storage';
import {authenticateRequest} from './authentication';
import type {RateLimiter} from './rateLimiter';

const rotateRequestSchema = Joi.object<Required<RotateRequest>>({
  retryToken: idSchema.default(() => randomUUID()),
});

interface PairingRouteOptions {
  storage: Storage;
  createdCodeLimiter: RateLimiter;
  wrongCodeLimiter: RateLimiter;
}

export async function registerPairingRoutes(
  app: FastifyInstance,
  {storage, createdCodeLimiter, wrongCodeLimiter}: PairingRouteOptions,
): Promise<void> {
  app.post('/pairings', async (request, reply): Promise<PairingResponse> => {
    await createdCodeLimiter.countRequest(request);
    const code = await createPairing(storage);
    reply.status(201);
    return {code: formatPairingCode(code)};
  });

  app.post('/pairings/rotate', async (request): Promise<PairingResponse> => {
    const {retryToken} = parseWithSchema(
      rotateRequestSchema,
      request.body ?? {},
    );
    const newCode = await authenticateRequest(request, wrongCodeLimiter, code =>
      rotateCode(storage, code, retryToken),
    );
    return {code: formatPairingCode(newCode)};
  });

  app.delete('/pairings', async (request, reply) => {
    const dataSet = await authenticateRequest(request, wrongCodeLimiter, code =>
      openDataSet(storage, code),
    );
    await dataSet.write(writer => writer.deleteDataSet());
    return reply.status(204).send();
  });
}
