import { expect, openApp, openClimb, pressButton, test } from "./support/fixtures";
import { dragBy, getPoint, tapAt } from "./support/gestures";

const UNTRIMMED_LABEL = "Trim, Start +0:00 · End −0:00";

test.beforeEach(async ({ page }) => {
  await openApp(page, { climbs: "sample", scenario: "noSensor" });
  await openClimb(page, "Southeast Buttress");
  await pressButton(page, "Edit");
});

test("dragging the end handle over the descent trims the rappels away", async ({ page }) => {
  await dragBy(page, page.getByRole("slider", { name: "End handle" }), { x: -150 });
  await pressButton(page, "Save");
  await expect(page.getByLabel("Rappels: 0")).toBeVisible();
});

test("a handle follows the finger", async ({ page }) => {
  const handle = page.getByRole("slider", { name: "Start handle" });
  const { x } = await getPoint(handle);
  await dragBy(page, handle, { x: 96 });
  await expect.poll(async () => Math.round((await getPoint(handle)).x - x)).toBe(96);
});

test("one Undo reverts a whole drag", async ({ page }) => {
  const trimButton = page.getByRole("button", { name: /^Trim/ });
  await dragBy(page, page.getByRole("slider", { name: "Start handle" }), { x: 80 });
  await expect(trimButton).not.toHaveAccessibleName(UNTRIMMED_LABEL);
  await pressButton(page, "Undo");
  await expect(trimButton).toHaveAccessibleName(UNTRIMMED_LABEL);
});

test("tapping the chart selects the log entry at that time", async ({ page }) => {
  await tapAt(page, await getPoint(page.getByTestId("climb-chart").last(), 0.85, 0.15));
  await expect(page.getByRole("heading", { name: /^(Rappel|Rest) \d+$/ })).toBeVisible();
});

test("a measured slope applies to the selected pitch", async ({ page }) => {
  await pressButton(page, /^Slope of this pitch/);
  await pressButton(page, "Measure with the phone");
  await pressButton(page, "Use 72°");
  await expect(page.getByRole("button", { name: "Slope of this pitch, 72°" })).toBeVisible();
});
