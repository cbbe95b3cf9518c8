import type { AppDriver } from "../e2e/support/AppDriver";
import { test } from "./support/fixtures";

async function enterDigits(app: AppDriver, digits: string) {
  for (const digit of digits) await app.press(new RegExp(`^${digit}$`));
}

test("protection and the lock screen", async ({ app, capture }) => {
  await app.open({ records: {}, path: "settings/protection" });
  await capture("protection off");
  await app.press(app.t("lock.passcode"), "switch");
  await capture("new passcode");
  await enterDigits(app, "271828");
  await app.waitForText(app.t("lock.repeatPasscode"));
  await enterDigits(app, "271828");
  await app.waitForText(app.t("lock.stored"));
  await capture("protection on");

  await app.reload();
  await enterDigits(app, "000");
  await capture("lock screen");
  await enterDigits(app, "000");
  for (let attempt = 1; attempt < 5; attempt++) {
    await app.waitForText(app.t("lock.wrongPasscode"));
    await enterDigits(app, "000000");
  }
  await capture("lockout");
  await app.press(app.t("lock.forgot"));
  await capture("forgotten passcode");
});

test("About", async ({ app, capture }) => {
  await app.open({ records: {}, path: "settings/about" });
  await capture("about");
});
