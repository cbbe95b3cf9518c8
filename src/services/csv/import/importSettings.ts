import { getToday } from "../../../models/dates";
import type { Language } from "../../../models/deviceSettings";
import type { NameOrder } from "../../../models/teacherSettings";
import { LAST_NAME_FIRST_HEADER } from "./headerVocabulary";
import type { ColumnMapping, ColumnTarget, ImportEntity } from "./importFields";
import { type DateOrder, type DateOrderResult, detectDateOrder } from "./parseDate";
import { parseSchedule } from "./parseSchedule";
import { isPlaceholder, parseDifficulty, parseLinks } from "./parseValues";
import type { CsvTable } from "./readTable";
import { recognizeHeaders, splitHeaderWords } from "./recognizeHeaders";
import { splitMarkedName } from "./splitFullName";

export interface ImportSettings {
  entity: ImportEntity;
  courseId: string;
  language: Language;
  mapping: ColumnMapping;
  dateOrder: DateOrder;
  nameOrder: NameOrder;
  /** For students whose row has none. */
  defaultInstrument: string;
  defaultLevel: string;
  groupId: string | null;
}

const SAMPLE_ROW_COUNT = 200;

/** Returns the non-empty cells in the first rows of a column. */
export function listSampleCells({ rows }: CsvTable, columnIndex: number): string[] {
  return rows.slice(0, SAMPLE_ROW_COUNT).flatMap(({ cells }) => cells[columnIndex] || []);
}

function isReadable(target: ColumnTarget | null, cell: string, language: Language): boolean {
  if (target === "links") return parseLinks(cell) !== undefined;
  if (target === "difficulty") return parseDifficulty(cell) !== undefined;
  if (target === "schedule") return parseSchedule(cell, language, getToday()) !== undefined;
  return true;
}

/** An optional column in a form of its own, such as "Schedule: mornings", must not cost every row. */
function guessMapping(table: CsvTable, entity: ImportEntity, language: Language): ColumnMapping {
  return recognizeHeaders(table.headers, entity).map((target, columnIndex) => {
    const cells = listSampleCells(table, columnIndex).filter((cell) => !isPlaceholder(cell));
    const readableCount = cells.filter((cell) => isReadable(target, cell, language)).length;
    return readableCount * 2 >= cells.length ? target : null;
  });
}

export function detectTableDateOrder({ rows }: CsvTable, mapping: ColumnMapping): DateOrderResult {
  return detectDateOrder(
    mapping.flatMap((target, columnIndex) =>
      target === "birthDate" || target === "withdrawnAt"
        ? rows.map(({ cells }) => cells[columnIndex] ?? "")
        : [],
    ),
  );
}

/** Returns a full name that `nameOrder` decides how to split, if the table has one. */
export function findUnmarkedName(table: CsvTable, mapping: ColumnMapping): string | undefined {
  if (mapping.includes("firstName")) return undefined;
  return listSampleCells(table, mapping.indexOf("fullName")).find(
    (fullName) => /\s/.test(fullName) && !splitMarkedName(fullName),
  );
}

/** `dateOrder` is only a start value: `detectTableDateOrder` or the teacher decides it. */
export function guessImportSettings(
  table: CsvTable,
  destination: Pick<ImportSettings, "entity" | "courseId" | "language" | "groupId">,
): ImportSettings {
  const mapping = guessMapping(table, destination.entity, destination.language);
  const fullNameHeader = table.headers[mapping.indexOf("fullName")] ?? "";
  const isLastNameFirst = LAST_NAME_FIRST_HEADER.test(splitHeaderWords(fullNameHeader).join(" "));
  return {
    ...destination,
    mapping,
    dateOrder: "DMY",
    nameOrder: isLastNameFirst ? "lastName" : "firstName",
    defaultInstrument: "",
    defaultLevel: "",
  };
}
