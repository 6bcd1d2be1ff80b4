import { readFile } from "node:fs/promises";

import { chooseFile } from "./support/files";
import { expect, openApp, openClimb, openTab, pressButton, test } from "./support/fixtures";

function getHeadlineFigures(page) {
  return page.getByRole("group", { name: /^(Height|Duration|Distance climbed|Calories):/ });
}

test("an exported and renamed file opens in a second profile with the same figures", async ({
  page,
  browser,
}) => {
  await openApp(page, { climbs: "sample" });
  await openClimb(page, "Southeast Buttress");
  await expect(getHeadlineFigures(page)).toHaveCount(4);
  const expected = await getHeadlineFigures(page).allTextContents();
  await pressButton(page, "Export");
  const downloadPromise = page.waitForEvent("download");
  await pressButton(page, /^Halfrope file/);
  const download = await downloadPromise;
  expect(download.suggestedFilename()).toMatch(/^[\d-]{10} Southeast Buttress\.climb\.json$/);

  const partnerPage = await browser.newPage({ timezoneId: "America/Los_Angeles" });
  await openApp(partnerPage);
  await openTab(partnerPage, "Climbs");
  await pressButton(partnerPage, "Import");
  await chooseFile(partnerPage, await readFile(await download.path()), "from Sam (1).txt");

  await expect(partnerPage.getByText("Shared with you")).toBeVisible();
  await expect(getHeadlineFigures(partnerPage)).toHaveText(expected);
  await partnerPage.close();
});
