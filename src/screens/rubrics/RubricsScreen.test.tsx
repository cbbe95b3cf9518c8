import { fireEvent, screen } from "@testing-library/react-native";

import { buildTestRubric } from "../../../test/support/buildTestRubric";
import { renderApp } from "../../../test/support/renderApp";
import type { Rubric } from "../../models/rubric";

async function openRubrics(rubric: Rubric[]) {
  const app = await renderApp({ records: { rubric } });
  await app.openTab("More");
  await app.press("Rubrics");
  return app;
}

test("the empty list offers starter rubrics", async () => {
  const app = await openRubrics([]);

  await app.press("Add Performance");

  expect(await screen.findByRole("button", { name: "Actions for Performance" })).toBeOnTheScreen();
});

test("a criterion can be moved up", async () => {
  const app = await openRubrics([buildTestRubric([1, 1], [1, 2])]);
  await app.press(/^Scales/);
  await app.press("Actions for Criterion 2");

  await app.press("Move up");
  await app.press("Save");

  expect(await screen.findByText("Criterion 2 · Criterion 1")).toBeOnTheScreen();
});

test("a total weight of zero is refused", async () => {
  const app = await openRubrics([buildTestRubric([1], [1, 2])]);
  await app.press(/^Scales/);

  fireEvent.changeText(await screen.findByLabelText("Weight"), "0");
  await app.press("Save");

  expect(
    await screen.findByText("Give at least one criterion a weight above 0."),
  ).toBeOnTheScreen();
});
