import { buildTestStudent } from "../support/recordBuilders";
import type { AppDriver } from "./support/AppDriver";
import { DEMO } from "./support/demoNotebook";
import { expect, test } from "./support/fixtures";

const PHONE = { width: 390, height: 844 };
const PORTRAIT = { width: 820, height: 1180 };
const LANDSCAPE = { width: 1180, height: 820 };

const lucia = buildTestStudent();
const marco = buildTestStudent({ firstName: "Marco", lastName: "Conti" });
const records = { student: [lucia, marco] };

const getHeading = (app: AppDriver, name: string) =>
  app.page.getByRole("heading", { name, exact: true });
const getSearchBox = (app: AppDriver) =>
  app.page.getByPlaceholder(app.t("students.searchPlaceholder"));

test.use({ viewport: LANDSCAPE });

test("the chosen student opens beside the list and is in the address", async ({ app }) => {
  await app.open({ records, path: "students" });

  await app.press("Lucía Ferrer");
  await app.press("Marco Conti");

  await expect(getHeading(app, "Marco Conti")).toBeVisible();
  await expect(getHeading(app, "Students")).toBeVisible();
  await expect(app.page).toHaveURL(new RegExp(`/students/${marco.id}$`));
});

test("resizing keeps the chosen student and the search text", async ({ app }) => {
  await app.open({ records, path: "students" });
  await getSearchBox(app).fill("Mar");
  await app.press("Marco Conti");

  await app.page.setViewportSize(PORTRAIT);
  await expect(getHeading(app, "Students")).toBeHidden();
  await expect(getHeading(app, "Marco Conti")).toBeVisible();
  await app.page.setViewportSize(LANDSCAPE);

  await expect(getSearchBox(app)).toHaveValue("Mar");
  await expect(getHeading(app, "Marco Conti")).toBeVisible();
});

test("the search text survives another tab and a phone-sized window", async ({ app }) => {
  await app.open({ records, path: "students" });
  await getSearchBox(app).fill("Mar");

  await app.openTab("groups");
  await expect(getHeading(app, "Groups")).toBeVisible();
  await app.openTab("students");
  await app.page.setViewportSize(PHONE);
  await expect(app.page.getByRole("navigation")).toBeHidden();

  await expect(getSearchBox(app)).toHaveValue("Mar");
});

test("Contacts opens without the search text of its last visit", async ({ app }) => {
  const contact = { ...DEMO.contact[0]!, studentIds: [] };
  const searchBox = app.page.getByPlaceholder(app.t("contacts.searchPlaceholder"));
  await app.open({ records: { contact: [contact] }, path: "contacts" });
  await searchBox.fill("Mar");

  await app.press("Back");
  await app.openTab("more");
  await app.press("Contacts");

  await expect(searchBox).toHaveValue("");
});

test("resizing keeps the search text of Contacts", async ({ app }) => {
  const contact = { ...DEMO.contact[0]!, studentIds: [] };
  const searchBox = app.page.getByPlaceholder(app.t("contacts.searchPlaceholder"));
  await app.open({ records: { contact: [contact] }, path: "contacts" });
  await searchBox.fill("Mar");

  await app.page.setViewportSize(PHONE);
  await expect(app.page.getByRole("navigation")).toBeHidden();

  await expect(searchBox).toHaveValue("Mar");
});

test("the sidebar shows a tab that is already mounted", async ({ app }) => {
  await app.open({ records, path: "more" });
  await app.openTab("home");
  await expect(getHeading(app, "Today")).toBeVisible();

  await app.openTab("more");

  await expect(getHeading(app, "More")).toBeVisible();
});

test("a link to Settings highlights More in the sidebar", async ({ app }) => {
  await app.open({ records, path: "settings" });

  await expect(app.page.getByRole("tab", { selected: true })).toHaveAccessibleName("More");
});

test("resizing keeps a half-filled form", async ({ app }) => {
  await app.open({ records, path: "students" });
  await app.press("Add");
  await app.fill("First name", "Amara");

  await app.page.setViewportSize(PHONE);
  await expect(app.page.getByRole("navigation")).toBeHidden();
  await app.page.setViewportSize(PORTRAIT);
  await expect(app.page.getByRole("navigation")).toBeVisible();

  await expect(app.page.getByLabel("First name")).toHaveValue("Amara");
});

test("the sidebar and the browser's Back button ask before leaving an edited form", async ({
  app,
}) => {
  await app.open({ records, path: "students" });
  await app.press("Add");
  await app.fill("First name", "Amara");

  await app.page.goBack();
  await app.press("Keep editing");
  await expect(app.page).toHaveURL(/\/students\/edit$/);
  await app.openTab("groups");
  await app.press("Discard");

  await expect(getHeading(app, "Groups")).toBeVisible();
  await expect(app.page).toHaveURL(/\/groups$/);
});

test("after a reload on a contact, Back leads to the list and then to More", async ({ app }) => {
  const contact = DEMO.contact[0]!;
  await app.page.setViewportSize(PORTRAIT);
  await app.open({ records: { contact: [{ ...contact, studentIds: [] }] }, path: "contacts" });
  await app.press(contact.name);
  await expect(app.page).toHaveURL(new RegExp(contact.id));
  await app.reload();

  await app.press("Back");
  await expect(app.page).toHaveURL(/\/contacts$/);
  await app.press("Back");

  await expect(getHeading(app, "More")).toBeVisible();
});

test("deleting the chosen student empties the detail pane", async ({ app }) => {
  await app.open({ records, path: `students/${marco.id}` });

  await app.press("Delete student");
  await app.waitForText(/^Delete Marco/);
  await app.press("Delete");

  await app.waitForText("No student selected");
  await expect(getHeading(app, "Students")).toBeVisible();
});
