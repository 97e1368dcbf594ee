import {AppError, type ErrorCode, type MessageParameters} from '../AppError';
import type {CollectionName} from './backupFile';

const MAX_LABEL_LENGTH = 40;

/** Where a record is in a backup file. */
export interface RecordLocation {
  collection: CollectionName;
  index: number;
  record: unknown;
}

function getRecordLabel(record: unknown): string {
  const {name, payee, id} = {...(record as Record<string, unknown>)};
  const label = [name, payee, id].find(
    value => typeof value === 'string' && value !== '',
  );
  return String(label ?? '?').slice(0, MAX_LABEL_LENGTH);
}

/** Returns the refusal of a file because of one record. `problem` is the technical description. */
export function createRecordError(
  code: ErrorCode,
  {collection, index, record}: RecordLocation,
  problem: string,
  parameters: MessageParameters = {},
): AppError {
  return new AppError(code, `${collection}[${index}]: ${problem}`, {
    ...parameters,
    collection,
    position: index + 1,
    label: getRecordLabel(record),
  });
}
