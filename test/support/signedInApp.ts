import { fireEvent, screen } from "@testing-library/react-native";

import type { StandInApi } from "../../dev/standInApi/startStandInApi";
import { createFakeServices } from "../fakes/createFakeServices";
import { createTestDevice, TEST_EMAIL } from "./createTestDevice";
import type { TestRecords } from "./createTestNotebook";
import { type RenderedApp, renderApp } from "./renderApp";

/** Renders an app that is already signed in and has synced `records`. */
export async function renderSignedInApp(api: StandInApi, records: TestRecords = {}) {
  const services = createFakeServices({ apiUrl: api.url });
  await createTestDevice(api, { records, services });
  return renderApp({ records: null, services });
}

/** Fills in the first two steps of the open sign-in screen. */
export async function enterEmailAndCode(app: RenderedApp, api: StandInApi, email = TEST_EMAIL) {
  fireEvent.changeText(await screen.findByLabelText("Email"), email);
  await app.press("Send code");
  fireEvent.changeText(await screen.findByLabelText("Sign-in code"), api.getSignInCode(email));
}
