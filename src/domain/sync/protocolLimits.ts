const MEBIBYTE = 1024 * 1024;

export const MAX_PUSH_RECORD_COUNT = 2000;
/** The size of the JSON body in UTF-8. The largest valid record, an image, is under a quarter of it. */
export const MAX_PUSH_BODY_BYTES = 16 * MEBIBYTE;

export const MAX_PULL_RECORD_COUNT = 2000;
/** The total size of a page's records as JSON in UTF-8. */
export const MAX_PULL_PAGE_BYTES = 8 * MEBIBYTE;

export const MAX_BACKUP_UPLOAD_BYTES = 128 * MEBIBYTE;
export const BACKUP_FILE_NAME_PATTERN = /^\w[\w.-]{0,119}$/;
/** The count of automatic backups that the server retains for one data set. */
export const MAX_SERVER_AUTOMATIC_BACKUP_COUNT = 30;

/** Only a backup whose file name has `auto` or `automatic` as a `-` or `.` delimited part is ever pruned. */
export function isAutomaticBackupFileName(fileName: string): boolean {
  return /[-.]auto(matic)?[-.]/.test(fileName);
}
