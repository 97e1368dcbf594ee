import Joi from 'joi';
import {
  ACCOUNT_KINDS,
  CHECK_FORMATS,
  CHECK_SIZES,
  CHECKS_PER_PAGE,
  MICR_ORDERS,
  type Account,
  type RecordFields,
} from '../records';
import {hasCheckRoutingPrefix, hasValidRoutingChecksum} from '../routingNumber';
import {createRule} from '../validation';
import {
  addressSchema,
  baseRecordKeys,
  checkNoSchema,
  createEnumSchema,
  createOptionalTextSchema,
  flagSchema,
  nameSchema,
  optionalIdSchema,
  signedAmountSchema,
} from './fieldSchemas';

const nineDigitRule = createRule('routingLength', (text: string) =>
  /^\d{9}$/.test(text),
);

const accountFieldKeys = {
  name: nameSchema,
  kind: createEnumSchema(ACCOUNT_KINDS).required(),
  ownerLine1: nameSchema,
  ownerLine2: createOptionalTextSchema(),
  address: addressSchema,
  bankName: nameSchema,
  bankAddress: addressSchema.single(),
  routing: Joi.string()
    .custom(nineDigitRule)
    .custom(createRule('routingChecksum', hasValidRoutingChecksum))
    .custom(createRule('routingPrefix', hasCheckRoutingPrefix))
    .required(),
  fractionalRouting: createOptionalTextSchema(20),
  // Banks use internal numbers on deposit slips, which need not pass the checksum.
  depositRouting: createOptionalTextSchema().custom(nineDigitRule),
  accountNo: Joi.string()
    .custom(
      createRule('accountNoLength', (text: string) => /^\d{4,17}$/.test(text)),
    )
    .required(),
  nextCheckNo: checkNoSchema.required(),
  size: createEnumSchema(CHECK_SIZES).required(),
  format: createEnumSchema(CHECK_FORMATS).required(),
  perPage: createEnumSchema(CHECKS_PER_PAGE).required(),
  micrOrder: createEnumSchema(MICR_ORDERS).allow(null).default(null),
  logoId: optionalIdSchema,
  bankLogoId: optionalIdSchema,
  signatureId: optionalIdSchema,
  printCopy: flagSchema,
  openingBalance: signedAmountSchema.empty(null).default(0),
};

export const accountFieldsSchema =
  Joi.object<RecordFields<Account>>(accountFieldKeys);

export const accountSchema = Joi.object<Account>({
  ...baseRecordKeys,
  ...accountFieldKeys,
});
