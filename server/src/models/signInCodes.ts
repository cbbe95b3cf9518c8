import type { Pool } from "pg";
import { MAX_SIGN_IN_ATTEMPTS, SIGN_IN_CODE_TTL_SECONDS } from "../config/limits";
import type { SignInCodeModel } from "./types";

export function createSignInCodeModel(pool: Pool): SignInCodeModel {
  return {
    async replaceCode(emailHash, codeHash) {
      await pool.query(
        `INSERT INTO sign_in_codes (email_hash, code_hash, expires_at)
         VALUES ($1, $2, now() + make_interval(secs => $3))
         ON CONFLICT (email_hash) DO UPDATE
         SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
        [emailHash, codeHash, SIGN_IN_CODE_TTL_SECONDS],
      );
    },

    async attemptCode(emailHash, codeHash) {
      // Counting and comparing in one statement keeps the limit under concurrent attempts.
      const { rows } = await pool.query<{ attemptCount: number; isMatch: boolean }>(
        `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
         WHERE email_hash = $1 AND expires_at > now()
         RETURNING attempt_count AS "attemptCount", code_hash = $2 AS "isMatch"`,
        [emailHash, codeHash],
      );
      const attempt = rows[0];
      if (!attempt) return "expired";
      if (attempt.attemptCount > MAX_SIGN_IN_ATTEMPTS) return "exhausted";
      if (!attempt.isMatch) return "mismatch";

      const { rowCount } = await pool.query(
        "DELETE FROM sign_in_codes WHERE email_hash = $1 AND code_hash = $2",
        [emailHash, codeHash],
      );
      return rowCount === 1 ? "accepted" : "expired";
    },
  };
}
