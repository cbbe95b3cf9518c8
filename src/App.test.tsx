import { act, fireEvent, screen } from "@testing-library/react-native";

import { createFakeServices } from "../test/fakes/createFakeServices";
import { renderApp } from "../test/support/renderApp";

test("onboarding prefills the course that contains today", async () => {
  const { press } = await renderApp({ records: null, now: "2027-01-11T16:52" });
  await press("Continue");
  expect(await screen.findByLabelText("Course name")).toHaveDisplayValue("2026–27");
});

test("onboarding refuses a course that ends before it starts", async () => {
  const { press } = await renderApp({ records: null });
  await press("Continue");
  fireEvent.changeText(await screen.findByLabelText("End date"), "2001-01-01");
  await press("Continue");
  expect(await screen.findByText("Choose a date on or after the start.")).toBeOnTheScreen();
});

test("the language chosen in Settings stays after a restart", async () => {
  const { openTab, press, restart } = await renderApp();
  await openTab("More");
  await press("Settings");
  await press(/^Language/);
  await press("Deutsch", "radio");
  await screen.findByText("Einstellungen");
  await restart();
  expect(await screen.findByRole("tab", { name: "Schüler" })).toBeOnTheScreen();
});

test("the offline banner follows the connection", async () => {
  const { services } = await renderApp();
  await act(async () => services.connectivity.setOnline(false));
  expect(screen.getByText("Offline, changes saved")).toBeOnTheScreen();
  await act(async () => services.connectivity.setOnline(true));
  expect(screen.queryByText("Offline, changes saved")).toBeNull();
});

test("a notebook that failed to open can be tried again", async () => {
  const openDatabase = jest
    .fn(createFakeServices().openDatabase)
    .mockRejectedValueOnce(new Error("SQLITE_CANTOPEN"));
  const { press } = await renderApp({
    records: null,
    services: createFakeServices({ openDatabase }),
  });
  await press("Try again");
  expect(await screen.findByText("Welcome to Ledgerline")).toBeOnTheScreen();
});

test("a screen that crashes offers the way back to Home", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  function CrashingScreen(): never {
    throw new Error("Render failure");
  }
  const { openTab, press } = await renderApp({
    services: createFakeServices({
      extraScreens: [{ title: "Crash", icon: "bug-report", component: CrashingScreen }],
    }),
  });
  await openTab("More");
  await press("Crash");
  await press("Back to Home");
  expect(await screen.findByRole("tab", { name: "Home", selected: true })).toBeOnTheScreen();
  consoleError.mockRestore();
});
