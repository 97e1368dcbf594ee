import type {RecordByType, RecordType, Timestamp} from '../records';

/** A record as it travels: its fields and its `type`. */
export type SyncRecord<Type extends RecordType = RecordType> = {
  [Name in Type]: {type: Name} & RecordByType[Name];
}[Type];

/** A position in a data set's changes. It only increases, and a device treats its value as opaque. */
export type Cursor = number;

/** The response of `POST /pairings` and `POST /pairings/rotate`. */
export interface PairingResponse {
  code: string;
}

/** The body of `POST /pairings/rotate`. */
export interface RotateRequest {
  /**
   * A random id. The old code stops working at once, except that a repeated request with the old code
   * and the same `retryToken` returns the same new code, so a lost response does not lose the data set.
   */
  retryToken?: string;
}

/** `accepted`: the server holds this version, now or from an earlier push. `superseded`: it holds a winning one. */
export type PushStatus = 'accepted' | 'superseded' | 'rejected';

export interface PushResult {
  type: RecordType;
  id: string;
  status: PushStatus;
  /** For `rejected` only: a technical message that names the invalid fields. */
  reason?: string;
}

/**
 * The response of `POST /sync/push`, whose body is `{records: SyncRecord[]}`.
 * A device whose cursor equals `previousCursor` can advance to `cursor` without pulling its own records.
 */
export interface PushResponse {
  /** In the order of the request's records. */
  results: PushResult[];
  previousCursor: Cursor;
  cursor: Cursor;
}

/** The body of `POST /sync/pull`. `since` is `null` in the first pull. */
export interface PullRequest {
  since: Cursor | null;
}

export interface PullResponse {
  /** The current version of each changed record, oldest change first. */
  records: SyncRecord[];
  cursor: Cursor;
  hasMore: boolean;
}

/** The response of `PUT /backups/{fileName}`, and an element of that of `GET /backups`, which lists newest first. */
export interface Backup {
  id: string;
  createdAt: Timestamp;
  edition: string;
  schemaVersion: number;
  fileName: string;
  sizeBytes: number;
}

export const STATUS_BY_ERROR_CODE = {
  invalidRequest: 400,
  codeNotAccepted: 401,
  notFound: 404,
  /** The file name or order id is already stored with other content. */
  conflict: 409,
  /** `since` is not a cursor that the database has issued, as after a database restore. The device must pull from `null` and push everything. */
  cursorAhead: 409,
  bodyTooLarge: 413,
  /** The response has a `Retry-After` header, in seconds. */
  rateLimited: 429,
  internalError: 500,
  quotaExceeded: 507,
} as const;

export type ServerErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** The body of every response that is not 2xx. */
export interface ErrorResponse {
  error: ServerErrorCode;
  message: string;
}
