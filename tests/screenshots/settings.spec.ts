import { expect, openApp, openTab, pressButton, test } from "@tests/e2e/support/fixtures";

import { captureScreen } from "./support/captureScreen";

async function captureSheet(page, rowLabel, name) {
  await pressButton(page, new RegExp(`^${rowLabel}`));
  await captureScreen(page, name);
  await pressButton(page, "Close");
}

function emitTrigger(page, event) {
  return page.evaluate((value) => globalThis.halfrope.services.triggerSource.emit(value), event);
}

for (const units of ["metric", "imperial"]) {
  test(`settings in ${units} units`, async ({ page }) => {
    await openApp(page, { units });
    await openTab(page, "Settings");
    await captureScreen(page, `settings-${units}`);
    await captureSheet(page, "Rope warning margin", `settings-margin-${units}`);

    await pressButton(page, /^Climbing style/);
    await captureScreen(page, `settings-style-${units}`);
    await captureSheet(page, "Slowest movement", `settings-style-speed-${units}`);
    await pressButton(page, "Back");

    await pressButton(page, /^Route presets/);
    await page.getByText(/^A preset fills in/).waitFor();
    await captureScreen(page, `settings-presets-${units}`);
    await captureSheet(page, "Alpine, 60°", `settings-presets-edit-${units}`);
    await pressButton(page, "Back");

    await pressButton(page, "About and safety");
    await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
    await captureScreen(page, `settings-about-${units}`);
    await pressButton(page, "Back");

    await pressButton(page, /^Body weight/);
    await page.getByRole("textbox", { name: "Weight" }).fill("7");
    await pressButton(page, "Save");
    await captureScreen(page, `settings-weight-error-${units}`);
  });
}

test("voice and rest choices", async ({ page }) => {
  await openApp(page);
  await openTab(page, "Settings");
  await captureSheet(page, "Spoken status", "settings-voice-interval");
  await pressButton(page, /^What to say/);
  await captureScreen(page, "settings-voice-content");
  await pressButton(page, "Back");

  await pressButton(page, /^Climbing style/);
  await captureSheet(page, "Time to notice a rest", "settings-style-window");
  await captureSheet(page, "Rest that ends a pitch", "settings-style-pitch-rest");
  await captureSheet(page, "Rest that ends a rappel", "settings-style-rappel-rest");
});

test("route preset states", async ({ page }) => {
  await openApp(page);
  await openTab(page, "Settings");
  await pressButton(page, /^Route presets/);
  for (const name of ["Single pitch", "Sport", "Multi-pitch", "Alpine"]) {
    await pressButton(page, new RegExp(`^${name}, `));
    await pressButton(page, "Delete");
    await pressButton(page, "Delete preset");
  }
  await expect(page.getByRole("alertdialog")).toBeHidden();
  await captureScreen(page, "settings-presets-empty");

  await pressButton(page, "Add preset");
  await page.getByRole("textbox", { name: "Rope length" }).fill("600");
  await pressButton(page, "Save");
  await captureScreen(page, "settings-presets-errors");

  await page.getByRole("textbox", { name: "Rope length" }).fill("70");
  await page
    .getByRole("textbox", { name: "Preset name" })
    .fill("Long limestone routes on the north faces of the Wetterstein");
  await pressButton(page, "Save");
  await expect(page.getByRole("dialog")).toBeHidden();
  await captureScreen(page, "settings-presets-long-name");

  await pressButton(page, /^Long limestone/);
  await pressButton(page, "Delete");
  await captureScreen(page, "settings-presets-delete");
});

test("button setup", async ({ page }) => {
  await openApp(page);
  await openTab(page, "Settings");
  await pressButton(page, /^Volume and Bluetooth buttons/);
  await captureScreen(page, "settings-buttons-off");
  await pressButton(page, "Accessibility service, Off");
  await captureScreen(page, "settings-buttons-disclosure");
  await pressButton(page, "Agree and continue");
  await expect(page.getByRole("switch", { name: "Use buttons while recording" })).toBeChecked();
  await captureScreen(page, "settings-buttons-on");

  await pressButton(page, "Test your button");
  await captureScreen(page, "settings-buttons-test");
  await emitTrigger(page, { timestampMs: 0, type: "press" });
  await captureScreen(page, "settings-buttons-test-single");
  await emitTrigger(page, { timestampMs: 300, type: "press" });
  await captureScreen(page, "settings-buttons-test-double");
  await pressButton(page, "Done");
  await pressButton(page, "Back");

  await page.evaluate(() => {
    globalThis.halfrope.services.triggerSource.supportsVolumeKeys = false;
  });
  await pressButton(page, /buttons?, On$/);
  await captureScreen(page, "settings-buttons-ios");
});
