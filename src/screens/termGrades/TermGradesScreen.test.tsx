import { screen } from "@testing-library/react-native";

import {
  buildTestGroup,
  buildTestSlot,
  buildTestStudent,
} from "../../../test/support/recordBuilders";
import { renderApp } from "../../../test/support/renderApp";
import { WORKED_NOTEBOOK } from "../../../test/support/workedNotebook";

async function openTrioGrades() {
  const app = await renderApp({ records: WORKED_NOTEBOOK });
  await app.openTab("More");
  await app.press("Term grades");
  await app.press("Autumn", "radio");
  await app.press("Piano Trio", "radio");
  await screen.findByText("1 of 3 graded");
  return app;
}

test("a typed final grade is saved when moving to the next student", async () => {
  const app = await openTrioGrades();
  await app.press(/^Ana Abad/);

  await app.user.type(await screen.findByLabelText("Final grade"), "9,5");
  await app.press("Next");
  await app.press("Close");

  expect(
    await screen.findByRole("button", {
      name: "Ana Abad, 100% attended · Average 9.0, Final grade: 9.5",
    }),
  ).toBeOnTheScreen();
});

test("filling the blanks with averages keeps given grades and can be undone", async () => {
  const app = await openTrioGrades();

  await app.press("Fill blanks with averages");

  expect(
    await screen.findByRole("button", { name: /^Cleo Cruz.*Final grade: 4\.0/ }),
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Ben Berg.*Final grade: 8\.5/ })).toBeOnTheScreen();

  await app.press("Undo");

  expect(await screen.findByText("1 of 3 graded")).toBeOnTheScreen();
});

test("Create report keeps the term and offers a report for each member of the group", async () => {
  const app = await openTrioGrades();

  await app.press("Create report");

  expect(await screen.findByRole("button", { name: "Period" })).toHaveTextContent(/Autumn/);
  expect(screen.getByRole("button", { name: "Preview 2 reports" })).toBeEnabled();
});

test("Create report for individual classes leaves out students who are only in a group", async () => {
  const soloist = buildTestStudent({ classSlots: [buildTestSlot()] });
  const player = buildTestStudent({ firstName: "Noah" });
  const app = await renderApp({
    records: {
      course: WORKED_NOTEBOOK.course,
      student: [soloist, player],
      group: [buildTestGroup({ studentIds: [soloist.id, player.id] })],
    },
  });
  await app.openTab("More");
  await app.press("Term grades");

  await app.press("Create report");

  expect(await screen.findByRole("button", { name: "Preview report" })).toBeEnabled();
});
