import {
  priceItems,
  type OrderRequest,
  type SupplyOrder,
} from '../../../src/domain/supplies/orders';
import {RequestError} from '../RequestError';
import type {DataSet} from './pairings';

const MAX_PENDING_ORDER_COUNT = 20;

/** A repeated `request.id` returns the stored order unchanged, whatever else the request holds. */
export function createOrder(
  dataSet: DataSet,
  request: OrderRequest,
): Promise<{order: SupplyOrder; isNew: boolean}> {
  return dataSet.write(async writer => {
    const orders = await writer.listOrders();
    const existing = orders.find(({id}) => id === request.id);
    if (existing) {
      return {order: existing, isNew: false};
    }
    const pendingOrders = orders.filter(({status}) => status === 'pending');
    if (pendingOrders.length >= MAX_PENDING_ORDER_COUNT) {
      throw new RequestError(
        'quotaExceeded',
        `The data set already has ${MAX_PENDING_ORDER_COUNT} pending orders`,
      );
    }
    const order: SupplyOrder = {
      ...request,
      ...priceItems(request.items),
      status: 'pending',
      createdAt: new Date().toISOString(),
    };
    if (!(await writer.insertOrder(order))) {
      throw new RequestError(
        'conflict',
        `Order ${request.id} was created with another pairing code`,
      );
    }
    return {order, isNew: true};
  });
}
