import cors from '@fastify/cors';
import {createApp} from '../../server/src/createApp';
import {
  DEFAULT_QUOTAS,
  type Quotas,
  type RateLimits,
} from '../../server/src/limits';
import {registerRoutes} from '../../server/src/routes/registerRoutes';
import {openPostgresStorage} from '../../server/src/storage/postgres/postgresStorage';
import {createMemoryStorage} from './memoryStorage';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

// Every browser profile and test shares the loopback address.
const DEV_RATE_LIMITS: RateLimits = {createdCodes: 10_000, wrongCodes: 10_000};

export interface DevServerOptions {
  /** 0 selects a free port. */
  port: number;
  /** Absent or empty for the in-memory storage. */
  databaseUrl?: string;
  rateLimits?: Partial<RateLimits>;
  quotas?: Partial<Quotas>;
  trustedProxies?: string[];
}

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

/** Serves the real routes on loopback, with CORS for the browser preview. */
export async function startDevServer({
  port,
  databaseUrl,
  rateLimits,
  quotas,
  trustedProxies = [],
}: DevServerOptions): Promise<RunningServer> {
  const app = createApp({logLevel: 'error', trustedProxies});
  await app.register(cors, {
    origin: LOOPBACK_ORIGIN,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after'],
  });
  await app.register(registerRoutes, {
    storage: databaseUrl
      ? await openPostgresStorage(databaseUrl, app.log)
      : createMemoryStorage(),
    rateLimits: {...DEV_RATE_LIMITS, ...rateLimits},
    quotas: {...DEFAULT_QUOTAS, ...quotas},
  });
  const url = await app.listen({host: '127.0.0.1', port});
  return {url, close: () => app.close()};
}
