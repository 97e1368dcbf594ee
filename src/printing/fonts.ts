import type {Font} from '@pdf-lib/fontkit';
import type {FontName, Fonts} from '../platform/adapters';

export interface PrintFont {
  bytes: Uint8Array;
  parsedFont: Font;
  /** Returns the advance width in ems. */
  getAdvance(codePoint: number): number;
}

export type PrintFonts = Record<FontName, PrintFont>;

/** Services call `getPrintFonts`, which caches the result. */
export async function loadPrintFonts(fonts: Fonts): Promise<PrintFonts> {
  const [regular, bold, micr] = await Promise.all([
    fonts.loadFontBytes('regular'),
    fonts.loadFontBytes('bold'),
    fonts.loadFontBytes('micr'),
  ]);
  // Required here rather than imported, so that fontkit is not evaluated at launch.
  const {parseFont}: typeof import('./parseFont') = require('./parseFont');
  return {
    regular: parseFont(regular),
    bold: parseFont(bold),
    micr: parseFont(micr),
  };
}

/** Returns the sum of the advance widths, which is how both renderers set text. */
export function measureText(
  font: PrintFont,
  text: string,
  size: number,
): number {
  let width = 0;
  for (const character of text) {
    width += font.getAdvance(character.codePointAt(0) ?? 0);
  }
  return width * size;
}

export function hasGlyph(font: PrintFont, character: string): boolean {
  return font.parsedFont.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
}

/** For text that is not part of the check itself, such as a category name with an emoji on a stub. */
export function removeMissingCharacters(font: PrintFont, text: string): string {
  return [...text.normalize('NFC')]
    .filter(character => hasGlyph(font, character))
    .join('')
    .trim();
}
