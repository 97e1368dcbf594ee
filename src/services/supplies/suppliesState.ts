import {adjustQuantity} from '../../domain/supplies/cart';
import type {Sku} from '../../domain/supplies/catalog';
import type {
  CartItem,
  DeliveryDetails,
  SupplyOrder,
} from '../../domain/supplies/orders';
import type {ServiceContext} from '../context';
import {defineDeviceSetting} from '../deviceSettings';

export interface KnownOrder extends SupplyOrder {
  /** False once the device's pairing code no longer lists the order, so its status cannot update. */
  isTracked: boolean;
}

/** One stored value, so that confirming an order and emptying the cart are atomic. */
export interface SuppliesState {
  cart: CartItem[];
  /** From the latest checkout. */
  deliveryDetails: DeliveryDetails | null;
  /** Stored before an order is sent, and reused until the server has confirmed that order. */
  unconfirmedOrderId: string | null;
  /** Newest first. */
  orders: KnownOrder[];
}

export const suppliesSetting = defineDeviceSetting<SuppliesState>('supplies', {
  cart: [],
  deliveryDetails: null,
  unconfirmedOrderId: null,
  orders: [],
});

export function adjustCartQuantity(
  context: ServiceContext,
  sku: Sku,
  change: number,
): Promise<void> {
  return suppliesSetting.update(context, state => ({
    ...state,
    cart: adjustQuantity(state.cart, sku, change),
  }));
}
