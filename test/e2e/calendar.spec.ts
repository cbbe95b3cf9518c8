import { expect } from "@playwright/test";

import { buildTestSlot, buildTestStudent } from "../support/recordBuilders";
import { test } from "./support/fixtures";
import { swipeTouch } from "./support/swipeTouch";

test.use({ hasTouch: true });

const student = buildTestStudent({ classSlots: [buildTestSlot()] });

test("the week follows a sideways swipe, and a tap beside a class plans at its time", async ({
  app,
}) => {
  await app.open({ records: { student: [student] }, path: "calendar" });
  await app.waitForText("Lucía F.");

  await swipeTouch(app.page, { x: 320, y: 420 }, { x: 100, y: 420 });
  await app.waitForText("Week of 18–24 January");
  const tile = await app.findControl(/^Class · Lucía Ferrer · Monday,? 18 January/);
  await tile.click({ trial: true });
  const box = (await tile.boundingBox())!;
  await app.page.touchscreen.tap(box.x + box.width * 1.5, box.y + 10);

  await expect(app.page).toHaveURL(/start=2027-01-19T17(:|%3A)00/);
});
