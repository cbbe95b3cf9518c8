import type { AppDriver } from "./AppDriver";

/** From the first step of a course change to its summary: copies everyone, one level up. */
export async function selectEveryoneForNextCourse(app: AppDriver): Promise<void> {
  await app.press("Continue");
  await app.press("Select all");
  await app.press("Continue");
  await app.press("Move everyone up", "switch");
  await app.press("Continue");
  await app.press("Select all");
  await app.press("Continue");
}
