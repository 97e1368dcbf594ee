import type {RecordType} from '../../../src/domain/records';
import type {SupplyOrder} from '../../../src/domain/supplies/orders';
import type {
  Backup,
  Cursor,
  SyncRecord,
} from '../../../src/domain/sync/protocol';

/** What is stored in place of a secret. */
export interface Credential {
  hash: Buffer;
  /** The data set's key, encrypted with a key derived from the secret. */
  wrappedKey: Buffer;
}

/** `code` opens the data set. `retry` authenticates only a repeat of the latest code rotation. */
export type CredentialKind = 'code' | 'retry';

export interface SyncState {
  cursor: Cursor;
  /** The sum of `sizeBytes` over the data set's records. */
  recordBytes: number;
}

export interface RecordKey {
  type: RecordType;
  id: string;
}

export interface Change extends RecordKey {
  /** The data set's cursor at the record's latest change. */
  sequence: Cursor;
  /** The size of the unencrypted record as JSON. */
  sizeBytes: number;
}

export interface StoredRecord extends Pick<Change, 'sequence' | 'sizeBytes'> {
  /** Its secret fields are encrypted. */
  record: SyncRecord;
}

export interface StoredBackup {
  backup: Backup;
  /** The size after compression and encryption. */
  storedBytes: number;
}

export interface DataSetReader {
  /** As of the start of the transaction. */
  syncState: SyncState;
  /** True when `upsertRecords` has stored a record with this sequence, even if it has changed since. */
  isSequenceIssued(sequence: Cursor): Promise<boolean>;
  /** Returns the first `limit` changes after `since`, by ascending sequence. */
  listChanges(since: Cursor, limit: number): Promise<Change[]>;
  /** Returns the records that exist, in no particular order. */
  findRecords(keys: readonly RecordKey[]): Promise<StoredRecord[]>;
  /** The latest upload is first. */
  listBackups(): Promise<StoredBackup[]>;
  findBackupContent(id: string): Promise<Buffer | null>;
  /** The newest order is first. */
  listOrders(): Promise<SupplyOrder[]>;
}

export interface DataSetWriter extends DataSetReader {
  /** `records`, one or more, have distinct keys and consecutive sequences that end at the cursor of `syncState`. */
  upsertRecords(
    records: readonly StoredRecord[],
    syncState: SyncState,
  ): Promise<void>;
  insertBackup(backup: Backup, content: Buffer): Promise<void>;
  deleteBackups(ids: readonly string[]): Promise<void>;
  /** Returns false, and stores nothing, when any data set has used the order's id. */
  insertOrder(order: SupplyOrder): Promise<boolean>;
  replaceCredentials(
    credentials: Record<CredentialKind, Credential>,
  ): Promise<void>;
  deleteDataSet(): Promise<void>;
}

/** `readDataSet` and `writeDataSet` reject with `codeNotAccepted` when no data set has `codeHash`. */
export interface Storage {
  createDataSet(credential: Credential): Promise<void>;
  findWrappedKey(kind: CredentialKind, hash: Buffer): Promise<Buffer | null>;
  /** Runs `task` on one consistent snapshot. */
  readDataSet<Result>(
    codeHash: Buffer,
    task: (reader: DataSetReader) => Promise<Result>,
  ): Promise<Result>;
  /** Runs `task` atomically, while no other writer of the data set runs. */
  writeDataSet<Result>(
    codeHash: Buffer,
    task: (writer: DataSetWriter) => Promise<Result>,
  ): Promise<Result>;
  /** Rejects when the storage is unreachable. */
  checkHealth(): Promise<void>;
  close(): Promise<void>;
}

export function formatRecordKey({type, id}: RecordKey): string {
  return `${type}/${id}`;
}
