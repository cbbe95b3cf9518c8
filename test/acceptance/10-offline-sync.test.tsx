import { act, screen, waitFor } from "@testing-library/react-native";

import { selectRecords } from "../../src/database/selectRecords";
import { createTestDevice } from "../support/createTestDevice";
import { renderSignedInApp } from "../support/signedInApp";
import { dropRequest, setUpStandInApi } from "../support/standInApi";

const getApi = setUpStandInApi();

async function addStudentInAirplaneMode() {
  const app = await renderSignedInApp(getApi());
  getApi().setInterceptor(dropRequest);
  act(() => app.services.connectivity.setOnline(false));
  await app.openTab("Students");
  await screen.findByText("No students yet");
  await app.user.press(screen.getByText("Add"));
  await app.user.type(await screen.findByLabelText("First name"), "Noah");
  await app.press("Save");
  await screen.findAllByText("Noah");
  return app;
}

test("a student added in airplane mode is saved under the offline banner", async () => {
  const app = await addStudentInAirplaneMode();

  await app.restart();
  await app.openTab("Students");

  expect(await screen.findByText("Noah")).toBeOnTheScreen();
  expect(screen.getByText("Offline, changes saved")).toBeOnTheScreen();
});

test("the student reaches another device after reconnecting", async () => {
  const app = await addStudentInAirplaneMode();

  getApi().setInterceptor(null);
  act(() => app.services.connectivity.setOnline(true));

  const tablet = await createTestDevice(getApi());
  await waitFor(async () => {
    await tablet.sync();
    const students = await tablet.notebook.read((reader) => selectRecords(reader, "student"));
    expect(students).toMatchObject([{ firstName: "Noah" }]);
  });
  expect(screen.queryByText("Offline, changes saved")).toBeNull();
});
