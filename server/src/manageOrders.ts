import type {Pool} from 'pg';
import {formatAmount} from '../../src/domain/money';
import {
  formatAddressLines,
  formatOrderNumber,
  type OrderStatus,
  type SupplyOrder,
} from '../../src/domain/supplies/orders';
import {readConfiguration} from './configuration';
import {runCommand} from './runCommand';
import {openPool} from './storage/postgres/connection';
import {
  listAllOrders,
  updateOrderStatus,
} from './storage/postgres/orderQueries';

const USAGE = 'Usage: npm run orders -- list | paid ID | failed ID';

function formatOrder(order: SupplyOrder): string {
  const {id, status, createdAt, totalCents} = order;
  return [
    `${formatOrderNumber(id)}  ${status}  ${formatAmount(totalCents)}  ${createdAt}`,
    `id: ${id}`,
    `email: ${order.email}`,
    `ship to: ${formatAddressLines(order.shippingAddress).join(', ')}`,
    ...order.items.map(
      ({sku, qty, unitCents}) =>
        `${qty} x ${sku} at ${formatAmount(unitCents)}`,
    ),
  ].join('\n  ');
}

/** `reference` is an order's full id, or the number that the app shows. */
function findOrder(orders: SupplyOrder[], reference: string): SupplyOrder {
  const exactMatch = orders.find(({id}) => id === reference);
  const matches = exactMatch
    ? [exactMatch]
    : orders.filter(
        ({id}) => formatOrderNumber(id) === reference.toUpperCase(),
      );
  const [order] = matches;
  if (!order) {
    throw new Error(`No order has the id or number ${reference}`);
  }
  if (matches.length > 1) {
    throw new Error(
      `${matches.length} orders have the number ${reference}; give the full id`,
    );
  }
  return order;
}

async function printOrders(pool: Pool): Promise<void> {
  const orders = await listAllOrders(pool);
  console.log(orders.map(formatOrder).join('\n\n') || 'No orders');
}

async function markOrder(
  pool: Pool,
  reference: string,
  status: OrderStatus,
): Promise<void> {
  const order = findOrder(await listAllOrders(pool), reference);
  await updateOrderStatus(pool, order.id, status);
  console.log(formatOrder({...order, status}));
}

function parseArguments([action, reference, ...extra]: string[]): (
  pool: Pool,
) => Promise<void> {
  if (action === 'list' && !reference) {
    return printOrders;
  }
  if (
    (action === 'paid' || action === 'failed') &&
    reference &&
    !extra.length
  ) {
    return pool => markOrder(pool, reference, action);
  }
  throw new Error(USAGE);
}

async function manageOrders(): Promise<void> {
  const runAction = parseArguments(process.argv.slice(2));
  const {databaseUrl} = readConfiguration(process.env);
  const pool = await openPool(databaseUrl, {info() {}, warn: console.error});
  await runAction(pool);
  await pool.end();
}

runCommand(manageOrders);
