import { test } from "./support/fixtures";

test("charts", async ({ app, capture }) => {
  await app.open({ notebook: "demo", path: "statistics" });
  await app.waitForText(app.t("statistics.spaceUsage"));
  await capture("overview");
  for (const pageNumber of [2, 3, 4]) {
    await app.page.mouse.move(300, 400);
    await app.page.mouse.wheel(0, 650);
    await capture(`page ${pageNumber}`);
  }
  await app.press(new RegExp(`: ${app.t("statistics.composers")}$`));
  await capture("all composers");
});

test("empty", async ({ app, capture }) => {
  await app.open({ records: {}, path: "statistics" });
  await app.waitForText(app.t("statistics.spaceUsage"));
  await capture("empty");
});
