import {restoreBackup} from '../../../src/services/backup/restoreBackup';
import {getLastImport} from '../../../src/services/importing/lastImport';
import {undoLastImport} from '../../../src/services/importing/undoImport';
import {finishReconciliation} from '../../../src/services/reconcile';
import {
  getTransaction,
  saveTransaction,
} from '../../../src/services/transactions';
import {
  buildCsv,
  buildOfx,
  buildQif,
  importText,
} from '../../support/importing';
import {buildCheck, createTestLedger, getBalance} from '../../support/ledger';
import {createLedgerWithChecks, previewAndPrint} from '../../support/printing';
import {takeBackup} from '../../support/syncDevices';

async function getCheckState({context, transactionIds}) {
  return (await getTransaction(context, transactionIds[0])).state;
}

async function getNewCheckNo({context, accountId}) {
  return (await saveTransaction(context, buildCheck({accountId}))).checkNo;
}

test('a purchase of the same amount does not clear a check that waits to print', async () => {
  const ledger = await createLedgerWithChecks();

  await importText(
    ledger,
    buildOfx(
      '<TRNTYPE>POS<DTPOSTED>20270110<TRNAMT>-25.00<FITID>A12345<NAME>FUEL STOP',
    ),
  );

  expect(await getCheckState(ledger)).toBe('recorded');
});

test('a purchase of the same amount does not clear a printed check when the file numbers its checks', async () => {
  const ledger = await createLedgerWithChecks();
  await previewAndPrint(ledger.context, {
    transactionIds: ledger.transactionIds,
  });

  await importText(
    ledger,
    buildCsv('01/10/2027,FUEL STOP,-25.00,', '01/07/2027,CHECK,-9.00,900'),
  );

  expect(await getCheckState(ledger)).toBe('printed');
});

test('numbering continues after the imported checks rather than in a gap', async () => {
  const ledger = await createTestLedger({nextCheckNo: 1001});

  await importText(
    ledger,
    buildQif('D01/02/2026|T-10.00|N1001|PA', 'D01/04/2026|T-30.00|N1003|PC'),
  );

  expect(await getNewCheckNo(ledger)).toBe(1004);
});

test('numbering ignores a distant series of imported checks', async () => {
  const ledger = await createTestLedger({nextCheckNo: 1001});

  await importText(ledger, buildQif('D01/02/2026|T-10.00|N995001|PBill pay'));

  expect(await getNewCheckNo(ledger)).toBe(1001);
});

test('undo keeps the entries that were reconciled after the import', async () => {
  const ledger = await createTestLedger();
  const {context, accountId} = ledger;
  await importText(ledger, buildCsv('01/05/2027,PAYROLL,500.00,'));
  await finishReconciliation(context, accountId, {
    date: '2027-01-09',
    endingBalance: 50_000,
  });

  await undoLastImport(context, accountId);

  expect(await getBalance(context, accountId)).toBe(50_000);
});

test('a restore leaves no import to undo', async () => {
  const ledger = await createTestLedger();
  const file = await takeBackup(ledger.context);
  await importText(ledger, buildCsv('01/05/2027,PAYROLL,500.00,'));

  await restoreBackup(ledger.context, file);

  expect(await getLastImport(ledger.context, ledger.accountId)).toBeNull();
});
