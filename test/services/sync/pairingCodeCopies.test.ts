import {printPairingCode} from '../../../src/services/sync/pairingCodeCopies';
import {createTestContext} from '../../support/ledger';
import {readLastJob} from '../../support/printing';
import {listTexts} from '../../support/readPdf';

test('prints the grouped code and its server', async () => {
  const {context, adapters} = await createTestContext();

  await printPairingCode(context, {
    code: 'ABCDEFGHJKMN01234567',
    serverUrl: 'https://sync.example.com',
  });

  expect(listTexts(readLastJob(adapters)[0])).toEqual(
    expect.arrayContaining([
      'ABCD-EFGH-JKMN-0123-4567',
      'Server address: https://sync.example.com',
    ]),
  );
});
