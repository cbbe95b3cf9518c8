import type { Formatter } from "../../../translations/formatter";
import { i18n } from "../../../translations/i18n";
import type { CsvDocument } from "../writeCsv";
import type { SkippedRow } from "./createRowConverter";
import type { RefusedFileError } from "./importErrors";
import { MAX_COLUMN_COUNT, MAX_FILE_BYTE_COUNT, MAX_ROW_COUNT } from "./readTable";

const MAX_QUOTED_VALUE_LENGTH = 40;

/** The title names the cause and the message the remedy. */
export function describeRefusal({ reason, rowNumber }: RefusedFileError, formatter: Formatter) {
  const t = i18n.getFixedT(formatter.language);
  return {
    title: t(`csv.refusal.${reason}.title`),
    message: t(`csv.refusal.${reason}.message`, {
      rowNumber,
      maxSize: formatter.formatFileSize(MAX_FILE_BYTE_COUNT),
      maxRowCount: formatter.formatNumber(MAX_ROW_COUNT),
      maxColumnCount: formatter.formatNumber(MAX_COLUMN_COUNT),
    }),
  };
}

export function describeSkippedRow(row: SkippedRow, hasGroup: boolean): string {
  const { reason, value = "", originalRowNumber } = row;
  if (reason !== "duplicate") {
    return i18n.t(`csv.skipped.${reason}`, {
      value:
        value.length > MAX_QUOTED_VALUE_LENGTH
          ? `${value.slice(0, MAX_QUOTED_VALUE_LENGTH)}…`
          : value,
    });
  }
  if (originalRowNumber) {
    return i18n.t("csv.skipped.duplicateInFile", { rowNumber: originalRowNumber });
  }
  return i18n.t(hasGroup ? "csv.skipped.duplicateJoinsGroup" : "csv.skipped.duplicateInNotebook");
}

/** The skipped rows under the file's own header, for the teacher to correct and import again. */
export function buildSkippedRowsDocument(
  headers: string[],
  skippedRows: SkippedRow[],
  hasGroup: boolean,
): CsvDocument {
  return {
    name: i18n.t("csv.result.skippedRows"),
    rows: [
      [i18n.t("csv.row"), i18n.t("csv.result.reason"), ...headers],
      ...skippedRows.map((row) => [row.rowNumber, describeSkippedRow(row, hasGroup), ...row.cells]),
    ],
  };
}
