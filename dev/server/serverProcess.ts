// The entry point of the child process that `forkDevServer` starts.
import {runCommand} from '../../server/src/runCommand';
import {startDevServer} from './startDevServer';

// The IPC channel closes when the parent asks, and also when it crashes.
process.once('disconnect', () => process.exit());

runCommand(async () => {
  const {url} = await startDevServer(JSON.parse(process.argv[2] ?? ''));
  process.send?.(url);
});
