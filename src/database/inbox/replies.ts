import { z } from "zod";

import type { SqlReader } from "../../interfaces/SqlConnection";
import { updateRecord } from "../../models/recordChange";
import type { ReplyStatus, SharedItem } from "../../models/sharedItem";
import { deleteDeviceValue, selectDeviceValue, storeDeviceValue } from "../deviceValues";
import type { Transaction } from "../Notebook";
import { writeChanges } from "../writeChanges";

export interface Reply {
  itemId: string;
  text: string;
}

const getDraftKey = (itemId: string) => `replyDraft/${itemId}`;

export async function selectReplyDraft(reader: SqlReader, itemId: string): Promise<string> {
  return (await selectDeviceValue(reader, getDraftKey(itemId), z.string())) ?? "";
}

export function saveReplyDraft(transaction: Transaction, { itemId, text }: Reply): Promise<void> {
  const key = getDraftKey(itemId);
  return text ? storeDeviceValue(transaction, key, text) : deleteDeviceValue(transaction, key);
}

export async function saveReply(transaction: Transaction, { itemId, text }: Reply): Promise<void> {
  await writeChanges(transaction, [
    updateRecord("sharedItem", itemId, { reply: text, read: true }),
  ]);
  // The row keeps `recordServerReplies` from taking another device's reply for this one.
  await transaction.run("INSERT OR IGNORE INTO reply_deliveries (item_id, text) VALUES (?, '')", [
    itemId,
  ]);
  await saveReplyDraft(transaction, { itemId, text: "" });
}

/** Items without a reply have no entry. */
export async function selectReplyStatuses(
  reader: SqlReader,
  items: SharedItem[],
): Promise<Map<string, ReplyStatus>> {
  const replies = items.filter(({ reply }) => reply !== "").map(({ id, reply }) => [id, reply]);
  if (replies.length === 0) return new Map();
  const rows = await reader.query<{ id: string; status: ReplyStatus }>(
    `SELECT value ->> 0 AS id,
       CASE WHEN text IS NOT value ->> 1 THEN 'pending' WHEN is_rejected THEN 'rejected' ELSE 'sent' END AS status
     FROM json_each(?) LEFT JOIN reply_deliveries ON item_id = value ->> 0`,
    [JSON.stringify(replies)],
  );
  return new Map(rows.map(({ id, status }) => [id, status]));
}

/** Includes archived courses: a reply written before a course change still has to leave. */
export function selectPendingReplies(reader: SqlReader) {
  return reader.query<Reply & { shareCodeId: string | null }>(
    `SELECT id AS itemId, data ->> 'reply' AS text, data ->> 'shareCodeId' AS shareCodeId
     FROM records INDEXED BY answered_shared_items LEFT JOIN reply_deliveries ON item_id = id
     WHERE type = 'sharedItem' AND is_deleted = 0 AND data ->> 'reply' > ''
       AND reply_deliveries.text IS NOT data ->> 'reply'`,
  );
}

export async function storeReplyDelivery(
  transaction: Transaction,
  { itemId, text }: Reply,
  status: Exclude<ReplyStatus, "pending">,
): Promise<void> {
  await transaction.run("INSERT OR REPLACE INTO reply_deliveries VALUES (?, ?, ?)", [
    itemId,
    text,
    Number(status === "rejected"),
  ]);
  transaction.markChanged("sharedItem");
}

/**
 * Spares a new device from sending every past reply again, and sends a rejected reply once the
 * companion app has posted its question again.
 */
export async function recordServerReplies(
  transaction: Transaction,
  serverItems: { id: string; hasReply: boolean }[],
): Promise<void> {
  const parameters = [JSON.stringify(serverItems.map(({ id, hasReply }) => ({ id, hasReply })))];
  await transaction.run(
    `INSERT OR IGNORE INTO reply_deliveries (item_id, text)
     SELECT item.id, item.data ->> 'reply' FROM json_each(?)
     CROSS JOIN live_records AS item ON item.id = value ->> 'id' WHERE value ->> 'hasReply'`,
    parameters,
  );
  await transaction.run(
    `UPDATE reply_deliveries SET text = ''
     WHERE item_id IN (SELECT value ->> 'id' FROM json_each(?) WHERE NOT value ->> 'hasReply')`,
    parameters,
  );
  transaction.markChanged("sharedItem");
}

/** A restored server may hold older replies, so every reply becomes pending. */
export async function resetReplyDeliveries(transaction: Transaction): Promise<void> {
  await transaction.run("UPDATE reply_deliveries SET text = ''");
  transaction.markChanged("sharedItem");
}
