import { formatMinuteOfDay } from "../../src/models/dayLayout";
import { DEMO } from "../e2e/support/demoNotebook";
import { buildTestSlot, buildTestStudent } from "../support/recordBuilders";
import { test } from "./support/fixtures";

test("views", async ({ app, capture }) => {
  await app.open({ notebook: "demo", path: "calendar", deviceSettings: { calendarSync: true } });
  await app.findControl("Lucía Ferrer");
  await capture("week");
  await app.press(app.t("calendar.views.month"), "radio");
  await app.findControl(app.t("common.activityStatus.completed"));
  await capture("month");
  await app.press(app.t("calendar.views.agenda"), "radio");
  await capture("agenda");
  await app.press(app.t("calendar.filter"));
  await app.press(app.t("calendar.type"));
  await app.press(app.t("common.activityType.recital"), "radio");
  await capture("filtered agenda");
});

test("holiday", async ({ app, capture }) => {
  await app.open({ notebook: "demo", path: "calendar", deviceSettings: { calendarView: "month" } });
  await app.press(app.t("calendar.holiday"), "radio");
  await capture("holiday in the month");
  await app.press(app.t("calendar.views.week"), "radio");
  await capture("holiday week");
});

test("overlapping classes", async ({ app, capture }) => {
  await app.open({ notebook: "usual", path: "calendar" });
  await capture("overlaps");
});

test("back-to-back half hours", async ({ app, capture }) => {
  const students = DEMO.student.map(({ firstName, lastName }, index) => {
    // The last class starts a quarter of an hour early and overlaps the one before it.
    const startMinute = 15 * 60 + Math.floor(index / 6) * 30 - (index === 23 ? 15 : 0);
    const slot = buildTestSlot({
      weekday: (index % 6) + 1,
      startTime: formatMinuteOfDay(startMinute),
      durationMin: 30,
    });
    return buildTestStudent({ firstName, lastName, classSlots: [slot] });
  });
  await app.open({ records: { student: students }, path: "calendar" });
  await app.findControl("Lucía Ferrer");
  await capture("half hours");
});

test("empty and denied", async ({ app, capture }) => {
  await app.open({
    records: {},
    path: "calendar",
    standIns: { calendarSync: { permissionState: "denied" } },
  });
  await app.press(app.t("calendar.views.agenda"), "radio");
  await capture("empty agenda");
  await app.goTo("settings/calendar");
  await app.press(app.t("systemCalendar.title"), "switch");
  await capture("permission denied");
});

test("system calendar settings", async ({ app, capture }) => {
  await app.open({
    notebook: "demo",
    path: "settings/calendar",
    standIns: { calendarSync: { acceptsNewCalendars: false } },
  });
  await app.press(app.t("systemCalendar.title"), "switch");
  await app.press(app.t("systemCalendar.chooseCalendar"));
  await capture("choose a calendar");
  await app.press("Personal", "radio");
  await app.waitForText(app.t("systemCalendar.updateNow"));
  await capture("system calendar");
  await app.press(app.t("systemCalendar.title"), "switch");
  await capture("turn off");
});

test("reminders", async ({ app, capture }) => {
  await app.open({
    notebook: "demo",
    path: "settings/reminders",
    standIns: { notifier: { permissionState: "denied" } },
  });
  await app.press(app.t("reminders.enable"), "switch");
  await app.waitForText(app.t("reminders.blocked"));
  await capture("reminders blocked");
});
