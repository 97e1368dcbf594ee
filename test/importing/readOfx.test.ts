import {
  buildOfx,
  readAmounts,
  readText,
  readUnreadReasons,
} from '../support/importing';

const PURCHASE = '<DTPOSTED>20270104<TRNAMT>-5.00';

test.each([
  ['A &amp; B', 'A & B'],
  ['AT&T', 'AT&T'],
  ['UNDER <5 SHOP', 'UNDER <5 SHOP'],
  ['<![CDATA[A <b> & C]]>', 'A <b> & C'],
])('reads the name %s', async (name, expected) => {
  const {rows} = await readText(buildOfx(`<NAME>${name}${PURCHASE}`));

  expect(rows).toMatchObject([{payee: expected, amount: -500}]);
});

test('reads tags and entities at every offset of a long file', async () => {
  const names = Array.from(
    {length: 300},
    (_, index) => `${'x'.repeat(index % 37)}&amp;<![CDATA[${index}]]>`,
  );

  const {rows} = await readText(
    buildOfx(...names.map(name => `${PURCHASE}<NAME>${name}`)),
  );

  expect(rows.map(row => row.payee)).toEqual(
    names.map((_, index) => `${'x'.repeat(index % 37)}&${index}`),
  );
});

test('reads transactions that have no closing tag', async () => {
  const text = buildOfx(PURCHASE, '<DTPOSTED>20270105<TRNAMT>6.50');

  expect(await readAmounts(text.replace(/<\/STMTTRN>/g, ''))).toEqual([
    -500, 650,
  ]);
});

test('reads a decimal comma', async () => {
  expect(
    await readAmounts(buildOfx('<DTPOSTED>20270105<TRNAMT>-6,50')),
  ).toEqual([-650]);
});

test('takes the sign from the type when no amount has one', async () => {
  const text = buildOfx(
    '<TRNTYPE>DEBIT<DTPOSTED>20270104<TRNAMT>5.00',
    '<TRNTYPE>CREDIT<DTPOSTED>20270105<TRNAMT>6.00',
  );

  expect(await readAmounts(text)).toEqual([-500, 600]);
});

test('separates the statements of two accounts', async () => {
  const buildStatement = (tag, id) =>
    `<${tag}><ACCTID>${id}<BANKTRANLIST><STMTTRN>${PURCHASE}<BANKACCTTO><ACCTID>999</BANKACCTTO></STMTTRN></BANKTRANLIST></${tag}>`;

  const {accounts} = await readText(
    `<OFX>${buildStatement('STMTRS', 111)}${buildStatement('CCSTMTRS', 222)}</OFX>`,
  );

  expect(accounts.map(account => account.name)).toEqual(['111', '222']);
});

test('counts an already converted amount as dollars', async () => {
  const {accounts} = await readText(
    buildOfx(`${PURCHASE}<ORIGCURRENCY><CURSYM>EUR</ORIGCURRENCY>`),
  );

  expect(accounts).toMatchObject([{currency: ''}]);
});

test('reports transactions with no valid date or amount', async () => {
  const text = buildOfx(
    '<TRNAMT>-5',
    '<DTPOSTED>20270231<TRNAMT>-5',
    '<DTPOSTED>20270104<TRNAMT>',
  );

  expect(await readUnreadReasons(text)).toEqual([
    'noDate',
    'invalidDate',
    'noAmount',
  ]);
});

test('refuses a download that was cut off', async () => {
  const text = buildOfx('<DTPOSTED>20270104<TRNAMT>-500.00');

  await expect(
    readText(text.slice(0, text.indexOf('00.00'))),
  ).rejects.toMatchObject({
    code: 'importing.errors.truncated',
  });
});
