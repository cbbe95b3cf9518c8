import { readdirSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";

import { chromium } from "@playwright/test";
import type { Reporter, TestCase, TestResult } from "@playwright/test/reporter";
import { chunk, groupBy } from "es-toolkit";

import { launchOptions } from "../../e2e/support/browserOptions";

const PHONE_COLUMN_COUNT = 5;
const COLUMN_COUNTS: Record<string, number> = { tablet: 3, desktop: 2 };
const ROW_COUNT = 2;

function renderSheet(screenshotPaths: string[], columnCount: number): string {
  const figures = screenshotPaths.map(
    (screenshotPath) => `<div>${path.basename(screenshotPath, ".png")}<img
      style="display: block; margin-top: 4px; border-radius: 16px"
      src="data:image/png;base64,${readFileSync(screenshotPath, "base64")}"></div>`,
  );
  return `<main style="display: inline-grid; gap: 16px; padding: 16px; background: #8c93ad;
    grid-template-columns: repeat(${Math.min(columnCount, figures.length)}, min-content);
    font: bold 18px sans-serif">${figures.join("")}</main>`;
}

function removeSheets(featureDirectory: string, variant: string): void {
  for (const fileName of readdirSync(featureDirectory)) {
    if (fileName.startsWith(`${variant}-`)) rmSync(path.join(featureDirectory, fileName));
  }
}

/** Lays out the screenshots of a run side by side, in `<feature>/<variant>-<number>.png`. */
export default class ContactSheetReporter implements Reporter {
  private readonly screenshotPaths: string[] = [];

  onTestEnd(_test: TestCase, result: TestResult): void {
    for (const { type, description } of result.annotations) {
      if (type === "screenshot" && description) this.screenshotPaths.push(description);
    }
  }

  async onEnd(): Promise<void> {
    if (this.screenshotPaths.length === 0) return;
    const browser = await chromium.launch(launchOptions);
    const page = await browser.newPage();
    const pathsByDirectory = groupBy(this.screenshotPaths, (filePath) => path.dirname(filePath));

    for (const [variantDirectory, screenshotPaths] of Object.entries(pathsByDirectory)) {
      const variant = path.basename(variantDirectory);
      const columnCount = COLUMN_COUNTS[variant] ?? PHONE_COLUMN_COUNT;
      removeSheets(path.dirname(variantDirectory), variant);
      for (const [index, sheetPaths] of chunk(screenshotPaths, columnCount * ROW_COUNT).entries()) {
        const sheetPath = `${variantDirectory}-${index + 1}.png`;
        await page.setContent(renderSheet(sheetPaths, columnCount));
        await page.locator("main").screenshot({ path: sheetPath });
        console.log(`Contact sheet: ${sheetPath}`);
      }
    }
    await browser.close();
  }
}
