import { COURSE } from "../support/recordBuilders";
import { expect, test } from "./support/serverFixtures";

test("the demo notebook loads from the developer menu and survives a reload", async ({ app }) => {
  await app.open({ records: { course: [{ ...COURSE, name: "First course" }] }, path: "more" });
  await app.press("Developer");
  await app.press("Load the demo notebook");
  await app.waitForText("Notebook loaded");

  await app.goTo("more");

  await app.waitForText("2026–27");
  await expect(app.page.getByText("First course")).toBeHidden();
});

test("a second profile has its own notebook and reaches the real server", async ({
  app,
  secondApp,
  server,
}) => {
  await app.open({ notebook: "demo", apiUrl: server.url });
  const healthResponse = secondApp.page.waitForResponse(`${server.url}/health`);

  await secondApp.open({ apiUrl: server.url });

  await secondApp.waitForText("Welcome to Ledgerline");
  expect((await healthResponse).ok()).toBe(true);
});

test("the page itself cannot scroll", async ({ app }) => {
  await app.open({ records: {} });
  await app.waitForText("No classes today");

  await app.page.evaluate(() => window.scrollTo(0, 100));

  expect(await app.page.evaluate(() => window.scrollY)).toBe(0);
});
