import { listCreations, type RecordsByType } from "../../dev/notebooks/storeNotebook";
import type { Notebook } from "../../src/database/Notebook";
import { openNotebook } from "../../src/database/openNotebook";
import { writeChanges } from "../../src/database/writeChanges";
import type { RecordChange } from "../../src/models/recordChange";
import { createSqliteConnection } from "../fakes/createSqliteConnection";
import { COURSE } from "./recordBuilders";

export type TestRecords = RecordsByType;

export function applyTestChanges(notebook: Notebook, ...changes: RecordChange[]): Promise<void> {
  return notebook.write((transaction) => writeChanges(transaction, changes));
}

/** Stores `records`, with `COURSE` unless they name their own courses. */
export function storeTestRecords(notebook: Notebook, records: TestRecords): Promise<void> {
  const changes = listCreations({ course: [COURSE], ...records });
  return notebook.write((transaction) => writeChanges(transaction, changes));
}

/** Opens a notebook on an in-memory SQLite database. */
export async function createTestNotebook(records: TestRecords = {}): Promise<Notebook> {
  const notebook = await openNotebook(createSqliteConnection());
  await storeTestRecords(notebook, records);
  return notebook;
}
