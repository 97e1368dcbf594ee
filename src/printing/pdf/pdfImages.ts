import type {PDFContext, PDFRef} from 'pdf-lib';
import type {PngImage} from '../page';
import {decodePng} from './decodePng';

// pdf-lib's `embedPng` always deflates the pixels, which on Hermes takes over twice as long as decoding them.
// Every image that the app stores is below this size; a larger one comes from a backup file.
const MAX_UNCOMPRESSED_BYTES = 850_000;

function splitChannels(
  rgba: Uint8Array,
  pixelCount: number,
): {rgb: Uint8Array; alpha: Uint8Array} {
  const rgb = new Uint8Array(3 * pixelCount);
  const alpha = new Uint8Array(pixelCount);
  for (let pixel = 0, source = 0, target = 0; pixel < pixelCount; pixel++) {
    rgb[target++] = rgba[source++]!;
    rgb[target++] = rgba[source++]!;
    rgb[target++] = rgba[source++]!;
    alpha[pixel] = rgba[source++]!;
  }
  return {rgb, alpha};
}

/** Adds `image` to the document as an RGB image with a soft mask. */
export function embedImage(context: PDFContext, image: PngImage): PDFRef {
  const {width, height, rgba} = decodePng(image.pngBase64);
  const {rgb, alpha} = splitChannels(rgba, width * height);
  const registerChannels = (
    samples: Uint8Array,
    entries: {ColorSpace: string; SMask?: PDFRef},
  ) => {
    const dictionary = {
      Type: 'XObject',
      Subtype: 'Image',
      Width: width,
      Height: height,
      BitsPerComponent: 8,
      ...entries,
    };
    return context.register(
      rgb.length > MAX_UNCOMPRESSED_BYTES
        ? context.flateStream(samples, dictionary)
        : context.stream(samples, dictionary),
    );
  };
  return registerChannels(rgb, {
    ColorSpace: 'DeviceRGB',
    SMask: registerChannels(alpha, {ColorSpace: 'DeviceGray'}),
  });
}
