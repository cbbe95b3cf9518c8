import { createDevicePair, syncInOrder } from "../../../test/support/createTestDevice";
import { LUCIA, TRIO, TRIO_RECORDS } from "../../../test/support/createTrioNotebook";
import { buildTestActivity, COURSE, TODAY } from "../../../test/support/recordBuilders";
import { setUpStandInApi } from "../../../test/support/standInApi";
import type { Activity } from "../../models/activity";
import { selectActivityEntries } from "../activityEntries";
import { completeActivity, saveActivity } from "../activityWrites";
import { deleteGroup, selectGroupSummary } from "../groups";
import type { Transaction } from "../Notebook";
import { selectResultSummaries } from "../results";
import { selectResultStatistics } from "../statistics";
import { deleteStudents } from "../students";
import { restoreReplacedEdit } from "./restoreReplacedEdit";

const getApi = setUpStandInApi();
const rehearsal = buildTestActivity({ groupId: TRIO.id });
const deleteLucia = (transaction: Transaction) => deleteStudents(transaction, [LUCIA.id]);

/** The phone deletes while the tablet completes `activity`. Returns the tablet after they sync. */
async function completeDuringDeletion(
  activity: Activity,
  deleteOwner: (transaction: Transaction) => Promise<void>,
) {
  const { phone, tablet } = await createDevicePair(getApi(), TRIO_RECORDS);
  await phone.notebook.write(deleteOwner);
  await tablet.notebook.write(async (transaction) => {
    await saveActivity(transaction, { original: null, edited: { ...activity, type: "concert" } });
    await completeActivity(transaction, { activity, isStored: true });
  });
  await syncInOrder(phone, tablet);
  return tablet;
}

test("a student deleted on another device is not in the group's totals", async () => {
  const { notebook } = await completeDuringDeletion(rehearsal, deleteLucia);

  const summary = await notebook.read((reader) => selectGroupSummary(reader, TRIO.id));

  expect(summary).toMatchObject({ participationCount: 2 });
});

test("a student deleted on another device is not in a rehearsal's attendance", async () => {
  const { notebook } = await completeDuringDeletion(rehearsal, deleteLucia);

  const entries = await notebook.read((reader) =>
    selectActivityEntries(reader, { courseId: COURSE.id, startDate: TODAY, endDate: TODAY }),
  );

  expect(entries.find(({ isStored }) => isStored)?.attendanceCounts?.present).toBe(2);
});

test("the activity of a student deleted on another device is not in the statistics", async () => {
  const activity = buildTestActivity({ studentId: LUCIA.id });
  const { notebook } = await completeDuringDeletion(activity, deleteLucia);
  const scope = { courseId: COURSE.id, groupId: null, today: TODAY, gradeScale: 10 } as const;

  const statistics = await notebook.read((reader) => selectResultStatistics(reader, scope));

  expect(statistics).toMatchObject({ activityCount: 0, participationCount: 0 });
});

test("a group deleted on another device is not in its members' totals", async () => {
  const { notebook } = await completeDuringDeletion(rehearsal, (transaction) =>
    deleteGroup(transaction, TRIO.id),
  );

  const summaries = await notebook.read((reader) =>
    selectResultSummaries(reader, { studentIds: [LUCIA.id] }),
  );

  expect(summaries).toEqual({});
});

test("a restored student counts again", async () => {
  const { notebook, getReplacedEdits } = await completeDuringDeletion(rehearsal, deleteLucia);
  const [edit] = await getReplacedEdits();

  await notebook.write((transaction) => restoreReplacedEdit(transaction, edit!));

  const summary = await notebook.read((reader) => selectGroupSummary(reader, TRIO.id));
  expect(summary).toMatchObject({ participationCount: 3 });
});
