import {setUpTestServer, STORAGE_KINDS} from '../support/testServer';
import {createPairedClient} from './support/apiClient';
import {buildOrderRequest} from './support/fixtures';

describe.each(STORAGE_KINDS)('on %s storage', storage => {
  const server = setUpTestServer({storage});
  let client;
  beforeEach(async () => {
    client = await createPairedClient(server);
  });

  function postOrder(request) {
    return client.request('POST', '/orders', request);
  }

  test('stores a pending order at the catalog prices', async () => {
    const request = buildOrderRequest();

    expect((await postOrder(request)).status).toBe(201);
    expect(await client.listOrders()).toEqual([
      {
        ...request,
        items: [
          {sku: 'paper-business-3', qty: 2, unitCents: 1_899},
          {sku: 'envelopes-business', qty: 1, unitCents: 2_199},
        ],
        totalCents: 5_997,
        status: 'pending',
        createdAt: expect.any(String),
      },
    ]);
  });

  test('ignores prices and a status that the client sends', async () => {
    const {body} = await postOrder(
      buildOrderRequest({
        items: [{sku: 'paper-business-3', qty: 1, unitCents: 1}],
        totalCents: 1,
        status: 'paid',
      }),
    );

    expect(body).toMatchObject({totalCents: 1_899, status: 'pending'});
  });

  test('concurrent repeats store one order', async () => {
    const request = buildOrderRequest();

    const responses = await Promise.all(
      [1, 2, 3].map(() => postOrder(request)),
    );

    expect(responses.map(({status}) => status).sort()).toEqual([200, 200, 201]);
    expect(await client.listOrders()).toHaveLength(1);
  });

  test('a repeated id with other items returns the stored order', async () => {
    const request = buildOrderRequest();
    const first = await postOrder(request);

    const second = await postOrder({
      ...request,
      items: [{sku: 'slips-business', qty: 1}],
    });

    expect(second.body).toEqual(first.body);
  });

  test.each([
    ['no items', {items: []}, /items/],
    ['an unknown SKU', {items: [{sku: 'toString', qty: 1}]}, /items\.0\.sku/],
    [
      'a quantity of 0',
      {items: [{sku: 'slips-business', qty: 0}]},
      /items\.0\.qty/,
    ],
    [
      'a quantity of 100',
      {items: [{sku: 'slips-business', qty: 100}]},
      /items\.0\.qty/,
    ],
    ['an invalid email', {email: 'office'}, /email/],
    ['no address', {shippingAddress: undefined}, /shippingAddress/],
  ])('refuses an order with %s', async (_name, overrides, message) => {
    const response = await postOrder(buildOrderRequest(overrides));

    expect(response.status).toBe(400);
    expect(response.body.message).toMatch(message);
  });

  test('refuses a 21st pending order', async () => {
    for (let orderCount = 0; orderCount < 20; orderCount++) {
      await postOrder(buildOrderRequest());
    }

    expect((await postOrder(buildOrderRequest())).body.error).toBe(
      'quotaExceeded',
    );
  });
});
