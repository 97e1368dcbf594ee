import {
  formatRecordKey,
  type Credential,
  type DataSetWriter,
  type StoredRecord,
  type SyncState,
} from '../../server/src/storage/storage';
import type {SupplyOrder} from '../../src/domain/supplies/orders';
import type {Backup} from '../../src/domain/sync/protocol';

/** A writer replaces the fields of its own copy and mutates none of their values, so every copy is a snapshot. */
export interface MemoryDataSet {
  credentials: {code?: Credential; retry?: Credential};
  syncState: SyncState;
  sequenceRanges: readonly {first: number; last: number}[];
  /** By record key, in ascending sequence. */
  records: ReadonlyMap<string, StoredRecord>;
  backups: readonly {backup: Backup; content: Buffer}[];
  orders: readonly SupplyOrder[];
}

export function createEmptyDataSet(code?: Credential): MemoryDataSet {
  return {
    credentials: {code},
    syncState: {cursor: 0, recordBytes: 0},
    sequenceRanges: [],
    records: new Map(),
    backups: [],
    orders: [],
  };
}

export function createDataSetWriter(
  draft: MemoryDataSet,
  isOrderIdUsed: (id: string) => boolean,
): DataSetWriter {
  return {
    syncState: draft.syncState,
    isSequenceIssued: async sequence =>
      draft.sequenceRanges.some(
        ({first, last}) => first <= sequence && sequence <= last,
      ),
    listChanges: async (since, limit) =>
      [...draft.records.values()]
        .filter(({sequence}) => sequence > since)
        .slice(0, limit)
        .map(({record: {type, id}, ...change}) => ({type, id, ...change})),
    findRecords: async keys =>
      [...new Set(keys.map(formatRecordKey))].flatMap(
        key => draft.records.get(key) ?? [],
      ),
    upsertRecords: async (newRecords, syncState) => {
      const records = new Map(draft.records);
      for (const stored of newRecords) {
        const key = formatRecordKey(stored.record);
        records.delete(key);
        records.set(key, stored);
      }
      const last = syncState.cursor;
      const sequenceRanges = [
        ...draft.sequenceRanges,
        {first: last - newRecords.length + 1, last},
      ];
      Object.assign(draft, {records, syncState, sequenceRanges});
    },
    listBackups: async () =>
      draft.backups.map(({backup, content}) => ({
        backup,
        storedBytes: content.length,
      })),
    findBackupContent: async id =>
      draft.backups.find(({backup}) => backup.id === id)?.content ?? null,
    insertBackup: async (backup, content) => {
      draft.backups = [{backup, content}, ...draft.backups];
    },
    deleteBackups: async ids => {
      draft.backups = draft.backups.filter(
        ({backup}) => !ids.includes(backup.id),
      );
    },
    listOrders: async () => [...draft.orders],
    insertOrder: async order => {
      if (isOrderIdUsed(order.id)) {
        return false;
      }
      draft.orders = [order, ...draft.orders];
      return true;
    },
    replaceCredentials: async credentials => {
      draft.credentials = credentials;
    },
    deleteDataSet: async () => {
      Object.assign(draft, createEmptyDataSet(), {orders: draft.orders});
    },
  };
}
