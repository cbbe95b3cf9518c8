import { uniq } from "es-toolkit";

import type { SqlReader } from "../../interfaces/SqlConnection";
import { updateRecord } from "../../models/recordChange";
import type { ReplyStatus, SharedItem, SharedItemKind } from "../../models/sharedItem";
import type { Student } from "../../models/student";
import type { Transaction } from "../Notebook";
import { selectJsonRows } from "../selectJson";
import { selectRecord, selectRecords, selectRecordsByIds } from "../selectRecords";
import { writeChanges } from "../writeChanges";
import { selectReplyStatuses } from "./replies";

export interface InboxEntry {
  item: SharedItem;
  student: Student;
  /** Null without a reply. */
  replyStatus: ReplyStatus | null;
}

export interface InboxFilter {
  kind: SharedItemKind | null;
  isUnreadOnly: boolean;
}

export interface InboxPageRequest extends InboxFilter {
  courseId: string;
  limit: number;
}

// An item can sync before its student does. The conditions match the partial indexes literally.
const ITEMS_OF_COURSE = `type = 'sharedItem' AND is_deleted = 0 AND course_id = ?
  AND EXISTS (SELECT 1 FROM live_records AS student WHERE student.id = item.student_id)`;
const ALL_ITEMS = `records AS item INDEXED BY shared_items_by_time WHERE ${ITEMS_OF_COURSE}`;
const UNREAD_ITEMS = `records AS item INDEXED BY unread_shared_items
  WHERE ${ITEMS_OF_COURSE} AND NOT data ->> 'read'`;

/** Returns the newest `limit` matching items. */
export async function selectInboxEntries(
  reader: SqlReader,
  { courseId, kind, isUnreadOnly, limit }: InboxPageRequest,
): Promise<InboxEntry[]> {
  const items = await selectJsonRows<SharedItem>(
    reader,
    `SELECT data FROM ${isUnreadOnly ? UNREAD_ITEMS : ALL_ITEMS}
       AND data ->> 'kind' = coalesce(?, data ->> 'kind')
     ORDER BY data ->> 'receivedAt' DESC, id LIMIT ?`,
    [courseId, kind, limit],
  );
  return selectEntries(reader, items);
}

export async function selectInboxEntry(reader: SqlReader, id: string): Promise<InboxEntry | null> {
  const item = await selectRecord(reader, "sharedItem", id);
  const [entry] = await selectEntries(reader, item ? [item] : []);
  return entry ?? null;
}

/** Ordered by the day that the student practised or asked, newest first. */
export async function selectStudentEntries(reader: SqlReader, studentId: string) {
  const items = await selectRecords(reader, "sharedItem", { studentId });
  items.sort(
    (left, right) =>
      right.payload.date.localeCompare(left.payload.date) || right.receivedAt - left.receivedAt,
  );
  return selectEntries(reader, items);
}

export async function countUnreadItems(reader: SqlReader, courseId: string): Promise<number> {
  const [row] = await reader.query<{ count: number }>(
    `SELECT count(*) AS count FROM ${UNREAD_ITEMS}`,
    [courseId],
  );
  return row?.count ?? 0;
}

export function setItemsRead(
  transaction: Transaction,
  { itemIds, read }: { itemIds: string[]; read: boolean },
): Promise<void> {
  return writeChanges(
    transaction,
    itemIds.map((id) => updateRecord("sharedItem", id, { read })),
  );
}

/** Returns the ids of the items that were unread. */
export async function markAllItemsRead(transaction: Transaction, courseId: string) {
  const rows = await transaction.query<{ id: string }>(`SELECT id FROM ${UNREAD_ITEMS}`, [
    courseId,
  ]);
  const itemIds = rows.map(({ id }) => id);
  await setItemsRead(transaction, { itemIds, read: true });
  return itemIds;
}

async function selectEntries(reader: SqlReader, items: SharedItem[]): Promise<InboxEntry[]> {
  if (items.length === 0) return [];
  const studentIds = uniq(items.map(({ studentId }) => studentId));
  const students = await selectRecordsByIds(reader, "student", studentIds);
  const studentsById = new Map(students.map((student) => [student.id, student]));
  const replyStatuses = await selectReplyStatuses(reader, items);
  return items.flatMap((item) => {
    const student = studentsById.get(item.studentId);
    return student ? [{ item, student, replyStatus: replyStatuses.get(item.id) ?? null }] : [];
  });
}
