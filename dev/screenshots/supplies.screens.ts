import type {Page} from '@playwright/test';
import type {SupplyOrder} from '../../src/domain/supplies/orders';
import {
  clickButton,
  fillFields,
  openTab,
  setStandIns,
} from '../previewAutomation';
import {defineScreens} from './defineScreens';

const ORDERS_URL = '**/orders';

async function openStore(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await clickButton(page, /Check supplies/);
}

async function submitCheckout(page: Page): Promise<void> {
  await fillFields(page, {
    Name: 'Example Studio LLC',
    'Street address': '100 Example Street',
    City: 'Springfield',
    State: 'IL',
    'ZIP code': '62701',
    Email: 'office@example.com',
  });
  await clickButton(page, /Place order/);
}

/** Shows the orders as they are after the operator's command. */
async function refreshWithStatus(
  page: Page,
  status: SupplyOrder['status'],
): Promise<void> {
  await page.route(ORDERS_URL, async route => {
    const response = await route.fetch();
    const orders: SupplyOrder[] = await response.json();
    await route.fulfill({
      response,
      json: orders.map(order => ({...order, status})),
    });
  });
  await clickButton(page, 'Refresh orders');
}

defineScreens(
  'supplies catalog',
  {scenarios: ['sample']},
  async (page, captureScreen) => {
    await openStore(page);
    await captureScreen('supplies-catalog');
    await clickButton(page, 'Add Business envelopes to cart');
    await captureScreen('supplies-catalog-end');
    await clickButton(page, /View cart/);
    await clickButton(page, 'Remove Business envelopes');
    await captureScreen('supplies-cart-empty');
    await clickButton(page, 'Browse supplies');
    await clickButton(page, 'Your orders');
    await captureScreen('supplies-orders-empty');
  },
);

defineScreens(
  'supplies order',
  {scenarios: ['sample', 'supplyCart']},
  async (page, captureScreen) => {
    await openStore(page);
    await clickButton(page, /View cart/);
    await captureScreen('supplies-cart');
    await setStandIns(page, {network: 'offline'});
    await captureScreen('supplies-cart-offline');
    await setStandIns(page, {network: 'online'});
    await clickButton(page, /Check out/);
    await captureScreen('supplies-checkout');
    await clickButton(page, /Place order/);
    await captureScreen('supplies-checkout-errors');
    await submitCheckout(page);
    await page.getByText('Order received').waitFor();
    await captureScreen('supplies-order-pending');
    await page.getByLabel(/back$/).last().click();
    await clickButton(page, 'Your orders');
    await refreshWithStatus(page, 'paid');
    await captureScreen('supplies-order-paid');
    await refreshWithStatus(page, 'failed');
    await captureScreen('supplies-order-failed');
    await setStandIns(page, {network: 'offline'});
    await clickButton(page, 'Refresh orders');
    await captureScreen('supplies-orders-offline');
  },
);

defineScreens(
  'supplies lost response',
  {scenarios: ['supplyCart']},
  async (page, captureScreen) => {
    await openStore(page);
    await clickButton(page, /View cart/);
    await clickButton(page, /Check out/);
    await page.route(
      ORDERS_URL,
      async route => route.fulfill({response: await route.fetch(), body: ''}),
      {times: 1},
    );
    await submitCheckout(page);
    await page
      .getByText('Your order isn’t confirmed yet')
      .last()
      .scrollIntoViewIfNeeded();
    await captureScreen('supplies-checkout-unconfirmed');
    await fillFields(page, {City: 'Peoria'});
    await clickButton(page, /Place order/);
    await page.getByText('Your first attempt had gone through').waitFor();
    await captureScreen('supplies-order-earlier-attempt');
  },
);

defineScreens(
  'supplies with no server',
  {scenarios: ['supplyCart', 'noServer']},
  async (page, captureScreen) => {
    await openStore(page);
    await clickButton(page, /View cart/);
    await captureScreen('supplies-cart-no-server');
  },
);
