import { createTestNotebook, type TestRecords } from "../../test/support/createTestNotebook";
import { COURSE, TODAY } from "../../test/support/recordBuilders";
import { ANA, buildHeldActivity, TRIO, WORKED_NOTEBOOK } from "../../test/support/workedNotebook";
import type { GradeScale } from "../models/course";
import { createId } from "../models/ids";
import { calculateAttendanceRate } from "../models/results";
import {
  type CategoryTotal,
  formatGradeBand,
  GRADE_BANDS,
  groupAgesIntoBands,
  rankCategories,
} from "../models/statistics";
import { selectCategoryStatistics, selectResultStatistics } from "./statistics";

interface Options {
  records?: TestRecords;
  groupId?: string | null;
  courseId?: string;
  gradeScale?: GradeScale;
}

async function readStatistics({ records = WORKED_NOTEBOOK, ...options }: Options = {}) {
  const notebook = await createTestNotebook(records);
  const scope = {
    courseId: COURSE.id,
    groupId: null,
    today: TODAY,
    gradeScale: 10 as const,
    ...options,
  };
  return notebook.read(async (reader) => ({
    ...(await selectResultStatistics(reader, scope)),
    ...(await selectCategoryStatistics(reader, scope)),
  }));
}

function toObject(totals: CategoryTotal<string | number>[]) {
  return Object.fromEntries(
    totals.filter(({ total }) => total > 0).map((row) => [row.category, row.total]),
  );
}

describe("the whole course", () => {
  test("counts enrolled students and completed activities", async () => {
    // Dora has withdrawn. 3 classes, 1 exam, 1 tutoring session, 2 rehearsals and 1 concert were held.
    expect(await readStatistics()).toMatchObject({ studentCount: 3, activityCount: 8 });
  });

  test("attendance counts present and late over all participations", async () => {
    // Ana: 7 of 8. Ben: 3 of 3. Cleo: 2 of 3.
    expect(await readStatistics()).toMatchObject({ attendedCount: 12, participationCount: 14 });
  });

  test("attendance is split by month, in order", async () => {
    expect((await readStatistics()).months).toEqual([
      { month: "2026-10", attendedCount: 8, participationCount: 10 },
      { month: "2026-12", attendedCount: 3, participationCount: 3 },
      { month: "2027-01", attendedCount: 1, participationCount: 1 },
    ]);
  });

  test("a group grade counts for each attending member without an own grade", async () => {
    // Ana's own 8, 6 and 7.5; the rehearsal's 9 for Ana and Ben, and Cleo's own 4.
    const { gradeBands, averageGrade } = await readStatistics();

    expect(toObject(gradeBands)).toEqual({ 4: 1, 6: 1, 7: 1, 8: 1, 9: 2 });
    expect(averageGrade).toBeCloseTo(43.5 / 6);
  });

  test("an age increases on the birthday and a missing birth date is left out", async () => {
    // Ana turns 14 today and Ben turns 11 tomorrow.
    const { ages } = await readStatistics();

    expect(toObject(ages)).toEqual({ 10: 1, 14: 1 });
    expect(toObject(groupAgesIntoBands(ages))).toEqual({ "8–10": 1, "14–17": 1 });
  });

  test("instruments that differ only in case are one bar", async () => {
    expect(rankCategories((await readStatistics()).instruments, "en")).toEqual([
      { category: "Violin", total: 2 },
      { category: "Cello", total: 1 },
    ]);
  });

  test("activity types count completed activities only", async () => {
    const expectedCounts = { class: 5, exam: 1, tutoring: 1, concert: 1 };

    expect(toObject((await readStatistics()).activityTypes)).toEqual(expectedCounts);
  });

  test("space usage adds the minutes held in each named room", async () => {
    // Hall: 90 + 90 + 60. Room 12: 3 × 45.
    const roomMinutes = rankCategories((await readStatistics()).roomMinutes, "en");

    expect(toObject(roomMinutes)).toEqual({ Hall: 240, "Room 12": 135 });
  });

  test("repertoire counts assignments by status", async () => {
    const expectedCounts = { learning: 2, performed: 1, dropped: 1 };

    expect(toObject((await readStatistics()).assignmentStatuses)).toEqual(expectedCounts);
  });

  test("a piece counts once if it is assigned or played, and not if it was only dropped", async () => {
    const { composers, styles, genres } = await readStatistics();

    expect(toObject(composers)).toEqual({ Bach: 2, Haydn: 1 });
    expect(toObject(styles)).toEqual({ Baroque: 2, Classical: 1 });
    expect(toObject(genres)).toEqual({ Concerto: 1, Suite: 1, Trio: 1 });
  });
});

test("a group's statistics cover its members, activities and repertoire", async () => {
  const statistics = await readStatistics({ groupId: TRIO.id });

  // Cleo has left the trio, but her 2 of 3 stay in its attendance.
  expect(statistics).toMatchObject({ studentCount: 2, activityCount: 3 });
  expect(statistics).toMatchObject({ attendedCount: 8, participationCount: 9 });
  expect(statistics.averageGrade).toBeCloseTo(22 / 3);
  expect(toObject(statistics.instruments)).toEqual({ Violin: 1, Cello: 1 });
  expect(toObject(statistics.roomMinutes)).toEqual({ Hall: 240 });
  expect(toObject(statistics.assignmentStatuses)).toEqual({ performed: 1 });
  expect(toObject(statistics.composers)).toEqual({ Bach: 1, Haydn: 1 });
});

test("another course's records count nowhere", async () => {
  const statistics = await readStatistics({ courseId: createId() });

  expect(statistics).toMatchObject({ studentCount: 0, activityCount: 0, averageGrade: null });
  expect(statistics).toMatchObject({ months: [], ages: [], composers: [], roomMinutes: [] });
});

test("30 classes planned, 4 held and 3 attended give 75%", async () => {
  const classes = Array.from({ length: 30 }, (_, index) =>
    buildHeldActivity({ studentId: ANA.id, status: index < 4 ? "completed" : "planned" }, [
      [ANA, { attendance: index === 0 ? "absent" : "present" }],
    ]),
  );
  const activity = classes.map((entry) => entry.activity);
  const participation = classes.flatMap((entry) => entry.participations);

  const statistics = await readStatistics({ records: { student: [ANA], activity, participation } });

  expect(calculateAttendanceRate(statistics)).toBe(0.75);
});

test("the 100-point scale has bands of ten points", async () => {
  const classes = [0, 49.9, 50, 79.5, 100].map((grade) =>
    buildHeldActivity({ studentId: ANA.id }, [[ANA, { grade }]]),
  );
  const records = {
    course: [{ ...COURSE, gradeScale: 100 as const }],
    activity: classes.map((entry) => entry.activity),
    participation: classes.flatMap((entry) => entry.participations),
  };

  const { gradeBands } = await readStatistics({ records, gradeScale: 100 });

  expect(toObject(gradeBands)).toEqual({ 4: 2, 5: 1, 7: 1, 10: 1 });
  expect(GRADE_BANDS.map((band) => formatGradeBand(band, 100)).join()).toBe(
    "< 50,50–59,60–69,70–79,80–89,90–99,100",
  );
});
