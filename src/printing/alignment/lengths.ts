import {POINTS_PER_INCH} from '../page';

export const LENGTH_UNITS = ['inches', 'millimeters'] as const;

export type LengthUnit = (typeof LENGTH_UNITS)[number];

const POINTS_PER_UNIT: Record<LengthUnit, number> = {
  inches: POINTS_PER_INCH,
  millimeters: POINTS_PER_INCH / 25.4,
};
const UNIT_SUFFIXES: Record<LengthUnit, RegExp> = {
  inches: /\s*(in|["”″])$/i,
  millimeters: /\s*mm$/i,
};
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION_PATTERN = /^(?:(\d+)[\s-]+)?(\d+)\s*[/⁄]\s*(\d+)$/;

function parseNumber(text: string): number | null {
  if (DECIMAL_PATTERN.test(text)) {
    return Number(text.replace(',', '.'));
  }
  const [, whole = 0, numerator, denominator] =
    FRACTION_PATTERN.exec(text) ?? [];
  const fraction = Number(numerator) / Number(denominator);
  // "71/2" is "7 1/2" with its space left out, not 35.5.
  return fraction < 1 ? Number(whole) + fraction : null;
}

/** Returns in points a length typed as "1.06", "1 1/16", "1-1/16", "7½" or "25,4 mm"; `null` for other text. */
export function parseLength(text: string, unit: LengthUnit): number | null {
  const length = parseNumber(
    text
      .replace(/[¼-¾⅛-⅞]/, fraction => ` ${fraction.normalize('NFKD')}`)
      .trim()
      .replace(UNIT_SUFFIXES[unit], ''),
  );
  return length === null ? null : length * POINTS_PER_UNIT[unit];
}

/** Formats `points` as a number of `unit`, with no trailing zeros. */
export function formatLength(points: number, unit: LengthUnit): string {
  const decimalCount = unit === 'inches' ? 2 : 1;
  return String(Number((points / POINTS_PER_UNIT[unit]).toFixed(decimalCount)));
}
