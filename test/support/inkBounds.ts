import type {PrintFonts} from '../../src/printing/fonts';
import type {Box, PageElement, TextElement} from '../../src/printing/page';

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function convertToBounds(
  {x, y, width, height}: Box,
  margin = 0,
): Bounds {
  return {
    left: x - margin,
    top: y - margin,
    right: x + width + margin,
    bottom: y + height + margin,
  };
}

/** Uses the glyphs' outlines rather than the layout's own line metrics. */
function getTextBounds(
  fonts: PrintFonts,
  {text, font, size, x, y, rotation = 0}: TextElement,
): Bounds {
  const {parsedFont} = fonts[font];
  const scale = size / parsedFont.unitsPerEm;
  const cos = Math.cos((rotation * Math.PI) / 180);
  const sin = Math.sin((rotation * Math.PI) / 180);
  const xs: number[] = [];
  const ys: number[] = [];
  let penX = 0;
  for (const glyph of parsedFont.glyphsForString(text)) {
    if (glyph.codePoints[0] !== 0x20) {
      const {minX, minY, maxX, maxY} = glyph.bbox;
      for (const cornerX of [penX + minX, penX + maxX]) {
        for (const cornerY of [-minY, -maxY]) {
          xs.push(x + (cornerX * cos - cornerY * sin) * scale);
          ys.push(y + (cornerX * sin + cornerY * cos) * scale);
        }
      }
    }
    penX += glyph.advanceWidth;
  }
  return {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  };
}

/** Returns the boxes that an element covers with ink: one, or the four sides of an outline. */
export function listInkBounds(
  fonts: PrintFonts,
  element: PageElement,
): Bounds[] {
  if (element.type === 'text') {
    return [getTextBounds(fonts, element)];
  }
  if (element.type === 'image' || element.strokeWidth === undefined) {
    return [convertToBounds(element)];
  }
  const {x, y, width, height, strokeWidth} = element;
  const sides =
    element.type === 'line'
      ? [element]
      : [
          {x, y, width, height: 0},
          {x, y: y + height, width, height: 0},
          {x, y, width: 0, height},
          {x: x + width, y, width: 0, height},
        ];
  return sides.map(side => convertToBounds(side, strokeWidth / 2));
}

export function isOverlapping(first: Bounds, second: Bounds): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

export function isInside(inner: Bounds, outer: Bounds): boolean {
  return (
    inner.left >= outer.left &&
    inner.right <= outer.right &&
    inner.top >= outer.top &&
    inner.bottom <= outer.bottom
  );
}
