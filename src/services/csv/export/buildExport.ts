import type { ExportEntity } from "../../../database/exportRecords";
import type { SqlReader } from "../../../interfaces/SqlConnection";
import type { Course } from "../../../models/course";
import type { Formatter } from "../../../translations/formatter";
import { i18n } from "../../../translations/i18n";
import type { CsvCell, CsvDocument } from "../writeCsv";
import {
  selectActivityRows,
  selectAttendanceRows,
  selectGroupRows,
  selectSubjectRows,
} from "./courseRows";
import type { ExportContext } from "./exportColumns";
import { selectContactRows, selectPieceRows, selectStudentRows } from "./importableRows";

const ROW_SELECTORS: Record<ExportEntity, (context: ExportContext) => Promise<CsvCell[][]>> = {
  students: selectStudentRows,
  groups: selectGroupRows,
  pieces: selectPieceRows,
  activities: selectActivityRows,
  results: selectAttendanceRows,
  subjects: selectSubjectRows,
  contacts: selectContactRows,
};

/** The first row holds the headers, in the language of `formatter`. */
export async function buildExport(
  reader: SqlReader,
  entity: ExportEntity,
  course: Course,
  formatter: Formatter,
): Promise<CsvDocument> {
  const t = i18n.getFixedT(formatter.language);
  return {
    name: `${t(`csv.entities.${entity}`)} ${course.name}`,
    rows: await ROW_SELECTORS[entity]({ reader, courseId: course.id, formatter, t }),
  };
}
