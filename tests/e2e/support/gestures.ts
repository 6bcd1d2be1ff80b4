import type { Locator, Page } from "@playwright/test";

/** A finger that lifts while moving starts a fling, and Chromium uses the next tap to end it. */
const RELEASE_DELAY_S = 0.2;

interface Point {
  x: number;
  y: number;
}

/** Returns the viewport position at the given fractions of the element's width and height. */
export async function getPoint(locator: Locator, xFraction = 0.5, yFraction = 0.5) {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width * xFraction, y: box.y + box.height * yFraction };
}

/** Moves each finger in a straight line, with the touch events that a screen would send. */
export async function moveFingers(
  page: Page,
  fingers: { from: Point; to: Point }[],
  stepCount = 12,
) {
  const session = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= stepCount; stepIndex++) {
    const fraction = stepIndex / stepCount;
    await session.send("Input.dispatchTouchEvent", {
      type: stepIndex === 0 ? "touchStart" : "touchMove",
      touchPoints: fingers.map(({ from, to }, id) => ({
        id,
        x: from.x + (to.x - from.x) * fraction,
        y: from.y + (to.y - from.y) * fraction,
      })),
    });
  }
  await session.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
    timestamp: Date.now() / 1000 + RELEASE_DELAY_S,
  });
  await session.detach();
}

export function tapAt(page: Page, { x, y }: Point) {
  return page.touchscreen.tap(x, y);
}

export function dragBetween(page: Page, from: Point, to: Point) {
  return moveFingers(page, [{ from, to }]);
}

/** Drags from the centre of the element by `x` and `y` pixels. */
export async function dragBy(page: Page, locator: Locator, { x = 0, y = 0 }) {
  const from = await getPoint(locator);
  await dragBetween(page, from, { x: from.x + x, y: from.y + y });
}

/** Changes the horizontal distance between two fingers around `centre`. */
export function pinchAt(page: Page, centre: Point, fromDistance: number, toDistance: number) {
  return moveFingers(
    page,
    [-0.5, 0.5].map((side) => ({
      from: { x: centre.x + side * fromDistance, y: centre.y },
      to: { x: centre.x + side * toDistance, y: centre.y },
    })),
  );
}

/** Returns the value of a slider as a whole percentage of its maximum. */
export function getSliderPercentage(locator: Locator) {
  return locator.evaluate((slider) =>
    Math.round((100 * Number(slider.ariaValueNow)) / Number(slider.ariaValueMax)),
  );
}
