import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

/** Starts an entry point of the server with only `environment` set. */
export function spawnCommand(
  fileName: string,
  environment: object,
  ...commandArguments: string[]
) {
  const child = spawn(
    process.execPath,
    [
      '--import',
      'tsx',
      path.join(__dirname, '../../../server/src', fileName),
      ...commandArguments,
    ],
    {env: {...environment}},
  );
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => (output += chunk));
  }
  const exit = once(child, 'close').then(([status]) => ({status, output}));

  async function waitForOutput(pattern: RegExp) {
    while (!pattern.test(output)) {
      const hasExited = await Promise.race([
        once(child.stdout, 'data').then(() => false),
        exit.then(() => true),
      ]);
      if (hasExited) {
        throw new Error(
          `${fileName} exited before printing ${pattern}: ${output}`,
        );
      }
    }
    return pattern.exec(output)[0];
  }

  return {child, exit, waitForOutput};
}

/** Starts the production entry point on a free port. */
export async function spawnServer(databaseUrl: string, environment = {}) {
  const {child, exit, waitForOutput} = spawnCommand('main.ts', {
    DATABASE_URL: databaseUrl,
    PORT: '0',
    ...environment,
  });
  return {
    url: await waitForOutput(/http:\/\/127\.0\.0\.1:\d+/),
    waitForOutput,
    stop: () => {
      if (!child.killed) {
        child.kill('SIGTERM');
      }
      return exit;
    },
  };
}
