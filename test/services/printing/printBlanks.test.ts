import {getAccountSummary} from '../../../src/services/accounts';
import {
  previewBlanks,
  printBlanks,
  type BlankJobRequest,
} from '../../../src/services/printing/printBlanks';
import {saveTransaction} from '../../../src/services/transactions';
import {buildCheck} from '../../support/builders';
import {runWithEachFault} from '../../support/faultInjection';
import {createTestLedger} from '../../support/ledger';
import {createPngImage} from '../../support/pngImages';
import {
  DECLINING_USER,
  readLastJob,
  unlockPrinting,
} from '../../support/printing';
import {listMicrLines, listTexts} from '../../support/readPdf';

function createLedger(account = {}) {
  return createTestLedger({nextCheckNo: 500, ...account});
}

function previewJob(
  {context, accountId},
  overrides: Partial<BlankJobRequest> = {},
) {
  return previewBlanks(context, {
    accountId,
    kind: 'checks',
    count: 3,
    startNo: 500,
    slipSize: 'business',
    hasPreprintedForm: false,
    ...overrides,
  });
}

async function printJob(ledger, overrides: Partial<BlankJobRequest> = {}) {
  return printBlanks(
    ledger.context,
    await previewJob(ledger, overrides),
    DECLINING_USER,
  );
}

async function readNextCheckNo({context, accountId}) {
  return (await getAccountSummary(context, accountId)).account.nextCheckNo;
}

describe('the pages', () => {
  test('print case 9: seven checks from 500 are one job of three pages', async () => {
    const ledger = await createLedger();

    await printJob(ledger, {count: 7});

    expect(ledger.adapters.printer.jobs).toHaveLength(1);
    expect(
      readLastJob(ledger.adapters).map(page =>
        listMicrLines(page).map(({text}) => text.split(' ')[0]),
      ),
    ).toEqual([
      ['⑈0500⑈', '⑈0501⑈', '⑈0502⑈'],
      ['⑈0503⑈', '⑈0504⑈', '⑈0505⑈'],
      ['⑈0506⑈'],
    ]);
  });

  test.each([
    ['checks', ['500', '⑈0500⑈ ⑆123456780⑆ 9876543210⑈']],
    ['depositSlips', ['⑆123456780⑆ 9876543210⑈', 'No. 500']],
  ] as const)(
    '%s on paper that has the form get only the number and MICR line',
    async (kind, expectedTexts) => {
      const ledger = await createLedger();
      await unlockPrinting(ledger.context);

      await printJob(ledger, {kind, count: 1, hasPreprintedForm: true});

      expect(readLastJob(ledger.adapters).flatMap(listTexts)).toEqual(
        expectedTexts,
      );
    },
  );

  test.each(['checks', 'depositSlips'] as const)(
    '%s never get the signature',
    async kind => {
      const ledger = await createLedger({
        images: {signature: createPngImage()},
      });

      await printJob(ledger, {kind});

      expect(readLastJob(ledger.adapters)[0].imageCount).toBe(0);
    },
  );

  test.each(['checks', 'depositSlips'] as const)(
    '%s are each marked VOID while the app is locked',
    async kind => {
      const ledger = await createLedger();

      await printJob(ledger, {kind});

      expect(
        readLastJob(ledger.adapters)
          .flatMap(listTexts)
          .filter(text => text === 'VOID'),
      ).toHaveLength(3);
    },
  );

  test('checks continue on the partly used sheet', async () => {
    const ledger = await createLedger();
    await printJob(ledger, {count: 1});

    expect((await previewJob(ledger, {startNo: 501})).feed.startSlotIndex).toBe(
      1,
    );
  });
});

describe('the next check number', () => {
  test('moves past a submitted range', async () => {
    const ledger = await createLedger();

    await printJob(ledger, {count: 6});

    expect(await readNextCheckNo(ledger)).toBe(506);
  });

  test('is not lowered by a range below it', async () => {
    const ledger = await createLedger();

    await printJob(ledger, {startNo: 100});

    expect(await readNextCheckNo(ledger)).toBe(500);
  });

  test('is not used up by deposit slips', async () => {
    const ledger = await createLedger();

    await printJob(ledger, {kind: 'depositSlips'});

    expect(await readNextCheckNo(ledger)).toBe(500);
  });

  test.each(['cancelled', 'failed', 'unknown'] as const)(
    'stays when the job is %s',
    async result => {
      const ledger = await createLedger();
      ledger.adapters.printer.result = result;

      await printJob(ledger);

      expect(await readNextCheckNo(ledger)).toBe(500);
    },
  );

  test('moves exactly when the printer got the job, whichever call fails once', async () => {
    const retryingUser = {...DECLINING_USER, confirmRetry: async () => true};

    const runs = await runWithEachFault(createLedger, async ledger =>
      printBlanks(ledger.context, await previewJob(ledger), retryingUser),
    );

    for (const {fixture, failedCall} of runs) {
      const expectedCheckNo =
        fixture.adapters.printer.jobs.length === 1 ? 503 : 500;
      expect([failedCall, await readNextCheckNo(fixture)]).toEqual([
        failedCall,
        expectedCheckNo,
      ]);
    }
  });
});

describe('an overlap', () => {
  test('lists the numbers of the range that are in the register', async () => {
    const ledger = await createLedger();
    for (const checkNo of [499, 501, 503]) {
      await saveTransaction(
        ledger.context,
        buildCheck({accountId: ledger.accountId, checkNo}),
      );
    }

    expect((await previewJob(ledger)).overlap.usedCheckNos).toEqual([501]);
  });

  test('is reported for a range that was bulk printed before', async () => {
    const ledger = await createLedger();
    await printJob(ledger);

    expect((await previewJob(ledger)).overlap.isBelowNextCheckNo).toBe(true);
  });

  test('that arises after the preview stops the job', async () => {
    const ledger = await createLedger();
    const preview = await previewJob(ledger);
    await saveTransaction(
      ledger.context,
      buildCheck({accountId: ledger.accountId}),
    );

    await expect(
      printBlanks(ledger.context, preview, DECLINING_USER),
    ).rejects.toMatchObject({
      code: 'bulkPrint.errors.changedSincePreview',
    });
  });
});

describe('a refusal', () => {
  test.each([0, 301, 1.5, NaN])('names a count of %d', async count => {
    await expect(
      previewJob(await createLedger(), {count}),
    ).rejects.toMatchObject({
      issues: [{path: 'count', code: 'bulkPrint.validation.invalidCount'}],
    });
  });

  test('names a range that passes the highest check number', async () => {
    await expect(
      previewJob(await createLedger(), {startNo: 999_999_998}),
    ).rejects.toMatchObject({
      issues: [{path: 'startNo', code: 'bulkPrint.validation.rangeTooHigh'}],
    });
  });

  test('names the first number whose MICR line does not fit', async () => {
    const ledger = await createLedger({
      size: 'personal',
      micrOrder: 'serialLast',
      accountNo: '1234567890123',
    });

    await expect(previewJob(ledger, {startNo: 9_998})).rejects.toMatchObject({
      parameters: {checkNo: 10_000},
    });
  });
});
