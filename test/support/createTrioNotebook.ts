import { selectActivityDetail } from "../../src/database/activityDetail";
import { selectAgenda } from "../../src/database/agenda";
import type { Transaction } from "../../src/database/Notebook";
import { selectResultSummaries } from "../../src/database/results";
import { getDatePart } from "../../src/models/dates";
import type { AgendaItem } from "../../src/models/occurrences";
import { createTestNotebook, type TestRecords } from "./createTestNotebook";
import { buildTestGroup, buildTestSlot, buildTestStudent, COURSE } from "./recordBuilders";

export const LUCIA = buildTestStudent();
export const MARCO = buildTestStudent({ firstName: "Marco", lastName: "Conti" });
export const INES = buildTestStudent({ firstName: "Inès", lastName: "Moreau" });
export const TRIO = buildTestGroup({
  studentIds: [LUCIA.id, MARCO.id, INES.id],
  slots: [buildTestSlot()],
});
export const TRIO_RECORDS = { student: [LUCIA, MARCO, INES], group: [TRIO] };

/** A notebook with a trio that rehearses on Mondays at 17:00, and shorthands to operate it. */
export async function createTrioNotebook(records: TestRecords = {}) {
  const notebook = await createTestNotebook({ ...TRIO_RECORDS, ...records });
  const readAgenda = (startDate = COURSE.startDate, endDate = COURSE.endDate) =>
    notebook.read((reader) => selectAgenda(reader, { courseId: COURSE.id, startDate, endDate }));

  return {
    notebook,
    readAgenda,
    /** The occurrences of the whole course, read before any write. */
    rehearsals: await readAgenda(),
    write: <Argument, Result>(
      operation: (transaction: Transaction, argument: Argument) => Promise<Result>,
      argument: NoInfer<Argument>,
    ) => notebook.write((transaction) => operation(transaction, argument)),
    readDetail: async ({ activity }: AgendaItem) => {
      const query = {
        courseId: COURSE.id,
        activityId: activity.id,
        date: getDatePart(activity.start),
      };
      return (await notebook.read((reader) => selectActivityDetail(reader, query)))!;
    },
    readSummary: async (studentId: string) => {
      const query = { studentIds: [studentId], groupId: TRIO.id };
      return (await notebook.read((reader) => selectResultSummaries(reader, query)))[studentId];
    },
  };
}

export type TrioNotebook = Awaited<ReturnType<typeof createTrioNotebook>>;
