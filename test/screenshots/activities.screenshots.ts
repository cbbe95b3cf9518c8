import { expect } from "@playwright/test";

import type { Activity } from "../../src/models/activity";
import { getDatePart } from "../../src/models/dates";
import type { AppDriver } from "../e2e/support/AppDriver";
import { DEMO } from "../e2e/support/demoNotebook";
import { buildTestActivity, COURSE } from "../support/recordBuilders";
import { test } from "./support/fixtures";

const lucia = DEMO.student.find(({ firstName }) => firstName === "Lucía")!;
const quartet = DEMO.group.find(({ name }) => name === "String Quartet")!;
const orchestra = DEMO.group.find(({ name }) => name === "Youth strings")!;

function openActivity(app: AppDriver, fields: Partial<Activity>) {
  const activity = buildTestActivity({
    courseId: lucia.courseId,
    start: "2027-01-11T12:00",
    ...fields,
  });
  const path = `activities/${getDatePart(activity.start)}/${activity.id}`;
  return app.open({ notebook: "demo", records: { activity: [activity] }, path });
}

async function scrollToText(app: AppDriver, text: string) {
  const element = app.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  await element.evaluate((node) => node.scrollIntoView({ block: "start" }));
}

test("Home", async ({ app, capture }) => {
  await app.open({ notebook: "demo" });
  await app.waitForText(app.t("home.schedule"));
  await capture("home");
  await app.press(app.t("activities.complete"));
  await capture("home-completed");
  await expect(async () => {
    await app.page.mouse.move(300, 300);
    await app.page.mouse.wheel(0, 2000);
    await expect(app.page.getByText(app.t("home.nextDays"))).toBeVisible({ timeout: 1000 });
  }).toPass();
  await capture("home-end");
  await app.page.mouse.move(300, 300);
  await app.page.mouse.wheel(0, -10_000);
  await app.waitForText(app.t("activities.lastTasks"));
  await app.press("Lucía Ferrer");
  await app.waitForText(app.t("activities.evaluation"));
  await capture("individual-class");
});

test("Home on a free day", async ({ app, capture }) => {
  await app.open({ notebook: "demo", now: "2027-01-17T10:00:00+01:00" });
  await app.waitForText(app.t("home.next"));
  await capture("home-free-day");
});

test("Home without a timetable", async ({ app, capture }) => {
  await app.open({ records: { course: [COURSE] } });
  await app.waitForText(app.t("home.emptyTimetable"));
  await capture("home-empty");
  await app.goTo("rubrics");
  await app.waitForText(app.t("rubrics.emptyTitle"));
  await capture("rubrics-empty");
});

test("A group class", async ({ app, capture }) => {
  await openActivity(app, { groupId: quartet.id, room: "Room 3" });
  await app.waitForText(app.t("common.attendance.title"));
  await capture("group-planned");
  await app.press(app.t("activities.complete"));
  await app.page
    .getByRole("radio", { name: app.t("common.attendance.late") })
    .nth(1)
    .click();
  await app.page
    .getByRole("radio", { name: app.t("common.attendance.absent") })
    .nth(3)
    .click();
  await app.fill(app.t("activities.groupGrade"), "8");
  await app.waitForText(app.t("activities.clearGrades"));
  await capture("group-completed");
  await app.press(app.t("activities.individualGrades"));
  await app.fill(app.t("common.grade"), "11");
  await capture("individual-grades");
  await app.fill(app.t("common.grade"), "9");
  await app.press(app.t("common.close"));
  await app.press(app.t("common.moreActions"));
  await capture("menu");
  await app.press(app.t("activities.cancelWithMakeUp"));
  await capture("cancel-graded");
  await app.press(app.t("activities.cancel"));
  await app.waitForText(app.t("activities.reinstate"));
  await capture("cancelled");
  await app.goTo(`groups/${quartet.id}`);
  await app.press(app.t("students.tabs.activities"), "tab");
  await app.waitForText(app.t("activities.makeUpsOwed"));
  await capture("group-activities");
});

test("A large group", async ({ app, capture }) => {
  await openActivity(app, { groupId: orchestra.id, type: "concert", title: "Winter concert" });
  await app.press(app.t("common.moreActions"));
  await app.press(app.t("activities.move"));
  await app.fill(app.t("activities.start"), "2027-01-11T17:30");
  await capture("move");
  await app.press(app.t("common.close"));
  await app.press(app.t("activities.complete"));
  await app.page
    .getByRole("radio", { name: app.t("common.attendance.absent") })
    .nth(1)
    .click();
  await app.waitForText(app.t("activities.attendanceCount.absent", { count: 1 }));
  await capture("large-group");
  await app.press(app.t("activities.addRecording"));
  await app.fill(app.t("activities.recordingLink"), "example.org/concert");
  await app.press(app.t("common.save"));
  await app.waitForText(app.t("validation.link"));
  await capture("add-recording");
});

test("Scoring a rubric", async ({ app, capture }) => {
  await openActivity(app, { studentId: lucia.id, type: "exam" });
  await app.press(app.t("activities.complete"));
  await app.press(app.t("activities.useRubric"));
  await capture("rubric-picker");
  await app.press(app.t("rubrics.addStarter", { name: app.t("rubrics.starters.performance") }));
  await app.press(app.t("rubrics.levels.good"), "radio");
  await scrollToText(app, app.t("activities.evaluation"));
  await capture("rubric-scoring");
});

test("The editor", async ({ app, capture }) => {
  await app.open({ notebook: "demo", path: "activities/edit" });
  await app.press(app.t("common.save"));
  await capture("editor-invalid");
  await app.press(app.t("activities.chooseTarget"));
  await capture("editor-target");
  await app.fill(app.t("common.search"), "lucia");
  await app.press("Lucía Ferrer", "radio");
  await app.press(app.t("activities.copyLastClass"));
  await capture("editor");
  await scrollToText(app, app.t("activities.evaluation"));
  await capture("editor-end");
});

test("Rubrics and the course", async ({ app, capture }) => {
  await app.open({ notebook: "demo", path: "rubrics" });
  await app.waitForText(app.t("rubrics.startersTitle"));
  await capture("rubrics");
  await app.press(DEMO.rubric[0]!.name);
  await app.waitForText(app.t("rubrics.edit"));
  await capture("rubric-editor");
  await app.goTo("course/edit");
  await app.waitForText(app.t("course.scaleLocked"));
  await capture("course");
  await app.page.getByText(app.t("course.scaleLocked")).scrollIntoViewIfNeeded();
  await capture("course-end");
});
