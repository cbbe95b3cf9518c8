import path from "node:path";

import { defineConfig } from "@playwright/test";

import baseConfig from "../../playwright.config";
import { OUTPUT_DIRECTORY } from "../e2e/support/paths";
import type { VariantOptions } from "./support/fixtures";

const SMALL_VIEWPORT = { width: 360, height: 640 };
const LOCALES = { german: "de-DE", spanish: "es-ES", french: "fr-FR", italian: "it-IT" };

export default defineConfig<VariantOptions>({
  ...baseConfig,
  testDir: ".",
  testMatch: "*.screenshots.ts",
  outputDir: path.join(OUTPUT_DIRECTORY, "screenshot-failures"),
  reporter: [["dot"], ["./support/ContactSheetReporter.ts"]],
  workers: 1,
  use: { ...baseConfig.use, reducedMotion: "reduce" },
  projects: [
    { name: "phone", use: { colorSchemes: ["light", "dark"] } },
    { name: "small", default: false, use: { viewport: SMALL_VIEWPORT } },
    ...Object.entries(LOCALES).map(([name, locale]) => ({
      name,
      default: false,
      use: { locale, viewport: SMALL_VIEWPORT },
    })),
    { name: "large-text", default: false, use: { fontScale: 2 } },
    { name: "tablet", use: { viewport: { width: 820, height: 1180 } } },
    { name: "desktop", use: { viewport: { width: 1280, height: 800 } } },
    {
      name: "accessibility",
      default: false,
      use: { colorSchemes: ["light", "dark"], checksAccessibility: true },
    },
  ],
});
