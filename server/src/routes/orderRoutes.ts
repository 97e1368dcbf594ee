import type {FastifyInstance} from 'fastify';
import {orderRequestSchema} from '../../../src/domain/supplies/orderSchema';
import {parseWithSchema} from '../../../src/domain/validation';
import {createOrder} from '../services/orders';

export async function registerOrderRoutes(app: FastifyInstance): Promise<void> {
  app.post('/orders', async ({dataSet, body}, reply) => {
    const request = parseWithSchema(orderRequestSchema, body);
    const {order, isNew} = await createOrder(dataSet, request);
    return reply.status(isNew ? 201 : 200).send(order);
  });

  app.get('/orders', async ({dataSet}) =>
    dataSet.read(reader => reader.listOrders()),
  );
}
