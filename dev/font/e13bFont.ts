import {E13B_GLYPHS, type GlyphOutline} from './e13bGlyphs';
import {roundCorners, type ContourPoint} from './roundCorners';
import {encodeTrueTypeFont} from './trueType';

// At 9 pt one font unit is 0.0001 in, and the em is the 0.125 in pitch of a MICR line.
const UNITS_PER_EM = 1250;
const UNITS_PER_GRID_STEP = 65;
const GRID_WIDTH = 14;
const GRID_HEIGHT = 18;

/** Aligns the right ink edge with the right edge of the cell. */
function convertToFontUnits({x, y, isOnCurve}: ContourPoint): ContourPoint {
  return {
    x: Math.round(UNITS_PER_EM - (GRID_WIDTH - x) * UNITS_PER_GRID_STEP),
    y: Math.round(y * UNITS_PER_GRID_STEP),
    isOnCurve,
  };
}

function buildContours({
  contours,
  cornerRadii,
}: GlyphOutline): ContourPoint[][] {
  return contours
    .split(' / ')
    .filter(Boolean)
    .map((contour, index) => {
      const vertices = contour.split(' ').map(vertex => {
        const [x, y] = vertex.split(',');
        return {x: Number(x), y: Number(y)};
      });
      return roundCorners(vertices, cornerRadii?.[index] ?? 1).map(
        convertToFontUnits,
      );
    });
}

export function buildE13bFont(): Buffer {
  return encodeTrueTypeFont({
    familyName: 'Checkwright E13B',
    unitsPerEm: UNITS_PER_EM,
    ascent: GRID_HEIGHT * UNITS_PER_GRID_STEP,
    glyphs: E13B_GLYPHS.map(glyph => ({
      codePoint: glyph.character.charCodeAt(0),
      contours: buildContours(glyph),
    })),
  });
}
