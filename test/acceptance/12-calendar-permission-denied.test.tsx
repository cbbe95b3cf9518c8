import { screen } from "@testing-library/react-native";

import { createFakeServices } from "../fakes/createFakeServices";
import { renderApp } from "../support/renderApp";

const DENIED_MESSAGE = "Calendar sync is off: Ledgerline needs full access to your calendar.";

function createServicesWithoutPermission() {
  const services = createFakeServices();
  services.calendarSync.permissionState = "denied";
  return services;
}

test("with calendar sync on and the permission denied, the toggle turns off with a message", async () => {
  const app = await renderApp({
    services: createServicesWithoutPermission(),
    deviceSettings: { calendarSync: true },
  });

  await app.openTab("Calendar");

  expect((await screen.findAllByText(DENIED_MESSAGE))[0]).toBeOnTheScreen();
  expect(
    await screen.findByRole("switch", { name: "System calendar", checked: false }),
  ).toBeOnTheScreen();
});

test("denying the permission leaves the toggle off and offers the system settings", async () => {
  const app = await renderApp({ services: createServicesWithoutPermission() });
  const openSystemSettings = jest.spyOn(app.services.device, "openSystemSettings");
  await app.openTab("Calendar");

  await app.press("System calendar", "switch");
  await app.press("Open system settings");

  expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "System calendar" })).not.toBeChecked();
  expect(openSystemSettings).toHaveBeenCalled();
});
