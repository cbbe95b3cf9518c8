import { ROW_OVERHEAD_BYTES } from "../config/limits";
import type { InboxItem } from "../schemas/inbox";
import { runWithAccountLock, type Database } from "./accountLock";
import type { InboxModel } from "./types";

type InboxRow = Omit<InboxItem, "ciphertext"> & { sequence: number; ciphertext: Buffer };

export function createInboxModel(database: Database): InboxModel {
  return {
    addItem(accountId, { id, shareCodeHash, ciphertext }) {
      return runWithAccountLock(database, accountId, async (lock) => {
        // The code is checked again under the lock, so nothing arrives after a revocation returns.
        const { rowCount } = await lock.client.query(
          `WITH inserted AS (
             INSERT INTO inbox_items (account_id, id, code_hash, sequence, ciphertext)
             SELECT account_id, $2, code_hash, $4, $5 FROM share_codes
             WHERE account_id = $1 AND code_hash = $3 AND NOT is_revoked
             ON CONFLICT (account_id, id) DO NOTHING
             RETURNING sequence
           )
           UPDATE accounts SET inbox_sequence = inserted.sequence FROM inserted WHERE id = $1`,
          [accountId, id, shareCodeHash, lock.inboxSequence + 1, ciphertext],
        );
        if (rowCount === 1) await lock.chargeStorage(ciphertext.length + ROW_OVERHEAD_BYTES);
      });
    },

    async listItems(accountId, afterSequence, limit) {
      const { rows } = await database.pool.query<InboxRow>(
        `SELECT id, code_hash AS "shareCodeHash", received_at AS "receivedAt", sequence, ciphertext,
                reply_ciphertext IS NOT NULL AS "hasReply"
         FROM inbox_items WHERE account_id = $1 AND sequence > $2 ORDER BY sequence LIMIT $3`,
        [accountId, afterSequence, limit],
      );
      return {
        entries: rows.map(({ sequence: _sequence, ciphertext, ...item }) => ({
          ...item,
          ciphertext: ciphertext.toString("base64"),
        })),
        lastSequence: rows.at(-1)?.sequence ?? null,
      };
    },

    saveReply(accountId, id, ciphertext) {
      return runWithAccountLock(database, accountId, async ({ client, chargeStorage }) => {
        const { rows } = await client.query<{ replacedBytes: number }>(
          `SELECT coalesce(octet_length(reply_ciphertext), 0) AS "replacedBytes"
           FROM inbox_items WHERE account_id = $1 AND id = $2`,
          [accountId, id],
        );
        if (!rows[0]) return false;
        await chargeStorage(ciphertext.length - rows[0].replacedBytes);
        await client.query(
          "UPDATE inbox_items SET reply_ciphertext = $3 WHERE account_id = $1 AND id = $2",
          [accountId, id, ciphertext],
        );
        return true;
      });
    },

    async findReply(accountId, id) {
      const { rows } = await database.pool.query<{ reply: Buffer | null }>(
        "SELECT reply_ciphertext AS reply FROM inbox_items WHERE account_id = $1 AND id = $2",
        [accountId, id],
      );
      return rows[0]?.reply;
    },
  };
}
