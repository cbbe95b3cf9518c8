import { millisecondsInWeek } from "date-fns/constants";

import {
  ALL_STARTS,
  confirmSync,
  createSyncedDevice,
  recital,
  RECORDS,
  student,
} from "../../../test/support/calendarDevice";
import { buildHarmonyRecord } from "../../../test/support/calendarRecords";
import { TEST_NOW } from "../../../test/support/clock";
import { applyTestChanges } from "../../../test/support/createTestNotebook";
import {
  buildTestActivity,
  buildTestSlot,
  buildTestStudent,
} from "../../../test/support/recordBuilders";
import { updateCalendarState } from "../../database/calendarEvents";
import { addEventOwners } from "../../database/migrations/006-event-owners";
import { toInstant } from "../../models/dates";
import { createRecord, deleteRecord, updateRecord } from "../../models/recordChange";
import { i18n } from "../../translations/i18n";
import { SystemCalendarService } from "./SystemCalendarService";

type Device = Awaited<ReturnType<typeof createSyncedDevice>>;

const cancellation = updateRecord("activity", recital.id, { status: "cancelled" });
const reinstatement = updateRecord("activity", recital.id, { status: "planned" });

async function launchApp({ notebook, calendarSync }: Device, syncNotebook = confirmSync) {
  const service = new SystemCalendarService(notebook, calendarSync, syncNotebook);
  service.handleForeground();
  await service.syncChanges();
  return service;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(TEST_NOW) }));
afterEach(async () => {
  jest.useRealTimers();
  await i18n.changeLanguage("en");
});

describe("on opening the app", () => {
  test("an unchanged notebook lists only the coming week", async () => {
    const device = await createSyncedDevice();
    const listEvents = jest.spyOn(device.calendarSync, "listEvents");
    await launchApp(device);
    expect(listEvents.mock.calls.map(([, range]) => range)).toEqual([
      { startTime: Date.now(), endTime: toInstant("2027-01-18T16:52").getTime() },
    ]);
  });

  test("an edit made just before the app closed is written", async () => {
    const device = await createSyncedDevice();
    await applyTestChanges(device.notebook, updateRecord("activity", recital.id, { room: "Hall" }));
    await launchApp(device);
    expect(device.account.listEvents()[3]?.location).toBe("Hall");
  });

  test("a deleted event of the coming week comes back", async () => {
    const device = await createSyncedDevice();
    device.account.events.delete(device.account.listEvents()[1]!.id);
    await launchApp(device);
    expect(device.listStarts()).toEqual(ALL_STARTS);
  });

  test("a duplicate in the coming week is removed", async () => {
    const device = await createSyncedDevice();
    const event = device.account.listEvents()[1]!;
    device.account.storeEvent(event.calendarId, event);
    await launchApp(device);
    expect(device.listStarts()).toEqual(ALL_STARTS);
  });

  test("any deleted event comes back a week after the last full comparison", async () => {
    const device = await createSyncedDevice();
    device.account.events.delete(device.account.listEvents()[0]!.id);
    jest.setSystemTime(toInstant("2027-01-18T17:00"));
    await launchApp(device);
    expect(device.listStarts()).toEqual(ALL_STARTS);
  });

  test("a new language rewrites the titles", async () => {
    const device = await createSyncedDevice();
    await i18n.changeLanguage("es");
    await launchApp(device);
    expect(device.account.listEvents()[4]?.title).toBe("Clase · Lucía Ferrer");
  });
});

describe("a week after the last full comparison", () => {
  const advanceOneWeek = () => jest.setSystemTime(toInstant("2027-01-18T17:00"));

  test("an unchanged calendar is compared without reading an activity", async () => {
    const device = await createSyncedDevice();
    advanceOneWeek();
    const read = jest.spyOn(device.notebook, "read");
    await launchApp(device);
    const results = await Promise.all(read.mock.results.map(({ value }): unknown => value));
    expect(JSON.stringify(results)).not.toContain(recital.content);
  });

  test("the launch after the comparison lists only the coming week", async () => {
    const device = await createSyncedDevice();
    advanceOneWeek();
    await launchApp(device);
    const listEvents = jest.spyOn(device.calendarSync, "listEvents");
    await launchApp(device);
    expect(listEvents.mock.calls.map(([, range]) => range.startTime)).toEqual([Date.now()]);
  });

  test("a duplicate of a past event is removed", async () => {
    const device = await createSyncedDevice();
    const event = device.account.listEvents()[0]!;
    device.account.storeEvent(event.calendarId, event);
    advanceOneWeek();
    await launchApp(device);
    expect(device.listStarts()).toEqual(ALL_STARTS);
  });

  test("a cancelled activity's event that another device restored is removed", async () => {
    const device = await createSyncedDevice();
    const event = device.account.listEvents()[3]!;
    await device.edit(cancellation);
    device.account.storeEvent(event.calendarId, event);
    advanceOneWeek();
    await launchApp(device);
    expect(device.listStarts()).not.toContain(recital.start);
  });
});

describe("a new activity", () => {
  const exam = buildTestActivity({ studentId: student.id, start: "2027-01-26T10:00" });
  const moveExam = (start: string) => updateRecord("activity", exam.id, { start });

  test("lists only the week before and after it", async () => {
    const device = await createSyncedDevice();
    const listEvents = jest.spyOn(device.calendarSync, "listEvents");
    await device.edit(createRecord("activity", exam));
    const { endTime } = device.account.listEvents().at(-1)!;
    expect(listEvents.mock.calls.map(([, range]) => range)).toEqual([
      { startTime: endTime - millisecondsInWeek, endTime: endTime + millisecondsInWeek },
    ]);
  });

  test("reuses another device's event that is a few days away, in another year", async () => {
    const phone = await createSyncedDevice();
    const tablet = await createSyncedDevice(RECORDS, phone.account);
    await phone.edit(createRecord("activity", exam), moveExam("2026-12-30T10:00"));
    await tablet.edit(createRecord("activity", exam), moveExam("2027-01-04T10:00"));
    expect(phone.listStarts()).toEqual([...ALL_STARTS, "2027-01-04T10:00"].sort());
  });
});

describe("editing one student's records", () => {
  const classmate = buildTestStudent({ firstName: "Marco", classSlots: [buildTestSlot()] });
  const harmony = buildHarmonyRecord(student, "2027-01-22");
  const records = { ...RECORDS, student: [student, classmate], subjectRecord: [harmony] };

  test("reads no other student's classes", async () => {
    const device = await createSyncedDevice(records);
    const read = jest.spyOn(device.notebook, "read");
    await device.edit(updateRecord("student", student.id, { notes: "New bow" }));
    const results = await Promise.all(read.mock.results.map(({ value }): unknown => value));
    expect(JSON.stringify(results)).not.toContain(classmate.id);
  });

  test.each([
    ["deleting a subject", deleteRecord("subjectRecord", harmony.id), 8],
    ["removing an assessment", updateRecord("subjectRecord", harmony.id, { assessments: [] }), 8],
    ["a withdrawal", updateRecord("student", student.id, { withdrawnAt: "2027-01-15" }), 5],
    ["deleting a student", deleteRecord("student", classmate.id), 6],
  ])("%s removes the events that it no longer yields", async (_name, change, eventCount) => {
    const device = await createSyncedDevice(records);
    await device.edit(change);
    expect(device.account.events.size).toBe(eventCount);
  });
});

describe("a device that is behind", () => {
  const failSync = () => Promise.resolve(false);

  async function createCalendarPair() {
    const phone = await createSyncedDevice();
    return { phone, tablet: await createSyncedDevice(RECORDS, phone.account) };
  }

  test("does not restore a removed event while it cannot sync", async () => {
    const { phone, tablet } = await createCalendarPair();
    await phone.edit(cancellation);
    await (await launchApp(tablet, failSync)).syncNow();
    expect(phone.listStarts()).not.toContain(recital.start);
  });

  test("syncs instead of restoring a removed event", async () => {
    const { phone, tablet } = await createCalendarPair();
    await phone.edit(cancellation);
    const pullCancellation = () => applyTestChanges(tablet.notebook, cancellation).then(() => true);
    await (await launchApp(tablet, pullCancellation)).syncNow();
    expect(tablet.calendarSync.writeCount).toBe(0);
  });

  test("does not remove the event of a reinstated activity while it cannot sync", async () => {
    const { phone, tablet } = await createCalendarPair();
    await tablet.edit(cancellation);
    await phone.edit(cancellation);
    await phone.edit(reinstatement);
    await (await launchApp(tablet, failSync)).syncNow();
    expect(phone.listStarts()).toEqual(ALL_STARTS);
  });

  test("removes an event that it restored once the removal is uploaded", async () => {
    const { phone, tablet } = await createCalendarPair();
    await phone.edit(cancellation);
    await (await launchApp(tablet)).syncNow();
    await tablet.edit(cancellation);
    expect(phone.listStarts()).not.toContain(recital.start);
  });

  describe("on the first pass after migration 006", () => {
    const roomChange = updateRecord("activity", recital.id, { room: "Hall" });

    function repeatMigration({ notebook }: Device) {
      return notebook.write(async (transaction) => {
        await transaction.execute("ALTER TABLE calendar_events DROP COLUMN owner_id");
        await transaction.execute(addEventOwners);
        await updateCalendarState(transaction, { checkpoint: null });
      });
    }

    test("keeps another device's edit while it cannot sync", async () => {
      const { phone, tablet } = await createCalendarPair();
      await phone.edit(roomChange);
      await repeatMigration(tablet);
      await launchApp(tablet, failSync);
      expect(phone.account.listEvents()[3]?.location).toBe("Hall");
    });

    test("syncs instead of overwriting another device's edit", async () => {
      const { phone, tablet } = await createCalendarPair();
      await phone.edit(roomChange);
      await repeatMigration(tablet);
      await launchApp(tablet, () => applyTestChanges(tablet.notebook, roomChange).then(() => true));
      expect(tablet.calendarSync.writeCount).toBe(0);
    });

    test("writes its own edit once it has synced", async () => {
      const device = await createSyncedDevice();
      await applyTestChanges(device.notebook, roomChange);
      await repeatMigration(device);
      await launchApp(device);
      expect(device.account.listEvents()[3]?.location).toBe("Hall");
    });
  });

  test("refills a deleted calendar while it cannot sync", async () => {
    const device = await createSyncedDevice();
    device.account.deleteCalendar(device.account.listEvents()[0]!.calendarId);
    await launchApp(device, failSync);
    expect(device.listStarts()).toEqual(ALL_STARTS);
  });

  test("says that a missing event waits for the next sync", async () => {
    const device = await createSyncedDevice();
    device.account.events.delete(device.account.listEvents()[4]!.id);
    const service = await launchApp(device, failSync);
    await service.syncNow();
    expect(service.status.getValue().phase).toBe("waitingForSync");
  });

  test("restores an event that the user deleted once it can sync", async () => {
    const device = await createSyncedDevice();
    device.account.events.delete(device.account.listEvents()[4]!.id);
    await (await launchApp(device, failSync)).syncNow();
    await launchApp(device);
    expect(device.listStarts()).toEqual(ALL_STARTS);
  });
});
