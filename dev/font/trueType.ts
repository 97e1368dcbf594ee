import type {ContourPoint} from './roundCorners';
import {
  alignToFourBytes,
  encodeInt16,
  encodeInt32,
  encodeSfnt,
  getSearchParameters,
  listOffsets,
} from './sfnt';

// Field order and names follow the OpenType specification. Unnamed zeros are reserved or unused fields.

type Contours = ContourPoint[][];

/** A font whose glyphs are all one em wide and lie between the baseline and `ascent`. */
export interface MonospacedFont {
  familyName: string;
  unitsPerEm: number;
  ascent: number;
  /** In ascending code point order, with integer coordinates. */
  glyphs: {codePoint: number; contours: Contours}[];
}

function getBounds(contours: Contours): [number, number, number, number] {
  const xs = contours.flat().map(point => point.x);
  const ys = contours.flat().map(point => point.y);
  return xs.length === 0
    ? [0, 0, 0, 0]
    : [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
}

function encodeGlyph(contours: Contours): Buffer {
  if (contours.length === 0) {
    return Buffer.alloc(0);
  }
  const points = contours.flat();
  const endPointIndexes = contours.map(
    (_, index) => contours.slice(0, index + 1).flat().length - 1,
  );
  const encodeDeltas = (axis: 'x' | 'y') =>
    encodeInt16(
      ...points.map(
        (point, index) => point[axis] - (points[index - 1]?.[axis] ?? 0),
      ),
    );
  const instructionLength = 0;
  return alignToFourBytes(
    Buffer.concat([
      encodeInt16(
        contours.length,
        ...getBounds(contours),
        ...endPointIndexes,
        instructionLength,
      ),
      Buffer.from(points.map(point => Number(point.isOnCurve))),
      encodeDeltas('x'),
      encodeDeltas('y'),
    ]),
  );
}

/** One Windows Unicode subtable of format 4, with a segment for each code point. */
function encodeCmapTable(codePoints: number[]): Buffer {
  const codes = [...codePoints, 0xffff];
  const idDeltas = [...codePoints.map((code, index) => index + 1 - code), 1];
  const idRangeOffsets = codes.map(() => 0);
  return Buffer.concat([
    encodeInt16(0, 1, 3, 1), // version, numTables, platformID, encodingID
    encodeInt32(12), // subtableOffset
    encodeInt16(4, 16 + 8 * codes.length, 0), // format, length, language
    encodeInt16(2 * codes.length, ...getSearchParameters(codes.length, 2)),
    encodeInt16(...codes, 0, ...codes, ...idDeltas, ...idRangeOffsets),
  ]);
}

function encodeNameTable(familyName: string): Buffer {
  const postScriptName = familyName.replace(/\W/g, '');
  // Name ids 1 to 6.
  const names = [
    familyName,
    'Regular',
    postScriptName,
    familyName,
    'Version 1.0',
    postScriptName,
  ].map(name => Buffer.from(name, 'utf16le').swap16());
  const offsets = listOffsets(names);
  return Buffer.concat([
    encodeInt16(0, names.length, 6 + 12 * names.length), // version, count, storageOffset
    // platformID, encodingID, languageID, nameID, length, stringOffset
    ...names.map((name, index) =>
      encodeInt16(3, 1, 0x409, index + 1, name.length, offsets[index] ?? 0),
    ),
    ...names,
  ]);
}

function encodeOs2Table(
  {unitsPerEm, ascent}: MonospacedFont,
  codePoints: number[],
): Buffer {
  return Buffer.concat([
    encodeInt16(2, unitsPerEm, 400, 5, 0), // version, xAvgCharWidth, usWeightClass, usWidthClass, fsType
    Buffer.alloc(48),
    Buffer.from('NONE'), // achVendID
    encodeInt16(0x40, Math.min(...codePoints), Math.max(...codePoints)), // fsSelection, first and last character
    encodeInt16(ascent, 0, 0, ascent, 0), // typographic and Windows vertical metrics
    encodeInt32(1, 0), // ulCodePageRange
    encodeInt16(ascent, ascent, 0, 0x20, 0), // sxHeight, sCapHeight, usDefaultChar, usBreakChar, usMaxContext
  ]);
}

/** Returns a TTF file with no hinting and no kerning. Equal input gives equal bytes. */
export function encodeTrueTypeFont(font: MonospacedFont): Buffer {
  const {unitsPerEm, ascent} = font;
  const codePoints = font.glyphs.map(glyph => glyph.codePoint);
  // Glyph 0 is the empty `.notdef`.
  const outlines = [[], ...font.glyphs.map(glyph => glyph.contours)];
  const encodedGlyphs = outlines.map(encodeGlyph);
  const [xMin, yMin, xMax, yMax] = getBounds(outlines.flat());
  const maxPointCount = Math.max(
    ...outlines.map(contours => contours.flat().length),
  );
  const maxContourCount = Math.max(
    ...outlines.map(contours => contours.length),
  );
  return encodeSfnt({
    head: Buffer.concat([
      encodeInt32(0x10000, 0x10000, 0, 0x5f0f3cf5), // version, fontRevision, checksumAdjustment, magicNumber
      encodeInt16(3, unitsPerEm), // flags, unitsPerEm
      Buffer.alloc(16),
      encodeInt16(xMin, yMin, xMax, yMax),
      encodeInt16(0, 8, 2, 1, 0), // macStyle, lowestRecPPEM, fontDirectionHint, indexToLocFormat, glyphDataFormat
    ]),
    hhea: Buffer.concat([
      encodeInt16(1, 0, ascent, 0, 0), // version, ascender, descender, lineGap
      encodeInt16(unitsPerEm, xMin, unitsPerEm - xMax, xMax, 1), // advanceWidthMax, bearings, extent, caretSlopeRise
      Buffer.alloc(14),
      encodeInt16(outlines.length), // numberOfHMetrics
    ]),
    maxp: Buffer.concat([
      encodeInt16(1, 0, outlines.length, maxPointCount, maxContourCount),
      encodeInt16(0, 0, 2), // composite limits, maxZones
      Buffer.alloc(16),
    ]),
    post: encodeInt32(0x30000, 0, 0, 1, 0, 0, 0, 0), // version, italicAngle, underline, isFixedPitch
    'OS/2': encodeOs2Table(font, codePoints),
    name: encodeNameTable(font.familyName),
    cmap: encodeCmapTable(codePoints),
    hmtx: encodeInt16(
      ...outlines.flatMap(contours => [unitsPerEm, getBounds(contours)[0]]),
    ),
    loca: encodeInt32(...listOffsets(encodedGlyphs)),
    glyf: Buffer.concat(encodedGlyphs),
  });
}
