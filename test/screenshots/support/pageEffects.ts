import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import type { TextProps } from "react-native";

const QUIET_PERIOD_MS = 250;
const SETTLE_TIMEOUT_MS = 4000;
const SHEET_SELECTOR = "[role=dialog]";
const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

/** Waits for fonts and queries, and until the DOM stops changing, for `SETTLE_TIMEOUT_MS` at most. */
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
        const spinners = document.querySelectorAll("[role=progressbar]:not([aria-valuenow])");
        if ([...spinners].some((spinner) => spinner.checkVisibility())) {
          lastChangeTime = performance.now();
        }
      } while (performance.now() < Math.min(lastChangeTime + quietPeriodMs, startTime + timeoutMs));
      observer.disconnect();
    },
    { quietPeriodMs: QUIET_PERIOD_MS, timeoutMs: SETTLE_TIMEOUT_MS },
  );
}

/** The part of a React fiber that `scaleText` reads. */
interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: Pick<TextProps, "allowFontScaling" | "maxFontSizeMultiplier"> | null;
}

/** Imitates the system font size, which react-native-web ignores, with each text's own limit. */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript((systemScale) => {
    // The limits do not reach the DOM, so they are read from the components around the element.
    function getScale(element: HTMLElement): number {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"));
      let fiber = (fiberEntry?.[1] as Fiber | undefined)?.return;
      for (; fiber && !(fiber.stateNode instanceof Element); fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(systemScale, maxFontSizeMultiplier);
      }
      return systemScale;
    }

    function scaleNewText() {
      const selector = ":is([dir=auto], [dir=auto] span, input, textarea):not([data-scaled])";
      const textStyles = [...document.querySelectorAll<HTMLElement>(selector)].map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight, scale: getScale(element) };
      });

      for (const { element, fontSize, lineHeight, scale } of textStyles) {
        element.dataset.scaled = "true";
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
        if (lineHeight !== "normal") element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      }
    }

    new MutationObserver(scaleNewText).observe(document, { subtree: true, childList: true });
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
