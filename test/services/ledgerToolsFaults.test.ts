import {deleteCategory} from '../../src/services/categories';
import {saveFavorite} from '../../src/services/favorites';
import {
  finishReconciliation,
  getReconciliation,
  saveStatement,
} from '../../src/services/reconcile';
import {getRegisterPage} from '../../src/services/register';
import {
  saveTransaction,
  setTransactionCleared,
} from '../../src/services/transactions';
import {buildCheck, getDefaultCategoryId} from '../support/builders';
import {runWithEachFault} from '../support/faultInjection';
import {createTestLedger} from '../support/ledger';

const dining = getDefaultCategoryId('Dining');
const statement = {date: '2027-01-31', endingBalance: -2_500};

async function createFixture() {
  const ledger = await createTestLedger();
  const {context, accountId} = ledger;
  const fields = buildCheck({
    accountId,
    splits: [{categoryId: dining, amount: 2_500}],
  });
  const check = await saveTransaction(context, fields);
  await setTransactionCleared(context, check.id, true);
  await saveFavorite(context, fields);
  await saveStatement(context, accountId, statement);
  return ledger;
}

test('changes nothing when any step of deleting a category fails', async () => {
  const runs = await runWithEachFault(createFixture, ({context}) =>
    deleteCategory(context, dining, getDefaultCategoryId('Groceries')),
  );

  for (const {error, tablesBefore, tablesAfter} of runs) {
    expect(error).toBeDefined();
    expect(tablesAfter).toEqual(tablesBefore);
  }
});

test('finishes a reconciliation on retry after any step fails', async () => {
  const runs = await runWithEachFault(createFixture, ({context, accountId}) =>
    finishReconciliation(context, accountId, statement),
  );

  for (const {
    error,
    fixture: {context, accountId},
  } of runs) {
    expect(error).toBeDefined();
    expect(await getReconciliation(context, accountId)).toMatchObject({
      difference: 0,
    });
    await finishReconciliation(context, accountId, statement);
    expect(
      (await getRegisterPage(context, {accountId, isUnreconciled: true})).rows,
    ).toEqual([]);
  }
});
