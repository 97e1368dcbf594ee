import {screen} from '@testing-library/react-native';
import {getTransaction} from '../../src/services/transactions';
import {readLastJob} from '../support/printing';
import {
  launchInPreview,
  printAndReturn,
  readPreviewText,
} from '../support/printPreview';
import {listTexts} from '../support/readPdf';
import {pressControl} from '../support/renderApp';

test('acceptance 2: an unpaid app shows VOID in the preview and on the print', async () => {
  const {adapters} = await launchInPreview({isUnlocked: false});
  expect(await readPreviewText()).toContain('VOID');

  await printAndReturn();

  expect(listTexts(readLastJob(adapters)[0])).toContain('VOID');
});

test('acceptance 3: after the purchase a check prints without VOID and becomes printed', async () => {
  const {adapters, context, transactionIds} = await launchInPreview({
    isUnlocked: false,
  });
  await pressControl('Unlock printing');
  await pressControl('Unlock for $24.99');
  await screen.findByText('Checkwright is unlocked');
  await pressControl('Done');
  expect(await readPreviewText()).not.toContain('VOID');

  await printAndReturn();

  expect(listTexts(readLastJob(adapters)[0])).not.toContain('VOID');
  expect((await getTransaction(context, transactionIds[0])).state).toBe(
    'printed',
  );
});

test('acceptance 4: a business account with the copy flag prints two pages, the second labelled COPY', async () => {
  const {adapters} = await launchInPreview({account: {printCopy: true}});
  expect(await screen.findByRole('img', {name: /COPY/})).toBeOnTheScreen();

  await printAndReturn();

  expect(
    readLastJob(adapters).map(page => listTexts(page).includes('COPY')),
  ).toEqual([false, true]);
});

test('acceptance 6: the MICR line of check 1043 starts with ⑈01043⑈ in the preview', async () => {
  await launchInPreview();

  expect((await readPreviewText()).split(', ')).toContain(
    '⑈01043⑈ ⑆123456780⑆ 9876543210⑈',
  );
});
