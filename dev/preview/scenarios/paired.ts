import {createBackup} from '../../../src/services/backup/createBackup';
import type {ServiceContext} from '../../../src/services/context';
import {runSyncJobs} from '../../../src/services/sync/jobRunner';
import {startSync} from '../../../src/services/sync/pairing';

/** Turns sync on with the preview's server, and uploads two backups. */
export default async function pairDevice(
  context: ServiceContext,
): Promise<void> {
  await startSync(context);
  await createBackup(context, 'automatic');
  await createBackup(context, 'manual');
  await runSyncJobs(context);
}
