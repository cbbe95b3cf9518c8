import { screen } from "@testing-library/react-native";

import { createFakeServices } from "../../../test/fakes/createFakeServices";
import { buildTestActivity, buildTestStudent } from "../../../test/support/recordBuilders";
import { renderApp } from "../../../test/support/renderApp";

const student = buildTestStudent();
const exam = buildTestActivity({
  studentId: student.id,
  type: "exam",
  start: "2027-02-12T10:00",
  content: "Scales in thirds",
});
const RECORDS = { student: [student], activity: [exam] };

async function turnOnReminders(services = createFakeServices()) {
  const app = await renderApp({ records: RECORDS, services });
  await app.openTab("More");
  await app.press(/^Settings/);
  await app.press(/^Reminders/);
  await app.press(/^Remind me/, "switch");
  return app;
}

test("a new lead time moves the next reminder", async () => {
  const app = await turnOnReminders();

  await app.press(/^When/);
  await app.press("1 h before", "radio");

  expect(await screen.findByText(/^Next reminder: Fri,? 12 Feb, 09:00$/)).toBeOnTheScreen();
});

test("a denied permission shows a hint in Settings", async () => {
  const services = createFakeServices();
  services.notifier.permissionState = "denied";
  const app = await turnOnReminders(services);

  await app.press("Back");

  expect(await screen.findByText("Display")).toBeOnTheScreen();
  expect(await screen.findByText(/^Notifications are off for Ledgerline/)).toBeOnTheScreen();
});

test("a tap on the reminder that launches the app opens its activity", async () => {
  const app = await turnOnReminders();
  await screen.findByText(/^Next reminder/);
  const { notifier } = app.services;
  const [reminderId] = await notifier.listScheduledIds();
  screen.unmount();

  notifier.tapNotification(reminderId!);
  await renderApp({ records: null, services: app.services });

  expect(await screen.findByDisplayValue("Scales in thirds")).toBeOnTheScreen();
});
