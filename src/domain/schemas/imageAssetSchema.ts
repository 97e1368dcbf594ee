import Joi from 'joi';
import {MAX_IMAGE_BASE64_LENGTH, MAX_IMAGE_DIMENSION} from '../limits';
import {IMAGE_ROLES, type ImageAsset} from '../records';
import {baseRecordKeys, createEnumSchema} from './fieldSchemas';

// The eight-byte PNG signature in base64.
const PNG_BASE64_PATTERN = /^iVBORw0KGg[A-Za-z0-9+/]+={0,2}$/;

const dimensionSchema = Joi.number()
  .integer()
  .min(1)
  .max(MAX_IMAGE_DIMENSION)
  .required();

export const imageAssetSchema = Joi.object<ImageAsset>({
  ...baseRecordKeys,
  role: createEnumSchema(IMAGE_ROLES).required(),
  pngBase64: Joi.string()
    .max(MAX_IMAGE_BASE64_LENGTH)
    .pattern(PNG_BASE64_PATTERN)
    .required()
    .when('deleted', {is: true, then: Joi.allow('')}),
  width: dimensionSchema,
  height: dimensionSchema,
});
