export const MEBIBYTE = 1024 * 1024;

/** Counts for each client address, within `RATE_LIMIT_WINDOW_MS`. */
export interface RateLimits {
  createdCodes: number;
  wrongCodes: number;
}

/** Bytes for each data set. They are separate, so that backups can never stop a sync. */
export interface Quotas {
  recordBytes: number;
  backupBytes: number;
}

export const RATE_LIMIT_WINDOW_MS = 15 * 60_000;

export const DEFAULT_RATE_LIMITS: RateLimits = {
  createdCodes: 10,
  wrongCodes: 20,
};

export const DEFAULT_QUOTAS: Quotas = {
  recordBytes: 512 * MEBIBYTE,
  backupBytes: 1024 * MEBIBYTE,
};
