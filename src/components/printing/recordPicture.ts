import {
  FilterMode,
  MipmapMode,
  PaintStyle,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkPicture,
  type SkTypeface,
} from '@shopify/react-native-skia';
import type {PrintFont, PrintFonts} from '../../printing/fonts';
import type {
  Box,
  ImageElement,
  PageElement,
  PngImage,
  TextElement,
} from '../../printing/page';

const typefaces = new WeakMap<PrintFont, SkTypeface | null>();
const images = new WeakMap<PngImage, SkImage | null>();

function getCached<Key extends object, Value>(
  cache: WeakMap<Key, Value | null>,
  key: Key,
  createValue: () => Value | null,
): Value | null {
  const value = cache.get(key) ?? createValue();
  cache.set(key, value);
  return value;
}

function drawText(
  canvas: SkCanvas,
  paint: SkPaint,
  {text, x, y, size, rotation = 0}: TextElement,
  printFont: PrintFont,
): void {
  const typeface = getCached(typefaces, printFont, () =>
    Skia.Typeface.MakeFreeTypeFaceFromData(
      Skia.Data.fromBytes(printFont.bytes),
    ),
  );
  const font = Skia.Font(typeface ?? undefined, size);
  // Without these, Skia rounds advances to pixels and the text drifts from the PDF's.
  font.setLinearMetrics(true);
  font.setSubpixel(true);
  canvas.save();
  canvas.rotate(rotation, x, y);
  canvas.drawText(text, x, y, paint, font);
  canvas.restore();
}

function drawImage(
  canvas: SkCanvas,
  {image, x, y, width, height}: ImageElement,
): void {
  const decodedImage = getCached(images, image, () =>
    Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(image.pngBase64)),
  );
  if (decodedImage) {
    canvas.drawImageRectOptions(
      decodedImage,
      Skia.XYWHRect(0, 0, decodedImage.width(), decodedImage.height()),
      Skia.XYWHRect(x, y, width, height),
      FilterMode.Linear,
      MipmapMode.Linear,
    );
  }
}

function drawElement(
  canvas: SkCanvas,
  element: PageElement,
  fonts: PrintFonts,
): void {
  if (element.type === 'image') {
    return drawImage(canvas, element);
  }
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(element.color));
  if (element.type === 'text') {
    return drawText(canvas, paint, element, fonts[element.font]);
  }
  const {x, y, width, height, strokeWidth} = element;
  if (strokeWidth !== undefined) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
  }
  if (element.type === 'rectangle') {
    return canvas.drawRect(Skia.XYWHRect(x, y, width, height), paint);
  }
  if (element.dashLength !== undefined) {
    paint.setPathEffect(
      Skia.PathEffect.MakeDash([element.dashLength, element.dashLength]),
    );
  }
  canvas.drawLine(x, y, x + width, y + height, paint);
}

/** Records `elements` as vector drawing commands, with the top-left corner of `region` at the origin. */
export function recordPicture(
  elements: readonly PageElement[],
  region: Box,
  fonts: PrintFonts,
): SkPicture {
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording(
    Skia.XYWHRect(0, 0, region.width, region.height),
  );
  canvas.translate(-region.x, -region.y);
  elements.forEach(element => drawElement(canvas, element, fonts));
  return recorder.finishRecordingAsPicture();
}
