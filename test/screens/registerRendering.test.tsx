import {screen} from '@testing-library/react-native';
import {saveTransaction} from '../../src/services/transactions';
import {buildWithdrawal, createTestLedger} from '../support/ledger';
import {pressControl, renderApp} from '../support/renderApp';

const PAYEES = ['Bakery', 'Florist', 'Grocer'];

/** React gives a host element a new props object each time its parent renders. */
const listRowProps = () => PAYEES.map(payee => screen.getByText(payee).props);

test('toggling one row renders only that row again', async () => {
  const {adapters, context, accountId} = await createTestLedger();
  for (const payee of PAYEES) {
    await saveTransaction(context, buildWithdrawal({accountId, payee}));
  }
  await renderApp(adapters);
  await pressControl('Checking');
  await screen.findByText('Bakery');
  const propsBefore = listRowProps();

  await pressControl('Cleared: Florist', 'checkbox');
  await screen.findByRole('checkbox', {
    name: 'Cleared: Florist',
    checked: true,
  });

  expect(
    listRowProps().map((props, index) => props !== propsBefore[index]),
  ).toEqual([false, true, false]);
});
