import { act, screen } from "@testing-library/react-native";

import { changeTestCourse } from "../../../test/support/changeTestCourse";
import { buildTestActivity, buildTestStudent, COURSE } from "../../../test/support/recordBuilders";
import { renderApp } from "../../../test/support/renderApp";
import { createId } from "../../models/ids";
import { buildTermGrade } from "../../models/termGrade";

const lucia = buildTestStudent({ level: "Grade 3" });
const exam = buildTestActivity({ studentId: lucia.id, type: "exam", title: "Scales exam" });
const term = { id: createId(), name: "Autumn", startDate: "2026-09-01", endDate: "2026-12-20" };
const termGrade = {
  ...buildTermGrade({ courseId: COURSE.id, studentId: lucia.id, termId: term.id, groupId: null }),
  grade: 8.5,
  comment: "A steady bow arm",
};

async function renderAfterCourseChange(studentIds: string[]) {
  const app = await renderApp({
    records: {
      course: [{ ...COURSE, terms: [term] }],
      student: [lucia],
      activity: [exam],
      termGrade: [termGrade],
    },
  });
  await act(() => changeTestCourse(app.getNotebook(), { studentIds, isEveryoneMovedUp: true }));
  return app;
}

async function openArchivedCourse() {
  const app = await renderAfterCourseChange([]);
  await app.openTab("More");
  await app.press("Archive");
  await app.press(/2026–27/);
  return app;
}

test("a student's record leads to their earlier year", async () => {
  const app = await renderAfterCourseChange([lucia.id]);
  await app.openTab("Students");
  await app.press(/Ferrer/);
  await app.press(/2026–27 · Grade 3/);

  expect(await screen.findByText("Archive 2026–27 · read-only")).toBeOnTheScreen();
  expect(await screen.findByRole("heading", { name: "Lucía Ferrer" })).toBeOnTheScreen();
});

test("a forgotten student can be copied into the current course once", async () => {
  const app = await openArchivedCourse();
  await app.press(/Lucía Ferrer/);
  await app.press("Copy to 2027–28");
  await app.press("Copy");

  expect(await screen.findByText("Lucía Ferrer is now in 2027–28")).toBeOnTheScreen();
  expect(screen.queryByText("Copy to 2027–28")).not.toBeOnTheScreen();
});

test("an archived activity cannot be completed or edited", async () => {
  const app = await openArchivedCourse();
  await app.press("Activities", "radio");
  await app.press(/Scales exam/);

  expect(await screen.findByRole("heading", { name: /Scales exam|Lucía/ })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Complete|Edit|More actions/ })).toBeNull();
});

test("an archived student's page shows that year's term grades", async () => {
  const app = await openArchivedCourse();
  await app.press(/Lucía Ferrer/);

  expect(await screen.findByText("A steady bow arm")).toBeOnTheScreen();
  expect(screen.getByText("Autumn")).toBeOnTheScreen();
  expect(screen.getByText("8.5")).toBeOnTheScreen();
});
