import type { Locator } from "@playwright/test";

const SWIPE_STEP_COUNT = 10;

/** Keeps a finger on the centre of `target` for `durationMs` of real time. */
export async function holdTouch(target: Locator, durationMs: number): Promise<void> {
  const touch = await startTouch(target);
  await target.page().waitForTimeout(durationMs);
  await touch.end();
}

export function swipeLeft(target: Locator, distance: number): Promise<void> {
  return swipeByOffset(target, { x: -distance, y: 0 });
}

export async function swipeByOffset(
  target: Locator,
  offset: { x: number; y: number },
): Promise<void> {
  const touch = await startTouch(target);
  for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
    await touch.moveTo((offset.x * step) / SWIPE_STEP_COUNT, (offset.y * step) / SWIPE_STEP_COUNT);
  }
  await touch.end();
}

/** Playwright's own touch API can only tap, so this uses the DevTools protocol. */
async function startTouch(target: Locator) {
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (!box) throw new Error(`target ${target} has no bounding box`);
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  const session = await target.page().context().newCDPSession(target.page());

  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [{ x, y }] });
  return {
    moveTo: (offsetX: number, offsetY: number) =>
      session.send("Input.dispatchTouchEvent", {
        type: "touchMove",
        touchPoints: [{ x: x + offsetX, y: y + offsetY }],
      }),
    end: () => session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] }),
  };
}
