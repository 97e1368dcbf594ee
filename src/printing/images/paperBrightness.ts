type Extremum = 'max' | 'min';

/** Replaces each value with the extremum of itself and the two values that are `offset` indexes away. */
function filterNeighbors(
  values: Uint8Array,
  offset: number,
  extremum: Extremum,
): Uint8Array {
  const select = Math[extremum];
  const filtered = values.slice();
  for (let index = offset; index < values.length - offset; index++) {
    filtered[index] = select(
      values[index - offset]!,
      values[index]!,
      values[index + offset]!,
    );
  }
  return filtered;
}

/** Replaces each pixel with the extremum of the square that reaches `radius` pixels from it. */
function filterSquare(
  pixels: Uint8Array,
  width: number,
  radius: number,
  extremum: Extremum,
): Uint8Array {
  let filtered = pixels;
  // Each pass triples the window, so the cost grows with the logarithm of `radius`.
  for (let reach = 0; reach < radius;) {
    const step = Math.min(2 * reach + 1, radius - reach);
    filtered = filterNeighbors(filtered, step, extremum);
    filtered = filterNeighbors(filtered, step * width, extremum);
    reach += step;
  }
  return filtered;
}

/**
 * Returns `luminance` with its dark strokes narrower than twice `radius` filled in.
 * This morphological closing keeps gradients and the edges of shadows where they are.
 */
export function estimatePaperBrightness(
  luminance: Uint8Array,
  width: number,
  radius: number,
): Uint8Array {
  const height = luminance.length / width;
  // A black border keeps a sliver of desk at the photo's edge from counting as a stroke.
  const paddedWidth = width + 2 * radius;
  const padded = new Uint8Array(paddedWidth * (height + 4 * radius));
  const getRowStart = (y: number) => (y + 2 * radius) * paddedWidth + radius;
  for (let y = 0; y < height; y++) {
    padded.set(luminance.subarray(y * width, (y + 1) * width), getRowStart(y));
  }

  const dilated = filterSquare(padded, paddedWidth, radius, 'max');
  const closed = filterSquare(dilated, paddedWidth, radius, 'min');

  const paper = new Uint8Array(luminance.length);
  for (let y = 0; y < height; y++) {
    paper.set(
      closed.subarray(getRowStart(y), getRowStart(y) + width),
      y * width,
    );
  }
  return paper;
}
