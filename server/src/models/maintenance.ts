import type { Pool } from "pg";
import {
  MAX_REQUEST_SECONDS,
  PUSH_RECEIPT_TTL_SECONDS,
  SESSION_IDLE_TTL_SECONDS,
} from "../config/limits";
import type { Database } from "./accountLock";
import { deleteUpload, type Upload } from "./media";

/** Idempotent, so that every instance can run it. */
export async function deleteExpiredRows(database: Database): Promise<void> {
  const { pool } = database;
  await pool.query("DELETE FROM accounts WHERE deletion_scheduled_at <= now()");
  await pool.query("DELETE FROM sign_in_codes WHERE expires_at <= now()");
  await pool.query("DELETE FROM long_sign_in_codes WHERE expires_at <= now()");
  await pool.query("DELETE FROM rate_limits WHERE expire <= $1", [Date.now()]);
  await pool.query("DELETE FROM sessions WHERE last_seen_at <= now() - make_interval(secs => $1)", [
    SESSION_IDLE_TTL_SECONDS,
  ]);
  await pool.query(
    "DELETE FROM push_receipts WHERE created_at <= now() - make_interval(secs => $1)",
    [PUSH_RECEIPT_TTL_SECONDS],
  );

  // A crash leaves these behind; an upload that fails removes its own rows.
  const { rows: abandonedUploads } = await pool.query<Upload>(
    `SELECT account_id AS "accountId", upload_id AS "uploadId" FROM media
     WHERE NOT is_complete AND created_at <= now() - make_interval(secs => $1)`,
    [2 * MAX_REQUEST_SECONDS],
  );
  for (const upload of abandonedUploads) await deleteUpload(database, upload);
}

/**
 * Invalidates every cursor and returns the account count. It also drops pending deletions and
 * sign-in codes, which may have been cancelled or used since the backup was taken.
 */
export async function rotateEpochs(pool: Pool): Promise<number> {
  const { rowCount } = await pool.query(
    `WITH receipts AS (DELETE FROM push_receipts), codes AS (DELETE FROM sign_in_codes),
          long_codes AS (DELETE FROM long_sign_in_codes)
     UPDATE accounts SET sync_epoch = gen_random_uuid(), deletion_scheduled_at = NULL`,
  );
  return rowCount ?? 0;
}
