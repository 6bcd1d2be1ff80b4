import { expect, openApp, openClimb, openTab, pressButton, test } from "./support/fixtures";
import { dragBy, getPoint } from "./support/gestures";

const getRow = (page, name) => page.getByRole("button", { name: new RegExp(`^${name}`) });

test.beforeEach(async ({ page }) => {
  await openApp(page, { climbs: "sample" });
  await openTab(page, "Climbs");
});

test("a swipe deletes a climb permanently after confirmation", async ({ page }) => {
  await dragBy(page, getRow(page, "Sunny Wall"), { x: -150, y: 0 });
  await pressButton(page, "Delete");
  await expect(page.getByText("Sunny Wall")).toHaveCount(0);

  await openApp(page);
  await openTab(page, "Climbs");

  await expect(getRow(page, "Pine Creek")).toBeVisible();
  await expect(getRow(page, "Sunny Wall")).toBeHidden();
});

test("a row still opens after a cancelled swipe", async ({ page }) => {
  await dragBy(page, getRow(page, "Sunny Wall"), { x: -150, y: 0 });
  await pressButton(page, "Cancel");

  await getRow(page, "Sunny Wall").tap();

  await expect(page.getByRole("heading", { name: "Sunny Wall" })).toBeVisible();
});

test("a row still opens after a drag that is too short to delete it", async ({ page }) => {
  await dragBy(page, getRow(page, "Sunny Wall"), { x: -30, y: 0 });

  await getRow(page, "Sunny Wall").tap();

  await expect(page.getByRole("heading", { name: "Sunny Wall" })).toBeVisible();
});

test("a swipe with a mouse asks to delete and doesn't open the climb", async ({ page }) => {
  const { x, y } = await getPoint(getRow(page, "Sunny Wall"));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 130, y, { steps: 10 });
  await page.mouse.up();

  await pressButton(page, "Cancel");

  await expect(page.getByLabel("Search climbs")).toBeVisible();
});

test("a log row at the bottom edge scrolls its details into view", async ({ page }) => {
  await openClimb(page, "Southeast Buttress");
  await page.getByRole("radio", { name: "Log" }).click();
  await page.getByRole("radio", { name: "Pitches" }).click();

  await getRow(page, "Pitch 1").tap();

  const buttonBelowChart = page.getByRole("button", { name: "Edit grade and note" });
  await expect(buttonBelowChart).toBeInViewport({ ratio: 1 });
  await expect(getRow(page, "Pitch 1")).toBeInViewport({ ratio: 0.9 });
});
