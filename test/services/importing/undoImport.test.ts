import {findRecords, saveRecords} from '../../../src/database/recordQueries';
import {listCategories} from '../../../src/services/categories';
import {getLastImport} from '../../../src/services/importing/lastImport';
import {undoLastImport} from '../../../src/services/importing/undoImport';
import {
  saveTransaction,
  voidTransaction,
} from '../../../src/services/transactions';
import {
  buildCsv,
  buildQif,
  importText,
  listEntries,
  readFixture,
} from '../../support/importing';
import {
  buildCheck,
  buildWithdrawal,
  createTestLedger,
  getBalance,
} from '../../support/ledger';

const PAID_CHECK = buildCsv('1/12/27,CHECK,-25.00,1001');
const PRINTED_AT = '2027-01-10T13:00:00.000Z';

let ledger;
let context;
let accountId;

beforeEach(async () => {
  ledger = await createTestLedger();
  ({context, accountId} = ledger);
});

async function markFirstEntryPrinted() {
  const [entry] = await listEntries(ledger);
  await context.database.write(sql =>
    saveRecords(sql, 'transaction', [{...entry, printedAt: PRINTED_AT}]),
  );
}

test('deletes the added entries as newer versions', async () => {
  await importText(ledger, PAID_CHECK);
  const [added] = await listEntries(ledger);

  await undoLastImport(context, accountId);

  const [stored] = await context.database.read(sql =>
    findRecords(sql, 'transaction', [added.id]),
  );
  expect(stored.deleted).toBe(true);
  expect(stored.updatedAt > added.updatedAt).toBe(true);
});

test('restores a matched check to the print queue', async () => {
  const check = await saveTransaction(context, buildCheck({accountId}));
  await importText(ledger, PAID_CHECK);

  await undoLastImport(context, accountId);

  expect(await listEntries(ledger)).toEqual([
    {...check, updatedAt: expect.any(String)},
  ]);
});

test('leaves a matched check printed if it was printed since', async () => {
  await saveTransaction(context, buildCheck({accountId}));
  await importText(ledger, PAID_CHECK);
  await markFirstEntryPrinted();

  await undoLastImport(context, accountId);

  expect(await listEntries(ledger)).toMatchObject([
    {state: 'printed', printedAt: PRINTED_AT},
  ]);
});

test('leaves a matched check void if it was voided since', async () => {
  const check = await saveTransaction(context, buildCheck({accountId}));
  await importText(ledger, PAID_CHECK);
  await voidTransaction(context, check.id);

  await undoLastImport(context, accountId);

  expect(await listEntries(ledger)).toMatchObject([{state: 'void'}]);
});

test('keeps an added check that was printed since', async () => {
  await importText(ledger, PAID_CHECK);
  await markFirstEntryPrinted();

  expect(await undoLastImport(context, accountId)).toEqual({keptCount: 1});
  expect(await listEntries(ledger)).toHaveLength(1);
});

test('deletes the created categories, except one that another entry uses', async () => {
  await importText(
    ledger,
    buildQif('D1/4/27|T-5|LNew A', 'D1/5/27|T-25|LNew B'),
  );
  const {splits} = (await listEntries(ledger))[1];
  await saveTransaction(context, buildWithdrawal({accountId, splits}));

  await undoLastImport(context, accountId);

  const names = (await listCategories(context)).map(({name}) => name);
  expect(names.filter(name => name.startsWith('New'))).toEqual(['New B']);
});

test('imports the same file again after an undo', async () => {
  await importText(ledger, readFixture('register.qif'));
  await undoLastImport(context, accountId);

  await importText(ledger, readFixture('register.qif'));

  expect(await getBalance(context, accountId)).toBe(88_403);
});

test('still undoes an import after the file was imported again to no effect', async () => {
  await importText(ledger, PAID_CHECK);
  await importText(ledger, PAID_CHECK);

  await undoLastImport(context, accountId);

  expect(await listEntries(ledger)).toEqual([]);
});

test('undoes an import only once', async () => {
  await importText(ledger, PAID_CHECK);
  await undoLastImport(context, accountId);

  expect(await getLastImport(context, accountId)).toBeNull();
  await expect(undoLastImport(context, accountId)).rejects.toMatchObject({
    code: 'importing.errors.nothingToUndo',
  });
});
