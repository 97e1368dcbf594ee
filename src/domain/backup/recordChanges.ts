import {indexById} from '../collections';
import {mapInSlices} from '../mapInSlices';
import type {BaseRecord} from '../records';
import {reviseRecord} from '../revisions';

/** True when the records differ at most in `updatedAt`. Unlike the order of versions, it counts `nextCheckNo`. */
export function hasSameFields<Stored extends BaseRecord>(
  first: Stored,
  second: Stored,
): boolean {
  return (Object.keys(first) as (keyof Stored)[]).every(
    field =>
      field === 'updatedAt' ||
      first[field] === second[field] ||
      JSON.stringify(first[field]) === JSON.stringify(second[field]),
  );
}

/** Returns the `target` records for which `current` has no record that is `isEqual`. */
async function findChangedRecords<Stored extends BaseRecord>(
  current: Stored[],
  target: Stored[],
  isEqual: (stored: Stored | undefined, record: Stored) => boolean,
): Promise<Stored[]> {
  const currentById = indexById(current);
  const equalFlags = await mapInSlices(target, record =>
    isEqual(currentById.get(record.id), record),
  );
  return target.filter((_record, index) => !equalFlags[index]);
}

/** Returns the `current` records whose ids are not in `target`. */
export function findAbsentRecords<Stored extends BaseRecord>(
  current: Stored[],
  target: Stored[],
): Stored[] {
  const targetById = indexById(target);
  return current.filter(record => !targetById.has(record.id));
}

/** Returns the `target` records that must be written as they are for the rows to equal them. */
export function findDifferingRecords<Stored extends BaseRecord>(
  current: Stored[],
  target: Stored[],
): Promise<Stored[]> {
  return findChangedRecords(
    current,
    target,
    (stored, record) =>
      stored?.updatedAt === record.updatedAt && hasSameFields(stored, record),
  );
}

function buildDeletion<Stored extends BaseRecord>(record: Stored): Stored {
  return 'pngBase64' in record
    ? {...record, deleted: true, pngBase64: ''}
    : {...record, deleted: true};
}

/** Returns the new edits, deletions among them, that turn `current` into `target` on every device. */
export async function buildEdits<Stored extends BaseRecord>(
  current: Stored[],
  target: Stored[],
  now: Date,
): Promise<Stored[]> {
  const changedRecords = await findChangedRecords(
    current,
    [...target, ...findAbsentRecords(current, target).map(buildDeletion)],
    (stored, record) =>
      !stored || stored.deleted
        ? record.deleted
        : hasSameFields(stored, record),
  );
  const currentById = indexById(current);
  return changedRecords.map(record =>
    reviseRecord(currentById.get(record.id) ?? record, record, now),
  );
}
