import {isWaitingToPrint} from '../../../src/domain/transactionRules';
import {listCategories} from '../../../src/services/categories';
import {applyImport} from '../../../src/services/importing/applyImport';
import {saveLayoutSettings} from '../../../src/services/importing/importFiles';
import {saveTransaction} from '../../../src/services/transactions';
import {
  buildCsv,
  buildQif,
  importText,
  listEntries,
  readFixture,
  reviewText,
} from '../../support/importing';
import {
  buildCheck,
  buildWithdrawal,
  createTestLedger,
  getBalance,
  getDefaultCategoryId,
} from '../../support/ledger';

let ledger;
let context;
let accountId;

beforeEach(async () => {
  ledger = await createTestLedger();
  ({context, accountId} = ledger);
});

test('writes nothing during the review', async () => {
  await reviewText(ledger, readFixture('register.qif'));

  expect(await listEntries(ledger)).toEqual([]);
});

test('adds the net amount to the balance', async () => {
  const {netAmount} = await importText(ledger, readFixture('statement.qfx'));

  expect(netAmount).toBe(88_403);
  expect(await getBalance(context, accountId)).toBe(88_403);
});

test('never queues an imported check for printing', async () => {
  await importText(ledger, readFixture('register.qif'));

  const check = (await listEntries(ledger))[2];
  expect(check).toMatchObject({
    kind: 'check',
    checkNo: 1042,
    state: 'recorded',
  });
  expect(isWaitingToPrint(check)).toBe(false);
});

test('skips imported numbers when the next check is written', async () => {
  await importText(ledger, buildCsv('1/4/27,CHECK,-5,1001'));

  expect(
    (await saveTransaction(context, buildCheck({accountId}))).checkNo,
  ).toBe(1002);
});

test('uses an existing category of the same name', async () => {
  await importText(ledger, buildQif('D1/4/27|T-5|L groceries'));

  expect((await listEntries(ledger))[0].splits).toMatchObject([
    {categoryId: getDefaultCategoryId('Groceries')},
  ]);
});

test('creates a missing category once', async () => {
  await importText(ledger, buildQif('D1/4/27|T5|LTips', 'D1/5/27|T6|LTIPS'));

  const categories = await listCategories(context);
  expect(categories.filter(({name}) => /tips/i.test(name))).toMatchObject([
    {name: 'Tips', kind: 'income'},
  ]);
});

test('keeps the number of a deposit in its memo', async () => {
  await importText(ledger, buildCsv('1/4/27,DEPOSIT,5,77'));

  expect(await listEntries(ledger)).toMatchObject([
    {checkNo: null, memo: '#77'},
  ]);
});

test.each([
  ['oldest', ['1/4/27,A,-1', '1/4/27,B,-2', '1/5/27,C,-3']],
  ['newest', ['1/5/27,C,-3', '1/4/27,B,-2', '1/4/27,A,-1']],
])(
  'orders the rows of a day from a file with the %s first',
  async (_order, lines) => {
    await importText(ledger, buildCsv(...lines));

    expect((await listEntries(ledger)).map(entry => entry.payee)).toEqual([
      'A',
      'B',
      'C',
    ]);
  },
);

test('leaves out zero, pending and void rows, each with its reason', async () => {
  const text =
    'Date,Amount,Status\n1/4/27,0.00,Posted\n1/5/27,-6,Pending\n1/6/27,-7,Void';

  const {plan} = await reviewText(ledger, text);

  expect(plan.rows).toEqual([]);
  expect(plan.skippedRows.map(row => row.reason)).toEqual([
    'zeroAmount',
    'pending',
    'void',
  ]);
});

test('leaves out a new row that the user unticked', async () => {
  const review = await reviewText(
    ledger,
    buildCsv('1/4/27,A,-1', '1/5/27,B,-2'),
  );

  await applyImport(context, review, new Set([2]));

  expect(await listEntries(ledger)).toMatchObject([{payee: 'B'}]);
});

test('adds a row whose match the user rejected', async () => {
  await saveTransaction(context, buildWithdrawal({accountId}));
  const review = await reviewText(ledger, buildCsv('1/11/27,Fuel,-25'));

  await applyImport(context, review, new Set([2]));

  expect(await listEntries(ledger)).toMatchObject([
    {payee: 'Corner Market', state: 'recorded'},
    {payee: 'Fuel', state: 'cleared'},
  ]);
});

test('refuses a review that an edit has outdated', async () => {
  const review = await reviewText(ledger, buildCsv('1/10/27,Market,-25'));
  await saveTransaction(context, buildWithdrawal({accountId}));

  await expect(applyImport(context, review)).rejects.toMatchObject({
    code: 'importing.errors.reviewOutdated',
  });
  expect(await listEntries(ledger)).toHaveLength(1);
});

test('keeps an edit that was made to a matched entry after the review', async () => {
  const entry = await saveTransaction(context, buildWithdrawal({accountId}));
  const review = await reviewText(ledger, buildCsv('1/10/27,Market,-25'));
  await saveTransaction(context, {...entry, memo: 'Edited'});

  await applyImport(context, review);

  expect(await listEntries(ledger)).toMatchObject([
    {memo: 'Edited', state: 'cleared'},
  ]);
});

test('saves a match as a newer version that waits to sync', async () => {
  const entry = await saveTransaction(context, buildWithdrawal({accountId}));
  await ledger.adapters.sqlDriver.execute('UPDATE transactions SET dirty = 0');

  await importText(ledger, buildCsv('1/10/27,Market,-25'));

  const [row] = await ledger.adapters.sqlDriver.execute(
    'SELECT dirty, updatedAt FROM transactions',
  );
  expect(row.dirty).toBe(1);
  expect(row.updatedAt > entry.updatedAt).toBe(true);
});

test('writes a review only once when it is applied twice', async () => {
  const review = await reviewText(ledger, buildCsv('1/10/27,Market,-25'));

  await Promise.allSettled([
    applyImport(context, review),
    applyImport(context, review),
  ]);

  expect(await listEntries(ledger)).toHaveLength(1);
});

test('reports progress up to completion', async () => {
  const review = await reviewText(
    ledger,
    buildCsv('1/4/27,A,-1\n'.repeat(1_000)),
  );
  const fractions = [];

  await applyImport(context, review, new Set(), fraction =>
    fractions.push(fraction),
  );

  expect(fractions).toEqual([0.5, 1]);
});

test('remembers a corrected mapping for that account only', async () => {
  const text = buildCsv('1/4/27,Shop,5.00');
  const {request} = await reviewText(ledger, text);
  const mapping = {columns: {date: 0, amount: 2}, isSignInverted: true};

  await saveLayoutSettings(context, 'other-account', request.layoutKey, {
    mapping,
  });
  expect((await reviewText(ledger, text)).request.rows[0].amount).toBe(500);

  await saveLayoutSettings(context, accountId, request.layoutKey, {mapping});
  expect((await reviewText(ledger, text)).request.rows[0].amount).toBe(-500);
});
