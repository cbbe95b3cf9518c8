import { expect, test } from "./support/fixtures";
import { addMondayClass, addStudent } from "./support/rosterSteps";

test("a teacher sets up, completes the day's classes and finds them after a reload", async ({
  app,
}) => {
  const studentNames = ["Lucía", "Marco", "Inès"];
  await app.open();
  for (const label of ["Continue", "Continue", "Continue", "Start"]) await app.press(label);
  await app.waitForText("No classes today");

  await app.openTab("students");
  for (const name of studentNames)
    await addStudent(app, name, name === "Lucía" ? "17:00" : undefined);

  await app.openTab("groups");
  await app.press("Add");
  await app.fill("Name", "Piano Trio");
  await addMondayClass(app, "18:15");
  await app.press("Choose students");
  for (const name of studentNames) await app.press(name, "checkbox");
  await app.press("Done");
  await app.press("Save");

  await app.openTab("home");
  await app.waitForText("0 of 2 completed");
  await (await app.findControl("Complete")).dblclick();
  await app.waitForText("1 of 2 completed");
  await app.press("Complete Piano Trio");
  await app.waitForText("2 of 2 completed");
  await app.press("Piano Trio");
  await app.press("Marco: Absent", "radio");
  await app.waitForText("2 present · 1 absent");

  await app.reload();

  await expect(app.page.getByRole("radio", { name: "Marco: Absent" })).toBeChecked();
  await app.press("Back");
  await app.waitForText("2 of 2 completed");
  await app.waitForText("2 present · 1 absent");
});
