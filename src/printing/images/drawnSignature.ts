import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkImage,
} from '@shopify/react-native-skia';
import {AppError} from '../../domain/AppError';
import {
  calculateFitScale,
  renderImage,
  scaleSize,
  type PixelSize,
} from './rasterImages';

export interface StrokePoint {
  x: number;
  y: number;
}

/** The points of one touch, in the pad's coordinates. */
export type Stroke = readonly StrokePoint[];

// A ballpoint's line, 0.017 in, at 300 dpi.
const PEN_WIDTH_PIXELS = 5;
// In the pad's units. A smaller drawing is an accidental touch.
const MIN_SIGNATURE_EXTENT = 24;

/** Returns SVG path data that curves through the midpoints of each stroke's segments. A tap gives a dot. */
export function buildStrokePath(strokes: readonly Stroke[]): string {
  return strokes
    .flatMap(stroke =>
      stroke.map(({x, y}, index) => {
        const next = stroke[index + 1] ?? {x, y};
        const move = index === 0 ? `M${x} ${y}` : '';
        return `${move}Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}`;
      }),
    )
    .join('');
}

/** Returns `strokes` as black ink on a transparent background, cropped and scaled to fill `maxSize`. */
export function renderSignatureStrokes(
  strokes: readonly Stroke[],
  maxSize: PixelSize,
): SkImage {
  const path = Skia.Path.MakeFromSVGString(buildStrokePath(strokes));
  const bounds = path?.computeTightBounds();
  if (
    !path ||
    !bounds ||
    Math.max(bounds.width, bounds.height) < MIN_SIGNATURE_EXTENT
  ) {
    throw new AppError(
      'images.errors.emptyDrawing',
      `The strokes span less than ${MIN_SIGNATURE_EXTENT} units`,
    );
  }
  const margin = PEN_WIDTH_PIXELS;
  const scale = calculateFitScale(bounds, {
    width: maxSize.width - 2 * margin,
    height: maxSize.height - 2 * margin,
  });
  const {width, height} = scaleSize(bounds, scale);

  const pen = Skia.Paint();
  pen.setAntiAlias(true);
  pen.setStyle(PaintStyle.Stroke);
  pen.setStrokeCap(StrokeCap.Round);
  pen.setStrokeJoin(StrokeJoin.Round);
  pen.setStrokeWidth(PEN_WIDTH_PIXELS / scale);
  return renderImage(
    {width: width + 2 * margin, height: height + 2 * margin},
    canvas => {
      canvas.translate(margin, margin);
      canvas.scale(scale, scale);
      canvas.translate(-bounds.x, -bounds.y);
      canvas.drawPath(path, pen);
    },
  );
}
