import {fireEvent, screen} from '@testing-library/react-native';
import {saveTransaction} from '../../src/services/transactions';
import {
  buildCsv,
  importText,
  listEntries,
  readFixture,
} from '../support/importing';
import {buildCheck, buildWithdrawal, createTestLedger} from '../support/ledger';
import {pressControl, pressInDialog, renderApp} from '../support/renderApp';

let ledger;

beforeEach(async () => {
  ledger = await createTestLedger();
});

function addEntry(buildEntry) {
  return saveTransaction(
    ledger.context,
    buildEntry({accountId: ledger.accountId}),
  );
}

async function openImportScreen() {
  await renderApp(ledger.adapters);
  await pressControl(/Checking/);
  await pressControl('More');
  await pressInDialog('Import a bank file');
}

async function pickFile(text: string) {
  ledger.adapters.files.fileToPick = {
    fileName: 'january.csv',
    bytes: Buffer.from(text),
  };
  await pressControl(/^Choose (a|another) file$/);
}

async function openFile(text: string) {
  await openImportScreen();
  await pickFile(text);
}

async function confirmImport() {
  await pressControl(/^Import \d+ entr/);
  await screen.findByText('Import complete');
}

test('shows new, matched, already imported and unread rows before writing', async () => {
  await importText(ledger, buildCsv('2027-01-04,Coffee,-5.00'));
  await addEntry(buildCheck);

  await openFile(
    buildCsv(
      '2027-01-04,Coffee,-5.00',
      '2027-01-12,CHECK,-25.00,1001',
      '2027-01-13,Fuel,-40.00',
      '2027-01-14,Bakery,n/a',
    ),
  );

  for (const label of ['New 1', 'Matched 1', 'Already imported 1']) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
  await pressControl('Left out 1');
  expect(
    await screen.findByText('“n/a” isn’t an amount in dollars and cents.'),
  ).toBeOnTheScreen();
  expect(await listEntries(ledger)).toHaveLength(2);
});

test('imports a file into the register', async () => {
  await openFile(readFixture('statement.qfx'));

  await confirmImport();
  await pressControl('Done');

  expect(await screen.findByText('Payroll, Inc')).toBeOnTheScreen();
  expect(await listEntries(ledger)).toHaveLength(4);
});

test('warns of an altered check in the review and after the import', async () => {
  const warning =
    /You wrote \$25\.00 to City Water, but the bank paid \$925\.00/;
  await addEntry(buildCheck);

  await openFile(buildCsv('2027-01-12,CHECK,-925.00,1001'));
  expect(await screen.findByText(warning)).toBeOnTheScreen();

  await confirmImport();
  expect(screen.getByText(warning)).toBeOnTheScreen();
});

test('undoes an earlier import', async () => {
  await importText(ledger, readFixture('statement.qfx'));
  await openImportScreen();

  await pressControl('Undo import');
  await pressInDialog('Undo import');

  expect(await screen.findByText('Import undone')).toBeOnTheScreen();
  expect(await listEntries(ledger)).toEqual([]);
});

test('leaves out an unticked row', async () => {
  await openFile(buildCsv('2027-01-04,Coffee,-5.00', '2027-01-05,Fuel,-40.00'));

  await pressControl(/Coffee/, 'checkbox');
  await confirmImport();

  expect(await listEntries(ledger)).toMatchObject([{payee: 'Fuel'}]);
});

test('adds a matched row that the user calls a different one', async () => {
  await addEntry(buildWithdrawal);
  await openFile(buildCsv('2027-01-11,Fuel,-25.00'));

  await pressControl(/Matches Corner Market/);
  await pressInDialog(/a different one/);
  await screen.findByText('Will be added as a new entry');
  await confirmImport();

  expect(await listEntries(ledger)).toHaveLength(2);
});

test('switches the dates to day first', async () => {
  await openFile(buildCsv('01/02/2027,Coffee,-5.00'));

  await pressControl(/is read as Jan 2, 2027/);
  await pressInDialog(/Day first/);
  await screen.findByText('“01/02/2027” is read as Feb 1, 2027.');
  await confirmImport();

  expect(await listEntries(ledger)).toMatchObject([{date: '2027-02-01'}]);
});

test('asks which account of the file to import', async () => {
  await openFile(
    'Date,Amount,Account\n2027-01-04,-5,Everyday\n2027-01-05,-6,Savings',
  );

  await pressControl(/Savings/);
  await confirmImport();

  expect(await listEntries(ledger)).toMatchObject([{amount: 600}]);
});

test('remembers corrected columns for the next file', async () => {
  await openFile('Date,Description,Amount\n2027-01-04,Coffee,5.00');
  await pressControl('Change columns');
  fireEvent(
    await screen.findByLabelText('Swap money in and out'),
    'valueChange',
    true,
  );
  await pressControl('Use these columns');
  await pressControl('Cancel');

  await pickFile('Date,Description,Amount\n2027-02-04,Fuel,40.00');
  await confirmImport();

  expect(await listEntries(ledger)).toMatchObject([
    {payee: 'Fuel', kind: 'withdrawal'},
  ]);
});

test('lets the user choose an amount column that was not found', async () => {
  await openFile('Date,Description,Balance change\n2027-01-04,Coffee,-5.00');
  await screen.findByText('No column of amounts was found in this file.');

  await pressControl('Change columns');
  await pressControl(/^Amount/);
  await pressInDialog(/Balance change/);
  await pressControl('Use these columns');
  await confirmImport();

  expect(await listEntries(ledger)).toMatchObject([{amount: 500}]);
});

test('explains why a file is refused', async () => {
  await openFile('%PDF-1.7');

  expect(
    await screen.findByText(/A PDF statement can’t be imported/),
  ).toBeOnTheScreen();
});

test('shows an updated review when the register changed meanwhile', async () => {
  await openFile(buildCsv('2027-01-10,Market,-25.00'));
  await screen.findByLabelText('New 1');
  await addEntry(buildWithdrawal);

  await pressControl('Import 1 entry');

  expect(await screen.findByText(/Your register changed/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Matched 1')).toBeOnTheScreen();
});

test('keeps the review and says why when the save fails', async () => {
  await openFile(buildCsv('2027-01-04,Coffee,-5.00'));
  await screen.findByLabelText('New 1');
  jest
    .spyOn(ledger.adapters.sqlDriver, 'execute')
    .mockRejectedValueOnce(new Error('database or disk is full'));

  await pressControl('Import 1 entry');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('New 1')).toBeOnTheScreen();
});
