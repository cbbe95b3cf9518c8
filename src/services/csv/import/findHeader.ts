import { compact, orderBy } from "es-toolkit";

import { hasRequiredColumn, type ImportEntity } from "./importFields";
import { type CsvRow, parseRows } from "./parseRows";
import { recognizeHeaders } from "./recognizeHeaders";

export interface HeaderLocation {
  delimiter: string;
  header: CsvRow;
  /** 0 when the row may just as well be data. */
  recognizedCount: number;
}

export const MAX_HEADER_SEARCH_ROWS = 30;
const MAX_HEADER_SEARCH_LENGTH = 100_000;
const EMAIL_OR_LINK = /\w@\w|:\/\//;
const PHONE_NUMBER = /^\+?[\d ]{7,}$/;

export function hasExtraCells(row: CsvRow, columnCount: number): boolean {
  return row.cells.length > columnCount && row.cells.slice(columnCount).some(Boolean);
}

function countRecognizedHeaders({ cells }: CsvRow, entity: ImportEntity): number {
  if (cells.some((cell) => EMAIL_OR_LINK.test(cell))) return 0;
  const mapping = recognizeHeaders(cells, entity);
  const recognizedCount = compact(mapping).length;
  if (recognizedCount > 1) return recognizedCount;
  // One match can be a value, such as the level "Grade 4" or the role "Teacher".
  const hasNameColumn = hasRequiredColumn(mapping) || mapping.includes("lastName");
  return Number(hasNameColumn && !cells.some((cell) => PHONE_NUMBER.test(cell)));
}

/**
 * Chooses the delimiter and the header row together, because title rows and "Surname, Name" cells
 * mislead a guess from column counts alone. Earlier `delimiters` and earlier rows win a tie.
 */
export function findHeader(
  text: string,
  delimiters: string[],
  entity: ImportEntity,
): HeaderLocation | undefined {
  const textStart = text.slice(0, MAX_HEADER_SEARCH_LENGTH);
  const candidates = delimiters.flatMap((delimiter) => {
    const { rows } = parseRows(textStart, delimiter, MAX_HEADER_SEARCH_ROWS);
    return rows.map((header, rowIndex) => {
      const recognizedCount = countRecognizedHeaders(header, entity);
      return {
        delimiter,
        header,
        recognizedCount,
        isPlausible: recognizedCount > 0 || rowIndex === 0,
        filledCount: compact(header.cells).length,
        overflowCount: rows.filter((row) => hasExtraCells(row, header.cells.length)).length,
      };
    });
  });
  return orderBy(
    candidates.filter(({ isPlausible }) => isPlausible),
    ["recognizedCount", "filledCount", "overflowCount", ({ header }) => header.cells.length],
    ["desc", "desc", "asc", "desc"],
  )[0];
}
