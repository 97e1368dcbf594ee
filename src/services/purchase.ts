import {createTaskQueue} from '../domain/taskQueue';
import type {BillingResult} from '../platform/adapters';
import {defineContextState, getNow, type ServiceContext} from './context';
import {entitlementSetting, isUnlocked} from './entitlement';

export type PurchaseStatus = BillingResult['status'];

const UNAVAILABLE: BillingResult = {status: 'unavailable'};

// The payment dialog causes a foreground refresh, whose stale answer must not undo the purchase.
const getBillingQueue = defineContextState(createTaskQueue);

async function saveEntitlement(
  context: ServiceContext,
  purchaseToken: string | null,
): Promise<void> {
  const {secureStorage, crashReporter} = context.adapters;
  await entitlementSetting.write(context, {
    unlocked: purchaseToken !== null,
    checkedAt: getNow(context).toISOString(),
  });
  // The token is only a receipt, so a keychain failure does not fail the purchase.
  await (
    purchaseToken === null
      ? secureStorage.removeSecret('purchaseToken')
      : secureStorage.setSecret('purchaseToken', purchaseToken)
  ).catch(crashReporter.reportError);
}

/** Only `purchased` and `notOwned` change the entitlement, so an unreachable store never locks a paid app. */
function callStore(
  context: ServiceContext,
  method: 'purchaseUnlock' | 'restore' | 'queryPurchase',
): Promise<PurchaseStatus> {
  const {billing, network} = context.adapters;
  return getBillingQueue(context)(async () => {
    const result = (await network.isOnline())
      ? await billing[method]()
      : UNAVAILABLE;
    if (result.status === 'purchased') {
      await saveEntitlement(context, result.purchaseToken);
    } else if (result.status === 'notOwned' && (await isUnlocked(context))) {
      await saveEntitlement(context, null);
    }
    return result.status;
  });
}

/** Returns the store's localized price, or `null` when the store is unreachable. */
export async function getUnlockPrice(
  context: ServiceContext,
): Promise<string | null> {
  const {billing, network} = context.adapters;
  return (await network.isOnline()) ? billing.getPrice() : null;
}

export function purchaseUnlock(
  context: ServiceContext,
): Promise<PurchaseStatus> {
  return callStore(context, 'purchaseUnlock');
}

export function restorePurchase(
  context: ServiceContext,
): Promise<PurchaseStatus> {
  return callStore(context, 'restore');
}

/** Applies a refund, an approved pending payment or a purchase on another device. It shows no prompt. */
export function refreshEntitlement(
  context: ServiceContext,
): Promise<PurchaseStatus> {
  return callStore(context, 'queryPurchase');
}
