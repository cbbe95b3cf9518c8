import { act, fireEvent, screen } from "@testing-library/react-native";

import type { DeviceSettings } from "../../src/models/deviceSettings";
import { Passcode } from "../../src/services/lock/Passcode";
import { createFakeServices } from "../fakes/createFakeServices";
import { renderApp } from "./renderApp";

export const PASSCODE = "271828";

/** Launches an app whose passcode is `PASSCODE`. */
export async function renderLockedApp(
  deviceSettings: Partial<DeviceSettings> = {},
  services = createFakeServices(),
) {
  await new Passcode(services.secrets).set(PASSCODE);
  return renderApp({ services, deviceSettings: { isPasscodeSet: true, ...deviceSettings } });
}

export async function enterPasscode(passcode: string): Promise<void> {
  for (const digit of passcode) {
    const key = await screen.findByRole("button", { name: digit });
    await act(async () => fireEvent.press(key));
  }
}
