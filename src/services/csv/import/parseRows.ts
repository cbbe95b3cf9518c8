import { escapeRegExp } from "es-toolkit";
import Papa from "papaparse";

import { unescapeCell } from "../cellEscaping";

export interface CsvRow {
  /** As a spreadsheet shows it: empty rows count, and a row with a multi-line cell counts once. */
  rowNumber: number;
  cells: string[];
}

export interface ParsedRows {
  rows: CsvRow[];
  /** The row at which a misplaced or missing quote stopped the parser. */
  malformedRowNumber: number | null;
}

const EXCEL_TEXT_FORMULA = /^="([^"]*)"$/;
// Dashes that stand for "nothing", rules, the fences of a pasted table, and errors such as #N/A and #REF!.
const VALUELESS_CELL = /^([-–—=]+|`{3}\w*|#N\/?[ADV]|#[¡¿]?[A-Z/0]+[!?])$/;
// Never occurs in the text, so that no cell counts as quoted.
const NO_QUOTE_CHARACTER = "\0";

function cleanCell(rawCell: string): string {
  const cell = rawCell.trim();
  if (cell === "" || VALUELESS_CELL.test(cell)) return "";
  return unescapeCell(cell.replace(EXCEL_TEXT_FORMULA, "$1"));
}

/** Papa Parse takes a quote as opening a cell only directly after the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  return text.replace(new RegExp(`("[^"]*")|(${escapeRegExp(delimiter)}) +(?=")`, "g"), "$1$2");
}

function collectRows(text: string, config: Papa.ParseConfig, maxRowCount: number): ParsedRows {
  const result: ParsedRows = { rows: [], malformedRowNumber: null };
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    ...config,
    newline: "\n",
    step({ data, errors }, parser) {
      rowNumber++;
      const cells = data.map(cleanCell);
      if (errors.length > 0) result.malformedRowNumber = rowNumber;
      else if (cells.some(Boolean)) result.rows.push({ rowNumber, cells });
      if (errors.length > 0 || result.rows.length >= maxRowCount) parser.abort();
    },
  });
  return result;
}

/** Returns the first `maxRowCount` non-empty rows of `text`, whose lines end with "\n". */
export function parseRows(text: string, delimiter: string, maxRowCount: number): ParsedRows {
  const result = collectRows(removeSpacesBeforeQuotes(text, delimiter), { delimiter }, maxRowCount);
  // Tab-separated files are often written without quoting, so `"Trout" Quintet` is literal there.
  return result.malformedRowNumber !== null && delimiter === "\t"
    ? collectRows(text, { delimiter, quoteChar: NO_QUOTE_CHARACTER }, maxRowCount)
    : result;
}
