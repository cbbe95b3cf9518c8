import { test } from "./support/fixtures";

test("More and Settings", async ({ app, capture }) => {
  await app.open({ notebook: "demo", path: "more" });
  await capture("more");
  await app.press(app.t("settings.title"));
  await capture("settings");
  await app.press(app.t("settings.language"));
  await capture("language picker");
});

test("offline", async ({ app, capture }) => {
  await app.open({ records: {}, path: "more" });
  await app.setOffline(true);
  await app.waitForText(app.t("common.offline"));
  await capture("offline");
});

test("developer menu", async ({ app, capture }) => {
  await app.open({ records: {}, path: "more" });
  await app.press("Developer");
  await capture("developer menu");
});
