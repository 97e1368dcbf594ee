import type {Page} from '@playwright/test';
import {clickButton, openAccount} from './previewAutomation';

export async function openImportScreen(
  page: Page,
  accountName: string,
): Promise<void> {
  await openAccount(page, accountName);
  await clickButton(page, 'More');
  await clickButton(page, 'Import a bank file');
}

export async function chooseImportFile(
  page: Page,
  name: string,
  text: string,
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await clickButton(page, /^Choose (a|another) file$/);
  await (
    await chooser
  ).setFiles({name, mimeType: 'text/plain', buffer: Buffer.from(text)});
}
