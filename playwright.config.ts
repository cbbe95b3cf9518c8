import { existsSync } from "node:fs";
import path from "node:path";

import { defineConfig } from "@playwright/test";

import { launchOptions, phoneOptions } from "./test/e2e/support/browserOptions";
import { OUTPUT_DIRECTORY, REPOSITORY_ROOT } from "./test/e2e/support/paths";

// Tests that start the server take DATABASE_URL from the same file as the server does.
const serverEnvironmentPath = path.join(REPOSITORY_ROOT, "server/.env");
if (existsSync(serverEnvironmentPath)) process.loadEnvFile(serverEnvironmentPath);

export default defineConfig({
  testDir: "test/e2e",
  testMatch: "*.spec.ts",
  outputDir: path.join(OUTPUT_DIRECTORY, "e2e"),
  globalSetup: require.resolve("./test/e2e/support/globalSetup"),
  workers: 2,
  forbidOnly: true,
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { ...phoneOptions, launchOptions, actionTimeout: 20_000, screenshot: "only-on-failure" },
});
