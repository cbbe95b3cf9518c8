import path from "node:path";

import { generateNotebook } from "../../dev/notebooks/generateNotebook";
import type { AppDriver } from "../e2e/support/AppDriver";
import { DEMO } from "../e2e/support/demoNotebook";
import { OUTPUT_DIRECTORY } from "../e2e/support/paths";
import { TEST_WALL_CLOCK } from "../support/clock";
import { test } from "./support/fixtures";

/** Prints the previewed report, and saves what the print dialog received as a PDF. */
async function savePdf(app: AppDriver, name: string) {
  await app.press(app.t("reports.print"));
  const html = await app.page.locator("#print-frame").getAttribute("srcdoc");
  // The page is served from the app's origin, against which the font URLs resolve.
  await app.page.route("**/report.html", (route) =>
    route.fulfill({ body: html ?? "", contentType: "text/html" }),
  );
  await app.page.goto(new URL("/report.html", app.page.url()).href);
  await app.page.evaluate(() => document.fonts.ready);
  await app.page.pdf({
    path: path.join(OUTPUT_DIRECTORY, "screenshots", "reportPdfs", `${name}.pdf`),
    preferCSSPageSize: true,
  });
}

for (const locale of ["en-US", "de-DE"]) {
  test.describe(locale, () => {
    test.use({ locale });

    test("student", async ({ app }) => {
      await app.open({ notebook: "demo", path: `reports/student?targetId=${DEMO.student[0]!.id}` });
      await savePdf(app, `student-${locale}`);
    });
  });
}

test("group of 60", async ({ app }) => {
  const notebook = generateNotebook("usual", TEST_WALL_CLOCK);
  const group = notebook.group.find(({ studentIds }) => studentIds.length === 60)!;
  const activity = notebook.activity.filter(({ groupId }) => groupId === group.id);
  const activityIds = new Set(activity.map(({ id }) => id));
  const records = {
    course: notebook.course,
    student: notebook.student,
    piece: notebook.piece,
    group: [group],
    activity,
    participation: notebook.participation.filter(({ activityId }) => activityIds.has(activityId)),
    assignment: notebook.assignment.filter(({ groupId }) => groupId === group.id),
  };
  await app.open({ records, path: `reports/group?targetId=${group.id}` });
  await savePdf(app, "group");
});
