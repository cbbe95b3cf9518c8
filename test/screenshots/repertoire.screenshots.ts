import { createRecord } from "../../src/models/recordChange";
import { DEMO } from "../e2e/support/demoNotebook";
import { choosePdfFile, printScorePdf } from "../e2e/support/scorePdf";
import { buildTestActivity, buildTestStudent } from "../support/recordBuilders";
import { test } from "./support/fixtures";

const [bruch, partita] = DEMO.piece;
const lucia = DEMO.student[0]!;
const quartet = DEMO.group.find(({ name }) => name === "String Quartet")!;

function buildRecital(fields: Parameters<typeof buildTestActivity>[0]) {
  return buildTestActivity({
    courseId: lucia.courseId,
    studentId: lucia.id,
    type: "recital",
    pieceIds: [bruch!.id, partita!.id],
    ...fields,
  });
}

test("list", async ({ app, capture }) => {
  await app.open({ notebook: "demo", path: "repertoire" });
  await app.waitForText("Concerto in A minor");
  await capture("list");
  await app.press(app.t("common.instrument"));
  await capture("filter picker");
  await app.press("Violin", "radio");
  await app.press(app.t("common.sortBy"));
  await capture("sort picker");
  await app.press(app.t("repertoire.fields.difficulty"), "radio");
  await capture("list filtered by difficulty");
  await app.fill(app.t("repertoire.searchPlaceholder"), "kazoo");
  await capture("no results");
});

test("empty library and form", async ({ app, capture }) => {
  const student = buildTestStudent();
  await app.open({ records: { student: [student] }, path: "repertoire" });
  await app.waitForText(app.t("repertoire.emptyTitle"));
  await capture("empty");
  await app.press(app.t("common.add"));
  await capture("new piece");
  await app.fill(app.t("repertoire.fields.title"), "Syrinx");
  await choosePdfFile(app, app.t("scores.attach"), {
    name: "Syrinx.docx",
    buffer: Buffer.from("PK"),
  });
  await app.press(app.t("repertoire.addLink"));
  await app.fill(app.t("repertoire.linkLabel", { number: 1 }), "imslp.org/wiki/Syrinx");
  await app.press(app.t("common.save"));
  await (await app.findControl(app.t("repertoire.addLink"))).scrollIntoViewIfNeeded();
  await capture("form errors");
  await app.fill(app.t("repertoire.linkLabel", { number: 1 }), "");
  await app.press(app.t("common.save"));
  await app.press(app.t("repertoire.open"));
  await app.waitForText(app.t("repertoire.noActivities"));
  await capture("detail of a new piece");
});

test("detail", async ({ app, browser, capture }) => {
  const recital = buildRecital({
    title: "Autumn recital",
    start: "2026-11-20T18:30",
    status: "completed",
    recordingUrl: "https://video.example.org/autumn",
  });
  await app.open({
    notebook: "demo",
    changes: [createRecord("activity", recital)],
    path: `repertoire/${bruch!.id}`,
  });
  await app.press(app.t("common.edit"));
  await choosePdfFile(app, app.t("scores.attach"), {
    name: "Bruch Op. 26.pdf",
    buffer: await printScorePdf(browser, 3),
  });
  await app.waitForText("Bruch Op. 26.pdf");
  await capture("form with a score");
  await app.press(app.t("common.save"));
  await app.waitForText(app.t("scores.open"));
  await capture("detail");
  await app.page.getByText("Autumn recital").scrollIntoViewIfNeeded();
  await capture("detail activities");
  await app.press(app.t("repertoire.deletion.action"));
  await app.waitForText(app.t("repertoire.deletion.archive"));
  await capture("delete confirmation");
});

test("student and group", async ({ app, capture }) => {
  await app.open({ notebook: "demo", path: `students/${lucia.id}` });
  await app.waitForText(bruch!.title);
  await capture("student overview");
  await app.page
    .getByRole("tab", { name: app.t("common.tabs.repertoire") })
    .last()
    .click();
  await app.waitForText(app.t("repertoire.inGroups"));
  await capture("student repertoire");
  await app.press(
    app.t("repertoire.changeStatus", {
      status: app.t("repertoire.statuses.learning"),
      name: bruch!.title,
    }),
  );
  await capture("status sheet");
  await app.press(app.t("common.close"));
  await app.press(app.t("repertoire.assign"));
  await app.press("American Quartet", "checkbox");
  await capture("assign");
  await app.fill(app.t("repertoire.searchPlaceholder"), "Csárdás");
  await capture("assign without results");
  await app.press(app.t("repertoire.picker.create"));
  await capture("create on the spot");
  await app.goTo(`groups/${quartet.id}`);
  await app.waitForText(app.t("repertoire.statuses.learning"));
  await capture("group overview");
});

test("activities", async ({ app, capture }) => {
  const recital = buildRecital({ title: "New Year recital", start: "2027-01-11T12:00" });
  await app.open({ notebook: "demo", changes: [createRecord("activity", recital)] });
  await app.waitForText(bruch!.title);
  await capture("home");
  await app.goTo(`activities/2027-01-11/${recital.id}`);
  await app.press(app.t("common.edit"));
  await (await app.findControl(app.t("repertoire.addPieces"))).scrollIntoViewIfNeeded();
  await capture("activity editor");
  await app.press(app.t("repertoire.addPieces"));
  await app.waitForText(app.t("repertoire.picker.library"));
  await capture("activity picker");
  await app.press(app.t("common.done"));
  await app.press(app.t("common.cancel"));
  await app.page
    .getByRole("button", { name: app.t("activities.complete"), exact: true })
    .last()
    .click();
  await app.waitForText(app.t("repertoire.performed.offer", { count: 2 }));
  await capture("performed offer");
  await app.press(app.t("repertoire.performed.action"));
  await app.waitForText(app.t("repertoire.performed.done"));
  await capture("activity pieces");
});
