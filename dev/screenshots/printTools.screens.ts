import type {Page} from '@playwright/test';
import {clickButton, fillFields, openTab} from '../previewAutomation';
import {defineScreens} from './defineScreens';

const SAMPLE = {scenarios: ['sample']};
const SAMPLE_WITH_SLIPS = {scenarios: ['sample', 'depositSlips', 'unlocked']};

async function openPrintTool(page: Page, name: RegExp): Promise<void> {
  await openTab(page, 'Print');
  await clickButton(page, name);
}

async function drawSignature(page: Page): Promise<void> {
  const pad = page.getByRole('img', {name: /^Signature pad/});
  await pad.hover({position: {x: 40, y: 70}});
  const {x, y} = (await pad.boundingBox())!;
  await page.mouse.down();
  for (let step = 0; step < 60; step++) {
    await page.mouse.move(
      x + 40 + step * 3.5 + 14 * Math.sin(step * 0.7),
      y + 70 + (40 - step / 2) * Math.sin(step * 0.7 + 1),
    );
  }
  await page.mouse.up();
}

defineScreens('print tab', SAMPLE, async (page, captureScreen) => {
  await openTab(page, 'Print');
  await captureScreen('print-tab');
  await clickButton(page, /^Options for check/);
  await captureScreen('print-tab-options');
  await clickButton(page, 'Close');
  await clickButton(page, 'Print 2 checks');
  await clickButton(page, 'Print');
  await page.getByText('Recently printed').waitFor();
  await captureScreen('print-tab-recent');
  await clickButton(page, /^Checks \d+/);
  await captureScreen('print-tab-reprint');
});

defineScreens(
  'print tab with extreme data',
  {scenarios: ['extremes']},
  async (page, captureScreen) => {
    await openTab(page, 'Print');
    await captureScreen('print-tab-extremes');
  },
);

defineScreens(
  'print tab on a fresh install',
  {},
  async (page, captureScreen) => {
    await openTab(page, 'Print');
    await captureScreen('print-tab-empty');
    await clickButton(page, /^Bulk print/);
    await captureScreen('bulk-print-no-account');
  },
);

defineScreens('new deposit slip', SAMPLE, async (page, captureScreen) => {
  await openPrintTool(page, /^Deposit slips/);
  await captureScreen('deposit-slips-empty');
  await clickButton(page, 'New deposit slip');
  await captureScreen('deposit-slip-new');
  await fillFields(page, {'Check 1 amount': '12,50'});
  await clickButton(page, 'Save');
  await captureScreen('deposit-slip-error');
});

defineScreens(
  'saved deposit slips',
  SAMPLE_WITH_SLIPS,
  async (page, captureScreen) => {
    await openPrintTool(page, /^Deposit slips/);
    await captureScreen('deposit-slips');
    await clickButton(page, /Cash and 3 checks/);
    await captureScreen('deposit-slip-edit');
    await clickButton(page, 'Save and print');
    await page.getByRole('alert').waitFor({state: 'hidden'});
    await page.getByRole('radio', {name: 'Personal'}).click();
    await captureScreen('deposit-slip-preview');
  },
);

defineScreens(
  'long deposit slip',
  SAMPLE_WITH_SLIPS,
  async (page, captureScreen) => {
    await openPrintTool(page, /^Deposit slips/);
    await page
      .getByRole('button', {name: /^Print the slip/})
      .nth(1)
      .click();
    await page.getByRole('radio', {name: 'Pre-printed'}).click();
    await captureScreen('deposit-slip-preview-stock');
  },
);

defineScreens('bulk print', SAMPLE, async (page, captureScreen) => {
  await openPrintTool(page, /^Bulk print/);
  await captureScreen('bulk-print');
  await page.getByRole('radio', {name: 'Deposit slips'}).click();
  await captureScreen('bulk-print-slips');
  await page.getByRole('radio', {name: 'Blank checks'}).click();
  await fillFields(page, {'Starting number': '220'});
  await clickButton(page, 'Preview');
  await page.getByText('These numbers may be taken').waitFor();
  await captureScreen('bulk-preview-overlap');
});

defineScreens('printer alignment', SAMPLE, async (page, captureScreen) => {
  await openPrintTool(page, /^Printer alignment/);
  await captureScreen('alignment');
  await fillFields(page, {
    'Left edge to line A': '1 1/8',
    'Left edge to line B': '7 3/8',
    'Top edge to line C': '1.19',
    'Top edge to line D': '1',
  });
  await clickButton(page, 'Save correction');
  await captureScreen('alignment-error');
  await fillFields(page, {'Top edge to line D': '9 13/16'});
  await clickButton(page, 'Save correction');
  await page.getByText('Remove correction').scrollIntoViewIfNeeded();
  await captureScreen('alignment-corrected');
});

defineScreens('logo and signature', {}, async (page, captureScreen) => {
  await clickButton(page, /^Add/);
  await clickButton(page, /^Signature/);
  await captureScreen('signature-options');
  await clickButton(page, 'Sign with your finger');
  await drawSignature(page);
  await captureScreen('signature-pad');
  await clickButton(page, 'Use signature');
  await captureScreen('account-images');
});
