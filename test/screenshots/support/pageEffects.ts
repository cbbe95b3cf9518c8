import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

const QUIET_PERIOD_MS = 250;
const SETTLE_TIMEOUT_MS = 4000;
const SHEET_SELECTOR = "[role=dialog]";
const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

/** Waits for fonts, and until the DOM stops changing or `SETTLE_TIMEOUT_MS` has passed. */
export async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(
    async ({ quietPeriodMs, timeoutMs }) => {
      await document.fonts.ready;
      const startTime = performance.now();
      let lastChangeTime = startTime;
      const observer = new MutationObserver(() => (lastChangeTime = performance.now()));
      observer.observe(document, { subtree: true, childList: true, attributes: true });
      do {
        await new Promise(requestAnimationFrame);
      } while (performance.now() < Math.min(lastChangeTime + quietPeriodMs, startTime + timeoutMs));
      observer.disconnect();
    },
    { quietPeriodMs: QUIET_PERIOD_MS, timeoutMs: SETTLE_TIMEOUT_MS },
  );
}

/**
 * Imitates the system font size, which react-native-web ignores. Icons keep their size;
 * `maxFontSizeMultiplier` does not reach the DOM, so capped text is shown larger than on a phone.
 */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    const selector = ":is([dir=auto], span, input, textarea):not([data-scaled], [data-scaled] *)";
    const textStyles = [...document.querySelectorAll<HTMLElement>(selector)]
      .map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
      })
      .filter(({ fontFamily }) => !fontFamily.includes("Material"))
      // The small labels of the phone's tab bar do not scale on a device.
      .filter(
        ({ element, fontSize }) => !element.closest("[role=tab]") || parseFloat(fontSize) >= 12,
      );

    for (const { element, fontSize, lineHeight } of textStyles) {
      element.dataset.scaled = "true";
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      if (lineHeight !== "normal") element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }, fontScale);
}

/** Returns one line for each WCAG 2.2 A or AA violation in the open sheet, or else in the page. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const builder = new AxeBuilder({ page }).withTags(WCAG_TAGS);
  if ((await page.locator(SHEET_SELECTOR).count()) > 0) builder.include(SHEET_SELECTOR);
  const { violations } = await builder.analyze();
  return violations.flatMap(({ id, help, nodes }) =>
    nodes.map(({ html }) => `${id}: ${help}: ${html.replace(/ (class|style)="[^"]*"/g, "")}`),
  );
}
