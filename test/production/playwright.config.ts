import path from "node:path";

import { defineConfig } from "@playwright/test";

import baseConfig from "../../playwright.config";
import { OUTPUT_DIRECTORY } from "../e2e/support/paths";

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  outputDir: path.join(OUTPUT_DIRECTORY, "production"),
  globalSetup: require.resolve("./support/globalSetup"),
  use: { ...baseConfig.use, viewport: { width: 1280, height: 800 } },
});
