import { createTemporaryDatabase, dropDatabase } from "../../../server/dev/database";
import { test as appTest } from "./fixtures";
import { TestServer } from "./TestServer";

export { expect } from "@playwright/test";

export const test = appTest.extend<{ server: TestServer }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from it.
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
