import { test } from "./support/fixtures";

test("views", async ({ app, capture }) => {
  await app.open({ notebook: "demo", path: "calendar", deviceSettings: { calendarSync: true } });
  await app.findControl(/16:5\d/, "switch");
  await capture("week");
  await app.press(app.t("calendar.views.month"), "radio");
  await capture("month");
  await app.press(app.t("calendar.views.agenda"), "radio");
  await capture("agenda");
  await app.press(app.t("calendar.filter"));
  await app.press(app.t("calendar.type"));
  await app.press(app.t("common.activityType.recital"), "radio");
  await capture("filtered agenda");
  await app.press(app.t("systemCalendar.title"), "switch");
  await capture("turn off");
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

test("empty and denied", async ({ app, capture }) => {
  await app.open({
    records: {},
    path: "calendar",
    standIns: { calendarSync: { permissionState: "denied" } },
  });
  await app.press(app.t("systemCalendar.title"), "switch");
  await capture("permission denied");
  await app.press(app.t("calendar.views.agenda"), "radio");
  await capture("empty agenda");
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
});

test("reminders", async ({ app, capture }) => {
  await app.open({
    notebook: "demo",
    path: "settings/reminders",
    standIns: { notifier: { permissionState: "denied" } },
  });
  await app.press(app.t("reminders.enable"), "switch");
  await capture("reminders blocked");
});
