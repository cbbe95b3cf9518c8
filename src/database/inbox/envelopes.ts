import { z } from "zod";

import type { SqlReader } from "../../interfaces/SqlConnection";
import { createRecord } from "../../models/recordChange";
import type { SharedItem } from "../../models/sharedItem";
import type { Student } from "../../models/student";
import { selectActiveCourse } from "../courses";
import { deleteDeviceValue, selectDeviceValue, storeDeviceValue } from "../deviceValues";
import type { Transaction } from "../Notebook";
import { selectRecords } from "../selectRecords";
import { selectVersions } from "../versions";
import { writeChanges } from "../writeChanges";
import { recordServerReplies } from "./replies";

const CURSOR_KEY = "inboxCursor";

export interface InboxEnvelope {
  id: string;
  shareCodeHash: string;
  receivedAt: number;
  ciphertext: string;
}

export type DecryptedItem = Omit<SharedItem, "courseId" | "studentId" | "reply" | "read"> & {
  personId: string;
};

export function selectInboxCursor(reader: SqlReader): Promise<string | null> {
  return selectDeviceValue(reader, CURSOR_KEY, z.string());
}

export function deleteInboxCursor(transaction: Transaction): Promise<void> {
  return deleteDeviceValue(transaction, CURSOR_KEY);
}

/** Stores the cursor with the envelopes, so that an interruption skips no item. */
export async function storeInboxPage(
  transaction: Transaction,
  { items, cursor }: { items: (InboxEnvelope & { hasReply: boolean })[]; cursor: string },
): Promise<void> {
  await storeDeviceValue(transaction, CURSOR_KEY, cursor);
  if (items.length === 0) return;
  await transaction.run(
    `INSERT OR IGNORE INTO inbox_envelopes
     SELECT value ->> 'id', value ->> 'shareCodeHash', value ->> 'receivedAt', value ->> 'ciphertext'
     FROM json_each(?) WHERE value ->> 'id' NOT IN (SELECT id FROM records)`,
    [JSON.stringify(items)],
  );
  await recordServerReplies(transaction, items);
}

export async function selectEnvelopeCodeHashes(reader: SqlReader): Promise<Set<string>> {
  const rows = await reader.query<{ hash: string }>(
    "SELECT DISTINCT share_code_hash AS hash FROM inbox_envelopes",
  );
  return new Set(rows.map(({ hash }) => hash));
}

export function selectEnvelopes(reader: SqlReader, shareCodeHash: string) {
  return reader.query<InboxEnvelope>(
    `SELECT id, share_code_hash AS shareCodeHash, received_at AS receivedAt, ciphertext
     FROM inbox_envelopes WHERE share_code_hash = ?`,
    [shareCodeHash],
  );
}

export async function selectActiveStudentsByPersonId(
  reader: SqlReader,
): Promise<Map<string, Student>> {
  const course = await selectActiveCourse(reader);
  const students = course ? await selectRecords(reader, "student", { courseId: course.id }) : [];
  return new Map(students.map((student) => [student.personId, student]));
}

/**
 * Creates each record only if it never existed, so a read or deleted item stays so. An item whose
 * person is not in the active course keeps its envelope.
 */
export async function storeDecryptedItems(
  transaction: Transaction,
  items: DecryptedItem[],
): Promise<void> {
  const students = await selectActiveStudentsByPersonId(transaction);
  const versions = await selectVersions(
    transaction,
    items.map(({ id }) => id),
  );
  const changes = items.flatMap(({ personId, ...item }) => {
    const student = students.get(personId);
    if (!student || versions.has(item.id)) return [];
    const owner = { courseId: student.courseId, studentId: student.id };
    return createRecord("sharedItem", { ...item, ...owner, reply: "", read: false });
  });
  await writeChanges(transaction, changes);
  await transaction.run("DELETE FROM inbox_envelopes WHERE id IN (SELECT id FROM records)");
}
