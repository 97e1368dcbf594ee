import {buildE13bFont} from '../../dev/font/e13bFont';
import {loadTestFonts} from '../support/printing';

// One font unit is 0.0001 in.
const CHARACTERS = [...'0123456789⑆⑇⑈⑉'];

let font;
beforeAll(async () => {
  font = (await loadTestFonts()).micr;
});

function getGlyph(character) {
  return font.parsedFont.glyphForCodePoint(character.codePointAt(0));
}

test('the shipped font is what the script builds', () => {
  expect(buildE13bFont().equals(font.bytes)).toBe(true);
});

test('every character and the blank advance 0.125 in', () => {
  expect(
    new Set(
      [' ', ...CHARACTERS].map(character => getGlyph(character).advanceWidth),
    ),
  ).toEqual(new Set([1250]));
});

test('every character ends at the right edge of its cell', () => {
  expect(
    new Set(CHARACTERS.map(character => getGlyph(character).bbox.maxX)),
  ).toEqual(new Set([1250]));
});

test('digits are 0.117 in high', () => {
  expect(
    new Set(
      CHARACTERS.slice(0, 10).map(character => getGlyph(character).bbox.height),
    ),
  ).toEqual(new Set([1170]));
});

test('characters have the standard widths', () => {
  expect(CHARACTERS.map(character => getGlyph(character).bbox.width)).toEqual([
    910, 520, 520, 650, 780, 650, 780, 650, 910, 780, 910, 910, 910, 910,
  ]);
});
