import {findReadFailure} from '../../src/importing/readImportFile';
import {
  buildCsv,
  readAmounts,
  readText,
  readUnreadReasons,
} from '../support/importing';

describe('signs', () => {
  test('keeps the signs of a signed column, whatever the type column says', async () => {
    const text =
      'Date,Type,Amount\n1/4/27,DEBIT,-5\n1/5/27,DEBIT,-6\n1/6/27,DEBIT,0.23';

    expect(await readAmounts(text)).toEqual([-500, -600, 23]);
  });

  test('keeps the signs of payments that the user received', async () => {
    const text =
      'Date,Type,Amount\n1/4/27,Web Payment,5\n1/5/27,Web Payment,6\n1/6/27,Transfer,-9';

    expect(await readAmounts(text)).toEqual([500, 600, -900]);
  });

  test('reads one negative debit among unsigned ones as a reversal', async () => {
    const text =
      'Date,Type,Amount\n1/4/27,debit,5\n1/5/27,debit,6\n1/6/27,debit,-5';

    expect(await readAmounts(text)).toEqual([-500, -600, 500]);
  });

  test('reports an unsigned amount whose type gives no direction', async () => {
    const text = 'Date,Type,Amount\n1/4/27,Debit,5\n1/5/27,Transfer,6';

    expect(await readUnreadReasons(text)).toEqual(['unknownDirection']);
  });

  test.each([
    ['Check Deposit', 600],
    ['Credit Card Payment', -600],
    ['Debit Card Refund', 600],
    ['ATM', -600],
  ])('reads the type "%s"', async (type, expected) => {
    expect(await readAmounts(`Date,Type,Amount\n1/4/27,${type},6`)).toEqual([
      expected,
    ]);
  });

  test('reads D as a deposit beside W', async () => {
    expect(
      await readAmounts('Date,Type,Amount\n1/4/27,D,5\n1/5/27,W,6'),
    ).toEqual([500, -600]);
  });

  test('reads unmarked amounts as debits where credits are marked CR', async () => {
    const text = buildCsv('1/4/27,Shop,5.00', '1/5/27,Refund,6.00 CR');

    expect(await readAmounts(text)).toEqual([-500, 600]);
  });

  test('reports a row with both a debit and a credit', async () => {
    expect(await readUnreadReasons('Date,Debit,Credit\n1/4/27,5,6')).toEqual([
      'debitAndCredit',
    ]);
  });

  test.each([
    'Date,Withdrawals/Debits,Deposits/Credits',
    'Date,Amount (Debit),Amount (Credit)',
    'Date,Money Out,Money In',
    'Date,Payment (-),Deposit (+)',
    'Date,Outflow,Inflow',
    'Date,Checks and Debits,Deposits and Credits',
  ])('finds both columns in "%s"', async header => {
    expect(await readAmounts(`${header}\n1/4/27,5,\n1/5/27,,6`)).toEqual([
      -500, 600,
    ]);
  });

  test('finds an unnamed debit column beside an empty credit column from the balance', async () => {
    const text = '1/4/27,Shop,5.00,,95.00\n1/5/27,Fuel,6.00,,89.00';

    expect(await readAmounts(text)).toEqual([-500, -600]);
  });
});

describe('rows', () => {
  test('reports a row that an unquoted comma has shifted', async () => {
    const text =
      'Date,Payee,Check,Debit,Credit\n1/4/27,Shop,,5.00,\n1/5/27,Acme, Inc,,6.00,';

    expect(await readUnreadReasons(text)).toEqual(['extraCells']);
  });

  test('reports an amount that an unquoted thousands comma has split', async () => {
    const text = 'Date,Payee,Amount\n1/4/27,Rent,-1,205.40';

    expect(await readUnreadReasons(text)).toEqual(['extraCells']);
  });

  test('reads unescaped quotes within a quoted cell', async () => {
    const {rows} = await readText(
      buildCsv('1/4/27,"Sent for "rent"; ref 7","-5.00"'),
    );

    expect(rows).toMatchObject([
      {payee: 'Sent for "rent"; ref 7', amount: -500},
    ]);
  });

  test('refuses a quote that swallows the following rows', async () => {
    const text = buildCsv('1/4/27,"Shop,-5.00', '1/5/27,"Fuel",-6.00');

    await expect(readText(text)).rejects.toMatchObject({
      code: 'importing.errors.unclosedQuote',
      parameters: {position: 2},
    });
  });

  test('appends a continuation row to the memo', async () => {
    const {rows} = await readText(
      buildCsv('1/4/27,PURCHASE,-5.00', ',Corner Market 0042'),
    );

    expect(rows).toMatchObject([
      {payee: 'PURCHASE', memo: 'Corner Market 0042'},
    ]);
  });

  test('reports a row with an amount and no date', async () => {
    expect(
      await readUnreadReasons(buildCsv('1/4/27,Shop,-5', ',Fuel,-6')),
    ).toEqual(['noDate']);
  });

  test('does not read a dated balance as money', async () => {
    const text = buildCsv('1/4/27,New Balance,-5', '1/31/27,Ending Balance,95');

    expect(await readAmounts(text)).toEqual([-500]);
  });

  test('tells a dated total from a shop named Total', async () => {
    const text = buildCsv(
      '1/4/27,Shop,-5',
      '1/5/27,Shop,-1',
      '1/6/27,Total,-7',
      '1/31/27,Total,-13',
    );

    expect(await readAmounts(text)).toEqual([-500, -100, -700]);
  });

  test('reports the rows of a second table with other columns', async () => {
    const text =
      'Date,Payee,Amount\n1/4/27,Shop,-5\n\nDate,Payee,Balance\n1/5/27,Daily,95';

    expect(await readUnreadReasons(text)).toEqual(['outsideTable']);
  });

  test('reads the status of each row', async () => {
    const text =
      'Date,Amount,Status\n1/4/27,-5,Posted\n1/5/27,-6,Pending\n1/6/27,-7,Declined';

    expect((await readText(text)).rows.map(row => row.status)).toEqual([
      'cleared',
      'pending',
      'void',
    ]);
  });

  test('separates accounts and currencies', async () => {
    const text =
      'Date,Amount,Account,Currency\n1/4/27,-5,Main,USD\n1/5/27,-6,Main,EUR\n1/6/27,-7,Savings,USD';

    expect((await readText(text)).accounts).toMatchObject([
      {name: 'Main', currency: ''},
      {name: 'Main', currency: 'EUR'},
      {name: 'Savings', currency: ''},
    ]);
  });

  test.each(['Date,Amount (CAD)\n1/4/27,-5', 'Date,Amount\n1/4/27,CAD -5.00'])(
    'finds the currency of %j',
    async text => {
      expect((await readText(text)).accounts).toMatchObject([
        {currency: 'CAD'},
      ]);
    },
  );
});

describe('mapping', () => {
  test('finds unnamed debit and credit columns after a spreadsheet has removed the cents', async () => {
    const text =
      '1/4/27,0,Pay,0,500.25,500.25\n1/5/27,101,Rent,100,0,400.25\n1/6/27,0,Notice,0,0,400.25';

    expect((await readText(text)).rows).toMatchObject([
      {amount: 50_025},
      {amount: -10_000, checkNo: 101},
      {amount: 0},
    ]);
  });

  test.each([
    '1042',
    '#1042',
    '0001042',
    '"1,042"',
    '1.042',
    '1042.0',
    '1042*',
  ])('reads the check number %s', async cell => {
    expect(
      (await readText(buildCsv(`1/4/27,Rent,-5.00,${cell}`))).rows,
    ).toMatchObject([{checkNo: 1042}]);
  });

  test('never takes the balance for the amount', async () => {
    const file = await readText('Date,Description,Balance\n1/4/27,Shop,95.00');

    expect(findReadFailure(file)?.code).toBe('importing.errors.noAmountColumn');
  });

  test('names a missing date column', async () => {
    const file = await readText('Description,Amount\nShop,-5.00');

    expect(findReadFailure(file)?.code).toBe('importing.errors.noDateColumn');
  });

  test('accepts a header with no rows', async () => {
    expect(findReadFailure(await readText(buildCsv()))).toBeNull();
  });

  test('applies the mapping saved for the layout', async () => {
    const text = 'Date,Description,Amount,Card Member\n1/4/27,Shop,5.00,Owner';
    const {layoutKey} = await readText(text);
    const mapping = {
      columns: {date: 0, amount: 2, payee: 3},
      isSignInverted: true,
    };

    const {rows} = await readText(text, {
      settingsByLayout: {[layoutKey]: {mapping}},
    });

    expect(rows).toMatchObject([{payee: 'Owner', amount: -500}]);
  });
});
