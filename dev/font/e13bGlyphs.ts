export interface GlyphOutline {
  character: string;
  /**
   * Vertices as `x,y` before rounding, with `/` between contours. The unit is 0.0065 in, y points up from the
   * baseline, and the right ink edge is x = 14. Outer contours run clockwise and holes counter-clockwise.
   */
  contours: string;
  /** The corner radius of each contour, where it is not 1 unit. */
  cornerRadii?: number[];
}

/** In ascending code point order, as the `cmap` table requires. */
export const E13B_GLYPHS: GlyphOutline[] = [
  {character: ' ', contours: ''},
  {
    character: '0',
    contours: '0,0 0,18 14,18 14,0 / 2,2 12,2 12,16 2,16',
    cornerRadii: [4, 2],
  },
  {character: '1', contours: '6,0 6,8 8,8 8,15 6,15 6,18 10,18 10,8 14,8 14,0'},
  {
    character: '2',
    contours: '6,0 6,10 12,10 12,16 6,16 6,18 14,18 14,8 8,8 8,2 14,2 14,0',
  },
  {
    character: '3',
    contours:
      '4,0 4,2 10,2 10,8 4,8 4,10 10,10 10,16 4,16 4,18 12,18 12,9 14,9 14,0',
  },
  {character: '4', contours: '2,4 2,18 6,18 6,6 10,6 10,8 14,8 14,0 10,0 10,4'},
  {
    character: '5',
    contours: '4,0 4,2 12,2 12,8 4,8 4,18 14,18 14,16 6,16 6,10 14,10 14,0',
  },
  {
    character: '6',
    contours:
      '2,0 2,18 10,18 10,13 8,13 8,16 4,16 4,8 14,8 14,0 / 4,2 12,2 12,6 4,6',
  },
  {
    character: '7',
    contours:
      '4,12 4,18 14,18 14,10 10,8.3 10,0 8,0 8,9.6 12,11.3 12,16 6,16 6,12',
  },
  {
    character: '8',
    contours:
      '0,0 0,9 2,9 2,18 12,18 12,9 14,9 14,0 / 4,2 10,2 10,8 4,8 / 4,10 10,10 10,16 4,16',
  },
  {
    character: '9',
    contours: '2,8 2,18 14,18 14,0 10,0 10,8 / 4,10 12,10 12,16 4,16',
  },
  {
    character: '⑆',
    contours: '8,0 8,6 14,6 14,0 / 0,3 0,15 4,15 4,3 / 8,12 8,18 14,18 14,12',
  },
  {
    character: '⑇',
    contours:
      '0,0 0,8 4,8 4,0 / 6,4.5 6,13.5 8,13.5 8,4.5 / 10,10 10,18 14,18 14,10',
  },
  {
    character: '⑈',
    contours: '0,3 0,15 2,15 2,3 / 4,3 4,15 6,15 6,3 / 8,9 8,17 14,17 14,9',
  },
  {
    character: '⑉',
    contours: '0,5 0,13 4,13 4,5 / 6,5 6,13 10,13 10,5 / 12,5 12,13 14,13 14,5',
  },
];
