import {Skia, type SkImage} from '@shopify/react-native-skia';
import {AppError} from '../../domain/AppError';
import {
  createUnreadableImageError,
  getImageRegion,
  readRgbaPixels,
  RGBA_FORMAT,
  shrinkImage,
  type PixelSize,
} from './rasterImages';
import {
  BYTES_PER_PIXEL,
  extractInk,
  findInkBounds,
  type InkMask,
  type PixelRegion,
} from './signatureInk';

// The signature is located in a small copy, then extracted from the photo at its printed resolution.
const SEARCH_SIZE = {width: 512, height: 512};
const SEARCH_MARGIN = 3;

function extractRegionInk(
  photo: SkImage,
  region: PixelRegion,
  maxSize: PixelSize,
): InkMask {
  const image = shrinkImage(photo, region, maxSize, 'white');
  const mask = extractInk(readRgbaPixels(image), image.width());
  if (!mask) {
    throw new AppError(
      'images.errors.noSignature',
      'The photo has no strokes that are darker than their background',
    );
  }
  return mask;
}

function locateSignature(photo: SkImage): PixelRegion {
  const mask = extractRegionInk(photo, getImageRegion(photo), SEARCH_SIZE);
  const bounds = findInkBounds(mask);
  const scale = photo.width() / mask.width;
  return {
    x: Math.round((bounds.x - SEARCH_MARGIN) * scale),
    y: Math.round((bounds.y - SEARCH_MARGIN) * scale),
    width: Math.round((bounds.width + 2 * SEARCH_MARGIN) * scale),
    height: Math.round((bounds.height + 2 * SEARCH_MARGIN) * scale),
  };
}

function createInkImage({width, height, coverage}: InkMask): SkImage {
  const rgba = new Uint8Array(coverage.length * BYTES_PER_PIXEL);
  coverage.forEach((alpha, index) => {
    rgba[index * BYTES_PER_PIXEL + 3] = alpha;
  });
  const image = Skia.Image.MakeImage(
    {width, height, ...RGBA_FORMAT},
    Skia.Data.fromBytes(rgba),
    width * BYTES_PER_PIXEL,
  );
  if (!image) {
    throw createUnreadableImageError(`Invalid mask of ${width} x ${height}`);
  }
  return image;
}

/** Returns the signature in `photo` as black ink on a transparent background, cropped and within `maxSize`. */
export function isolateSignature(photo: SkImage, maxSize: PixelSize): SkImage {
  return createInkImage(
    extractRegionInk(photo, locateSignature(photo), maxSize),
  );
}
