import {once} from 'node:events';
import {request as sendHttpRequest} from 'node:http';
import {MAX_PUSH_BODY_BYTES} from '../../src/domain/sync/protocolLimits';
import {setUpTestServer, STORAGE_KINDS} from '../support/testServer';
import {createPairedClient, createRequester} from './support/apiClient';
import {
  buildBackupFile,
  buildCategoryRecord,
  buildCategoryRecords,
  TUESDAY,
  UNKNOWN_CODE,
} from './support/fixtures';

const rateLimits = {createdCodes: 5, wrongCodes: 3};

async function repeatRequest(count: number, sendRequest) {
  const statuses = [];
  for (let index = 0; index < count; index++) {
    statuses.push((await sendRequest(index)).status);
  }
  return statuses;
}

function listBackupsFrom({url}, address: string, code: string) {
  return createRequester(url, code, {'x-forwarded-for': address})(
    'GET',
    '/backups',
  );
}

describe('behind a trusted proxy', () => {
  const server = setUpTestServer({rateLimits, trustedProxies: ['127.0.0.1']});
  let code;
  beforeAll(async () => {
    ({code} = await createPairedClient(server));
  });

  function sendWrongCodes(count: number, address: string) {
    return repeatRequest(count, () =>
      listBackupsFrom(server, address, UNKNOWN_CODE),
    );
  }

  test('limits the codes that one client creates', async () => {
    const request = createRequester(server.url, undefined, {
      'x-forwarded-for': '192.0.2.1',
    });

    expect(await repeatRequest(6, () => request('POST', '/pairings'))).toEqual([
      201, 201, 201, 201, 201, 429,
    ]);
  });

  test('limits the wrong codes that one client sends', async () => {
    expect(await sendWrongCodes(4, '192.0.2.2')).toEqual([401, 401, 401, 429]);
  });

  test('a client past the limit cannot tell a right code from a wrong one', async () => {
    await sendWrongCodes(3, '192.0.2.3');

    const response = await listBackupsFrom(server, '192.0.2.3', code);

    expect(response.status).toBe(429);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  test('a right code does not restore the allowance', async () => {
    await sendWrongCodes(2, '192.0.2.4');
    await listBackupsFrom(server, '192.0.2.4', code);

    expect(await sendWrongCodes(2, '192.0.2.4')).toEqual([401, 429]);
  });

  test('concurrent wrong codes share the allowance', async () => {
    const responses = await Promise.all(
      Array.from({length: 20}, () =>
        listBackupsFrom(server, '192.0.2.5', UNKNOWN_CODE),
      ),
    );

    expect(responses.filter(({status}) => status === 401)).toHaveLength(3);
  });

  test('one client past the limit does not block another', async () => {
    await sendWrongCodes(4, '192.0.2.6');

    expect((await listBackupsFrom(server, '192.0.2.7', code)).status).toBe(200);
  });

  test('addresses that a client prepends to the header are ignored', async () => {
    const statuses = await repeatRequest(4, index =>
      listBackupsFrom(server, `198.51.100.${index}, 192.0.2.8`, UNKNOWN_CODE),
    );

    expect(statuses).toEqual([401, 401, 401, 429]);
  });
});

describe('with no trusted proxy', () => {
  const server = setUpTestServer({rateLimits});

  test('X-Forwarded-For is ignored', async () => {
    const statuses = await repeatRequest(4, index =>
      listBackupsFrom(server, `192.0.2.${index}`, UNKNOWN_CODE),
    );

    expect(statuses).toEqual([401, 401, 401, 429]);
  });
});

describe.each(STORAGE_KINDS)('on %s storage', storage => {
  const server = setUpTestServer({
    storage,
    quotas: {recordBytes: 1_000, backupBytes: 100_000},
  });
  let client;
  beforeEach(async () => {
    client = await createPairedClient(server);
  });

  test('a push past the quota stores nothing', async () => {
    expect((await client.pushRecords(...buildCategoryRecords(10))).error).toBe(
      'quotaExceeded',
    );
    expect((await client.pullRecords()).records).toEqual([]);
  });

  test('a replaced version does not count toward the quota', async () => {
    await client.pushRecords(...buildCategoryRecords(6));

    const edits = buildCategoryRecords(6).map(record => ({
      ...record,
      updatedAt: TUESDAY,
    }));

    expect((await client.pushRecords(...edits)).results).toHaveLength(6);
  });

  test('a backup past the quota is not stored, and sync continues', async () => {
    const statuses = await repeatRequest(2, index =>
      client.request('PUT', `/backups/${index}.json`, buildBackupFile()),
    );

    expect(statuses).toEqual([200, 507]);
    expect(await client.listBackups()).toHaveLength(1);
    expect(
      (await client.pushRecords(buildCategoryRecord())).results,
    ).toMatchObject([{status: 'accepted'}]);
  });

  test('an oversized body is refused before it is sent', async () => {
    const request = sendHttpRequest(`${server.url}/sync/push`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${client.code}`,
        'content-type': 'application/json',
        'content-length': MAX_PUSH_BODY_BYTES + 1,
      },
    });
    request.flushHeaders();

    const [response] = await once(request, 'response');
    request.destroy();

    expect(response.statusCode).toBe(413);
  });
});
