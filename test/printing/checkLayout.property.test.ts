import fc from 'fast-check';
import {formatAmountInWords} from '../../src/domain/amountInWords';
import {MAX_AMOUNT} from '../../src/domain/limits';
import {
  CHECK_FORMATS,
  CHECK_SIZES,
  CHECKS_PER_PAGE,
  MICR_ORDERS,
} from '../../src/domain/records';
import {
  layOutCheck,
  layOutCheckCopy,
} from '../../src/printing/check/layOutCheck';
import {
  CLEAR_BAND_HEIGHT,
  getStockGeometry,
} from '../../src/printing/stockGeometry';
import {addVoidMark} from '../../src/printing/watermark';
import {isInside, isOverlapping, listInkBounds} from '../support/inkBounds';
import {
  buildTemplate,
  listPrintedTexts,
  loadTestFonts,
} from '../support/printing';

const PAPERS = CHECK_SIZES.flatMap(size =>
  CHECK_FORMATS.flatMap(format =>
    CHECKS_PER_PAGE.map(perPage => ({size, format, perPage})),
  ),
);
const RUN_OPTIONS = {numRuns: 40};

// Wide, narrow, tall and descending characters.
const word = fc.string({
  unit: fc.constantFrom(...'WMÅÉÑaeilrtgjpqy,.&1'),
  minLength: 1,
  maxLength: 14,
});
const createText = (maxWordCount: number) =>
  fc
    .array(word, {minLength: 1, maxLength: maxWordCount, size: 'max'})
    .map(words => words.join(' '));
const address = fc.array(createText(6), {maxLength: 5});
const image = fc.option(
  fc.record({
    pngBase64: fc.constant(''),
    width: fc.integer({min: 1, max: 4096}),
    height: fc.integer({min: 1, max: 4096}),
  }),
);
const amount = fc.oneof(
  fc.integer({min: 1, max: MAX_AMOUNT}),
  fc.constantFrom(77_777_777_777, MAX_AMOUNT),
);

const sample = fc.record({
  account: fc.record({
    ownerLine1: createText(12),
    ownerLine2: fc.oneof(fc.constant(''), createText(8)),
    address,
    bankName: createText(12),
    bankAddress: address,
    fractionalRouting: fc.constantFrom('', '70-5678/1234'),
    accountNo: fc.stringMatching(/^\d{4,10}$/),
    micrOrder: fc.constantFrom(...MICR_ORDERS),
  }),
  images: fc.record({logo: image, bankLogo: image, signature: image}),
  check: fc.record({
    checkNo: fc.integer({min: 1, max: 999_999}),
    date: fc.constant('2027-12-28'),
    payee: createText(25),
    payeeAddress: address,
    amount,
    memo: fc.oneof(fc.constant(''), createText(60)),
    splits: fc.array(fc.record({categoryName: createText(20), amount}), {
      maxLength: 12,
    }),
  }),
});

let fonts;
beforeAll(async () => {
  fonts = await loadTestFonts();
});

describe.each(PAPERS)('$size, $format, $perPage per page', paper => {
  const {itemSize, slots} = getStockGeometry(paper);
  const checkBounds = {
    left: 0,
    top: 0,
    right: itemSize.width,
    bottom: itemSize.height,
  };

  function assertForEachCheck(assertItem, layOutItem = layOutCheck) {
    fc.assert(
      fc.property(sample, ({account, images, check}) => {
        assertItem(
          layOutItem(
            buildTemplate(fonts, {...account, ...paper}, images),
            check,
          ),
          check,
        );
      }),
      RUN_OPTIONS,
    );
  }

  function findOverlaps(item) {
    const inks = item.map(element => ({
      element,
      bounds: listInkBounds(fonts, element),
    }));
    return inks.flatMap((first, index) =>
      inks
        .slice(index + 1)
        .filter(second =>
          first.bounds.some(bounds =>
            second.bounds.some(other => isOverlapping(bounds, other)),
          ),
        )
        // A signature rests on its line.
        .filter(
          second =>
            !(first.element.type === 'image' && second.element.type === 'line'),
        )
        .map(second => [first.element, second.element]),
    );
  }

  function findOutliers(item, isAllowed) {
    return item.filter(
      element =>
        !element.isPreviewOnly &&
        !listInkBounds(fonts, element).every(bounds =>
          isAllowed(bounds, element),
        ),
    );
  }

  test('no two fields overlap', () => {
    assertForEachCheck(item => expect(findOverlaps(item)).toEqual([]));
  });

  test('nothing leaves its check or its stub', () => {
    const walletStub = {...checkBounds, left: -180, right: 0};
    const voucherStubs = [
      {...checkBounds, top: 252, bottom: 504},
      {...checkBounds, top: 504, bottom: 792},
    ];
    const stubs =
      paper.size === 'personal'
        ? [walletStub]
        : voucherStubs.filter(() => paper.perPage === 1);
    assertForEachCheck(item =>
      expect(
        findOutliers(addVoidMark(fonts, item, itemSize), bounds =>
          [checkBounds, ...stubs].some(area => isInside(bounds, area)),
        ),
      ).toEqual([]),
    );
  });

  test('print case 2: no ink is within 0.25 in of a sheet edge', () => {
    const [{x}] = slots;
    const printableArea = {
      left: 18 - x,
      top: 18,
      right: 594 - x,
      bottom: 774 - slots.at(-1).y,
    };
    assertForEachCheck(item =>
      expect(
        findOutliers(addVoidMark(fonts, item, itemSize), bounds =>
          isInside(bounds, printableArea),
        ),
      ).toEqual([]),
    );
  });

  test('the amount in words is never cut', () => {
    assertForEachCheck((item, check) =>
      expect(listPrintedTexts(item).join(' ')).toContain(
        formatAmountInWords(check.amount),
      ),
    );
  });

  if (paper.format === 'standard') {
    test('only the MICR line enters the clear band', () => {
      const clearBand = {
        ...checkBounds,
        top: itemSize.height - CLEAR_BAND_HEIGHT,
      };
      assertForEachCheck(item =>
        expect(
          findOutliers(
            addVoidMark(fonts, item, itemSize),
            bounds => !isOverlapping(bounds, clearBand),
          ),
        ).toMatchObject([{font: 'micr'}]),
      );
    });
  }

  if (paper.size === 'business') {
    test('no two fields of the copy overlap', () => {
      assertForEachCheck(
        item => expect(findOverlaps(item)).toEqual([]),
        layOutCheckCopy,
      );
    });
  }
});
