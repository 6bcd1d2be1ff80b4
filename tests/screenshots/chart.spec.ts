import { openApp, openClimb, pressButton, test } from "@tests/e2e/support/fixtures";
import { getPoint, tapAt } from "@tests/e2e/support/gestures";

import { captureScreen } from "./support/captureScreen";

for (const [variant, units, climbName] of [
  ["metric", "metric", "Southeast Buttress"],
  ["imperial", "imperial", "North Ridge"],
  ["descent", "metric", "Pine Creek"],
]) {
  test(`the chart and the map: ${variant}`, async ({ page }) => {
    const chart = page.getByRole("slider", { name: /^Height chart/ });
    await openApp(page, { climbs: "sample", units });
    await openClimb(page, climbName);
    await tapAt(page, await getPoint(chart, 0.3));
    await captureScreen(page, `chart-cursor-${variant}`);

    await page.getByRole("checkbox", { name: "Speed" }).click();
    await page.getByRole("checkbox", { name: "Slope" }).click();
    await captureScreen(page, `chart-series-${variant}`);

    for (let stepIndex = 0; stepIndex < 3; stepIndex++) await pressButton(page, "Zoom in");
    await captureScreen(page, `chart-zoomed-${variant}`);

    await page.getByRole("radio", { name: "Map" }).click();
    await page.getByRole("img", { name: /^GPS track/ }).scrollIntoViewIfNeeded();
    await captureScreen(page, `map-track-${variant}`);
  });
}
