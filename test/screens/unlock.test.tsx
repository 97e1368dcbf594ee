import {screen} from '@testing-library/react-native';
import {isUnlocked} from '../../src/services/entitlement';
import {purchaseUnlock} from '../../src/services/purchase';
import {simulateAppState} from '../support/appState';
import {createTestContext} from '../support/ledger';
import {openTab, pressControl, renderApp} from '../support/renderApp';

const PURCHASE_BUTTON = 'Unlock for $24.99';
const UNLOCKED_TITLE = 'Checkwright is unlocked';

async function openUnlockScreen(adapters) {
  await renderApp(adapters);
  await openTab('Settings');
  await pressControl(/^Unlock/);
}

test('unlocks after a purchase at the store’s price', async () => {
  const {adapters, context} = await createTestContext();
  await openUnlockScreen(adapters);

  await pressControl(PURCHASE_BUTTON);

  expect(await screen.findByText(UNLOCKED_TITLE)).toBeOnTheScreen();
  expect(await isUnlocked(context)).toBe(true);
});

test.each([
  ['pending', 'Waiting for approval'],
  ['cancelled', 'You haven’t been charged.'],
  ['failed', 'That didn’t go through'],
  ['unavailable', 'Try later'],
])(
  'stays locked when the purchase is %s, and says "%s"',
  async (outcome, text) => {
    const {adapters, context} = await createTestContext();
    await openUnlockScreen(adapters);
    await screen.findByText(PURCHASE_BUTTON);
    adapters.billing.state.outcome = outcome;

    await pressControl(PURCHASE_BUTTON);

    expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(await isUnlocked(context)).toBe(false);
  },
);

test('says "Try later" offline, and offers the purchase once back online', async () => {
  const {adapters} = await createTestContext();
  adapters.network.setOnline(false);
  await openUnlockScreen(adapters);
  await screen.findByText('Try later');
  adapters.network.setOnline(true);

  await pressControl('Try again');

  expect(await screen.findByText(PURCHASE_BUTTON)).toBeOnTheScreen();
  expect(screen.queryByText('Try later')).toBeNull();
});

test('restores an earlier purchase', async () => {
  const {adapters} = await createTestContext();
  await openUnlockScreen(adapters);
  await screen.findByText(PURCHASE_BUTTON);
  adapters.billing.state.isOwned = true;

  await pressControl('Restore purchase');

  expect(await screen.findByText(UNLOCKED_TITLE)).toBeOnTheScreen();
});

test('says when there is no purchase to restore', async () => {
  const {adapters} = await createTestContext();
  await openUnlockScreen(adapters);

  await pressControl('Restore purchase');

  expect(await screen.findByText('No purchase found')).toBeOnTheScreen();
});

test('is unlocked at launch when the store account already owns the product', async () => {
  const {adapters} = await createTestContext();
  adapters.billing.state.isOwned = true;

  await openUnlockScreen(adapters);

  expect(await screen.findByText(UNLOCKED_TITLE)).toBeOnTheScreen();
});

test('stays unlocked when the store is unreachable at launch', async () => {
  const {adapters, context} = await createTestContext();
  await purchaseUnlock(context);
  adapters.billing.state.outcome = 'unavailable';

  await openUnlockScreen(adapters);

  expect(await screen.findByText(UNLOCKED_TITLE)).toBeOnTheScreen();
});

test('offers the purchase again in the foreground after a refund', async () => {
  const changeAppState = simulateAppState();
  const {adapters, context} = await createTestContext();
  await purchaseUnlock(context);
  await openUnlockScreen(adapters);
  await screen.findByText(UNLOCKED_TITLE);
  adapters.billing.state.isOwned = false;

  await changeAppState('active');

  expect(await screen.findByText(PURCHASE_BUTTON)).toBeOnTheScreen();
});
