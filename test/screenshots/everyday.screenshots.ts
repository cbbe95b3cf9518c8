import { test } from "./support/fixtures";

test("the screens of a teaching day", async ({ app, capture }) => {
  const { t } = app;
  await app.open({ notebook: "demo" });
  await app.waitForText(t("home.schedule"));
  await capture("home");
  await app.press("String Quartet");
  await app.press(t("activities.complete"));
  await app.waitForText(t("activities.evaluation"));
  await capture("activity");
  await app.press(t("common.edit"));
  await capture("activity form");
  await app.press(t("common.cancel"));
  await app.press(t("common.back"));

  for (const tabName of ["groups", "repertoire", "calendar", "students"] as const) {
    await app.openTab(tabName);
    await capture(tabName);
  }
  await app.fill(t("students.searchPlaceholder"), "Lucía");
  await app.press("Lucía Ferrer");
  await capture("student");

  // Beside its list, a student's page has no Back button.
  await app.goTo("more");
  await capture("more");
  await app.press(t("more.inbox"));
  await capture("inbox");
  await app.press(t("common.back"));
  await app.press(t("settings.title"));
  await capture("settings");
  await app.goTo("term-grades");
  await app.waitForText("Sofía Álvarez");
  await capture("term grades");
});
