import { openApp, openClimb, pressButton, test } from "@tests/e2e/support/fixtures";
import { getPoint, tapAt } from "@tests/e2e/support/gestures";

import { captureScreen } from "./support/captureScreen";

async function seekTo(page, fraction) {
  await tapAt(
    page,
    await getPoint(page.getByRole("slider", { name: "Replay position" }), fraction),
  );
}

for (const [units, climbName] of [
  ["metric", "Southeast Buttress"],
  ["imperial", "North Ridge"],
]) {
  test(`Replay in ${units} units`, async ({ page }) => {
    await openApp(page, { climbs: "sample", units });
    await openClimb(page, climbName);
    await pressButton(page, "Replay");
    await page.getByRole("img", { name: /^GPS track/ }).waitFor();
    await captureScreen(page, `replay-start-${units}`);

    await seekTo(page, 0.35);
    await pressButton(page, "Next pitch");
    await captureScreen(page, `replay-climbing-${units}`);

    await seekTo(page, 0.78);
    await pressButton(page, "Next pitch");
    await pressButton(page, "Zoom in");
    await pressButton(page, "Zoom in");
    await captureScreen(page, `replay-rappelling-zoomed-${units}`);

    await page.getByRole("group", { name: /^To base/ }).scrollIntoViewIfNeeded();
    await captureScreen(page, `replay-totals-${units}`);
  });
}

test("Replay of unusual climbs", async ({ page }) => {
  await openApp(page, { climbs: "edgeCases", units: "imperial" });
  for (const [climbName, variant] of [
    ["Northwest Face", "long-name"],
    ["One pitch", "no-track"],
    ["Three seconds", "3-seconds"],
    ["No samples", "no-samples"],
  ]) {
    await openClimb(page, climbName);
    await pressButton(page, "Replay");
    await seekTo(page, 0.6);
    await captureScreen(page, `replay-${variant}`);
    await pressButton(page, "Back");
    await pressButton(page, "Back");
  }
});
