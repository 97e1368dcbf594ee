import type {Billing, BillingResult} from '../../src/platform/adapters';

export type PurchaseOutcome = Exclude<BillingResult['status'], 'notOwned'>;

export interface FakeBillingState {
  /** The result of the next purchase. `unavailable` makes every other call unavailable too. */
  outcome: PurchaseOutcome;
  /** Whether the store account owns the unlock. Setting it to false simulates a refund. */
  isOwned: boolean;
}

export function createFakeBilling(
  state: FakeBillingState = {outcome: 'purchased', isOwned: false},
): Billing & {state: FakeBillingState} {
  async function queryPurchase(): Promise<BillingResult> {
    if (state.outcome === 'unavailable') {
      return {status: 'unavailable'};
    }
    return state.isOwned
      ? {status: 'purchased', purchaseToken: 'test-purchase-token'}
      : {status: 'notOwned'};
  }

  return {
    state,
    getPrice: async () => (state.outcome === 'unavailable' ? null : '$24.99'),
    purchaseUnlock: async () => {
      if (state.outcome !== 'purchased') {
        return {status: state.outcome};
      }
      state.isOwned = true;
      return queryPurchase();
    },
    restore: queryPurchase,
    queryPurchase,
  };
}
