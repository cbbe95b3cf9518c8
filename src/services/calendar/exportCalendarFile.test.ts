import ICAL from "ical.js";

import { FakeFileStore } from "../../../test/fakes/FakeFileStore";
import { FakeSharing } from "../../../test/fakes/FakeSharing";
import { buildHarmonyRecord, SHORT_COURSE } from "../../../test/support/calendarRecords";
import { TEST_NOW } from "../../../test/support/clock";
import { createTestNotebook, type TestRecords } from "../../../test/support/createTestNotebook";
import {
  buildTestActivity,
  buildTestSlot,
  buildTestStudent,
} from "../../../test/support/recordBuilders";
import { exportCalendarFile } from "./exportCalendarFile";

const slot = buildTestSlot({ room: "Room 12" });
const student = buildTestStudent({ classSlots: [slot] });

async function exportTexts(records: TestRecords) {
  const notebook = await createTestNotebook({ course: [SHORT_COURSE], ...records });
  const sharing = new FakeSharing(new FakeFileStore());
  await exportCalendarFile(notebook, { sharing }, SHORT_COURSE);
  return sharing.sharedFiles.map(({ bytes }) => new TextDecoder().decode(bytes));
}

/** Returns the events of the exported file as ical.js parses them. */
async function exportEvents(records: TestRecords) {
  return (await exportTexts(records)).flatMap((text) =>
    ICAL.Component.fromString(text)
      .getAllSubcomponents("vevent")
      .map((component) => new ICAL.Event(component)),
  );
}

beforeEach(() => jest.useFakeTimers({ now: new Date(TEST_NOW) }));
afterEach(() => jest.useRealTimers());

test("each class has its title, room and instant", async () => {
  const events = await exportEvents({ student: [student] });
  expect(
    events.map((event) => [
      event.summary,
      event.location,
      String(event.startDate),
      String(event.endDate),
    ]),
  ).toEqual(
    ["11", "18", "25"].map((day) => [
      "Class · Lucía Ferrer",
      "Room 12",
      `2027-01-${day}T16:00:00Z`,
      `2027-01-${day}T17:00:00Z`,
    ]),
  );
});

test("an assessment lasts the whole of its day", async () => {
  const [event] = await exportEvents({
    student: [student],
    subjectRecord: [buildHarmonyRecord(student, "2027-01-22")],
  });
  expect([String(event?.startDate), String(event?.endDate)]).toEqual(["2027-01-22", "2027-01-23"]);
});

test("a moved class keeps its id and gets a higher sequence number", async () => {
  const [before] = await exportEvents({ student: [student] });
  jest.advanceTimersByTime(60_000);
  const [after] = await exportEvents({
    student: [{ ...student, classSlots: [{ ...slot, weekday: 2 }] }],
  });
  expect(after?.uid).toBe(before?.uid);
  expect(after?.sequence).toBeGreaterThan(before!.sequence);
});

test("separators and line breaks in a title or room stay text", async () => {
  const text = `Bach, Bartók; \\ "más"\nEND:VEVENT\nBEGIN:VEVENT ${"𝄞".repeat(40)}`;
  const activity = buildTestActivity({ studentId: student.id, title: text, room: text });
  const events = await exportEvents({
    student: [{ ...student, classSlots: [] }],
    activity: [activity],
  });
  expect(events.map((event) => [event.summary, event.location])).toEqual([
    [`Class · ${text} · Lucía Ferrer`, text],
  ]);
});

test("no line is longer than 75 bytes", async () => {
  const fields = { studentId: student.id, title: "a".repeat(100), room: "é".repeat(40) };
  const [text = ""] = await exportTexts({
    student: [student],
    activity: [buildTestActivity(fields)],
  });
  expect(
    Math.max(...text.split("\r\n").map((line) => Buffer.byteLength(line))),
  ).toBeLessThanOrEqual(75);
});
