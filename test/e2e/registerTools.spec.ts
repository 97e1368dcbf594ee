import {expect} from '@playwright/test';
import {
  clickButton,
  fillFields,
  launchApp,
  openAccount,
  openTab,
  test,
} from '../../dev/previewAutomation';

test.beforeEach(({page}) =>
  launchApp(page, {scenarios: ['sample', 'favorites']}),
);

test('opens the largest category from the first slice of the donut', async ({
  page,
}) => {
  await openTab(page, 'Reports');

  await page.getByTestId('donutChart').click({position: {x: 205, y: 110}});

  await expect(page.getByText('Maple Court Apartments').first()).toBeVisible();
  await expect(page.getByRole('heading', {name: 'Housing'})).toBeVisible();
});

test('keeps the report’s choices after a visit to its transactions', async ({
  page,
}) => {
  await openTab(page, 'Reports');
  await page.getByRole('radio', {name: 'Income'}).click();

  await clickButton(page, /^Paycheck/);
  await page.getByLabel(/back/i).click();

  await expect(page.getByRole('radio', {name: 'Income'})).toBeChecked();
});

test.describe('in UTC+14', () => {
  test.use({timezoneId: 'Pacific/Kiritimati'});

  test('selects the first day of the next calendar month', async ({page}) => {
    await openAccount(page, 'Household');
    await clickButton(page, 'Calendar view');

    await page.getByTestId(/rightArrow/).click();

    await expect(
      page.getByRole('button', {name: /^\w{3}, \w{3} 1$/}),
    ).toBeVisible();
  });
});

test('keeps the statement and its check marks across a restart', async ({
  page,
}) => {
  const checkbox = page
    .getByRole('checkbox', {name: 'Cleared: City Water'})
    .filter({visible: true})
    .first();
  async function openReconcile() {
    await openAccount(page, 'Household');
    await clickButton(page, 'More');
    await clickButton(page, 'Reconcile');
  }
  await openReconcile();
  await fillFields(page, {'Ending balance': '1,234.56'});
  await clickButton(page, 'Continue');
  await checkbox.click();
  await expect(checkbox).toBeChecked();

  await page.reload();
  await openReconcile();

  await expect(page.getByText('$1,234.56')).toBeVisible();
  await expect(checkbox).toBeChecked();
});

test('records a deposit from a favorite', async ({page}) => {
  await openAccount(page, 'Household');
  await clickButton(page, 'Favorites');

  await clickButton(page, /^Payroll/);
  await fillFields(page, {Amount: '4,321.09'});
  await clickButton(page, 'Save');

  await expect(page.getByText('+$4,321.09')).toBeVisible();
});
