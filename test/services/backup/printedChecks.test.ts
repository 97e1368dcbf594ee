import {deleteAccount} from '../../../src/services/accounts';
import {importBackup} from '../../../src/services/backup/importBackup';
import {restoreBackup} from '../../../src/services/backup/restoreBackup';
import {voidAndRewriteChecks} from '../../../src/services/printing/rewriteChecks';
import {saveTransaction} from '../../../src/services/transactions';
import {buildCheck, getBalance} from '../../support/ledger';
import {createLedgerWithChecks, previewAndPrint} from '../../support/printing';
import {takeBackup} from '../../support/syncDevices';

test('a restore debits a rewritten check once, although the replacement was corrected', async () => {
  const {context, accountId, transactionIds} = await createLedgerWithChecks();
  await previewAndPrint(context, {transactionIds});
  const file = await takeBackup(context);
  const [replacement] = await voidAndRewriteChecks(context, transactionIds);
  await saveTransaction(context, {...replacement, date: '2027-01-11'});
  await previewAndPrint(context, {transactionIds: [replacement.id]});

  await restoreBackup(context, file);

  expect(await getBalance(context, accountId)).toBe(97_500);
});

test('importing a deleted account brings back a check printed after the backup', async () => {
  const {context, accountId} = await createLedgerWithChecks({checks: []});
  const file = await takeBackup(context);
  const check = await saveTransaction(context, buildCheck({accountId}));
  await previewAndPrint(context, {transactionIds: [check.id]});
  await deleteAccount(context, accountId);

  await importBackup(context, file);

  expect(await getBalance(context, accountId)).toBe(97_500);
});
