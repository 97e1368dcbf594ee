import {AppError} from '../domain/AppError';
import {hasGlyph, type PrintFonts} from './fonts';
import type {PageElement} from './page';

const QUOTE_LENGTH = 40;

function abbreviateText(text: string): string {
  const characters = [...text];
  return characters.length > QUOTE_LENGTH
    ? `${characters.slice(0, QUOTE_LENGTH).join('')}…`
    : text;
}

/** Throws if text that would print overflows its field, or has a character that its font lacks. */
export function assertPrintable(
  fonts: PrintFonts,
  elements: readonly PageElement[],
): void {
  const verifiedTexts = {
    regular: new Set<string>(),
    bold: new Set<string>(),
    micr: new Set<string>(),
  };
  for (const element of elements) {
    if (element.type !== 'text' || element.isPreviewOnly) {
      continue;
    }
    const {text, font, overflowingText} = element;
    if (overflowingText !== undefined) {
      throw new AppError(
        'printing.errors.textTooLong',
        'text does not fit its field at the minimum size',
        {
          text: abbreviateText(overflowingText),
        },
      );
    }
    if (!verifiedTexts[font].has(text)) {
      const character = [...text].find(
        candidate => !hasGlyph(fonts[font], candidate),
      );
      if (character !== undefined) {
        throw new AppError(
          'printing.errors.missingCharacter',
          `Font ${font} has no glyph for a character of text`,
          {
            character,
            text: abbreviateText(text),
          },
        );
      }
      verifiedTexts[font].add(text);
    }
  }
}
