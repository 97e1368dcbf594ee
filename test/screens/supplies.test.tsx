import {act, fireEvent, screen} from '@testing-library/react-native';
import {queryDatabase} from '../../dev/server/temporaryDatabase';
import {submitOrder} from '../../src/services/supplies/orders';
import {createTestLedger} from '../support/ledger';
import {
  fillFields,
  openTab,
  pressControl,
  renderApp,
} from '../support/renderApp';
import {
  createCustomerDevice,
  DELIVERY_DETAILS,
  dropNextOrderResponse,
  fillCart,
} from '../support/supplies';
import {setUpTestServer} from '../support/testServer';

const server = setUpTestServer({storage: 'postgres'});

const CHECKOUT_FIELDS = {
  Name: 'Example Studio LLC',
  'Street address': '100 Example Street',
  City: 'Springfield',
  State: 'il',
  'ZIP code': '62701',
  Email: 'office@example.com',
};

async function openStore(adapters) {
  await renderApp(adapters);
  await openTab('Settings');
  await pressControl(/Check supplies/);
}

async function openCart(adapters) {
  await openStore(adapters);
  const button = await screen.findByRole('button', {name: /View cart/});
  // The cart reads the network status asynchronously as it mounts.
  await act(async () => fireEvent.press(button));
}

async function openCheckout(adapters) {
  await openCart(adapters);
  await pressControl(/Check out/);
}

async function openOrders(adapters) {
  await openStore(adapters);
  await pressControl('Your orders');
}

function findCheckOutButton(state: {disabled: boolean}) {
  return screen.findByRole('button', {name: /Check out/, ...state});
}

describe('catalog', () => {
  test('marks the paper, slips and envelopes that fit the account', async () => {
    await openStore((await createTestLedger()).adapters);

    expect(
      await screen.findAllByText('Fits your account: Checking'),
    ).toHaveLength(3);
  });

  test('the filter hides products that fit no account', async () => {
    await openStore((await createTestLedger()).adapters);

    await pressControl('Fits my accounts');

    expect(screen.getByText('Business envelopes')).toBeOnTheScreen();
    expect(screen.queryByText('Personal envelopes')).toBeNull();
  });

  test('the cart button shows the count and the total', async () => {
    await openStore((await createTestLedger()).adapters);

    await pressControl('Add Business envelopes to cart');
    await pressControl('One more: Business envelopes');

    expect(await screen.findByText('View cart (2) · $43.98')).toBeOnTheScreen();
  });
});

describe('cart', () => {
  test('is empty after the last pack is removed', async () => {
    await openCart((await createCustomerDevice(server)).adapters);

    await pressControl(/^One fewer/);
    await pressControl(/^Remove/);

    expect(await screen.findByText('Your cart is empty')).toBeOnTheScreen();
  });

  test('disables checkout while offline', async () => {
    const {adapters} = await createCustomerDevice(server);
    adapters.network.setOnline(false);
    await openCart(adapters);

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(await findCheckOutButton({disabled: true})).toBeOnTheScreen();

    await act(async () => adapters.network.setOnline(true));

    expect(await findCheckOutButton({disabled: false})).toBeOnTheScreen();
  });

  test('disables checkout with no server address', async () => {
    await openCart((await createCustomerDevice({url: ''})).adapters);

    expect(await screen.findByText('No server address')).toBeOnTheScreen();
    expect(await findCheckOutButton({disabled: true})).toBeOnTheScreen();
  });
});

describe('checkout', () => {
  test('places a pending order and says that it is invoiced', async () => {
    await openCheckout((await createCustomerDevice(server)).adapters);

    await fillFields(CHECKOUT_FIELDS);
    await pressControl('Place order · $37.98');

    expect(await screen.findByText('Order received')).toBeOnTheScreen();
    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(
      screen.getByText(/We email the invoice to office@example.com/),
    ).toBeOnTheScreen();
  });

  test('shows the error of an invalid field', async () => {
    await openCheckout((await createCustomerDevice(server)).adapters);

    await fillFields({...CHECKOUT_FIELDS, 'ZIP code': '627'});
    await pressControl(/Place order/);

    expect(
      await screen.findByText('Use five digits, like 62701'),
    ).toBeOnTheScreen();
  });

  test('starts with the address of the previous order', async () => {
    const {adapters, context} = await createCustomerDevice(server);
    await submitOrder(context, DELIVERY_DETAILS);
    await fillCart(context);

    await openCheckout(adapters);

    expect(
      await screen.findByDisplayValue('100 Example Street'),
    ).toBeOnTheScreen();
  });

  test('offers a safe retry after a lost response', async () => {
    const {adapters} = await createCustomerDevice(server);
    dropNextOrderResponse(adapters);
    await openCheckout(adapters);
    await fillFields(CHECKOUT_FIELDS);
    await pressControl(/Place order/);
    await screen.findByText(/The server can’t be reached/);
    await screen.findByText('Your order isn’t confirmed yet');

    await pressControl(/Place order/);

    await screen.findByRole('button', {
      name: 'Refresh orders',
      disabled: false,
    });
    expect(await screen.findAllByText('Pending')).toHaveLength(1);
  });

  test('says when an earlier attempt with another address stands', async () => {
    const {adapters, context} = await createCustomerDevice(server);
    dropNextOrderResponse(adapters);
    await expect(submitOrder(context, DELIVERY_DETAILS)).rejects.toThrow();
    await openCheckout(adapters);

    await fillFields({City: 'Peoria'});
    await pressControl(/Place order/);

    expect(
      await screen.findByText('Your first attempt had gone through'),
    ).toBeOnTheScreen();
    expect(await screen.findByText(/Springfield, IL/)).toBeOnTheScreen();
  });
});

describe('order history', () => {
  test('is empty before the first order', async () => {
    await openOrders((await createTestLedger()).adapters);

    expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
  });

  test.each([
    ['paid', 'We received your payment.'],
    ['failed', 'This order wasn’t paid and won’t ship.'],
  ])(
    'shows an order that the operator marked %s',
    async (status, explanation) => {
      const {adapters, context} = await createCustomerDevice(server);
      const {order} = await submitOrder(context, DELIVERY_DETAILS);
      await queryDatabase(
        server.databaseUrl,
        'UPDATE orders SET status = $1 WHERE id = $2',
        [status, order.id],
      );

      await openOrders(adapters);

      expect(await screen.findByText(explanation)).toBeOnTheScreen();
    },
  );

  test('shows the saved orders while offline', async () => {
    const {adapters, context} = await createCustomerDevice(server);
    await submitOrder(context, DELIVERY_DETAILS);
    adapters.network.setOnline(false);

    await openOrders(adapters);

    expect(
      await screen.findByText('Couldn’t check for updates'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });
});
