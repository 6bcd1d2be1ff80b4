import { captureScreen } from "./support/captureScreen";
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

test("Edit and its sheets", async ({ page }) => {
  await openThirdPitch(page, "metric");
  await dragBy(page, page.getByRole("slider", { name: "End handle" }), { x: -30 });
  await expect(page.getByRole("button", { name: "Undo" })).toBeEnabled();
  await captureScreen(page, "edit");

  for (const sheetName of Object.keys(SHEET_BUTTONS)) await captureSheet(page, sheetName);

  await pressButton(page, "Close");
  await captureScreen(page, "edit-discard");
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
