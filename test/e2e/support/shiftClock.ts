import type { Page } from "@playwright/test";

/** Runs in the page. */
function installClock(offsetMs: number): void {
  const getTime = () => Math.round(performance.timeOrigin + performance.now() + offsetMs);
  Date.now = getTime;
  globalThis.Date = new Proxy(Date, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length > 0 ? args : [getTime()], newTarget) as Date,
  });
}

/**
 * Makes `Date` in `page` run on from `now`, across reloads. Playwright's own clock also replaces
 * timers, animation frames and `performance.now`, which would distort benchmarks.
 */
export async function shiftClock(page: Page, now: string): Promise<void> {
  await page.addInitScript(installClock, Date.parse(now) - Date.now());
}

/** Suspends the running app and resumes it at `now`. A reload restores the `shiftClock` time. */
export async function resumeAt(page: Page, now: string): Promise<void> {
  await setVisibilityState(page, "hidden");
  await page.evaluate(installClock, Date.parse(now) - Date.now());
  await setVisibilityState(page, "visible");
}

function setVisibilityState(page: Page, state: DocumentVisibilityState): Promise<void> {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, state);
}
