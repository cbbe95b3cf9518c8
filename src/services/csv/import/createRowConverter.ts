import { isEqual } from "es-toolkit";

import type { StudentIdentity } from "../../../database/studentIdentities";
import { createContactReader } from "./createContactReader";
import { createStudentReader } from "./createStudentReader";
import { hasExtraCells } from "./findHeader";
import { type ExistingRecord, getDuplicateKey, type ImportedRecord } from "./importedRecord";
import { InvalidRowError, type InvalidRowReason } from "./importErrors";
import type { ImportSettings } from "./importSettings";
import type { CsvRow } from "./parseRows";
import { readPiece } from "./readPiece";
import { RowReader } from "./RowReader";

export interface SkippedRow extends CsvRow {
  reason: InvalidRowReason | "duplicate";
  /** The cell that made the row invalid. */
  value?: string;
  /** Of a duplicate: the earlier row of the file, or else the notebook's record. */
  originalRowNumber?: number;
  originalId?: string;
}

export type ConvertedRow = ImportedRecord & { rowNumber: number };
export type RowResult = ConvertedRow | SkippedRow;

export interface ExistingRecordIndex {
  idsByDuplicateKey: Map<string, string>;
  students: StudentIdentity[];
}

const TOTAL_LABEL =
  /^(sub|grand )?(total|totals|totale|totaux|summe|gesamt|insgesamt|anzahl)([^:]{0,20}:[\s\d]*|[\s:]+\d.*)?$/i;
const COMMENT_OR_PAGE_NUMBER = /^(# |(page|página|seite|pagina) \d)/i;

export function indexExistingRecords(records: ExistingRecord[]): ExistingRecordIndex {
  return {
    idsByDuplicateKey: new Map(records.map((item) => [getDuplicateKey(item), item.record.id])),
    students: records.flatMap(({ type, record }) => (type === "student" ? record : [])),
  };
}

export function isSkippedRow(result: RowResult): result is SkippedRow {
  return "reason" in result;
}

/** True for a totals row, a comment, a page number, or the header repeated on a new page. */
function isAnnotation({ cells }: CsvRow, headers: string[]): boolean {
  const filledCells = cells.filter(Boolean);
  const [firstCell = ""] = filledCells;
  return (
    TOTAL_LABEL.test(firstCell) ||
    (filledCells.length === 1 && COMMENT_OR_PAGE_NUMBER.test(firstCell)) ||
    (cells[0] === headers[0] && isEqual(filledCells, headers.filter(Boolean)))
  );
}

function createRecordReader(
  headers: string[],
  settings: ImportSettings,
  students: StudentIdentity[],
): (row: RowReader) => ImportedRecord {
  switch (settings.entity) {
    case "students": {
      const readStudent = createStudentReader(headers, settings);
      return (row) => ({ type: "student", record: readStudent(row) });
    }
    case "pieces":
      return (row) => ({ type: "piece", record: readPiece(row) });
    case "contacts": {
      const readContact = createContactReader(students);
      return (row) => ({ type: "contact", record: readContact(row) });
    }
  }
}

/** Call the returned function with the rows in file order: it remembers them to find duplicates. */
export function createRowConverter(
  headers: string[],
  settings: ImportSettings,
  { idsByDuplicateKey, students }: ExistingRecordIndex,
): (row: CsvRow) => RowResult {
  const readRecord = createRecordReader(headers, settings, students);
  const rowNumbersByKey = new Map<string, number>();

  function convertRow(row: CsvRow): RowResult {
    if (isAnnotation(row, headers)) throw new InvalidRowError("notARecord");
    // An unquoted delimiter inside a cell has shifted the later cells into the wrong columns.
    if (hasExtraCells(row, headers.length)) throw new InvalidRowError("extraCells");
    const imported = readRecord(new RowReader(row.cells, settings.mapping));
    const key = getDuplicateKey(imported);
    const originalId = idsByDuplicateKey.get(key);
    const originalRowNumber = rowNumbersByKey.get(key);
    if (originalId || originalRowNumber) {
      return { ...row, reason: "duplicate", originalId, originalRowNumber };
    }
    rowNumbersByKey.set(key, row.rowNumber);
    return { ...imported, rowNumber: row.rowNumber };
  }

  return (row) => {
    try {
      return convertRow(row);
    } catch (error) {
      if (!(error instanceof InvalidRowError)) throw error;
      return { ...row, reason: error.reason, value: error.value };
    }
  };
}
