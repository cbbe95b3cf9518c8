import { test } from "./support/fixtures";

test("onboarding", async ({ app, capture }) => {
  await app.open();
  await capture("language");
  await app.press(app.t("common.continue"));
  await capture("course");
  await app.fill(app.t("onboarding.courseName"), "");
  await app.press(app.t("common.continue"));
  await capture("course without a name");
  await app.fill(app.t("onboarding.courseName"), "2026–27");
  await app.press(app.t("common.continue"));
  await capture("grading scale");
  await app.press(app.t("common.continue"));
  await capture("sign-in step");
  await app.press(app.t("onboarding.start"));
  await app.waitForText(app.t("common.tabs.students"));
  await app.waitForText(app.t("home.emptyTimetable"));
  await capture("first home");
});
