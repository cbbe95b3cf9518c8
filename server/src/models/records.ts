import { escapeLiteral } from "pg";
import { MAX_PULL_BYTES, ROW_OVERHEAD_BYTES } from "../config/limits";
import { copyRow } from "../database/copyRow";
import { getFirstRow } from "../database/rows";
import { runWithAccountLock, type AccountLock, type Database } from "./accountLock";
import { assertCursorAtHead, assertSameHistory } from "./cursor";
import type { Page, Push, PushReceipt, RecordModel } from "./types";

/** Each argument is an SQL expression. */
function buildPageSource(accountId: string, afterSequence: string, limit: string): string {
  // The subquery hides the limit from the planner, which then prefers the index's order. Otherwise
  // it sorts every later record for each page of an account whose size it underestimates.
  return `(
    SELECT id, updated_at, sequence, ciphertext,
           sum(octet_length(ciphertext))
             OVER (ORDER BY sequence ROWS UNBOUNDED PRECEDING) AS page_bytes
    FROM records WHERE account_id = ${accountId} AND sequence > ${afterSequence}
    ORDER BY sequence LIMIT (SELECT ${limit}::integer)
  ) page
  WHERE page_bytes <= ${MAX_PULL_BYTES}`;
}

// Building the body here spares the process from decoding and re-encoding every row, which was
// most of its work in a pull. UUIDs, integers and base64 need no escaping.
export const SELECT_PAGE = `
  SELECT max(sequence) AS "lastSequence",
         concat('[', string_agg(concat(
           '{"id":"', id, '","updatedAt":', updated_at,
           ',"ciphertext":"', replace(encode(ciphertext, 'base64'), chr(10), ''), '"}'
         ), ','), ']') AS entries
  FROM ${buildPageSource("$1", "$2", "$3")}`;

export function buildBinaryPageQuery(accountId: string, afterSequence: number, limit: number) {
  return `
    SELECT max(sequence), string_agg(
      uuid_send(id) || int8send(updated_at) || int4send(octet_length(ciphertext)) || ciphertext, ''
    )
    FROM ${buildPageSource(
      escapeLiteral(accountId),
      escapeLiteral(String(afterSequence)),
      escapeLiteral(String(limit)),
    )}`;
}

// The account's lock excludes other writers, so "incoming" can decide what is stale and what
// is new. New records skip ON CONFLICT, which would look each one up a second time.
export const WRITE_PUSH = `
  WITH incoming AS (
    SELECT pushed.id, pushed.updated_at, $3::bigint + pushed.position AS sequence,
           decode(pushed.base64, 'base64') AS ciphertext,
           stored.byte_length AS stored_bytes,
           coalesce(stored.updated_at >= pushed.updated_at, false) AS is_stale
    FROM unnest($4::uuid[], $5::bigint[], string_to_array($6, ','))
         WITH ORDINALITY AS pushed (id, updated_at, base64, position)
    LEFT JOIN LATERAL (
      SELECT updated_at, octet_length(ciphertext) AS byte_length
      FROM records WHERE account_id = $1 AND id = pushed.id LIMIT 1
    ) stored ON true
  ), added AS (
    INSERT INTO records (account_id, id, updated_at, sequence, ciphertext)
    SELECT $1, id, updated_at, sequence, ciphertext FROM incoming WHERE stored_bytes IS NULL
  ), replaced AS (
    INSERT INTO records (account_id, id, updated_at, sequence, ciphertext)
    SELECT $1, id, updated_at, sequence, ciphertext FROM incoming
    WHERE stored_bytes IS NOT NULL AND NOT is_stale
    ON CONFLICT (account_id, id) DO UPDATE
    SET updated_at = excluded.updated_at, sequence = excluded.sequence, ciphertext = excluded.ciphertext
  ), totals AS (
    SELECT coalesce(max(sequence) FILTER (WHERE NOT is_stale), $3) AS sequence,
           coalesce(array_agg(id) FILTER (WHERE is_stale), '{}') AS stale_ids,
           count(*) FILTER (WHERE stored_bytes IS NULL) AS added_count,
           coalesce(sum(octet_length(ciphertext) - coalesce(stored_bytes, 0))
                    FILTER (WHERE NOT is_stale), 0) AS added_bytes
    FROM incoming
  ), account AS (
    UPDATE accounts SET record_sequence = totals.sequence, record_count = record_count + added_count
    FROM totals WHERE id = $1
  ), receipt AS (
    INSERT INTO push_receipts (account_id, push_id, sequence, stale_ids)
    SELECT $1, $2, sequence, stale_ids FROM totals
  )
  SELECT sequence, stale_ids AS "staleIds", added_count AS "addedCount", added_bytes AS "addedBytes"
  FROM totals`;

async function findReceipt({ client }: AccountLock, accountId: string, pushId: string) {
  const { rows } = await client.query<PushReceipt>(
    `SELECT sequence, stale_ids AS "staleIds" FROM push_receipts
     WHERE account_id = $1 AND push_id = $2`,
    [accountId, pushId],
  );
  return rows[0];
}

async function writePush(lock: AccountLock, accountId: string, { pushId, records }: Push) {
  const result = await lock.client.query<PushReceipt & { addedCount: number; addedBytes: number }>(
    WRITE_PUSH,
    [
      accountId,
      pushId,
      lock.recordSequence,
      records.map((record) => record.id),
      records.map((record) => record.updatedAt),
      // Base64 has no commas. Joining skips the escaping and parsing of an array literal.
      records.map((record) => record.ciphertext).join(","),
    ],
  );
  const { sequence, staleIds, addedCount, addedBytes } = getFirstRow(result);
  await lock.chargeStorage(addedBytes + addedCount * ROW_OVERHEAD_BYTES);
  return { sequence, staleIds };
}

export function createRecordModel(database: Database): RecordModel {
  return {
    async listRecords(accountId, afterSequence, limit) {
      const values = [accountId, afterSequence, limit];
      return getFirstRow(await database.pool.query<Page<string>>(SELECT_PAGE, values));
    },

    async listBinaryRecords(accountId, afterSequence, limit) {
      const query = buildBinaryPageQuery(accountId, afterSequence, limit);
      const [lastSequence, entries] = await copyRow(database.pool, query);
      return {
        entries: entries ?? Buffer.alloc(0),
        lastSequence: lastSequence ? Number(lastSequence.readBigInt64BE()) : null,
      };
    },

    applyPush(accountId, push) {
      return runWithAccountLock(database, accountId, async (lock) => {
        const head = { epoch: lock.epoch, sequence: lock.recordSequence };
        assertSameHistory(push.cursor, head);
        const receipt = await findReceipt(lock, accountId, push.pushId);
        if (receipt) return receipt;
        assertCursorAtHead(push.cursor, head);
        return writePush(lock, accountId, push);
      });
    },
  };
}
