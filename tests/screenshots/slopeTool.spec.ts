import { openApp, pressButton, test } from "@tests/e2e/support/fixtures";

import { captureScreen } from "./support/captureScreen";

function setTilt(page, tiltDeg) {
  return page.evaluate(
    (value) => globalThis.halfrope.simulationStore.setState({ tiltDeg: value }),
    tiltDeg,
  );
}

test("slope tool", async ({ page }) => {
  await openApp(page);
  await pressButton(page, /^Measure/);
  await page.getByRole("button", { name: "Use 72°" }).waitFor();
  await captureScreen(page, "slope-steady");

  await setTilt(page, 4);
  await pressButton(page, "Measure again");
  await page.getByRole("button", { name: "Use 10°" }).waitFor();
  await captureScreen(page, "slope-too-flat");

  await setTilt(page, 38);
  await pressButton(page, "Measure again");
  await page.getByRole("img", { name: "Slope 38°" }).waitFor();
  await captureScreen(page, "slope-measuring");
});

test("slope tool without an accelerometer", async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    globalThis.halfrope.services.tiltSource.isPresent = false;
  });
  await pressButton(page, /^Measure/);
  await page.getByText("This phone can't measure slope").waitFor();
  await captureScreen(page, "slope-no-accelerometer");
});
