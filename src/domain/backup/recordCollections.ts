import {
  RECORD_TYPES,
  type RecordByType,
  type RecordCollections,
  type RecordType,
} from '../records';

/** Calls `getRecords` for one record type after another, in dependency order. */
export async function buildCollections(
  getRecords: <Type extends RecordType>(
    type: Type,
  ) => Promise<RecordByType[Type][]>,
): Promise<RecordCollections> {
  const collections: Partial<Record<RecordType, unknown>> = {};
  for (const type of RECORD_TYPES) {
    collections[type] = await getRecords(type);
  }
  return collections as RecordCollections;
}
