import {once} from 'node:events';
import {request as sendHttpRequest} from 'node:http';
import {
  createTemporaryDatabase,
  queryDatabase,
} from '../../dev/server/temporaryDatabase';
import {
  createClient,
  createPairedClient,
  createRequester,
} from './support/apiClient';
import {spawnCommand, spawnServer} from './support/commands';
import {buildAccountRecord, buildRecordOfEachType} from './support/fixtures';

let database;
let servers = [];
beforeEach(async () => {
  database = await createTemporaryDatabase();
});
afterEach(async () => {
  await Promise.all(servers.map(server => server.stop()));
  servers = [];
  await database?.drop();
});

async function startServer(environment = {}) {
  const server = await spawnServer(database.url, environment);
  servers.push(server);
  return server;
}

test('names DATABASE_URL when it is missing', async () => {
  expect(await spawnCommand('main.ts', {}).exit).toEqual({
    status: 1,
    output: expect.stringMatching(
      /^DATABASE_URL must be the address of a PostgreSQL database/,
    ),
  });
});

test('names an invalid setting', async () => {
  const environment = {DATABASE_URL: database.url, PORT: 'http'};

  expect(await spawnCommand('main.ts', environment).exit).toEqual({
    status: 1,
    output: '"PORT" must be a number\n',
  });
});

test('names the cause when the database does not exist', async () => {
  const url = new URL(database.url);
  url.pathname += '_absent';

  expect(await spawnCommand('main.ts', {DATABASE_URL: url.href}).exit).toEqual({
    status: 1,
    output: expect.stringMatching(
      /^Cannot connect to PostgreSQL at DATABASE_URL: .*_absent/,
    ),
  });
});

test('two instances that start together share the data', async () => {
  const [first, second] = await Promise.all([startServer(), startServer()]);
  const client = await createPairedClient(first);

  await client.pushRecords(buildAccountRecord());

  const {records} = await createClient(second.url, client.code).pullRecords();
  expect(records).toEqual([buildAccountRecord()]);
});

test('dates do not depend on the time zone or date style', async () => {
  const name = new URL(database.url).pathname.slice(1);
  await queryDatabase(
    database.url,
    `ALTER DATABASE ${name} SET TimeZone = 'Pacific/Honolulu';
     ALTER DATABASE ${name} SET DateStyle = 'SQL, DMY'`,
  );
  const client = await createPairedClient(
    await startServer({TZ: 'Pacific/Auckland'}),
  );

  await client.pushRecords(...buildRecordOfEachType());

  expect((await client.pullRecords()).records).toEqual(buildRecordOfEachType());
});

test('SIGTERM lets a request in progress finish', async () => {
  const server = await startServer();
  const {code} = await createPairedClient(server);
  const request = sendHttpRequest(`${server.url}/sync/push`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${code}`,
      'content-type': 'application/json',
    },
  });
  request.flushHeaders();
  await server.waitForOutput(/\/sync\/push/);

  const exit = server.stop();
  await server.waitForOutput(/SIGTERM received/);
  request.end(JSON.stringify({records: [buildAccountRecord()]}));

  const [response] = await once(request, 'response');
  response.resume();
  expect(response.statusCode).toBe(200);
  expect(response.headers.connection).toBe('close');
  expect((await exit).status).toBe(0);
});

test('the log holds no code or record value, after a failure either', async () => {
  const server = await startServer();
  const client = await createPairedClient(server);
  await queryDatabase(
    database.url,
    'ALTER TABLE transactions ADD CHECK (false)',
  );
  await client.pushRecords(...buildRecordOfEachType());
  await createRequester(server.url)(
    'GET',
    `/${client.code}?code=${client.code}`,
  );

  const {output} = await server.stop();

  expect(output).toContain('request failed');
  for (const secret of [client.code, 'City Water', '9876543210']) {
    expect(output).not.toContain(secret);
  }
});
