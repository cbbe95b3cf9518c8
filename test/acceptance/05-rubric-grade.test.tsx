import { screen } from "@testing-library/react-native";

import { buildTestRubric } from "../support/buildTestRubric";
import { buildTestActivity, buildTestStudent } from "../support/recordBuilders";
import { renderApp } from "../support/renderApp";

test("two criteria of weight 1 scored 4 and 2 out of 4 show 7.5 on a 10-point scale", async () => {
  const student = buildTestStudent();
  const rubric = buildTestRubric([1, 1]);
  const activity = buildTestActivity({
    studentId: student.id,
    evalMethod: "rubric",
    rubricId: rubric.id,
  });
  const app = await renderApp({
    records: { student: [student], rubric: [rubric], activity: [activity] },
  });
  await app.press("Complete");
  await app.press(/Lucía Ferrer/);

  await app.press(/Criterion 1: Level 4/, "radio");
  await app.press(/Criterion 2: Level 2/, "radio");

  expect(screen.getByText("7.5")).toBeOnTheScreen();
  await app.restart();
  expect(await screen.findByText("Present · 7.5")).toBeOnTheScreen();
});
