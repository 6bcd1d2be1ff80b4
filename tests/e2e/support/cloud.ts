import { expect, openClimb, openTab, pressButton } from "./fixtures";

const API_PATH_PATTERN = /^\/(account|climbs|shares)(\/|$)/;

export const isApiUrl = (url) => API_PATH_PATTERN.test(url.pathname);

/** Cuts off only the API, because the page itself must still reload. */
export function disconnectApi(page) {
  return page.route(isApiUrl, (route) => route.abort("internetdisconnected"));
}

export function reconnectApi(page) {
  return page.unroute(isApiUrl);
}

export function waitForSyncStatus(page, name) {
  return expect(page.getByRole("button", { name, exact: true })).toBeVisible();
}

/** Saves the profile's first cloud climb and returns the account code. Its detail stays open. */
export async function saveFirstClimb(page, name) {
  await openClimb(page, name);
  await pressButton(page, "Save to cloud");
  const accountCode = await page.getByRole("group", { name: /^Account code/ }).innerText();
  await pressButton(page, "Close");
  return accountCode;
}

/** Leaves one climb's detail, and saves another climb to the cloud. */
export async function saveNextClimb(page, name, expectedStatus = "Synced") {
  await pressButton(page, "Back");
  await openClimb(page, name);
  await pressButton(page, "Save to cloud");
  await waitForSyncStatus(page, expectedStatus);
}

export async function openCloudAccount(page) {
  await openTab(page, "Settings");
  await pressButton(page, /^Cloud account code/);
}

export async function submitAccountCode(page, accountCode) {
  await page.getByRole("textbox", { name: "Account code" }).fill(accountCode);
  await pressButton(page, "Restore my climbs");
}

/** Restores an account's climbs, and ends on the Climbs list. */
export async function restoreAccount(page, accountCode) {
  await openCloudAccount(page);
  await pressButton(page, "Enter a code");
  await submitAccountCode(page, accountCode);
  await expect(page.getByText(/^\d+ climbs? downloaded$/)).toBeVisible();
  await pressButton(page, "Back");
  await openTab(page, "Climbs");
}

export async function saveNote(page, note) {
  await pressButton(page, "More");
  await pressButton(page, "Add a note");
  await page.getByRole("textbox", { name: "Note" }).fill(note);
  await pressButton(page, "Save");
  await expect(page.getByRole("dialog")).toBeHidden();
}

/** Saves a note on the open cloud climb, and waits for the response to the next upload. */
export async function saveAndUploadNote(page, note) {
  const upload = page.waitForResponse(
    (response) => response.request().method() === "PUT" && response.url().includes("/climbs/"),
  );
  await saveNote(page, note);
  await upload;
}
