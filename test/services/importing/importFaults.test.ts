import {describeError} from '../../../src/locales/describeError';
import {applyImport} from '../../../src/services/importing/applyImport';
import {
  pickImportSource,
  readImportSource,
  saveLayoutSettings,
} from '../../../src/services/importing/importFiles';
import {getLastImport} from '../../../src/services/importing/lastImport';
import {reviewImport} from '../../../src/services/importing/reviewImport';
import {undoLastImport} from '../../../src/services/importing/undoImport';
import {saveTransaction} from '../../../src/services/transactions';
import {runWithEachFault} from '../../support/faultInjection';
import {buildQif, listEntries} from '../../support/importing';
import {buildCheck, createTestLedger} from '../../support/ledger';

const STORAGE_FULL_MESSAGE =
  'This device is out of storage. Free some space and try again.';

// One match, a new category, and enough new rows for two INSERT statements.
const NEW_ROW_COUNT = 501;
const FILE_TEXT = buildQif(
  'D1/12/27|T-25.00|N1001',
  ...new Array(NEW_ROW_COUNT).fill('D1/13/27|T-1.00|LParking'),
);

async function createLedger() {
  const ledger = await createTestLedger();
  await saveTransaction(
    ledger.context,
    buildCheck({accountId: ledger.accountId}),
  );
  ledger.adapters.files.fileToPick = {
    fileName: 'bank.qif',
    bytes: Buffer.from(FILE_TEXT),
  };
  return ledger;
}

async function importPickedFile({context, accountId}) {
  const source = await pickImportSource(context);
  await saveLayoutSettings(context, accountId, 'qif', {
    dateOrder: 'monthFirst',
  });
  const {layoutKey, accounts} = await readImportSource(
    context,
    accountId,
    source,
  );
  const request = {
    accountId,
    fileName: source.fileName,
    layoutKey,
    rows: accounts[0].rows,
  };
  await applyImport(context, await reviewImport(context, request));
}

async function createImportedLedger() {
  const ledger = await createLedger();
  await importPickedFile(ledger);
  return ledger;
}

const undoImport = ({context, accountId}) => undoLastImport(context, accountId);

function expectNoChange({failedCall, error, tablesBefore, tablesAfter}) {
  expect({
    failedCall,
    message: describeError(error),
    tables: tablesAfter,
  }).toEqual({
    failedCall,
    message: STORAGE_FULL_MESSAGE,
    tables: tablesBefore,
  });
}

test('an import that fails at any call changes nothing, and succeeds when repeated', async () => {
  for (const run of await runWithEachFault(createLedger, importPickedFile)) {
    expectNoChange(run);
    expect(
      await getLastImport(run.fixture.context, run.fixture.accountId),
    ).toBeNull();

    await importPickedFile(run.fixture);

    expect(await listEntries(run.fixture)).toHaveLength(1 + NEW_ROW_COUNT);
  }
});

test('an undo that fails at any call changes nothing, and succeeds when repeated', async () => {
  for (const run of await runWithEachFault(createImportedLedger, undoImport)) {
    expectNoChange(run);

    await undoImport(run.fixture);

    expect(await listEntries(run.fixture)).toMatchObject([{state: 'recorded'}]);
  }
});
