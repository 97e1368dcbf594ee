import {
  BLACK,
  type Box,
  type ImageElement,
  type LineElement,
  type PageElement,
  type PngImage,
  type Point,
  type RectangleElement,
} from './page';

export type Alignment = 'left' | 'center' | 'right';

/** The share of the free width that lies left of aligned content. */
export const ALIGNMENT_FACTORS: Record<Alignment, number> = {
  left: 0,
  center: 0.5,
  right: 1,
};

const RULE_STROKE_WIDTH = 0.5;
const STOCK_COLOR = '#a8a8a8';

export function createLine(
  from: Point,
  to: Point,
  strokeWidth = RULE_STROKE_WIDTH,
): LineElement {
  return {
    type: 'line',
    x: from.x,
    y: from.y,
    width: to.x - from.x,
    height: to.y - from.y,
    strokeWidth,
    color: BLACK,
  };
}

/** Returns a horizontal line to write on. */
export function createRule({
  x,
  y,
  width,
}: Point & {width: number}): LineElement {
  return createLine({x, y}, {x: x + width, y});
}

export function createOutline(
  {x, y, width, height}: Box,
  strokeWidth = RULE_STROKE_WIDTH,
): RectangleElement {
  return {type: 'rectangle', x, y, width, height, strokeWidth, color: BLACK};
}

/** Scales `image` to fit `box`, keeping its aspect ratio, and centers it vertically. */
export function fitImage(
  image: PngImage,
  box: Box,
  align: Alignment = 'left',
): ImageElement {
  const scale = Math.min(box.width / image.width, box.height / image.height);
  const width = image.width * scale;
  const height = image.height * scale;
  return {
    type: 'image',
    image,
    x: box.x + (box.width - width) * ALIGNMENT_FACTORS[align],
    y: box.y + (box.height - height) / 2,
    width,
    height,
  };
}

export function translateElements(
  elements: readonly PageElement[],
  offset: Point,
): PageElement[] {
  return elements.map(element => ({
    ...element,
    x: element.x + offset.x,
    y: element.y + offset.y,
  }));
}

/** Marks `elements` as already on the paper: gray in the preview, and absent from the PDF. */
export function markAsStock(elements: readonly PageElement[]): PageElement[] {
  return elements.flatMap(element =>
    element.type === 'image'
      ? []
      : {...element, color: STOCK_COLOR, isPreviewOnly: true},
  );
}

/** Returns `elements` as they are if `isPrinted`, and otherwise marked as already on the paper. */
export function printOrMarkAsStock(
  elements: PageElement[],
  isPrinted: boolean,
): PageElement[] {
  return isPrinted ? elements : markAsStock(elements);
}
