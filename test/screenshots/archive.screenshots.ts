import { readFileSync } from "node:fs";

import type { AppDriver } from "../e2e/support/AppDriver";
import { chooseFile } from "../e2e/support/chooseFile";
import { test } from "./support/fixtures";

const NEXT_COURSE = { name: "2027–28" };

function chooseBackup(app: AppDriver, name: string, buffer: Buffer) {
  const file = { name, buffer, mimeType: "application/octet-stream" };
  return chooseFile(app, app.t("maintenance.restore.chooseFile"), file);
}

test("course change and archive", async ({ app, capture }) => {
  await app.open({ notebook: "demo", path: "archive" });
  await capture("empty archive");
  await app.press(app.t("more.courseChange"));
  await capture("new course");
  await app.press(app.t("common.continue"));
  await app.press(app.t("common.selectAll"));
  await app.fill(app.t("common.search"), "Weber");
  await app.press("Noah Weber", "checkbox");
  await app.fill(app.t("common.search"), "");
  await capture("students");
  await app.press(app.t("common.continue"));
  await app.press(app.t("archive.change.moveUp"), "switch");
  await capture("levels");
  await app.press(app.t("common.continue"));
  await app.press(app.t("common.selectAll"));
  await capture("groups");
  await app.press(app.t("common.continue"));
  await capture("summary");
  await app.press(app.t("archive.change.start", NEXT_COURSE));
  await capture("confirmation");
  await app.press(app.t("archive.change.confirm"));
  await app.waitForText(app.t("archive.change.doneTitle", NEXT_COURSE));
  await capture("started");

  await app.press(app.t("more.archive"));
  await capture("past courses");
  await app.press("2026–27");
  await capture("archived students");
  await app.press(app.t("reports.termGrades.title"));
  await capture("archived term grades");
  await app.press(app.t("common.back"));
  await app.fill(app.t("common.search"), "Weber");
  await app.press("Noah Weber");
  await app.reload();
  await app.waitForText(app.t("archive.copy.action", NEXT_COURSE));
  await capture("forgotten student");
  await app.goTo(new URL(app.page.url()).pathname.split("/students/")[0] ?? "");
  await app.press(app.t("common.tabs.groups"), "radio");
  await app.press("String Quartet");
  await capture("archived group");
  await app.press(app.t("common.back"));
  await app.press(app.t("archive.activities"), "radio");
  await capture("archived activities");
  await app.press("String Quartet");
  await capture("archived activity");

  await app.goTo("students");
  await app.fill(app.t("students.searchPlaceholder"), "Ferrer");
  await app.press("Ferrer");
  await (await app.findControl("2026–27")).scrollIntoViewIfNeeded();
  await capture("earlier years");
});

test("maintenance", async ({ app, capture }) => {
  await app.open({ notebook: "demo", path: "settings/maintenance" });
  await capture("maintenance");
  await app.press(app.t("maintenance.rename.title"));
  await capture("values");
  await app.press("Bach");
  await capture("rename");
  await app.press(app.t("common.close"));
  await app.press(app.t("common.back"));

  await app.press(app.t("maintenance.backup.title"));
  await capture("backup");
  await app.press(app.t("maintenance.backup.create"));
  await app.press(app.t("account.key.isSaved"), "switch");
  await app.press(app.t("common.continue"));
  await app.waitForText(app.t("maintenance.backup.readyTitle"));
  await capture("backup ready");
  const [download] = await Promise.all([
    app.page.waitForEvent("download"),
    app.press(app.t("maintenance.backup.share")),
  ]);
  const bytes = readFileSync(await download.path());
  await app.press(app.t("common.back"));

  await app.press(app.t("maintenance.restore.title"));
  await chooseBackup(app, download.suggestedFilename(), bytes.subarray(0, 500));
  await app.press(app.t("maintenance.restore.start"));
  await app.waitForText(app.t("maintenance.restore.problem.damaged"));
  await capture("damaged backup");
  await chooseBackup(app, download.suggestedFilename(), bytes);
  await app.waitForText(download.suggestedFilename());
  await capture("chosen backup");
  await app.press(app.t("maintenance.restore.start"));
  await app.waitForText(app.t("maintenance.restore.noneTitle"));
  await capture("restored");
});

test("restore on a new device", async ({ app, capture }) => {
  await app.open();
  await capture("onboarding");
  await app.press(app.t("maintenance.restore.title"));
  const bytes = readFileSync("test/fixtures/releases/1.0.0/backup.ledgerline");
  await chooseBackup(app, "Notebook.ledgerline", bytes);
  await app.fill(app.t("account.key.title"), "0".repeat(32));
  await app.press(app.t("common.continue"));
  await app.waitForText(app.t("maintenance.restore.problem.wrongKey"));
  await capture("wrong key");
});
