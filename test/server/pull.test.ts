import {MAX_IMAGE_BASE64_LENGTH} from '../../src/domain/limits';
import {setUpTestServer, STORAGE_KINDS} from '../support/testServer';
import {createPairedClient} from './support/apiClient';
import {
  buildAccountRecord,
  buildCategoryRecord,
  buildCategoryRecords,
  buildImageRecord,
  buildTransactionRecord,
  TUESDAY,
} from './support/fixtures';

describe.each(STORAGE_KINDS)('on %s storage', storage => {
  const server = setUpTestServer({storage});
  let client;
  beforeEach(async () => {
    client = await createPairedClient(server);
  });

  /** Pulls in a loop until `pushes` has settled and nothing is left. */
  async function pullDuring(pushes: Promise<unknown>) {
    let isPushing = true;
    const completion = pushes.finally(() => (isPushing = false));
    const records = [];
    for (let since = null, isComplete = false; !isComplete;) {
      const wasPushing = isPushing;
      const page = await client.pullRecords(since);
      records.push(...page.records);
      since = page.cursor;
      isComplete = !wasPushing && !page.hasMore;
    }
    await completion;
    return records;
  }

  test('an empty data set has cursor 0', async () => {
    expect(await client.pullRecords()).toEqual({
      records: [],
      cursor: 0,
      hasMore: false,
    });
  });

  test('returns a change that was made long before the last pull', async () => {
    const {cursor} = await client.pushRecords(buildAccountRecord());
    const offlineEdit = buildCategoryRecord({
      updatedAt: '2020-01-01T00:00:00.000Z',
    });
    const push = await client.pushRecords(offlineEdit);

    expect(await client.pullRecords(cursor)).toEqual({
      records: [offlineEdit],
      cursor: push.cursor,
      hasMore: false,
    });
  });

  test('returns a record that changed again after the others', async () => {
    const edit = buildAccountRecord({updatedAt: TUESDAY});
    await client.pushRecords(buildAccountRecord(), buildCategoryRecord());
    await client.pushRecords(edit);

    expect((await client.pullRecords()).records).toEqual([
      buildCategoryRecord(),
      edit,
    ]);
  });

  test('a page holds at most 2,000 records', async () => {
    await client.pushRecords(...buildCategoryRecords(2000));
    await client.pushRecords(buildAccountRecord());

    const pages = await client.pullPages();

    expect(pages.map(({records}) => records.length)).toEqual([2000, 1]);
  });

  test('a page holds at most 8 MiB', async () => {
    const pngBase64 = 'iVBORw0KGg'.padEnd(MAX_IMAGE_BASE64_LENGTH, 'A');
    await client.pushRecords(
      ...['a', 'b', 'c'].map(id => buildImageRecord({id, pngBase64})),
    );

    const pages = await client.pullPages();

    expect(pages.map(({records}) => records.map(({id}) => id))).toEqual([
      ['a', 'b'],
      ['c'],
    ]);
  });

  test('refuses a cursor that the data set did not issue', async () => {
    await client.pushRecords(buildAccountRecord());

    expect(await client.pullRecords(5)).toMatchObject({error: 'cursorAhead'});
  });

  test('refuses a time as the cursor', async () => {
    expect(await client.pullRecords(TUESDAY)).toEqual({
      error: 'invalidRequest',
      message: expect.stringContaining('since'),
    });
  });

  test('concurrent pushes never make a pull skip a record', async () => {
    // Batches of very different sizes finish out of order unless writers are serialized.
    const batches = Array.from({length: 40}, (_, index) =>
      buildCategoryRecords(index % 4 === 0 ? 300 : 1, `batch-${index}`),
    );

    const pulledRecords = await pullDuring(
      Promise.all(batches.map(batch => client.pushRecords(...batch))),
    );

    expect(pulledRecords.map(({id}) => id).sort()).toEqual(
      batches
        .flat()
        .map(({id}) => id)
        .sort(),
    );
  });

  test('a pull never mixes a transaction with the splits of another version', async () => {
    async function pushVersions() {
      for (let amount = 1; amount <= 100; amount++) {
        await client.pushRecords(
          buildTransactionRecord({
            updatedAt: new Date(amount).toISOString(),
            amount,
            splits: [{id: 's', categoryId: 'c', amount}],
          }),
        );
      }
    }

    const records = await pullDuring(pushVersions());

    expect(records.at(-1).amount).toBe(100);
    expect(records.map(({splits}) => splits[0].amount)).toEqual(
      records.map(({amount}) => amount),
    );
  });
});
