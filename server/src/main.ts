import {readConfiguration} from './configuration';
import {createApp} from './createApp';
import {registerRoutes} from './routes/registerRoutes';
import {runCommand} from './runCommand';
import {openPostgresStorage} from './storage/postgres/postgresStorage';

async function startServer(): Promise<void> {
  const configuration = readConfiguration(process.env);
  const {databaseUrl, host, port, rateLimits, quotas} = configuration;
  const app = createApp(configuration);
  const storage = await openPostgresStorage(databaseUrl, app.log);
  await app.register(registerRoutes, {storage, rateLimits, quotas});

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      app.log.info(`${signal} received; finishing the requests in progress`);
      runCommand(() => app.close());
    });
  }
  await app.listen({host, port});
}

runCommand(startServer);
