import { existsSync } from "node:fs";
import path from "node:path";

import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";

import { TEST_TIME_ZONE } from "../../support/clock";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const executablePath = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
    .find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(`None of ${CHROMIUM_NAMES.join(", ")} is on PATH. Set CHROMIUM_PATH.`);
  }
  return executablePath;
}

export const launchOptions = { executablePath: findChromium() } satisfies LaunchOptions;

export const phoneOptions = {
  viewport: { width: 390, height: 844 },
  locale: "en-GB",
  timezoneId: TEST_TIME_ZONE,
  colorScheme: "light",
} satisfies BrowserContextOptions;
