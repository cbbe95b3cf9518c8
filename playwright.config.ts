import path from "node:path";

import { defineConfig } from "@playwright/test";

import { launchOptions, phoneOptions } from "./test/e2e/support/browserOptions";
import { OUTPUT_DIRECTORY } from "./test/e2e/support/paths";

export default defineConfig({
  testDir: "test/e2e",
  testMatch: "*.spec.ts",
  outputDir: path.join(OUTPUT_DIRECTORY, "e2e"),
  globalSetup: require.resolve("./test/e2e/support/globalSetup"),
  forbidOnly: true,
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { ...phoneOptions, launchOptions, actionTimeout: 20_000, screenshot: "only-on-failure" },
});
