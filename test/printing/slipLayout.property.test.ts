import fc from 'fast-check';
import {MAX_AMOUNT} from '../../src/domain/limits';
import {formatAmount} from '../../src/domain/money';
import {CHECK_SIZES} from '../../src/domain/records';
import {calculateDepositTotal} from '../../src/domain/schemas/depositSlipSchema';
import {
  layOutBlankSlips,
  layOutDepositSlip,
} from '../../src/printing/depositSlip/layOutDepositSlip';
import {
  getSlipPaper,
  SLIP_FORMATS,
} from '../../src/printing/depositSlip/slipPaper';
import {CLEAR_BAND_HEIGHT} from '../../src/printing/stockGeometry';
import {addVoidMark} from '../../src/printing/watermark';
import {isInside, isOverlapping, listInkBounds} from '../support/inkBounds';
import {
  buildTemplate,
  listPrintedTexts,
  loadTestFonts,
} from '../support/printing';

const MAX_ITEM_COUNT = 20;

const text = fc.stringMatching(
  /^[WÅÉagjpy,1]{1,12}( [WÅÉagjpy,1]{1,12}){0,7}$/,
);
const address = fc.array(text, {maxLength: 5});
const dimension = fc.integer({min: 1, max: 4096});
const image = fc.option(
  fc.record({pngBase64: fc.constant(''), width: dimension, height: dimension}),
);
const maxLineAmount = Math.floor(MAX_AMOUNT / (MAX_ITEM_COUNT + 1));

const deposit = fc
  .oneof(
    fc.record({
      cash: fc.integer({min: 1, max: maxLineAmount}),
      items: fc.array(
        fc.record({
          label: text,
          amount: fc.integer({min: 1, max: maxLineAmount}),
        }),
        {
          maxLength: MAX_ITEM_COUNT,
          size: 'max',
        },
      ),
    }),
    fc.record({
      cash: fc.constant(0),
      items: text.map(label => [{label, amount: MAX_AMOUNT}]),
    }),
  )
  .map(amounts => ({
    ...amounts,
    date: '2027-12-28',
    total: calculateDepositTotal(amounts),
  }));

const sample = fc.record({
  account: fc.record({
    size: fc.constantFrom(...CHECK_SIZES),
    ownerLine1: text,
    ownerLine2: text,
    address,
    bankName: text,
    bankAddress: address,
    accountNo: fc.stringMatching(/^\d{4,17}$/),
  }),
  images: fc.record({logo: image, bankLogo: image, signature: image}),
  deposit,
  slipNo: fc.integer({min: 1, max: 999_999_998}),
});

let fonts;
beforeAll(async () => {
  fonts = await loadTestFonts();
});

describe.each(SLIP_FORMATS)('%s', format => {
  const {itemSize, slots} = getSlipPaper(format).geometry;
  const slipBounds = {
    left: 0,
    top: 0,
    right: itemSize.width,
    bottom: itemSize.height,
  };
  const isBlankPaper = format !== 'preprinted';

  /** Checks the filled-in slips of each sample, and its blank slip. */
  function assertForEachSlip(assertItem) {
    fc.assert(
      fc.property(sample, input => {
        const template = buildTemplate(fonts, input.account, input.images);
        layOutDepositSlip(template, input.deposit, format).forEach(assertItem);
        if (isBlankPaper) {
          layOutBlankSlips(template, [input.slipNo], {
            size: format,
            hasPreprintedForm: false,
          }).forEach(assertItem);
        }
      }),
      {numRuns: 25},
    );
  }

  function listMarkedElements(item) {
    return addVoidMark(fonts, item, itemSize).filter(
      element => !element.isPreviewOnly,
    );
  }

  function isWithin(element, area) {
    return listInkBounds(fonts, element).every(bounds =>
      isInside(bounds, area),
    );
  }

  test('no text overlaps other text, an image or a line', () => {
    assertForEachSlip(item => {
      const inks = item.map(element => ({
        element,
        bounds: listInkBounds(fonts, element),
      }));
      const overlaps = inks
        .filter(({element}) => element.type === 'text')
        .flatMap(ink =>
          inks
            .filter(
              other =>
                other !== ink &&
                other.bounds.some(bounds =>
                  isOverlapping(bounds, ink.bounds[0]),
                ),
            )
            .map(other => [ink.element, other.element]),
        );
      expect(overlaps).toEqual([]);
    });
  });

  test('only cut lines and the summary lie outside the slip', () => {
    const summaryBounds = {...slipBounds, top: itemSize.height, bottom: 792};
    assertForEachSlip(item => {
      const outliers = listMarkedElements(item)
        .filter(element => !isWithin(element, slipBounds))
        .filter(element =>
          isBlankPaper
            ? !element.dashLength
            : !isWithin(element, summaryBounds),
        );
      expect(outliers).toEqual([]);
    });
  });

  test('no ink is within 0.25 in of a sheet edge', () => {
    // A cut line ends at the margin, and its bounds add half its width.
    const margin = 17.75;
    const printableArea = {
      left: margin - slots[0].x,
      top: margin,
      right: 612 - margin - slots[0].x,
      bottom: 792 - margin - slots.at(-1).y,
    };
    assertForEachSlip(item =>
      expect(
        listMarkedElements(item).filter(
          element => !isWithin(element, printableArea),
        ),
      ).toEqual([]),
    );
  });

  test('the clear band has the MICR line on blank paper, and nothing else', () => {
    const clearBand = {...slipBounds, top: itemSize.height - CLEAR_BAND_HEIGHT};
    assertForEachSlip(item => {
      const bandElements = listMarkedElements(item).filter(element =>
        listInkBounds(fonts, element).some(bounds =>
          isOverlapping(bounds, clearBand),
        ),
      );
      expect(bandElements).toMatchObject(isBlankPaper ? [{font: 'micr'}] : []);
    });
  });

  test('every amount prints in full', () => {
    fc.assert(
      fc.property(deposit, content => {
        const texts = layOutDepositSlip(
          buildTemplate(fonts),
          content,
          format,
        ).flatMap(listPrintedTexts);
        const amounts = [
          content.cash,
          ...content.items.map(item => item.amount),
        ].filter(Boolean);
        expect(texts).toEqual(
          expect.arrayContaining(amounts.map(formatAmount)),
        );
      }),
    );
  });
});
