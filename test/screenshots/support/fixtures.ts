import path from "node:path";

import { kebabCase } from "es-toolkit";

import { addLaunchOptions } from "../../e2e/support/AppDriver";
import { expect, test as baseTest } from "../../e2e/support/fixtures";
import { OUTPUT_DIRECTORY } from "../../e2e/support/paths";
import { findAccessibilityViolations, scaleText, waitUntilSettled } from "./pageEffects";

/** The status bar and home indicator of the device that has each viewport width. */
const SAFE_AREA_INSETS: Record<number, { top: number; bottom: number }> = {
  360: { top: 24, bottom: 0 },
  390: { top: 47, bottom: 34 },
  820: { top: 24, bottom: 20 },
};

export interface VariantOptions {
  colorSchemes: ("light" | "dark")[];
  fontScale: number;
  checksAccessibility: boolean;
}

interface ScreenshotFixtures {
  /** Saves the current screen under `name`, once for each colour scheme of the variant. */
  capture: (name: string) => Promise<void>;
}

export const test = baseTest.extend<VariantOptions & ScreenshotFixtures>({
  colorSchemes: [["light"], { option: true }],
  fontScale: [1, { option: true }],
  checksAccessibility: [false, { option: true }],

  capture: async ({ page, colorSchemes, fontScale, checksAccessibility }, provide, testInfo) => {
    const feature = path.basename(testInfo.file, ".screenshots.ts");
    const viewportWidth = page.viewportSize()?.width ?? 0;
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", {
      insets: SAFE_AREA_INSETS[viewportWidth] ?? {},
    });
    if (fontScale !== 1) {
      await addLaunchOptions(page, { fontScale });
      await scaleText(page, fontScale);
    }

    await provide(async (name) => {
      await page.mouse.move(0, 0);
      for (const colorScheme of colorSchemes) {
        await page.emulateMedia({ colorScheme });
        await waitUntilSettled(page);
        if (checksAccessibility) {
          const violations = await findAccessibilityViolations(page);
          expect.soft(violations, `${name}, ${colorScheme}`).toEqual([]);
        }
        const variant = colorSchemes.length > 1 ? colorScheme : testInfo.project.name;
        const directory = path.join(OUTPUT_DIRECTORY, "screenshots", feature, variant);
        const screenshotPath = path.join(directory, `${kebabCase(name)}.png`);
        await page.screenshot({ path: screenshotPath });
        testInfo.annotations.push({ type: "screenshot", description: screenshotPath });
      }
      await page.emulateMedia({ colorScheme: "light" });
    });
  },
});
