import { expect, openApp, openClimb, test } from "./support/fixtures";
import {
  dragBetween,
  dragBy,
  getPoint,
  getSliderPercentage,
  pinchAt,
  tapAt,
} from "./support/gestures";

function getChart(page) {
  return page.getByRole("slider", { name: /^Height chart/ });
}

/** Returns the percentage of the climb that lies at `xFraction` of the plot. */
async function readPercentageAt(page, xFraction) {
  await tapAt(page, await getPoint(getChart(page), xFraction));
  return getSliderPercentage(getChart(page));
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { climbs: "sample" });
  await openClimb(page, "Southeast Buttress");
});

test("a tap shows the values at that moment", async ({ page }) => {
  await tapAt(page, await getPoint(getChart(page), 0.25));

  await expect(page.getByText(/^\d+\.\d m\/min$/)).toBeVisible();
  expect(await getSliderPercentage(getChart(page))).toBe(25);
});

test("a horizontal drag moves the cursor", async ({ page }) => {
  const chart = getChart(page);

  await dragBetween(page, await getPoint(chart, 0.2), await getPoint(chart, 0.7));

  await expect.poll(() => getSliderPercentage(chart)).toBe(70);
});

test("a pinch zooms around its centre", async ({ page }) => {
  await pinchAt(page, await getPoint(getChart(page), 0.4), 30, 220);

  await expect(page.getByRole("button", { name: "Reset zoom" })).toBeVisible();
  await expect.poll(() => readPercentageAt(page, 0.4)).toBeCloseTo(40, -0.7);
  await expect.poll(() => readPercentageAt(page, 0.95)).toBeGreaterThan(42);
  expect(await getSliderPercentage(getChart(page))).toBeLessThan(65);
});

test("a drag pans the zoomed chart", async ({ page }) => {
  const chart = getChart(page);
  await page.getByRole("button", { name: "Zoom in" }).click();

  await dragBetween(page, await getPoint(chart, 0.9), await getPoint(chart, 0.1));

  await expect.poll(() => readPercentageAt(page, 0.5)).toBe(75);
});

test("a vertical drag on the chart scrolls the screen", async ({ page }) => {
  const chart = getChart(page);
  const { y: initialY } = await chart.boundingBox();

  await dragBy(page, chart, { y: -150 });

  await expect.poll(async () => (await chart.boundingBox()).y).toBeLessThan(initialY - 50);
  await expect(page.getByText("Tap or drag for details, pinch to zoom")).toBeAttached();
});
