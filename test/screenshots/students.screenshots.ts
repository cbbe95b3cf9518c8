import { buildActivity } from "../../src/models/activity";
import { getOccurrenceId } from "../../src/models/occurrences";
import { DEMO } from "../e2e/support/demoNotebook";
import { buildTestSlot, buildTestStudent, COURSE } from "../support/recordBuilders";
import { test } from "./support/fixtures";

const lucia = DEMO.student.find((student) => student.lastName === "Ferrer")!;
const subjectRecord = DEMO.subjectRecord.find((record) => record.studentId === lucia.id)!;

test("list", async ({ app, capture }) => {
  await app.open({ notebook: "demo", path: "students" });
  await app.waitForText(app.t("students.individualClass"));
  await capture("list by name");
  await app.press(app.t("common.level"), "radio");
  await capture("list by level");
  await app.press(app.t("common.schedule"), "radio");
  await capture("list by schedule");
  await app.press(app.t("common.instrument"));
  await capture("instrument filter");
  await app.press(app.t("common.close"));
  await app.fill(app.t("students.searchPlaceholder"), "tuba");
  await capture("no results");
  await app.press(app.t("common.showAll"));

  await app.press(app.t("common.select"));
  await app.press("Lucía Ferrer", "checkbox");
  await app.press("Noah Weber", "checkbox");
  await capture("selection");
  await app.press(app.t("students.changeLevel"));
  await capture("change level");
  await app.press(app.t("common.close"));
  await app.press(app.t("common.delete"));
  await app.waitForText(app.t("students.withdrawInstead"));
  await capture("delete confirmation");
});

test("detail", async ({ app, capture }) => {
  await app.open({ notebook: "demo", path: `students/${lucia.id}` });
  await app.waitForText(app.t("repertoire.statuses.learning"));
  await capture("overview");
  await app.press(app.t("common.schedule"), "tab");
  await capture("schedule");
  await app.press(app.t("students.individualClass"));
  await app.waitForText(app.t("students.slot.remove"));
  await capture("weekly class form");
  await app.press(app.t("common.cancel"));
  for (const tabId of ["activities", "contacts", "tutoring"] as const) {
    await app.press(app.t(`students.tabs.${tabId}`), "tab");
    await capture(tabId);
  }
  await app.press(app.t("students.tutoring.log"));
  await capture("tutoring form");
  await app.press(app.t("common.cancel"));

  await app.press(app.t("students.tabs.overview"), "tab");
  await app.press(app.t("students.withdrawStudent"));
  await capture("withdraw confirmation");
  await app.press(app.t("students.withdraw"));
  await (await app.findControl(app.t("students.reinstate"))).scrollIntoViewIfNeeded();
  await capture("withdrawn");
});

test("subjects", async ({ app, capture }) => {
  await app.open({ notebook: "demo", path: `students/${lucia.id}?tab=subjects` });
  await app.waitForText(subjectRecord.subject);
  await capture("subjects");
  await app.press(subjectRecord.subject);
  await capture("subject");
  await app.press(app.t("subjects.addAssessment"));
  await capture("assessment form");
  await app.press(app.t("common.cancel"));
  await app.press(app.t("common.edit"));
  await capture("subject form");
});

test("form", async ({ app, capture }) => {
  await app.open({ notebook: "demo", path: "students/edit" });
  await capture("new student");
  await app.fill(app.t("students.firstName"), "Lucia");
  await app.fill(app.t("students.lastName"), "Ferrer");
  await app.fill(app.t("common.email"), "lucia@");
  await app.press(app.t("common.save"));
  await capture("form errors and duplicate");
  await app.fill(app.t("common.instrument"), "v");
  await app.press(app.t("students.slot.add"));
  await app.page.getByLabel(app.t("common.time"), { exact: true }).scrollIntoViewIfNeeded();
  await capture("slot overlap");
  await app.press(app.t("students.guardian.add"));
  await capture("guardian");
});

test("moving a slot", async ({ app, capture }) => {
  const slot = buildTestSlot();
  const student = buildTestStudent({ classSlots: [slot] });
  const plannedClass = buildActivity({
    id: getOccurrenceId(slot.id, "2027-W03"),
    courseId: COURSE.id,
    studentId: student.id,
    start: "2027-01-18T17:00",
    slotId: slot.id,
    isoWeek: "2027-W03",
  });
  await app.open({
    records: { student: [student], activity: [plannedClass] },
    path: `students/edit?studentId=${student.id}`,
  });
  await app.fill(app.t("common.time"), "18:00");
  await app.press(app.t("common.save"));
  await app.waitForText(app.t("students.slot.move"));
  await capture("move planned classes");
});

test("empty states", async ({ app, capture }) => {
  await app.open({ records: {}, path: "students" });
  await app.waitForText(app.t("students.emptyTitle"));
  await capture("no students");
  await app.press(app.t("common.add"));
  await app.fill(app.t("students.firstName"), "María de los Ángeles");
  await app.fill(app.t("students.lastName"), "de la Vega O'Neill-Özdemir");
  await app.press(app.t("common.save"));
  await app.press(app.t("students.open"));
  await capture("overview without data");
  await app.press(app.t("students.tabs.subjects"), "tab");
  await capture("no subjects");
});
