import { groupBy } from "es-toolkit";

import type { SqlReader } from "../../interfaces/SqlConnection";
import { createRecord, type RecordChange, updateRecord } from "../../models/recordChange";
import {
  buildShareCode,
  getShareCodeStatus,
  type ShareCode,
  type ShareCodeServerState,
  type ShareCodeStatus,
} from "../../models/shareCode";
import type { Student } from "../../models/student";
import { selectActiveCourse } from "../courses";
import type { Transaction } from "../Notebook";
import { selectRecordsWhere } from "../selectRecords";
import { selectShareCodeRevocations } from "../students";
import { writeChanges } from "../writeChanges";

export interface ShareCodeEntry extends ShareCode {
  status: ShareCodeStatus;
}

export interface ShareCodeHolder {
  personId: string;
  /** The record in the active course, otherwise an archived one. Null after a deletion. */
  student: Student | null;
  isInActiveCourse: boolean;
  /** Newest first. */
  codes: ShareCodeEntry[];
}

/** Returns the codes of `personId`, or of everyone, newest first. */
export async function selectShareCodes(
  reader: SqlReader,
  personId: string | null = null,
): Promise<ShareCodeEntry[]> {
  const rows = await reader.query<{ data: string; state: ShareCodeServerState | null }>(
    `SELECT data, state FROM live_records LEFT JOIN share_code_states ON share_code_id = id
     WHERE type = 'shareCode' AND data ->> 'personId' = coalesce(?, data ->> 'personId')
     ORDER BY data ->> 'createdAt' DESC, id`,
    [personId],
  );
  return rows.map(({ data, state }) => {
    const shareCode = JSON.parse(data) as ShareCode;
    return { ...shareCode, status: getShareCodeStatus(shareCode, state) };
  });
}

/** Returns everyone who has or had a code. */
export async function selectShareCodeHolders(reader: SqlReader): Promise<ShareCodeHolder[]> {
  const codesByPersonId = groupBy(await selectShareCodes(reader), ({ personId }) => personId);
  return selectHolders(reader, codesByPersonId);
}

/** Null if `personId` has neither a student record nor a code. */
export async function selectShareCodeHolder(reader: SqlReader, personId: string) {
  const holders = await selectHolders(reader, {
    [personId]: await selectShareCodes(reader, personId),
  });
  return holders.find(({ student, codes }) => student || codes.length > 0) ?? null;
}

async function selectHolders(
  reader: SqlReader,
  codesByPersonId: Record<string, ShareCodeEntry[]>,
): Promise<ShareCodeHolder[]> {
  const activeCourseId = (await selectActiveCourse(reader))?.id ?? null;
  // A person's last row wins in the map, so the active course sorts last.
  const students = await selectRecordsWhere(
    reader,
    "student",
    "data ->> 'personId' IN (SELECT value FROM json_each(?)) ORDER BY course_id IS ?, updated_at",
    [JSON.stringify(Object.keys(codesByPersonId)), activeCourseId],
  );
  const studentsByPersonId = new Map(students.map((student) => [student.personId, student]));
  return Object.entries(codesByPersonId).map(([personId, codes]) => {
    const student = studentsByPersonId.get(personId) ?? null;
    return { personId, student, isInActiveCourse: student?.courseId === activeCourseId, codes };
  });
}

export async function revokeShareCodes(transaction: Transaction, personId: string): Promise<void> {
  await writeChanges(transaction, await selectShareCodeRevocations(transaction, [{ personId }]));
}

/** Revokes the person's other codes. */
export async function createShareCode(transaction: Transaction, personId: string): Promise<void> {
  await revokeShareCodes(transaction, personId);
  await writeChanges(transaction, [createRecord("shareCode", buildShareCode(personId))]);
}

export async function storeShareCodeStates(
  transaction: Transaction,
  confirmations: { shareCode: ShareCode; state: ShareCodeServerState }[],
): Promise<void> {
  if (confirmations.length === 0) return;
  await transaction.run(
    "INSERT OR REPLACE INTO share_code_states SELECT value ->> 0, value ->> 1 FROM json_each(?)",
    [JSON.stringify(confirmations.map(({ shareCode, state }) => [shareCode.id, state]))],
  );
  // A code restored from an old backup can be revoked on the server only.
  const revocations: RecordChange[] = confirmations
    .filter(({ shareCode, state }) => state === "revoked" && shareCode.revokedAt === null)
    .map(({ shareCode }) => updateRecord("shareCode", shareCode.id, { revokedAt: Date.now() }));
  await writeChanges(transaction, revocations);
  transaction.markChanged("shareCode");
}

export async function resetShareCodeStates(transaction: Transaction): Promise<void> {
  await transaction.run("DELETE FROM share_code_states");
  transaction.markChanged("shareCode");
}
