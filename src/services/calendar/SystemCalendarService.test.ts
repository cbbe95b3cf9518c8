import { FakeCalendarSync } from "../../../test/fakes/FakeCalendarSync";
import {
  ALL_STARTS,
  confirmSync,
  createDevice,
  createSyncedDevice,
  pastClass,
  recital,
  RECORDS,
  slot,
  student,
} from "../../../test/support/calendarDevice";
import { buildHarmonyRecord, SHORT_COURSE } from "../../../test/support/calendarRecords";
import { TEST_NOW } from "../../../test/support/clock";
import { applyTestChanges } from "../../../test/support/createTestNotebook";
import { buildTestActivity, buildTestSlot, COURSE } from "../../../test/support/recordBuilders";
import { selectDeviceSettings } from "../../database/settings";
import { toInstant } from "../../models/dates";
import { createId } from "../../models/ids";
import { getOccurrenceId } from "../../models/occurrences";
import { createRecord, deleteRecord, updateRecord } from "../../models/recordChange";
import { getYearRange } from "./observeEvents";
import { SystemCalendarService } from "./SystemCalendarService";

beforeEach(() => jest.useFakeTimers({ now: new Date(TEST_NOW) }));
afterEach(() => jest.useRealTimers());

describe("turning it on", () => {
  test("writes stored activities and upcoming classes to a new Ledgerline calendar", async () => {
    const device = await createSyncedDevice();
    expect(device.listStarts()).toEqual(ALL_STARTS);
    expect(device.service.status.getValue()).toMatchObject({
      phase: "upToDate",
      calendar: { title: "Ledgerline" },
      eventCount: 5,
      updatedAt: "2027-01-11T16:52",
    });
  });

  test("writes the nearest events first", async () => {
    const { account } = await createSyncedDevice();
    const days = [...account.events.values()].map((event) => new Date(event.startTime).getDate());
    expect(days).toEqual([11, 18, 20, 25, 14]);
  });

  test("an event shows type, name and room, and nothing private", async () => {
    const subjectRecord = [buildHarmonyRecord(student, "2027-01-22")];
    const events = (await createSyncedDevice({ ...RECORDS, subjectRecord })).account.listEvents();
    expect(events[1]).toMatchObject({ title: "Class · Lucía Ferrer", location: "Room 12" });
    expect(events[3]?.title).toBe("Recital · Winter recital · Lucía Ferrer");
    expect(JSON.stringify(events)).not.toMatch(/Dyslexia|600123456|Memory|Needs to|9\.5|4\.5/);
  });

  test("an assessment is an all-day event", async () => {
    const subjectRecord = [buildHarmonyRecord(student, "2027-01-22")];
    const { account } = await createSyncedDevice({ ...RECORDS, subjectRecord });
    expect(account.listEvents()[4]).toMatchObject({
      title: "Assessment · Harmony · Lucía Ferrer",
      isAllDay: true,
      startTime: toInstant("2027-01-22").getTime(),
    });
  });

  test("Mondays at 17:00 in Madrid are at 15:00 and 16:00 UTC around the clock change", async () => {
    jest.setSystemTime(toInstant("2026-10-19T09:00"));
    const { account } = await createSyncedDevice({ student: [student] });
    const starts = account.listEvents().map((event) => new Date(event.startTime).toISOString());
    expect(starts.slice(0, 2)).toEqual(["2026-10-19T15:00:00.000Z", "2026-10-26T16:00:00.000Z"]);
  });

  test("an interrupted first sync resumes without writing an event twice", async () => {
    const classSlots = [1, 2, 3].map((weekday) => buildTestSlot({ weekday }));
    const device = await createDevice({ student: [{ ...student, classSlots }] });
    const stop = device.service.start();
    device.service.status.subscribe(() => device.calendarSync.writeCount > 0 && stop());
    await device.turnOn();
    expect(device.account.events.size).toBe(50);

    await new SystemCalendarService(device.notebook, device.calendarSync, confirmSync).syncNow();

    expect([device.account.events.size, device.calendarSync.writeCount]).toEqual([75, 75]);
  });

  test("where no calendar can be created, events go to the one the teacher chooses", async () => {
    const device = await createDevice();
    const { personalCalendar } = device.account;
    device.calendarSync.acceptsNewCalendars = false;
    await device.turnOn();
    expect(device.service.status.getValue()).toEqual({
      phase: "needsCalendar",
      calendars: [personalCalendar],
    });

    await device.service.chooseCalendar(personalCalendar);
    await device.service.syncNow();

    expect(
      await device.calendarSync.listEvents(personalCalendar.id, getYearRange(2027)),
    ).toHaveLength(4);
  });
});

describe("following the notebook", () => {
  test("nothing is written when nothing changed", async () => {
    const { service, calendarSync } = await createSyncedDevice();
    await service.syncNow();
    expect(calendarSync.writeCount).toBe(5);
  });

  test("editing one activity makes one write, without listing the calendar", async () => {
    const device = await createSyncedDevice();
    const stop = device.service.start();
    await device.service.syncNow();
    const listEvents = jest.spyOn(device.calendarSync, "listEvents");

    await applyTestChanges(device.notebook, updateRecord("activity", recital.id, { room: "Hall" }));
    await jest.advanceTimersByTimeAsync(1000);
    stop();

    expect(device.account.listEvents()[3]?.location).toBe("Hall");
    expect(device.calendarSync.writeCount).toBe(6);
    expect(listEvents).not.toHaveBeenCalled();
  });

  test("a new name updates every event of the student", async () => {
    const device = await createSyncedDevice();
    await device.edit(updateRecord("student", student.id, { lastName: "Soler" }));
    expect(device.account.listEvents().filter(({ title }) => title.endsWith("Soler"))).toHaveLength(
      5,
    );
  });

  test("an occurrence that becomes a stored activity keeps its event", async () => {
    const device = await createSyncedDevice();
    const eventId = device.account.listEvents()[2]!.id;
    const id = getOccurrenceId(slot.id, "2027-W03");

    await device.edit(
      createRecord(
        "activity",
        buildTestActivity({ id, studentId: student.id, start: "2027-01-19T12:00" }),
      ),
    );

    expect(device.account.listEvents()[2]).toMatchObject({
      id: eventId,
      startTime: toInstant("2027-01-19T12:00").getTime(),
    });
  });

  test("deleting an occurrence removes its event", async () => {
    const device = await createSyncedDevice();
    const id = getOccurrenceId(slot.id, "2027-W03");
    await device.edit(
      createRecord("activity", buildTestActivity({ id, studentId: student.id })),
      deleteRecord("activity", id),
    );
    expect(device.listStarts()).toEqual(ALL_STARTS.filter((start) => start !== "2027-01-18T17:00"));
  });

  test("a new activity adds one event and leaves the others", async () => {
    const device = await createSyncedDevice();
    await device.edit(
      createRecord(
        "activity",
        buildTestActivity({ studentId: student.id, start: "2027-01-30T09:00" }),
      ),
    );
    expect([device.listStarts(), device.calendarSync.writeCount]).toEqual([
      [...ALL_STARTS, "2027-01-30T09:00"],
      6,
    ]);
  });

  const holiday = { id: createId(), name: "Break", startDate: "2027-01-18", endDate: "2027-01-18" };

  test.each([
    ["deleting an activity", deleteRecord("activity", recital.id), [0, 1, 2, 4]],
    ["deleting a past activity", deleteRecord("activity", pastClass.id), [1, 2, 3, 4]],
    ["cancelling", updateRecord("activity", recital.id, { status: "cancelled" }), [0, 1, 2, 4]],
    ["a holiday", updateRecord("course", COURSE.id, { holidays: [holiday] }), [0, 1, 3, 4]],
    ["a withdrawal", updateRecord("student", student.id, { withdrawnAt: "2027-01-15" }), [0, 1]],
    ["deleting a slot", updateRecord("student", student.id, { classSlots: [] }), [0, 3]],
    ["archiving the course", updateRecord("course", COURSE.id, { archived: true }), [0]],
  ])("%s removes exactly the affected events", async (_name, change, keptIndexes) => {
    const device = await createSyncedDevice();
    await device.edit(change);
    expect(device.listStarts()).toEqual(keptIndexes.map((index) => ALL_STARTS[index]));
  });

  test("a class stays in the calendar once it is over", async () => {
    const device = await createSyncedDevice();
    jest.setSystemTime(toInstant("2027-01-26T09:00"));
    await device.service.syncNow();
    expect(device.listStarts()).toEqual(ALL_STARTS);
  });
});

describe("recovery", () => {
  test("an event that the user deleted comes back", async () => {
    const device = await createSyncedDevice();
    device.account.events.delete(device.account.listEvents()[2]!.id);
    await device.service.syncNow();
    expect(device.listStarts()).toEqual(ALL_STARTS);
  });

  test("a calendar that the user deleted comes back", async () => {
    const device = await createSyncedDevice();
    device.account.deleteCalendar(device.account.listEvents()[0]!.calendarId);
    await device.service.syncChanges();
    expect(device.listStarts()).toEqual(ALL_STARTS);
  });

  test("a reinstalled app adopts its events without a write", async () => {
    const { account } = await createSyncedDevice();
    const reinstalled = await createSyncedDevice(RECORDS, account);
    expect([reinstalled.listStarts(), reinstalled.calendarSync.writeCount]).toEqual([
      ALL_STARTS,
      0,
    ]);
  });

  test("a reinstalled app removes the classes of a slot that has ended since", async () => {
    const { account } = await createSyncedDevice();
    const classSlots = [{ ...slot, validUntil: "2027-01-11" }];
    const reinstalled = await createSyncedDevice(
      { ...RECORDS, student: [{ ...student, classSlots }] },
      account,
    );
    expect(reinstalled.listStarts()).toEqual([ALL_STARTS[0], ALL_STARTS[1], ALL_STARTS[3]]);
  });

  test("an unrelated event that took over an event's id is left alone", async () => {
    const device = await createSyncedDevice();
    const dentist = { ...device.account.listEvents()[3]!, title: "Dentist", notes: "" };
    device.account.events.set(dentist.id, dentist);
    await device.edit(deleteRecord("activity", recital.id));
    expect(device.account.events.get(dentist.id)).toEqual(dentist);
  });

  test("a hidden calendar gets updates but no new events", async () => {
    const device = await createSyncedDevice();
    device.account.calendars.get(device.account.listEvents()[0]!.calendarId)!.isVisible = false;
    await device.edit(
      updateRecord("activity", recital.id, { room: "Hall" }),
      createRecord("activity", buildTestActivity({ studentId: student.id })),
    );
    expect(device.listStarts()).toEqual(ALL_STARTS);
    expect(device.account.listEvents()[3]?.location).toBe("Hall");
    expect(device.service.status.getValue().phase).toBe("hidden");
  });

  test("a failure shows in the status and is retried", async () => {
    const device = await createDevice();
    device.calendarSync.isFailing = true;
    await device.turnOn();
    expect(device.service.status.getValue().phase).toBe("failed");

    device.calendarSync.isFailing = false;
    await jest.advanceTimersByTimeAsync(15_000);

    expect(device.listStarts()).toEqual(ALL_STARTS);
  });

  test("one event that fails does not stop the others", async () => {
    const device = await createDevice();
    jest.spyOn(device.calendarSync, "upsert").mockRejectedValueOnce(new Error("Not saved"));
    await device.turnOn();
    expect(device.account.events.size).toBe(4);
  });

  test("a revoked permission turns the setting off", async () => {
    const { calendarSync, service, notebook } = await createSyncedDevice();
    calendarSync.permissionState = "denied";
    await service.syncNow();
    expect(service.status.getValue()).toEqual({ phase: "denied", wasRevoked: true });
    expect((await notebook.read(selectDeviceSettings)).calendarSync).toBe(false);
  });
});

describe("two devices on one calendar", () => {
  test("a device does not undo an edit that it has not received", async () => {
    const phone = await createSyncedDevice();
    const tablet = await createSyncedDevice(RECORDS, phone.account);
    await phone.edit(updateRecord("activity", recital.id, { room: "Hall" }));
    await tablet.service.syncNow();
    expect(phone.account.listEvents()[3]?.location).toBe("Hall");
  });

  test("a device keeps an event whose marker it does not know", async () => {
    const phone = await createSyncedDevice();
    const tablet = await createSyncedDevice({ course: [SHORT_COURSE] }, phone.account);
    await tablet.service.turnOff({ shouldRemoveEvents: true });
    await tablet.service.syncNow();
    expect(phone.listStarts()).toEqual(ALL_STARTS);
  });

  test("the earliest created of two duplicates is kept", async () => {
    const { account, service } = await createSyncedDevice();
    const event = account.listEvents()[3]!;
    const notes = event.notes.replace(/\/\d+$/, "/1");
    const earlierId = account.storeEvent(event.calendarId, { ...event, notes });
    await service.syncNow();
    expect(account.listEvents().filter(({ title }) => title === event.title)).toMatchObject([
      { id: earlierId },
    ]);
  });
});

describe("turning it off", () => {
  test("removes the app's events and keeps the user's own", async () => {
    const { account, service } = await createSyncedDevice();
    const event = account.listEvents()[1]!;
    account.storeEvent(event.calendarId, { ...event, title: "Dentist", notes: "" });
    await service.turnOff({ shouldRemoveEvents: true });
    await service.syncNow();
    expect(account.listEvents()).toMatchObject([{ title: "Dentist" }]);
  });

  test("can keep the events, which then stop following the notebook", async () => {
    const device = await createSyncedDevice();
    await device.service.turnOff({ shouldRemoveEvents: false });
    await device.edit(deleteRecord("activity", recital.id));
    expect(device.listStarts()).toEqual(ALL_STARTS);
  });

  test("a removal that failed is finished after a restart", async () => {
    const { account, service, notebook, calendarSync } = await createSyncedDevice();
    calendarSync.isFailing = true;
    await service.turnOff({ shouldRemoveEvents: true });
    await service.syncNow();
    await new SystemCalendarService(notebook, new FakeCalendarSync(account), confirmSync).syncNow();
    expect(account.events.size).toBe(0);
  });
});
