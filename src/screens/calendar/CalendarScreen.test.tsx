import { act, screen, waitFor } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { createFakeServices } from "../../../test/fakes/createFakeServices";
import { buildHarmonyRecord, SHORT_COURSE } from "../../../test/support/calendarRecords";
import { applyTestChanges } from "../../../test/support/createTestNotebook";
import {
  buildTestActivity,
  buildTestGroup,
  buildTestSlot,
  buildTestStudent,
} from "../../../test/support/recordBuilders";
import { renderApp } from "../../../test/support/renderApp";
import { HOUR_HEIGHT } from "../../components/calendar/calendarStyles";
import { createId } from "../../models/ids";
import { updateRecord } from "../../models/recordChange";
import { navigationRef } from "../../routes/navigationRef";
import { TABS } from "../../routes/tabs";

const lucia = buildTestStudent({ classSlots: [buildTestSlot()] });
const noah = buildTestStudent({
  firstName: "Noah",
  lastName: "Weber",
  classSlots: [buildTestSlot({ weekday: 2 })],
});
const trio = buildTestGroup({ studentIds: [lucia.id], slots: [buildTestSlot({ weekday: 3 })] });
const holiday = {
  id: createId(),
  name: "Winter break",
  startDate: "2027-01-18",
  endDate: "2027-01-19",
};
const RECORDS = {
  course: [{ ...SHORT_COURSE, holidays: [holiday] }],
  student: [lucia, noah],
  group: [trio],
  activity: [
    buildTestActivity({
      groupId: trio.id,
      type: "concert",
      title: "Gala",
      start: "2027-01-23T19:00",
    }),
  ],
  subjectRecord: [buildHarmonyRecord(noah, "2027-01-14")],
};

async function openCalendar(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ records: RECORDS, ...options });
  await app.openTab("Calendar");
  return app;
}

test("a swipe shows the next week with its holiday and its Saturday, and Today returns", async () => {
  const app = await openCalendar();
  await screen.findByText("Lucía F.");
  expect(screen.queryByText("Sat")).toBeNull();

  fireGestureHandler(getByGestureTestId("period-swipe"), [{ translationX: -120, velocityX: 0 }]);

  expect(await screen.findByRole("button", { name: /^Concert · Gala/ })).toBeOnTheScreen();
  expect(screen.getByText("Winter break")).toBeOnTheScreen();
  expect(screen.queryByText("Lucía F.")).toBeNull();

  await app.press("Today");
  expect(await screen.findByText("Week of 11–17 January")).toBeOnTheScreen();
});

test("a tap on an empty time plans an activity there", async () => {
  await openCalendar();
  await screen.findByText("Lucía F.");

  fireGestureHandler(getByGestureTestId("empty-time-tap"), [
    { x: 1, y: 10.75 * HOUR_HEIGHT },
    { x: 1, y: 10.75 * HOUR_HEIGHT },
  ]);

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: "ActivityForm",
      params: { start: "2027-01-11T10:30" },
    }),
  );
});

test("the filter for a student keeps her classes and those of her groups", async () => {
  const app = await openCalendar();

  await app.press("Filter");
  await app.press("Student");
  await app.press(/^Lucía Ferrer/, "radio");

  await waitFor(() => expect(screen.queryAllByText(/Noah W\./)).toHaveLength(0));
  expect(screen.getByText("Lucía F.")).toBeOnTheScreen();
  expect(screen.getByText("Piano Trio")).toBeOnTheScreen();
});

test("a day of the month lists its assessments", async () => {
  const app = await openCalendar({ deviceSettings: { calendarView: "month" } });

  await app.press(/^Thursday,? 14 January · Assessment$/, "radio");

  expect(await screen.findByText("Assessment · Harmony")).toBeOnTheScreen();
});

test("the switch writes the events, and asks before it removes them", async () => {
  const app = await openCalendar();
  const { events } = app.services.calendarSync.account;

  await app.press("System calendar", "switch");
  expect(await screen.findByText(/^9 events, updated 16:5\d$/)).toBeOnTheScreen();

  await app.press(/^System calendar/, "switch");
  expect(events.size).toBe(9);
  await app.press(/^Remove the events/);
  await waitFor(() => expect(events.size).toBe(0));
});

test("the teacher picks a calendar when the account refuses a new one", async () => {
  const app = await openCalendar();
  app.services.calendarSync.acceptsNewCalendars = false;

  await app.press("System calendar", "switch");
  await app.press("Choose a calendar");
  await app.press(/^Personal/, "radio");

  expect(await screen.findByText(/^9 events/)).toBeOnTheScreen();
});

test("without a system calendar the tab exports a file", async () => {
  const app = await openCalendar({ services: createFakeServices({ calendarSync: null }) });

  await app.press(/^Export to your calendar/);

  expect(await screen.findByText("9 events exported")).toBeOnTheScreen();
  expect(app.services.sharing.sharedFiles).toMatchObject([{ fileName: "Ledgerline 2026–27.ics" }]);
});

describe("a Calendar that was mounted while the app was idle", () => {
  const gala = buildTestActivity({ groupId: trio.id, title: "Gala", start: "2027-01-15T19:00" });

  async function preloadCalendar() {
    const app = await renderApp({ records: { ...RECORDS, activity: [gala] } });
    for (let index = 0; index < TABS.length; index++) {
      await act(async () => app.services.device.becomeIdle());
    }
    await screen.findByText("Gala", { includeHiddenElements: true });
    return app;
  }

  test("stays hidden behind Home", async () => {
    await preloadCalendar();
    expect(screen.queryByText("Gala")).toBeNull();
  });

  test("shows what changed while it was hidden", async () => {
    const { getNotebook, openTab } = await preloadCalendar();
    await act(() =>
      applyTestChanges(getNotebook(), updateRecord("activity", gala.id, { title: "Winter gala" })),
    );
    await openTab("Calendar");
    expect(await screen.findByText("Winter gala")).toBeOnTheScreen();
  });
});
