import { range } from "es-toolkit";

import type { AppDriver } from "./support/AppDriver";
import { chooseCsvFile } from "./support/chooseCsvFile";
import { selectEveryoneForNextCourse } from "./support/courseChangeSteps";
import { addMondayClass } from "./support/rosterSteps";
import { expect, test } from "./support/serverFixtures";
import { resumeAt } from "./support/shiftClock";
import { enterEmailAndCode, enterRecoveryKey, saveRecoveryKey } from "./support/signInSteps";

const OTHER_WEEKDAYS = ["Tuesday", "Wednesday", "Thursday", "Friday"];
const INSTRUMENTS = ["Violin", "Viola", "Cello", "Flute", "Horn"];
const CLASS_LIST = [
  "First name,Last name,Instrument,Level,Schedule",
  "Lucía,Ferrer,Violin,Grade 4,",
  "Marco,Bianchi,Cello,Grade 5,Monday 16:00–16:45 (Room 3)",
  ...range(16).map(
    (index) =>
      `Student,${index + 1},Violin,Grade 2,${OTHER_WEEKDAYS[index % 4]} ${15 + Math.floor(index / 4)}:00`,
  ),
].join("\n");
const ORCHESTRA_LIST = [
  "First name,Last name,Instrument",
  "Lucía,Ferrer,Violin",
  ...range(59).map((index) => `Player,${index + 1},${INSTRUMENTS[index % 5]}`),
].join("\n");

async function importStudents(app: AppDriver, csvText: string, rowCount: number) {
  await app.press("Import from CSV");
  await chooseCsvFile(app, "Choose file", "students.csv", csvText);
  await app.waitForText("Match the columns");
  await app.press("Continue");
  await app.press(`Import ${rowCount} rows`);
  await app.waitForText(/students imported/);
  await app.press("Done");
}

async function addGroup(app: AppDriver, name: string, time: string, memberNames: string[]) {
  await app.press("Add");
  await app.fill("Name", name);
  await addMondayClass(app, time);
  if (memberNames.length > 0) {
    await app.press("Choose students");
    for (const memberName of memberNames) {
      await app.fill("Search", memberName);
      await app.press(memberName, "checkbox");
    }
    await app.press("Done");
  }
  await app.press("Save");
  await expect(app.page.getByText("New group")).toBeHidden();
}

async function addPeriod(app: AppDriver, kind: string, firstDay: string, lastDay: string) {
  await app.press(`Add ${kind}`);
  await app.fill("First day", firstDay);
  await app.fill("Last day", lastDay);
}

async function planActivity(app: AppDriver, type: string, targetName: string, start: string) {
  await app.press("New activity");
  await app.press(type, "radio");
  await app.press("Choose a student or group");
  await app.fill("Search", targetName);
  await app.press(targetName, "radio");
  await app.fill("Start", start);
}

async function saveActivity(app: AppDriver) {
  await app.press("Save");
  await app.waitForText(/^Planned for/);
}

async function setUpCourse(app: AppDriver) {
  for (const label of ["Continue", "Continue", "Continue", "Start"]) await app.press(label);
  await app.openTab("students");
  await importStudents(app, CLASS_LIST, 18);
  await app.fill("Name, instrument or guardian", "Lucía");
  await app.press("Lucía Ferrer");
  await app.press("Add weekly class");
  await app.fill("Time", "17:00");
  await app.press("Save");
  await app.waitForText(/^Today.*17:00/);
  await app.press("Back");

  await app.openTab("groups");
  await addGroup(app, "String Duo", "18:00", ["Lucía Ferrer", "Marco Bianchi"]);
  await addGroup(app, "Trio", "19:00", ["Marco Bianchi", "Student 11", "Student 12"]);
  await addGroup(app, "Orchestra", "20:00", []);
  await app.press("Orchestra");
  await importStudents(app, ORCHESTRA_LIST, 60);
  await app.waitForText("60 students");
  await app.press("Back");

  await app.openTab("more");
  await app.press("Settings");
  await app.press("Course, terms and holidays");
  await addPeriod(app, "term", "2026-09-14", "2026-12-18");
  await addPeriod(app, "term", "2027-01-07", "2027-06-18");
  await addPeriod(app, "holiday", "2026-09-28", "2026-10-02");
  await app.fill("Holiday name", "Autumn break");
  await app.press("Save");
  await expect(app.page.getByText("Autumn break")).toBeHidden();
  await app.press("Back");
  await app.openTab("home");
}

async function teachFirstWeek(app: AppDriver) {
  await app.waitForText("0 of 5 completed");
  await app.press("Complete");
  for (const name of ["Lucía Ferrer", "String Duo", "Trio", "Orchestra"]) {
    await app.press(`Complete ${name}`);
  }
  await app.waitForText("5 of 5 completed");
  await app.press("Lucía Ferrer");
  await app.fill("Grade", "8");
  await app.fill("Tasks for next class", "Kreutzer 2, slowly");
  await app.press("Back");
  await app.press("Orchestra");
  await app.fill("Name or instrument", "Player 42");
  await app.press("Player 42: Absent", "radio");
  await app.waitForText("59 present · 1 absent");
  await app.press("Back");
}

async function teachSecondWeek(app: AppDriver) {
  await app.waitForText("0 of 5 completed");
  await app.press("Marco Bianchi");
  await app.press("More actions");
  await app.press("Cancel and owe a make-up");
  await app.press("Plan make-up");
  await app.fill("Start", "2026-10-10T10:00");
  await saveActivity(app);
  await app.press("Back");

  await app.waitForText("Kreutzer 2, slowly");
  await app.press("Lucía Ferrer");
  await app.press("Lucía Ferrer: Absent", "radio");
  await app.press("Complete");
  await app.press("Excused absence", "switch");
  await app.press("Back");
}

async function holdRecitalAndExam(app: AppDriver) {
  await planActivity(app, "Recital", "String Duo", "2026-12-12T11:00");
  await app.press("Add pieces");
  await app.press("New piece");
  await app.fill("Title", "Passacaglia");
  await app.press("Create piece");
  await app.press("Done");
  await saveActivity(app);
  await app.press("Open");
  await app.waitForText("Class notes");
  await app.press("Complete");
  await app.press("Mark pieces as performed");
  await app.fill("Group grade", "9");
  await app.press("Add recording");
  await app.fill("Recording link", "https://example.org/recital");
  await app.press("Save");
  await app.waitForText("Open recording");
  await app.press("Back");

  await planActivity(app, "Exam", "Lucía Ferrer", "2026-12-12T12:00");
  await saveActivity(app);
  await app.press("Open");
  await app.waitForText("Class notes");
  await app.press("Complete");
  await app.fill("Grade", "7");
  await app.press("Back");
}

async function sendTermReports(app: AppDriver) {
  await app.openTab("more");
  await app.press("Term grades");
  await app.press("Fill blanks with averages");
  await app.findControl(/^Lucía Ferrer, 67% attended.*Final grade: 7\.5/);

  await app.press("Create report");
  await app.press("Preview 18 reports");
  const [download] = await Promise.all([
    app.page.waitForEvent("download"),
    app.press("Share as CSV"),
  ]);
  expect(download.suggestedFilename()).toMatch(/\.zip$/);
  await app.press("Back");
  await app.press("Back");
  await app.press("Back");
  await app.openTab("home");
}

async function changeCourse(app: AppDriver) {
  await app.press("Course change");
  await selectEveryoneForNextCourse(app);
  await app.press("Start 2027–28");
  await app.press("Archive and start");
  await app.waitForText("Welcome to 2027–28");
  await app.press("Done");
}

test("a school year taught on two devices, one often offline, ends in the archive", async ({
  app: desk,
  secondApp: phone,
  server,
}) => {
  test.slow();
  const now = "2026-09-14T15:50:00+02:00";
  await desk.open({ apiUrl: server.url, now });
  await setUpCourse(desk);
  await desk.press("Sign in to sync");
  await enterEmailAndCode(desk, server);
  const recoveryKey = await saveRecoveryKey(desk);
  await desk.openTab("more");
  await desk.waitForText("Synced just now");
  await desk.openTab("home");

  await phone.open({ apiUrl: server.url, now });
  await phone.press("I already have a notebook");
  await enterEmailAndCode(phone, server);
  await enterRecoveryKey(phone, recoveryKey);
  await phone.waitForText("0 of 5 completed");
  await phone.setOffline(true);
  await teachFirstWeek(phone);
  await resumeAt(phone.page, "2026-09-21T15:50:00+02:00");
  await teachSecondWeek(phone);
  await resumeAt(phone.page, "2026-09-28T15:50:00+02:00");
  await phone.waitForText(/^Autumn break, until/);
  await resumeAt(phone.page, "2026-10-10T09:55:00+02:00");
  await phone.waitForText("10:00–10:45 · Room 3");
  await phone.press("Complete");
  await phone.waitForText("Present");
  await phone.setOffline(false);
  await phone.openTab("more");
  await phone.waitForText("Synced just now");
  await phone.setOffline(true);

  await resumeAt(desk.page, "2026-12-12T10:50:00+01:00");
  await holdRecitalAndExam(desk);
  await resumeAt(desk.page, "2026-12-19T10:00:00+01:00");
  await sendTermReports(desk);
  await resumeAt(desk.page, "2027-09-01T10:00:00+02:00");
  await changeCourse(desk);

  await phone.openTab("students");
  await phone.setOffline(false);
  // Each resume starts a sync, and the other device may not have pushed before the first.
  await expect(async () => {
    await resumeAt(phone.page, "2027-09-01T11:00:00+02:00");
    await expect(phone.page.getByText("2027–28 · 77 students")).toBeVisible({ timeout: 3_000 });
  }).toPass();
  await phone.fill("Name, instrument or guardian", "Lucía");
  await phone.press(/Lucía Ferrer.*Grade 5/);
  await phone.press("2026–27 · Grade 4");
  await phone.waitForText("Archive 2026–27 · read-only");
  await phone.waitForText("83%");
  await phone.press("Activities", "tab");
  await phone.waitForText("Exam · Present · 7.0");
});
