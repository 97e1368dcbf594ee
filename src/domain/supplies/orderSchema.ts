import Joi from 'joi';
import {
  createEnumSchema,
  createOptionalTextSchema,
  idSchema,
  nameSchema,
  positiveAmountSchema,
  timestampSchema,
} from '../schemas/fieldSchemas';
import {createRule} from '../validation';
import {SKUS} from './catalog';
import {
  MAX_ITEM_QUANTITY,
  ORDER_STATUSES,
  type DeliveryDetails,
  type OrderRequest,
  type SupplyOrder,
} from './orders';

// The USPS codes of the states, DC, the territories and the military post offices.
const STATE_CODES = (
  'AL AK AZ AR CA CO CT DE FL GA HI ID IL IN IA KS KY LA ME MD MA MI MN MS MO MT NE NV NH NJ ' +
  'NM NY NC ND OH OK OR PA RI SC SD TN TX UT VT VA WA WV WI WY DC AS GU MP PR VI AA AE AP'
).split(' ');

const emailAddressSchema = Joi.string().email({
  tlds: false,
  allowUnicode: false,
});

const deliveryKeys = {
  email: Joi.string()
    .trim()
    .custom(
      createRule(
        'store.validation.email',
        (text: string) => !emailAddressSchema.validate(text).error,
      ),
    )
    .required(),
  shippingAddress: Joi.object({
    name: nameSchema,
    line1: nameSchema,
    line2: createOptionalTextSchema(),
    city: nameSchema,
    state: Joi.string()
      .trim()
      .uppercase()
      .custom(
        createRule('store.validation.state', (text: string) =>
          STATE_CODES.includes(text),
        ),
      )
      .required(),
    zip: Joi.string()
      .trim()
      .replace(/^(\d{5}) ?(\d{4})$/, '$1-$2')
      .custom(
        createRule('store.validation.zip', (text: string) =>
          /^\d{5}(-\d{4})?$/.test(text),
        ),
      )
      .required(),
  }).required(),
};

export const deliveryDetailsSchema = Joi.object<DeliveryDetails>(deliveryKeys);

const cartItemKeys = {
  sku: createEnumSchema(SKUS).required(),
  qty: Joi.number().integer().min(1).max(MAX_ITEM_QUANTITY).required(),
};

export const orderRequestSchema = Joi.object<OrderRequest>({
  id: idSchema.required(),
  items: Joi.array()
    .items(Joi.object(cartItemKeys))
    .min(1)
    .unique('sku')
    .required(),
  ...deliveryKeys,
}).required();

export const supplyOrderSchema = Joi.object<SupplyOrder>({
  id: idSchema.required(),
  items: Joi.array()
    .items(
      Joi.object({...cartItemKeys, unitCents: positiveAmountSchema.required()}),
    )
    .required(),
  ...deliveryKeys,
  totalCents: positiveAmountSchema.required(),
  status: createEnumSchema(ORDER_STATUSES).required(),
  createdAt: timestampSchema.required(),
});
