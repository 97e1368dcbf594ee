import type {Page} from '@playwright/test';
import {readBackupFixture} from '../../test/support/backupFixtures';
import {
  clickButton,
  fillFields,
  openTab,
  setStandIns,
} from '../previewAutomation';
import {defineScreens} from './defineScreens';

async function openBackupScreen(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await clickButton(page, /^Backup & Sync/);
}

async function pickFile(page: Page, rowName: RegExp, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, rowName);
  await (
    await fileChooser
  ).setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

defineScreens(
  'backup while unpaired',
  {scenarios: ['sample']},
  async (page, captureScreen) => {
    const text = readBackupFixture('version1');
    await openBackupScreen(page);
    await captureScreen('backup-unpaired');
    await pickFile(page, /^Import from/, text);
    await page.getByText(/^Adds 1 account/).waitFor();
    await captureScreen('backup-import');
    await clickButton(page, 'Cancel');
    await pickFile(page, /^Restore from/, text.replace('2540}', '2500}'));
    await page.getByText('Nothing was changed').waitFor();
    await captureScreen('backup-refused');
    await clickButton(page, 'Done');
    await clickButton(page, /^Server address/);
    await captureScreen('sync-server-address');
    await clickButton(page, 'Save');
    await clickButton(page, 'Turn on sync');
    await page.getByText('Save or print this code').waitFor();
    await captureScreen('sync-new-code');
  },
);

defineScreens('entering a code', {}, async (page, captureScreen) => {
  await clickButton(page, 'Enter a pairing code');
  await captureScreen('sync-enter-code');
  await fillFields(page, {'Pairing code': 'AAAA-AAAA-AAAA-AAAA-AAAA'});
  await clickButton(page, 'Pair this device');
  await page.getByText('Pairing code not accepted').waitFor();
  await captureScreen('sync-enter-code-refused');
});

defineScreens(
  'backup while paired',
  {scenarios: ['sample', 'paired']},
  async (page, captureScreen) => {
    await openBackupScreen(page);
    await page.getByRole('heading', {name: 'Up to date'}).waitFor();
    await captureScreen('backup-paired');
    await clickButton(page, /Manual/);
    await captureScreen('backup-menu');
    await clickButton(page, 'Restore');
    await page.getByText(/^This replaces/).waitFor();
    await captureScreen('backup-restore');
    await clickButton(page, 'Cancel');
    await clickButton(page, /^Pairing code/);
    await captureScreen('sync-code');
    await clickButton(page, /^Erase/);
    await captureScreen('sync-erase-question');
    await page.reload();
    await openBackupScreen(page);

    await page.route('**/sync/pull', route => route.abort());
    await clickButton(page, 'Sync now');
    await page.getByText(/^The server can’t be reached/).waitFor();
    await captureScreen('sync-failed');
    await page.route('**/sync/pull', route =>
      route.continue({
        headers: {...route.request().headers(), authorization: 'Bearer old'},
      }),
    );
    await clickButton(page, 'Sync now');
    await page.getByRole('button', {name: 'Enter new code'}).waitFor();
    await captureScreen('sync-code-refused');

    await clickButton(page, /^Pairing code/);
    await captureScreen('sync-code-obsolete');
  },
);

defineScreens(
  'sync review',
  {scenarios: ['sample', 'paired', 'syncConflicts']},
  async (page, captureScreen) => {
    await openBackupScreen(page);
    await setStandIns(page, {network: 'offline'});
    await clickButton(page, 'Back up now');
    await page.getByText('Backup saved').waitFor();
    await page.getByText('Backup saved').waitFor({state: 'hidden'});
    await page.getByRole('heading', {name: 'Offline'}).scrollIntoViewIfNeeded();
    await captureScreen('sync-offline');
    await clickButton(page, 'Review');
    await captureScreen('sync-review');
    await page.getByText(/^Keep all current/).scrollIntoViewIfNeeded();
    await captureScreen('sync-review-conflicts');
  },
);
