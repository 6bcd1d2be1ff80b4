import { expect, openApp, openClimb, pressButton, test } from "./support/fixtures";
import { dragBetween, getPoint, getSliderPercentage, tapAt } from "./support/gestures";

function getScrubber(page) {
  return page.getByRole("slider", { name: "Replay position" });
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { climbs: "sample" });
  await openClimb(page, "Southeast Buttress");
  await pressButton(page, "Replay");
});

test("dragging the scrubber moves the chart cursor and the map marker", async ({ page }) => {
  const scrubber = getScrubber(page);
  const chart = page.getByRole("slider", { name: /^Height chart/ });
  const mapMarker = page.getByRole("img", { name: /^GPS track/ }).getByTestId("position-marker");
  const initialMarkerBox = await mapMarker.boundingBox();

  await dragBetween(page, await getPoint(scrubber, 0.05), await getPoint(scrubber, 0.5));

  await expect.poll(() => getSliderPercentage(scrubber)).toBe(50);
  expect(await getSliderPercentage(chart)).toBe(50);
  expect(await mapMarker.boundingBox()).not.toEqual(initialMarkerBox);
});

test("playback runs from a tapped position to the end", async ({ page }) => {
  await tapAt(page, await getPoint(getScrubber(page), 0.96));

  await pressButton(page, "Play");

  await expect(page.getByRole("button", { name: "Next pitch" })).toBeDisabled();
  await expect(page.getByRole("button", { name: "Play", exact: true })).toBeVisible();
});
