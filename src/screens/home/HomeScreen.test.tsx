import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import {
  buildTestActivity,
  buildTestSlot,
  buildTestStudent,
  COURSE,
} from "../../../test/support/recordBuilders";
import { renderApp } from "../../../test/support/renderApp";
import { toInstant } from "../../models/dates";

const lucia = buildTestStudent({ classSlots: [buildTestSlot({ validFrom: "2027-01-11" })] });
const noah = buildTestStudent({
  firstName: "Noah",
  lastName: "Weber",
  classSlots: [buildTestSlot({ startTime: "18:00", validFrom: "2027-01-11" })],
});

test("the next class shows the tasks set last time", async () => {
  const lastClass = buildTestActivity({
    studentId: lucia.id,
    start: "2027-01-04T17:00",
    status: "completed",
    tasks: "Bars 16–34 slowly",
  });

  await renderApp({ records: { student: [lucia], activity: [lastClass] } });

  expect(await screen.findByText("Bars 16–34 slowly")).toBeOnTheScreen();
});

test("completing a class does not put the next one under a second tap", async () => {
  const app = await renderApp({ records: { student: [lucia, noah] } });

  await app.press("Complete");

  await screen.findByText("1 of 2 completed");
  expect(screen.queryByRole("button", { name: "Complete" })).toBeNull();
  expect(app.services.device.haptics).toEqual(["success"]);
});

test("Undo makes a completed class planned again", async () => {
  const app = await renderApp({ records: { student: [lucia, noah] } });
  await app.press("Complete Noah Weber");
  await screen.findByText("1 of 2 completed");

  await app.press("Undo");

  expect(await screen.findByText("0 of 2 completed")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Complete Noah Weber" })).toBeOnTheScreen();
});

test("a completion that cannot be stored is reported and taken back", async () => {
  const app = await renderApp({ records: { student: [lucia] } });
  jest.spyOn(app.getNotebook(), "write").mockRejectedValue(new Error("Disk full"));

  await app.press("Complete");

  expect(await screen.findByText("This could not be saved. Please try again.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Complete" })).toBeOnTheScreen();
});

test("on return the next day, the missed class is to complete and the next is named", async () => {
  const listenerSpy = jest.spyOn(AppState, "addEventListener");
  await renderApp({ records: { student: [lucia] } });
  await screen.findByRole("button", { name: "Complete" });

  jest.setSystemTime(toInstant("2027-01-12T08:00"));
  act(() => listenerSpy.mock.calls.forEach(([, listener]) => listener("active")));

  expect(await screen.findByText("No classes today")).toBeOnTheScreen();
  expect(await screen.findByText("To complete")).toBeOnTheScreen();
  expect(await screen.findByText(/Jan 18|18 Jan/)).toBeOnTheScreen();
});

test("only the exams of the next 7 days are listed", async () => {
  const exam = { studentId: lucia.id, type: "exam" as const };
  const activity = [
    buildTestActivity({ ...exam, title: "Scales", start: "2027-01-18T10:00" }),
    buildTestActivity({ ...exam, title: "Studies", start: "2027-01-19T10:00" }),
  ];

  await renderApp({ records: { student: [lucia], activity } });

  expect(await screen.findByText(/Scales/)).toBeOnTheScreen();
  expect(screen.queryByText(/Studies/)).toBeNull();
});

test("a crowded day hides the finished classes until Show all", async () => {
  const morningClasses = Array.from({ length: 14 }, (_, index) =>
    buildTestActivity({
      studentId: noah.id,
      start: `2027-01-11T09:${10 + index}`,
      status: "completed",
      title: `Lesson ${index}`,
    }),
  );
  const app = await renderApp({ records: { student: [lucia, noah], activity: morningClasses } });
  await screen.findByRole("button", { name: "Complete Noah Weber" });
  expect(screen.queryByText(/Lesson 0/)).toBeNull();

  await app.press("Show all 15");

  expect(await screen.findByText(/Lesson 0/)).toBeOnTheScreen();
});

test("Home shows an absence on return from the class", async () => {
  const app = await renderApp({ records: { student: [lucia] } });
  await app.press("Complete");
  await app.press(/Lucía Ferrer/);
  await app.press("Lucía Ferrer: Absent", "radio");

  await app.press("Back");

  expect(await screen.findByText("Absent")).toBeOnTheScreen();
  expect(await screen.findByText("No more classes today")).toBeOnTheScreen();
});

test("with students but no weekly classes, Home leads to the students", async () => {
  const app = await renderApp({ records: { student: [buildTestStudent()] } });

  await app.press("Go to students");

  expect(await screen.findByText("Lucía Ferrer")).toBeOnTheScreen();
});

test("after the last class of the course, Home offers the course change", async () => {
  await renderApp({
    records: { course: [{ ...COURSE, endDate: "2027-01-15" }], student: [lucia] },
    now: "2027-01-12T10:00",
  });

  expect(await screen.findByText(`No classes are left in ${COURSE.name}.`)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Course change" })).toBeOnTheScreen();
});

test("on return the next day, yesterday's class is never shown as today's", async () => {
  const listenerSpy = jest.spyOn(AppState, "addEventListener");
  await renderApp({ records: { student: [lucia] } });
  await screen.findByRole("button", { name: "Complete" });

  jest.setSystemTime(toInstant("2027-01-12T08:00"));
  act(() => listenerSpy.mock.calls.forEach(([, listener]) => listener("active")));

  expect(screen.queryByText("Lucía Ferrer")).not.toBeOnTheScreen();
  expect(await screen.findByText("No classes today")).toBeOnTheScreen();
});
