import {RECORD_FIELDS, type FieldType} from '../domain/recordFields';
import type {RecordByType, RecordType, Transaction} from '../domain/records';
import {buildSearchText} from '../domain/search';
import type {SqlValue} from '../platform/adapters';

export type SqlRow = Record<string, SqlValue>;

export const TABLE_NAMES: Record<RecordType, string> = {
  imageAsset: 'imageAssets',
  category: 'categories',
  account: 'accounts',
  transaction: 'transactions',
  favorite: 'favorites',
  depositSlip: 'depositSlips',
};

/** Returns the record's columns for a SELECT, each qualified by the table's name. */
export function listRecordColumns(type: RecordType): string {
  return Object.keys(RECORD_FIELDS[type])
    .map(field => `${TABLE_NAMES[type]}.${field}`)
    .join(', ');
}

function decodeValue(
  fieldType: FieldType,
  value: SqlValue | undefined,
): unknown {
  switch (fieldType) {
    case 'boolean':
      return value === 1;
    case 'list':
      return JSON.parse(String(value));
    default:
      return value;
  }
}

function encodeValue(fieldType: FieldType, value: unknown): SqlValue {
  switch (fieldType) {
    case 'boolean':
      return value ? 1 : 0;
    case 'list':
      return JSON.stringify(value);
    default:
      return value as SqlValue;
  }
}

export function decodeRecord<Type extends RecordType>(
  type: Type,
  row: SqlRow,
): RecordByType[Type] {
  const fields: Record<keyof RecordByType[Type], FieldType> =
    RECORD_FIELDS[type];
  const record: Partial<Record<keyof RecordByType[Type], unknown>> = {};
  for (const field in fields) {
    record[field] = decodeValue(fields[field], row[field]);
  }
  return record as RecordByType[Type];
}

/** Returns the columns that hold `record`: its fields, and a transaction's search text. */
export function encodeRecord<Type extends RecordType>(
  type: Type,
  record: RecordByType[Type],
): SqlRow {
  const fields: Record<keyof RecordByType[Type], FieldType> =
    RECORD_FIELDS[type];
  const row: SqlRow = {};
  for (const field in fields) {
    row[field] = encodeValue(fields[field], record[field]);
  }
  if (type === 'transaction') {
    row.searchText = buildSearchText(record as Transaction);
  }
  return row;
}
