import type Joi from 'joi';
import type {RecordByType, RecordType} from '../records';
import {accountSchema} from './accountSchema';
import {categorySchema} from './categorySchema';
import {depositSlipSchema} from './depositSlipSchema';
import {imageAssetSchema} from './imageAssetSchema';
import {favoriteSchema, transactionSchema} from './transactionSchema';

/** Validates a stored record from a backup file or a sync push, and fills in its optional fields. */
export const RECORD_SCHEMAS: {
  [Type in RecordType]: Joi.ObjectSchema<RecordByType[Type]>;
} = {
  imageAsset: imageAssetSchema,
  category: categorySchema,
  account: accountSchema,
  transaction: transactionSchema,
  favorite: favoriteSchema,
  depositSlip: depositSlipSchema,
};
