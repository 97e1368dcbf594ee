import {createServiceContext} from '../../../src/services/context';
import {previewChecks} from '../../../src/services/printing/printChecks';
import {createLedgerWithChecks, previewAndPrint} from '../../support/printing';

async function getWarningsAfterRestart({adapters, transactionIds}) {
  return (
    await previewChecks(await createServiceContext(adapters), {transactionIds})
  ).warnings;
}

test('warns of a check whose print dialog was open when the app was killed', async () => {
  const ledger = await createLedgerWithChecks();
  await new Promise(resolveDialogOpened => {
    ledger.adapters.printer.printPdf = () =>
      new Promise(() => resolveDialogOpened());
    previewAndPrint(ledger.context, {transactionIds: ledger.transactionIds});
  });

  expect(await getWarningsAfterRestart(ledger)).toEqual([
    {type: 'interruptedJob', checkNos: [1043]},
  ]);
});

test('does not warn after a cancelled job', async () => {
  const ledger = await createLedgerWithChecks();
  ledger.adapters.printer.result = 'cancelled';
  await previewAndPrint(ledger.context, {
    transactionIds: ledger.transactionIds,
  });

  expect(await getWarningsAfterRestart(ledger)).toEqual([]);
});
