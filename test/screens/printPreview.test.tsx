import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {getTransaction} from '../../src/services/transactions';
import {getBalance} from '../support/ledger';
import {
  createLedgerWithChecks,
  previewAndPrint,
  readLastJob,
  unlockPrinting,
} from '../support/printing';
import {
  launchInPreview,
  launchInRegister,
  openPreviewFromRegister,
  pressPrint,
  printAndReturn,
  readPreviewText,
} from '../support/printPreview';
import {listMicrLines} from '../support/readPdf';
import {fillFields, pressControl, pressInDialog} from '../support/renderApp';

const START_NUMBER_LABEL = 'Number on the first check';

async function launchInReprint({wasUnlocked = true} = {}) {
  const ledger = await createLedgerWithChecks({isUnlocked: wasUnlocked});
  await previewAndPrint(ledger.context, {
    transactionIds: ledger.transactionIds,
  });
  await unlockPrinting(ledger.context);
  await launchInRegister({...ledger, isUnlocked: true});
  await openPreviewFromRegister('Print again');
  return ledger;
}

test('prints in the tapped slot', async () => {
  const {adapters} = await launchInPreview();
  await pressControl('Bottom', 'radio');

  await printAndReturn();

  expect(listMicrLines(readLastJob(adapters)[0])).toMatchObject([{y: 738}]);
});

test('prints at the top of a torn sheet', async () => {
  const {adapters} = await launchInPreview();
  await pressControl('Bottom', 'radio');
  fireEvent(
    await screen.findByLabelText('Used ones are torn off'),
    'valueChange',
    true,
  );

  await printAndReturn();

  expect(listMicrLines(readLastJob(adapters)[0])).toMatchObject([{y: 234}]);
});

test('a second tap on Print sends no second job', async () => {
  const {adapters} = await launchInPreview();
  await readPreviewText();
  const button = screen.getByRole('button', {name: 'Print'});

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText('Printed');
  expect(adapters.printer.jobs).toHaveLength(1);
});

test('warns of an overdraft', async () => {
  await launchInPreview({checks: [{amount: 120_540}]});

  expect(await screen.findByText(/\$205\.40 short/)).toBeOnTheScreen();
});

test('says that a failed job changed nothing', async () => {
  const {adapters} = await launchInPreview();
  adapters.printer.result = 'failed';

  await pressPrint();

  expect(await screen.findByText(/nothing was changed/)).toBeOnTheScreen();
});

test('asks whether a job with an unknown result printed', async () => {
  const {adapters} = await launchInPreview();
  adapters.printer.result = 'unknown';
  await pressPrint();

  await pressInDialog('Yes, it printed');

  expect(await screen.findByText('Printed')).toBeOnTheScreen();
});

test('names a character that cannot be printed', async () => {
  await launchInPreview({checks: [{memo: 'Tea 茶'}]});

  expect(
    await screen.findByText(/“茶” in “Tea 茶” can’t be printed/),
  ).toBeOnTheScreen();
});

test('asks an imported personal account for its MICR order', async () => {
  await launchInPreview({account: {size: 'personal', micrOrder: null}});

  await pressControl('Check number last', 'radio');
  await pressControl('Continue');

  expect(await readPreviewText()).toContain('⑆123456780⑆ 9876543210⑈ 01043');
});

test('records the start number typed for pre-printed stock', async () => {
  const {context, transactionIds} = await launchInPreview({
    account: {format: 'preprinted'},
  });
  await fillFields({[START_NUMBER_LABEL]: '2001'});

  await printAndReturn();

  expect((await getTransaction(context, transactionIds[0])).checkNo).toBe(2001);
});

test('blocks printing while the start number is not a number', async () => {
  await launchInPreview({account: {format: 'preprinted'}});

  await fillFields({[START_NUMBER_LABEL]: '20x'});

  await screen.findByText(/Enter the number that is printed/);
  expect(screen.getByRole('button', {name: 'Print'})).toBeDisabled();
});

test('prints a second copy only after confirmation', async () => {
  const {adapters} = await launchInReprint();
  await pressPrint();
  await screen.findByText('Print a second copy?');
  expect(adapters.printer.jobs).toHaveLength(1);

  await pressInDialog('Print again');

  await waitFor(() => expect(adapters.printer.jobs).toHaveLength(2));
  await screen.findByText('Sent to the printer');
});

test('prints a check that was marked VOID again with no question', async () => {
  const {adapters} = await launchInReprint({wasUnlocked: false});

  await pressPrint();

  await screen.findByText('Sent to the printer');
  expect(adapters.printer.jobs).toHaveLength(2);
});

test('void and rewrite previews the replacement', async () => {
  const {context, accountId} = await launchInReprint();

  await pressControl('Void and rewrite');
  await pressInDialog('Void and rewrite');

  expect(await screen.findByRole('img', {name: /⑈01044⑈/})).toBeOnTheScreen();
  expect(await getBalance(context, accountId)).toBe(97_500);
});
