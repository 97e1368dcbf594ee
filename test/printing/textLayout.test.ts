import {assertPrintable} from '../../src/printing/assertPrintable';
import {markAsStock} from '../../src/printing/elements';
import {
  getTextEnd,
  layOutLines,
  layOutText,
} from '../../src/printing/textLayout';
import {listPrintedTexts, loadTestFonts} from '../support/printing';

const FIELD = {x: 10, y: 50, width: 100, size: 10};

let fonts;
beforeAll(async () => {
  fonts = await loadTestFonts();
});

test('short text keeps its size', () => {
  expect(layOutText(fonts, 'City Water', FIELD)).toMatchObject([
    {text: 'City Water', x: 10, y: 50, size: 10},
  ]);
});

test('long text shrinks', () => {
  expect(
    layOutText(fonts, 'City Water and Sewer District', FIELD),
  ).toMatchObject([{size: 7.5}]);
});

test('long text wraps upward in a tall field', () => {
  expect(
    layOutText(fonts, 'City Water and Sewer District', {...FIELD, height: 22}),
  ).toMatchObject([
    {text: 'City Water and Sewer', y: expect.closeTo(38.2), size: 10},
    {text: 'District', y: 50, size: 10},
  ]);
});

test('right-aligned text ends at the right edge', () => {
  const [element] = layOutText(fonts, '1043', {...FIELD, align: 'right'});

  expect(getTextEnd(fonts, element)).toBeCloseTo(110);
});

test('an accent typed as a separate character joins its letter', () => {
  expect(listPrintedTexts(layOutText(fonts, 'Cafe\u0301', FIELD))).toEqual([
    'Caf\u00e9',
  ]);
});

test('invisible direction marks are removed', () => {
  expect(
    listPrintedTexts(layOutText(fonts, '\u202aCity Water\u202c', FIELD)),
  ).toEqual(['City Water']);
});

test('address lines share a line when they would be too small', () => {
  expect(
    listPrintedTexts(
      layOutLines(fonts, ['a', 'b', 'c', 'd'], {...FIELD, maxY: 58}),
    ),
  ).toEqual(['a, b', 'c, d']);
});

test('text that cannot fit is refused', () => {
  expect(() =>
    assertPrintable(fonts, layOutText(fonts, 'W'.repeat(30), FIELD)),
  ).toThrow(expect.objectContaining({code: 'printing.errors.textTooLong'}));
});

test('truncatable text that cannot fit ends with an ellipsis', () => {
  const elements = layOutText(fonts, 'W'.repeat(30), {
    ...FIELD,
    isTruncatable: true,
  });

  assertPrintable(fonts, elements);
  expect(listPrintedTexts(elements)).toEqual([`${'W'.repeat(21)}…`]);
});

test('a character that the font lacks is refused by name', () => {
  expect(() =>
    assertPrintable(fonts, layOutText(fonts, 'Tea 茶', FIELD)),
  ).toThrow(
    expect.objectContaining({
      code: 'printing.errors.missingCharacter',
      parameters: {character: '茶', text: 'Tea 茶'},
    }),
  );
});

test('a character that the font lacks is allowed in text that does not print', () => {
  expect(() =>
    assertPrintable(fonts, markAsStock(layOutText(fonts, 'Tea 茶', FIELD))),
  ).not.toThrow();
});
