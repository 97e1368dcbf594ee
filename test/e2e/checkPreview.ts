import type {Page} from '@playwright/test';
import {clickButton, openAccount} from '../../dev/previewAutomation';

/** Opens Print Preview for the check of one account of the `checkPapers` scenario. */
export async function openCheckPreview(
  page: Page,
  accountName: string,
): Promise<void> {
  await openAccount(page, accountName);
  await clickButton(page, /^Northside/);
  await clickButton(page, 'Print');
  await page.getByRole('heading', {name: 'Print preview'}).waitFor();
  await page.getByRole('progressbar').waitFor({state: 'hidden'});
}
