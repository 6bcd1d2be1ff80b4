import { openApp, openClimb, pressButton, test } from "@tests/e2e/support/fixtures";
import { getPoint, tapAt } from "@tests/e2e/support/gestures";
import { advanceSeconds, loadSteps } from "@tests/e2e/support/simulatedClimb";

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

test("the chart of a climb with a pause", async ({ page }) => {
  await openApp(page, { speed: "0" });
  await loadSteps(page, [
    [60, 0],
    [240, 24],
    [420, 0],
    [60, -24],
    [120, 0],
  ]);
  for (const [buttonName, nextButtonName] of [
    ["Start", "Pause"],
    ["Pause", "Resume"],
    ["Resume", "Pause"],
  ]) {
    await pressButton(page, buttonName);
    await page.getByRole("button", { name: nextButtonName, exact: true }).waitFor();
    await advanceSeconds(page, 300);
  }
  await pressButton(page, "Stop");
  await pressButton(page, "Stop and save");
  await tapAt(page, await getPoint(page.getByRole("slider", { name: /^Height chart/ })));
  await captureScreen(page, "chart-gap");
});
