import { difference, union } from "es-toolkit";

import type { SqlReader } from "../interfaces/SqlConnection";
import type { Entity } from "../models/entities";
import { updateRecord } from "../models/recordChange";
import type { Transaction } from "./Notebook";
import { loadRecord, selectRecordsWhere } from "./selectRecords";
import { writeChanges } from "./writeChanges";

/** The entity types that list students in `studentIds`. */
export type LinkedType = "group" | "contact";

export interface StudentLinkUpdate {
  type: LinkedType;
  id: string;
  addedIds?: string[];
  removedIds?: string[];
}

/** Returns the groups or contacts that list at least one of `studentIds`. */
export function selectLinkedRecords<Type extends LinkedType>(
  reader: SqlReader,
  type: Type,
  studentIds: string[],
): Promise<Entity<Type>[]> {
  return selectRecordsWhere(
    reader,
    type,
    `EXISTS (
       SELECT 1 FROM json_each(data, '$.studentIds') WHERE value IN (SELECT value FROM json_each(?))
     )`,
    [JSON.stringify(studentIds)],
  );
}

/** Applies the difference to the stored list, so links that were synced meanwhile are kept. */
export async function updateStudentLinks(
  transaction: Transaction,
  updates: StudentLinkUpdate[],
): Promise<void> {
  for (const { type, id, addedIds = [], removedIds = [] } of updates) {
    const record = await loadRecord(transaction, type, id);
    const studentIds = union(difference(record.studentIds, removedIds), addedIds);
    await writeChanges(transaction, [updateRecord(type, id, { studentIds })]);
  }
}
