import {
  listAlignablePapers,
  printAlignmentPage,
  resetAlignment,
  saveMeasurements,
} from '../../../src/services/printing/alignment';
import {createTestLedger} from '../../support/ledger';
import {
  createLedgerWithChecks,
  DECLINING_USER,
  previewAndPrint,
  readLastJob,
} from '../../support/printing';
import {listMicrLines, listTexts} from '../../support/readPdf';

const PAPER_ID = 'check-business-blank-3';
const EIGHTH_INCH_LOW = {A: '1', B: '7 1/2', C: '1 1/8', D: '10.125'};

function saveInches(context, measurements) {
  return saveMeasurements(context, {
    paperId: PAPER_ID,
    unit: 'inches',
    measurements,
  });
}

async function listCorrectedPaperIds(context) {
  return (await listAlignablePapers(context))
    .filter(paper => paper.isCorrected)
    .map(paper => paper.id);
}

async function printPage({adapters, context}, kind) {
  const [paper] = await listAlignablePapers(context);
  await printAlignmentPage(context, paper, kind, DECLINING_USER);
  return readLastJob(adapters)[0];
}

test('lists the account’s stock, the blank stock for its bulk checks, and the slip papers', async () => {
  const {context} = await createTestLedger({format: 'preprinted'});

  expect((await listAlignablePapers(context)).map(paper => paper.id)).toEqual([
    'check-business-preprinted-3',
    'check-business-blank-3',
    'slip-personal',
    'slip-business',
    'slip-preprinted',
  ]);
});

test('a printer that prints 1/8 in low gets its checks 1/8 in higher', async () => {
  const {adapters, context, transactionIds} = await createLedgerWithChecks();
  await saveInches(context, EIGHTH_INCH_LOW);

  await previewAndPrint(context, {transactionIds});

  expect(listMicrLines(readLastJob(adapters)[0])[0].y / 72).toBeCloseTo(
    3.125,
    3,
  );
});

test('millimeters give the same correction', async () => {
  const {context} = await createTestLedger();
  const measurements = {A: '25.4', B: '190.5', C: '28.575', D: '257.175'};

  await saveMeasurements(context, {
    paperId: PAPER_ID,
    unit: 'millimeters',
    measurements,
  });

  expect(
    (await listAlignablePapers(context))[0].calibration.offsetY,
  ).toBeCloseTo(-9);
});

test('a correction applies to its own paper only', async () => {
  const {context} = await createTestLedger();

  await saveInches(context, EIGHTH_INCH_LOW);

  expect(await listCorrectedPaperIds(context)).toEqual([PAPER_ID]);
});

test('the proof page has the correction and the test page does not', async () => {
  const ledger = await createTestLedger();
  await saveInches(ledger.context, EIGHTH_INCH_LOW);
  const readCaptionY = async kind =>
    (await printPage(ledger, kind)).texts.find(({text}) => text === 'Line C')!
      .y;

  expect([await readCaptionY('test'), await readCaptionY('proof')]).toEqual([
    126, 117,
  ]);
});

test('the test page has no VOID while the app is locked', async () => {
  expect(
    listTexts(await printPage(await createTestLedger(), 'test')),
  ).not.toContain('VOID');
});

test('millimeters typed as inches are refused, and the stored correction stays', async () => {
  const {context} = await createTestLedger();
  await saveInches(context, EIGHTH_INCH_LOW);

  await expect(
    saveInches(context, {...EIGHTH_INCH_LOW, A: '25'}),
  ).rejects.toMatchObject({
    issues: [
      {
        path: 'A',
        code: 'alignment.validation.implausibleLength.inches',
        parameters: {expected: '1'},
      },
    ],
  });

  expect(await listCorrectedPaperIds(context)).toEqual([PAPER_ID]);
});

test('a reset removes the correction', async () => {
  const {context} = await createTestLedger();
  await saveInches(context, EIGHTH_INCH_LOW);

  await resetAlignment(context, PAPER_ID);

  expect(await listCorrectedPaperIds(context)).toEqual([]);
});
