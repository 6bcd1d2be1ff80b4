import { test as baseTest, expect, type Page } from "@playwright/test";

export { expect };

async function runWithErrorCheck(page: Page, runTest: (page: Page) => Promise<void>) {
  const errors: string[] = [];
  page.on("pageerror", (error) => errors.push(error.message));
  page.on("console", (message) => {
    // Chromium itself logs this for each refused request, which several tests cause on purpose.
    const isNetworkLog = message.text().startsWith("Failed to load resource");
    if (message.type() === "error" && !isNetworkLog) errors.push(message.text());
  });
  await runTest(page);
  expect(errors).toEqual([]);
}

/** Playwright's `test`, which also fails when a page logs an error or throws. */
export const test = baseTest.extend<{ otherPage: Page }>({
  page: ({ page }, runTest) => runWithErrorCheck(page, runTest),
  /** A second phone: a page in a browser profile of its own. */
  otherPage: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    await runWithErrorCheck(await context.newPage(), runTest);
    await context.close();
  },
});

/** Opens the dev entry point. `launchOptions` become its query parameters. */
export async function openApp(page: Page, launchOptions = {}) {
  await page.goto(`/?${new URLSearchParams({ panel: "hidden", ...launchOptions })}`);
  await page.getByRole("tab", { name: "Live" }).waitFor({ timeout: 90_000 });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole("button", { name, exact: true }).last().click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole("tab", { name }).click();
}

export async function openClimb(page: Page, name: string) {
  await openTab(page, "Climbs");
  await pressButton(page, new RegExp(`^${name}`));
}
