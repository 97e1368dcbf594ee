import fontkit from '@pdf-lib/fontkit';
import type {PrintFont} from './fonts';

export function parseFont(bytes: Uint8Array): PrintFont {
  const parsedFont = fontkit.create(bytes);
  const advances = new Map<number, number>();
  return {
    bytes,
    parsedFont,
    getAdvance(codePoint) {
      let advance = advances.get(codePoint);
      if (advance === undefined) {
        advance =
          parsedFont.glyphForCodePoint(codePoint).advanceWidth /
          parsedFont.unitsPerEm;
        advances.set(codePoint, advance);
      }
      return advance;
    },
  };
}
