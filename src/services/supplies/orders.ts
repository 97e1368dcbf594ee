import Joi from 'joi';
import {AppError} from '../../domain/AppError';
import {indexById} from '../../domain/collections';
import {subtractItems} from '../../domain/supplies/cart';
import {
  isSameRequest,
  type DeliveryDetails,
  type OrderRequest,
  type SupplyOrder,
} from '../../domain/supplies/orders';
import {
  deliveryDetailsSchema,
  supplyOrderSchema,
} from '../../domain/supplies/orderSchema';
import {createTaskQueue} from '../../domain/taskQueue';
import {parseWithSchema} from '../../domain/validation';
import {createId, defineContextState, type ServiceContext} from '../context';
import {readCredential} from '../server/credential';
import {ensurePairingCode, sendWithPairingCode} from '../server/pairingCode';
import {isServerError, sendServerRequest} from '../server/serverClient';
import {suppliesSetting, type SuppliesState} from './suppliesState';

export interface CheckoutResult {
  order: SupplyOrder;
  /** True when an earlier attempt had reached the server with other items or details, which stand. */
  isEarlierAttempt: boolean;
}

const orderListSchema = Joi.array<SupplyOrder[]>().items(supplyOrderSchema);

// A refresh can confirm the order that a checkout is about to resend, so they never overlap.
const getRequestQueue = defineContextState(createTaskQueue);

/** Adds the server's orders to the history. If one is the unconfirmed order, its items leave the cart. */
function mergeOrders(
  state: SuppliesState,
  serverOrders: SupplyOrder[],
): SuppliesState {
  const ordersById = indexById([
    ...state.orders,
    ...serverOrders.map(order => ({...order, isTracked: true})),
  ]);
  const confirmedOrder = serverOrders.find(
    ({id}) => id === state.unconfirmedOrderId,
  );
  return {
    ...state,
    orders: [...ordersById.values()].sort((first, second) =>
      second.createdAt.localeCompare(first.createdAt),
    ),
    ...(confirmedOrder && {
      cart: subtractItems(state.cart, confirmedOrder.items),
      unconfirmedOrderId: null,
    }),
  };
}

function updateState(
  context: ServiceContext,
  changes: Partial<SuppliesState>,
): Promise<void> {
  return suppliesSetting.update(context, state => ({...state, ...changes}));
}

async function sendOrder(
  context: ServiceContext,
  request: OrderRequest,
): Promise<SupplyOrder> {
  try {
    return await sendWithPairingCode(context, {
      method: 'POST',
      path: '/orders',
      body: request,
      responseSchema: supplyOrderSchema,
    });
  } catch (error) {
    // These two refusals settle whether the order exists. After any other failure the id is kept.
    if (isServerError(error, 'conflict')) {
      await updateState(context, {unconfirmedOrderId: null, cart: []});
      throw new AppError(
        'store.errors.placedWithOtherCode',
        `Order ${request.id} exists under another pairing code`,
      );
    }
    if (isServerError(error, 'quotaExceeded')) {
      await updateState(context, {unconfirmedOrderId: null});
      throw new AppError(
        'store.errors.tooManyPendingOrders',
        'The data set is at its limit of pending orders',
      );
    }
    throw error;
  }
}

/** Orders the cart. A repeat after any failure, a restart included, never makes a second order. */
export function submitOrder(
  context: ServiceContext,
  input: DeliveryDetails,
): Promise<CheckoutResult> {
  return getRequestQueue(context)(async () => {
    const deliveryDetails = parseWithSchema(deliveryDetailsSchema, input);
    const {cart, unconfirmedOrderId} = await suppliesSetting.read(context);
    if (cart.length === 0) {
      throw new AppError('store.errors.emptyCart', 'The cart has no items');
    }
    await updateState(context, {deliveryDetails});
    await ensurePairingCode(context);

    const id = unconfirmedOrderId ?? createId();
    await updateState(context, {unconfirmedOrderId: id});
    const request = {id, items: cart, ...deliveryDetails};
    const order = await sendOrder(context, request);
    await suppliesSetting.update(context, state => mergeOrders(state, [order]));
    return {order, isEarlierAttempt: !isSameRequest(order, request)};
  });
}

/** Updates the history from the server. A device with no pairing code sends nothing. */
export function refreshOrders(context: ServiceContext): Promise<void> {
  return getRequestQueue(context)(async () => {
    const credential = await readCredential(context);
    const serverOrders = credential
      ? await sendServerRequest(context, credential, {
          method: 'GET',
          path: '/orders',
          responseSchema: orderListSchema,
        })
      : [];
    await suppliesSetting.update(context, state => {
      const orders = state.orders.map(order => ({...order, isTracked: false}));
      return mergeOrders({...state, orders}, serverOrders);
    });
  });
}
