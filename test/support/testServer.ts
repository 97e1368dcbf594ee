import {forkDevServer} from '../../dev/server/forkDevServer';
import type {DevServerOptions} from '../../dev/server/startDevServer';
import {createTemporaryDatabase} from '../../dev/server/temporaryDatabase';

export const STORAGE_KINDS = ['memory', 'postgres'] as const;

export interface TestServerOptions extends Omit<
  DevServerOptions,
  'port' | 'databaseUrl'
> {
  storage?: (typeof STORAGE_KINDS)[number];
}

/** Starts a listening server in a child process. On PostgreSQL it has a database of its own, which `close` drops. */
export async function startTestServer({
  storage = 'memory',
  ...options
}: TestServerOptions = {}) {
  const database =
    storage === 'postgres' ? await createTemporaryDatabase() : undefined;
  const server = await forkDevServer({
    ...options,
    port: 0,
    databaseUrl: database?.url,
  }).catch(async error => {
    await database?.drop();
    throw error;
  });
  return {
    url: server.url,
    /** Empty for the in-memory storage. */
    databaseUrl: database?.url ?? '',
    close: async () => {
      await server.close();
      await database?.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Runs one server for all tests of the enclosing `describe` block or file. The result is filled in by `beforeAll`. */
export function setUpTestServer(options?: TestServerOptions): TestServer {
  const server = {close: async () => {}} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.close());
  return server;
}
