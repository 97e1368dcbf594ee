import {AppError} from '../../domain/AppError';
import type {Calibration} from '../calibration';
import {convertInches, PAGE_HEIGHT, PAGE_WIDTH} from '../page';

export const MARK_NAMES = ['A', 'B', 'C', 'D'] as const;

export type MarkName = (typeof MARK_NAMES)[number];

/** In points: A and B from the sheet's left edge, C and D from its top edge. */
export type MarkPositions = Record<MarkName, number>;

export const NOMINAL_POSITIONS: MarkPositions = {
  A: convertInches(1),
  B: convertInches(7.5),
  C: convertInches(1),
  D: convertInches(10),
};

export const MARK_EDGES = {A: 'left', B: 'left', C: 'top', D: 'top'} as const;

const MAX_MARK_ERROR = convertInches(0.75);
const MIN_PRINTER_SCALE = 0.9;
const MAX_PRINTER_SCALE = 1.05;

interface Axis {
  nearMark: MarkName;
  farMark: MarkName;
  pageLength: number;
  /** The range in which the numbers of a check or slip lie, on any stock. */
  contentStart: number;
  contentEnd: number;
}

const X_AXIS: Axis = {
  nearMark: 'A',
  farMark: 'B',
  pageLength: PAGE_WIDTH,
  contentStart: 28,
  contentEnd: 590,
};
const Y_AXIS: Axis = {
  nearMark: 'C',
  farMark: 'D',
  pageLength: PAGE_HEIGHT,
  contentStart: 28,
  contentEnd: 744,
};

export function isPlausiblePosition(mark: MarkName, position: number): boolean {
  return Math.abs(position - NOMINAL_POSITIONS[mark]) <= MAX_MARK_ERROR;
}

/** The printer puts a point `p` at `shift + scale * p`. Returns the inverse of that mapping. */
function invertPrinterError(
  measured: MarkPositions,
  {nearMark, farMark, pageLength, contentStart, contentEnd}: Axis,
): {offset: number; scale: number} {
  const scale =
    (measured[farMark] - measured[nearMark]) /
    (NOMINAL_POSITIONS[farMark] - NOMINAL_POSITIONS[nearMark]);
  const shift = measured[nearMark] - scale * NOMINAL_POSITIONS[nearMark];
  if (!(scale >= MIN_PRINTER_SCALE && scale <= MAX_PRINTER_SCALE)) {
    throw new AppError(
      'alignment.errors.implausibleScale',
      `Marks ${nearMark} and ${farMark} give a scale of ${scale}`,
      {nearMark, farMark, percent: Math.round(scale * 100)},
    );
  }
  // Whatever the correction moves beyond the PDF's page is cut off.
  if (shift > contentStart || shift + scale * pageLength < contentEnd) {
    throw new AppError(
      'alignment.errors.beyondCorrection',
      `With shift ${shift} and scale ${scale} the page does not cover ${contentStart} to ${contentEnd}`,
      {nearMark, farMark},
    );
  }
  return {offset: -shift / scale, scale: 1 / scale};
}

/** `measured` is from a page printed with no correction. Throws if no correction can print a whole check. */
export function calculateCalibration(measured: MarkPositions): Calibration {
  const x = invertPrinterError(measured, X_AXIS);
  const y = invertPrinterError(measured, Y_AXIS);
  return {
    offsetX: x.offset,
    offsetY: y.offset,
    scaleX: x.scale,
    scaleY: y.scale,
  };
}
