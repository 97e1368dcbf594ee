import type {ParseKeys} from 'i18next';
import type Joi from 'joi';
import {AppError, type MessageParameters} from './AppError';

/** The translation key of a field's error message. */
export type ValidationCode = Extract<
  ParseKeys,
  `${string}validation.${string}`
>;
type CommonRuleName = ValidationCode extends infer Code
  ? Code extends `validation.${infer Name}`
    ? Name
    : never
  : never;

export interface ValidationIssue {
  /** The field's path, such as `splits.0.amount`. */
  path: string;
  code: ValidationCode;
  parameters: MessageParameters;
}

export class ValidationError extends AppError {
  constructor(readonly issues: ValidationIssue[]) {
    super(
      'common.errors.invalidInput',
      `Validation failed: ${issues.map(({path, code}) => `${path} (${code})`).join(', ')}`,
    );
    this.name = 'ValidationError';
  }
}

const CODE_BY_JOI_TYPE: Record<string, ValidationCode> = {
  'any.required': 'validation.required',
  'string.empty': 'validation.required',
  'string.max': 'validation.tooLong',
  'array.max': 'validation.tooManyItems',
};

const OPTIONS: Joi.ValidationOptions = {
  abortEarly: false,
  stripUnknown: true,
  errors: {render: false},
};

/** Returns a Joi `custom` validator. `code` is a name under `validation`, or a full key such as `store.validation.zip`. */
export function createRule<Value>(
  code: CommonRuleName | ValidationCode,
  isValid: (value: Value, helpers: Joi.CustomHelpers) => boolean,
  parameters: MessageParameters = {},
): Joi.CustomValidator<Value> {
  const validationCode = code.includes('.') ? code : `validation.${code}`;
  return (value, helpers) =>
    isValid(value, helpers)
      ? value
      : helpers.error('any.invalid', {validationCode, parameters});
}

function toValidationIssue({
  path,
  type,
  context,
}: Joi.ValidationErrorItem): ValidationIssue {
  return {
    path: path.join('.'),
    code:
      context?.validationCode ?? CODE_BY_JOI_TYPE[type] ?? 'validation.invalid',
    parameters:
      context?.parameters ??
      (context?.limit === undefined ? {} : {limit: context.limit}),
  };
}

export function findValidationIssues(
  schema: Joi.Schema,
  input: unknown,
): ValidationIssue[] {
  return (
    schema.validate(input, OPTIONS).error?.details.map(toValidationIssue) ?? []
  );
}

/** Returns `input` with defaults filled in, text normalized and unknown keys removed. Throws `ValidationError`. */
export function parseWithSchema<Value>(
  schema: Joi.Schema<Value>,
  input: unknown,
): Value {
  const result = schema.validate(input, OPTIONS);
  if (result.error) {
    throw new ValidationError(result.error.details.map(toValidationIssue));
  }
  return result.value;
}
