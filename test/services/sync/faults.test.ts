import {describeError} from '../../../src/locales/describeError';
import {createBackup} from '../../../src/services/backup/createBackup';
import {listServerBackups} from '../../../src/services/backup/serverBackups';
import {runSyncJobs} from '../../../src/services/sync/jobRunner';
import {getSyncReview} from '../../../src/services/sync/syncReview';
import {getSyncStatus} from '../../../src/services/sync/syncStatus';
import {saveTransaction} from '../../../src/services/transactions';
import {runWithEachFault} from '../../support/faultInjection';
import {buildDeposit, getBalance} from '../../support/ledger';
import {createPairedDevices, syncInTurn} from '../../support/syncDevices';
import {setUpTestServer} from '../../support/testServer';

const server = setUpTestServer();

/** The phone has one entry to push, one to pull, one conflict to lose and one backup to upload. */
async function createPendingSync() {
  const {phone, tablet, accountId} = await createPairedDevices(server.url);
  const addDeposit = ({context}, amount) =>
    saveTransaction(context, buildDeposit({accountId, amount}));
  const shared = await addDeposit(phone, 100);
  await syncInTurn(phone, tablet);
  await saveTransaction(phone.context, {...shared, amount: 200});
  await saveTransaction(tablet.context, {...shared, amount: 300});
  await addDeposit(phone, 1);
  await addDeposit(tablet, 20);
  await createBackup(phone.context);
  await syncInTurn(tablet);
  return {adapters: phone.adapters, phone, tablet, accountId};
}

let runs;

beforeAll(async () => {
  runs = await runWithEachFault(createPendingSync, ({phone}) =>
    runSyncJobs(phone.context),
  );
});

test('a sync reports any failing call', async () => {
  for (const {fixture, failedCall, error} of runs) {
    const {jobs} = await getSyncStatus(fixture.phone.context);
    const failure = jobs.find(job => job.failure)?.failure;
    const message = error ? describeError(error) : failure?.message;

    expect([failedCall, message]).toEqual([
      failedCall,
      'This device is out of storage. Free some space and try again.',
    ]);
  }
});

test('the next sync after any failing call loses and repeats nothing', async () => {
  for (const {fixture, failedCall} of runs) {
    const {phone, tablet, accountId} = fixture;

    await runSyncJobs(phone.context);
    await syncInTurn(tablet);

    expect({
      failedCall,
      phoneBalance: await getBalance(phone.context, accountId),
      tabletBalance: await getBalance(tablet.context, accountId),
      conflictCount: (await getSyncReview(phone.context)).conflicts.length,
      backupCount: (await listServerBackups(tablet.context)).length,
    }).toEqual({
      failedCall,
      phoneBalance: 321,
      tabletBalance: 321,
      conflictCount: 1,
      backupCount: 1,
    });
  }
});
