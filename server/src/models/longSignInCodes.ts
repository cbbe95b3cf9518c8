import type { Pool } from "pg";
import { SIGN_IN_CODE_TTL_SECONDS } from "../config/limits";
import type { LongSignInCodeModel } from "./types";

export function createLongSignInCodeModel(pool: Pool): LongSignInCodeModel {
  return {
    async addCode(emailHash, codeHash) {
      // Valid until the end of the next period, so the last request of a period has the full TTL.
      const { rowCount } = await pool.query(
        `INSERT INTO long_sign_in_codes (email_hash, period, code_hash, expires_at)
         SELECT $1, period, $2, to_timestamp((period + 2) * $3)
         FROM floor(extract(epoch FROM now()) / $3::integer) AS period
         ON CONFLICT DO NOTHING`,
        [emailHash, codeHash, SIGN_IN_CODE_TTL_SECONDS],
      );
      return rowCount === 1;
    },

    async deleteCode(emailHash, codeHash) {
      const { rowCount } = await pool.query(
        `DELETE FROM long_sign_in_codes
         WHERE email_hash = $1 AND code_hash = $2 AND expires_at > now()`,
        [emailHash, codeHash],
      );
      return rowCount === 1;
    },
  };
}
