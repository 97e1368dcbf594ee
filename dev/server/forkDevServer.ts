import {fork} from 'node:child_process';
import path from 'node:path';
import type {DevServerOptions, RunningServer} from './startDevServer';

/** Runs the dev server in a child process, apart from the caller's event loop, globals and module loader. */
export async function forkDevServer(
  options: DevServerOptions,
): Promise<RunningServer> {
  const child = fork(
    path.join(__dirname, 'serverProcess.ts'),
    [JSON.stringify(options)],
    {execArgv: ['--import', 'tsx']},
  );
  const exit = new Promise(resolve => child.once('exit', resolve));
  const url = await new Promise<string>((resolve, reject) => {
    child.once('message', resolve);
    exit.then(status =>
      reject(new Error(`The server exited with status ${status} at start`)),
    );
  });
  return {
    url,
    close: async () => {
      if (child.connected) {
        child.disconnect();
      }
      await exit;
    },
  };
}
