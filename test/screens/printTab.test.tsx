import {screen} from '@testing-library/react-native';
import {createLedgerWithChecks, previewAndPrint} from '../support/printing';
import {
  openTab,
  pressControl,
  pressInDialog,
  renderApp,
} from '../support/renderApp';

async function openPrintTab({checkCount = 3, isPrinted = false} = {}) {
  const ledger = await createLedgerWithChecks({
    checks: Array(checkCount).fill({}),
  });
  if (isPrinted) {
    await previewAndPrint(ledger.context, {
      transactionIds: ledger.transactionIds,
    });
  }
  await renderApp(ledger.adapters);
  await openTab('Print');
  return ledger;
}

async function markFirstCheckHandwritten() {
  await pressControl('Options for check 1043');
  await pressInDialog(/^Mark as written by hand/);
}

test('prints the selected checks as one job, and the other keeps waiting', async () => {
  const {adapters} = await openPrintTab();

  await pressControl(/^Check 1043/, 'checkbox');
  await pressControl('Print 2 checks');
  await screen.findByText('Load 1 sheet');
  await pressControl('Print');

  expect(await screen.findByText('0 of 1 selected')).toBeOnTheScreen();
  expect(adapters.printer.jobs.map(job => job.name)).toEqual([
    'Checks 1044–1045',
  ]);
});

test('cannot print with nothing selected', async () => {
  await openPrintTab();

  await pressControl('Select all checks of Checking', 'checkbox');

  expect(
    await screen.findByRole('button', {name: 'Select checks to print'}),
  ).toBeDisabled();
});

test('selects only the checks that are shown', async () => {
  await openPrintTab({checkCount: 31});

  expect(await screen.findByText('30 of 31 selected')).toBeOnTheScreen();
});

test('a check marked as written by hand leaves the list', async () => {
  await openPrintTab({checkCount: 1});

  await markFirstCheckHandwritten();

  expect(await screen.findByText('No checks waiting')).toBeOnTheScreen();
});

test('Undo returns a handwritten check to the list', async () => {
  await openPrintTab({checkCount: 1});
  await markFirstCheckHandwritten();
  await screen.findByText('No checks waiting');

  await pressControl('Undo');

  expect(await screen.findByText('Print 1 check')).toBeOnTheScreen();
});

test.each([
  [/^Reprint this one/, 'Check 1044'],
  [/^Reprint from this check onward/, 'Checks 1044–1045'],
])('%s prints "%s" after a confirmation', async (option, expectedJobName) => {
  const {adapters} = await openPrintTab({isPrinted: true});
  await pressControl(/^Checks 1043–1045/);
  await pressInDialog(/^Check 1044/);

  await pressInDialog(option);
  await screen.findByText('Load 1 sheet');
  await pressControl('Print');
  await pressInDialog('Print again');

  await screen.findByText('Sent to the printer');
  expect(adapters.printer.jobs.at(-1)?.name).toBe(expectedJobName);
});
