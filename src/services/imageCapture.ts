import type {ImageRole} from '../domain/records';
import {
  renderSignatureStrokes,
  type Stroke,
} from '../printing/images/drawnSignature';
import {isolateSignature} from '../printing/images/photographedSignature';
import {
  decodePhoto,
  encodePng,
  getImageRegion,
  shrinkImage,
  type PixelSize,
} from '../printing/images/rasterImages';
import type {PngImage} from '../printing/page';
import type {ServiceContext} from './context';

// About 300 dpi at the largest printed size. Every print job decodes the PNG in JavaScript, so more pixels cost time.
export const MAX_IMAGE_SIZES: Record<ImageRole, PixelSize> = {
  logo: {width: 240, height: 200},
  bankLogo: {width: 140, height: 140},
  signature: {width: 840, height: 180},
};

/** Opens the photo picker and converts the photo for `role`. Returns `null` on cancel. */
export async function pickAccountImage(
  context: ServiceContext,
  role: ImageRole,
): Promise<PngImage | null> {
  const base64 = await context.adapters.imagePicker.pickImage();
  if (base64 === null) {
    return null;
  }
  const photo = decodePhoto(base64);
  try {
    return encodePng(
      role === 'signature'
        ? isolateSignature(photo, MAX_IMAGE_SIZES.signature)
        : shrinkImage(photo, getImageRegion(photo), MAX_IMAGE_SIZES[role]),
    );
  } finally {
    // The garbage collector does not see the decoded photo's native memory.
    photo.dispose();
  }
}

export function createDrawnSignature(strokes: readonly Stroke[]): PngImage {
  return encodePng(renderSignatureStrokes(strokes, MAX_IMAGE_SIZES.signature));
}
