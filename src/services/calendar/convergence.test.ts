import fc from "fast-check";

import { FakeCalendarAccount, FakeCalendarSync } from "../../../test/fakes/FakeCalendarSync";
import { confirmSync } from "../../../test/support/calendarDevice";
import { SHORT_COURSE } from "../../../test/support/calendarRecords";
import { TEST_NOW } from "../../../test/support/clock";
import { applyTestChanges, createTestNotebook } from "../../../test/support/createTestNotebook";
import {
  buildTestActivity,
  buildTestSlot,
  buildTestStudent,
} from "../../../test/support/recordBuilders";
import { selectActiveCourse } from "../../database/courses";
import type { Notebook } from "../../database/Notebook";
import type { EventDraft } from "../../interfaces/CalendarSync";
import { createId } from "../../models/ids";
import { getOccurrenceId } from "../../models/occurrences";
import {
  createRecord,
  deleteRecord,
  type RecordChange,
  updateRecord,
} from "../../models/recordChange";
import { readExpectedEvents } from "./expectedEvents";
import { getFingerprint } from "./planEventChanges";
import { SystemCalendarService } from "./SystemCalendarService";

const SEED = 20270111;
const RUN_COUNT = 100;

const slot = buildTestSlot();
const student = buildTestStudent({ classSlots: [slot] });
const ACTIVITY_IDS = [createId(), createId(), getOccurrenceId(slot.id, "2027-W03")];
const USER_EVENT: EventDraft = {
  title: "Dentist",
  location: "",
  notes: "",
  startTime: Date.parse("2027-01-20T10:00Z"),
  endTime: Date.parse("2027-01-20T11:00Z"),
  isAllDay: false,
};

/** "crash" performs the write, and then no link is stored until the device restarts. */
type Fault = "reject" | "rejectAfterWrite" | "crash" | null;

class FaultyCalendarSync extends FakeCalendarSync {
  faults: Fault[] = [];
  onCrash = () => {};

  override upsert(calendarId: string, eventId: string | null, draft: EventDraft) {
    return this.injectFault(() => super.upsert(calendarId, eventId, draft));
  }

  override remove(calendarId: string, eventId: string) {
    return this.injectFault(() => super.remove(calendarId, eventId));
  }

  private async injectFault<Result>(write: () => Promise<Result>): Promise<Result> {
    const fault = this.faults.shift();
    if (fault === "reject") throw new Error("Injected fault before the write");
    const result = await write();
    if (fault === "rejectAfterWrite") throw new Error("Injected fault after the write");
    if (fault === "crash") this.onCrash();
    return result;
  }
}

class Device {
  private service: SystemCalendarService;
  private receivedCount = 0;

  constructor(
    readonly notebook: Notebook,
    readonly calendarSync: FaultyCalendarSync,
  ) {
    this.service = new SystemCalendarService(notebook, calendarSync, confirmSync);
  }

  static async install(account: FakeCalendarAccount, changeLog: RecordChange[]): Promise<Device> {
    const notebook = await createTestNotebook({ course: [SHORT_COURSE], student: [student] });
    const device = new Device(notebook, new FaultyCalendarSync(account));
    await device.receiveChanges(changeLog);
    await device.service.turnOn();
    await device.runPass(true);
    return device;
  }

  async receiveChanges(changeLog: RecordChange[]): Promise<void> {
    await applyTestChanges(this.notebook, ...changeLog.slice(this.receivedCount));
    this.receivedCount = changeLog.length;
  }

  async runPass(isFull: boolean, faults: Fault[] = []): Promise<void> {
    const writeSpy = jest.spyOn(this.notebook, "write");
    this.calendarSync.faults = [...faults];
    this.calendarSync.onCrash = () => {
      writeSpy.mockRejectedValue(new Error("Injected crash"));
      this.restart();
    };
    await (isFull ? this.service.syncNow() : this.service.syncChanges());
    writeSpy.mockRestore();
  }

  restart(): void {
    this.service = new SystemCalendarService(this.notebook, this.calendarSync, confirmSync);
  }
}

const dayArbitrary = fc.integer({ min: 12, max: 28 }).map((day) => `2027-01-${day}`);
const activityIdArbitrary = fc.constantFrom(...ACTIVITY_IDS);

const editArbitrary = fc.oneof(
  fc
    .tuple(activityIdArbitrary, dayArbitrary, fc.constantFrom("planned", "planned", "cancelled"))
    .map(([id, date, status]) => [
      createRecord("activity", buildTestActivity({ id, studentId: student.id })),
      updateRecord("activity", id, { start: `${date}T18:00`, status }),
    ]),
  activityIdArbitrary.map((id) => [deleteRecord("activity", id)]),
  fc
    .constantFrom("Ferrer", "Soler")
    .map((lastName) => [updateRecord("student", student.id, { lastName })]),
  fc
    .option(dayArbitrary)
    .map((withdrawnAt) => [updateRecord("student", student.id, { withdrawnAt })]),
  fc
    .array(
      fc.record({ weekday: fc.integer({ min: 1, max: 3 }), room: fc.constantFrom("A", "B") }),
      { maxLength: 1 },
    )
    .map((slots) => [
      updateRecord("student", student.id, {
        classSlots: slots.map((fields) => ({ ...slot, ...fields })),
      }),
    ]),
  dayArbitrary.map((startDate) => [
    updateRecord("course", SHORT_COURSE.id, {
      holidays: [{ id: slot.id, name: "Break", startDate, endDate: "2027-01-28" }],
    }),
  ]),
);

const faultsArbitrary = fc.array(
  fc.constantFrom<Fault>(null, "reject", "rejectAfterWrite", "crash"),
  { maxLength: 4 },
);

const stepArbitrary = fc.record({
  deviceIndex: fc.constantFrom(0, 1),
  edit: fc.option(editArbitrary, { freq: 3 }),
  isFullPass: fc.boolean(),
  faults: faultsArbitrary,
  incident: fc.constantFrom(
    null,
    null,
    "restart",
    "deleteEvent",
    "deleteCalendar",
    "reinstall",
    "concurrentPasses",
  ),
});

beforeEach(() => jest.useFakeTimers({ now: new Date(TEST_NOW) }));
afterEach(() => jest.useRealTimers());

test("two devices on one calendar end with exactly the expected events", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 5, maxLength: 25 }), async (steps) => {
      const account = new FakeCalendarAccount();
      const changeLog: RecordChange[] = [];
      const devices = [
        await Device.install(account, changeLog),
        await Device.install(account, changeLog),
      ];
      const listOwnEvents = () => account.listEvents().filter((event) => event.notes !== "");
      let userEventId = account.storeEvent(listOwnEvents()[0]!.calendarId, USER_EVENT);

      async function catchUp(device: Device) {
        await device.receiveChanges(changeLog);
        await device.runPass(true);
      }

      for (const { deviceIndex, edit, isFullPass, faults, incident } of steps) {
        const device = devices[deviceIndex]!;
        jest.setSystemTime(Date.now() + 1);
        // The other device keeps its older notebook until it edits.
        if (edit) {
          changeLog.push(...edit);
          await device.receiveChanges(changeLog);
        }
        if (incident === "restart") device.restart();
        if (incident === "deleteEvent") account.events.delete(listOwnEvents().at(-1)?.id ?? "");
        if (incident === "deleteCalendar") {
          account.deleteCalendar(account.events.get(userEventId)!.calendarId);
          await device.runPass(true, faults);
          userEventId = account.storeEvent([...account.calendars.keys()].at(-1)!, USER_EVENT);
        }
        if (incident === "concurrentPasses")
          await Promise.all(devices.map((each) => each.runPass(true)));
        await device.runPass(isFullPass, faults);
        if (incident === "reinstall") {
          // Otherwise no device would know the markers of a slot that was deleted meanwhile.
          await catchUp(device);
          devices[deviceIndex] = await Device.install(account, changeLog);
        }
      }

      for (const device of devices) await catchUp(device);
      const { notebook } = devices[0]!;
      const expectedEvents = await readExpectedEvents(
        notebook,
        (await notebook.read(selectActiveCourse))!,
      );
      expect(listOwnEvents().map(getFingerprint).sort()).toEqual(
        expectedEvents.map(getFingerprint).sort(),
      );
      expect(account.events.get(userEventId)).toMatchObject(USER_EVENT);

      const listWriteCounts = () => devices.map((device) => device.calendarSync.writeCount);
      const writeCounts = listWriteCounts();
      for (const device of devices) await device.runPass(true);
      expect(listWriteCounts()).toEqual(writeCounts);
    }),
    { seed: SEED, numRuns: RUN_COUNT },
  );
});

test("passes over only the changed records keep exactly the expected events", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(editArbitrary, { minLength: 3, maxLength: 10 }), async (edits) => {
      const account = new FakeCalendarAccount();
      const device = await Device.install(account, []);
      for (const edit of edits) {
        await applyTestChanges(device.notebook, ...edit);
        await device.runPass(false);
      }

      const writeCount = device.calendarSync.writeCount;
      await device.runPass(true);
      expect(device.calendarSync.writeCount).toBe(writeCount);
    }),
    { seed: SEED, numRuns: RUN_COUNT / 4 },
  );
});
