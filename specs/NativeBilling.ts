import {TurboModuleRegistry, type TurboModule} from 'react-native';

export type StoreResult = {
  status:
    | 'purchased'
    | 'pending'
    | 'cancelled'
    | 'notOwned'
    | 'unavailable'
    | 'failed';
  /** Empty unless `status` is `purchased`. */
  purchaseToken: string;
};

/** StoreKit 2 on iOS and Play Billing on Android. A store error resolves as a status. */
export interface Spec extends TurboModule {
  /** Resolves the localized price, or no value when the store does not return the product. */
  getPrice(productId: string): Promise<string | null>;
  purchaseProduct(productId: string): Promise<StoreResult>;
  queryPurchase(productId: string): Promise<StoreResult>;
  restorePurchase(productId: string): Promise<StoreResult>;
}

export default TurboModuleRegistry.get<Spec>('NativeBilling');
