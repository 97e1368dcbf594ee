import {
  listAccountNotices,
  listReadingNotices,
} from '../../src/importing/fileNotices';
import {buildAccount} from '../support/builders';
import {buildCsv, buildQif, readFixture, readText} from '../support/importing';

async function listNotices(text: string, accountOverrides = {}) {
  const file = await readText(text);
  return [
    ...listReadingNotices(file, file.accounts[0]),
    ...listAccountNotices(file.accounts[0], buildAccount(accountOverrides)),
  ];
}

test('has no notice for a statement of the same account', async () => {
  expect(await listNotices(readFixture('statement.qfx'))).toEqual([]);
});

test.each([
  ['currency', buildCsv('1/4/27,Shop,-€5.00'), {}],
  ['guessedColumns', readFixture('no-header-signed.csv'), {}],
  ['allDeposits', buildCsv('1/4/27,Shop,5.00'), {}],
  ['otherAccount', readFixture('statement.qfx'), {accountNo: '55550001'}],
  [
    'openingBalance',
    buildQif('D1/1/27|T100|POpening Balance'),
    {openingBalance: 10_000},
  ],
])('gives the notice %s', async (notice, text, accountOverrides) => {
  expect(await listNotices(text, accountOverrides)).toEqual([notice]);
});
