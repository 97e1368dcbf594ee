import {saveTransaction} from '../../../src/services/transactions';
import {
  buildCsv,
  buildOfx,
  importText,
  listEntries,
  readFixture,
  reviewOutcomes,
  reviewText,
} from '../../support/importing';
import {createTestLedger} from '../../support/ledger';

let ledger;

beforeEach(async () => {
  ledger = await createTestLedger();
});

function buildPurchase({id, day = 10, amount = '-5.00', name = 'Coffee'}) {
  return `<DTPOSTED>202701${day}<TRNAMT>${amount}<FITID>${id}<NAME>${name}`;
}

test('keeps two equal purchases of one day as two, and adds neither again', async () => {
  const text = buildCsv('1/10/27,Coffee,-5.00', '1/10/27,Coffee,-5.00');

  await importText(ledger, text);
  await importText(ledger, text);

  expect(await listEntries(ledger)).toHaveLength(2);
});

test('adds only the later purchase from an overlapping file', async () => {
  await importText(ledger, buildCsv('1/10/27,Coffee,-5.00'));

  const text = buildCsv(
    '1/10/27,Coffee,-5.00',
    '1/10/27,Coffee,-5.00',
    '1/11/27,Coffee,-5.00',
  );

  expect(await reviewOutcomes(ledger, text)).toEqual([
    'duplicate',
    'new',
    'new',
  ]);
});

test('recognizes a row after the user has edited its entry', async () => {
  const text = buildCsv('1/10/27,POS 4410,-5.00');
  await importText(ledger, text);
  const [entry] = await listEntries(ledger);

  await saveTransaction(ledger.context, {
    ...entry,
    payee: 'Coffee',
    date: '2026-12-01',
  });

  expect(await reviewOutcomes(ledger, text)).toEqual(['duplicate']);
});

test('recognizes a bank id whose date and description changed', async () => {
  await importText(ledger, buildOfx(buildPurchase({id: 'A1'})));

  const text = buildOfx(
    buildPurchase({id: 'A1', day: 12, name: 'COFFEE HOUSE'}),
  );

  expect(await reviewOutcomes(ledger, text)).toEqual(['duplicate']);
});

test.each([
  ['an id reused for another amount', {id: 'A1'}, {id: 'A1', amount: '-6.00'}],
  ['an id reused in a later week', {id: 'A1'}, {id: 'A1', day: 20}],
  ['an id that counts from 1 in each file', {id: '1'}, {id: '1', day: 11}],
  ['no id and another payee', {id: 'A1'}, {id: '', name: 'Bakery'}],
])('adds a transaction with %s', async (_case, first, second) => {
  await importText(ledger, buildOfx(buildPurchase(first)));

  expect(await reviewOutcomes(ledger, buildOfx(buildPurchase(second)))).toEqual(
    ['new'],
  );
});

test('adds every transaction of a file that repeats one id', async () => {
  const purchase = buildPurchase({id: 'A1'});
  await importText(ledger, buildOfx(purchase));

  expect(await reviewOutcomes(ledger, buildOfx(purchase, purchase))).toEqual([
    'duplicate',
    'new',
  ]);
});

test('adds an equal purchase with a new id, and marks it as a possible duplicate', async () => {
  await importText(ledger, buildOfx(buildPurchase({id: 'A1'})));

  const {plan} = await reviewText(ledger, buildOfx(buildPurchase({id: 'A2'})));

  expect(plan.rows).toMatchObject([
    {outcome: 'new', isPossibleDuplicate: true},
  ]);
});

test('adds nothing when the bank regenerates its ids for each download', async () => {
  const buildDownload = prefix =>
    buildOfx(
      ...[10, 11, 12].map(day => buildPurchase({id: prefix + day, day})),
    );
  await importText(ledger, buildDownload('A'));

  expect(await reviewOutcomes(ledger, buildDownload('B'))).toEqual([
    'duplicate',
    'duplicate',
    'duplicate',
  ]);
});

test('adds nothing when the same statement comes in another format', async () => {
  await importText(ledger, readFixture('statement.qfx'));

  expect(
    await importText(ledger, readFixture('summary-above-table.csv')),
  ).toMatchObject({
    addedCount: 0,
    matchedCount: 0,
  });
});

test('adds an equal purchase from the next period in another format', async () => {
  await importText(ledger, buildOfx(buildPurchase({id: 'A1', day: 31})));

  expect(
    await reviewOutcomes(ledger, buildCsv('2027-02-01,Coffee,-5.00')),
  ).toEqual(['new']);
});
