import type { Notebook, Transaction } from "../../database/Notebook";
import type { Cipher } from "../../interfaces/Cipher";
import type { ApiClient } from "../api/createApiClient";

/** A signed-in session that has presented the account's key. */
export interface SyncSession {
  api: ApiClient;
  cipher: Cipher;
}

export interface SyncContext extends SyncSession {
  notebook: Notebook;
}

/** Work that follows the records in every sync cycle. */
export interface SyncStep {
  /**
   * A rejection fails the cycle, which is retried with backoff; 401 and 410 need no handling here.
   * Records written by a step are pushed by the next cycle, which follows shortly.
   */
  run(context: SyncContext): Promise<void>;
  /** The server was restored or the account changed: forget cursors and what was uploaded. */
  reset(transaction: Transaction): Promise<void>;
}
