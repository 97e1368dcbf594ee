import rateLimit from '@fastify/rate-limit';
import type {FastifyInstance} from 'fastify';
import type {Quotas, RateLimits} from '../limits';
import {openDataSet} from '../services/pairings';
import type {Storage} from '../storage/storage';
import {authenticateRequest} from './authentication';
import {registerBackupRoutes} from './backupRoutes';
import {registerOrderRoutes} from './orderRoutes';
import {registerPairingRoutes} from './pairingRoutes';
import {createRateLimiter} from './rateLimiter';
import {registerSyncRoutes} from './syncRoutes';

export interface RouteOptions {
  storage: Storage;
  rateLimits: RateLimits;
  quotas: Quotas;
}

/** The Fastify plugin with every route. Closing the app closes `storage`. */
export async function registerRoutes(
  app: FastifyInstance,
  {storage, rateLimits, quotas}: RouteOptions,
): Promise<void> {
  app.addHook('onClose', () => storage.close());

  await app.register(rateLimit, {global: false});
  const createdCodeLimiter = createRateLimiter(
    app,
    'new pairing codes',
    rateLimits.createdCodes,
  );
  const wrongCodeLimiter = createRateLimiter(
    app,
    'wrong pairing codes',
    rateLimits.wrongCodes,
  );

  app.get('/health', async () => {
    await storage.checkHealth();
    return {status: 'ok'};
  });

  await app.register(registerPairingRoutes, {
    storage,
    createdCodeLimiter,
    wrongCodeLimiter,
  });

  await app.register(async dataSetScope => {
    dataSetScope.decorateRequest('dataSet');
    dataSetScope.addHook('onRequest', async request => {
      request.dataSet = await authenticateRequest(
        request,
        wrongCodeLimiter,
        code => openDataSet(storage, code),
      );
    });
    await dataSetScope.register(registerSyncRoutes, {quotas});
    await dataSetScope.register(registerBackupRoutes, {quotas});
    await dataSetScope.register(registerOrderRoutes);
  });
}
