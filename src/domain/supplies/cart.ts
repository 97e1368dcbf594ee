import {SKUS, type Sku} from './catalog';
import {MAX_ITEM_QUANTITY, type CartItem} from './orders';

export function getQuantity(cart: readonly CartItem[], sku: Sku): number {
  return cart.find(item => item.sku === sku)?.qty ?? 0;
}

export function countPacks(cart: readonly CartItem[]): number {
  return cart.reduce((sum, {qty}) => sum + qty, 0);
}

/** Adds `change`, which may be negative, to the quantity of `sku`. The result is in catalog order, with no empty line. */
export function adjustQuantity(
  cart: readonly CartItem[],
  sku: Sku,
  change: number,
): CartItem[] {
  return SKUS.map(lineSku => ({
    sku: lineSku,
    qty: Math.min(
      getQuantity(cart, lineSku) + (lineSku === sku ? change : 0),
      MAX_ITEM_QUANTITY,
    ),
  })).filter(({qty}) => qty > 0);
}

export function subtractItems(
  cart: CartItem[],
  items: readonly CartItem[],
): CartItem[] {
  return items.reduce(
    (remaining, {sku, qty}) => adjustQuantity(remaining, sku, -qty),
    cart,
  );
}
