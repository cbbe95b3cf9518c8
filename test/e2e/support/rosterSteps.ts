import { expect } from "@playwright/test";

import type { AppDriver } from "./AppDriver";

export async function addMondayClass(app: AppDriver, time: string) {
  await app.press("Add weekly class");
  await app.press("Monday", "radio");
  await app.fill("Time", time);
}

export async function addStudent(app: AppDriver, firstName: string, classTime?: string) {
  await app.press("Add");
  await app.fill("First name", firstName);
  if (classTime) await addMondayClass(app, classTime);
  await app.press("Save");
  await expect(app.page.getByText("New student")).toBeHidden();
}
