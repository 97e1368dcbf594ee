import Joi from 'joi';
import {FALLBACK_CATEGORY_COLOR, FALLBACK_CATEGORY_ICON} from '../categories';
import {CATEGORY_KINDS, type Category, type RecordFields} from '../records';
import {baseRecordKeys, createEnumSchema, nameSchema} from './fieldSchemas';

const categoryFieldKeys = {
  name: nameSchema,
  kind: createEnumSchema(CATEGORY_KINDS).required(),
  icon: Joi.string()
    .pattern(/^[a-z0-9-]{1,50}$/)
    .empty(null)
    .default(FALLBACK_CATEGORY_ICON),
  color: Joi.string()
    .pattern(/^#[0-9a-f]{6}$/i)
    .empty(null)
    .default(FALLBACK_CATEGORY_COLOR),
};

export const categoryFieldsSchema =
  Joi.object<RecordFields<Category>>(categoryFieldKeys);

export const categorySchema = Joi.object<Category>({
  ...baseRecordKeys,
  ...categoryFieldKeys,
});
