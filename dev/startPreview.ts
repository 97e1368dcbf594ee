import {rspack} from '@rspack/core';
import {RspackDevServer} from '@rspack/dev-server';
import {createPreviewConfiguration} from './preview/rspack.config';

const HOST = '127.0.0.1';
const previewPort = Number(process.env.PORT ?? 8080);
const serverPort = previewPort + 1000;

async function startPreview(): Promise<void> {
  const compiler = rspack(
    createPreviewConfiguration(`http://${HOST}:${serverPort}`),
  );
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
