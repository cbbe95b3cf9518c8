import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { applyTestChanges } from "../../../../test/support/createTestNotebook";
import { TRIO, TRIO_RECORDS } from "../../../../test/support/createTrioNotebook";
import { buildTestActivity } from "../../../../test/support/recordBuilders";
import { renderApp } from "../../../../test/support/renderApp";
import { loadRecord } from "../../../database/selectRecords";
import { selectReplacedEdits } from "../../../database/sync/replacedEdits";
import type { Activity } from "../../../models/activity";
import { createId } from "../../../models/ids";
import { updateRecord } from "../../../models/recordChange";

async function openRehearsal(fields: Partial<Activity> = {}) {
  const activity = buildTestActivity({ groupId: TRIO.id, ...fields });
  const app = await renderApp({
    records: { ...TRIO_RECORDS, group: [{ ...TRIO, slots: [] }], activity: [activity] },
  });
  await app.press(/Piano Trio/);
  await screen.findByText("Attendance");
  return app;
}

test("an absence excused in advance survives Complete", async () => {
  const app = await openRehearsal();
  await app.press("Marco Conti: Absent", "radio");
  await app.press(/Marco Conti/);
  await app.press("Excused absence", "switch");
  await app.press("Close");

  await app.press("Complete");

  expect(await screen.findByText("2 present · 1 absent")).toBeOnTheScreen();
  expect(screen.getByText("Excused")).toBeOnTheScreen();
});

test("Return saves a grade and moves to the next student", async () => {
  const app = await openRehearsal();
  await app.press("Complete");
  await app.press(/Individual grades/);

  for (const grade of ["7,5", "", "9"]) {
    fireEvent.changeText(screen.getByLabelText("Grade"), grade);
    fireEvent(screen.getByLabelText("Grade"), "submitEditing");
  }

  expect(await screen.findByText("2 of 3 graded")).toBeOnTheScreen();
  expect(screen.getByText("Present · 7.5")).toBeOnTheScreen();
});

test("a grade outside the scale is explained and blocks the next student", async () => {
  const app = await openRehearsal();
  await app.press("Complete");
  await app.press(/Individual grades/);

  fireEvent.changeText(screen.getByLabelText("Grade"), "11");

  expect(screen.getByText("Enter a grade from 0 to 10.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
});

test("tasks are shared as just typed", async () => {
  const app = await openRehearsal();

  fireEvent.changeText(await screen.findByLabelText("Tasks for next class"), "Bars 43–50");
  await app.press("Share tasks");

  expect(app.services.sharing.sharedTexts).toEqual([
    expect.stringMatching(/^Tasks for Piano Trio .*\nBars 43–50$/),
  ]);
});

test("notes typed just before leaving are kept", async () => {
  const app = await openRehearsal();

  fireEvent.changeText(await screen.findByLabelText("Content"), "Dumky, 2nd movement");
  await app.restart();

  expect(await screen.findByText("Dumky, 2nd movement")).toBeOnTheScreen();
});

test("cancelling a graded activity asks first, and then offers no grading", async () => {
  const app = await openRehearsal({ status: "completed", evalMethod: "grade", groupGrade: 8 });
  await app.press("More actions");
  await app.press("Cancel activity");
  await screen.findByText("Cancel a graded activity?");

  await app.press("Cancel activity");

  await screen.findByText("Reinstate");
  expect(screen.queryByLabelText("Group grade")).toBeNull();
});

test("the recording opens from the activity", async () => {
  const app = await openRehearsal({ recordingUrl: "https://example.org/trio" });

  await app.press(/Open recording/, "link");

  expect(app.services.device.openedUrls).toEqual(["https://example.org/trio"]);
});

test("typing over a note that synced meanwhile lists only that note in Replaced edits", async () => {
  const id = createId();
  const notebook = (await openRehearsal({ id })).getNotebook();
  const field = await screen.findByLabelText("Content");
  async function typeAndWaitForSave(text: string) {
    fireEvent.changeText(field, text);
    const readActivity = () => notebook.read((reader) => loadRecord(reader, "activity", id));
    await waitFor(async () => expect((await readActivity()).content).toBe(text.trim()));
  }
  fireEvent(field, "focus");
  await typeAndWaitForSave("Scales ");
  await typeAndWaitForSave("Scales and ");

  await act(() => applyTestChanges(notebook, updateRecord("activity", id, { content: "Haydn" })));
  await typeAndWaitForSave("Scales and arpeggios");

  expect(await notebook.read(selectReplacedEdits)).toMatchObject([
    { lostValue: { values: { content: "Haydn" } } },
  ]);
});
