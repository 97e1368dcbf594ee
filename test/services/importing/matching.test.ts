import {
  getTransaction,
  saveTransaction,
  voidTransaction,
} from '../../../src/services/transactions';
import {
  buildCsv,
  buildQif,
  importText,
  reviewOutcomes,
  reviewText,
} from '../../support/importing';
import {
  buildCheck,
  buildDeposit,
  buildWithdrawal,
  createTestLedger,
} from '../../support/ledger';

let ledger;

beforeEach(async () => {
  ledger = await createTestLedger();
});

function addEntry(buildEntry, fields) {
  return saveTransaction(
    ledger.context,
    buildEntry({accountId: ledger.accountId, ...fields}),
  );
}

async function reviewRow(line: string) {
  return (await reviewText(ledger, buildCsv(line))).plan.rows[0];
}

describe('by check number', () => {
  test('clears a check that was cashed months later', async () => {
    const check = await addEntry(buildCheck, {date: '2027-01-10'});

    await importText(ledger, buildCsv('2027-05-20,CHECK,-25.00,1001'));

    expect(await getTransaction(ledger.context, check.id)).toMatchObject({
      state: 'cleared',
      printQueued: false,
      payee: 'City Water',
      date: '2027-01-10',
    });
  });

  test.each([
    'Check 1001',
    'CHECK # 001001',
    'Check Paid #1001',
    'Share Draft 1001',
  ])('finds the number in the description "%s"', async description => {
    await addEntry(buildCheck, {});

    expect(await reviewRow(`2027-02-20,${description},-25.00`)).toMatchObject({
      outcome: 'matched',
    });
  });

  test('does not take a card purchase for a check', async () => {
    await addEntry(buildCheck, {});

    expect(
      await reviewRow('2027-02-20,CHECK CARD 1001 SHOP,-99.00'),
    ).toMatchObject({outcome: 'new'});
  });

  test('never matches two different numbers', async () => {
    await addEntry(buildCheck, {});

    expect(await reviewRow('2027-01-10,City Water,-25.00,1002')).toMatchObject({
      outcome: 'new',
    });
  });

  test('does not match the same number from years ago', async () => {
    await addEntry(buildCheck, {});

    expect(await reviewRow('2019-01-10,CHECK,-25.00,1001')).toMatchObject({
      outcome: 'new',
      alert: null,
    });
  });

  test('does not match a deposit slip with the number of a check', async () => {
    await addEntry(buildCheck, {});

    expect(await reviewRow('2027-01-10,DEPOSIT,25.00,1001')).toMatchObject({
      outcome: 'new',
      alert: null,
    });
  });
});

describe('alerts', () => {
  test('flags a check that cleared for another amount, and keeps the amount written', async () => {
    const check = await addEntry(buildCheck, {amount: 2_500});

    const {alerts} = await importText(
      ledger,
      buildCsv('2027-01-12,CHECK,-925.00,1001'),
    );

    expect(alerts).toMatchObject([
      {type: 'amountDiffers', checkNo: 1001, row: {amount: -92_500}},
    ]);
    expect(await getTransaction(ledger.context, check.id)).toMatchObject({
      amount: 2_500,
      state: 'cleared',
    });
  });

  test('flags the altered check again on a later import', async () => {
    const text = buildCsv('2027-01-12,CHECK,-925.00,1001');
    await addEntry(buildCheck, {});
    await importText(ledger, text);

    expect((await reviewText(ledger, text)).plan.rows).toMatchObject([
      {outcome: 'duplicate', alert: {type: 'amountDiffers'}},
    ]);
  });

  test('flags and adds a void check that the bank paid', async () => {
    await voidTransaction(ledger.context, (await addEntry(buildCheck, {})).id);

    expect(await reviewRow('2027-01-12,CHECK,-25.00,1001')).toMatchObject({
      outcome: 'new',
      alert: {type: 'voidCheckPaid'},
    });
  });

  test('flags and adds a check that the bank paid a second time', async () => {
    await addEntry(buildCheck, {});
    await importText(ledger, buildCsv('2027-01-12,CHECK,-25.00,1001'));

    expect(await reviewRow('2027-01-14,CHECK,-25.00,1001')).toMatchObject({
      outcome: 'new',
      alert: {type: 'paidTwice'},
    });
  });

  test('does not take the fee for a returned check for the check', async () => {
    await addEntry(buildCheck, {});

    expect(
      await reviewRow('2027-01-12,RETURNED ITEM FEE,-35.00,1001'),
    ).toMatchObject({outcome: 'new', alert: null});
  });
});

describe('by amount', () => {
  test.each([
    ['2027-01-05', 'matched'],
    ['2027-01-15', 'matched'],
    ['2027-01-16', 'new'],
  ])(
    'gives a row of %s against an entry of January 10 the outcome %s',
    async (date, outcome) => {
      await addEntry(buildWithdrawal, {date: '2027-01-10'});

      expect(await reviewRow(`${date},POS,-25.00`)).toMatchObject({outcome});
    },
  );

  test('does not match a deposit to a payment', async () => {
    await addEntry(buildDeposit, {});

    expect(await reviewRow('2027-01-10,POS,-25.00')).toMatchObject({
      outcome: 'new',
    });
  });

  test('prefers the nearest date', async () => {
    await addEntry(buildWithdrawal, {date: '2027-01-07'});
    const nearest = await addEntry(buildWithdrawal, {date: '2027-01-10'});

    expect((await reviewRow('2027-01-11,POS,-25.00')).entry.id).toBe(
      nearest.id,
    );
  });

  test('prefers the entry with the same payee', async () => {
    await addEntry(buildWithdrawal, {payee: 'Bakery'});
    const fuel = await addEntry(buildWithdrawal, {
      payee: 'Fuel Stop',
      date: '2027-01-08',
    });

    expect(
      (await reviewRow('2027-01-10,POS FUEL STOP 42,-25.00')).entry.id,
    ).toBe(fuel.id);
  });

  test('prefers a withdrawal to a check for a row with no number', async () => {
    await addEntry(buildCheck, {});
    const withdrawal = await addEntry(buildWithdrawal, {date: '2027-01-08'});

    expect((await reviewRow('2027-01-10,POS,-25.00')).entry.id).toBe(
      withdrawal.id,
    );
  });

  test('adds the second of two equal purchases when the register has one', async () => {
    await addEntry(buildWithdrawal, {});
    const line = '2027-01-10,Corner Market,-25.00';

    expect(await reviewOutcomes(ledger, buildCsv(line, line))).toEqual([
      'matched',
      'new',
    ]);
  });

  test('matches every one of daily purchases that post two days late', async () => {
    const days = [10, 11, 12, 13, 14, 15, 16, 17];
    for (const day of days) {
      await addEntry(buildWithdrawal, {date: `2027-01-${day}`});
    }
    const text = buildCsv(...days.map(day => `2027-01-${day + 2},POS,-25.00`));

    expect(await reviewOutcomes(ledger, text)).toEqual(
      days.map(() => 'matched'),
    );
  });

  test('clears an outstanding check that came from a finance program', async () => {
    await importText(
      ledger,
      buildQif('D1/2/27|T100|CX', 'D1/4/27|T-25.00|N77|PPlumber'),
    );

    expect(await reviewRow('2027-02-20,CHECK,-25.00,77')).toMatchObject({
      outcome: 'matched',
    });
  });
});
