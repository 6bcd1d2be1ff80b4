import {
  disconnectApi,
  openCloudAccount,
  reconnectApi,
  restoreAccount,
  saveAndUploadNote,
  saveFirstClimb,
  saveNextClimb,
  saveNote,
  waitForSyncStatus,
} from "./support/cloud";
import { expect, openApp, openClimb, openTab, pressButton, test } from "./support/fixtures";

const getFigures = (page) => page.getByRole("group", { name: /^(Height|Duration|Calories):/ });

async function createShareCode(page) {
  await pressButton(page, "Share");
  await pressButton(page, /^Create a share code/);
  return page.getByRole("group", { name: /^Share code/ }).innerText();
}

async function importShareCode(page, shareCode) {
  await openApp(page);
  await openTab(page, "Climbs");
  await pressButton(page, "Import");
  await page.getByRole("textbox", { name: "Share code or link" }).fill(shareCode);
  await pressButton(page, "Import");
}

test.beforeEach(({ page }) => openApp(page, { climbs: "sample" }));

test("a share code opens on a partner's phone until its owner stops sharing", async ({
  page,
  otherPage,
}) => {
  await openClimb(page, "Raven Slab");
  await expect(getFigures(page)).toHaveCount(3);
  const expectedFigures = await getFigures(page).allTextContents();
  const shareCode = await createShareCode(page);

  await importShareCode(otherPage, shareCode.toLowerCase());
  await expect(otherPage.getByText("Shared with you")).toBeVisible();
  await expect(getFigures(otherPage)).toHaveText(expectedFigures);

  await pressButton(page, "Stop sharing");
  await expect(page.getByText(shareCode)).toBeHidden();
  await importShareCode(otherPage, shareCode);
  await expect(otherPage.getByText("No climb has this code")).toBeVisible();
});

test("the account code restores each saved climb on a new phone", async ({ page, otherPage }) => {
  const accountCode = await saveFirstClimb(page, "Pine Creek");
  await saveNextClimb(page, "Raven Slab");

  await openApp(otherPage);
  await restoreAccount(otherPage, accountCode);

  await expect(otherPage.getByRole("img", { name: "Synced", exact: true })).toHaveCount(2);
  await openClimb(otherPage, "Raven Slab");
  await expect(getFigures(otherPage)).toHaveCount(3);
  await expect(getFigures(otherPage)).toHaveText(await getFigures(page).allTextContents());
});

test("a new phone stops a share code that the old phone made", async ({ page, otherPage }) => {
  const accountCode = await saveFirstClimb(page, "Pine Creek");
  const shareCode = await createShareCode(page);
  await openApp(otherPage);
  await restoreAccount(otherPage, accountCode);

  await openCloudAccount(otherPage);
  await pressButton(otherPage, /^Stop all share codes/);
  await pressButton(otherPage, "Stop sharing");
  await expect(otherPage.getByText("Your share codes no longer work")).toBeVisible();

  await importShareCode(otherPage, shareCode);
  await expect(otherPage.getByText("No climb has this code")).toBeVisible();
});

test("an offline deletion reaches the cloud at the next launch, and spares the other phone", async ({
  page,
  otherPage,
}) => {
  const accountCode = await saveFirstClimb(page, "Raven Slab");
  await openApp(otherPage);
  await restoreAccount(otherPage, accountCode);

  await disconnectApi(page);
  await pressButton(page, "More");
  await pressButton(page, "Delete");
  await page.getByRole("checkbox", { name: "Also delete the cloud copy" }).click();
  await pressButton(page, "Delete");
  await openCloudAccount(page);
  await expect(page.getByText("1 change")).toBeVisible();

  await reconnectApi(page);
  const deletion = page.waitForResponse((response) => response.request().method() === "DELETE", {
    timeout: 0,
  });
  await openApp(page);
  expect((await deletion).status()).toBe(204);

  await openApp(otherPage);
  await openClimb(otherPage, "Raven Slab");
  await waitForSyncStatus(otherPage, "Save to cloud");
});

test("edits on both phones keep both versions on both", async ({ page, otherPage }) => {
  const accountCode = await saveFirstClimb(page, "Raven Slab");
  await openApp(otherPage);
  await restoreAccount(otherPage, accountCode);

  await disconnectApi(page);
  await saveNote(page, "Bring two ropes");
  await waitForSyncStatus(page, "Not synced");
  await openClimb(otherPage, "Raven Slab");
  await saveAndUploadNote(otherPage, "Wet in the morning");
  await reconnectApi(page);
  await openApp(page);

  await openTab(page, "Climbs");
  await expect(page.getByText("Both versions were kept")).toBeVisible();
  await expect(page.getByRole("img", { name: "Synced", exact: true })).toHaveCount(2);
  await openClimb(page, "Raven Slab(?! \\()");
  await expect(page.getByText("Wet in the morning")).toBeVisible();

  await openApp(otherPage);
  await openTab(otherPage, "Climbs");
  await pressButton(otherPage, "Download");
  await openClimb(otherPage, "Raven Slab \\(second version\\)");
  await expect(otherPage.getByText("Bring two ropes")).toBeVisible();
});
