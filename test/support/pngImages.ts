import {PNG} from 'pngjs';
import type {PngImage} from '../../src/printing/page';

/** Returns a shaded, lightly textured blue ring on a transparent ground. Each `seed` gives other pixels. */
export function createPngImage({
  width = 120,
  height = 80,
  seed = 0,
} = {}): PngImage {
  const png = new PNG({width, height});
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const radius = Math.hypot((2 * x) / width - 1, (2 * y) / height - 1);
      const texture = (x * y * 7 + x * x + seed) % 5;
      const opacity = Math.min(
        Math.max((0.25 - Math.abs(radius - 0.72)) * 40, 0),
        1,
      );
      png.data.set(
        [
          20 + texture,
          70 + (100 * y) / height,
          150 + (90 * x) / width + texture,
          255 * opacity,
        ],
        4 * (y * width + x),
      );
    }
  }
  return {pngBase64: PNG.sync.write(png).toString('base64'), width, height};
}
