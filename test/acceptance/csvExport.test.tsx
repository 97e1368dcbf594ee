import {screen, waitFor} from '@testing-library/react-native';
import {saveTransaction} from '../../src/services/transactions';
import {buildCheck, buildDeposit, buildWithdrawal} from '../support/builders';
import {parseCsvRows} from '../support/csvExport';
import {createTestLedger} from '../support/ledger';
import {
  openTab,
  pressControl,
  pressInDialog,
  renderApp,
} from '../support/renderApp';

async function openExportWithThreeTransactions() {
  const {adapters, context, accountId} = await createTestLedger();
  await saveTransaction(
    context,
    buildDeposit({accountId, date: '2026-12-31', amount: 10_000}),
  );
  await saveTransaction(context, buildCheck({accountId, date: '2027-01-02'}));
  await saveTransaction(
    context,
    buildWithdrawal({accountId, date: '2027-01-09'}),
  );
  await renderApp(adapters);
  await openTab('Settings');
  await pressControl(/Export/);
  return adapters.files;
}

async function exportFile(files) {
  await pressControl('Export');
  await waitFor(() => expect(files.sharedFiles).toHaveLength(1));
  await screen.findByRole('button', {name: 'Export', busy: false});
  return files.sharedFiles[0];
}

test('acceptance 8: exports a header and three rows with ISO dates', async () => {
  const files = await openExportWithThreeTransactions();

  const {text} = await exportFile(files);

  expect(text.split('\r\n').map(line => line.split(',')[0])).toEqual([
    '\ufeffDate',
    '2026-12-31',
    '2027-01-02',
    '2027-01-09',
    '',
  ]);
});

test('exports only the chosen dates', async () => {
  const files = await openExportWithThreeTransactions();

  await pressControl(/Dates/);
  await pressInDialog(/Last month/);
  await screen.findByText('1 entry');
  const {text} = await exportFile(files);

  expect(parseCsvRows(text)).toMatchObject([{Date: '2026-12-31'}]);
});

test('shows why the file could not be written', async () => {
  const files = await openExportWithThreeTransactions();
  files.shareFile = () => Promise.reject(new Error('ENOSPC'));

  await pressControl('Export');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});
