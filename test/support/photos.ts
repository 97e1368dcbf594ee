import {PNG} from 'pngjs';

export type Rgba = [red: number, green: number, blue: number, alpha: number];

/** Returns a PNG in base64 whose pixel at (x, y) is `getColor(x, y)`. */
export function createPngBase64(
  width: number,
  height: number,
  getColor: (x: number, y: number) => Rgba,
): string {
  const png = new PNG({width, height});
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      png.data.set(getColor(x, y), (y * width + x) * 4);
    }
  }
  return PNG.sync.write(png).toString('base64');
}

/** Returns the color at a position given as shares of the width and height. */
export function readPngColor(
  pngBase64: string,
  xShare: number,
  yShare: number,
): number[] {
  const {width, height, data} = PNG.sync.read(Buffer.from(pngBase64, 'base64'));
  const offset =
    (Math.floor(yShare * height) * width + Math.floor(xShare * width)) * 4;
  return [...data.subarray(offset, offset + 4)];
}

/** Returns the mean opacity of the pixels, from 0 to 1. */
export function measureInkShare(pngBase64: string): number {
  const {data} = PNG.sync.read(Buffer.from(pngBase64, 'base64'));
  const alphas = data.filter((_, index) => index % 4 === 3);
  return (
    alphas.reduce((total, alpha) => total + alpha, 0) / 255 / alphas.length
  );
}

/** Inserts an EXIF segment, with `orientation` as its only tag, after the JPEG's start marker. */
export function addExifOrientation(
  jpeg: Uint8Array,
  orientation: number,
): string {
  const segmentHeader = 'ffe10022' + '457869660000';
  const tiffHeader = '4d4d002a00000008';
  const directory =
    `0001 0112 0003 00000001 000${orientation}0000 00000000`.replace(/ /g, '');
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from(segmentHeader + tiffHeader + directory, 'hex'),
    jpeg.subarray(2),
  ]).toString('base64');
}
