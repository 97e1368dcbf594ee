import {screen} from '@testing-library/react-native';
import {createTestLedger} from '../support/ledger';
import {readLastJob} from '../support/printing';
import {listMicrLines} from '../support/readPdf';
import {
  fillFields,
  openTab,
  pressControl,
  renderApp,
} from '../support/renderApp';

test('acceptance 12: six bulk checks from 500 on 3-per-page paper print as two sheets numbered 500–505', async () => {
  const {adapters} = await createTestLedger({perPage: 3, nextCheckNo: 101});
  await renderApp(adapters);
  await openTab('Print');
  await pressControl(/^Bulk print/);

  await fillFields({'How many': '6', 'Starting number': '500'});
  await pressControl('Preview');
  await screen.findByText('Load 2 sheets');
  await pressControl('Print');

  await screen.findByText('Sent to the printer');
  expect(
    readLastJob(adapters).map(page =>
      listMicrLines(page).map(({text}) => text.split(' ')[0]),
    ),
  ).toEqual([
    ['⑈0500⑈', '⑈0501⑈', '⑈0502⑈'],
    ['⑈0503⑈', '⑈0504⑈', '⑈0505⑈'],
  ]);
});
