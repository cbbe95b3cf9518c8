import { sortBy } from "es-toolkit";

import { FakeNotifier } from "../../../dev/standIns/FakeNotifier";
import { buildHarmonyRecord, SHORT_COURSE } from "../../../test/support/calendarRecords";
import { TEST_NOW } from "../../../test/support/clock";
import {
  applyTestChanges,
  createTestNotebook,
  type TestRecords,
} from "../../../test/support/createTestNotebook";
import {
  buildTestActivity,
  buildTestSlot,
  buildTestStudent,
  COURSE,
} from "../../../test/support/recordBuilders";
import { updateDeviceSettings } from "../../database/settings";
import { toDateTimeString, toInstant } from "../../models/dates";
import type { DeviceSettings } from "../../models/deviceSettings";
import { deleteRecord, updateRecord } from "../../models/recordChange";
import { ReminderService } from "./ReminderService";

const student = buildTestStudent();
const exam = buildTestActivity({
  studentId: student.id,
  type: "exam",
  title: "Scales",
  room: "Hall",
  start: "2027-01-12T10:00",
});
const RECORDS: TestRecords = { course: [SHORT_COURSE], student: [student], activity: [exam] };

async function startReminders(records = RECORDS, settings: Partial<DeviceSettings> = {}) {
  const notebook = await createTestNotebook(records);
  const notifier = new FakeNotifier();
  const service = new ReminderService(notebook, notifier, { regionCode: "GB" });
  const updateSettings = (fields: Partial<DeviceSettings>) =>
    notebook.write((transaction) => updateDeviceSettings(transaction, fields));
  await updateSettings(settings);
  service.start();
  await service.setEnabled(true);
  const listReminders = () =>
    sortBy(
      [...notifier.scheduled.values()].map(({ fireAt, title, body }) => ({
        time: toDateTimeString(fireAt),
        title,
        body,
      })),
      ["time"],
    );
  return { notebook, notifier, service, updateSettings, listReminders };
}

const waitForRefill = () => jest.advanceTimersByTimeAsync(1000);

beforeEach(() => jest.useFakeTimers({ now: new Date(TEST_NOW) }));
afterEach(() => jest.useRealTimers());

test("a reminder fires the lead time before its activity", async () => {
  const { listReminders } = await startReminders();
  expect(listReminders()).toEqual([
    {
      time: "2027-01-12T09:45",
      title: "Exam · Scales · Lucía Ferrer",
      body: "Today, 10:00 · Hall",
    },
  ]);
});

test("an assessment's reminder counts from 08:00", async () => {
  const subjectRecord = [buildHarmonyRecord(student, "2027-01-22")];
  const { listReminders } = await startReminders(
    { student: [student], subjectRecord },
    { notifyLeadMin: 1440 },
  );
  expect(listReminders()).toEqual([
    { time: "2027-01-21T08:00", title: "Assessment · Harmony · Lucía Ferrer", body: "Tomorrow" },
  ]);
});

test("the nearest 60 are scheduled, and refilled in the foreground", async () => {
  const classSlots = [2, 3, 4, 5, 6].map((weekday) => buildTestSlot({ weekday }));
  const { service, listReminders } = await startReminders({
    student: [{ ...student, classSlots }],
  });
  expect([listReminders().length, listReminders().at(-1)?.time]).toEqual([60, "2027-04-03T16:45"]);

  jest.setSystemTime(toInstant("2027-01-18T09:00"));
  service.handleForeground();
  await waitForRefill();

  expect([listReminders().length, listReminders().at(-1)?.time]).toEqual([60, "2027-04-10T16:45"]);
});

test("moving an activity moves its reminder", async () => {
  const { notebook, listReminders } = await startReminders();
  await applyTestChanges(
    notebook,
    updateRecord("activity", exam.id, { start: "2027-01-13T12:00" }),
  );
  await waitForRefill();
  expect(listReminders()).toMatchObject([{ time: "2027-01-13T11:45" }]);
});

test("an edit just before the app goes to the background is scheduled at once", async () => {
  const { notebook, service, listReminders } = await startReminders();
  await applyTestChanges(notebook, deleteRecord("activity", exam.id));
  service.handleBackground();
  await jest.advanceTimersByTimeAsync(0);
  expect(listReminders()).toEqual([]);
});

test.each([
  ["deleted", deleteRecord("activity", exam.id)],
  ["cancelled", updateRecord("activity", exam.id, { status: "cancelled" })],
  ["completed", updateRecord("activity", exam.id, { status: "completed" })],
  [
    "planned for a withdrawn student",
    updateRecord("student", student.id, { withdrawnAt: "2027-01-11" }),
  ],
  ["in an archived course", updateRecord("course", COURSE.id, { archived: true })],
])("an activity that is %s has no reminder", async (_name, change) => {
  const { notebook, listReminders } = await startReminders();
  await applyTestChanges(notebook, change);
  await waitForRefill();
  expect(listReminders()).toEqual([]);
});

test("a type that is switched off has no reminders", async () => {
  const { listReminders } = await startReminders(RECORDS, { reminderTypes: ["class"] });
  expect(listReminders()).toEqual([]);
});

test("hiding names rewrites the reminders that are already scheduled", async () => {
  const { updateSettings, listReminders } = await startReminders();
  await updateSettings({ isPasscodeSet: true });
  await waitForRefill();
  expect(listReminders()).toMatchObject([{ title: "Exam", body: "Today, 10:00" }]);
});

test("an unchanged reminder is not scheduled again", async () => {
  const { notifier, service } = await startReminders();
  await service.refill();
  expect(notifier.calls).toHaveLength(1);
});

test("a reminder that the system delivers late is not cancelled", async () => {
  const { service, listReminders } = await startReminders();
  jest.setSystemTime(toInstant("2027-01-12T09:46"));
  await service.refill();
  expect(listReminders()).toHaveLength(1);
});

test("turning reminders off cancels them", async () => {
  const { service, listReminders } = await startReminders();
  await service.setEnabled(false);
  expect(listReminders()).toEqual([]);
});

test("blocked reminders resume once the system allows them", async () => {
  const { notifier, service, listReminders } = await startReminders();
  notifier.permissionState = "denied";
  await service.refill();
  expect([service.status.getValue().isBlocked, listReminders().length]).toEqual([true, 0]);

  notifier.permissionState = "granted";
  await service.refill();
  expect([service.status.getValue().isBlocked, listReminders().length]).toEqual([false, 1]);
});
