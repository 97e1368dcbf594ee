import {queryDatabase} from '../../dev/server/temporaryDatabase';
import {startTestServer, type TestServer} from '../support/testServer';
import {createPairedClient} from './support/apiClient';
import {
  buildAccountRecord,
  buildBackupFile,
  buildCategoryRecords,
  buildImageRecord,
  buildOrderRequest,
  buildRecordOfEachType,
  buildTransactionRecord,
  TUESDAY,
} from './support/fixtures';

let server: TestServer;
let client;
beforeEach(async () => {
  server = await startTestServer({storage: 'postgres'});
  client = await createPairedClient(server);
  await client.pushRecords(...buildRecordOfEachType());
  await client.request('PUT', '/backups/a.json', buildBackupFile());
});
afterEach(() => server?.close());

function runQuery(sql: string) {
  return queryDatabase(server.databaseUrl, sql);
}

/** Returns the rows as text, by table name, of each table that has any. */
async function dumpTables() {
  const dump = {};
  for (const {tablename} of await runQuery(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  )) {
    const rows = await runQuery(
      `SELECT row_values::text FROM ${tablename} row_values`,
    );
    if (rows.length > 0) {
      dump[tablename] = rows.map(row => row.row_values).join('\n');
    }
  }
  return dump;
}

test('the tables hold no readable code, account number, image or backup', async () => {
  const {code: rotatedCode} = (await client.request('POST', '/pairings/rotate'))
    .body;
  const codes = [client.code, rotatedCode].flatMap(code => [
    code,
    code.replace(/-/g, ''),
  ]);
  const {pngBase64} = buildImageRecord();
  const secrets = [
    ...codes,
    buildAccountRecord().accountNo,
    pngBase64,
    'schemaVersion',
  ];

  const dump = Object.values(await dumpTables()).join('\n');

  expect(dump).toContain('City Water');
  for (const secret of secrets) {
    expect(dump).not.toContain(secret);
    expect(dump).not.toContain(Buffer.from(secret).toString('hex'));
    expect(dump).not.toContain(Buffer.from(secret).toString('base64'));
  }
  const gzipHeader = '\\x1f8b08';
  expect(dump).not.toContain(gzipHeader);
});

test('splits are rows of their own table', async () => {
  expect(
    await runQuery(
      'SELECT transaction_id, id, amount::int FROM splits ORDER BY split_index',
    ),
  ).toEqual([
    {transaction_id: 'transaction-1', id: 'split-2', amount: 6_000},
    {transaction_id: 'transaction-1', id: 'split-1', amount: 4_000},
  ]);
});

test('erasing removes every row except the orders', async () => {
  await client.request('POST', '/orders', buildOrderRequest());

  await client.request('DELETE', '/pairings');

  expect(Object.keys(await dumpTables()).sort()).toEqual([
    'migrations',
    'orders',
  ]);
});

test('a push that fails at its last table changes nothing', async () => {
  const pageBefore = await client.pullRecords();
  await runQuery('ALTER TABLE splits ADD CHECK (amount <> 700)');

  const response = await client.pushRecords(
    buildAccountRecord({updatedAt: TUESDAY}),
    buildTransactionRecord({
      updatedAt: TUESDAY,
      amount: 700,
      splits: [{id: 's', categoryId: 'c', amount: 700}],
    }),
  );

  expect(response).toEqual({
    error: 'internalError',
    message: 'Internal server error',
  });
  expect(await client.pullRecords()).toEqual(pageBefore);
});

test('keeps serving after PostgreSQL closes its connections', async () => {
  await runQuery(
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
     WHERE datname = current_database() AND pid <> pg_backend_pid()`,
  );

  expect((await client.pullRecords()).records).toEqual(buildRecordOfEachType());
});

test('a cursor lost in a database restore is refused, even after later pushes', async () => {
  // The other tables refer to data_sets, so it is restored first.
  const tables = [
    ...new Set(['data_sets', ...Object.keys(await dumpTables())]),
  ];
  await runQuery(
    tables
      .map(table => `CREATE TABLE saved_${table} AS TABLE ${table}`)
      .join(';'),
  );
  const lostPush = await client.pushRecords(...buildCategoryRecords(2, 'lost'));
  await runQuery(
    [
      'TRUNCATE data_sets, migrations CASCADE',
      ...tables.map(
        table =>
          `INSERT INTO ${table} OVERRIDING SYSTEM VALUE TABLE saved_${table}`,
      ),
    ].join(';'),
  );

  await client.pushRecords(...buildCategoryRecords(5, 'later'));

  expect(await client.pullRecords(lostPush.cursor)).toMatchObject({
    error: 'cursorAhead',
  });
});
