import {
  buildQif,
  readFixture,
  readText,
  readUnreadReasons,
} from '../support/importing';

async function readRow(record: string) {
  return (await readText(buildQif(record))).rows[0];
}

test('keeps the memo, address and category of a check', async () => {
  const {rows} = await readText(readFixture('register.qif'));

  expect(rows[2]).toMatchObject({
    memo: 'January rent',
    payeeAddress: ['12 Example Road', 'Springfield, IL 62701'],
    splits: [{categoryName: 'Housing', amount: 120_540}],
  });
});

test('keeps splits that add up', async () => {
  const row = await readRow(
    'D1/4/27|T-10.00|SFood/Work|$-7.00|SHome:Tools|$-3.00',
  );

  expect(row.splits).toEqual([
    {categoryName: 'Food', amount: 700},
    {categoryName: 'Home:Tools', amount: 300},
  ]);
});

test('reports splits that do not add up, and keeps them in the memo', async () => {
  expect(
    await readRow('D1/4/27|T-10.00|SFood|$-7.00|SHome|$-2.00'),
  ).toMatchObject({
    amount: -1_000,
    splits: [],
    memo: 'Food -7.00; Home -2.00',
    warning: 'splitSum',
  });
});

test('reports a paycheck whose splits have both signs', async () => {
  expect(
    await readRow('D1/4/27|T80.00|SSalary|$100.00|STax|$-20.00'),
  ).toMatchObject({
    amount: 8_000,
    warning: 'splitsUnsupported',
  });
});

test('reads the cleared marks of a finance program', async () => {
  const {rows} = await readText(readFixture('register.qif'));

  expect(rows.map(row => row.status)).toEqual([
    'reconciled',
    'cleared',
    'uncleared',
    'cleared',
  ]);
});

test('counts the rows of a file with no cleared marks as cleared', async () => {
  expect(await readRow('D1/4/27|T-10.00')).toMatchObject({status: 'cleared'});
});

test('separates accounts', async () => {
  const text = ['Main', 'Savings']
    .map(name => `!Account\nN${name}\n^\n${buildQif('D1/4/27|T1')}`)
    .join('');

  expect((await readText(text)).accounts.map(account => account.name)).toEqual([
    'Main',
    'Savings',
  ]);
});

test.each([
  ['investment', '!Type:Invst\nD1/4/27\nNBuy\nT100.00\n^\n'],
  ['mergedRecords', buildQif('D1/4/27|T-1.00|D1/5/27|T-2.00')],
  ['incomplete', '!Type:Bank\nD1/4/27\nT-12'],
])('reports %s', async (reason, text) => {
  expect(await readUnreadReasons(text)).toEqual([reason]);
});
