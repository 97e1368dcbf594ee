import {expect} from '@playwright/test';
import {
  clickButton,
  fillFields,
  launchApp,
  openAccount,
  test,
} from '../../dev/previewAutomation';

test('an entry survives a restart', async ({page}) => {
  await launchApp(page, {scenarios: ['sample']});
  await openAccount(page, 'Household');
  await clickButton(page, 'Add entry');
  await fillFields(page, {Amount: '$12', 'Pay to': 'Window Cleaner'});
  await clickButton(page, 'Save');
  await expect(
    page.getByRole('checkbox', {name: 'Cleared: Window Cleaner'}),
  ).toBeVisible();

  await page.reload();
  await openAccount(page, 'Household');

  await expect(
    page.getByRole('button', {name: /^Window Cleaner.*−\$12\.00/}),
  ).toBeVisible();
});

test('leaving a changed form asks first', async ({page}) => {
  await launchApp(page, {scenarios: ['sample']});
  await openAccount(page, 'Household');
  await clickButton(page, 'Add entry');
  await fillFields(page, {Amount: '12'});

  await page.getByLabel(/back$/).last().click();
  await clickButton(page, 'Keep editing');

  await expect(page.getByRole('textbox', {name: 'Amount'})).toHaveValue(
    '12.00',
  );
});

test('Save scrolls to the first error', async ({page}) => {
  await launchApp(page);
  await clickButton(page, 'Add account');
  await fillFields(page, {
    'Routing number': '123456789',
    'Bank name': 'Example Bank',
    'Name on checks': 'Account Holder',
    'Account name': 'Household',
  });

  await clickButton(page, 'Save');

  await expect(page.getByText(/isn’t a valid routing number/)).toBeInViewport();
});

test('scrolling through many pages keeps few rows mounted', async ({page}) => {
  await launchApp(page, {scenarios: ['tenYears']});
  await openAccount(page, 'Operating');
  await page.getByRole('checkbox').first().hover();

  // April 2025 is about 700 rows down.
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(
      await page
        .getByRole('heading', {name: /(Jan|Feb|Mar|Apr) \d+, 2025/})
        .count(),
    ).toBeGreaterThan(0);
  }).toPass({intervals: [50], timeout: 90_000});

  expect(
    await page.getByRole('checkbox', {includeHidden: true}).count(),
  ).toBeLessThan(60);
});
