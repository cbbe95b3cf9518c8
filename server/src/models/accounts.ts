import type { Pool } from "pg";
import { ACCOUNT_DELETION_DELAY_SECONDS } from "../config/limits";
import { getFirstRow } from "../database/rows";
import type { Account, AccountModel } from "./types";

export function createAccountModel(pool: Pool): AccountModel {
  return {
    async findOrCreateAccount(email) {
      // DO NOTHING would return no row for an existing account.
      const result = await pool.query<Account>(
        `INSERT INTO accounts (email) VALUES ($1)
         ON CONFLICT (email) DO UPDATE SET email = excluded.email
         RETURNING id, key_verifier_hash IS NOT NULL AS "hasKey",
                   deletion_scheduled_at AS "deletionScheduledAt"`,
        [email],
      );
      return getFirstRow(result);
    },

    async registerKey(accountId, keyVerifierHash) {
      const { rowCount } = await pool.query(
        `UPDATE accounts SET key_verifier_hash = $2
         WHERE id = $1 AND (key_verifier_hash IS NULL OR key_verifier_hash = $2)`,
        [accountId, keyVerifierHash],
      );
      return rowCount === 1;
    },

    async scheduleDeletion(accountId) {
      const result = await pool.query<{ scheduledAt: number }>(
        `UPDATE accounts
         SET deletion_scheduled_at = coalesce(deletion_scheduled_at, now() + make_interval(secs => $2))
         WHERE id = $1 RETURNING deletion_scheduled_at AS "scheduledAt"`,
        [accountId, ACCOUNT_DELETION_DELAY_SECONDS],
      );
      return getFirstRow(result).scheduledAt;
    },

    async cancelDeletion(accountId) {
      await pool.query("UPDATE accounts SET deletion_scheduled_at = NULL WHERE id = $1", [
        accountId,
      ]);
    },

    async deleteAccount(accountId) {
      await pool.query("DELETE FROM accounts WHERE id = $1", [accountId]);
    },
  };
}
