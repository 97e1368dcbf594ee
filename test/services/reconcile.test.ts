import {saveAccount} from '../../src/services/accounts';
import {createServiceContext} from '../../src/services/context';
import {
  finishReconciliation,
  getReconciliation,
  saveStatement,
} from '../../src/services/reconcile';
import {
  getTransaction,
  saveTransaction,
  setTransactionCleared,
} from '../../src/services/transactions';
import {
  buildAccount,
  buildCheck,
  buildDeposit,
  createTestLedger,
} from '../support/ledger';

const statement = {date: '2026-12-31', endingBalance: 12_500};

/** The statement covers `deposit` and `check`, but not `outstandingCheck` or `laterCheck`. */
async function createBalancedLedger() {
  const ledger = await createTestLedger({openingBalance: 10_000});
  const {context, accountId} = ledger;
  const saveCheck = date =>
    saveTransaction(context, buildCheck({accountId, date}));
  const deposit = await saveTransaction(
    context,
    buildDeposit({accountId, date: '2026-12-01', amount: 5_000}),
  );
  const check = await saveCheck('2026-12-31');
  const outstandingCheck = await saveCheck('2026-12-30');
  const laterCheck = await saveCheck('2027-01-01');
  for (const {id} of [deposit, check, laterCheck]) {
    await setTransactionCleared(context, id, true);
  }
  await saveStatement(context, accountId, statement);
  return {...ledger, deposit, check, outstandingCheck, laterCheck};
}

const isReconciled = async (context, {id}) =>
  (await getTransaction(context, id)).reconciledAt !== null;

test('compares the statement with the transactions cleared through its date', async () => {
  const {context, accountId} = await createBalancedLedger();

  expect(await getReconciliation(context, accountId)).toEqual({
    statement,
    startingBalance: 10_000,
    clearedFlow: {income: 5_000, expense: 2_500},
    clearedBalance: 12_500,
    difference: 0,
  });
});

test('keeps the statement and the cleared transactions across a restart', async () => {
  const {adapters, accountId} = await createBalancedLedger();

  const context = await createServiceContext(adapters);

  expect(await getReconciliation(context, accountId)).toMatchObject({
    statement,
    difference: 0,
  });
});

test('keeps one statement for each account', async () => {
  const {context} = await createBalancedLedger();
  const other = await saveAccount(context, buildAccount({name: 'Savings'}));

  expect(await getReconciliation(context, other.id)).toBeNull();
});

test('reconciles only the transactions cleared through the statement date', async () => {
  const {context, accountId, deposit, check, outstandingCheck, laterCheck} =
    await createBalancedLedger();

  await finishReconciliation(context, accountId, statement);

  expect(
    await Promise.all(
      [deposit, check, outstandingCheck, laterCheck].map(transaction =>
        isReconciled(context, transaction),
      ),
    ),
  ).toEqual([true, true, false, false]);
});

test('closes the statement on finishing', async () => {
  const {context, accountId} = await createBalancedLedger();

  await finishReconciliation(context, accountId, statement);

  expect(await getReconciliation(context, accountId)).toBeNull();
});

test('refuses to finish with a difference of one cent', async () => {
  const {context, accountId, check} = await createBalancedLedger();

  await expect(
    finishReconciliation(context, accountId, {
      ...statement,
      endingBalance: 12_501,
    }),
  ).rejects.toMatchObject({
    code: 'reconcile.errors.notBalanced',
    parameters: {difference: '$0.01'},
  });
  expect(await isReconciled(context, check)).toBe(false);
});

test('starts the next statement from the reconciled balance', async () => {
  const {context, accountId} = await createBalancedLedger();
  await finishReconciliation(context, accountId, statement);

  await saveStatement(context, accountId, {
    date: '2027-01-31',
    endingBalance: 7_500,
  });

  expect(await getReconciliation(context, accountId)).toMatchObject({
    startingBalance: 12_500,
    clearedBalance: 10_000,
    difference: -2_500,
  });
});

test('rejects an ending balance that is not an amount', async () => {
  const {context, accountId} = await createTestLedger();

  await expect(
    saveStatement(context, accountId, {...statement, endingBalance: NaN}),
  ).rejects.toMatchObject({
    issues: [{path: 'endingBalance', code: 'validation.invalidAmount'}],
  });
});
