import {parseBackupFile} from '../../../src/domain/backup/parseBackupFile';
import {describeError} from '../../../src/locales/describeError';
import {importBackup} from '../../../src/services/backup/importBackup';
import {restoreBackup} from '../../../src/services/backup/restoreBackup';
import {saveTransaction} from '../../../src/services/transactions';
import {readBackupFixture} from '../../support/backupFixtures';
import {runWithEachFault} from '../../support/faultInjection';
import {buildCheck, createTestLedger} from '../../support/ledger';
import {createPairedDevices} from '../../support/syncDevices';
import {setUpTestServer} from '../../support/testServer';

const server = setUpTestServer();

async function createPairedLedger() {
  const {phone, accountId} = await createPairedDevices(server.url);
  return {...phone, accountId};
}

test.each([
  ['a restore', createTestLedger, restoreBackup],
  ['a paired restore', createPairedLedger, restoreBackup],
  ['an import', createTestLedger, importBackup],
])(
  '%s reports any failing call and leaves the tables as they were',
  async (_name, createLedger, writeBackup) => {
    const file = await parseBackupFile(readBackupFixture('version1'));

    const runs = await runWithEachFault(
      async () => {
        const ledger = await createLedger();
        const {context, accountId} = ledger;
        await saveTransaction(context, buildCheck({accountId}));
        return ledger;
      },
      ({context}) => writeBackup(context, file),
    );

    expect(runs.length).toBeGreaterThan(15);
    for (const {failedCall, error, tablesBefore, tablesAfter} of runs) {
      expect([failedCall, describeError(error), tablesAfter]).toEqual([
        failedCall,
        'This device is out of storage. Free some space and try again.',
        tablesBefore,
      ]);
    }
  },
);
