import {splitIntoChunks} from '../domain/collections';
import type {FontName} from '../platform/adapters';
import {ALIGNMENT_FACTORS, type Alignment} from './elements';
import {measureText, type PrintFont, type PrintFonts} from './fonts';
import {BLACK, type Point, type TextElement} from './page';

/** Ems above the baseline, accented capitals included. */
const TEXT_ASCENT = 0.96;
/** Ems below the baseline. */
const TEXT_DESCENT = 0.22;
export const LINE_HEIGHT = TEXT_ASCENT + TEXT_DESCENT;

const MIN_TEXT_SIZE = 5;
const SIZE_STEP = 0.5;
const ELLIPSIS = '…';
const INVISIBLE_CHARACTERS = /[\p{Cf}\ufe00-\ufe0f]/gu;

/** `x` is the field's left edge, and `y` the baseline of its last line. */
export interface TextField extends Point {
  width: number;
  /** The room above the baseline, into which long text wraps. Absent for a field of one line. */
  height?: number;
  /** The largest size; long text shrinks. */
  size: number;
  font?: FontName;
  align?: Alignment;
  color?: string;
  /** True if text that does not fit at the smallest size may print with an ellipsis. */
  isTruncatable?: boolean;
}

/** Composes accents and removes the invisible characters that pasted text and contacts carry. */
function normalizeText(text: string): string {
  return /^[ -~]*$/.test(text)
    ? text
    : text.normalize('NFC').replace(INVISIBLE_CHARACTERS, '');
}

/** Returns the longest prefix of `text` that fits `maxWidth`, in ems. It has at least one character. */
function getFittingPrefix(
  font: PrintFont,
  text: string,
  maxWidth: number,
): string {
  let prefix = '';
  let width = 0;
  for (const character of text) {
    width += measureText(font, character, 1);
    if (width > maxWidth && prefix !== '') {
      break;
    }
    prefix += character;
  }
  return prefix;
}

/** Breaks at spaces, or inside a word that is wider than `maxWidth`. The last line holds the rest, however wide. */
function wrapText(
  font: PrintFont,
  text: string,
  maxWidth: number,
  maxLineCount: number,
): string[] {
  const prefix =
    maxLineCount > 1 ? getFittingPrefix(font, text, maxWidth) : text;
  if (prefix === text) {
    return [text];
  }
  const spaceIndex = text.lastIndexOf(' ', prefix.length);
  const breakIndex = spaceIndex > 0 ? spaceIndex : prefix.length;
  return [
    text.slice(0, breakIndex),
    ...wrapText(
      font,
      text.slice(breakIndex).trimStart(),
      maxWidth,
      maxLineCount - 1,
    ),
  ];
}

function fitLines(
  font: PrintFont,
  text: string,
  field: TextField,
  size: number,
): {lines: string[]; size: number; isCut: boolean} {
  const maxWidth = field.width / size;
  const maxLineCount =
    1 + Math.floor(((field.height ?? 0) / size - TEXT_ASCENT) / LINE_HEIGHT);
  const lines = wrapText(font, text, maxWidth, maxLineCount);
  const lastLine = lines[lines.length - 1] ?? '';
  if (measureText(font, lastLine, 1) <= maxWidth) {
    return {lines, size, isCut: false};
  }
  if (size > MIN_TEXT_SIZE) {
    return fitLines(
      font,
      text,
      field,
      Math.max(size - SIZE_STEP, MIN_TEXT_SIZE),
    );
  }
  const prefix = getFittingPrefix(
    font,
    lastLine,
    maxWidth - measureText(font, ELLIPSIS, 1),
  );
  return {lines: [...lines.slice(0, -1), prefix + ELLIPSIS], size, isCut: true};
}

/**
 * Sets `text` at the largest size at which it fits `field`, and returns one element a line.
 * It never throws: `assertPrintable` refuses text that overflows or has a character that the font lacks.
 */
export function layOutText(
  fonts: PrintFonts,
  text: string,
  field: TextField,
): TextElement[] {
  const {font = 'regular', align = 'left', color = BLACK} = field;
  const normalizedText = normalizeText(text);
  if (normalizedText === '') {
    return [];
  }
  const {lines, size, isCut} = fitLines(
    fonts[font],
    normalizedText,
    field,
    field.size,
  );
  return lines.map((line, index) => ({
    type: 'text',
    text: line,
    x:
      align === 'left'
        ? field.x
        : field.x +
          (field.width - measureText(fonts[font], line, size)) *
            ALIGNMENT_FACTORS[align],
    y: field.y - (lines.length - 1 - index) * LINE_HEIGHT * size,
    font,
    size,
    color,
    overflowingText: isCut && !field.isTruncatable ? text : undefined,
  }));
}

/** `y` is the baseline of the first line, and `maxY` the lowest baseline allowed. */
export interface TextBlockField extends Omit<TextField, 'height'> {
  maxY: number;
}

/** Sets `lines`, such as an address, one below the other. They shrink to fit, and then share lines. */
export function layOutLines(
  fonts: PrintFonts,
  lines: readonly string[],
  {maxY, ...field}: TextBlockField,
): TextElement[] {
  if (lines.length === 0) {
    return [];
  }
  const maxLineCount =
    1 + Math.floor((maxY - field.y) / (LINE_HEIGHT * MIN_TEXT_SIZE));
  const rows = splitIntoChunks(lines, Math.ceil(lines.length / maxLineCount));
  const size =
    rows.length > 1
      ? Math.min(field.size, (maxY - field.y) / (rows.length - 1) / LINE_HEIGHT)
      : field.size;
  return rows.flatMap((row, index) =>
    layOutText(fonts, row.join(', '), {
      ...field,
      size,
      y: field.y + index * LINE_HEIGHT * size,
    }),
  );
}

export function getTextEnd(
  fonts: PrintFonts,
  {x, font, text, size}: TextElement,
): number {
  return x + measureText(fonts[font], text, size);
}
