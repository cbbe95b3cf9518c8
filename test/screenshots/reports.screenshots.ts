import { DEMO } from "../e2e/support/demoNotebook";
import { test } from "./support/fixtures";

const FIRST_TERM_NAME = DEMO.course[0]!.terms[0]!.name;

test("term grades", async ({ app, capture }) => {
  await app.open({ notebook: "demo", path: "term-grades" });
  await app.press(FIRST_TERM_NAME, "radio");
  await app.waitForText("Sofía Álvarez");
  await capture("term grades");
  await app.press("String Quartet", "radio");
  await app.waitForText(app.t("reports.termGrades.fillBlanks"));
  await capture("term grades of a group");
  await app.press("Marco Conti");
  await capture("final grade");
});

test("report", async ({ app, capture }) => {
  await app.open({ notebook: "demo", path: `reports?studentId=${DEMO.student[0]!.id}` });
  await app.press(app.t("reports.period"));
  await app.press(FIRST_TERM_NAME, "radio");
  await capture("choices");
  await app.press(app.t("reports.previewCount", { count: 1 }));
  await app.waitForText(app.t("reports.finalGrade"));
  await capture("preview");
  await app.page.mouse.move(180, 400);
  await app.page.mouse.wheel(0, 900);
  await capture("preview scrolled");
  await app.press(app.t("common.back"));
  await app.press(app.t("reports.for.everyStudent"), "radio");
  await capture("everyone");
  await app.press(app.t("reports.previewCount", { count: DEMO.student.length }));
  await app.waitForText(app.t("reports.print"));
  await capture("preview of everyone");
});

test("empty", async ({ app, capture }) => {
  await app.open({ records: {}, path: "reports" });
  await app.waitForText(app.t("reports.emptyTitle"));
  await capture("no students");
  await app.goTo("term-grades");
  await capture("no terms");
});
