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

test.describe('on a touch screen', () => {
  test.use({hasTouch: true});

  test('swiping a row left reveals Delete', async ({page}) => {
    await launchApp(page, {scenarios: ['sample']});
    await openAccount(page, 'Household');
    const row = page.getByRole('button', {name: /^Café Lumière/}).first();
    await row.waitFor();
    await row.hover();
    const {x, y, width, height} = await row.boundingBox();
    const session = await page.context().newCDPSession(page);
    const sendTouch = (type, offset) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints:
          type === 'touchEnd'
            ? []
            : [{x: x + width - offset, y: y + height / 2}],
      });

    await sendTouch('touchStart', 10);
    for (let offset = 20; offset <= 160; offset += 20) {
      await sendTouch('touchMove', offset);
    }
    await sendTouch('touchEnd', 160);
    await expect
      .poll(async () => (await row.boundingBox()).x)
      .toBeLessThan(x - 80);

    // Chromium drops a tap that lands while the swipe is still decelerating.
    await expect(async () => {
      await page.touchscreen.tap(x + width, y + height / 2);
      await expect(page.getByText('Entry deleted')).toBeVisible({
        timeout: 4000,
      });
    }).toPass({timeout: 30_000});
  });
});
