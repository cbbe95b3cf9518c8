// SQLite's SQLITE_FULL, Android's and iOS's file errors, and a browser's storage quota.
const STORAGE_FULL_PATTERN =
  /disk is full|ENOSPC|No space left|isn.t enough space|is out of space|QuotaExceededError/i;

/** Accepts an Error or a serialized one. Native modules report the cause only in the message. */
export function isStorageFullError(error: unknown): boolean {
  const { name, message } = (error ?? {}) as Partial<Error>;
  return STORAGE_FULL_PATTERN.test(`${name}: ${message}`);
}
