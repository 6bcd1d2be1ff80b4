import {
  disconnectApi,
  isApiUrl,
  openCloudAccount,
  reconnectApi,
  saveAndUploadNote,
  saveFirstClimb,
  saveNextClimb,
  submitAccountCode,
  waitForSyncStatus,
} from "@tests/e2e/support/cloud";
import { openApp, openClimb, openTab, pressButton, test } from "@tests/e2e/support/fixtures";

import { captureScreen } from "./support/captureScreen";

async function captureWithText(page, text, name) {
  await page.getByText(text).filter({ visible: true }).last().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

test.beforeEach(({ page }) => openApp(page, { climbs: "sample" }));

test("saving to the cloud", async ({ page }) => {
  await openClimb(page, "Pine Creek");
  await pressButton(page, "Save to cloud");
  await captureWithText(page, "Keep your account code", "cloud-keep-code");
  await pressButton(page, "Close");
  await pressButton(page, "Synced");
  await captureWithText(page, "Cloud copy", "cloud-copy-synced");
  await pressButton(page, "Remove from the cloud");
  await captureWithText(page, "Remove from the cloud?", "cloud-copy-remove");
  await pressButton(page, "Cancel");
  await pressButton(page, "Close");
  await pressButton(page, "More");
  await pressButton(page, "Delete");
  await captureWithText(page, "Also delete the cloud copy", "cloud-delete");
  await pressButton(page, "Cancel");

  await disconnectApi(page);
  await saveNextClimb(page, "Sunny Wall", "Not synced");
  await captureScreen(page, "cloud-detail-offline");
  await pressButton(page, "Not synced");
  await captureWithText(page, "Cloud copy", "cloud-copy-offline");
  await pressButton(page, "Close");
  await pressButton(page, "Back");
  await captureScreen(page, "cloud-list-badges");

  await openCloudAccount(page);
  await captureScreen(page, "cloud-account-offline");
  await pressButton(page, "Save all to cloud");
  await captureWithText(page, "Save 3 climbs to the cloud?", "cloud-save-all");
  await pressButton(page, "Cancel");
  await pressButton(page, /^Stop all share codes/);
  await pressButton(page, "Stop sharing");
  await captureWithText(page, /^The codes may still work/, "cloud-stop-all-failed");
  await pressButton(page, "Cancel");
  await reconnectApi(page);
  const json = { code: "unauthorized", message: "unknown key" };
  await page.route(isApiUrl, (route) => route.fulfill({ status: 401, json }));
  await pressButton(page, "Sync now");
  await captureWithText(page, "Get a new code", "cloud-account-rejected");
  await pressButton(page, "Get a new code");
  await captureWithText(page, "Replace your account code?", "cloud-account-new-code");
  await pressButton(page, "Cancel");
  await pressButton(page, /^Enter a code/);
  await captureWithText(page, /^This replaces/, "cloud-enter-code-replacing");
});

test("a share code", async ({ page }) => {
  await openClimb(page, "Pine Creek");
  await pressButton(page, "Share");
  await disconnectApi(page);
  await pressButton(page, /^Create a share code/);
  await captureWithText(page, /^No code was created/, "cloud-share-offline");
  await reconnectApi(page);
  await pressButton(page, /^Create a share code/);
  await page.getByText("Stop sharing").waitFor();
  await captureScreen(page, "cloud-share-code");
  await page.getByRole("switch", { name: "GPS track" }).click();
  await captureWithText(page, /^Your code still includes/, "cloud-share-outdated");
  await page.getByRole("switch", { name: "GPS track" }).click();
  await disconnectApi(page);
  await pressButton(page, "Stop sharing");
  await captureWithText(page, /^The code may still work/, "cloud-share-stop-failed");
});

test("a restore and a conflict", async ({ page, otherPage }) => {
  const accountCode = await saveFirstClimb(page, "Pine Creek");
  await saveNextClimb(page, "Raven Slab");

  await openApp(otherPage);
  await openCloudAccount(otherPage);
  await captureScreen(otherPage, "cloud-account-empty");
  await pressButton(otherPage, "Enter a code");
  await submitAccountCode(otherPage, "5E1A 3F42 4D8B 9A67 2C1E 8F5D 4B90 7F2C");
  await captureWithText(otherPage, "Cloud account code not accepted", "cloud-enter-code-rejected");

  // The handler never answers, so each download times out.
  await otherPage.route("**/climbs/*", () => undefined);
  await submitAccountCode(otherPage, accountCode);
  await captureWithText(otherPage, "Downloading climb 1 of 2", "cloud-restore-progress");
  await otherPage.getByText("Download all").waitFor();
  await captureWithText(otherPage, "Raven Slab", "cloud-restore-failed");
  await otherPage.unrouteAll();
  await openApp(otherPage);
  await openTab(otherPage, "Climbs");
  await captureWithText(otherPage, "Download all", "cloud-list-offer");
  await pressButton(otherPage, "Download all");
  await openClimb(otherPage, "Raven Slab");
  await saveAndUploadNote(otherPage, "Wet in the morning");

  await saveAndUploadNote(page, "Bring two ropes");
  await waitForSyncStatus(page, "Synced");
  await captureWithText(page, "Both versions were kept", "cloud-detail-conflict");
  await pressButton(page, "Back");
  await captureWithText(page, "Both versions were kept", "cloud-list-conflict");
  await openCloudAccount(page);
  await pressButton(page, "Reveal");
  await captureScreen(page, "cloud-account");
});
