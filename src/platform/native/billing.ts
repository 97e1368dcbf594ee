import type {Spec, StoreResult} from '../../../specs/NativeBilling';
import type {Billing, BillingResult} from '../adapters';

/** The same non-consumable product in App Store Connect and the Play Console. */
const UNLOCK_PRODUCT_ID = 'app.checkwright.unlock';

/** Applies only to calls that show no dialog. */
const QUERY_TIMEOUT_MS = 15_000;

const UNAVAILABLE: BillingResult = {status: 'unavailable'};

function applyTimeout<Result>(query: Promise<Result>): Promise<Result | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), QUERY_TIMEOUT_MS);
    query.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** `store` is null when the build has no billing module. */
export function createBilling(store: Spec | null): Billing {
  async function getPrice(): Promise<string | null> {
    const price =
      store && (await applyTimeout(store.getPrice(UNLOCK_PRODUCT_ID)));
    return price ?? null;
  }

  async function convertResult(
    result: StoreResult | null,
  ): Promise<BillingResult> {
    if (!result) {
      return UNAVAILABLE;
    }
    const {status, purchaseToken} = result;
    // Both stores answer from a cache that can be empty, so `notOwned` counts only if the store is reachable.
    if (status === 'notOwned' && (await getPrice()) === null) {
      return UNAVAILABLE;
    }
    return status === 'purchased' ? {status, purchaseToken} : {status};
  }

  return {
    getPrice,
    purchaseUnlock: async () =>
      convertResult(store && (await store.purchaseProduct(UNLOCK_PRODUCT_ID))),
    restore: async () =>
      convertResult(store && (await store.restorePurchase(UNLOCK_PRODUCT_ID))),
    queryPurchase: async () =>
      convertResult(
        store && (await applyTimeout(store.queryPurchase(UNLOCK_PRODUCT_ID))),
      ),
  };
}
