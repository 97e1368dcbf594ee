import Fastify, {type FastifyInstance} from 'fastify';
import {RequestError} from './RequestError';
import {sendError} from './sendError';

const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 10 * 60_000;

export interface AppOptions {
  logLevel: string;
  /** The addresses or CIDR ranges of the proxies whose `X-Forwarded-For` gives the client's address. */
  trustedProxies: string[];
}

/** Every body is JSON whatever its declared type, and HTTP clients declare a type for an empty body too. */
function addJsonParser(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    '*',
    {parseAs: 'string'},
    (request, body, done) =>
      body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

/** Returns a Fastify instance with logging, body parsing and error responses, and no routes. */
export function createApp({
  logLevel,
  trustedProxies,
}: AppOptions): FastifyInstance {
  const app = Fastify({
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    // Longer than any valid parameter, so that validation names the cause.
    routerOptions: {maxParamLength: 1000},
    frameworkErrors: sendError,
    logger: {
      level: logLevel,
      serializers: {
        // The route's pattern, not the URL, in which a client could put anything.
        req: request => ({
          method: request.method,
          url: request.routeOptions.url,
          remoteAddress: request.ip,
        }),
      },
    },
  });
  addJsonParser(app);
  app.addHook('onSend', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
    // Otherwise a shutdown waits for the keep-alive timeout of each request that was in progress.
    if (!app.server.listening) {
      reply.header('connection', 'close');
    }
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(async ({method, url}) => {
    throw new RequestError('notFound', `No route matches ${method} ${url}`);
  });
  return app;
}
