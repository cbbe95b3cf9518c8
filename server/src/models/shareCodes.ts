import { ROW_OVERHEAD_BYTES } from "../config/limits";
import type { ShareCodeSummary } from "../schemas/inbox";
import { runWithAccountLock, type Database } from "./accountLock";
import type { ShareCodeModel } from "./types";

export function createShareCodeModel(database: Database): ShareCodeModel {
  return {
    async listShareCodes(accountId) {
      const { rows } = await database.pool.query<ShareCodeSummary>(
        `SELECT code_hash AS code, is_revoked AS "isRevoked" FROM share_codes
         WHERE account_id = $1 ORDER BY code_hash`,
        [accountId],
      );
      return rows;
    },

    async findShareCode(codeHash) {
      const { rows } = await database.pool.query<{ accountId: string; isRevoked: boolean }>(
        `SELECT account_id AS "accountId", is_revoked AS "isRevoked" FROM share_codes
         WHERE code_hash = $1`,
        [codeHash],
      );
      return rows[0];
    },

    saveShareCode(accountId, { code, isRevoked }) {
      return runWithAccountLock(database, accountId, async ({ client, chargeStorage }) => {
        const { rowCount } = await client.query(
          `INSERT INTO share_codes (account_id, code_hash, is_revoked) VALUES ($1, $2, $3)
           ON CONFLICT DO NOTHING`,
          [accountId, code, isRevoked],
        );
        if (rowCount === 1) {
          await chargeStorage(ROW_OVERHEAD_BYTES);
        } else if (isRevoked) {
          await client.query(
            "UPDATE share_codes SET is_revoked = true WHERE account_id = $1 AND code_hash = $2",
            [accountId, code],
          );
        }
      });
    },
  };
}
