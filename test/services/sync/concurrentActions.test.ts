import {
  deleteAccount,
  listAccountSummaries,
} from '../../../src/services/accounts';
import {restoreBackup} from '../../../src/services/backup/restoreBackup';
import {voidAndRewriteChecks} from '../../../src/services/printing/rewriteChecks';
import {getSyncReview} from '../../../src/services/sync/syncReview';
import {saveTransaction} from '../../../src/services/transactions';
import {buildCsv, importText} from '../../support/importing';
import {buildCheck, getBalance} from '../../support/ledger';
import {
  createPairedDevices,
  markPrinted,
  syncInTurn,
  takeBackup,
} from '../../support/syncDevices';
import {setUpTestServer} from '../../support/testServer';

const server = setUpTestServer();

test('a file that both devices import counts once', async () => {
  const {phone, tablet, accountId} = await createPairedDevices(server.url);
  const text = buildCsv(
    '01/08/2027,FUEL STOP,-25.00,',
    '01/08/2027,FUEL STOP,-25.00,',
  );
  await importText({context: phone.context, accountId}, text);
  await importText({context: tablet.context, accountId}, text);

  await syncInTurn(phone, tablet, phone);

  expect(await getBalance(phone.context, accountId)).toBe(-5_000);
});

test('a check that both devices rewrite is debited once', async () => {
  const {phone, tablet, accountId} = await createPairedDevices(server.url);
  const check = await saveTransaction(phone.context, buildCheck({accountId}));
  await markPrinted(phone.context, check);
  await syncInTurn(phone, tablet);
  await voidAndRewriteChecks(phone.context, [check.id]);
  await voidAndRewriteChecks(tablet.context, [check.id]);

  await syncInTurn(phone, tablet, phone);

  expect(await getBalance(phone.context, accountId)).toBe(-2_500);
});

test('an account deletion beats a later edit, and the entry added meanwhile is listed for review', async () => {
  const {phone, tablet, accountId} = await createPairedDevices(server.url);
  await deleteAccount(phone.context, accountId);
  tablet.adapters.clock.advanceBy(60_000);
  await saveTransaction(tablet.context, buildCheck({accountId, checkNo: 1005}));

  await syncInTurn(phone, tablet, phone);

  expect(await listAccountSummaries(tablet.context)).toEqual([]);
  expect((await getSyncReview(tablet.context)).itemCount).toBe(1);
});

test('a restore keeps a check that another device printed before the backup', async () => {
  const {phone, tablet, accountId} = await createPairedDevices(server.url);
  await markPrinted(
    phone.context,
    await saveTransaction(phone.context, buildCheck({accountId})),
  );
  tablet.adapters.clock.advanceBy(60_000);
  const file = await takeBackup(tablet.context);
  await syncInTurn(phone, tablet);

  await restoreBackup(tablet.context, file);
  await syncInTurn(tablet, phone);

  expect(await getBalance(phone.context, accountId)).toBe(-2_500);
});
