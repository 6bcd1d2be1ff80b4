const MOVE_STEP_COUNT = 12;

/** Returns the viewport position at the given fractions of the element's width and height. */
export async function getPoint(locator, xFraction = 0.5, yFraction = 0.5) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width * xFraction, y: y + height * yFraction };
}

/** Moves each finger in a straight line, with the touch events that a screen would send. */
async function moveFingers(page, fingers) {
  const session = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= MOVE_STEP_COUNT; stepIndex++) {
    const fraction = stepIndex / MOVE_STEP_COUNT;
    await session.send("Input.dispatchTouchEvent", {
      type: stepIndex === 0 ? "touchStart" : "touchMove",
      touchPoints: fingers.map(({ from, to }, id) => ({
        id,
        x: from.x + (to.x - from.x) * fraction,
        y: from.y + (to.y - from.y) * fraction,
      })),
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await session.detach();
}

export function tapAt(page, { x, y }) {
  return page.touchscreen.tap(x, y);
}

export function dragBetween(page, from, to) {
  return moveFingers(page, [{ from, to }]);
}

/** Drags from the centre of the element by `x` and `y` pixels. */
export async function dragBy(page, locator, { x = 0, y = 0 }) {
  const from = await getPoint(locator);
  await dragBetween(page, from, { x: from.x + x, y: from.y + y });
}

/** Changes the horizontal distance between two fingers around `centre`. */
export function pinchAt(page, centre, fromDistance, toDistance) {
  return moveFingers(
    page,
    [-0.5, 0.5].map((side) => ({
      from: { x: centre.x + side * fromDistance, y: centre.y },
      to: { x: centre.x + side * toDistance, y: centre.y },
    })),
  );
}

/** Returns the value of a slider as a whole percentage of its maximum. */
export function getSliderPercentage(locator) {
  return locator.evaluate((slider) =>
    Math.round((100 * slider.ariaValueNow) / slider.ariaValueMax),
  );
}
