import { DEMO } from "../e2e/support/demoNotebook";
import { test } from "./support/fixtures";

test("groups", async ({ app, capture }) => {
  await app.open({ notebook: "demo", path: "groups" });
  await app.waitForText("String Quartet");
  await capture("list by name");
  await app.press(app.t("groups.sorts.schedule"), "radio");
  await capture("list by schedule");
  await app.press("Youth strings");
  await capture("detail");
  await app.press(app.t("common.instrument"), "radio");
  await app.page.mouse.wheel(0, 450);
  await capture("members by instrument");
  await app.press(app.t("groups.delete"));
  await app.waitForText(app.t("groups.studentsStay"));
  await capture("delete confirmation");
  await app.press(app.t("common.cancel"));
  await app.press(app.t("students.tabs.activities"), "tab");
  await capture("activities");
  await app.press(app.t("common.edit"));
  await capture("form");
  await app.press(app.t("students.choose"));
  await capture("member picker");
});

test("contacts", async ({ app, capture }) => {
  const { name } = DEMO.contact[0]!;
  await app.open({ notebook: "demo", path: "contacts" });
  await app.waitForText(name);
  await capture("contacts");
  await app.page.getByText(name).click();
  await capture("contact");
  await app.press(app.t("common.edit"));
  await capture("contact form");
});

test("empty states", async ({ app, capture }) => {
  await app.open({ records: {}, path: "groups" });
  await app.waitForText(app.t("groups.emptyTitle"));
  await capture("no groups");
  await app.openTab("more");
  await app.press(app.t("more.contacts"));
  await app.waitForText(app.t("contacts.emptyTitle"));
  await capture("no contacts");
});
