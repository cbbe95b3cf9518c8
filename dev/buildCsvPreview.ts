import { omit, pickBy } from "es-toolkit";

import type { Language } from "../src/models/deviceSettings";
import { createId } from "../src/models/ids";
import {
  type ConvertedRow,
  createRowConverter,
  indexExistingRecords,
  isSkippedRow,
} from "../src/services/csv/import/createRowConverter";
import { RefusedFileError } from "../src/services/csv/import/importErrors";
import { hasRequiredColumn, type ImportEntity } from "../src/services/csv/import/importFields";
import { describeRefusal } from "../src/services/csv/import/importMessages";
import {
  detectTableDateOrder,
  guessImportSettings,
  type ImportSettings,
} from "../src/services/csv/import/importSettings";
import { type CsvTable, readTable } from "../src/services/csv/import/readTable";
import { getFormatter } from "../src/translations/formatter";
import { i18n } from "../src/translations/i18n";

type PrintedRecord = Record<string, unknown>;

export interface CsvPreview extends Partial<Record<ImportEntity, PrintedRecord[]>> {
  outcome: "import" | "question" | "refusal";
  skippedRows?: { rowNumber: number; reason: string }[];
  question?: "dateOrder" | "columnMapping";
  resultsByAnswer?: Record<string, ReturnType<typeof convertTable>>;
  reason?: string;
  message?: string;
}

function pickFilledFields(fields: PrintedRecord): PrintedRecord {
  return pickBy(fields, (value) => (Array.isArray(value) ? value.length > 0 : Boolean(value)));
}

/** Leaves out generated values, so that the same file always prints the same. */
function toPrintedRecord({ rowNumber, type, record }: ConvertedRow): PrintedRecord {
  if (type === "piece")
    return pickFilledFields({ rowNumber, ...omit(record, ["id", "createdAt"]) });
  if (type === "contact") return pickFilledFields({ rowNumber, ...omit(record, ["id"]) });
  const { firstName, lastName, birthDate, instrument, guardians, classSlots } = record;
  return {
    rowNumber,
    firstName,
    lastName,
    birthDate,
    instrument: instrument || null,
    ...pickFilledFields({
      ...omit(record, ["id", "personId", "courseId"]),
      guardians: guardians.map((guardian) => pickFilledFields(omit(guardian, ["id"]))),
      classSlots: classSlots.map((slot) => pickFilledFields(omit(slot, ["id", "validFrom"]))),
    }),
  };
}

function convertTable({ headers, rows }: CsvTable, settings: ImportSettings) {
  const results = rows.map(createRowConverter(headers, settings, indexExistingRecords([])));
  return {
    [settings.entity]: results.flatMap((row) => (isSkippedRow(row) ? [] : toPrintedRecord(row))),
    skippedRows: results
      .filter(isSkippedRow)
      .map(({ rowNumber, reason }) => ({ rowNumber, reason })),
  };
}

function previewTable(table: CsvTable, entity: ImportEntity, language: Language): CsvPreview {
  if (!table.isHeaderRecognized) throw new RefusedFileError("noHeader");
  const t = i18n.getFixedT(language);
  const destination = { entity, language, courseId: createId(), groupId: null };
  const settings = guessImportSettings(table, destination);
  if (!hasRequiredColumn(settings.mapping)) {
    const message = t(`csv.columns.required.${entity}`);
    return { outcome: "question", question: "columnMapping", message };
  }

  const detection = detectTableDateOrder(table, settings.mapping);
  if (detection.dateOrder) {
    return { outcome: "import", ...convertTable(table, { ...settings, ...detection }) };
  }
  return {
    outcome: "question",
    question: "dateOrder",
    message: t("csv.preview.dateQuestion", { value: detection.ambiguousText }),
    resultsByAnswer: {
      DMY: convertTable(table, { ...settings, dateOrder: "DMY" }),
      MDY: convertTable(table, { ...settings, dateOrder: "MDY" }),
    },
  };
}

/** Runs the app's importer with the guessed settings, against an empty notebook. */
export function buildCsvPreview(
  bytes: Uint8Array,
  entity: ImportEntity,
  language: Language,
): CsvPreview {
  try {
    return previewTable(readTable(bytes, entity), entity, language);
  } catch (error) {
    if (!(error instanceof RefusedFileError)) throw error;
    const { title, message } = describeRefusal(error, getFormatter(language, null));
    return { outcome: "refusal", reason: error.reason, message: `${title}. ${message}` };
  }
}
