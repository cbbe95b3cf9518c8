import { createTestNotebook } from "../../test/support/createTestNotebook";
import {
  buildTestActivity,
  buildTestGroup,
  buildTestStudent,
} from "../../test/support/recordBuilders";
import { buildParticipation } from "../models/participation";
import { selectGroupSummary } from "./groups";

const student = buildTestStudent();
const group = buildTestGroup({ studentIds: [student.id] });

test("a group's summary counts only its own completed activities", async () => {
  const activities = [
    buildTestActivity({ groupId: group.id, status: "completed", groupGrade: 8 }),
    buildTestActivity({ groupId: group.id, status: "planned", groupGrade: 2 }),
    buildTestActivity({ studentId: student.id, status: "completed", groupGrade: 4 }),
  ];
  const notebook = await createTestNotebook({
    student: [student],
    group: [group],
    activity: activities,
    participation: activities.map((activity) => buildParticipation(activity, student.id)),
  });

  const summary = await notebook.read((reader) => selectGroupSummary(reader, group.id));

  expect(summary).toEqual({ participationCount: 1, attendedCount: 1, averageGrade: 8 });
});

test("a group without a completed activity has zero counts and no average", async () => {
  const notebook = await createTestNotebook({ student: [student], group: [group] });

  const summary = await notebook.read((reader) => selectGroupSummary(reader, group.id));

  expect(summary).toEqual({ participationCount: 0, attendedCount: 0, averageGrade: null });
});
