import { captureScreen } from "./support/captureScreen";
import { restoreAccount, saveAndUploadNote, saveFirstClimb } from "../e2e/support/cloud";
import { expect, openApp, openClimb, pressButton, test } from "../e2e/support/fixtures";
import { dragBy } from "../e2e/support/gestures";

const SHEET_BUTTONS = {
  trim: /^Trim/,
  split: "Split",
  merge: "Merge",
  adjust: "Adjust",
  slope: /^Slope of this pitch/,
  drift: /^Correct weather drift/,
  details: /^Name and route/,
};

async function openThirdPitch(page, units) {
  await openApp(page, { climbs: "sample", units });
  await openClimb(page, "Southeast Buttress");
  await pressButton(page, "Edit");
  for (let index = 0; index < 4; index++) await pressButton(page, "Next log entry");
}

async function captureSheet(page, sheetName, suffix = "") {
  await pressButton(page, SHEET_BUTTONS[sheetName]);
  await page.getByRole("button", { name: "Close" }).last().click({ trial: true });
  await captureScreen(page, `edit-${sheetName}${suffix}`);
  await pressButton(page, "Close");
}

function setVisibilityState(page, state) {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
    return new Promise(requestAnimationFrame);
  }, state);
}

test("Edit and its sheets", async ({ page }) => {
  await openThirdPitch(page, "metric");
  await dragBy(page, page.getByRole("slider", { name: "End handle" }), { x: -30 });
  await expect(page.getByRole("button", { name: "Undo" })).toBeEnabled();
  await captureScreen(page, "edit");

  for (const sheetName of Object.keys(SHEET_BUTTONS)) await captureSheet(page, sheetName);

  await pressButton(page, "Close");
  await captureScreen(page, "edit-discard");
});

test("Edit of unusual climbs", async ({ page }) => {
  await openApp(page, { climbs: "edgeCases", units: "imperial" });
  for (const [climbName, variant] of [
    ["Northwest Face", "long-name"],
    ["Three seconds", "3-seconds"],
    ["No samples", "no-samples"],
  ]) {
    await openClimb(page, climbName);
    await pressButton(page, "Edit");
    await page.getByRole("button", { name: SHEET_BUTTONS.details }).scrollIntoViewIfNeeded();
    await captureScreen(page, `edit-${variant}`);
    await pressButton(page, "Close");
    await pressButton(page, "Back");
  }
});

test("Edit of a climb that another phone changes", async ({ page, otherPage }) => {
  await openApp(page, { climbs: "sample" });
  const accountCode = await saveFirstClimb(page, "Pine Creek");
  await pressButton(page, "Edit");
  await dragBy(page, page.getByRole("slider", { name: "Start handle" }), { x: 60 });
  await openApp(otherPage);
  await restoreAccount(otherPage, accountCode);
  await openClimb(otherPage, "Pine Creek");
  await saveAndUploadNote(otherPage, "Cold water");

  await setVisibilityState(page, "hidden");
  await setVisibilityState(page, "visible");

  await page.getByText("Changed on another phone").waitFor();
  await captureScreen(page, "edit-changed-by-sync");
});

test("Edit by segment, in imperial units", async ({ page }) => {
  await openThirdPitch(page, "imperial");
  await page.getByRole("switch", { name: "Edit by segment" }).click();
  await pressButton(page, SHEET_BUTTONS.drift);
  await pressButton(page, "I finished at the height where I started");
  await captureScreen(page, "edit-segment-imperial");

  for (const sheetName of ["split", "merge", "drift"])
    await captureSheet(page, sheetName, "-imperial");
});
