import {screen} from '@testing-library/react-native';
import {createTestContext, createTestLedger} from '../support/ledger';
import {createLedgerWithChecks} from '../support/printing';
import {
  fillFields,
  openTab,
  pressControl,
  pressInDialog,
  renderApp,
} from '../support/renderApp';

async function openBulkPrint({adapters}) {
  await renderApp(adapters);
  await openTab('Print');
  await pressControl(/^Bulk print/);
}

test('asks for an account on a fresh install', async () => {
  await openBulkPrint(await createTestContext());

  expect(await screen.findByText('Add an account first')).toBeOnTheScreen();
});

test('starts checks at the next check number', async () => {
  await openBulkPrint(await createTestLedger({nextCheckNo: 1200}));

  expect(await screen.findByLabelText('Starting number')).toHaveDisplayValue(
    '1200',
  );
});

test('starts deposit slips at 1', async () => {
  await openBulkPrint(await createTestLedger({nextCheckNo: 1200}));

  await pressControl('Deposit slips', 'radio');

  expect(await screen.findByDisplayValue('1')).toBeOnTheScreen();
});

test('refuses a count of 301', async () => {
  await openBulkPrint(await createTestLedger());

  await fillFields({'How many': '301'});
  await pressControl('Preview');

  expect(
    await screen.findByText('Enter a number from 1 to 300'),
  ).toBeOnTheScreen();
});

test('prints over used numbers only after a confirmation', async () => {
  const ledger = await createLedgerWithChecks();
  await openBulkPrint(ledger);
  await fillFields({'Starting number': '1040'});
  await pressControl('Preview');
  await screen.findByText('Check 1043 is already in your register.');

  await pressControl('Print');
  await pressInDialog('Cancel');
  await pressControl('Print');
  await pressInDialog('Print anyway');

  await screen.findByText('Sent to the printer');
  expect(ledger.adapters.printer.jobs).toHaveLength(1);
});

test('returns to the Print tab after printing, with no question', async () => {
  await openBulkPrint(await createTestLedger());
  await fillFields({'How many': '2'});
  await pressControl('Preview');
  await screen.findByText('Load 1 sheet');

  await pressControl('Print');

  expect(await screen.findByText('No checks waiting')).toBeOnTheScreen();
});

test('asks a personal account for its MICR order first', async () => {
  await openBulkPrint(
    await createTestLedger({size: 'personal', format: 'preprinted'}),
  );

  await pressControl('Preview');

  expect(await screen.findByText('One question first')).toBeOnTheScreen();
});
