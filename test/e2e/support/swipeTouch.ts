import type { Page } from "@playwright/test";

const STEP_COUNT = 4;

interface Point {
  x: number;
  y: number;
}

/** Drags one finger. */
export async function swipeTouch(page: Page, start: Point, end: Point): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [start] });
  for (let step = 1; step <= STEP_COUNT; step++) {
    const ratio = step / STEP_COUNT;
    const point = {
      x: start.x + (end.x - start.x) * ratio,
      y: start.y + (end.y - start.y) * ratio,
    };
    await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: [point] });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await session.detach();
}
