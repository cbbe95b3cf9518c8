import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { createFakeServices } from "../../../../test/fakes/createFakeServices";
import { createTestDevice } from "../../../../test/support/createTestDevice";
import { buildTestStudent, COURSE } from "../../../../test/support/recordBuilders";
import { type RenderedApp, renderApp } from "../../../../test/support/renderApp";
import { renderSignedInApp } from "../../../../test/support/signedInApp";
import { setUpStandInApi } from "../../../../test/support/standInApi";
import { createId } from "../../../models/ids";
import { createRecord, updateRecord } from "../../../models/recordChange";

const getApi = setUpStandInApi();

async function openSyncStatus(app: RenderedApp) {
  await app.openTab("More");
  await app.press("Settings");
  await app.press("Sync status");
}

test("a replaced edit is announced on Home and can be restored", async () => {
  const student = buildTestStudent();
  const services = createFakeServices({ apiUrl: getApi().url });
  const phone = await createTestDevice(getApi(), { records: { student: [student] }, services });
  const tablet = await createTestDevice(getApi());
  await phone.write(updateRecord("student", student.id, { instrument: "Viola" }));
  jest.setSystemTime(Date.now() + 1_000);
  await tablet.write(updateRecord("student", student.id, { instrument: "Cello" }));
  await tablet.sync();
  await phone.sync();
  const app = await renderApp({ records: null, services });

  await app.press("Review");
  await screen.findByText("Viola");
  await app.press("Restore");

  await screen.findByText("No replaced edits");
  await waitFor(async () => {
    await tablet.sync();
    expect(await tablet.getRecord("student", student.id)).toMatchObject({ instrument: "Viola" });
  });
});

test("pulling a list down fetches another device's changes", async () => {
  const app = await renderSignedInApp(getApi());
  await app.openTab("More");
  const tablet = await createTestDevice(getApi());
  await tablet.write(createRecord("student", buildTestStudent()));
  await tablet.sync();

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl)[0]!, "refresh");
  await app.openTab("Students");

  expect(await screen.findByText("Lucía Ferrer")).toBeOnTheScreen();
});

test("the teacher chooses which of two courses continues", async () => {
  const otherCourse = { ...COURSE, id: createId(), name: "Tablet course" };
  const student = buildTestStudent({ courseId: otherCourse.id });
  const app = await renderApp({ records: { course: [COURSE, otherCourse], student: [student] } });

  await app.press(/^Tablet course/);
  await app.press("Continue");
  await app.openTab("Students");

  expect(await screen.findByText("Lucía Ferrer")).toBeOnTheScreen();
});

test("removing another device signs it out", async () => {
  const app = await renderSignedInApp(getApi());
  const tablet = await createTestDevice(getApi());
  await openSyncStatus(app);

  await app.press("Remove Test tablet");
  await app.press("Remove device");

  await waitFor(() => expect(screen.queryByText("Test tablet")).toBeNull());
  await tablet.trySync();
  expect(tablet.account.state.getValue()?.status).toBe("expired");
});

test("deleting the account empties the server and keeps the notebook", async () => {
  const app = await renderSignedInApp(getApi(), { student: [buildTestStudent()] });
  await openSyncStatus(app);

  await app.press("Delete account");
  await app.press("Delete");
  await screen.findByText("Only on this device");
  await app.restart();
  await app.openTab("Students");

  expect(await screen.findByText("Lucía Ferrer")).toBeOnTheScreen();
  expect(getApi().createBackup().accounts.size).toBe(0);
});
