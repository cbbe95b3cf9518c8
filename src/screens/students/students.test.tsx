import { fireEvent, screen } from "@testing-library/react-native";

import type { TestRecords } from "../../../test/support/createTestNotebook";
import {
  buildTestActivity,
  buildTestGroup,
  buildTestSlot,
  buildTestStudent,
} from "../../../test/support/recordBuilders";
import { renderApp } from "../../../test/support/renderApp";
import { buildContact } from "../../models/contact";
import { getOccurrenceId } from "../../models/occurrences";
import { buildParticipation } from "../../models/participation";
import { buildGuardian } from "../../models/studentForm";
import { buildSubjectRecord } from "../../models/subjectForm";

const slot = buildTestSlot();
const lucia = buildTestStudent({
  instrument: "Violin",
  level: "Grade 10",
  birthDate: "2011-03-01",
  classSlots: [slot],
  guardians: [{ ...buildGuardian(), name: "Marta Soler", phone: "+34 600 123 456" }],
});
const noah = buildTestStudent({
  firstName: "Noah",
  lastName: "Weber",
  instrument: "Cello",
  level: "Grade 2",
});

async function openStudents(records: TestRecords = {}) {
  const app = await renderApp({ records: { student: [lucia, noah], ...records } });
  await app.openTab("Students");
  await screen.findByText("Noah Weber");
  return app;
}

async function openLucia(records?: TestRecords) {
  const app = await openStudents(records);
  await app.press(/^Lucía Ferrer/);
  await screen.findByRole("tab", { name: "Overview" });
  return app;
}

async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

describe("the list", () => {
  test("the chosen sort is still set after a restart", async () => {
    const app = await openStudents();
    await app.press("Level", "radio");
    await app.restart();
    await app.openTab("Students");

    expect(await screen.findByRole("heading", { name: "Grade 2" })).toBeOnTheScreen();
  });

  test("searching for a guardian leaves only their child", async () => {
    await openStudents();
    await fillField("Name, instrument or guardian", "SOLER");

    expect(screen.getByText("Lucía Ferrer")).toBeOnTheScreen();
    expect(screen.queryByText("Noah Weber")).not.toBeOnTheScreen();
  });

  test("a search that matches only a withdrawn student offers to show them", async () => {
    const app = await openStudents({ student: [{ ...lucia, withdrawnAt: "2026-12-01" }, noah] });
    await fillField("Name, instrument or guardian", "ferrer");
    await app.press("Show withdrawn students");

    expect(await screen.findByText("Lucía Ferrer")).toBeOnTheScreen();
  });

  test("several students get a new level at once", async () => {
    const app = await openStudents();
    await app.press("Select");
    await app.press("Select all");
    await app.press("Change level");
    await fillField("Level", "Grade 5");
    await app.press("Save");

    expect(await screen.findByText("Violin · Grade 5")).toBeOnTheScreen();
    expect(screen.getByText("Cello · Grade 5")).toBeOnTheScreen();
  });

  test("a student stays selected when the long press is released", async () => {
    const app = await openStudents();

    await app.user.longPress(screen.getByText("Noah Weber"), { duration: 1500 });

    expect(await screen.findByRole("checkbox", { name: /Noah Weber/ })).toBeChecked();
  });

  test("withdrawing instead of deleting moves the student under the Withdrawn filter", async () => {
    const app = await openStudents();
    await app.user.longPress(screen.getByText("Noah Weber"));
    await app.press("Delete");
    await app.press("Withdraw instead");
    await app.press("Withdrawn", "checkbox");

    expect(await screen.findByText("Noah Weber")).toBeOnTheScreen();
    expect(screen.queryByText("Lucía Ferrer")).not.toBeOnTheScreen();
  });
});

describe("the form", () => {
  async function openNewStudent() {
    const app = await openStudents();
    await app.press("Add");
    return app;
  }

  test("a new student with a weekly class is listed with its day and time", async () => {
    const app = await openNewStudent();
    await fillField("First name", "Elif");
    await app.press("Add weekly class");
    await app.press("Thursday", "radio");
    await app.press("Save");

    expect(await screen.findByRole("button", { name: "Elif" })).toHaveTextContent(/Thu/);
  });

  test("each invalid value gets its message and nothing typed is lost", async () => {
    const app = await openNewStudent();
    await fillField("First name", "Elif");
    await fillField("Email", "elif@");
    await fillField("Date of birth", "2030-01-01");
    await app.press("Add weekly class");
    await fillField("Duration", "2");
    await app.press("Save");

    expect(await screen.findByText("Enter an address like name@example.com.")).toBeOnTheScreen();
    expect(screen.getByText("Choose a date that is not in the future.")).toBeOnTheScreen();
    expect(screen.getByText("Enter a duration from 5 to 600 minutes.")).toBeOnTheScreen();
    expect(screen.getByLabelText("First name")).toHaveDisplayValue("Elif");
  });

  test("a name that the course already has gets a warning", async () => {
    await openNewStudent();
    await fillField("First name", "lucia");
    await fillField("Last name", "Ferrer");

    expect(await screen.findByText(/Already in this course: Lucía Ferrer/)).toBeOnTheScreen();
  });

  test("a class at another student's time gets a warning", async () => {
    const app = await openNewStudent();
    await app.press("Add weekly class");

    expect(await screen.findByText(/^Overlaps Lucía Ferrer/)).toBeOnTheScreen();
  });

  test("changing the day offers to move the planned class, which then follows", async () => {
    const isoWeek = "2027-W02";
    const plannedClass = buildTestActivity({
      id: getOccurrenceId(slot.id, isoWeek),
      studentId: lucia.id,
      slotId: slot.id,
      isoWeek,
    });
    const app = await openLucia({ activity: [plannedClass] });
    await app.press("Edit");
    await app.press("Tuesday", "radio");
    await app.press("Save");
    await app.press("Move to the new time");

    expect(await screen.findByText(/^Tomorrow, /)).toBeOnTheScreen();
  });
});

describe("the detail", () => {
  const pastClass = buildTestActivity({
    studentId: lucia.id,
    start: "2027-01-04T17:00",
    status: "completed",
  });
  const history = {
    activity: [pastClass],
    participation: [{ ...buildParticipation(pastClass, lucia.id), grade: 8.5 }],
  };

  test("the header shows age, attendance and average", async () => {
    await openLucia(history);

    expect(await screen.findByText("100%")).toBeOnTheScreen();
    expect(screen.getByText("8.5")).toBeOnTheScreen();
    expect(screen.getByText("Violin · Grade 10 · 15 years")).toBeOnTheScreen();
  });

  test("one tap calls a guardian", async () => {
    const app = await openLucia();
    await app.press("Call Marta Soler");

    expect(app.services.device.openedUrls).toEqual(["tel:+34600123456"]);
  });

  test("deleting names what goes and returns to the list without the student", async () => {
    const app = await openLucia(history);
    await app.press("Delete student");
    expect(await screen.findByText(/1 activity.*1 attendance record/s)).toBeOnTheScreen();
    await app.press("Delete");

    expect(await screen.findByText("2026–27 · 1 student")).toBeOnTheScreen();
  });

  test("a logged tutoring session appears in the log", async () => {
    const app = await openLucia();
    await app.press("Tutoring log", "tab");
    await app.press("Log a session");
    await fillField("What you talked about", "Practice routine");
    await app.press("Save");

    expect(await screen.findByText(/Practice routine/)).toBeOnTheScreen();
  });

  test("a subject keeps a teacher who was created from its form", async () => {
    const app = await openLucia();
    await app.press("Subjects", "tab");
    await app.press("Add subject");
    await fillField("Subject", "Harmony");
    await app.press("New teacher");
    await fillField("Name", "Elena Ruiz");
    await app.press("Save");
    await screen.findByRole("button", { name: "Teacher, Elena Ruiz" });
    await app.press("Save");

    expect(await screen.findByRole("button", { name: "Harmony" })).toHaveTextContent(/Elena Ruiz/);
  });

  test("an assessment's grade must lie within the course's scale", async () => {
    const subjectRecord = buildSubjectRecord({
      courseId: lucia.courseId,
      studentId: lucia.id,
      subject: "Harmony",
    });
    const app = await openLucia({ subjectRecord: [subjectRecord] });
    await app.press("Subjects", "tab");
    await app.press(/Harmony/);
    await app.press("Add assessment");
    await fillField("Grade", "11");
    await app.press("Save");
    expect(await screen.findByText("Enter a grade from 0 to 10.")).toBeOnTheScreen();
    await fillField("Grade", "7,5");
    await app.press("Save");

    expect(await screen.findByRole("button", { name: "7.5" })).toBeOnTheScreen();
  });

  test("a colleague is linked from the student's side", async () => {
    const app = await openLucia({ contact: [buildContact({ name: "Elena Ruiz", phone: "600" })] });
    await app.press("Contacts", "tab");
    await app.press("Link contacts");
    await app.press(/Elena Ruiz/, "checkbox");
    await app.press("Done");

    expect(await screen.findByRole("button", { name: "Call Elena Ruiz" })).toBeOnTheScreen();
  });
});

test("an instrument and Select all add a whole section to a group", async () => {
  const app = await renderApp({ records: { student: [lucia, noah], group: [buildTestGroup()] } });
  await app.openTab("Groups");
  await app.press(/^Piano Trio/);
  await app.press("Choose students");
  await app.press("Cello", "radio");
  await app.press("Select all");
  await app.press("Done");

  expect(await screen.findByRole("button", { name: /Noah Weber/ })).toBeOnTheScreen();
  expect(screen.queryByText("Lucía Ferrer")).not.toBeOnTheScreen();
});
