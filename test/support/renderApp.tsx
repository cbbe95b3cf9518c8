import { render, screen, userEvent } from "@testing-library/react-native";

import { App } from "../../src/App";
import { Notebook } from "../../src/database/Notebook";
import { openNotebook } from "../../src/database/openNotebook";
import { updateDeviceSettings } from "../../src/database/settings";
import { toInstant } from "../../src/models/dates";
import type { DeviceSettings } from "../../src/models/deviceSettings";
import { createFakeServices, type FakeServices } from "../fakes/createFakeServices";
import { storeTestRecords, type TestRecords } from "./createTestNotebook";

interface RenderAppOptions {
  /** Stored before launch, with `COURSE`. Null is a fresh install, which opens onboarding. */
  records?: TestRecords | null;
  deviceSettings?: Partial<DeviceSettings>;
  services?: FakeServices;
  /** A wall-clock date-time such as "2027-01-11T16:52", from which the clock runs on. */
  now?: string;
}

/** Resolves once the first screen is shown. Returns the notebook that the app opened, if any. */
async function launchApp(services: FakeServices): Promise<Notebook | undefined> {
  const subscribeSpy = jest.spyOn(Notebook.prototype, "subscribe");
  render(<App services={services} />);
  await screen.findAllByText(/./);
  const notebook = subscribeSpy.mock.contexts.at(-1) as Notebook | undefined;
  subscribeSpy.mockRestore();
  return notebook;
}

/** Renders the whole app on real SQLite and fake device services. */
export async function renderApp({
  records = {},
  deviceSettings,
  services = createFakeServices(),
  now,
}: RenderAppOptions = {}) {
  if (now) jest.setSystemTime(toInstant(now));
  if (records || deviceSettings) {
    const initialNotebook = await openNotebook(await services.openDatabase());
    if (records) await storeTestRecords(initialNotebook, records);
    if (deviceSettings) {
      await initialNotebook.write((transaction) =>
        updateDeviceSettings(transaction, deviceSettings),
      );
    }
  }

  let notebook = await launchApp(services);
  const user = userEvent.setup();

  return {
    user,
    services,

    /** The running app's own notebook: what a test writes to it shows on screen. */
    getNotebook: (): Notebook => {
      if (!notebook) throw new Error("The app did not open its notebook.");
      return notebook;
    },

    /** Waits for the control with `name`, then presses it. */
    press: async (name: string | RegExp, role = "button") => {
      await user.press(await screen.findByRole(role, { name }));
    },

    openTab: async (name: string) => {
      await user.press(await screen.findByRole("tab", { name: new RegExp(`^${name}`) }));
    },

    /** Closes the app and launches it again on the same database and services. */
    restart: async () => {
      screen.unmount();
      // Queues behind the operations that the closed app had started.
      await notebook?.write(async () => undefined);
      notebook = await launchApp(services);
    },
  };
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;
