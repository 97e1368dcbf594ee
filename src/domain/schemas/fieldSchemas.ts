import Joi from 'joi';
import {isIsoDate} from '../dates';
import {
  MAX_ADDRESS_LINE_COUNT,
  MAX_AMOUNT,
  MAX_CHECK_NO,
  MAX_NAME_LENGTH,
} from '../limits';
import {collapseWhitespace} from '../text';
import {createRule} from '../validation';

// PostgreSQL stores neither NUL nor an unpaired surrogate, and no control character prints.
const UNSTORABLE_CHARACTERS = /[\p{Cc}\p{Cs}]/gu;
const TIMESTAMP_PATTERN =
  /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

/** Returns `text` as one line that every database and font can hold. */
export function sanitizeText(text: string): string {
  return collapseWhitespace(text.replace(UNSTORABLE_CHARACTERS, ' '));
}

export function createOptionalTextSchema(
  maxLength = MAX_NAME_LENGTH,
): Joi.StringSchema {
  return Joi.string()
    .allow('')
    .empty(null)
    .default('')
    .custom(sanitizeText)
    .max(maxLength);
}

export const nameSchema = Joi.string()
  .custom(sanitizeText)
  .custom(createRule('required', (text: string) => text !== ''))
  .max(MAX_NAME_LENGTH)
  .required();

export const addressSchema = Joi.array()
  .items(createOptionalTextSchema())
  .custom((lines: string[]) => lines.filter(Boolean))
  .custom(
    createRule(
      'tooManyLines',
      (lines: string[]) => lines.length <= MAX_ADDRESS_LINE_COUNT,
      {limit: MAX_ADDRESS_LINE_COUNT},
    ),
  )
  .empty(null)
  .default([]);

export const idSchema = Joi.string().pattern(/^[\w.:-]{1,64}$/);
export const optionalIdSchema = idSchema.allow(null).default(null);

export const dateSchema = Joi.string().custom(
  createRule('invalidDate', isIsoDate),
);

/** Accepts any ISO 8601 instant and converts it to the `Timestamp` format. */
export const timestampSchema = Joi.string()
  .custom(
    createRule(
      'invalidDate',
      (text: string) =>
        TIMESTAMP_PATTERN.test(text) && !Number.isNaN(Date.parse(text)),
    ),
  )
  .custom((text: string) => new Date(text).toISOString());
export const optionalTimestampSchema = timestampSchema
  .allow(null)
  .default(null);

/** A form passes `NaN` for text that is not an amount. */
export const signedAmountSchema = Joi.any()
  .custom(createRule('invalidAmount', Number.isSafeInteger))
  .custom(
    createRule(
      'amountTooLarge',
      (amount: number) => !(Math.abs(amount) > MAX_AMOUNT),
    ),
  );
export const positiveAmountSchema = signedAmountSchema.custom(
  createRule('amountNotPositive', (amount: number) => amount > 0),
);
export const nonNegativeAmountSchema = signedAmountSchema.custom(
  createRule('amountNegative', (amount: number) => amount >= 0),
);

export const checkNoSchema = Joi.any().custom(
  createRule(
    'invalidCheckNo',
    (checkNo: number) =>
      Number.isInteger(checkNo) && checkNo >= 1 && checkNo <= MAX_CHECK_NO,
  ),
);

export const flagSchema = Joi.boolean().empty(null).default(false);

export function createEnumSchema(
  values: readonly (string | number)[],
): Joi.AnySchema {
  return Joi.any().valid(...values);
}

export const baseRecordKeys = {
  id: idSchema.required(),
  updatedAt: timestampSchema.required(),
  deleted: flagSchema,
};
