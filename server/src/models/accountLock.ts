import type { Pool, PoolClient } from "pg";
import { ApiError } from "../ApiError";
import { runInTransaction } from "../database/transaction";

export interface Database {
  pool: Pool;
  storageQuotaBytes: number;
}

export interface AccountLock {
  client: PoolClient;
  epoch: string;
  recordSequence: number;
  inboxSequence: number;
  /** Adds to the account's used bytes. Rejects if a positive `byteCount` exceeds the quota. */
  chargeStorage: (byteCount: number) => Promise<void>;
}

type AccountRow = Pick<AccountLock, "epoch" | "recordSequence" | "inboxSequence">;

/**
 * Runs `operation` in a transaction that holds the account's row lock. An account's writes
 * therefore commit in sequence order, and a reader never skips a row that commits late.
 */
export function runWithAccountLock<Result>(
  { pool, storageQuotaBytes }: Database,
  accountId: string,
  operation: (lock: AccountLock) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(pool, async (client) => {
    const { rows } = await client.query<AccountRow>(
      `SELECT sync_epoch AS epoch, record_sequence AS "recordSequence",
              inbox_sequence AS "inboxSequence"
       FROM accounts WHERE id = $1 FOR NO KEY UPDATE`,
      [accountId],
    );
    if (!rows[0]) throw new ApiError("unauthorized", "The account was deleted");

    async function chargeStorage(byteCount: number): Promise<void> {
      const { rowCount } = await client.query(
        `UPDATE accounts SET used_bytes = used_bytes + $2
         WHERE id = $1 AND ($2 <= 0 OR used_bytes + $2 <= $3)`,
        [accountId, byteCount, storageQuotaBytes],
      );
      if (rowCount === 0) {
        throw new ApiError(
          "quota_exceeded",
          `The account's storage quota of ${storageQuotaBytes} bytes would be exceeded`,
        );
      }
    }

    return operation({ ...rows[0], client, chargeStorage });
  });
}
