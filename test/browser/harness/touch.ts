import type { Locator } from "@playwright/test";

/** Longer than the browser or the carousel look back to measure a finger's speed. */
const REST_MS = 150;

/** Drags a finger across a row by a third of its width, which is one piece. */
export const swipe = async (row: Locator) => {
  await row.hover();
  const { x, y, width, height } = await row.evaluate((element) => element.getBoundingClientRect());
  const fingerAt = (progress: number) => [{ x: x + width * (2 / 3 - progress / 3), y: y + height / 2 }];
  const devTools = await row.page().context().newCDPSession(row.page());
  await devTools.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: fingerAt(0) });
  for (let step = 1; step <= 8; step++) {
    // It comes to rest before it lifts, or the machine's speed would decide how far the row coasts.
    if (step === 8) await row.page().waitForTimeout(REST_MS);

    await devTools.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: fingerAt(step / 8) });
  }
  await devTools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await devTools.detach();
};
