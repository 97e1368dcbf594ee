import type {BaseRecord, Timestamp} from './records';

/** Returns `max(now, previous + 1 ms)`, so an edit supersedes its base version under any clock skew. */
export function getNextUpdatedAt(previous: Timestamp, now: Date): Timestamp {
  return new Date(
    Math.max(now.getTime(), Date.parse(previous) + 1),
  ).toISOString();
}

/** Returns the next version of `record`, with `changes` applied. */
export function reviseRecord<Stored extends BaseRecord>(
  record: Stored,
  changes: Partial<NoInfer<Stored>>,
  now: Date,
): Stored {
  return {
    ...record,
    ...changes,
    updatedAt: getNextUpdatedAt(record.updatedAt, now),
  };
}
