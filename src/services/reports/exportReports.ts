import { chunk } from "es-toolkit";

import type { Notebook } from "../../database/Notebook";
import { selectReportBatch } from "../../database/reportData";
import type { ActivityCache } from "../../database/reportHistory";
import type { PaperSize } from "../../interfaces/Printer";
import type { Services } from "../../interfaces/Services";
import type { SharedBytes, SharedFile } from "../../interfaces/Sharing";
import type { ReportData } from "../../models/report";
import { i18n } from "../../translations/i18n";
import { buildCsvFile } from "../csv/writeCsv";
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

type ExportServices = Pick<Services, "appInfo" | "printer" | "sharing">;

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
  const activityCache: ActivityCache = new Map();
  for (const batchIds of chunk(targetIds, REPORTS_PER_READ)) {
    const batch = await notebook.read((reader) =>
      selectReportBatch(reader, batchIds, termId, activityCache),
    );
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
  const sharedFiles: (SharedFile | SharedBytes)[] = [];
  const printedReports: ReportDocument[] = [];

  for await (const data of readReportData(notebook, request)) {
    const report = buildReport(data, request);
    if (format === "csv") {
      sharedFiles.push(buildCsvFile(renderReportCsv(report, t("reports.details")), formatter));
    } else if (printer.createPdf) {
      const html = renderReportHtml([report], report.fileName, language);
      const path = await printer.createPdf(html, paperSize);
      sharedFiles.push({ path, fileName: `${report.fileName}.pdf`, mimeType: "application/pdf" });
    } else {
      printedReports.push(report);
    }
    if (signal?.aborted) return;
    onProgress?.(sharedFiles.length + printedReports.length);
  }

  const [firstReport] = printedReports;
  if (firstReport) {
    const title = printedReports.length === 1 ? firstReport.fileName : t("more.reports");
    await printer.print(renderReportHtml(printedReports, title, language), paperSize);
  } else {
    await sharing.shareFiles(sharedFiles);
  }
}
