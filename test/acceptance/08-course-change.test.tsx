import { screen } from "@testing-library/react-native";

import { buildTestActivity, buildTestStudent } from "../support/recordBuilders";
import { renderApp } from "../support/renderApp";

const lucia = buildTestStudent({ level: "Grade 3", instrument: "Violin" });
const noah = buildTestStudent({ firstName: "Noah", lastName: "Weber", instrument: "Oboe" });
const exam = buildTestActivity({ studentId: noah.id, type: "exam", title: "Scales exam" });

/** Lucía continues, one level up; Noah does not. */
async function runCourseChange() {
  const app = await renderApp({ records: { student: [lucia, noah], activity: [exam] } });
  await app.openTab("More");
  await app.press("Course change");
  await app.press("Continue");
  await app.press(/Lucía Ferrer/, "checkbox");
  await app.press("Continue");
  await app.press(/Move everyone up/, "switch");
  await app.press("Continue");
  await app.press("Start 2027–28");
  await app.press("Archive and start");
  await screen.findByText("Welcome to 2027–28");
  return app;
}

test("after a course change only the students who continue are listed", async () => {
  const app = await runCourseChange();
  await app.press("Done");

  expect(await screen.findByText("2027–28 · 1 student")).toBeOnTheScreen();
  expect(screen.getByText(/Grade 4/)).toBeOnTheScreen();
  expect(screen.queryByText(/Weber/)).not.toBeOnTheScreen();
});

test("the old students are gone from the statistics", async () => {
  const app = await runCourseChange();
  await app.press("Back");
  await app.press("Statistics");

  expect(await screen.findByText("Violin")).toBeOnTheScreen();
  expect(screen.queryByText("Oboe")).not.toBeOnTheScreen();
});

test("the old students are visible in the Archive browser, read-only", async () => {
  const app = await runCourseChange();
  await app.press("Archive");
  await app.press(/2026–27/);
  await app.press(/Noah Weber/);

  expect(await screen.findByRole("heading", { name: "Noah Weber" })).toBeOnTheScreen();
  expect(screen.getByText("Archive 2026–27 · read-only")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Edit|Delete|Withdraw/ })).not.toBeOnTheScreen();
});
