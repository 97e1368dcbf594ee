import type {FontName} from '../../platform/adapters';
import type {Calibration} from '../calibration';
import {
  PAGE_HEIGHT,
  type PageElement,
  type PngImage,
  type TextElement,
} from '../page';

// A page is written as one string of PDF operators: on Hermes, pdf-lib's drawing methods take eight times as long.

export interface PageResources {
  /** Returns the glyph codes of `text` in hexadecimal. The font's resource name is `font`. */
  encodeText(font: FontName, text: string): string;
  getImageName(image: PngImage): string;
}

/** Rounding also keeps a number out of exponent notation, which PDF lacks. */
function roundNumber(value: number): number {
  return Math.round(value * 1e5) / 1e5;
}

function formatPair(first: number, second: number): string {
  return `${roundNumber(first)} ${roundNumber(second)}`;
}

function formatColorOperators(color: string): string {
  const components = [1, 3, 5].map(index =>
    roundNumber(parseInt(color.slice(index, index + 2), 16) / 255),
  );
  // A gray in DeviceGray prints with black ink alone, not a mix of three colors.
  return components.every(component => component === components[0])
    ? `${components[0]} g ${components[0]} G`
    : `${components.join(' ')} rg ${components.join(' ')} RG`;
}

/** The page matrix flips the y axis, so the text matrix flips it back. */
function formatTextMatrix({x, y, rotation}: TextElement): string {
  if (!rotation) {
    return `1 0 0 -1 ${formatPair(x, y)}`;
  }
  const cos = Math.cos((rotation * Math.PI) / 180);
  const sin = Math.sin((rotation * Math.PI) / 180);
  return `${formatPair(cos, sin)} ${formatPair(sin, -cos)} ${formatPair(x, y)}`;
}

function formatElement(element: PageElement, resources: PageResources): string {
  if (element.type === 'text') {
    const {font, size, text} = element;
    return `BT /${font} ${roundNumber(size)} Tf ${formatTextMatrix(element)} Tm <${resources.encodeText(font, text)}> Tj ET`;
  }
  const {x, y, width, height} = element;
  switch (element.type) {
    case 'line':
      return `${element.strokeWidth} w [${element.dashLength ?? ''}] 0 d ${formatPair(x, y)} m ${formatPair(x + width, y + height)} l S`;
    case 'rectangle': {
      const path = `${formatPair(x, y)} ${formatPair(width, height)} re`;
      return element.strokeWidth === undefined
        ? `${path} f`
        : `${element.strokeWidth} w [] 0 d ${path} S`;
    }
    case 'image':
      return `q ${formatPair(width, 0)} ${formatPair(0, -height)} ${formatPair(x, y + height)} cm /${resources.getImageName(element.image)} Do Q`;
  }
}

/** The first operator is the page matrix, which moves the origin to the top-left corner and applies `calibration`. */
export function formatContentStream(
  elements: readonly PageElement[],
  {scaleX, scaleY, offsetX, offsetY}: Calibration,
  resources: PageResources,
): string {
  const operators = [
    `${formatPair(scaleX, 0)} ${formatPair(0, -scaleY)} ${formatPair(offsetX, PAGE_HEIGHT - offsetY)} cm`,
  ];
  let currentColor = '';
  for (const element of elements) {
    if (element.type !== 'image' && element.color !== currentColor) {
      currentColor = element.color;
      operators.push(formatColorOperators(currentColor));
    }
    operators.push(formatElement(element, resources));
  }
  return operators.join('\n');
}
