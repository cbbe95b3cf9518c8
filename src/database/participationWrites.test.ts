import { buildTestRubric } from "../../test/support/buildTestRubric";
import { applyTestChanges } from "../../test/support/createTestNotebook";
import {
  createTrioNotebook,
  INES,
  LUCIA,
  MARCO,
  type TrioNotebook,
} from "../../test/support/createTrioNotebook";
import { COURSE } from "../../test/support/recordBuilders";
import type { AgendaItem } from "../models/occurrences";
import { deleteRecord, updateRecord } from "../models/recordChange";
import { cancelActivity, completeActivity, updateActivity } from "./activityWrites";
import { saveCourse } from "./courseEditing";
import { clearGrades, scoreCriterion, setGrade, updateParticipation } from "./participationWrites";

const rubric = buildTestRubric();
const studentId = LUCIA.id;
let trio: TrioNotebook;
let item: AgendaItem;

beforeEach(async () => {
  trio = await createTrioNotebook({ rubric: [rubric] });
  item = trio.rehearsals[0]!;
  await trio.write(completeActivity, item);
});

async function readAverage(id = studentId) {
  return (await trio.readSummary(id))?.averageGrade;
}

function setScore(criterionIndex: number, points: number | null) {
  const criterionId = rubric.criteria[criterionIndex]!.id;
  return trio.write(scoreCriterion, { item, studentId, criterionId, points });
}

test.each([
  [[8, null, 6], "7.0"],
  [[8, 0, 6], "4.7"],
])("the grades %j average %s", async (grades, expectedAverage) => {
  for (const [index, grade] of grades.entries()) {
    const rehearsal = trio.rehearsals[index]!;
    await trio.write(completeActivity, rehearsal);
    await trio.write(setGrade, { item: rehearsal, studentId, grade });
  }

  expect((await readAverage())?.toFixed(1)).toBe(expectedAverage);
});

test("the group grade applies to members who attended and have no grade of their own", async () => {
  await trio.write(setGrade, { item, studentId: null, grade: 8 });
  await trio.write(setGrade, { item, studentId, grade: 9 });
  await trio.write(updateParticipation, {
    item,
    studentId: INES.id,
    fields: { attendance: "absent" },
  });

  expect(await Promise.all([LUCIA.id, MARCO.id, INES.id].map(readAverage))).toEqual([9, 8, null]);
});

test("a grade above the course's scale is refused", async () => {
  await expect(trio.write(setGrade, { item, studentId, grade: 11 })).rejects.toThrow(
    "gradeScale=10",
  );
});

test("a cancelled activity cannot be graded", async () => {
  await trio.write(cancelActivity, { item, isMakeUpOwed: false });

  await expect(trio.write(setGrade, { item, studentId, grade: 8 })).rejects.toThrow(
    "status=cancelled",
  );
});

test("a student who turns up is no longer excused", async () => {
  await trio.write(updateParticipation, {
    item,
    studentId,
    fields: { attendance: "absent", isExcused: true },
  });

  await trio.write(updateParticipation, { item, studentId, fields: { attendance: "late" } });

  const { participants } = await trio.readDetail(item);
  expect(participants.filter(({ participation }) => participation?.isExcused)).toEqual([]);
});

test("the grading scale can change until the course has a grade", async () => {
  const edit = { original: COURSE, edited: { ...COURSE, gradeScale: 100 as const } };
  await trio.write(saveCourse, edit);
  await trio.write(setGrade, { item, studentId, grade: 85 });

  const reversal = trio.write(saveCourse, { original: edit.edited, edited: COURSE });

  await expect(reversal).rejects.toThrow("gradeScale cannot change");
});

describe("a rubric scored 4 and 2", () => {
  beforeEach(async () => {
    await trio.write(updateActivity, {
      item,
      fields: { evalMethod: "rubric", rubricId: rubric.id },
    });
    await setScore(0, 4);
    await setScore(1, 2);
  });

  test("still gives 7.5 after the rubric is edited", async () => {
    const criteria = rubric.criteria.map((criterion, index) => ({
      ...criterion,
      weight: index * 5,
    }));
    await applyTestChanges(trio.notebook, updateRecord("rubric", rubric.id, { criteria }));

    await setScore(1, 2);

    expect(await readAverage()).toBe(7.5);
  });

  test("stays with the activity after the rubric is deleted", async () => {
    await applyTestChanges(trio.notebook, deleteRecord("rubric", rubric.id));

    expect((await trio.readDetail(item)).rubric).toEqual(rubric);
  });

  test("gives no grade once a criterion is blank again", async () => {
    await setScore(1, null);

    expect(await readAverage()).toBeNull();
  });

  test("leaves the activity ungraded after its grades are cleared", async () => {
    await trio.write(clearGrades, item.activity.id);

    expect((await trio.readDetail(item)).isGraded).toBe(false);
  });
});
