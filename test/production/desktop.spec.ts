import type { AppDriver } from "../e2e/support/AppDriver";
import { addStudent } from "../e2e/support/rosterSteps";
import { enterEmailAndCode, enterRecoveryKey, saveRecoveryKey } from "../e2e/support/signInSteps";
import { expect, test } from "./support/fixtures";

async function completeOnboarding(app: AppDriver) {
  await app.open();
  for (const label of ["Continue", "Continue", "Continue", "Start"]) await app.press(label);
  await app.waitForText("No classes today");
}

test("a day's work survives an offline reload and then reaches a second computer", async ({
  app,
  secondApp,
  server,
}) => {
  await completeOnboarding(app);
  await app.openTab("students");
  await addStudent(app, "Lucía", "17:00");
  await app.openTab("home");
  await app.press("Sign in to sync");
  await enterEmailAndCode(app, server);
  const recoveryKey = await saveRecoveryKey(app);
  await expect(app.page.getByRole("heading", { name: "Today", exact: true })).toBeVisible();
  await app.openTab("more");
  await app.waitForText("Synced just now");
  await app.page.waitForFunction(() => navigator.serviceWorker.controller);

  await app.setOffline(true);
  await app.openTab("home");
  await app.press("Complete");
  await app.waitForText(/Present$/);
  await app.openTab("students");
  await addStudent(app, "Marco");
  await app.reload();

  await app.waitForText("Offline, changes saved");
  await app.waitForText("Marco");
  await app.openTab("home");
  await app.waitForText(/Present$/);

  await app.setOffline(false);
  await app.openTab("more");
  await app.waitForText("Synced just now");
  await secondApp.open();
  await secondApp.press("I already have a notebook");
  await enterEmailAndCode(secondApp, server);
  await enterRecoveryKey(secondApp, recoveryKey);

  await secondApp.waitForText(/Present$/);
  await secondApp.openTab("students");
  await secondApp.waitForText("Marco");
});

test("the browser's Back and Forward buttons retrace tabs and screens", async ({ app }) => {
  const { page } = app;
  await completeOnboarding(app);
  await app.openTab("groups");
  await app.openTab("more");
  await app.press("Settings");
  await expect(page).toHaveURL(/\/settings$/);

  for (const [direction, heading] of [
    ["goBack", "More"],
    ["goBack", "Groups"],
    ["goForward", "More"],
    ["goForward", "Settings"],
  ] as const) {
    await page[direction]();
    await expect(page.getByRole("heading", { name: heading, exact: true })).toBeVisible();
  }
});

test("More offers no developer menu", async ({ app }) => {
  await completeOnboarding(app);

  await app.openTab("more");

  await app.waitForText("Settings");
  await expect(app.page.getByText("Developer")).toHaveCount(0);
});
