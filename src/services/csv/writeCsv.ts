import Papa from "papaparse";

import type { SharedBytes } from "../../interfaces/Sharing";
import type { Formatter } from "../../translations/formatter";
import { escapeCell } from "./cellEscaping";

/** Pass dates as `YYYY-MM-DD`, which spreadsheets read in every language. Null is an empty cell. */
export type CsvCell = string | number | null;
export type CsvLocale = Pick<Formatter, "language" | "decimalSeparator">;

export interface CsvDocument {
  /** The file name without its extension. */
  name: string;
  rows: CsvCell[][];
}

// Excel reads a file without it in the system's legacy encoding.
const BYTE_ORDER_MARK = "\uFEFF";
// These keep the semicolon in regions with a decimal point, such as Switzerland.
const SEMICOLON_LANGUAGES = ["de", "fr", "it"];

function getDelimiter({ language, decimalSeparator }: CsvLocale): string {
  return decimalSeparator === "," || SEMICOLON_LANGUAGES.includes(language) ? ";" : ",";
}

function formatCell(cell: CsvCell, { decimalSeparator }: CsvLocale): string {
  if (typeof cell === "number") return String(cell).replace(".", decimalSeparator);
  return escapeCell(cell ?? "");
}

/** Uses the delimiter and decimal separator that a spreadsheet in `locale` expects. */
export function formatCsv(rows: CsvCell[][], locale: CsvLocale): string {
  const textRows = rows.map((row) => row.map((cell) => formatCell(cell, locale)));
  return `${BYTE_ORDER_MARK}${Papa.unparse(textRows, { delimiter: getDelimiter(locale) })}\r\n`;
}

export function buildCsvFile({ name, rows }: CsvDocument, locale: CsvLocale): SharedBytes {
  const bytes = new TextEncoder().encode(formatCsv(rows, locale));
  return { bytes, fileName: `${name}.csv`, mimeType: "text/csv" };
}
