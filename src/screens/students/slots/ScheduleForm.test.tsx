import { fireEvent, screen } from "@testing-library/react-native";

import {
  buildTestGroup,
  buildTestSlot,
  buildTestStudent,
} from "../../../../test/support/recordBuilders";
import { renderApp } from "../../../../test/support/renderApp";

const lucia = buildTestStudent();

test("a student without a class gets a weekly one from the overview", async () => {
  const app = await renderApp({ records: { student: [lucia] } });
  await app.openTab("Students");
  await app.press(/Lucía Ferrer/);

  await app.press("Add weekly class");
  fireEvent.changeText(await screen.findByLabelText("Time"), "19:15");
  await app.press("Save");

  expect(await screen.findByText(/^Today.*(19|7):15/)).toBeOnTheScreen();
});

test("a student who has only a group's class can add their own on the Schedule tab", async () => {
  const group = buildTestGroup({ studentIds: [lucia.id], slots: [buildTestSlot({ weekday: 3 })] });
  const app = await renderApp({ records: { student: [lucia], group: [group] } });
  await app.openTab("Students");
  await app.press(/Lucía Ferrer/);
  await app.press("Schedule", "tab");

  await app.press("Add weekly class");
  await app.press("Save");

  expect(await screen.findByText("2 h a week")).toBeOnTheScreen();
});

test("a group gets a weekly class from its page", async () => {
  const app = await renderApp({ records: { group: [buildTestGroup({ name: "Choir" })] } });
  await app.openTab("Groups");
  await app.press(/Choir/);

  await app.press("Add weekly class");
  await app.press("Save");

  expect(await screen.findByText("1 h a week")).toBeOnTheScreen();
});
