import Joi from 'joi';
import {MAX_MEMO_LENGTH, MAX_SPLIT_COUNT} from '../limits';
import {sumAmounts} from '../money';
import {
  TRANSACTION_KINDS,
  TRANSACTION_STATES,
  type Favorite,
  type RecordFields,
  type Split,
  type Transaction,
} from '../records';
import {createRule} from '../validation';
import {
  addressSchema,
  baseRecordKeys,
  checkNoSchema,
  createEnumSchema,
  createOptionalTextSchema,
  dateSchema,
  flagSchema,
  idSchema,
  nameSchema,
  optionalTimestampSchema,
  positiveAmountSchema,
  timestampSchema,
} from './fieldSchemas';

/** What the user enters for a transaction. A `checkNo` of `null` on a check takes the account's next number. */
export type TransactionFields = Pick<
  Transaction,
  | 'accountId'
  | 'kind'
  | 'date'
  | 'payee'
  | 'payeeAddress'
  | 'amount'
  | 'memo'
  | 'checkNo'
  | 'printQueued'
> & {splits: Omit<Split, 'id'>[]};

const splitSumRule = createRule('splitSum', (splits: Split[], helpers) => {
  const amount: number | null = helpers.state.ancestors[0].amount;
  // An invalid or absent amount has its own error, or none in a favorite.
  return (
    splits.length === 0 ||
    !Number.isInteger(amount) ||
    sumAmounts(splits) === amount
  );
});

function createSplitsSchema(splitKeys: Joi.SchemaMap): Joi.ArraySchema {
  return Joi.array()
    .items(
      Joi.object({
        categoryId: idSchema.required(),
        amount: positiveAmountSchema.required(),
        ...splitKeys,
      }),
    )
    .max(MAX_SPLIT_COUNT)
    .custom(splitSumRule)
    .empty(null)
    .default([]);
}

const paymentKeys = {
  accountId: idSchema.required(),
  kind: createEnumSchema(TRANSACTION_KINDS).required(),
  payee: createOptionalTextSchema(),
  payeeAddress: addressSchema,
  memo: createOptionalTextSchema(MAX_MEMO_LENGTH),
};

const transactionKeys = {
  ...paymentKeys,
  date: dateSchema.required(),
  amount: positiveAmountSchema.required(),
  checkNo: checkNoSchema.allow(null).default(null),
};

/** Stricter than a stored record: a bank file may hold a check with no payee, but a user may not write one. */
export const transactionFieldsSchema = Joi.object<TransactionFields>({
  ...transactionKeys,
  payee: Joi.when('kind', {
    is: 'check',
    then: nameSchema,
    otherwise: paymentKeys.payee,
  }),
  printQueued: flagSchema,
  splits: createSplitsSchema({}),
});

export const transactionSchema = Joi.object<Transaction>({
  ...baseRecordKeys,
  ...transactionKeys,
  state: createEnumSchema(TRANSACTION_STATES).required(),
  splits: createSplitsSchema({id: idSchema.required()}),
  printQueued: Joi.boolean()
    .empty(null)
    .default(
      (parent: Transaction) =>
        parent.kind === 'check' && parent.state === 'recorded',
    ),
  printedAt: optionalTimestampSchema,
  createdAt: timestampSchema.empty(null).default(Joi.ref('updatedAt')),
  reconciledAt: optionalTimestampSchema,
  bankTransactionId: Joi.string()
    .pattern(/^[ -~]{1,300}$/)
    .allow(null)
    .default(null),
}).custom((transaction: Transaction) =>
  // A record from an earlier edition has the state but no `printedAt`.
  transaction.state === 'printed' && transaction.printedAt === null
    ? {...transaction, printedAt: transaction.updatedAt}
    : transaction,
);

const optionalAmountSchema = positiveAmountSchema.allow(null).default(null);

const favoriteFieldKeys = {
  ...paymentKeys,
  amount: optionalAmountSchema,
  splits: createSplitsSchema({amount: optionalAmountSchema}),
};

export const favoriteFieldsSchema = Joi.object<RecordFields<Favorite>>({
  ...favoriteFieldKeys,
  payee: nameSchema,
});

export const favoriteSchema = Joi.object<Favorite>({
  ...baseRecordKeys,
  ...favoriteFieldKeys,
});
