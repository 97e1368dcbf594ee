import type {Pool} from 'pg';
import type {
  OrderStatus,
  SupplyOrder,
} from '../../../../src/domain/supplies/orders';
import type {DataSetConnection} from './connection';

const SELECT_ORDERS = `
  SELECT id, created_at AS "createdAt", status, items,
    total_cents AS "totalCents", email, shipping_address AS "shippingAddress"
  FROM orders`;

export async function listOrders({
  client,
  dataSetId,
}: DataSetConnection): Promise<SupplyOrder[]> {
  const {rows} = await client.query<SupplyOrder>(
    `${SELECT_ORDERS} WHERE data_set_id = $1 ORDER BY created_at DESC`,
    [dataSetId],
  );
  return rows;
}

export async function insertOrder(
  {client, dataSetId}: DataSetConnection,
  order: SupplyOrder,
): Promise<boolean> {
  const {rowCount} = await client.query(
    `INSERT INTO orders
       (id, data_set_id, created_at, status, items, total_cents, email, shipping_address)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (id) DO NOTHING`,
    [
      order.id,
      dataSetId,
      order.createdAt,
      order.status,
      JSON.stringify(order.items),
      order.totalCents,
      order.email,
      JSON.stringify(order.shippingAddress),
    ],
  );
  return rowCount === 1;
}

/** Returns the orders of every data set, oldest first, for the operator. */
export async function listAllOrders(pool: Pool): Promise<SupplyOrder[]> {
  const {rows} = await pool.query<SupplyOrder>(
    `${SELECT_ORDERS} ORDER BY created_at`,
  );
  return rows;
}

export async function updateOrderStatus(
  pool: Pool,
  id: string,
  status: OrderStatus,
): Promise<void> {
  await pool.query('UPDATE orders SET status = $2 WHERE id = $1', [id, status]);
}
