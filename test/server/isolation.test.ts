import {setUpTestServer, STORAGE_KINDS} from '../support/testServer';
import {createPairedClient} from './support/apiClient';
import {
  buildBackupFile,
  buildOrderRequest,
  buildRecordOfEachType,
  TUESDAY,
} from './support/fixtures';

describe.each(STORAGE_KINDS)('on %s storage, another code', storage => {
  const server = setUpTestServer({storage});
  let owner, other, backup, order;
  beforeEach(async () => {
    owner = await createPairedClient(server);
    other = await createPairedClient(server);
    await owner.pushRecords(...buildRecordOfEachType());
    backup = (await owner.request('PUT', '/backups/a.json', buildBackupFile()))
      .body;
    order = (await owner.request('POST', '/orders', buildOrderRequest())).body;
  });

  async function expectOwnerDataUnchanged() {
    expect((await owner.pullRecords()).records).toEqual(
      buildRecordOfEachType(),
    );
    expect(await owner.listBackups()).toEqual([backup]);
    expect(await owner.listOrders()).toEqual([order]);
  }

  test('lists none of the records, backups and orders', async () => {
    expect((await other.pullRecords()).records).toEqual([]);
    expect(await other.listBackups()).toEqual([]);
    expect(await other.listOrders()).toEqual([]);
  });

  test('keeps separate records under the same ids', async () => {
    const records = buildRecordOfEachType().map(record => ({
      ...record,
      updatedAt: TUESDAY,
      deleted: true,
      ...('splits' in record && {splits: []}),
    }));

    await other.pushRecords(...records);

    expect((await other.pullRecords()).records).toEqual(records);
    await expectOwnerDataUnchanged();
  });

  test('cannot download a backup by its id', async () => {
    expect((await other.request('GET', `/backups/${backup.id}`)).status).toBe(
      404,
    );
  });

  test('cannot delete a backup by its id', async () => {
    await other.request('DELETE', `/backups/${backup.id}`);

    await expectOwnerDataUnchanged();
  });

  test('keeps a separate backup under the same name', async () => {
    const response = await other.request(
      'PUT',
      '/backups/a.json',
      buildBackupFile({accounts: []}),
    );

    expect(response.status).toBe(200);
    await expectOwnerDataUnchanged();
  });

  test('cannot read or replace an order by its id', async () => {
    const response = await other.request(
      'POST',
      '/orders',
      buildOrderRequest({id: order.id}),
    );

    expect(response.body).toEqual({
      error: 'conflict',
      message: expect.any(String),
    });
    await expectOwnerDataUnchanged();
  });

  test('erases only its own data set', async () => {
    await other.request('DELETE', '/pairings');

    await expectOwnerDataUnchanged();
  });
});
