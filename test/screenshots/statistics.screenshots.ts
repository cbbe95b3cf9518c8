import { test } from "./support/fixtures";

test("charts", async ({ app, capture }) => {
  await app.open({ notebook: "demo", path: "statistics" });
  await app.waitForText(app.t("statistics.spaceUsage"));
  await capture("overview");
  for (const name of ["composers", "styles", "ages", "activityTypes"] as const) {
    await app.page
      .getByRole("heading", { name: app.t(`statistics.${name}`), exact: true })
      .evaluate((heading) => heading.scrollIntoView());
    await capture(name);
  }
  await app.press(new RegExp(`: ${app.t("statistics.composers")}$`));
  await capture("all composers");
});

test("empty", async ({ app, capture }) => {
  await app.open({ records: {}, path: "statistics" });
  await app.waitForText(app.t("statistics.spaceUsage"));
  await capture("empty");
});
