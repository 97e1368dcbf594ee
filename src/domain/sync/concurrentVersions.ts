import {DEFAULT_CATEGORY_UPDATED_AT} from '../categories';
import type {BaseRecord, Timestamp} from '../records';
import {reviseRecord} from '../revisions';
import {hasSameContent} from './recordVersions';

const EPOCH = new Date(0);

/**
 * Returns the next version of `record` for a change that the app makes by itself. Its `updatedAt` is the
 * previous one plus 1 ms, so every device derives the same version, and a user's concurrent edit supersedes it.
 */
export function reviseAutomatically<Stored extends BaseRecord>(
  record: Stored,
  changes: Partial<NoInfer<Stored>>,
): Stored {
  return reviseRecord(record, changes, EPOCH);
}

/** True when discarding `loser` discards something that a user entered. An image is never edited, only replaced. */
export function isReviewableConflict(
  winner: BaseRecord,
  loser: BaseRecord,
): boolean {
  return !(
    loser.updatedAt === DEFAULT_CATEGORY_UPDATED_AT ||
    'pngBase64' in loser ||
    (winner.deleted && loser.deleted) ||
    hasSameContent(winner, loser)
  );
}

/** Returns `winner`, revised if it is an account and `loser` had used higher check numbers, as a bulk print does. */
export function keepHigherCheckNo<
  Stored extends BaseRecord & {nextCheckNo?: number},
>(winner: Stored, loser: Stored): Stored {
  return (loser.nextCheckNo ?? 0) > (winner.nextCheckNo ?? 0)
    ? reviseAutomatically({...winner, nextCheckNo: loser.nextCheckNo}, {})
    : winner;
}

/** False when `version` would turn a printed check back into an unprinted one. */
export function canReinstateVersion(
  version: BaseRecord & {printedAt?: Timestamp | null},
  current: BaseRecord & {printedAt?: Timestamp | null},
): boolean {
  return Boolean(version.printedAt) || !current.printedAt;
}
