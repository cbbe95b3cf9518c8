import { buildTestStudent } from "../support/recordBuilders";
import type { AppDriver } from "./support/AppDriver";
import { expect, test } from "./support/serverFixtures";
import { enterEmailAndCode, enterRecoveryKey, saveRecoveryKey } from "./support/signInSteps";

async function editStudent(app: AppDriver, label: string, text: string) {
  await app.press("Edit");
  await app.fill(label, text);
  await app.press("Save");
}

test("two browser profiles share one notebook and merge their offline edits", async ({
  app,
  secondApp,
  server,
}) => {
  const student = buildTestStudent();
  await app.open({ records: { student: [student] }, apiUrl: server.url });
  await app.press("Sign in to sync");
  await enterEmailAndCode(app, server);
  const recoveryKey = await saveRecoveryKey(app);
  await app.openTab("more");
  await app.waitForText("Synced just now");

  await secondApp.open({ apiUrl: server.url });
  await secondApp.press("I already have a notebook");
  await enterEmailAndCode(secondApp, server);
  await enterRecoveryKey(secondApp, recoveryKey);

  for (const device of [app, secondApp]) {
    await device.openTab("students");
    await device.press("Lucía Ferrer");
    await device.setOffline(true);
    await device.waitForText("Offline, changes saved");
  }
  await editStudent(app, "First name", "Luz");
  await editStudent(secondApp, "Last name", "Ferrer Soler");

  const firstPush = app.page.waitForResponse((response) => response.request().method() === "POST");
  await app.setOffline(false);
  await firstPush;
  await secondApp.setOffline(false);
  await secondApp.waitForText("Luz Ferrer Soler");

  await expect(async () => {
    await app.reload();
    await expect(app.page.getByText("Luz Ferrer Soler").last()).toBeVisible({ timeout: 3_000 });
  }).toPass();
});
