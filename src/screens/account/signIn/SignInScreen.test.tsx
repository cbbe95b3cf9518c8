import { fireEvent, screen } from "@testing-library/react-native";

import { createFakeServices } from "../../../../test/fakes/createFakeServices";
import {
  createTestDevice,
  TEST_EMAIL,
  TEST_RECOVERY_KEY,
} from "../../../../test/support/createTestDevice";
import type { TestRecords } from "../../../../test/support/createTestNotebook";
import { buildTestStudent } from "../../../../test/support/recordBuilders";
import { type RenderedApp, renderApp } from "../../../../test/support/renderApp";
import { enterEmailAndCode, renderSignedInApp } from "../../../../test/support/signedInApp";
import { setUpStandInApi } from "../../../../test/support/standInApi";

const getApi = setUpStandInApi();

function renderSignedOutApp(records: TestRecords | null) {
  return renderApp({ records, services: createFakeServices({ apiUrl: getApi().url }) });
}

async function openKeyEntryOnNewDevice() {
  await createTestDevice(getApi(), { records: { student: [buildTestStudent()] } });
  const app = await renderSignedOutApp(null);
  await app.press("I already have a notebook");
  await enterEmailAndCode(app, getApi());
  await screen.findByText("Enter your recovery key");
  return app;
}

async function enterKey(app: RenderedApp, key: string) {
  fireEvent.changeText(screen.getByLabelText("Recovery key"), key);
  await app.press("Continue");
}

test("the first sign-in syncs once the recovery key is confirmed as saved", async () => {
  const app = await renderSignedOutApp({});
  await app.press(/^Sign in to sync/);
  await enterEmailAndCode(app, getApi());
  await screen.findByText("Save your recovery key");
  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();

  await app.press("I have saved my key", "switch");
  await app.press("Continue");
  await app.openTab("More");

  expect(await screen.findByText("Synced just now")).toBeOnTheScreen();
});

test("a wrong code is explained under the boxes", async () => {
  const app = await renderSignedOutApp({});
  await app.press(/^Sign in to sync/);
  fireEvent.changeText(await screen.findByLabelText("Email"), TEST_EMAIL);
  await app.press("Send code");

  const input = await screen.findByLabelText("Sign-in code");
  fireEvent.changeText(
    input,
    getApi().getSignInCode(TEST_EMAIL) === "000000" ? "111111" : "000000",
  );

  expect(await screen.findByText(/That code is not right/)).toBeOnTheScreen();
});

test("an email that is past its limits is asked for the long code, which can be pasted", async () => {
  const app = await renderSignedOutApp({});
  await app.press(/^Sign in to sync/);
  fireEvent.changeText(await screen.findByLabelText("Email"), TEST_EMAIL);
  getApi().setInterceptor((request, response, next) => {
    if (request.path !== "/auth/code") return next();
    response.status(429).json({ code: "rate_limited", message: "", requiresLongCode: true });
  });
  await app.press("Send code");
  await screen.findByText(/Enter the latest 18-digit code/);

  fireEvent.changeText(screen.getByLabelText("Sign-in code"), "012345 678901 234567");

  expect(await screen.findByText(/That code is not right/)).toBeOnTheScreen();
});

test("a new device refuses a wrong key and opens the notebook with the right one", async () => {
  const app = await openKeyEntryOnNewDevice();
  await enterKey(app, "0".repeat(32));
  await screen.findByText(/This is not the right key/);

  await enterKey(app, TEST_RECOVERY_KEY.toLowerCase());
  await app.openTab("Students");

  expect(await screen.findByText("Lucía Ferrer")).toBeOnTheScreen();
});

test("a teacher who lost the key can have the account deleted in 7 days", async () => {
  const app = await openKeyEntryOnNewDevice();

  await app.press("I have lost my key");
  await app.press("Delete account in 7 days");

  expect(await screen.findByText(/will be deleted on 18 January 2027/)).toBeOnTheScreen();
});

test("an address without a notebook is pointed out to a teacher who expects one", async () => {
  const app = await renderSignedOutApp(null);
  await app.press("I already have a notebook");

  await enterEmailAndCode(app, getApi());

  expect(await screen.findByText("No notebook found")).toBeOnTheScreen();
});

test("a refused session returns to sign-in, where another account gets nothing unasked", async () => {
  const app = await renderSignedInApp(getApi(), { student: [buildTestStudent()] });
  getApi().deleteSessions();
  await app.restart();

  await enterEmailAndCode(app, getApi(), "other@example.org");

  expect(await screen.findByText("This is a different account")).toBeOnTheScreen();
  const accounts = [...getApi().createBackup().accounts.values()];
  expect(accounts.map(({ records }) => records.size)).toEqual([2, 0]);
});

test("Home's offer to sign in stays dismissed", async () => {
  const app = await renderSignedOutApp({});

  await app.press("Dismiss");
  await app.restart();

  await screen.findByText("No classes today");
  expect(screen.queryByText("Sign in to sync")).toBeNull();
});
