import type { CsvCell } from "../csv/writeCsv";

/** A string is the same on paper and in a spreadsheet; otherwise `value` goes into the CSV. */
export type ReportCell = string | { text: string; value: CsvCell };

export interface ReportRow {
  cells: ReportCell[];
  /** Lines of free text under the row. */
  notes?: string[];
  /** An http or https URL. */
  link?: string;
  isTotal?: boolean;
}

export interface ReportColumn {
  title: string;
  kind: "text" | "date" | "number";
}

export interface ReportTable {
  caption?: string;
  columns: ReportColumn[];
  rows: ReportRow[];
}

export interface ReportSection {
  title: string;
  /** Each has at least one row. */
  tables: ReportTable[];
}

/** What the preview, the PDF and the CSV all render. Every string is translated plain text. */
export interface ReportDocument {
  /** "Student report · 2026–27" */
  eyebrow: string;
  title: string;
  subtitle: string;
  /** "Term 1 · 1 Sept 2026 – 22 Dec 2026" */
  period: string;
  /** Without an extension. */
  fileName: string;
  figures: { label: string; value: string }[];
  sections: ReportSection[];
  /** Shown in a section without tables. */
  emptyMessage: string;
  footer: string;
}

export function getCellText(cell: ReportCell): string {
  return typeof cell === "string" ? cell : cell.text;
}
