import { isEqual } from "es-toolkit";

import type { StoredFile, FileStore } from "../../../interfaces/FileStore";
import { findHeader, MAX_HEADER_SEARCH_ROWS } from "./findHeader";
import { RefusedFileError } from "./importErrors";
import type { ImportEntity } from "./importFields";
import { type CsvRow, parseRows } from "./parseRows";

export interface CsvTable {
  headers: string[];
  /** The non-empty rows under the header. */
  rows: CsvRow[];
  /** When false, `headers` is the file's first row and the teacher must confirm that it is no data. */
  isHeaderRecognized: boolean;
}

export const MAX_FILE_BYTE_COUNT = 10 * 1024 * 1024;
export const MAX_ROW_COUNT = 20_000;
export const MAX_COLUMN_COUNT = 500;

const DELIMITERS = ["\t", ";", "|", ","];
const SEPARATOR_DIRECTIVE = /^"?sep=(.)"?[;,\t ]*\n/i;
// Zero-width spaces and direction marks, which copied phone numbers often carry.
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\uFEFF]/g;
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04], // ZIP: .xlsx, .ods, .numbers
  [0xd0, 0xcf, 0x11, 0xe0], // Compound File: .xls
];

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new RefusedFileError("invalidUtf8");
  }
}

/** Throws `RefusedFileError` when `bytes` is no table within the limits. */
export function readTable(bytes: Uint8Array, entity: ImportEntity): CsvTable {
  if (bytes.length > MAX_FILE_BYTE_COUNT) throw new RefusedFileError("tooLarge");
  if (WORKBOOK_SIGNATURES.some((signature) => isEqual([...bytes.subarray(0, 4)], signature))) {
    throw new RefusedFileError("workbook");
  }
  const fileText = decodeUtf8(bytes)
    .normalize("NFC")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(/\r\n?/g, "\n");
  if (fileText.includes("\0")) throw new RefusedFileError("notText");

  const declaredDelimiter = SEPARATOR_DIRECTIVE.exec(fileText)?.[1];
  const text = fileText.replace(SEPARATOR_DIRECTIVE, "");
  const location = findHeader(text, declaredDelimiter ? [declaredDelimiter] : DELIMITERS, entity);
  const { rows: allRows, malformedRowNumber } = parseRows(
    text,
    location?.delimiter ?? ",",
    MAX_HEADER_SEARCH_ROWS + MAX_ROW_COUNT + 1,
  );
  if (malformedRowNumber !== null) {
    throw new RefusedFileError("unbalancedQuotes", malformedRowNumber);
  }
  if (!location) throw new RefusedFileError("noRows");

  const { header, recognizedCount } = location;
  const rows = allRows.filter(({ rowNumber }) => rowNumber > header.rowNumber);
  if (rows.length > MAX_ROW_COUNT) throw new RefusedFileError("tooManyRows");
  if (header.cells.length > MAX_COLUMN_COUNT) throw new RefusedFileError("tooManyColumns");
  if (rows.length === 0) throw new RefusedFileError(recognizedCount > 0 ? "noRows" : "noHeader");
  return { headers: header.cells, rows, isHeaderRecognized: recognizedCount > 0 };
}

/** Reads a picked file and deletes the copy, which holds personal data. */
export async function readPickedTable(
  files: FileStore,
  { path, byteCount }: StoredFile,
  entity: ImportEntity,
): Promise<CsvTable> {
  try {
    if (byteCount > MAX_FILE_BYTE_COUNT) throw new RefusedFileError("tooLarge");
    return readTable(await files.read(path, 0, byteCount), entity);
  } finally {
    await files.delete(path);
  }
}
