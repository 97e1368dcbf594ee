import {screen, waitFor} from '@testing-library/react-native';
import {saveTransaction} from '../../src/services/transactions';
import {buildCheck, createTestLedger} from '../support/ledger';
import {pressControl, renderApp} from '../support/renderApp';

// Jest runs this factory when the library is first required.
jest.mock('pdf-lib', () => {
  globalThis.isPdfLibraryLoaded = true;
  return jest.requireActual('pdf-lib');
});

test('the PDF library loads at the first print rather than at launch', async () => {
  const {adapters, context, accountId} = await createTestLedger();
  await saveTransaction(context, buildCheck({accountId}));
  await renderApp(adapters);
  await pressControl('Checking');
  await pressControl('City Water');
  await pressControl('Print');
  await screen.findByText('Load 1 sheet');
  expect(globalThis.isPdfLibraryLoaded).toBeUndefined();

  await pressControl('Print');

  await waitFor(() => expect(adapters.printer.jobs).toHaveLength(1));
  expect(globalThis.isPdfLibraryLoaded).toBe(true);
});
