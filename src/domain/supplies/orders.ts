import type {Cents, Timestamp} from '../records';
import {CATALOG, type Sku} from './catalog';

export const MAX_ITEM_QUANTITY = 99;

export const ORDER_STATUSES = ['pending', 'paid', 'failed'] as const;

export type OrderStatus = (typeof ORDER_STATUSES)[number];

export interface CartItem {
  sku: Sku;
  qty: number;
}

export interface OrderItem extends CartItem {
  unitCents: Cents;
}

/** A United States postal address. */
export interface ShippingAddress {
  name: string;
  line1: string;
  line2: string;
  city: string;
  state: string;
  zip: string;
}

export interface DeliveryDetails {
  email: string;
  shippingAddress: ShippingAddress;
}

/** The body of `POST /orders`. It has no prices: the server takes them from its own catalog. */
export interface OrderRequest extends DeliveryDetails {
  id: string;
  items: CartItem[];
}

export interface SupplyOrder extends OrderRequest {
  items: OrderItem[];
  totalCents: Cents;
  status: OrderStatus;
  createdAt: Timestamp;
}

export function priceItems(
  cartItems: readonly CartItem[],
): Pick<SupplyOrder, 'items' | 'totalCents'> {
  const items = cartItems.map(({sku, qty}) => ({
    sku,
    qty,
    unitCents: CATALOG[sku].unitCents,
  }));
  return {
    items,
    totalCents: items.reduce((sum, item) => sum + item.qty * item.unitCents, 0),
  };
}

/** Returns the prefix of `orderId` that the customer and the operator quote. */
export function formatOrderNumber(orderId: string): string {
  return orderId.slice(0, 8).toUpperCase();
}

export function formatAddressLines(address: ShippingAddress): string[] {
  const {name, line1, line2, city, state, zip} = address;
  return [name, line1, line2, `${city}, ${state} ${zip}`].filter(Boolean);
}

function serializeRequest({items, email, shippingAddress}: OrderRequest) {
  return JSON.stringify([
    items.map(({sku, qty}) => [sku, qty]),
    email,
    formatAddressLines(shippingAddress),
  ]);
}

/** True when both ask for the same items, address and email. */
export function isSameRequest(
  first: OrderRequest,
  second: OrderRequest,
): boolean {
  return serializeRequest(first) === serializeRequest(second);
}
