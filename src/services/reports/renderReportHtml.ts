import { escape } from "es-toolkit";

import { isHttpLink } from "../../models/fields";
import {
  getCellText,
  type ReportColumn,
  type ReportDocument,
  type ReportRow,
  type ReportSection,
  type ReportTable,
} from "./reportDocument";
import { buildPageFooterStyles, REPORT_STYLES } from "./reportStyles";

// A table up to this size moves to the next page whole, with its headings.
const MAX_UNBROKEN_ROW_COUNT = 6;

/** Each report starts on a new page. All text of `reports` is escaped. */
export function renderReportHtml(
  reports: ReportDocument[],
  title: string,
  language: string,
): string {
  return `<!DOCTYPE html>
<html lang="${escape(language)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)}</title>
<style>${REPORT_STYLES}${reports.length === 1 ? buildPageFooterStyles(title) : ""}</style>
</head>
<body>${reports.map(renderReport).join("")}</body>
</html>`;
}

function renderReport(report: ReportDocument): string {
  const figures = report.figures.map(
    ({ label, value }) =>
      `<div class="figure"><strong>${escape(value)}</strong><span>${escape(label)}</span></div>`,
  );
  return `<article>
<header>
<p class="eyebrow">${escape(report.eyebrow)}</p>
<h1>${escape(report.title)}</h1>
<div class="details"><p>${escape(report.subtitle)}</p><p>${escape(report.period)}</p></div>
</header>
<div class="figures">${figures.join("")}</div>
${report.sections.map((section) => renderSection(section, report.emptyMessage)).join("")}
<footer>${escape(report.footer)}</footer>
</article>`;
}

function renderSection({ title, tables }: ReportSection, emptyMessage: string): string {
  const heading = `<h2>${escape(title)}</h2>`;
  if (tables.length === 0) {
    return `<div class="unbroken">${heading}<p class="empty">${escape(emptyMessage)}</p></div>`;
  }
  return tables.map((table, index) => renderTable(table, index === 0 ? heading : "")).join("");
}

function renderTable({ caption, columns, rows }: ReportTable, headingHtml: string): string {
  const headerCells = columns.map(({ title, kind }) => `<th class="${kind}">${escape(title)}</th>`);
  return `<div class="${rows.length <= MAX_UNBROKEN_ROW_COUNT ? "unbroken" : ""}">
${headingHtml}${caption ? `<h3>${escape(caption)}</h3>` : ""}
<table>
<thead><tr>${headerCells.join("")}</tr></thead>
${rows.map((row) => renderRow(row, columns)).join("\n")}
</table>
</div>`;
}

/** A row and its notes share a `tbody`, so that no page break separates them. */
function renderRow(
  { cells, notes = [], link, isTotal }: ReportRow,
  columns: ReportColumn[],
): string {
  const cellsHtml = cells.map(
    (cell, index) => `<td class="${columns[index]?.kind}">${escape(getCellText(cell))}</td>`,
  );
  const noteLines = notes.map(escape);
  if (link && isHttpLink(link)) noteLines.push(`<a href="${escape(link)}">${escape(link)}</a>`);

  const indentCount = columns[0]?.kind === "date" ? 1 : 0;
  const noteCell = `<td class="note" colspan="${columns.length - indentCount}">${noteLines.join("\n")}</td>`;
  const noteRow =
    noteLines.length > 0 ? `<tr>${"<td></td>".repeat(indentCount)}${noteCell}</tr>` : "";
  return `<tbody class="${isTotal ? "total" : ""}"><tr>${cellsHtml.join("")}</tr>${noteRow}</tbody>`;
}
