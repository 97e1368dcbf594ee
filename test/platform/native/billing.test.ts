import {createBilling} from '../../../src/platform/native/billing';

function createStore(status, purchaseToken = '') {
  const getResult = jest.fn(async () => ({status, purchaseToken}));
  return {
    getPrice: async () => '24,99 €',
    purchaseProduct: getResult,
    queryPurchase: getResult,
    restorePurchase: getResult,
  };
}

const neverSettle = () => new Promise(() => undefined);

afterEach(() => jest.useRealTimers());

test('returns the price as the store formats it', async () => {
  expect(await createBilling(createStore('notOwned')).getPrice()).toBe(
    '24,99 €',
  );
});

test('buys the unlock product and returns its token', async () => {
  const store = createStore('purchased', 'token-1');

  expect(await createBilling(store).purchaseUnlock()).toEqual({
    status: 'purchased',
    purchaseToken: 'token-1',
  });
  expect(store.purchaseProduct).toHaveBeenCalledWith('app.checkwright.unlock');
});

test.each(['pending', 'cancelled', 'notOwned', 'unavailable', 'failed'])(
  'passes the status %s on',
  async status => {
    expect(await createBilling(createStore(status)).restore()).toEqual({
      status,
    });
  },
);

test.each([null, undefined])(
  'distrusts notOwned when the price query resolves %s',
  async price => {
    const store = {...createStore('notOwned'), getPrice: async () => price};

    expect(await createBilling(store).queryPurchase()).toEqual({
      status: 'unavailable',
    });
  },
);

test('reports unavailable when a query takes 15 seconds', async () => {
  jest.useFakeTimers();
  const result = createBilling({queryPurchase: neverSettle}).queryPurchase();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({status: 'unavailable'});
});

test('applies no timeout to the payment dialog', async () => {
  jest.useFakeTimers();
  const onSettled = jest.fn();
  createBilling({purchaseProduct: neverSettle})
    .purchaseUnlock()
    .then(onSettled);

  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(onSettled).not.toHaveBeenCalled();
});

test('reports unavailable when the native module is missing', async () => {
  expect(await createBilling(null).purchaseUnlock()).toEqual({
    status: 'unavailable',
  });
});
