import fc from 'fast-check';
import {MAX_AMOUNT} from '../../src/domain/limits';
import {sanitizeText} from '../../src/domain/schemas/fieldSchemas';
import {setUpTestServer, STORAGE_KINDS} from '../support/testServer';
import {createPairedClient} from './support/apiClient';
import {
  buildAccountRecord,
  buildCategoryRecord,
  buildCategoryRecords,
  buildRecordOfEachType,
  buildTransactionRecord,
  MONDAY,
  TUESDAY,
} from './support/fixtures';

function getStatuses({results}) {
  return results.map(({status}) => status);
}

describe.each(STORAGE_KINDS)('on %s storage', storage => {
  const server = setUpTestServer({storage});
  let client;
  beforeEach(async () => {
    client = await createPairedClient(server);
  });

  test('a record of each type is pulled as it was pushed', async () => {
    await client.pushRecords(...buildRecordOfEachType());

    expect((await client.pullRecords()).records).toEqual(
      buildRecordOfEachType(),
    );
  });

  test('answers with each result and the cursor before and after', async () => {
    const {cursor} = await client.pushRecords(buildAccountRecord());

    expect(await client.pushRecords(buildCategoryRecord())).toEqual({
      results: [{type: 'category', id: 'category-1', status: 'accepted'}],
      previousCursor: cursor,
      cursor: (await client.pullRecords()).cursor,
    });
  });

  test('a repeated push is accepted and leaves the cursor', async () => {
    const {cursor} = await client.pushRecords(...buildRecordOfEachType());

    const response = await client.pushRecords(...buildRecordOfEachType());

    expect(getStatuses(response)).toEqual(Array(6).fill('accepted'));
    expect(response).toMatchObject({previousCursor: cursor, cursor});
  });

  test('a newer version replaces the record and all of its splits', async () => {
    await client.pushRecords(buildTransactionRecord());
    const newer = buildTransactionRecord({
      updatedAt: TUESDAY,
      amount: 700,
      splits: [{id: 'split-3', categoryId: 'category-3', amount: 700}],
    });

    await client.pushRecords(newer);

    expect((await client.pullRecords()).records).toEqual([newer]);
  });

  test('an older version is superseded', async () => {
    const deletion = buildCategoryRecord({updatedAt: TUESDAY, deleted: true});
    await client.pushRecords(deletion);

    expect(
      getStatuses(await client.pushRecords(buildCategoryRecord())),
    ).toEqual(['superseded']);
    expect((await client.pullRecords()).records).toEqual([deletion]);
  });

  test('a printed check supersedes a newer unprinted edit', async () => {
    await client.pushRecords(
      buildTransactionRecord({state: 'printed', printedAt: MONDAY}),
    );

    const response = await client.pushRecords(
      buildTransactionRecord({updatedAt: TUESDAY}),
    );

    expect(getStatuses(response)).toEqual(['superseded']);
  });

  test('of two versions in one push, only the winner is accepted', async () => {
    const response = await client.pushRecords(
      buildCategoryRecord(),
      buildCategoryRecord({updatedAt: TUESDAY}),
    );

    expect(getStatuses(response)).toEqual(['superseded', 'accepted']);
  });

  test('an invalid record is rejected with its field and blocks no other', async () => {
    const response = await client.pushRecords(
      buildTransactionRecord({amount: 9_999}),
      buildCategoryRecord({type: 'constructor'}),
      buildCategoryRecord(),
    );

    expect(getStatuses(response)).toEqual(['rejected', 'rejected', 'accepted']);
    expect(response.results[0].reason).toContain(
      'splits (validation.splitSum)',
    );
    expect((await client.pullRecords()).records).toEqual([
      buildCategoryRecord(),
    ]);
  });

  test.each([
    ['truncated JSON', '{"records": [', /JSON/],
    ['no records', {}, /records/],
    ['a record with no id', {records: [{type: 'account'}]}, /0\.id/],
    ['a null record', {records: [null]}, /0/],
  ])('refuses a body with %s', async (_name, body, message) => {
    const response = await client.request('POST', '/sync/push', body);

    expect(response.status).toBe(400);
    expect(response.body.message).toMatch(message);
  });

  test('refuses more than 2,000 records', async () => {
    expect(await client.pushRecords(...buildCategoryRecords(2001))).toEqual({
      error: 'bodyTooLarge',
      message: 'records has 2001 elements; the limit is 2000',
    });
  });

  test('any valid amount, date, instant and text survives storage', async () => {
    const instant = fc
      .date({
        min: new Date('1000-01-01'),
        max: new Date('2999-12-31'),
        noInvalidDate: true,
      })
      .map(date => date.toISOString());
    const text = fc
      .oneof(
        fc.string({unit: 'binary'}),
        fc.string(),
        fc.constant(`'); DROP TABLE splits; --\\u0000`),
      )
      .map(sanitizeText);
    const fields = fc.record({
      amount: fc.integer({min: 1, max: MAX_AMOUNT}),
      date: fc
        .date({
          min: new Date('1900-01-01'),
          max: new Date('2199-12-31'),
          noInvalidDate: true,
        })
        .map(date => date.toISOString().slice(0, 10)),
      updatedAt: instant,
      createdAt: instant,
      payee: text,
      payeeAddress: fc.array(text.filter(Boolean), {maxLength: 5}),
    });

    await fc.assert(
      fc.asyncProperty(fields, async overrides => {
        const record = buildTransactionRecord({
          ...overrides,
          id: crypto.randomUUID(),
          splits: [{id: 's', categoryId: 'c', amount: overrides.amount}],
        });
        const {previousCursor} = await client.pushRecords(record);

        expect((await client.pullRecords(previousCursor)).records).toEqual([
          record,
        ]);
      }),
    );
  });
});
