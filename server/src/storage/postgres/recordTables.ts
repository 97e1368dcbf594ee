import {RECORD_FIELDS} from '../../../../src/domain/recordFields';
import type {RecordType} from '../../../../src/domain/records';

export const TABLE_NAMES: Record<RecordType, string> = {
  imageAsset: 'image_assets',
  category: 'categories',
  account: 'accounts',
  transaction: 'transactions',
  favorite: 'favorites',
  depositSlip: 'deposit_slips',
};

/** Returns the fields that are columns of the type's table. A transaction's splits have their own table. */
export function listColumns(
  type: RecordType,
): {field: string; column: string}[] {
  return Object.keys(RECORD_FIELDS[type])
    .filter(field => !(type === 'transaction' && field === 'splits'))
    .map(field => ({
      field,
      column: field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`),
    }));
}
