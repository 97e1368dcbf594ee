import type {Page} from '@playwright/test';
import {clickButton, openTab, setStandIns} from '../previewAutomation';
import {defineScreens} from './defineScreens';

/** react-native-web derives `AppState` from the document's visibility. */
function moveToBackground(page: Page): Promise<void> {
  return page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', {value: 'hidden'});
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

async function openFirstWaitingCheck(page: Page): Promise<void> {
  await openTab(page, 'Print');
  await clickButton(page, 'Print 1 check');
  await page.getByText('Load 1 sheet').waitFor();
}

defineScreens('lock in the background', {}, async (page, captureScreen) => {
  await openTab(page, 'Settings');
  await page.getByRole('switch', {name: 'App lock'}).click();
  await page.getByRole('switch', {name: 'App lock', checked: true}).waitFor();
  await moveToBackground(page);
  await captureScreen('lock-background');
});

defineScreens(
  'interrupted print job',
  {scenarios: ['sample'], standIns: {printer: 'unknown'}},
  async (page, captureScreen) => {
    await openFirstWaitingCheck(page);
    await clickButton(page, 'Print');
    await page.getByText('Did it print?').waitFor();
    await page.reload();
    await openFirstWaitingCheck(page);
    await captureScreen('print-preview-interrupted');
  },
);

defineScreens(
  'failed daily backup',
  {scenarios: ['sample']},
  async (page, captureScreen) => {
    await page.evaluate(() => {
      FileSystemDirectoryHandle.prototype.getFileHandle = () =>
        Promise.reject(new Error('ENOSPC'));
    });
    await openTab(page, 'Settings');
    await page
      .getByText('Today’s backup wasn’t saved')
      .waitFor({timeout: 60_000});
    await captureScreen('settings-backup-failed');
    await clickButton(page, /^Backup & Sync/);
    await captureScreen('backup-daily-failed');
  },
);

defineScreens('price loading', {}, async (page, captureScreen) => {
  await openTab(page, 'Settings');
  await setStandIns(page, {price: 'loading'});
  await clickButton(page, /^Unlock printing/);
  await captureScreen('unlock-price-loading');
});
