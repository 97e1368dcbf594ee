import fc from 'fast-check';
import {saveRecords} from '../../src/database/recordQueries';
import {deleteAccount, saveAccount} from '../../src/services/accounts';
import {
  deleteDepositSlip,
  getDepositSlip,
  listDepositSlips,
  recordDepositSlip,
  saveDepositSlip,
} from '../../src/services/depositSlips';
import {
  deleteTransaction,
  getTransaction,
  saveTransaction,
  setTransactionCleared,
  undeleteTransaction,
  voidTransaction,
} from '../../src/services/transactions';
import {buildDepositItems, buildDepositSlip} from '../support/depositSlips';
import {
  buildAccount,
  createTestContext,
  createTestLedger,
  getBalance,
  getDefaultCategoryId,
} from '../support/ledger';

/** Returns a ledger whose register has the deposit of a slip for 100.00 in cash. */
async function createRecordedSlip() {
  const ledger = await createTestLedger();
  const slip = await saveDepositSlip(
    ledger.context,
    buildDepositSlip({
      accountId: ledger.accountId,
      cash: 10_000,
      shouldRecord: true,
    }),
  );
  const deposit = await getTransaction(ledger.context, slip.transactionId!);
  return {...ledger, slip, deposit};
}

describe('saving', () => {
  test('print case 7: items of 10.10, 9.20 and 0.70 total 2000 cents', async () => {
    const {context, accountId} = await createTestLedger();
    const items = buildDepositItems([1010, 920, 70]);

    const slip = await saveDepositSlip(
      context,
      buildDepositSlip({accountId, items}),
    );

    expect(slip.total).toBe(2000);
  });

  test('refuses a slip with no cash and no checks', async () => {
    const {context, accountId} = await createTestLedger();

    await expect(
      saveDepositSlip(context, buildDepositSlip({accountId})),
    ).rejects.toMatchObject({
      issues: [{path: 'total', code: 'validation.amountNotPositive'}],
    });
  });

  test('refuses a total above 999,999,999.99', async () => {
    const {context, accountId} = await createTestLedger();
    const items = buildDepositItems([99_999_999_999]);

    await expect(
      saveDepositSlip(context, buildDepositSlip({accountId, cash: 1, items})),
    ).rejects.toMatchObject({
      issues: [{path: 'total', code: 'validation.amountTooLarge'}],
    });
  });

  test('leaves the register alone unless asked to record', async () => {
    const {context, accountId} = await createTestLedger();

    await saveDepositSlip(context, buildDepositSlip({accountId, cash: 500}));

    expect(await getBalance(context, accountId)).toBe(0);
  });
});

describe('listing', () => {
  test('puts the newest date first', async () => {
    const {context, accountId} = await createTestLedger();
    for (const date of ['2027-01-05', '2027-01-09', '2027-01-02']) {
      await saveDepositSlip(
        context,
        buildDepositSlip({accountId, cash: 1, date}),
      );
    }

    const summaries = await listDepositSlips(context);

    expect(summaries.map(({slip}) => slip.date)).toEqual([
      '2027-01-09',
      '2027-01-05',
      '2027-01-02',
    ]);
  });

  test('omits the slips of a deleted account', async () => {
    const {context, accountId} = await createRecordedSlip();

    await deleteAccount(context, accountId);

    expect(await listDepositSlips(context)).toEqual([]);
  });
});

describe('recording', () => {
  test('adds a deposit with the date and total of the slip', async () => {
    const {deposit} = await createRecordedSlip();

    expect(deposit).toMatchObject({
      kind: 'deposit',
      state: 'recorded',
      date: '2027-01-10',
      amount: 10_000,
    });
  });

  test('credits the account once for two simultaneous requests', async () => {
    const {context, accountId} = await createTestLedger();
    const slip = await saveDepositSlip(
      context,
      buildDepositSlip({accountId, cash: 700}),
    );

    await Promise.all([
      recordDepositSlip(context, slip.id),
      recordDepositSlip(context, slip.id),
    ]);

    expect(await getBalance(context, accountId)).toBe(700);
  });

  test('gives the deposit the same id on two devices', async () => {
    const {account, slip} = await createRecordedSlip();
    const {context} = await createTestContext();
    await context.database.write(async sql => {
      await saveRecords(sql, 'account', [account]);
      await saveRecords(sql, 'depositSlip', [{...slip, transactionId: null}]);
    });

    await recordDepositSlip(context, slip.id);

    expect((await getDepositSlip(context, slip.id)).deposit?.id).toBe(
      slip.transactionId,
    );
  });

  test('stores no deposit when the slip cannot be stored', async () => {
    const {adapters, context, accountId} = await createTestLedger();
    adapters.sqlite.run(
      "CREATE TRIGGER failInsert BEFORE INSERT ON depositSlips BEGIN SELECT RAISE(ABORT, 'disk is full'); END",
    );

    await expect(
      saveDepositSlip(
        context,
        buildDepositSlip({accountId, cash: 700, shouldRecord: true}),
      ),
    ).rejects.toThrow('disk is full');

    expect(await getBalance(context, accountId)).toBe(0);
  });

  test('reports the slip as not recorded after its deposit is deleted', async () => {
    const {context, slip, deposit} = await createRecordedSlip();

    await deleteTransaction(context, deposit.id);

    expect((await getDepositSlip(context, slip.id)).deposit).toBeNull();
  });

  test('keeps a void deposit beside the new one', async () => {
    const {context, accountId, slip, deposit} = await createRecordedSlip();
    await voidTransaction(context, deposit.id);

    await recordDepositSlip(context, slip.id);

    expect((await getTransaction(context, deposit.id)).state).toBe('void');
    expect(await getBalance(context, accountId)).toBe(10_000);
  });

  test('credits the total once after any sequence of deletions, undos, voids and recordings', async () => {
    const actionNames = fc.array(
      fc.constantFrom('record', 'delete', 'undelete', 'void'),
      {maxLength: 8},
    );
    await fc.assert(
      fc.asyncProperty(actionNames, async names => {
        const {context, accountId, slip} = await createRecordedSlip();
        const deletedIds: string[] = [];
        for (const name of names) {
          const {deposit} = await getDepositSlip(context, slip.id);
          if (name === 'record') {
            await recordDepositSlip(context, slip.id);
          } else if (name === 'undelete' && deletedIds[0]) {
            await undeleteTransaction(context, deletedIds[0]);
          } else if (name === 'delete' && deposit) {
            await deleteTransaction(context, deposit.id);
            deletedIds.push(deposit.id);
          } else if (name === 'void' && deposit) {
            await voidTransaction(context, deposit.id);
          }
        }

        await recordDepositSlip(context, slip.id);

        expect(await getBalance(context, accountId)).toBe(10_000);
      }),
      {numRuns: 40},
    );
  });
});

describe('editing a recorded slip', () => {
  test('changes the amount of its deposit', async () => {
    const {context, accountId, slip} = await createRecordedSlip();

    await saveDepositSlip(context, {...slip, cash: 12_500, shouldRecord: true});

    expect(await getBalance(context, accountId)).toBe(12_500);
  });

  test('moves its deposit to the new account', async () => {
    const {context, accountId, slip} = await createRecordedSlip();
    const savings = await saveAccount(context, buildAccount({name: 'Savings'}));

    await saveDepositSlip(context, {...slip, accountId: savings.id});

    expect(await getBalance(context, accountId)).toBe(0);
    expect(await getBalance(context, savings.id)).toBe(10_000);
  });

  test('keeps the payee and category that were set in the register', async () => {
    const {context, slip, deposit} = await createRecordedSlip();
    const categoryId = getDefaultCategoryId('Sales');
    await saveTransaction(context, {
      ...deposit,
      payee: 'Market day',
      splits: [{categoryId, amount: 10_000}],
    });

    await saveDepositSlip(context, {...slip, cash: 12_500});

    expect(await getTransaction(context, deposit.id)).toMatchObject({
      payee: 'Market day',
      splits: [{categoryId, amount: 12_500}],
    });
  });

  test('keeps an amount that was corrected in the register when only the date changes', async () => {
    const {context, accountId, slip, deposit} = await createRecordedSlip();
    await saveTransaction(context, {...deposit, amount: 9_900});

    await saveDepositSlip(context, {...slip, date: '2027-01-11'});

    expect(await getBalance(context, accountId)).toBe(9_900);
  });

  test('refuses a new total once the deposit has cleared', async () => {
    const {context, slip, deposit} = await createRecordedSlip();
    await setTransactionCleared(context, deposit.id, true);

    await expect(
      saveDepositSlip(context, {...slip, cash: 12_500}),
    ).rejects.toMatchObject({
      code: 'depositSlips.errors.depositCleared',
    });
  });

  test('refuses a new total when the deposit has several splits', async () => {
    const {context, slip, deposit} = await createRecordedSlip();
    const split = {categoryId: getDefaultCategoryId('Sales'), amount: 5_000};
    await saveTransaction(context, {...deposit, splits: [split, split]});

    await expect(
      saveDepositSlip(context, {...slip, cash: 12_500}),
    ).rejects.toMatchObject({
      code: 'depositSlips.errors.depositSplit',
    });
  });

  test('does not restore a deleted deposit', async () => {
    const {context, accountId, slip, deposit} = await createRecordedSlip();
    await deleteTransaction(context, deposit.id);

    await saveDepositSlip(context, {...slip, cash: 12_500});

    expect(await getBalance(context, accountId)).toBe(0);
  });
});

test('deleting a slip keeps its deposit in the register', async () => {
  const {context, accountId, slip} = await createRecordedSlip();

  await deleteDepositSlip(context, slip.id);

  expect(await listDepositSlips(context)).toEqual([]);
  expect(await getBalance(context, accountId)).toBe(10_000);
});
