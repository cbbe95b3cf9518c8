import { test } from "./support/fixtures";

const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";

// The preview's database runs in a worker, so a query hangs or fails with its message.

test("loading", async ({ app, page, capture }) => {
  await app.open({ records: {}, path: "more" });
  await app.findControl(app.t("more.contacts"));
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => undefined;
  });
  await app.press(app.t("more.contacts"));
  await page.getByRole("progressbar").waitFor();
  await capture("loading");
});

test("failed query", async ({ app, page, capture }) => {
  await app.open({ records: {}, path: "more" });
  await app.findControl(app.t("more.contacts"));
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error("The database worker is unavailable.");
    };
  });
  await app.press(app.t("more.contacts"));
  await app.waitForText(app.t("common.loadFailed"));
  await capture("failed query");
});

test("deleted record", async ({ app, capture }) => {
  await app.open({ records: {}, path: `students/${UNKNOWN_ID}` });
  await app.waitForText(app.t("common.notFound"));
  await capture("deleted record");
});
