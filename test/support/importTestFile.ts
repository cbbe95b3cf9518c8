import type { Notebook } from "../../src/database/Notebook";
import {
  guessImportSettings,
  type ImportSettings,
} from "../../src/services/csv/import/importSettings";
import { importTable } from "../../src/services/csv/import/importTable";
import { readTable } from "../../src/services/csv/import/readTable";
import { COURSE } from "./recordBuilders";

/** Imports `text` into `COURSE` with the guessed settings, as English students by default. */
export function importTestFile(
  notebook: Notebook,
  text: string,
  overrides: Partial<ImportSettings> = {},
  onProgress?: (processedRowCount: number) => void,
) {
  const { entity = "students", language = "en" } = overrides;
  const table = readTable(Buffer.from(text), entity);
  const settings = guessImportSettings(table, {
    entity,
    language,
    courseId: COURSE.id,
    groupId: null,
  });
  return notebook.write((transaction) =>
    importTable(transaction, table, { ...settings, ...overrides }, onProgress),
  );
}
