import {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import {AppError} from '../../domain/AppError';
import type {ImageAsset} from '../../domain/records';
import type {PixelRegion} from './signatureInk';

export type PixelSize = Pick<PixelRegion, 'width' | 'height'>;

const MAX_PHOTO_MEGAPIXELS = 60;

export const RGBA_FORMAT = {
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Unpremul,
};

export function createUnreadableImageError(message: string): AppError {
  return new AppError('images.errors.unreadable', message);
}

/** Skia's decoder applies the EXIF orientation, so the result is upright and must not be rotated again. */
export function decodePhoto(base64: string): SkImage {
  const photo = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64));
  if (!photo) {
    throw createUnreadableImageError('Skia has no decoder for the image data');
  }
  if (photo.width() * photo.height() > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new AppError(
      'images.errors.tooLarge',
      `The image has ${photo.width()} x ${photo.height()} pixels`,
      {limit: MAX_PHOTO_MEGAPIXELS},
    );
  }
  return photo;
}

export function getImageRegion(image: SkImage): PixelRegion {
  return {x: 0, y: 0, width: image.width(), height: image.height()};
}

/** Returns the largest factor by which `size` can be multiplied and still fit in `maxSize`. */
export function calculateFitScale(size: PixelSize, maxSize: PixelSize): number {
  return Math.min(maxSize.width / size.width, maxSize.height / size.height);
}

export function scaleSize(size: PixelSize, scale: number): PixelSize {
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

export function renderImage(
  {width, height}: PixelSize,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`Skia could not allocate a ${width} x ${height} surface`);
  }
  draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

/** Returns `region` of `image`, scaled down if it exceeds `maxSize`, over `backgroundColor`. */
export function shrinkImage(
  image: SkImage,
  region: PixelRegion,
  maxSize: PixelSize,
  backgroundColor = 'transparent',
): SkImage {
  const scale = Math.min(1, calculateFitScale(region, maxSize));
  const size = scaleSize(region, scale);
  return renderImage(size, canvas => {
    canvas.clear(Skia.Color(backgroundColor));
    // Skia uses mipmaps, which keep thin lines, only when the whole image is the source.
    canvas.scale(size.width / region.width, size.height / region.height);
    canvas.drawImageOptions(
      image,
      -region.x,
      -region.y,
      FilterMode.Linear,
      MipmapMode.Linear,
    );
  });
}

export function readRgbaPixels(image: SkImage): Uint8Array {
  const pixels = image.readPixels(0, 0, {
    width: image.width(),
    height: image.height(),
    ...RGBA_FORMAT,
  });
  if (!pixels) {
    throw createUnreadableImageError('Skia could not read the pixels');
  }
  return new Uint8Array(pixels);
}

export function encodePng(
  image: SkImage,
): Pick<ImageAsset, 'pngBase64' | 'width' | 'height'> {
  return {
    pngBase64: image.encodeToBase64(ImageFormat.PNG),
    width: image.width(),
    height: image.height(),
  };
}
