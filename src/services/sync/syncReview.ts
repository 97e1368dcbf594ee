import {findRecords} from '../../database/recordQueries';
import {
  countReviewItems,
  selectConflicts,
  selectOrphans,
  selectRejections,
  type StoredConflict,
} from '../../database/syncReviewQueries';
import {
  ACCOUNT_CHILD_TYPES,
  type AccountChildType,
} from '../../domain/backup/backupFile';
import type {RecordType} from '../../domain/records';
import type {SyncRecord} from '../../domain/sync/protocol';
import type {SqlDriver} from '../../platform/adapters';
import type {ServiceContext} from '../context';

/** The most items of each kind that are listed at once. */
const REVIEW_PAGE_SIZE = 25;

export interface SyncConflict extends StoredConflict {
  /** `null` when a restore has removed the record since. */
  currentRecord: SyncRecord | null;
}

export interface RejectedRecord {
  record: SyncRecord;
  reason: string;
}

export type Orphan = SyncRecord<AccountChildType>;

export interface SyncReview {
  conflicts: SyncConflict[];
  rejectedRecords: RejectedRecord[];
  /** Records whose account another device has deleted. */
  orphans: Orphan[];
  /** Includes the items that are not listed yet. */
  itemCount: number;
}

export async function findSyncRecord(
  sql: SqlDriver,
  {type, id}: {type: RecordType; id: string},
): Promise<SyncRecord | null> {
  const [record] = await findRecords(sql, type, [id]);
  return record ? ({...record, type} as SyncRecord) : null;
}

export function getSyncReview(context: ServiceContext): Promise<SyncReview> {
  return context.database.read(async sql => {
    const review: SyncReview = {
      conflicts: [],
      rejectedRecords: [],
      orphans: [],
      itemCount: await countReviewItems(sql),
    };
    for (const conflict of await selectConflicts(sql, REVIEW_PAGE_SIZE)) {
      const currentRecord = await findSyncRecord(sql, conflict.losingRecord);
      review.conflicts.push({...conflict, currentRecord});
    }
    for (const rejection of await selectRejections(sql, REVIEW_PAGE_SIZE)) {
      const record = await findSyncRecord(sql, rejection);
      if (record) {
        review.rejectedRecords.push({record, reason: rejection.reason});
      }
    }
    for (const type of ACCOUNT_CHILD_TYPES) {
      const records = await selectOrphans(sql, type, REVIEW_PAGE_SIZE);
      review.orphans.push(
        ...records.map(record => ({...record, type}) as Orphan),
      );
    }
    return review;
  });
}
