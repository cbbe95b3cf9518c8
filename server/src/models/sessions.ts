import type { Pool } from "pg";
import { SESSION_IDLE_TTL_SECONDS } from "../config/limits";
import { getFirstRow } from "../database/rows";
import type { SessionSummary } from "../schemas/account";
import type { Session, SessionModel } from "./types";

export function createSessionModel(pool: Pool): SessionModel {
  return {
    async createSession(accountId, tokenHash, deviceName) {
      const result = await pool.query<{ id: string }>(
        "INSERT INTO sessions (account_id, token_hash, device_name) VALUES ($1, $2, $3) RETURNING id",
        [accountId, tokenHash, deviceName],
      );
      return getFirstRow(result).id;
    },

    async findSession(tokenHash) {
      // last_seen_at is coarse, so that a polling device does not cause a write per request.
      const { rows } = await pool.query<Session & { isLastSeenStale: boolean }>({
        name: "find-session",
        text: `SELECT s.id, s.account_id AS "accountId", s.has_key AS "hasKey",
                      s.last_seen_at < now() - interval '5 minutes' AS "isLastSeenStale",
                      a.deletion_scheduled_at IS NOT NULL AS "isDeletionScheduled",
                      a.sync_epoch AS epoch, a.record_sequence AS "recordSequence",
                      a.inbox_sequence AS "inboxSequence", a.record_count AS "recordCount"
               FROM sessions s JOIN accounts a ON a.id = s.account_id
               WHERE s.token_hash = $1 AND s.last_seen_at > now() - make_interval(secs => $2)`,
        values: [tokenHash, SESSION_IDLE_TTL_SECONDS],
      });
      if (rows[0]?.isLastSeenStale) {
        await pool.query("UPDATE sessions SET last_seen_at = now() WHERE token_hash = $1", [
          tokenHash,
        ]);
      }
      return rows[0];
    },

    async markKeyPresented(accountId, id) {
      await pool.query("UPDATE sessions SET has_key = true WHERE account_id = $1 AND id = $2", [
        accountId,
        id,
      ]);
    },

    async listSessions(accountId) {
      const { rows } = await pool.query<Omit<SessionSummary, "isCurrent">>(
        `SELECT id, device_name AS "deviceName", has_key AS "hasKey",
                created_at AS "createdAt", last_seen_at AS "lastSeenAt"
         FROM sessions WHERE account_id = $1 ORDER BY created_at`,
        [accountId],
      );
      return rows;
    },

    async deleteSession(accountId, id) {
      const { rowCount } = await pool.query(
        "DELETE FROM sessions WHERE account_id = $1 AND id = $2",
        [accountId, id],
      );
      return rowCount === 1;
    },
  };
}
