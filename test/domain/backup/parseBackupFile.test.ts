import fc from 'fast-check';
import {AppError} from '../../../src/domain/AppError';
import {parseBackupFile} from '../../../src/domain/backup/parseBackupFile';
import {describeError} from '../../../src/locales/describeError';
import {readBackupFixture} from '../../support/backupFixtures';

const VERSION_1 = readBackupFixture('version1');

function editVersion1(editFile) {
  const file = JSON.parse(VERSION_1);
  editFile(file);
  return JSON.stringify(file);
}

function getRefusal(text) {
  return parseBackupFile(text).then(() => 'accepted', describeError);
}

test('embeds the splits of a version 1 file in their transaction', async () => {
  const {records} = await parseBackupFile(VERSION_1);

  expect(records.transaction[1].splits).toEqual([
    {id: 'split-1', categoryId: 'category-1', amount: 10_000},
    {id: 'split-2', categoryId: 'category-2', amount: 2_540},
  ]);
});

test('dates a version 1 category by the file', async () => {
  const {records} = await parseBackupFile(VERSION_1);

  expect(records.category[1]).toMatchObject({
    name: 'Garden',
    updatedAt: '2025-06-30T18:00:00.000Z',
    deleted: false,
  });
});

test('gives a printed version 1 check a printedAt', async () => {
  const {records} = await parseBackupFile(VERSION_1);

  expect(records.transaction[1].printedAt).toBe('2025-06-03T15:00:00.000Z');
});

test('treats the collections that a lighter edition omits as empty', async () => {
  const {records} = await parseBackupFile(readBackupFixture('lighterEdition'));

  expect(records).toMatchObject({category: [], favorite: [], imageAsset: []});
});

test('reads a file with a byte order mark and CRLF line ends', async () => {
  const text = `\uFEFF${VERSION_1.replace(/\n/g, '\r\n')}`;

  expect(await parseBackupFile(text)).toEqual(await parseBackupFile(VERSION_1));
});

test.each([
  ['an empty file', ' \n', 'This file is empty.'],
  ['a CSV file', 'Date,Payee\n', 'This isn’t a Checkwright backup.'],
  ['other JSON', '{"name": "x"}', 'This isn’t a Checkwright backup.'],
  ['a JSON null', 'null', 'This isn’t a Checkwright backup.'],
  ['a truncated file', VERSION_1.slice(0, 900), 'This file is cut short'],
  [
    'a newer schemaVersion of any shape',
    '{"schemaVersion": 3, "ledgers": []}',
    'newer version of Checkwright (format 3)',
  ],
  [
    'a file with no accounts array',
    editVersion1(file => delete file.accounts),
    'its “accounts” is missing or not valid',
  ],
  [
    'a fractional amount',
    editVersion1(file => (file.transactions[0].amount = 2500.5)),
    'Entry 1 in this backup (“Payroll”) has a problem in “amount”',
  ],
  [
    'splits that do not sum to the amount',
    editVersion1(file => file.splits.pop()),
    'Entry 2 in this backup (“Café Market”) has a problem in “splits”: Splits must equal amount',
  ],
  [
    'an overlong memo',
    editVersion1(file => (file.transactions[0].memo = 'x'.repeat(1001))),
    '“memo”: Use at most 1000 characters',
  ],
  [
    'an account number written as a number',
    editVersion1(file => (file.accounts[0].accountNo = 123456)),
    'Account 1 in this backup (“Household”) has a problem in “accountNo”',
  ],
  [
    'a repeated id',
    editVersion1(file => (file.transactions[2].id = 'entry-1')),
    'Entry 3 in this backup (“City Water”) has the same ID as an earlier one.',
  ],
  [
    'an entry of an absent account',
    editVersion1(file => (file.transactions[0].accountId = 'other')),
    'Entry 1 in this backup (“Payroll”) belongs to an account that isn’t in the file.',
  ],
  [
    'a split of an absent entry',
    editVersion1(file => (file.splits[1].transactionId = 'other')),
    'Split 2 in this backup belongs to an entry that isn’t in the file.',
  ],
])('refuses %s and names the cause', async (_name, text, expectedMessage) => {
  expect(await getRefusal(text)).toContain(expectedMessage);
});

test('refuses every proper prefix of a file', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(VERSION_1.trim().length - 1), async length => {
      await expect(parseBackupFile(VERSION_1.slice(0, length))).rejects.toThrow(
        AppError,
      );
    }),
  ));

test('refuses any JSON value in the position of a record with an AppError', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom('accounts', 'transactions', 'splits', 'depositSlips'),
      fc.jsonValue(),
      async (collection, value) => {
        const text = editVersion1(file => (file[collection][0] = value));

        await expect(parseBackupFile(text)).rejects.toThrow(AppError);
      },
    ),
  ));
