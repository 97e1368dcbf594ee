import {createServiceContext} from '../../../src/services/context';
import {
  readCredential,
  readSyncCredential,
  writeCredential,
} from '../../../src/services/server/credential';
import {
  refreshOrders,
  submitOrder,
} from '../../../src/services/supplies/orders';
import {
  adjustCartQuantity,
  suppliesSetting,
} from '../../../src/services/supplies/suppliesState';
import {createClient} from '../../server/support/apiClient';
import {
  createCustomerDevice,
  DELIVERY_DETAILS,
  dropNextOrderResponse,
  fillCart,
} from '../../support/supplies';
import {setUpTestServer} from '../../support/testServer';

const server = setUpTestServer();
let adapters, context;
beforeEach(async () => {
  ({adapters, context} = await createCustomerDevice(server));
});

async function createServerClient() {
  return createClient(server.url, (await readCredential(context)).code);
}

async function countServerOrders() {
  return (await (await createServerClient()).listOrders()).length;
}

async function submitWithLostResponse() {
  dropNextOrderResponse(adapters);
  await expect(submitOrder(context, DELIVERY_DETAILS)).rejects.toMatchObject({
    code: 'server.errors.unreachable',
  });
}

test('the cart survives a restart', async () => {
  const {cart} = await suppliesSetting.read(
    await createServiceContext(adapters),
  );

  expect(cart).toEqual([{sku: 'paper-business-3', qty: 2}]);
});

test('an order moves from the cart to the history', async () => {
  await submitOrder(context, DELIVERY_DETAILS);

  expect(await suppliesSetting.read(context)).toMatchObject({
    cart: [],
    unconfirmedOrderId: null,
    orders: [{status: 'pending', totalCents: 3_798, ...DELIVERY_DETAILS}],
  });
});

test('ordering leaves sync off and uploads no record', async () => {
  await submitOrder(context, DELIVERY_DETAILS);

  expect(await readSyncCredential(context)).toBeNull();
  expect((await (await createServerClient()).pullRecords()).records).toEqual(
    [],
  );
});

test('a retry after a lost response and a restart makes no second order', async () => {
  await submitWithLostResponse();

  const result = await submitOrder(
    await createServiceContext(adapters),
    DELIVERY_DETAILS,
  );

  expect(result.isEarlierAttempt).toBe(false);
  expect(await countServerOrders()).toBe(1);
});

test('a retry with a changed cart reports the earlier order and keeps the additions', async () => {
  await submitWithLostResponse();
  await adjustCartQuantity(context, 'slips-business', 1);

  const result = await submitOrder(context, DELIVERY_DETAILS);

  expect(result).toMatchObject({
    isEarlierAttempt: true,
    order: {totalCents: 3_798},
  });
  expect((await suppliesSetting.read(context)).cart).toEqual([
    {sku: 'slips-business', qty: 1},
  ]);
});

test('a retry under another pairing code makes no second order', async () => {
  await submitWithLostResponse();
  await writeCredential(context, null);

  await expect(submitOrder(context, DELIVERY_DETAILS)).rejects.toMatchObject({
    code: 'store.errors.placedWithOtherCode',
  });
  expect(await countServerOrders()).toBe(0);
});

test('two concurrent checkouts make one order', async () => {
  await Promise.allSettled([
    submitOrder(context, DELIVERY_DETAILS),
    submitOrder(context, DELIVERY_DETAILS),
  ]);

  expect(await countServerOrders()).toBe(1);
});

test.each([1, 2, 3])(
  'a retry after storage write %i fails makes one order',
  async failingWrite => {
    const {setItem} = adapters.keyValueStorage;
    let writeCount = 0;
    adapters.keyValueStorage.setItem = (key, value) =>
      ++writeCount === failingWrite
        ? Promise.reject(new Error('ENOSPC'))
        : setItem(key, value);
    await expect(submitOrder(context, DELIVERY_DETAILS)).rejects.toThrow(
      'ENOSPC',
    );

    await submitOrder(context, DELIVERY_DETAILS);

    expect(await countServerOrders()).toBe(1);
  },
);

test('the same cart can be ordered again after a confirmed order', async () => {
  await submitOrder(context, DELIVERY_DETAILS);
  await fillCart(context);

  await submitOrder(context, DELIVERY_DETAILS);

  expect(await countServerOrders()).toBe(2);
});

test('an offline checkout keeps the cart and the address', async () => {
  adapters.network.setOnline(false);

  await expect(submitOrder(context, DELIVERY_DETAILS)).rejects.toMatchObject({
    code: 'server.errors.offline',
  });
  expect(await suppliesSetting.read(context)).toMatchObject({
    cart: [{qty: 2}],
    deliveryDetails: DELIVERY_DETAILS,
  });
});

test('a 21st unpaid order is refused with the cause', async () => {
  for (let orderCount = 0; orderCount < 20; orderCount++) {
    await submitOrder(context, DELIVERY_DETAILS);
    await fillCart(context);
  }

  await expect(submitOrder(context, DELIVERY_DETAILS)).rejects.toMatchObject({
    code: 'store.errors.tooManyPendingOrders',
  });
});

test('a refresh confirms an order whose response was lost', async () => {
  await submitWithLostResponse();

  await refreshOrders(context);

  expect(await suppliesSetting.read(context)).toMatchObject({
    cart: [],
    unconfirmedOrderId: null,
    orders: [{totalCents: 3_798}],
  });
});

test('a refresh creates no pairing code', async () => {
  await refreshOrders(context);

  expect(await readCredential(context)).toBeNull();
});

test('the history keeps the orders of an earlier pairing code', async () => {
  await submitOrder(context, DELIVERY_DETAILS);
  await writeCredential(context, null);

  await refreshOrders(context);

  expect((await suppliesSetting.read(context)).orders).toMatchObject([
    {isTracked: false},
  ]);
});
