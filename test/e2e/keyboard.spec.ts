import type { Locator } from "@playwright/test";

import { buildTestStudent } from "../support/recordBuilders";
import type { AppDriver } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";

const MAX_TAB_STOP_COUNT = 60;

/** Presses Tab until `control` has the focus, which must then be drawn. */
async function tabTo(app: AppDriver, control: Locator) {
  for (let stopIndex = 0; stopIndex < MAX_TAB_STOP_COUNT; stopIndex++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await app.page.keyboard.press("Tab");
  }
  await expect(control).toBeFocused();
  await expect(control).toHaveCSS("outline-style", "solid");
}

async function pressWithKey(
  app: AppDriver,
  key: string,
  ...query: Parameters<AppDriver["findControl"]>
) {
  await tabTo(app, await app.findControl(...query));
  await app.page.keyboard.press(key);
}

test.use({ viewport: { width: 1280, height: 800 } });

test("a group is created with the keyboard alone", async ({ app }) => {
  await app.open({ records: { student: [buildTestStudent()] } });

  await pressWithKey(app, "Enter", "Groups", "tab");
  await pressWithKey(app, "Enter", "Add");
  await expect(app.page.getByLabel("Name", { exact: true })).toBeFocused();
  await app.page.keyboard.type("Piano Trio");
  await pressWithKey(app, "Space", "Choose students");
  await pressWithKey(app, "Space", "Lucía Ferrer", "checkbox");
  await pressWithKey(app, "Enter", "Done");
  await pressWithKey(app, "Enter", "Save");

  await expect(app.page.getByRole("button", { name: /Piano Trio.*1 student/ })).toBeVisible();
});

test("Escape closes a sheet and returns the focus to its button", async ({ app }) => {
  await app.open({ records: { student: [buildTestStudent()] }, path: "groups/edit" });
  await pressWithKey(app, "Enter", "Choose students");
  await expect(app.page.getByRole("dialog")).toBeVisible();

  await app.page.keyboard.press("Escape");

  await expect(app.page.getByRole("dialog")).toBeHidden();
  await expect(await app.findControl("Choose students")).toBeFocused();
});
