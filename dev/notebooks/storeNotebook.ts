import { chunk } from "es-toolkit";

import { selectActiveCourse } from "../../src/database/courses";
import type { Transaction } from "../../src/database/Notebook";
import { writeChanges } from "../../src/database/writeChanges";
import { toDateTimeString } from "../../src/models/dates";
import { type Entity, ENTITY_TYPES, type EntityType } from "../../src/models/entities";
import { createRecord, type RecordChange, updateRecord } from "../../src/models/recordChange";
import { generateNotebook, type NotebookName } from "./generateNotebook";

const BATCH_SIZE = 2000;

export type RecordsByType = { [Type in EntityType]?: Entity<Type>[] };

export function listCreations(records: RecordsByType): RecordChange[] {
  return ENTITY_TYPES.flatMap((type) =>
    (records[type] ?? []).map((record) => createRecord(type, record)),
  );
}

/** Stores a sample notebook around today's date. The active course, if any, is archived. */
export async function storeNotebook(
  transaction: Transaction,
  name: NotebookName,
  seed?: number,
): Promise<void> {
  const activeCourse = await selectActiveCourse(transaction);
  if (activeCourse) {
    await writeChanges(transaction, [updateRecord("course", activeCourse.id, { archived: true })]);
  }
  const records = generateNotebook(name, toDateTimeString(new Date()), seed);
  for (const changes of chunk(listCreations(records), BATCH_SIZE)) {
    await writeChanges(transaction, changes);
  }
}
