import type {BaseRecord, Timestamp} from '../records';

type RecordVersion = BaseRecord & {printedAt?: Timestamp | null};

// `type` is part of the transport only. Saving a check advances `nextCheckNo` without making a new version.
const IGNORED_FIELDS = new Set(['type', 'nextCheckNo']);

function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function sortKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value)
      .filter(([key]) => !IGNORED_FIELDS.has(key))
      .sort(([first], [second]) => compareStrings(first, second)),
  );
}

function serializeCanonically(record: object): string {
  return JSON.stringify(record, sortKeys);
}

/**
 * The total order of a record's versions: a printed check first, then the newest `updatedAt`, then the content.
 * Returns a positive number when `first` wins, a negative one when `second` wins, and 0 for the same version.
 */
export function compareRecordVersions(
  first: RecordVersion,
  second: RecordVersion,
): number {
  return (
    Number(Boolean(first.printedAt)) - Number(Boolean(second.printedAt)) ||
    compareStrings(first.updatedAt, second.updatedAt) ||
    compareStrings(serializeCanonically(first), serializeCanonically(second))
  );
}

/** Returns the version that every device and the server keep; `stored` when both are the same version. */
export function selectWinningRecord<Version extends RecordVersion>(
  stored: Version,
  incoming: Version,
): Version {
  return compareRecordVersions(incoming, stored) > 0 ? incoming : stored;
}

/** True when the records differ at most in `nextCheckNo` and key order. */
export function isSameVersion(
  first: RecordVersion,
  second: RecordVersion,
): boolean {
  return compareRecordVersions(first, second) === 0;
}

/** True when the records differ at most in `updatedAt`, `nextCheckNo` and key order. */
export function hasSameContent(
  first: RecordVersion,
  second: RecordVersion,
): boolean {
  return isSameVersion({...first, updatedAt: second.updatedAt}, second);
}
