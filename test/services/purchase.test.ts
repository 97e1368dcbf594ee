import fc from 'fast-check';
import {createServiceContext} from '../../src/services/context';
import {isUnlocked} from '../../src/services/entitlement';
import {
  getUnlockPrice,
  purchaseUnlock,
  refreshEntitlement,
  restorePurchase,
} from '../../src/services/purchase';
import {createTestContext} from '../support/ledger';

async function createPaidContext() {
  const install = await createTestContext();
  await purchaseUnlock(install.context);
  return install;
}

test('returns the store’s price', async () => {
  const {context} = await createTestContext();

  expect(await getUnlockPrice(context)).toBe('$24.99');
});

test('stays unlocked after a purchase and a restart', async () => {
  const {adapters} = await createPaidContext();

  expect(await isUnlocked(await createServiceContext(adapters))).toBe(true);
});

test('keeps the purchase token in secure storage', async () => {
  const {adapters} = await createPaidContext();

  expect(await adapters.secureStorage.getSecret('purchaseToken')).toBe(
    'test-purchase-token',
  );
});

test.each(['pending', 'cancelled', 'failed', 'unavailable'])(
  'stays locked when the purchase is %s',
  async outcome => {
    const {adapters, context} = await createTestContext();
    adapters.billing.state.outcome = outcome;

    expect(await purchaseUnlock(context)).toBe(outcome);
    expect(await isUnlocked(context)).toBe(false);
  },
);

test('reports the store as unavailable when offline', async () => {
  const {adapters, context} = await createTestContext();
  adapters.network.setOnline(false);

  expect(await getUnlockPrice(context)).toBeNull();
  expect(await purchaseUnlock(context)).toBe('unavailable');
});

test.each([restorePurchase, refreshEntitlement])(
  '%p unlocks when the store account owns the product',
  async checkOwnership => {
    const {adapters, context} = await createTestContext();
    adapters.billing.state.isOwned = true;

    await checkOwnership(context);

    expect(await isUnlocked(context)).toBe(true);
  },
);

test('locks and removes the token after a refund', async () => {
  const {adapters, context} = await createPaidContext();
  adapters.billing.state.isOwned = false;

  await refreshEntitlement(context);

  expect(await isUnlocked(context)).toBe(false);
  expect(await adapters.secureStorage.getSecret('purchaseToken')).toBeNull();
});

test('ignores an empty store cache when offline', async () => {
  const {adapters, context} = await createPaidContext();
  adapters.billing.state.isOwned = false;
  adapters.network.setOnline(false);

  await refreshEntitlement(context);

  expect(await isUnlocked(context)).toBe(true);
});

test('stays unlocked when the store call throws', async () => {
  const {adapters, context} = await createPaidContext();
  jest
    .spyOn(adapters.billing, 'queryPurchase')
    .mockRejectedValue(new Error('Store crashed'));

  await expect(refreshEntitlement(context)).rejects.toThrow('Store crashed');

  expect(await isUnlocked(context)).toBe(true);
});

test('unlocks even when the keychain fails', async () => {
  const {adapters, context} = await createTestContext();
  jest
    .spyOn(adapters.secureStorage, 'setSecret')
    .mockRejectedValue(new Error('E_STORAGE_ACCESS_ERROR'));

  expect(await purchaseUnlock(context)).toBe('purchased');
  expect(await isUnlocked(context)).toBe(true);
});

test('a slow refresh does not undo a later purchase', async () => {
  const {adapters, context} = await createTestContext();
  jest
    .spyOn(adapters.billing, 'queryPurchase')
    .mockImplementation(
      () =>
        new Promise(resolve => setTimeout(resolve, 20, {status: 'notOwned'})),
    );

  await Promise.all([refreshEntitlement(context), purchaseUnlock(context)]);

  expect(await isUnlocked(context)).toBe(true);
});

test('follows the last definite answer in any sequence of answers', async () => {
  const statuses = fc.constantFrom(
    'purchased',
    'notOwned',
    'pending',
    'cancelled',
    'failed',
    'unavailable',
  );
  await fc.assert(
    fc.asyncProperty(fc.array(statuses), async answers => {
      const {adapters, context} = await createTestContext();
      for (const status of answers) {
        adapters.billing.queryPurchase = async () => ({
          status,
          purchaseToken: 'token',
        });
        await refreshEntitlement(context);
      }

      expect(await isUnlocked(context)).toBe(
        answers.lastIndexOf('purchased') > answers.lastIndexOf('notOwned'),
      );
    }),
    {numRuns: 30},
  );
});
