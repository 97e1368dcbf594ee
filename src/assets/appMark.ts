// The app's mark: a check, signed with a check mark. AppMark and `npm run build:icons` both draw from this file.

export interface MarkShape {
  /** SVG path data on the 108 × 108 canvas of an Android adaptive icon. */
  path: string;
  color: string;
  /** A shape with no stroke width is filled. Strokes have round caps and joins. */
  strokeWidth?: number;
}

export const MARK_CANVAS_SIZE = 108;

/** The square of the canvas that an icon shows. */
export const MARK_TILE = {offset: 18, size: 72, cornerRadius: 16};

/** In points, on the launch screen and the lock screen. */
export const LAUNCH_MARK_SIZE = 96;

export const MARK_BACKGROUND_COLOR = '#1976d2';

export const MARK_SHAPES: MarkShape[] = [
  // Paper
  {
    path: 'M32 38H76A5 5 0 0 1 81 43V65A5 5 0 0 1 76 70H32A5 5 0 0 1 27 65V43A5 5 0 0 1 32 38Z',
    color: '#ffffff',
  },
  // Payee and amount lines
  {path: 'M34 46.5H51M34 53H45', color: '#90caf9', strokeWidth: 3},
  // MICR line
  {
    path: 'M33.7 61.5V64M37.7 61.5V64M41.7 61.5V64M47.7 61.5V64M51.7 61.5V64',
    color: '#0d47a1',
    strokeWidth: 2.2,
  },
  // Check mark
  {path: 'M57 54.5L63 60.5L74 47', color: '#1976d2', strokeWidth: 5},
];
