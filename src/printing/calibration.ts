/**
 * Corrects a printer's error. A point at `x` from the sheet's left edge is drawn at `offsetX + scaleX * x`,
 * and likewise from the top edge. Offsets are in points. Only the PDF applies it; the preview shows the intended result.
 */
export interface Calibration {
  offsetX: number;
  offsetY: number;
  scaleX: number;
  scaleY: number;
}

export const IDENTITY_CALIBRATION: Calibration = {
  offsetX: 0,
  offsetY: 0,
  scaleX: 1,
  scaleY: 1,
};
