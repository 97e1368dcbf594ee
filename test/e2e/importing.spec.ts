import {expect} from '@playwright/test';
import {chooseImportFile, openImportScreen} from '../../dev/importAutomation';
import {clickButton, launchApp, test} from '../../dev/previewAutomation';
import {buildCsv, readFixture} from '../support/importing';

test.beforeEach(async ({page}) => {
  await launchApp(page, {scenarios: ['sample']});
  await openImportScreen(page, 'Studio');
});

test('imports a statement and undoes it', async ({page}) => {
  await chooseImportFile(page, 'statement.qfx', readFixture('statement.qfx'));
  await clickButton(page, 'Import 4 entries');
  await expect(page.getByText('Import complete')).toBeVisible();

  await clickButton(page, 'Undo import');
  await page
    .getByTestId('dialog')
    .getByRole('button', {name: 'Undo import'})
    .click();

  await expect(page.getByText('Import undone')).toBeVisible();
});

test('mounts a bounded number of rows in a review of 100,000', async ({
  page,
}) => {
  await chooseImportFile(
    page,
    'history.csv',
    buildCsv('2020-01-04,Transit fare,-2.75\n'.repeat(100_000)),
  );
  const rows = page.getByRole('checkbox', {name: /Transit fare/});

  await rows.first().click({timeout: 90_000});

  await expect(
    page.getByRole('button', {name: 'Import 99,999 entries'}),
  ).toBeVisible();
  expect(await rows.count()).toBeLessThan(60);
});
