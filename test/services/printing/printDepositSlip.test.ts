import {SLIP_FORMATS} from '../../../src/printing/depositSlip/slipPaper';
import {saveDepositSlip} from '../../../src/services/depositSlips';
import {
  previewDepositSlip,
  printDepositSlip,
} from '../../../src/services/printing/printDepositSlip';
import {buildDepositItems, buildDepositSlip} from '../../support/depositSlips';
import {dumpTables} from '../../support/faultInjection';
import {createTestLedger} from '../../support/ledger';
import {createPngImage} from '../../support/pngImages';
import {
  DECLINING_USER,
  readLastJob,
  unlockPrinting,
} from '../../support/printing';
import {
  listMicrLines,
  listTexts,
  measureTransitPosition,
} from '../../support/readPdf';

async function createLedgerWithSlip({account = {}, slip = {}} = {}) {
  const ledger = await createTestLedger(account);
  const {id: slipId} = await saveDepositSlip(
    ledger.context,
    buildDepositSlip({accountId: ledger.accountId, cash: 4_050, ...slip}),
  );
  return {...ledger, slipId};
}

async function printSlip({adapters, context, slipId}, format) {
  await printDepositSlip(context, {slipId, format}, DECLINING_USER);
  return readLastJob(adapters);
}

/** Checks of 1.00, 2.00 and so on. */
function buildAscendingItems(count: number) {
  return buildDepositItems(
    Array.from({length: count}, (_, index) => (index + 1) * 100),
  );
}

test('print case 11: rows 10 and 11 of eleven checks show 10.00 and 11.00, and the total 66.00', async () => {
  const ledger = await createLedgerWithSlip({
    slip: {cash: 0, items: buildAscendingItems(11)},
  });

  const [{texts}] = await printSlip(ledger, 'business');

  const readRow = (caption: string) => {
    const {x, y} = texts.find(({text}) => text === caption)!;
    return texts
      .filter(text => text.y === y && text.x > x)
      .map(({text}) => text);
  };
  expect(readRow('10')).toEqual(['Customer', '10.00']);
  expect(readRow('11')).toEqual(['Customer', '11.00']);
  expect(readRow('TOTAL $')).toEqual(['66.00']);
});

test('continuation slips show their position, their own total and the grand total', async () => {
  const ledger = await createLedgerWithSlip({
    slip: {cash: 0, items: buildAscendingItems(8)},
  });

  const [page] = await printSlip(ledger, 'personal');

  expect(
    listTexts(page).filter(text => /^(Slip|21\.|15\.)/.test(text)),
  ).toEqual([
    '21.00',
    'Slip 1 of 2 · All slips together $36.00',
    '15.00',
    'Slip 2 of 2 · All slips together $36.00',
  ]);
});

test.each(['personal', 'business'])(
  'the %s MICR line has no serial, and its routing number is in position',
  async format => {
    const [page] = await printSlip(await createLedgerWithSlip(), format);

    const [line] = listMicrLines(page);
    expect(line.text).toBe('⑆123456780⑆ 9876543210⑈');
    expect(measureTransitPosition(line)).toBeCloseTo(5.5625, 3);
  },
);

test('the MICR line has the deposit routing number when the account has one', async () => {
  const [page] = await printSlip(
    await createLedgerWithSlip({account: {depositRouting: '540900071'}}),
    'business',
  );

  expect(listMicrLines(page)[0].text).toBe('⑆540900071⑆ 9876543210⑈');
});

test('deposit-slip stock gets the values only', async () => {
  const ledger = await createLedgerWithSlip();
  await unlockPrinting(ledger.context);

  const [page] = await printSlip(ledger, 'preprinted');

  expect(page.texts.filter(({y}) => y < 252).map(({text}) => text)).toEqual([
    '01/10/2027',
    '40.50',
    '0',
    '40.50',
    '40.50',
  ]);
});

test('deposit-slip stock takes a sheet for every 18 checks', async () => {
  const ledger = await createLedgerWithSlip({
    slip: {items: buildAscendingItems(19)},
  });

  expect(await printSlip(ledger, 'preprinted')).toHaveLength(2);
});

test('a description with an emoji prints without it', async () => {
  const ledger = await createLedgerWithSlip({
    slip: {items: [{label: 'Bake sale 🧁', amount: 100}]},
  });

  expect(listTexts((await printSlip(ledger, 'business'))[0])).toContain(
    'Bake sale',
  );
});

describe.each(SLIP_FORMATS)('on %s paper', format => {
  test('a slip has both logos and the signature', async () => {
    const images = {
      logo: createPngImage(),
      bankLogo: createPngImage(),
      signature: createPngImage(),
    };

    const [page] = await printSlip(
      await createLedgerWithSlip({account: {images}}),
      format,
    );

    expect(page.imageCount).toBe(3);
  });

  test('every slip is marked VOID while the app is locked', async () => {
    const ledger = await createLedgerWithSlip({
      slip: {items: buildAscendingItems(19)},
    });

    const texts = (await printSlip(ledger, format)).flatMap(listTexts);

    expect(texts.filter(text => text === 'VOID')).toHaveLength(
      format === 'personal' ? 4 : 2,
    );
  });
});

test('a slip has no VOID after the purchase', async () => {
  const ledger = await createLedgerWithSlip();
  await unlockPrinting(ledger.context);

  expect(listTexts((await printSlip(ledger, 'business'))[0])).not.toContain(
    'VOID',
  );
});

test('printing changes no record', async () => {
  const ledger = await createLedgerWithSlip();
  const tablesBefore = dumpTables(ledger.adapters);

  await printSlip(ledger, 'business');

  expect(dumpTables(ledger.adapters)).toEqual(tablesBefore);
});

test('the first slip has the size of the account’s checks', async () => {
  const {context, slipId} = await createLedgerWithSlip({
    account: {size: 'personal'},
  });

  expect((await previewDepositSlip(context, {slipId})).format).toBe('personal');
});

test('the next slip has the format that was printed last', async () => {
  const {context, slipId} = await createLedgerWithSlip();

  await printDepositSlip(
    context,
    {slipId, format: 'preprinted'},
    DECLINING_USER,
  );

  expect((await previewDepositSlip(context, {slipId})).format).toBe(
    'preprinted',
  );
});
