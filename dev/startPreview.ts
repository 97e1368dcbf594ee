import {rspack} from '@rspack/core';
import {RspackDevServer} from '@rspack/dev-server';
import {createPreviewConfiguration} from './preview/rspack.config';
import {startDevServer} from './server/startDevServer';

const HOST = '127.0.0.1';
const SERVER_PORT_OFFSET = 1000;
const previewPort = Number(process.env.PORT ?? 8080);

async function startPreview(): Promise<void> {
  const server = await startDevServer({
    port: previewPort + SERVER_PORT_OFFSET,
    databaseUrl: process.env.DATABASE_URL,
  });
  console.log(
    `Sync server: ${server.url} (${process.env.DATABASE_URL ? 'PostgreSQL' : 'in memory'})`,
  );
  const compiler = rspack(createPreviewConfiguration(server.url));
  await new RspackDevServer(
    {
      host: HOST,
      port: previewPort,
      hot: false,
      static: false,
      client: {logging: 'warn'},
    },
    compiler,
  ).start();
}

startPreview().catch(error => {
  console.error(error);
  process.exit(1);
});
