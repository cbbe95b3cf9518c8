import { test as baseTest } from "@playwright/test";

import { AppDriver } from "./AppDriver";

export { expect } from "@playwright/test";

interface AppFixtures {
  app: AppDriver;
  /** The app in a second browser profile: another device. */
  secondApp: AppDriver;
}

export const test = baseTest.extend<AppFixtures>({
  app: async ({ page, locale }, provide) => {
    const app = new AppDriver(page, locale);
    await provide(app);
    app.assertNoPageErrors();
  },

  secondApp: async ({ browser, locale }, provide) => {
    const page = await browser.newPage();
    const app = new AppDriver(page, locale);
    await provide(app);
    await page.close();
    app.assertNoPageErrors();
  },
});
