import { fireEvent, screen } from "@testing-library/react-native";

import {
  buildTestActivity,
  buildTestSlot,
  buildTestStudent,
} from "../../../../test/support/recordBuilders";
import { renderApp } from "../../../../test/support/renderApp";

const lucia = buildTestStudent({
  classSlots: [buildTestSlot({ weekday: 2, validFrom: "2027-01-11" })],
});
const noah = buildTestStudent({
  firstName: "Noah",
  lastName: "Weber",
  classSlots: [buildTestSlot({ weekday: 3, durationMin: 45, validFrom: "2027-01-11" })],
});
const lastClass = buildTestActivity({
  studentId: lucia.id,
  start: "2027-01-05T17:00",
  status: "completed",
  exercises: "G minor",
});

async function openEditorForLucia() {
  const app = await renderApp({ records: { student: [lucia, noah], activity: [lastClass] } });
  await app.press("New activity");
  await app.press("Choose a student or group");
  await app.press(/Lucía Ferrer/, "radio");
  return app;
}

test("a start that the teacher set stays when the student changes, and the duration follows", async () => {
  const app = await openEditorForLucia();
  fireEvent.changeText(screen.getByLabelText("Start"), "2027-01-15T09:00");

  await app.press(/Lucía Ferrer/);
  await app.press(/Noah Weber/, "radio");

  expect(screen.getByLabelText("Start")).toHaveDisplayValue("2027-01-15T09:00");
  expect(screen.getByLabelText("Duration")).toHaveDisplayValue("45");
});

test("an overlap is pointed out and can still be saved", async () => {
  const app = await openEditorForLucia();

  fireEvent.changeText(screen.getByLabelText("Start"), "2027-01-13T17:15");
  await screen.findByText(/Overlaps with Noah Weber/);
  await app.press("Save");

  expect(await screen.findByText(/^Planned for/)).toBeOnTheScreen();
});

test("Copy last class fills in the plan", async () => {
  const app = await openEditorForLucia();

  await app.press("Copy last class");

  expect(screen.getByLabelText("Exercises")).toHaveDisplayValue("G minor");
});

test("an invalid duration and link each say what to enter", async () => {
  const app = await openEditorForLucia();
  fireEvent.changeText(screen.getByLabelText("Duration"), "601");
  fireEvent.changeText(await screen.findByLabelText("Recording link"), "ftp://example.org");

  await app.press("Save");

  expect(await screen.findByText("Enter a duration from 5 to 600 minutes.")).toBeOnTheScreen();
  expect(screen.getByText(/starts with http/)).toBeOnTheScreen();
});

async function openMakeUpForm() {
  const cancelledClass = buildTestActivity({
    studentId: lucia.id,
    start: "2027-01-11T12:00",
    durationMin: 90,
    content: "Mock audition",
    status: "cancelled",
    isMakeUpOwed: true,
  });
  const app = await renderApp({ records: { student: [lucia], activity: [cancelledClass] } });
  await app.openTab("Students");
  await app.press(/Lucía Ferrer/);
  await app.press("Activities", "tab");

  await app.press("Plan make-up");
  return app;
}

test("a make-up starts with the duration and the plan of the cancelled class", async () => {
  await openMakeUpForm();

  expect(await screen.findByLabelText("Duration")).toHaveDisplayValue("90");
  expect(screen.getByLabelText("Content")).toHaveDisplayValue("Mock audition");
});

test("a planned make-up is labelled in its row and on its page", async () => {
  const app = await openMakeUpForm();
  await app.press("Save");

  await app.press(/Make-up class/);

  expect(await screen.findByText("Make-up class")).toBeOnTheScreen();
});
