import { buildTestStudent } from "../support/recordBuilders";
import { DEMO } from "./support/demoNotebook";
import { expect, test } from "./support/fixtures";

const student = DEMO.student[0]!;
const records = { student: [buildTestStudent()] };

test("a link to a student's last sub-tab shows its chip", async ({ app, page }) => {
  await app.open({ notebook: "demo", path: `students/${student.id}?tab=contacts` });

  await expect(page.getByRole("tab", { name: "Contacts" })).toBeInViewport({ ratio: 1 });
});

test("a half-visible chip scrolls into view when it is selected", async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open({ records, path: `students/${records.student[0]!.id}` });
  const chip = page.getByRole("tab", { name: "Repertoire" });
  await expect(chip).toBeInViewport();
  await expect(chip).not.toBeInViewport({ ratio: 1 });

  // Unlike `click`, this does not scroll the chip into view first.
  await chip.dispatchEvent("click");

  await expect(chip).toBeInViewport({ ratio: 1 });
});

test("the time moves under the date in an input that is too narrow for both", async ({ app }) => {
  await app.open({ records, path: "activities/edit" });
  const input = app.page.getByLabel("Start", { exact: true });

  await input.evaluate((element) => (element.style.font = "32px/40px sans-serif"));

  expect((await input.boundingBox())!.height).toBeGreaterThanOrEqual(2 * 40);
});

test("a selected day's number changes colour to stay readable", async ({ app }) => {
  await app.open({ records: {}, path: "calendar", deviceSettings: { calendarView: "month" } });
  const day = await app.findControl("Tuesday 12 January", "radio");

  await day.click();

  await expect(day.getByText("12")).toHaveCSS("color", "rgb(255, 255, 255)");
});

test("a toast follows the bottom edge from the tab bar to a screen without one", async ({
  app,
  page,
}) => {
  const getToastGap = async (edgeY: number) => {
    const box = await page.getByRole("button", { name: "Undo" }).boundingBox();
    return box && Math.round(edgeY - box.y - box.height);
  };
  await app.open({ notebook: "demo" });
  await app.press("Complete");
  const tabBarBox = await page.getByRole("tablist").boundingBox();
  await expect.poll(() => getToastGap(tabBarBox!.y)).toBe(12);

  await app.press("Lucía Ferrer");

  await expect.poll(() => getToastGap(page.viewportSize()!.height)).toBe(12);
});
