import Joi from 'joi';
import {createRule} from '../../domain/validation';
import {
  isPlausiblePosition,
  MARK_NAMES,
  NOMINAL_POSITIONS,
  type MarkName,
  type MarkPositions,
} from './alignmentMarks';
import {formatLength, parseLength, type LengthUnit} from './lengths';

/** What the user typed for each mark. */
export type Measurements = Record<MarkName, string>;

function createMarkSchema(mark: MarkName, unit: LengthUnit): Joi.Schema {
  const expected = formatLength(NOMINAL_POSITIONS[mark], unit);
  return Joi.string()
    .required()
    .custom((text: string) => parseLength(text, unit) ?? NaN)
    .custom(
      createRule(`alignment.validation.invalidLength.${unit}`, Number.isFinite),
    )
    .custom(
      createRule(
        `alignment.validation.implausibleLength.${unit}`,
        (position: number) => isPlausiblePosition(mark, position),
        {expected},
      ),
    );
}

/** Converts `Measurements` in `unit` to positions in points. */
export function createMeasurementSchema(
  unit: LengthUnit,
): Joi.ObjectSchema<MarkPositions> {
  return Joi.object(
    Object.fromEntries(
      MARK_NAMES.map(mark => [mark, createMarkSchema(mark, unit)]),
    ),
  );
}
