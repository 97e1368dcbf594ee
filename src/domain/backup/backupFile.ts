import type {RecordCollections, RecordType, Timestamp} from '../records';

export const BACKUP_SCHEMA_VERSION = 2;
export const BACKUP_MIME_TYPE = 'application/json';

/** Holds about 450,000 transactions. */
export const MAX_BACKUP_SIZE_MEGABYTES = 250;

export interface BackupFile {
  /** The version that the file was written in. `records` are always in the current model. */
  schemaVersion: number;
  edition: string;
  createdAt: Timestamp;
  records: RecordCollections;
}

/** The key of each record type's array in a file. Splits have an array of their own, `splits`. */
export const COLLECTION_NAMES = {
  account: 'accounts',
  transaction: 'transactions',
  category: 'categories',
  favorite: 'favorites',
  depositSlip: 'depositSlips',
  imageAsset: 'imageAssets',
} as const satisfies Record<RecordType, string>;

export type CollectionName = (typeof COLLECTION_NAMES)[RecordType] | 'splits';

/** The record types that belong to an account. */
export const ACCOUNT_CHILD_TYPES = [
  'transaction',
  'favorite',
  'depositSlip',
] as const;

export type AccountChildType = (typeof ACCOUNT_CHILD_TYPES)[number];
