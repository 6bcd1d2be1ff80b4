import { expect, openApp, openTab, pressButton, test } from "./support/fixtures";
import { advanceSeconds, loadSteps } from "./support/simulatedClimb";

const ROUTE_STEPS = [
  [30, 0],
  [200, 20],
  [400, 0],
  [60, -20],
  [30, 0],
];

function countStoredSamples(page) {
  return page.evaluate(async () => {
    const connection = await globalThis.halfrope.services.databaseDriver.openConnection();
    const [[sampleCount]] = await connection.executeStatement("select count(*) from samples", []);
    return sampleCount;
  });
}

test("a climb that is reloaded in mid-pitch resumes and appears in Climbs", async ({ page }) => {
  await openApp(page, { speed: "0" });
  await loadSteps(page, ROUTE_STEPS);
  await page.getByLabel("Route name").fill("North Ridge");
  await pressButton(page, "Start");
  await page.getByRole("button", { name: "Mark pitch" }).waitFor();
  await advanceSeconds(page, 130);
  await expect.poll(() => countStoredSamples(page)).toBe(130);
  await expect(page.getByLabel("Above start: 10 m")).toBeVisible();

  await page.reload();
  await pressButton(page, "Resume");
  await expect(page.getByLabel("Above start: 10 m")).toBeVisible();
  await loadSteps(page, ROUTE_STEPS, 145);
  await advanceSeconds(page, 575);
  await pressButton(page, "Stop");
  await pressButton(page, "Stop and save");

  await expect(page.getByLabel("Height: 20 m")).toBeVisible();
  await expect(page.getByLabel("Pitches: 1")).toBeVisible();
  await expect(page.getByLabel("Rappels: 1")).toBeVisible();
  await pressButton(page, "Back");
  await openTab(page, "Climbs");
  await expect(page.getByRole("button", { name: /^North Ridge/ })).toBeVisible();
});

test("a rope warning is visible on a small phone that is scrolled to the end", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { speed: "0" });
  await loadSteps(page, [
    [30, 0],
    [135, 27],
  ]);
  await pressButton(page, "Start");
  await page.getByText("Mute rope warnings").scrollIntoViewIfNeeded();

  await advanceSeconds(page, 165);

  await expect(page.getByText("2 m to half rope")).toBeInViewport({ ratio: 1 });
});
