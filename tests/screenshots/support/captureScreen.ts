import { AxeBuilder } from "@axe-core/playwright";

import { typeScale } from "@/lib/theme";
import { expect } from "@tests/e2e/support/fixtures";

/** Emulates the phone's text size setting, which the `display` size ignores. */
async function scaleText(page, scale) {
  const { display, ...scalableSizes } = typeScale;
  const rules = Object.entries(scalableSizes).map(
    ([name, { fontSize, lineHeight }]) =>
      `.text-${name} { font-size: ${fontSize * scale}px; line-height: ${lineHeight * scale}px }`,
  );
  await page.addStyleTag({ content: rules.join("\n") });
}

/** Saves screenshots/WIDTH/NAME.png and fails on a serious or critical accessibility violation. */
export async function captureScreen(page, name) {
  if (process.env.TEXT_SCALE) await scaleText(page, Number(process.env.TEXT_SCALE));
  const path = `screenshots/${page.viewportSize().width}/${name}.png`;
  await page.screenshot({ path, animations: "disabled" });

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}
