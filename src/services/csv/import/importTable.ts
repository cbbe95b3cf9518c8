import { chunk } from "es-toolkit";

import type { Transaction } from "../../../database/Notebook";
import { selectRecords } from "../../../database/selectRecords";
import { selectStudentIdentities } from "../../../database/studentIdentities";
import { updateStudentLinks } from "../../../database/studentLinks";
import { writeChanges } from "../../../database/writeChanges";
import type { SqlReader } from "../../../interfaces/SqlConnection";
import { createRecord, type RecordChange } from "../../../models/recordChange";
import {
  createRowConverter,
  indexExistingRecords,
  isSkippedRow,
  type SkippedRow,
} from "./createRowConverter";
import type { ExistingRecord } from "./importedRecord";
import type { ImportSettings } from "./importSettings";
import type { CsvTable } from "./readTable";

export interface ImportResult {
  importedCount: number;
  skippedRows: SkippedRow[];
}

// The interface repaints between two batches, while SQLite stores the first.
const ROWS_PER_BATCH = 1_000;

/** Returns the records that a row can duplicate or, for a contact, name as its students. */
export async function selectExistingRecords(
  reader: SqlReader,
  { entity, courseId }: Pick<ImportSettings, "entity" | "courseId">,
): Promise<ExistingRecord[]> {
  if (entity === "pieces") {
    return (await selectRecords(reader, "piece")).map((record) => ({ type: "piece", record }));
  }
  const students = await selectStudentIdentities(reader, courseId);
  const contacts = entity === "contacts" ? await selectRecords(reader, "contact") : [];
  return [
    ...students.map((record) => ({ type: "student" as const, record })),
    ...contacts.map((record) => ({ type: "contact" as const, record })),
  ];
}

/** A student who is skipped for being in the course already still joins `settings.groupId`. */
export async function importTable(
  transaction: Transaction,
  table: CsvTable,
  settings: ImportSettings,
  onProgress?: (processedRowCount: number) => void,
): Promise<ImportResult> {
  const existingIndex = indexExistingRecords(await selectExistingRecords(transaction, settings));
  const convertRow = createRowConverter(table.headers, settings, existingIndex);
  const importedIds: string[] = [];
  const skippedRows: SkippedRow[] = [];

  for (const rows of chunk(table.rows, ROWS_PER_BATCH)) {
    const changes: RecordChange[] = [];
    for (const result of rows.map(convertRow)) {
      if (isSkippedRow(result)) skippedRows.push(result);
      else changes.push(createRecord(result.type, result.record));
    }
    await writeChanges(transaction, changes);
    importedIds.push(...changes.map(({ id }) => id));
    onProgress?.(importedIds.length + skippedRows.length);
  }

  if (settings.groupId) {
    const addedIds = [...importedIds, ...skippedRows.flatMap(({ originalId }) => originalId ?? [])];
    await updateStudentLinks(transaction, [{ type: "group", id: settings.groupId, addedIds }]);
  }
  return { importedCount: importedIds.length, skippedRows };
}
