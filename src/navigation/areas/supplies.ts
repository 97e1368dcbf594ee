import {CartScreen} from '../../screens/supplies/CartScreen';
import {CheckoutScreen} from '../../screens/supplies/CheckoutScreen';
import {OrdersScreen} from '../../screens/supplies/OrdersScreen';
import {StoreScreen} from '../../screens/supplies/StoreScreen';
import type {ScreenDefinitions} from '../screenDefinitions';

export type SuppliesRoutes = {
  Store: undefined;
  SupplyCart: undefined;
  SupplyCheckout: undefined;
  SupplyOrders: {confirmation: 'received' | 'earlierAttempt'} | undefined;
};

export const suppliesScreens: ScreenDefinitions<SuppliesRoutes> = {
  Store: {component: StoreScreen, titleKey: 'store.title'},
  SupplyCart: {component: CartScreen, titleKey: 'store.cart.title'},
  SupplyCheckout: {component: CheckoutScreen, titleKey: 'store.checkout.title'},
  SupplyOrders: {component: OrdersScreen, titleKey: 'store.orders.title'},
};
