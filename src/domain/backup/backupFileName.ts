import type {Timestamp} from '../records';

/** A `safety` backup holds the data as it was before a restore or an import. */
export type BackupKind = 'manual' | 'automatic' | 'safety';

export interface BackupFileName {
  createdAt: Timestamp;
  kind: BackupKind;
}

const FILE_NAME_PATTERN =
  /^checkwright-(\d{4}-\d\d-\d\d)T(\d\d)(\d\d)(\d\d\.\d{3})Z-(manual|automatic|safety)-\w+\.json$/;

/** `uniqueSuffix` keeps the names of different devices apart. File systems refuse the colons of a timestamp. */
export function formatBackupFileName(
  {createdAt, kind}: BackupFileName,
  uniqueSuffix: string,
): string {
  return `checkwright-${createdAt.replace(/:/g, '')}-${kind}-${uniqueSuffix}.json`;
}

/** Returns `null` for a name that `formatBackupFileName` did not make. */
export function parseBackupFileName(fileName: string): BackupFileName | null {
  const match = FILE_NAME_PATTERN.exec(fileName);
  if (!match) {
    return null;
  }
  const [, date, hours, minutes, seconds, kind] = match;
  return {
    createdAt: `${date}T${hours}:${minutes}:${seconds}Z`,
    kind: kind as BackupKind,
  };
}
