import { isStorageFullError } from "../../models/storageErrors";
import { ApiError, hasErrorCode } from "../api/ApiError";

/** "quota" is the account's storage; "storageFull" is this device's. */
export type SyncFailure = "unreachable" | "server" | "quota" | "storageFull" | "device";

export function classifySyncFailure(error: unknown): SyncFailure {
  if (!(error instanceof ApiError)) return isStorageFullError(error) ? "storageFull" : "device";
  if (hasErrorCode(error, "quota_exceeded")) return "quota";
  return error.status === null ? "unreachable" : "server";
}
