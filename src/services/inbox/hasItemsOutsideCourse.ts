import {
  selectActiveStudentsByPersonId,
  selectEnvelopeCodeHashes,
} from "../../database/inbox/envelopes";
import { selectRecords } from "../../database/selectRecords";
import type { SqlReader } from "../../interfaces/SqlConnection";
import { hashShareCode } from "./envelope";

/** Whether an envelope waits for a student who has a valid code but is not in the active course. */
export async function hasItemsOutsideCourse(reader: SqlReader): Promise<boolean> {
  const codeHashes = await selectEnvelopeCodeHashes(reader);
  if (codeHashes.size === 0) return false;
  const students = await selectActiveStudentsByPersonId(reader);
  return (await selectRecords(reader, "shareCode")).some(
    ({ personId, code, revokedAt }) =>
      revokedAt === null && !students.has(personId) && codeHashes.has(hashShareCode(code)),
  );
}
