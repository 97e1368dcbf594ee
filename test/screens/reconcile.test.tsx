import {fireEvent, screen} from '@testing-library/react-native';
import {getReconciliation, saveStatement} from '../../src/services/reconcile';
import {getTransaction, saveTransaction} from '../../src/services/transactions';
import {buildCheck} from '../support/builders';
import {createTestLedger} from '../support/ledger';
import {
  fillFields,
  pressControl,
  pressInDialog,
  renderApp,
} from '../support/renderApp';

async function createLedgerWithCheck() {
  const ledger = await createTestLedger({openingBalance: 10_000});
  const check = await saveTransaction(
    ledger.context,
    buildCheck({accountId: ledger.accountId, date: '2026-12-15'}),
  );
  return {...ledger, check};
}

async function openReconcile(adapters) {
  await renderApp(adapters);
  await pressControl(/^Checking/);
  await pressControl('More');
  await pressInDialog(/Reconcile/);
}

test('finishes once the checked entries match the statement', async () => {
  const {adapters, context, check} = await createLedgerWithCheck();
  await openReconcile(adapters);

  await fillFields({'Ending balance': '75.00'});
  await pressControl('Continue');
  await screen.findByText('Statement is lower by');
  await pressControl('Cleared: City Water', 'checkbox');
  await pressControl('Finish');

  expect(await screen.findByText('1 entry reconciled')).toBeOnTheScreen();
  expect((await getTransaction(context, check.id)).reconciledAt).not.toBeNull();
});

test('resumes a remembered statement with Finish disabled while it differs', async () => {
  const {adapters, context, accountId} = await createLedgerWithCheck();
  await saveStatement(context, accountId, {
    date: '2026-12-31',
    endingBalance: 7_500,
  });

  await openReconcile(adapters);

  expect(
    await screen.findByText('Statement of Dec 31, 2026'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Finish'})).toBeDisabled();
});

test('stores the balance of an overdrawn statement as negative', async () => {
  const {adapters, context, accountId} = await createLedgerWithCheck();
  await openReconcile(adapters);

  await fillFields({'Ending balance': '12.34'});
  fireEvent(screen.getByLabelText('Overdrawn'), 'valueChange', true);
  await pressControl('Continue');
  await screen.findByText('Statement balance');

  expect(
    (await getReconciliation(context, accountId)).statement.endingBalance,
  ).toBe(-1_234);
});

test('requires an ending balance', async () => {
  const {adapters} = await createLedgerWithCheck();
  await openReconcile(adapters);

  await pressControl('Continue');

  expect(await screen.findByText('This is required')).toBeOnTheScreen();
});
