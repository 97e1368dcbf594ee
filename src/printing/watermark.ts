import {i18n} from '../locales/i18n';
import {measureText, type PrintFonts} from './fonts';
import type {Point, PrintItem, TextElement} from './page';
import {CLEAR_BAND_HEIGHT, type ItemSize} from './stockGeometry';

const ROTATION = -10;
const CAP_HEIGHT = 0.71;
const VOID_COLOR = '#b4b4b4';

/** Returns `text` in bold capitals, tilted and centered on `center`. */
export function layOutWatermark(
  fonts: PrintFonts,
  text: string,
  {center, size, color}: {center: Point; size: number; color: string},
): TextElement {
  const angle = (ROTATION * Math.PI) / 180;
  const halfWidth = measureText(fonts.bold, text, size) / 2;
  const halfHeight = (CAP_HEIGHT * size) / 2;
  return {
    type: 'text',
    text,
    x: center.x - halfWidth * Math.cos(angle) - halfHeight * Math.sin(angle),
    y: center.y - halfWidth * Math.sin(angle) + halfHeight * Math.cos(angle),
    font: 'bold',
    size,
    color,
    rotation: ROTATION,
  };
}

/** Adds VOID across the face of `item`, above the clear band. It is drawn first, so the text over it stays legible. */
export function addVoidMark(
  fonts: PrintFonts,
  item: PrintItem,
  {width, height}: ItemSize,
): PrintItem {
  const faceHeight = height - CLEAR_BAND_HEIGHT;
  const mark = layOutWatermark(fonts, i18n.t('printing.face.void'), {
    center: {x: width / 2, y: faceHeight * 0.54},
    size: faceHeight * 0.68,
    color: VOID_COLOR,
  });
  return [mark, ...item];
}
