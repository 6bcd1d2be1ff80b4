import { AxeBuilder } from "@axe-core/playwright";

import { expect } from "@tests/e2e/support/fixtures";

/** Saves screenshots/WIDTH/NAME.png and fails on a serious or critical accessibility violation. */
export async function captureScreen(page, name) {
  const path = `screenshots/${page.viewportSize().width}/${name}.png`;
  await page.screenshot({ path, animations: "disabled" });

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}
