import { compact } from "es-toolkit";

import type { CsvCell, CsvDocument } from "../csv/writeCsv";
import type { ReportDocument, ReportSection, ReportTable } from "./reportDocument";

/** The tables follow each other, each under its title and with its own header row. */
export function renderReportCsv(report: ReportDocument, notesTitle: string): CsvDocument {
  const renderSection = ({ title, tables }: ReportSection): CsvCell[][] =>
    tables.length === 0
      ? [[], [title], [report.emptyMessage]]
      : tables.flatMap((table) => [
          [],
          compact([title, table.caption]),
          ...renderTable(table, notesTitle),
        ]);

  return {
    name: report.fileName,
    rows: [
      [report.title, report.subtitle],
      [report.eyebrow, report.period],
      ...report.sections.flatMap(renderSection),
    ],
  };
}

function renderTable({ columns, rows }: ReportTable, notesTitle: string): CsvCell[][] {
  const noteTexts = rows.map(({ notes = [], link }) => compact([...notes, link]).join("\n"));
  const hasNotes = noteTexts.some((text) => text !== "");
  return [
    [...columns.map(({ title }) => title), ...(hasNotes ? [notesTitle] : [])],
    ...rows.map(({ cells }, index) => [
      ...cells.map((cell) => (typeof cell === "string" ? cell : cell.value)),
      ...(hasNotes ? [noteTexts[index] ?? ""] : []),
    ]),
  ];
}
