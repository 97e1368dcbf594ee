import Joi from 'joi';
import {MAX_DEPOSIT_ITEM_COUNT} from '../limits';
import {sumAmounts} from '../money';
import type {Cents, DepositSlip} from '../records';
import {createRule} from '../validation';
import {
  baseRecordKeys,
  createOptionalTextSchema,
  dateSchema,
  idSchema,
  nonNegativeAmountSchema,
  optionalIdSchema,
  positiveAmountSchema,
} from './fieldSchemas';

export type DepositSlipFields = Pick<
  DepositSlip,
  'accountId' | 'date' | 'cash' | 'items' | 'total'
>;

export function calculateDepositTotal({
  cash,
  items,
}: Pick<DepositSlip, 'cash' | 'items'>): Cents {
  return cash + sumAmounts(items);
}

const depositSlipFieldKeys = {
  accountId: idSchema.required(),
  date: dateSchema.required(),
  cash: nonNegativeAmountSchema.empty(null).default(0),
  items: Joi.array()
    .items(
      Joi.object({
        label: createOptionalTextSchema(),
        amount: positiveAmountSchema.required(),
      }),
    )
    .max(MAX_DEPOSIT_ITEM_COUNT)
    .empty(null)
    .default([]),
  total: positiveAmountSchema
    .custom(
      createRule('depositTotal', (total: Cents, helpers) => {
        const {cash, items} = helpers.state.ancestors[0];
        return (
          Array.isArray(items) && total === calculateDepositTotal({cash, items})
        );
      }),
    )
    .required(),
};

export const depositSlipFieldsSchema =
  Joi.object<DepositSlipFields>(depositSlipFieldKeys);

export const depositSlipSchema = Joi.object<DepositSlip>({
  ...baseRecordKeys,
  ...depositSlipFieldKeys,
  transactionId: optionalIdSchema,
});
