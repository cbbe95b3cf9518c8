import { createTemporaryDatabase, dropDatabase } from "../../../server/dev/database";
import { test as appTest } from "./fixtures";
import { TestServer } from "./TestServer";

export { expect } from "@playwright/test";

export const test = appTest.extend<{ server: TestServer }>({
  // Playwright reads a fixture's dependencies from this pattern, so it cannot be left out.
  server: async ({}, provide) => {
    const server = new TestServer(await createTemporaryDatabase());
    try {
      await server.waitUntilListening();
      await provide(server);
    } finally {
      await server.stop();
      await dropDatabase(server.databaseUrl);
    }
  },
});
