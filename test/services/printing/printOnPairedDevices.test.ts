import {
  previewChecks,
  printChecks,
} from '../../../src/services/printing/printChecks';
import {saveTransaction} from '../../../src/services/transactions';
import {buildCheck} from '../../support/builders';
import {DECLINING_USER, previewAndPrint} from '../../support/printing';
import {createPairedDevices, syncInTurn} from '../../support/syncDevices';
import {setUpTestServer} from '../../support/testServer';

const server = setUpTestServer();

async function previewSharedCheck() {
  const {phone, tablet, accountId} = await createPairedDevices(server.url);
  const check = await saveTransaction(phone.context, buildCheck({accountId}));
  await syncInTurn(phone, tablet);
  return {
    phone,
    tablet,
    preview: await previewChecks(phone.context, {transactionIds: [check.id]}),
  };
}

test('prints a check that no other device has changed', async () => {
  const {phone, preview} = await previewSharedCheck();

  expect(await printChecks(phone.context, preview, DECLINING_USER)).toBe(
    'submitted',
  );
});

test('refuses a check that another device has printed since the preview', async () => {
  const {phone, tablet, preview} = await previewSharedCheck();
  await previewAndPrint(tablet.context, preview.request);
  await syncInTurn(tablet);

  await expect(
    printChecks(phone.context, preview, DECLINING_USER),
  ).rejects.toMatchObject({code: 'printing.errors.changedSincePreview'});
  expect(phone.adapters.printer.jobs).toEqual([]);
});
