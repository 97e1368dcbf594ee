import {setUpTestServer} from '../support/testServer';
import {createPairedClient} from './support/apiClient';
import {spawnCommand} from './support/commands';
import {buildOrderRequest} from './support/fixtures';

const server = setUpTestServer({storage: 'postgres'});

function runOrdersCommand(...commandArguments: string[]) {
  return spawnCommand(
    'manageOrders.ts',
    {DATABASE_URL: server.databaseUrl},
    ...commandArguments,
  ).exit;
}

async function createOrder(id: string) {
  const client = await createPairedClient(server);
  await client.request('POST', '/orders', buildOrderRequest({id}));
  return {getStatus: async () => (await client.listOrders())[0].status};
}

test('list prints what an invoice needs', async () => {
  await createOrder('aaaaaaaa-1');

  const {output} = await runOrdersCommand('list');

  expect(output).toContain('AAAAAAAA  pending  59.97');
  expect(output).toContain('email: office@example.com');
  expect(output).toContain('100 Example Street, Springfield, IL 62701');
  expect(output).toContain('2 x paper-business-3 at 18.99');
});

test('paid marks the order with the given id', async () => {
  const order = await createOrder('bbbbbbbb-1');

  await runOrdersCommand('paid', 'bbbbbbbb-1');

  expect(await order.getStatus()).toBe('paid');
});

test('failed marks the order with the number that the app shows', async () => {
  const order = await createOrder('cccccccc-1');

  await runOrdersCommand('failed', 'CCCCCCCC');

  expect(await order.getStatus()).toBe('failed');
});

test('refuses a number that two orders share', async () => {
  await createOrder('dddddddd-1');
  await createOrder('dddddddd-2');

  expect(await runOrdersCommand('paid', 'DDDDDDDD')).toEqual({
    status: 1,
    output: '2 orders have the number DDDDDDDD; give the full id\n',
  });
});

test('refuses an unknown id', async () => {
  expect(await runOrdersCommand('paid', 'absent')).toEqual({
    status: 1,
    output: 'No order has the id or number absent\n',
  });
});

test('prints the usage for an unknown action', async () => {
  expect(await runOrdersCommand('refund')).toEqual({
    status: 1,
    output: 'Usage: npm run orders -- list | paid ID | failed ID\n',
  });
});
