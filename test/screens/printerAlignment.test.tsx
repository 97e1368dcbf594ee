import {screen} from '@testing-library/react-native';
import {createTestLedger} from '../support/ledger';
import {
  fillFields,
  openTab,
  pressControl,
  pressInDialog,
  renderApp,
} from '../support/renderApp';

async function openAlignment() {
  const {adapters} = await createTestLedger();
  await renderApp(adapters);
  await openTab('Print');
  await pressControl(/^Printer alignment/);
  return adapters;
}

async function saveMeasurements({
  A = '1 1/8',
  B = '7 3/8',
  C = '1',
  D = '10',
} = {}) {
  await fillFields({
    'Left edge to line A': A,
    'Left edge to line B': B,
    'Top edge to line C': C,
    'Top edge to line D': D,
  });
  await pressControl('Save correction');
}

test('prints the test page', async () => {
  const adapters = await openAlignment();

  await pressControl('Print test page');

  await screen.findByText('Sent to the printer');
  expect(adapters.printer.jobs.map(job => job.name)).toEqual([
    'Alignment test page',
  ]);
});

test('shows the correction for measurements in fractions', async () => {
  await openAlignment();

  await saveMeasurements();

  expect(
    await screen.findByText(/104\.0% width and 100\.0% height/),
  ).toBeOnTheScreen();
});

test('prints the corrected page once there is a correction', async () => {
  const adapters = await openAlignment();
  await saveMeasurements();

  await pressControl('Print corrected page');

  await screen.findByText('Sent to the printer');
  expect(adapters.printer.jobs.map(job => job.name)).toEqual([
    'Corrected page',
  ]);
});

test('refuses an implausible measurement at its field', async () => {
  await openAlignment();

  await saveMeasurements({B: '1'});

  expect(
    await screen.findByText(
      'This should be close to 7.5 in. Measure it again.',
    ),
  ).toBeOnTheScreen();
});

test('refuses a shrink that no correction can undo', async () => {
  await openAlignment();

  await saveMeasurements({A: '1.5', B: '7'});

  expect(
    await screen.findByText(/printed at 85% of its size/),
  ).toBeOnTheScreen();
});

test('removes a correction after a confirmation', async () => {
  await openAlignment();
  await saveMeasurements();

  await pressControl('Remove correction');
  await pressInDialog('Remove');

  expect(await screen.findByText('No correction')).toBeOnTheScreen();
});
