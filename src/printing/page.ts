import type {ImageAsset} from '../domain/records';
import type {FontName} from '../platform/adapters';

// Every length in this directory is in points. x runs from the left and y from the top.

export const POINTS_PER_INCH = 72;
/** US Letter. */
export const PAGE_WIDTH = 612;
export const PAGE_HEIGHT = 792;

export const BLACK = '#000000';

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

export type PngImage = Pick<ImageAsset, 'pngBase64' | 'width' | 'height'>;

interface BaseElement extends Point {
  /** True for what the paper already has, such as pre-printed labels. The PDF omits it. */
  isPreviewOnly?: boolean;
}

/** One line of text, with no kerning and no ligatures. `x` and `y` are the start of its baseline. */
export interface TextElement extends BaseElement {
  type: 'text';
  text: string;
  font: FontName;
  size: number;
  /** `#rrggbb`, as every color here. */
  color: string;
  /** Degrees clockwise about the start of the baseline. */
  rotation?: number;
  /** The whole text of a field that did not fit and may not be cut. A page with such an element does not print. */
  overflowingText?: string;
}

/** A line from (`x`, `y`) to (`x + width`, `y + height`). */
export interface LineElement extends BaseElement, Box {
  type: 'line';
  strokeWidth: number;
  color: string;
  /** The length of each dash and gap; absent for a solid line. */
  dashLength?: number;
}

export interface RectangleElement extends BaseElement, Box {
  type: 'rectangle';
  /** Absent for a filled rectangle. */
  strokeWidth?: number;
  color: string;
}

export interface ImageElement extends BaseElement, Box {
  type: 'image';
  image: PngImage;
}

export type PageElement =
  TextElement | LineElement | RectangleElement | ImageElement;

/** One check or deposit slip, relative to its own top-left corner. Its stubs lie outside its bounds. */
export type PrintItem = PageElement[];

export interface Page {
  /** In drawing order. */
  elements: PageElement[];
  /** The bounds of each check or slip on the page, in order. */
  itemBounds: Box[];
}

export const PAGE_BOUNDS: Box = {
  x: 0,
  y: 0,
  width: PAGE_WIDTH,
  height: PAGE_HEIGHT,
};

export function convertInches(inches: number): number {
  return inches * POINTS_PER_INCH;
}
