import {expect} from '@playwright/test';
import {
  clickButton,
  fillFields,
  launchApp,
  openAccount,
  openTab,
  setStandIns,
  test,
} from '../../dev/previewAutomation';

test('two browser profiles pair, and an open register shows the other’s entry', async ({
  page: phone,
  browser,
}) => {
  test.slow();
  await launchApp(phone, {scenarios: ['sample']});
  await openTab(phone, 'Settings');
  await clickButton(phone, /^Backup & Sync/);
  await clickButton(phone, 'Turn on sync');
  const code = await phone.getByText(/^(\w{4}-\s?){4}\w{4}$/).innerText();
  await clickButton(phone, 'I’ve saved the code');
  await expect(phone.getByRole('heading', {name: 'Up to date'})).toBeVisible();

  const tablet = await (await browser.newContext()).newPage();
  await launchApp(tablet);
  await clickButton(tablet, 'Enter a pairing code');
  await fillFields(tablet, {'Pairing code': code.toLowerCase()});
  await clickButton(tablet, 'Pair this device');
  await expect(tablet.getByRole('heading', {name: 'Up to date'})).toBeVisible();
  await tablet.reload();
  await openAccount(tablet, 'Studio');
  await setStandIns(tablet, {network: 'offline'});

  await phone.reload();
  await openAccount(phone, 'Studio');
  await clickButton(phone, 'Add entry');
  await fillFields(phone, {Amount: '12.34', 'Pay to': 'Harbor Framing'});
  const pushResponse = phone.waitForResponse('**/sync/push');
  await clickButton(phone, 'Save');
  await pushResponse;
  await setStandIns(tablet, {network: 'online'});

  await expect(tablet.getByText('Harbor Framing')).toBeVisible();
  await tablet.context().close();
});
