import {CHECK_FORMATS, CHECK_SIZES} from '../../src/domain/records';
import {assertPrintable} from '../../src/printing/assertPrintable';
import {getCheckFields} from '../../src/printing/check/checkFields';
import {
  layOutBlankChecks,
  layOutCheck,
  layOutCheckCopy,
} from '../../src/printing/check/layOutCheck';
import {convertToBounds, isInside, listInkBounds} from '../support/inkBounds';
import {createPngImage} from '../support/pngImages';
import {
  buildCheckContent,
  buildTemplate,
  listPrintedTexts,
  loadTestFonts,
} from '../support/printing';

const MICR_LINE = '⑈01043⑈ ⑆123456780⑆ 9876543210⑈';
const logo = createPngImage();
const signature = createPngImage({seed: 1});

let fonts;
beforeAll(async () => {
  fonts = await loadTestFonts();
});

function layOut(account = {}, check = {}, images = {}) {
  return layOutCheck(
    buildTemplate(fonts, account, images),
    buildCheckContent(check),
  );
}

function findText(item, text) {
  return item.find(element => element.text === text);
}

function listPrinted(item, type) {
  return item.filter(
    element => element.type === type && !element.isPreviewOnly,
  );
}

describe('blank stock', () => {
  test('has everything that makes a check', () => {
    expect(listPrintedTexts(layOut())).toEqual(
      expect.arrayContaining([
        'Example Studio LLC',
        'Example Bank',
        '1043',
        '01/10/2027',
        'City Water',
        '**1,205.40',
        'One thousand two hundred five and 40/100',
        MICR_LINE,
      ]),
    );
  });

  test('sets a second bold name on personal size', () => {
    expect(
      findText(
        layOut({size: 'personal', ownerLine2: 'Joint Holder'}),
        'Joint Holder',
      ).font,
    ).toBe('bold');
  });

  test('puts both addresses in the windows of a #8 envelope', () => {
    const item = layOut(
      {},
      {payeeAddress: ['Suite 4', '2200 Commerce Drive', 'Peoria, IL 61602']},
    );
    const getInk = text => listInkBounds(fonts, findText(item, text))[0];
    const senderWindow = {left: 54, top: 36, right: 277, bottom: 83};
    const payeeWindow = {left: 72, top: 144, right: 313, bottom: 189.4};

    expect(
      ['Example Studio LLC', 'Springfield, IL 62701'].map(text =>
        isInside(getInk(text), senderWindow),
      ),
    ).toEqual([true, true]);
    expect(
      ['Suite 4', 'Peoria, IL 61602'].map(text =>
        isInside(getInk(text), payeeWindow),
      ),
    ).toEqual([true, true]);
  });
});

test.each([
  {size: 'business', format: 'standard'},
  {size: 'personal', format: 'preprinted'},
])('ignores the second name on $size $format', paper => {
  expect(
    findText(layOut({...paper, ownerLine2: 'Joint Holder'}), 'Joint Holder'),
  ).toBeUndefined();
});

describe('pre-printed stock', () => {
  test('prints only the filled-in values', () => {
    expect(
      listPrintedTexts(layOut({format: 'preprinted'}, {memo: 'January'})),
    ).toEqual([
      '01/10/2027',
      'City Water',
      '**1,205.40',
      'One thousand two hundred five and 40/100',
      expect.stringMatching(/^\*+$/),
      'January',
    ]);
  });

  test('prints the logo and the signature', () => {
    expect(
      listPrinted(
        layOut({format: 'preprinted'}, {}, {logo, signature}),
        'image',
      ).map(element => element.image),
    ).toEqual([logo, signature]);
  });

  test('shows its own MICR line in the preview only', () => {
    expect(
      findText(layOut({format: 'preprinted'}), MICR_LINE).isPreviewOnly,
    ).toBe(true);
  });

  test('gets five rules if it has none', () => {
    expect(listPrinted(layOut({format: 'preprinted'}), 'line')).toHaveLength(5);
  });

  test('gets the memo but no memo line if it is lined', () => {
    const item = layOut({format: 'preprintedLined'}, {memo: 'January'});

    expect(listPrinted(item, 'line')).toEqual([]);
    expect(listPrintedTexts(item)).toContain('January');
  });

  test('places business values at the finance-software positions', () => {
    const item = layOut({format: 'preprinted'}, {memo: 'January'});
    const getInches = text =>
      [findText(item, text).x, findText(item, text).y].map(points =>
        Number((points / 72).toFixed(2)),
      );

    expect(
      ['01/10/2027', 'City Water', '**1,205.40', 'January'].map(getInches),
    ).toEqual([
      [6.99, 0.95],
      [1.17, 1.45],
      [6.94, 1.45],
      [0.88, 2.95],
    ]);
  });

  test('accepts numbers that would not fit a MICR line', () => {
    const item = layOut({
      size: 'personal',
      format: 'preprinted',
      micrOrder: null,
      accountNo: '12345678901234567',
    });

    expect(listPrintedTexts(item)).toContain('City Water');
  });
});

describe('voucher stubs', () => {
  test('both list the splits', () => {
    const texts = listPrintedTexts(
      layOut(
        {perPage: 1},
        {splits: [{categoryName: 'Supplies', amount: 120_540}]},
      ),
    );

    expect(texts.filter(text => text === 'Supplies')).toHaveLength(2);
  });

  test('sum the splits that do not fit', () => {
    const splits = Array.from({length: 12}, () => ({
      categoryName: 'Supplies',
      amount: 100,
    }));

    expect(
      listPrintedTexts(layOut({perPage: 1}, {amount: 1_200, splits})),
    ).toEqual(expect.arrayContaining(['4 more', '$4.00']));
  });

  test('leave an emoji out of a category name', () => {
    expect(
      listPrintedTexts(
        layOut(
          {perPage: 1},
          {splits: [{categoryName: '🍔 Lunch', amount: 120_540}]},
        ),
      ),
    ).toContain('Lunch');
  });
});

test('a copy is marked, and has no MICR line and no signature', () => {
  const item = layOutCheckCopy(
    buildTemplate(fonts, {}, {logo, signature}),
    buildCheckContent(),
  );

  expect(listPrintedTexts(item)).toEqual(
    expect.arrayContaining(['COPY', 'NOT NEGOTIABLE', '1043']),
  );
  expect(
    item.filter(
      element => element.font === 'micr' || element.image === signature,
    ),
  ).toEqual([]);
});

describe('a blank check', () => {
  test('is never signed', () => {
    const [item] = layOutBlankChecks(
      buildTemplate(fonts, {}, {logo, signature}),
      [1043],
      {hasPreprintedForm: false},
    );

    expect(listPrinted(item, 'image').map(element => element.image)).toEqual([
      logo,
    ]);
  });

  test('is only its number and MICR line on paper that has the form', () => {
    const [item] = layOutBlankChecks(buildTemplate(fonts, {}, {logo}), [1043], {
      hasPreprintedForm: true,
    });

    expect(
      item
        .filter(element => !element.isPreviewOnly)
        .map(element => element.text),
    ).toEqual(['1043', MICR_LINE]);
  });
});

test.each(
  CHECK_SIZES.flatMap(size => CHECK_FORMATS.map(format => ({size, format}))),
)('print case 2: 999,999,999.99 is inside its box on $size $format', paper => {
  const [ink] = listInkBounds(
    fonts,
    findText(layOut(paper, {amount: 99_999_999_999}), '**999,999,999.99'),
  );

  expect(isInside(ink, convertToBounds(getCheckFields(paper).amountBox))).toBe(
    true,
  );
});

test('print case 10: an 80-character payee and the longest amount print whole on a personal check', () => {
  const payee =
    'Consolidated Midwestern Warehouse Workers Mutual Benefit and Welfare Association';
  const item = layOut({size: 'personal'}, {payee, amount: 77_777_777_777});
  const [payeeInk] = listInkBounds(fonts, findText(item, payee));

  assertPrintable(fonts, item);
  expect(payeeInk.right).toBeLessThan(
    getCheckFields({size: 'personal', format: 'standard'}).amountBox.x,
  );
  expect(listPrintedTexts(item)).toContain(
    'Seven hundred seventy-seven million seven hundred seventy-seven thousand seven hundred seventy-seven and 77/100',
  );
});
