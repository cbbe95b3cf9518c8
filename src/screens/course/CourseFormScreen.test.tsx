import { fireEvent, screen } from "@testing-library/react-native";

import type { TestRecords } from "../../../test/support/createTestNotebook";
import {
  buildTestActivity,
  buildTestSlot,
  buildTestStudent,
} from "../../../test/support/recordBuilders";
import { renderApp } from "../../../test/support/renderApp";

const student = buildTestStudent({ classSlots: [buildTestSlot()] });

async function openCourseForm(records: TestRecords) {
  const app = await renderApp({ records });
  await app.openTab("More");
  await app.press("Settings");
  await app.press(/^Course/);
  return app;
}

test("a holiday removes today's class from Home", async () => {
  const app = await openCourseForm({ student: [student] });
  await app.press("Add holiday");
  fireEvent.changeText(screen.getByLabelText("Holiday name"), "Snow day");

  await app.press("Save");
  await app.press("Back");
  await app.openTab("Home");

  expect(await screen.findByText(/^Snow day, until/)).toBeOnTheScreen();
});

test("the scale of a course with grades cannot be changed", async () => {
  const activity = buildTestActivity({ studentId: student.id, status: "completed", groupGrade: 8 });

  await openCourseForm({ student: [student], activity: [activity] });

  expect(await screen.findByText(/The scale cannot change/)).toBeOnTheScreen();
  expect(screen.queryByRole("radio", { name: "0–100" })).toBeNull();
});
