import type { FakeExpoCalendar } from "../../../test/fakes/FakeExpoCalendar";
import type { EventDraft } from "../../interfaces/CalendarSync";
import { toInstant } from "../../models/dates";
import { getYearRange } from "../../services/calendar/observeEvents";
import { createSystemDialogs } from "../common/createSystemDialogs";
import { createNativeCalendarSync } from "./createNativeCalendarSync";

jest.mock("expo-calendar/legacy", () => {
  const fakes = jest.requireActual<{ FakeExpoCalendar: new () => object }>(
    "../../../test/fakes/FakeExpoCalendar",
  );
  return Object.assign(new fakes.FakeExpoCalendar(), { __esModule: true });
});
jest.mock("expo-localization", () => ({ getCalendars: () => [{ timeZone: "Europe/Madrid" }] }));
jest.mock("react-native", () => ({
  Platform: {
    get OS() {
      return jest.requireMock<FakeExpoCalendar>("expo-calendar/legacy").platform;
    },
  },
}));

const nativeModule = jest.requireMock<FakeExpoCalendar>("expo-calendar/legacy");
const calendarSync = createNativeCalendarSync(createSystemDialogs());

function buildDraft(start: string, end: string, fields: Partial<EventDraft> = {}): EventDraft {
  const times = { startTime: toInstant(start).getTime(), endTime: toInstant(end).getTime() };
  return { title: "Class", location: "", notes: "marker", isAllDay: false, ...times, ...fields };
}

const CLASS = buildDraft("2027-01-11T17:00", "2027-01-11T18:00", { location: "Room 12" });
const ASSESSMENT = buildDraft("2027-03-28", "2027-03-29", { isAllDay: true });

async function createCalendarId(): Promise<string> {
  return (await calendarSync.createCalendar("Ledgerline"))!.id;
}

describe.each(["ios", "android"] as const)("on %s", (platform) => {
  let calendarId: string;

  beforeEach(async () => {
    nativeModule.reset(platform);
    calendarId = await createCalendarId();
  });

  test("a new calendar is listed and visible", async () => {
    expect(await calendarSync.listWritableCalendars()).toMatchObject([
      { id: calendarId, title: "Ledgerline", isVisible: true },
    ]);
  });

  test("a read-only calendar is not listed", async () => {
    nativeModule.calendars.get(calendarId)!.allowsModifications = false;
    expect(await calendarSync.listWritableCalendars()).toEqual([]);
  });

  test.each([
    ["a timed event", CLASS],
    ["an all-day event on the day of a clock change", ASSESSMENT],
  ])("%s is read back as it was written", async (_name, draft) => {
    const id = await calendarSync.upsert(calendarId, null, draft);
    expect(await calendarSync.listEvents(calendarId, getYearRange(2027))).toEqual([
      { ...draft, id },
    ]);
  });

  test("an update keeps the room, the marker, the zone and the user's alert", async () => {
    const id = await calendarSync.upsert(calendarId, null, CLASS);
    nativeModule.events.get(id)!.alarms = [{ relativeOffset: -30 }];

    await calendarSync.upsert(calendarId, id, { ...CLASS, title: "Exam" });

    expect([...nativeModule.events.values()]).toMatchObject([
      {
        id,
        title: "Exam",
        location: "Room 12",
        notes: "marker",
        timeZone: "Europe/Madrid",
        alarms: [{ relativeOffset: -30 }],
      },
    ]);
  });

  test("updating a deleted event creates it again", async () => {
    const deletedId = await calendarSync.upsert(calendarId, null, CLASS);
    nativeModule.events.delete(deletedId);

    const id = await calendarSync.upsert(calendarId, deletedId, CLASS);

    expect([...nativeModule.events.keys()]).toEqual([id]);
  });

  test("removing a deleted event succeeds", async () => {
    await expect(calendarSync.remove(calendarId, "404")).resolves.toBeUndefined();
  });

  test("an event of another calendar is neither updated nor removed", async () => {
    const otherCalendarId = await createCalendarId();
    const id = await calendarSync.upsert(otherCalendarId, null, CLASS);

    await calendarSync.upsert(calendarId, id, { ...CLASS, title: "Exam" });
    await calendarSync.remove(calendarId, id);

    expect(await calendarSync.getEvent(otherCalendarId, id)).toEqual({ ...CLASS, id });
  });

  test("an unknown calendar lists no events", async () => {
    await calendarSync.upsert(calendarId, null, CLASS);
    expect(await calendarSync.listEvents("404", getYearRange(2027))).toEqual([]);
  });

  test("an event that runs into the new year is listed", async () => {
    await calendarSync.upsert(calendarId, null, buildDraft("2026-12-31T23:00", "2027-01-01T01:00"));
    expect(await calendarSync.listEvents(calendarId, getYearRange(2026))).toHaveLength(1);
  });

  test("a failed lookup is not taken for a deleted event", async () => {
    jest.spyOn(nativeModule, "getEventAsync").mockRejectedValueOnce(new Error("Provider crashed"));
    await expect(calendarSync.upsert(calendarId, "1", CLASS)).rejects.toThrow("Provider crashed");
  });

  test("a permission that cannot be asked for again is denied", async () => {
    nativeModule.permission = { granted: false, canAskAgain: false };
    expect(await calendarSync.requestPermission()).toBe("denied");
  });
});

test.each([
  ["android", "2027-03-28T00:00:00.000Z", "2027-03-29T00:00:00.000Z", "UTC"],
  ["ios", "2027-03-27T23:00:00.000Z", "2027-03-28T21:59:59.000Z", undefined],
] as const)("on %s an all-day event runs from %s to %s", async (platform, ...expectedFields) => {
  nativeModule.reset(platform);
  const id = await calendarSync.upsert(await createCalendarId(), null, ASSESSMENT);

  const { startDate, endDate, timeZone } = nativeModule.events.get(id)!;
  expect([startDate, endDate, timeZone]).toEqual(expectedFields);
});

describe("choosing an iOS account", () => {
  const google = { id: "google", type: "caldav", name: "Gmail", behavior: "refuses" } as const;
  const local = { id: "local", type: "local", name: "Default", behavior: "accepts" } as const;

  beforeEach(() => nativeModule.reset("ios"));

  test("a renamed iCloud account is preferred to the local one", async () => {
    nativeModule.sources = [
      local,
      google,
      { ...google, id: "icloud", name: "Casa", behavior: "accepts" },
    ];
    expect(await calendarSync.createCalendar("Ledgerline")).toMatchObject({ accountName: "Casa" });
  });

  test("the local account is used when the others refuse", async () => {
    nativeModule.sources = [local, google];
    expect(await calendarSync.createCalendar("Ledgerline")).toMatchObject({
      accountName: "Default",
    });
  });

  test("a calendar that the system hides is deleted again", async () => {
    nativeModule.sources = [google, { ...local, behavior: "hides" }];
    expect(await calendarSync.createCalendar("Ledgerline")).toBeNull();
    expect(nativeModule.calendars.size).toBe(0);
  });
});
