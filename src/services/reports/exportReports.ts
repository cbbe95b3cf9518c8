import { chunk } from "es-toolkit";

import type { Notebook } from "../../database/Notebook";
import { selectReportBatch } from "../../database/reportData";
import type { PaperSize } from "../../interfaces/Printer";
import type { Services } from "../../interfaces/Services";
import type { SharedFile } from "../../interfaces/Sharing";
import type { ReportData } from "../../models/report";
import { i18n } from "../../translations/i18n";
import { shareCsvFiles } from "../csv/writeCsv";
import { buildReport } from "./buildReport";
import type { ReportOptions } from "./ReportContext";
import type { ReportDocument } from "./reportDocument";
import { renderReportCsv } from "./renderReportCsv";
import { renderReportHtml } from "./renderReportHtml";

export type ReportFormat = "pdf" | "csv";

export interface ReportExport extends ReportOptions {
  format: ReportFormat;
  /** One report for each student or group id. */
  targetIds: string[];
  termId: string | null;
  /** An aborted export shares nothing. */
  signal?: AbortSignal;
  onProgress?: (completedCount: number) => void;
}

type ExportServices = Pick<Services, "appInfo" | "files" | "printer" | "sharing">;

/** Screens update between two reads. */
const REPORTS_PER_READ = 30;

// From the Unicode CLDR measurement data.
const LETTER_REGIONS = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

function getPaperSize(regionCode: string | null): PaperSize {
  return LETTER_REGIONS.includes(regionCode ?? "") ? "Letter" : "A4";
}

async function* readReportData(
  notebook: Notebook,
  { targetIds, termId }: ReportExport,
): AsyncGenerator<ReportData> {
  for (const batchIds of chunk(targetIds, REPORTS_PER_READ)) {
    const batch = await notebook.read((reader) => selectReportBatch(reader, batchIds, termId));
    for (const targetId of batchIds) {
      const data = batch.get(targetId);
      if (!data) throw new Error(`No report data for targetId=${targetId}, termId=${termId}.`);
      yield data;
    }
  }
}

/**
 * Opens one share sheet with a file for each report. Without `printer.createPdf` the PDFs become
 * one print job.
 */
export async function exportReports(
  notebook: Notebook,
  services: ExportServices,
  request: ReportExport,
): Promise<void> {
  const { format, formatter, signal, onProgress } = request;
  const { printer, sharing, appInfo } = services;
  const { language } = formatter;
  const t = i18n.getFixedT(language);
  const paperSize = getPaperSize(appInfo.regionCode);
  const reports: ReportDocument[] = [];
  const pdfFiles: SharedFile[] = [];

  for await (const data of readReportData(notebook, request)) {
    const report = buildReport(data, request);
    reports.push(report);
    if (format === "pdf" && printer.createPdf) {
      const html = renderReportHtml([report], report.fileName, language);
      const path = await printer.createPdf(html, paperSize);
      pdfFiles.push({ path, fileName: `${report.fileName}.pdf`, mimeType: "application/pdf" });
    }
    if (signal?.aborted) return;
    onProgress?.(reports.length);
  }

  if (format === "csv") {
    const documents = reports.map((report) => renderReportCsv(report, t("reports.details")));
    await shareCsvFiles(services, documents, formatter);
  } else if (printer.createPdf) {
    await sharing.shareFiles(pdfFiles);
  } else {
    const title = reports.length === 1 && reports[0] ? reports[0].fileName : t("more.reports");
    await printer.print(renderReportHtml(reports, title, language), paperSize);
  }
}
