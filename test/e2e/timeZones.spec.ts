import { buildTestStudent } from "../support/recordBuilders";
import { test } from "./support/fixtures";

for (const timezoneId of ["Europe/Madrid", "America/Los_Angeles"]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("a birth date is shown as the day that was stored", async ({ app }) => {
      const student = buildTestStudent({ birthDate: "2012-03-01" });

      await app.open({ records: { student: [student] }, path: `students/${student.id}` });

      await app.waitForText(/\b1 Mar(ch)? 2012/);
    });
  });
}
