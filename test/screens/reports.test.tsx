import {screen} from '@testing-library/react-native';
import {saveTransaction} from '../../src/services/transactions';
import {
  buildCheck,
  buildDeposit,
  getDefaultCategoryId,
} from '../support/builders';
import {createTestLedger} from '../support/ledger';
import {
  openTab,
  pressControl,
  pressInDialog,
  renderApp,
} from '../support/renderApp';

async function openReports() {
  const {adapters, context, accountId} = await createTestLedger();
  await saveTransaction(
    context,
    buildDeposit({accountId, date: '2017-06-01', amount: 70_000}),
  );
  await saveTransaction(
    context,
    buildCheck({
      accountId,
      date: '2026-12-15',
      payee: 'Landlord',
      amount: 7_500,
    }),
  );
  await saveTransaction(
    context,
    buildCheck({
      accountId,
      splits: [
        {categoryId: getDefaultCategoryId('Utilities'), amount: 2_000},
        {categoryId: getDefaultCategoryId('Housing'), amount: 500},
      ],
    }),
  );
  await renderApp(adapters);
  await openTab('Reports');
  return adapters;
}

async function chooseRange(name) {
  await pressControl('Last 12 months');
  await pressInDialog(name);
}

test('shows uncategorized money with its share', async () => {
  await openReports();

  expect(
    await screen.findByRole('button', {name: 'Uncategorized'}),
  ).toHaveTextContent(/\$75\.0075\.0%$/);
});

test('opens the transactions of a category, under its part of their total', async () => {
  await openReports();

  await pressControl(/^Utilities/);

  expect(await screen.findByText('City Water')).toBeOnTheScreen();
  expect(await screen.findByText('−$20.00')).toBeOnTheScreen();
  expect(screen.queryByText('Landlord')).toBeNull();
});

test('opens the transactions of a month from its bars', async () => {
  await openReports();

  await pressControl('December 2026: income $0.00, expenses $75.00');

  expect(await screen.findByText('Landlord')).toBeOnTheScreen();
  expect(screen.queryByText('City Water')).toBeNull();
});

test('groups ten years by year', async () => {
  await openReports();

  await chooseRange(/All time/);

  expect(
    await screen.findByLabelText('2017: income $700.00, expenses $0.00'),
  ).toBeOnTheScreen();
});

test('pages through ten years twelve months at a time', async () => {
  await openReports();
  await chooseRange(/All time/);

  await pressControl('Month', 'radio');
  await pressControl('Earlier');

  expect(await screen.findByText('Feb 2025 – Jan 2026')).toBeOnTheScreen();
});

test('does not recompute the report while another tab is focused', async () => {
  const adapters = await openReports();
  await screen.findByText('By category');
  await openTab('Accounts');
  await pressControl(/^Checking/);
  const execute = jest.spyOn(adapters.sqlDriver, 'execute');

  await pressControl('Cleared: Landlord', 'checkbox');
  await screen.findByRole('checkbox', {
    name: 'Cleared: Landlord',
    checked: true,
  });

  expect(execute).not.toHaveBeenCalledWith(
    expect.stringContaining('GROUP BY month, categoryId'),
    expect.anything(),
  );
});
