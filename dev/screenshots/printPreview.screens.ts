import {openCheckPreview} from '../../test/e2e/checkPreview';
import {clickButton, fillFields} from '../previewAutomation';
import {defineScreens} from './defineScreens';

const UNLOCKED = {scenarios: ['checkPapers', 'unlocked']};

defineScreens('print preview', UNLOCKED, async (page, captureScreen) => {
  await openCheckPreview(page, 'Business');
  await captureScreen('print-preview');
  await page.getByRole('radio', {name: 'Middle'}).click();
  await clickButton(page, 'Zoom in');
  await captureScreen('print-preview-zoomed');
  await clickButton(page, 'Show the whole sheet');
  await captureScreen('print-preview-sheet');
  await clickButton(page, 'Print');
  await clickButton(page, /^Northside/);
  await clickButton(page, 'Print again');
  await page.getByText(/already printed/).waitFor();
  await captureScreen('print-preview-reprint');
  await clickButton(page, 'Void and rewrite');
  await captureScreen('print-preview-rewrite');
});

defineScreens(
  'print preview, locked',
  {scenarios: ['checkPapers'], standIns: {printer: 'unknown'}},
  async (page, captureScreen) => {
    await openCheckPreview(page, 'Personal');
    await captureScreen('print-preview-void');
    await clickButton(page, 'Print');
    await page.getByText('Did it print?').waitFor();
    await captureScreen('print-preview-unknown');
  },
);

defineScreens('print preview, copy', UNLOCKED, async (page, captureScreen) => {
  await openCheckPreview(page, 'Voucher');
  await captureScreen('print-preview-copy');
});

defineScreens(
  'print preview, pre-printed',
  UNLOCKED,
  async (page, captureScreen) => {
    await openCheckPreview(page, 'Pre-printed');
    await captureScreen('print-preview-preprinted');
    await fillFields(page, {'Number on the first check': ''});
    await captureScreen('print-preview-start-number');
  },
);

defineScreens(
  'print preview, MICR order',
  UNLOCKED,
  async (page, captureScreen) => {
    await openCheckPreview(page, 'Imported');
    await captureScreen('print-preview-micr-order');
  },
);

defineScreens(
  'print preview, refusal',
  UNLOCKED,
  async (page, captureScreen) => {
    await openCheckPreview(page, 'Unprintable');
    await captureScreen('print-preview-refusal');
  },
);
