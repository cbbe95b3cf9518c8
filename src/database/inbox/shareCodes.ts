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
  const holders = new Map<string, ShareCodeHolder>();
  for (const code of await selectShareCodes(reader)) {
    const { personId } = code;
    const codes = [...(holders.get(personId)?.codes ?? []), code];
    holders.set(personId, { personId, student: null, isInActiveCourse: false, codes });
  }
  if (holders.size === 0) return [];

  const activeCourse = await selectActiveCourse(reader);
  const students = await selectRecordsWhere(
    reader,
    "student",
    "data ->> 'personId' IN (SELECT value FROM json_each(?)) ORDER BY updated_at",
    [JSON.stringify([...holders.keys()])],
  );
  for (const student of students) {
    const holder = holders.get(student.personId);
    if (!holder || holder.isInActiveCourse) continue;
    holder.student = student;
    holder.isInActiveCourse = student.courseId === activeCourse?.id;
  }
  return [...holders.values()];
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
