import {estimatePaperBrightness} from './paperBrightness';

/** A rectangle in pixels. */
export interface PixelRegion {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** One byte for each pixel, row by row: 0 is paper and 255 is solid ink. */
export interface InkMask {
  width: number;
  height: number;
  coverage: Uint8Array;
}

export const BYTES_PER_PIXEL = 4;

// A dark shape wider than this share of the picture's longer side is a shadow, not a stroke.
const MAX_STROKE_WIDTH_SHARE = 0.04;
// Darkness is the share of the paper's brightness that a pixel lacks, from 0 to 255.
const MIN_INK_DARKNESS = 56;
// The ink's darkness is that of the darkest pixels; fewer than this many are dust.
const MIN_INK_PIXEL_COUNT = 40;
// Shares of the ink's darkness. Paper grain and ruled lines fall below the first.
const TRANSPARENT_SHARE = 0.4;
const OPAQUE_SHARE = 0.75;
// A surface darker than this share of the brightest paper is the desk around the sheet.
const MIN_PAPER_BRIGHTNESS_SHARE = 0.35;

// A mark is a speck if a gap this wide separates it from the rest and it holds this little of the ink.
const SPECK_GAP_SHARE = 0.04;
const SPECK_INK_SHARE = 0.02;

function convertToLuminance(rgba: Uint8Array): Uint8Array {
  const luminance = new Uint8Array(rgba.length / BYTES_PER_PIXEL);
  for (let index = 0; index < luminance.length; index++) {
    const offset = index * BYTES_PER_PIXEL;
    luminance[index] =
      0.3 * rgba[offset]! + 0.59 * rgba[offset + 1]! + 0.11 * rgba[offset + 2]!;
  }
  return luminance;
}

/** Returns the highest value that at least `count` of `values` reach. */
function findUpperLevel(values: Uint8Array, count: number): number {
  const histogram = new Uint32Array(256);
  for (let index = 0; index < values.length; index++) {
    histogram[values[index]!]! += 1;
  }
  let level = 255;
  let reachedCount = histogram[level]!;
  while (level > 0 && reachedCount < count) {
    level -= 1;
    reachedCount += histogram[level]!;
  }
  return level;
}

function measureDarkness(photo: Uint8Array, paper: Uint8Array): Uint8Array {
  const minPaperLevel = Math.max(
    1,
    MIN_PAPER_BRIGHTNESS_SHARE * findUpperLevel(paper, paper.length / 20),
  );
  const darkness = new Uint8Array(photo.length);
  for (let index = 0; index < photo.length; index++) {
    const paperLevel = paper[index]!;
    if (paperLevel >= minPaperLevel && photo[index]! < paperLevel) {
      darkness[index] = 255 * (1 - photo[index]! / paperLevel);
    }
  }
  return darkness;
}

/** Compares each pixel with the paper around it, so that shadows cancel out. Returns `null` if there is no ink. */
export function extractInk(rgba: Uint8Array, width: number): InkMask | null {
  const luminance = convertToLuminance(rgba);
  const height = luminance.length / width;
  const radius = Math.ceil(
    (MAX_STROKE_WIDTH_SHARE * Math.max(width, height)) / 2,
  );
  const darkness = measureDarkness(
    luminance,
    estimatePaperBrightness(luminance, width, radius),
  );
  const inkDarkness = findUpperLevel(darkness, MIN_INK_PIXEL_COUNT);
  if (inkDarkness < MIN_INK_DARKNESS) {
    return null;
  }
  const coverageByDarkness = Uint8ClampedArray.from(
    {length: 256},
    (_, level) =>
      (255 * (level / inkDarkness - TRANSPARENT_SHARE)) /
      (OPAQUE_SHARE - TRANSPARENT_SHARE),
  );
  return {
    width,
    height,
    coverage: darkness.map(level => coverageByDarkness[level]!),
  };
}

interface InkRun {
  start: number;
  end: number;
  inkTotal: number;
}

/** `profile` holds the ink of each row or column. Returns the range that has ink, specks at either end left out. */
function findInkRange(profile: Uint32Array, minGap: number) {
  const runs: InkRun[] = [];
  profile.forEach((ink, index) => {
    const run = runs.at(-1);
    if (ink > 0 && run && index - run.end < minGap) {
      run.end = index + 1;
      run.inkTotal += ink;
    } else if (ink > 0) {
      runs.push({start: index, end: index + 1, inkTotal: ink});
    }
  });
  const minInkTotal =
    SPECK_INK_SHARE * Math.max(...runs.map(run => run.inkTotal));
  const strokes = runs.filter(run => run.inkTotal >= minInkTotal);
  const start = Math.min(...strokes.map(run => run.start));
  return {start, length: Math.max(...strokes.map(run => run.end)) - start};
}

/** Returns the smallest region that holds the signature. */
export function findInkBounds({width, height, coverage}: InkMask): PixelRegion {
  const columnProfile = new Uint32Array(width);
  const rowProfile = new Uint32Array(height);
  coverage.forEach((ink, index) => {
    if (ink > 0) {
      columnProfile[index % width]! += ink;
      rowProfile[Math.floor(index / width)]! += ink;
    }
  });
  const minGap = SPECK_GAP_SHARE * Math.max(width, height);
  const columns = findInkRange(columnProfile, minGap);
  const rows = findInkRange(rowProfile, minGap);
  return {
    x: columns.start,
    y: rows.start,
    width: columns.length,
    height: rows.length,
  };
}
