import type { Page } from "@playwright/test";

/**
 * Makes `Date` in `page` run on from `now`, across reloads. Playwright's own clock also replaces
 * timers, animation frames and `performance.now`, which would distort benchmarks.
 */
export async function shiftClock(page: Page, now: string): Promise<void> {
  await page.addInitScript(
    (offsetMs) => {
      const getTime = () => Math.round(performance.timeOrigin + performance.now() + offsetMs);
      Date.now = getTime;
      globalThis.Date = new Proxy(Date, {
        construct: (target, args, newTarget) =>
          Reflect.construct(target, args.length > 0 ? args : [getTime()], newTarget) as Date,
      });
    },
    Date.parse(now) - Date.now(),
  );
}
