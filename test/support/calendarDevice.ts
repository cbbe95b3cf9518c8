import { toDateTimeString } from "../../src/models/dates";
import type { RecordChange } from "../../src/models/recordChange";
import { SystemCalendarService } from "../../src/services/calendar/SystemCalendarService";
import { FakeCalendarAccount, FakeCalendarSync } from "../fakes/FakeCalendarSync";
import { SHORT_COURSE } from "./calendarRecords";
import { applyTestChanges, createTestNotebook, type TestRecords } from "./createTestNotebook";
import { buildTestActivity, buildTestSlot, buildTestStudent } from "./recordBuilders";

export const slot = buildTestSlot({ room: "Room 12" });
export const student = buildTestStudent({
  classSlots: [slot],
  notes: "Dyslexia",
  phone: "600123456",
});
export const recital = buildTestActivity({
  studentId: student.id,
  type: "recital",
  title: "Winter recital",
  start: "2027-01-20T19:00",
  content: "Memory lapses",
});
export const pastClass = buildTestActivity({
  studentId: student.id,
  start: "2026-12-14T10:00",
  status: "completed",
  groupGrade: 9.5,
});
export const RECORDS: TestRecords = {
  course: [SHORT_COURSE],
  student: [student],
  activity: [recital, pastClass],
};
export const ALL_STARTS = [
  "2026-12-14T10:00",
  "2027-01-11T17:00",
  "2027-01-18T17:00",
  "2027-01-20T19:00",
  "2027-01-25T17:00",
];

/** The `syncNotebook` of a device without an account. */
export const confirmSync = () => Promise.resolve(true);

export async function createDevice(records = RECORDS, account = new FakeCalendarAccount()) {
  const notebook = await createTestNotebook(records);
  const calendarSync = new FakeCalendarSync(account);
  const service = new SystemCalendarService(notebook, calendarSync, confirmSync);
  return {
    notebook,
    account,
    calendarSync,
    service,
    listStarts: () =>
      account.listEvents().map((event) => toDateTimeString(new Date(event.startTime))),
    async turnOn() {
      await service.turnOn();
      await service.syncNow();
    },
    async edit(...changes: RecordChange[]) {
      await applyTestChanges(notebook, ...changes);
      await service.syncChanges();
    },
  };
}

export async function createSyncedDevice(records = RECORDS, account?: FakeCalendarAccount) {
  const device = await createDevice(records, account);
  await device.turnOn();
  return device;
}
