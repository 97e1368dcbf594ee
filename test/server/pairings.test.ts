import {setUpTestServer, STORAGE_KINDS} from '../support/testServer';
import {
  createClient,
  createPairedClient,
  createRequester,
} from './support/apiClient';
import {
  buildAccountRecord,
  buildBackupFile,
  UNKNOWN_CODE,
} from './support/fixtures';

describe.each(STORAGE_KINDS)('on %s storage', storage => {
  const server = setUpTestServer({storage});

  async function getAccessStatus(code: string) {
    return (await createRequester(server.url, code)('GET', '/backups')).status;
  }

  async function rotateCode(client, retryToken?: string) {
    return client.request('POST', '/pairings/rotate', {retryToken});
  }

  test('health needs no code', async () => {
    const response = await createRequester(server.url)('GET', '/health');

    expect(response).toMatchObject({status: 200, body: {status: 'ok'}});
  });

  test('creates a code of 20 base-32 symbols', async () => {
    const response = await createRequester(server.url)('POST', '/pairings');

    expect(response.status).toBe(201);
    expect(response.body.code).toMatch(/^(\w{4}-){4}\w{4}$/);
  });

  test('accepts a code in any case and grouping', async () => {
    const {code} = await createPairedClient(server);

    expect(await getAccessStatus(code.toLowerCase().replace(/-/g, ' '))).toBe(
      200,
    );
  });

  test.each([
    ['POST', '/pairings/rotate'],
    ['DELETE', '/pairings'],
    ['POST', '/sync/push'],
    ['POST', '/sync/pull'],
    ['PUT', '/backups/a.json'],
    ['GET', '/backups'],
    ['GET', '/backups/a'],
    ['DELETE', '/backups/a'],
    ['POST', '/orders'],
    ['GET', '/orders'],
  ])('%s %s refuses an absent or unknown code', async (method, path) => {
    for (const code of [undefined, UNKNOWN_CODE]) {
      expect(
        await createRequester(server.url, code)(method, path),
      ).toMatchObject({
        status: 401,
        body: {error: 'codeNotAccepted'},
      });
    }
  });

  test('rotation revokes the old code at once', async () => {
    const client = await createPairedClient(server);

    await rotateCode(client, 'token');

    expect(await getAccessStatus(client.code)).toBe(401);
  });

  test('the rotated code opens the same records and backups', async () => {
    const client = await createPairedClient(server);
    await client.pushRecords(buildAccountRecord());
    const backup = await client.request(
      'PUT',
      '/backups/a.json',
      buildBackupFile(),
    );

    const rotated = createClient(
      server.url,
      (await rotateCode(client)).body.code,
    );

    expect((await rotated.pullRecords()).records).toEqual([
      buildAccountRecord(),
    ]);
    const file = await rotated.request('GET', `/backups/${backup.body.id}`);
    expect(file.bytes.toString()).toBe(buildBackupFile());
  });

  test('a repeated rotation returns the same code', async () => {
    const client = await createPairedClient(server);
    const {code} = (await rotateCode(client, 'token')).body;

    expect((await rotateCode(client, 'token')).body).toEqual({code});
    expect(await getAccessStatus(code)).toBe(200);
  });

  test('concurrent repeats of a rotation all return the same code', async () => {
    const client = await createPairedClient(server);

    const responses = await Promise.all(
      Array.from({length: 8}, () => rotateCode(client, 'token')),
    );

    expect(responses.map(({status}) => status)).toEqual(Array(8).fill(200));
    expect(new Set(responses.map(({body}) => body.code)).size).toBe(1);
  });

  test('the old code cannot rotate with another retry token', async () => {
    const client = await createPairedClient(server);
    await rotateCode(client, 'token');

    expect((await rotateCode(client, 'other')).status).toBe(401);
  });

  test('erasing revokes the code', async () => {
    const client = await createPairedClient(server);

    expect((await client.request('DELETE', '/pairings')).status).toBe(204);
    expect(await getAccessStatus(client.code)).toBe(401);
  });
});
