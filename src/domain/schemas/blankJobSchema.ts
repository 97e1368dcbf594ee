import Joi from 'joi';
import {MAX_CHECK_NO} from '../limits';
import {CHECK_SIZES, type CheckSize} from '../records';
import {createRule} from '../validation';
import {
  checkNoSchema,
  createEnumSchema,
  flagSchema,
  idSchema,
} from './fieldSchemas';

export const BLANK_KINDS = ['checks', 'depositSlips'] as const;
export const MAX_BLANK_COUNT = 300;

export type BlankKind = (typeof BLANK_KINDS)[number];

/** A job of checks or deposit slips to fill in by hand. */
export interface BlankJobFields {
  accountId: string;
  kind: BlankKind;
  count: number;
  startNo: number;
  /** Applies to deposit slips only; checks have their account's size. */
  slipSize: CheckSize;
  /** True if the paper has the names, labels and rules, so that only the number and MICR line print. */
  hasPreprintedForm: boolean;
}

export function getLastBlankNo({
  startNo,
  count,
}: Pick<BlankJobFields, 'startNo' | 'count'>): number {
  return startNo + count - 1;
}

// The account's next check number must exist after the range.
const MAX_BLANK_NO = MAX_CHECK_NO - 1;

export const blankJobSchema = Joi.object<BlankJobFields>({
  accountId: idSchema.required(),
  kind: createEnumSchema(BLANK_KINDS).required(),
  count: Joi.any()
    .required()
    .custom(
      createRule(
        'bulkPrint.validation.invalidCount',
        (count: number) =>
          Number.isInteger(count) && count >= 1 && count <= MAX_BLANK_COUNT,
        {limit: MAX_BLANK_COUNT},
      ),
    ),
  startNo: checkNoSchema
    .required()
    .custom(
      createRule(
        'bulkPrint.validation.rangeTooHigh',
        (startNo: number, helpers) =>
          !(
            getLastBlankNo({...helpers.state.ancestors[0], startNo}) >
            MAX_BLANK_NO
          ),
        {limit: MAX_BLANK_NO},
      ),
    ),
  slipSize: createEnumSchema(CHECK_SIZES).required(),
  hasPreprintedForm: flagSchema,
});
