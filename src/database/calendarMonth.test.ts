import { buildHarmonyRecord } from "../../test/support/calendarRecords";
import { createTestNotebook, type TestRecords } from "../../test/support/createTestNotebook";
import {
  buildTestActivity,
  buildTestSlot,
  buildTestStudent,
  COURSE,
  TODAY,
} from "../../test/support/recordBuilders";
import { getOccurrenceId } from "../models/occurrences";
import type { Student } from "../models/student";
import type { CalendarQuery } from "./calendarItems";
import { selectTypesByDate } from "./calendarMonth";

const lucia = buildTestStudent({ classSlots: [buildTestSlot()] });
const noah = buildTestStudent({ firstName: "Noah", classSlots: [buildTestSlot()] });
const RECORDS: TestRecords = {
  student: [lucia, noah],
  activity: [buildTestActivity({ studentId: noah.id, type: "recital" })],
  subjectRecord: [buildHarmonyRecord(noah, "2027-01-14")],
};

async function selectWeek(records: TestRecords, filter: Partial<CalendarQuery> = {}) {
  const query = { courseId: COURSE.id, startDate: TODAY, endDate: "2027-01-17", ...filter };
  return (await createTestNotebook(records)).read((reader) => selectTypesByDate(reader, query));
}

function buildCancelledClass({ id: studentId, classSlots }: Student) {
  return buildTestActivity({
    id: getOccurrenceId(classSlots[0]!.id, "2027-W02"),
    studentId,
    status: "cancelled",
  });
}

test.each([
  ["no filter", {}, { [TODAY]: ["class", "recital"], "2027-01-14": ["assessment"] }],
  ["a type", { type: "recital" as const }, { [TODAY]: ["recital"] }],
  ["a student", { targetIds: [lucia.id] }, { [TODAY]: ["class"] }],
])("with %s, each date has its types once", async (_name, filter, expectedTypes) => {
  expect(await selectWeek(RECORDS, filter)).toEqual(expectedTypes);
});

test.each([lucia, noah])(
  "a day keeps its class when only $firstName's is cancelled",
  async (student) => {
    const records = { student: [lucia, noah], activity: [buildCancelledClass(student)] };
    expect(await selectWeek(records)).toEqual({ [TODAY]: ["class"] });
  },
);

test("a day whose classes are all cancelled has no type", async () => {
  expect(
    await selectWeek({ student: [lucia, noah], activity: [lucia, noah].map(buildCancelledClass) }),
  ).toEqual({});
});

test("a class planned past a withdrawal is not counted", async () => {
  const records = {
    student: [{ ...lucia, withdrawnAt: TODAY }],
    activity: [buildTestActivity({ studentId: lucia.id })],
  };
  expect(await selectWeek(records)).toEqual({});
});
