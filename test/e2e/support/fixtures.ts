import { test as baseTest } from "@playwright/test";

import { AppDriver } from "./AppDriver";
import { TestServer } from "./TestServer";

export { expect } from "@playwright/test";

interface AppFixtures {
  app: AppDriver;
  /** The app in a second browser profile: another device. */
  secondApp: AppDriver;
  server: TestServer;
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

  // Playwright reads a fixture's dependencies from this pattern, so it cannot be left out.
  server: async ({}, provide) => {
    const server = new TestServer();
    try {
      await server.waitUntilListening();
      await provide(server);
    } finally {
      await server.stop();
    }
  },
});
