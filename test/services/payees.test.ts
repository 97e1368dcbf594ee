import {getPayeeDefaults, suggestPayees} from '../../src/services/payees';
import {saveTransaction} from '../../src/services/transactions';
import {
  buildCheck,
  buildWithdrawal,
  createTestLedger,
  getDefaultCategoryId,
} from '../support/ledger';

async function createPayeeLedger() {
  const {context, accountId} = await createTestLedger();
  const splits = [
    {categoryId: getDefaultCategoryId('Utilities'), amount: 2_500},
  ];
  await saveTransaction(
    context,
    buildCheck({
      accountId,
      date: '2026-10-01',
      payee: 'city water',
      payeeAddress: ['1 Old Road'],
    }),
  );
  await saveTransaction(
    context,
    buildCheck({
      accountId,
      date: '2026-11-01',
      payee: 'City Water',
      payeeAddress: ['2 New Road'],
      splits,
    }),
  );
  await saveTransaction(
    context,
    buildWithdrawal({accountId, date: '2026-12-01', payee: 'City Water'}),
  );
  await saveTransaction(
    context,
    buildWithdrawal({accountId, date: '2026-12-05', payee: 'Waterside Café'}),
  );
  await saveTransaction(
    context,
    buildWithdrawal({
      accountId,
      date: '2026-12-09',
      payee: 'Clearwater Spa',
      memo: 'water',
    }),
  );
  return context;
}

test('suggests each payee with a matching word once, most recent first', async () => {
  expect(await suggestPayees(await createPayeeLedger(), 'WAT')).toEqual([
    'Waterside Café',
    'City Water',
  ]);
});

test('recalls the last address and category that were entered for a payee', async () => {
  expect(
    await getPayeeDefaults(await createPayeeLedger(), 'City Water'),
  ).toEqual({
    payeeAddress: ['2 New Road'],
    categoryId: getDefaultCategoryId('Utilities'),
  });
});
