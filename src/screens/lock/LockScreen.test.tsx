import { act, screen } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

import { createFakeServices } from "../../../test/fakes/createFakeServices";
import { enterPasscode, PASSCODE, renderLockedApp } from "../../../test/support/lockedApp";
import { renderApp } from "../../../test/support/renderApp";
import { createRecoveryKey } from "../../services/crypto/recoveryKey";
import { RecoveryKeyStore } from "../../services/crypto/RecoveryKeyStore";

const findHomeTab = () => screen.findByRole("tab", { name: /^Home/ });

async function openProtection(app: Awaited<ReturnType<typeof renderApp>>) {
  await app.openTab("More");
  await app.press("Settings");
  await app.press("Protection");
}

test("a passcode set in Settings hides the notebook at the next launch", async () => {
  const app = await renderApp();
  await openProtection(app);
  await app.press("Passcode", "switch");
  await enterPasscode(PASSCODE);
  await enterPasscode(PASSCODE);
  await screen.findByText("Passcode saved");

  await app.restart();

  expect(await screen.findByText("Enter your passcode")).toBeOnTheScreen();
  expect(screen.queryByRole("tab", { name: /^Home/ })).toBeNull();
});

test("a removed passcode is not asked for again", async () => {
  const app = await renderLockedApp();
  await enterPasscode(PASSCODE);
  await openProtection(app);
  await app.press("Passcode", "switch");
  await enterPasscode(PASSCODE);
  await screen.findByText("Passcode removed");

  await app.restart();

  expect(await findHomeTab()).toBeOnTheScreen();
});

test("biometrics unlock at launch", async () => {
  await renderLockedApp({ biometric: true });

  expect(await findHomeTab()).toBeOnTheScreen();
});

test("a cancelled biometric prompt is not repeated", async () => {
  const services = createFakeServices();
  services.biometrics.result = "cancelled";
  await renderLockedApp({ biometric: true }, services);

  await enterPasscode("000000");

  expect(services.biometrics.promptMessages).toHaveLength(1);
});

test("the device's own lock resets a forgotten passcode", async () => {
  const app = await renderLockedApp();

  await app.press("Forgot your passcode?");
  await app.press("Use this device’s lock");
  await enterPasscode("314159");
  await enterPasscode("314159");

  expect(await findHomeTab()).toBeOnTheScreen();
});

test("leaving the app during a reset asks for the passcode again", async () => {
  const listenerSpy = jest.spyOn(AppState, "addEventListener");
  const app = await renderLockedApp();
  await app.press("Forgot your passcode?");
  await app.press("Use this device’s lock");
  await screen.findByText("New passcode");

  await act(async () => listenerSpy.mock.calls.forEach(([, listener]) => listener("background")));

  expect(screen.getByText("Enter your passcode")).toBeOnTheScreen();
});

test("the recovery key resets a forgotten passcode", async () => {
  const services = createFakeServices();
  const recoveryKey = createRecoveryKey();
  await new RecoveryKeyStore(services.secrets).storeSavedKey(recoveryKey);
  const app = await renderLockedApp({}, services);

  await app.press("Forgot your passcode?");
  await app.user.paste(await screen.findByLabelText("Recovery key"), recoveryKey);
  await app.press("Continue");

  expect(await screen.findByText("New passcode")).toBeOnTheScreen();
});

test("an open sheet is hidden while the app switcher shows the app", async () => {
  const listenerSpy = jest.spyOn(AppState, "addEventListener");
  const changeAppState = (appState: AppStateStatus) =>
    act(async () => listenerSpy.mock.calls.forEach(([, listener]) => listener(appState)));
  const app = await renderLockedApp({ biometric: true });
  // A sheet of a tab: on Android a pushed screen fades in natively, so in Jest it stays transparent.
  await app.openTab("Calendar");
  await app.press("Filter");
  await app.press("Type");
  const option = await screen.findByText("Recital");

  await changeAppState("inactive");
  expect(option).not.toBeVisible();

  await changeAppState("active");
  expect(option).toBeVisible();
});
