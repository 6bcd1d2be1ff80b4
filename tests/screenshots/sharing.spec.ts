import { chooseFile } from "@tests/e2e/support/files";
import { openApp, openClimb, openTab, pressButton, test } from "@tests/e2e/support/fixtures";
import { buildFixtureText, FIXTURE_TEXT } from "@tests/features/climbPackage/packageFixture";

import { captureScreen } from "./support/captureScreen";

/** Withholds each zero-delay timer, which stops a sliced operation, until the result is called. */
async function pauseSlices(page) {
  const resumeHandle = await page.evaluateHandle(() => {
    const nativeSetTimeout = window.setTimeout.bind(window);
    const callbacks = [];
    window.setTimeout = (callback, delayMs) => {
      const isSliceYield = delayMs === 0 && String(callback).includes("[native code]");
      return isSliceYield ? callbacks.push(callback) : nativeSetTimeout(callback, delayMs);
    };
    return () => {
      window.setTimeout = nativeSetTimeout;
      for (const callback of callbacks) callback();
    };
  });
  return () => resumeHandle.evaluate((resume) => resume());
}

async function captureOnText(page, text, name) {
  await page.getByText(text).first().waitFor();
  await captureScreen(page, name);
}

test("Share sheet", async ({ page }) => {
  await openApp(page, { climbs: "sample" });
  await openClimb(page, "Southeast Buttress");
  await pressButton(page, "Share");
  await captureOnText(page, "Send as a file", "share-metric");

  await page.evaluate(() => {
    globalThis.halfrope.services.fileTransfer.shareFile = () => Promise.reject(new Error("ENOSPC"));
  });
  const resumeSlices = await pauseSlices(page);
  await pressButton(page, "Send as a file");
  await captureOnText(page, "Preparing the file", "share-progress");

  await resumeSlices();
  await captureOnText(page, "The file wasn't sent", "share-error");
});

test("Export sheet", async ({ page }) => {
  await openApp(page, { climbs: "sample", units: "imperial" });
  await openClimb(page, "Southeast Buttress");
  await pressButton(page, "Export");
  await captureOnText(page, "GPX track", "export-imperial");

  await page.getByRole("switch", { name: "GPS track" }).click();
  await captureOnText(page, "Turn on GPS track", "export-track-off");

  await pauseSlices(page);
  await pressButton(page, /^Halfrope file/);
  await captureOnText(page, "Preparing the file", "export-progress");
});

test("Import of a file", async ({ page }) => {
  await openApp(page);
  await openTab(page, "Climbs");
  await pressButton(page, "Import");
  await captureOnText(page, "Choose a file", "import");

  await chooseFile(page, buildFixtureText("climb.detectionSettings.countPitchAfterEveryRest", 1));
  await captureOnText(page, "This file can't be read", "import-invalid-file");

  const resumeSlices = await pauseSlices(page);
  await chooseFile(page, FIXTURE_TEXT.replace(/"(lat|lon|bodyKg)":[\d.]+/g, '"$1":null'));
  await captureOnText(page, "Importing the climb", "import-progress");

  await resumeSlices();
  await captureOnText(page, "Shared with you", "import-done");

  await pressButton(page, "Export");
  await captureOnText(page, "This climb has no track", "export-no-track");
});

test("Import of a share code", async ({ page, context }) => {
  await openApp(page);
  await page.evaluate(() =>
    globalThis.halfrope.services.fileTransfer.openUrl("halfrope://share/7K"),
  );
  await captureOnText(page, "This link is incomplete", "import-invalid-link");

  await page.getByLabel("Share code or link").fill("7K3M-Q9TD");
  await pressButton(page, "Import");
  await captureOnText(page, "12 letters and digits", "import-invalid-code");

  await page.getByLabel("Share code or link").fill("7K3M-Q9TD-2XHB");
  await pressButton(page, "Import");
  await captureOnText(page, "No climb has this code", "import-unknown-code");

  await context.route("**/shares/*", (route) => route.abort());
  await pressButton(page, "Import");
  await captureOnText(page, "No connection", "import-offline");
});
